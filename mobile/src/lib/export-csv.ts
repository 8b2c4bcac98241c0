import { BYTE_ORDER_MARK } from '@branchline/domain/core/csv';
import type { Endpoint, InputOf } from '@branchline/domain/core/endpoint';
import { callApi } from './api/http';
import { flashError } from './feedback';
import { shareFile } from './share-file';

/** Fetches a CSV from the server and shares it, or says why it could not. */
export async function exportCsv<E extends Endpoint>(name: string, endpoint: E, input?: InputOf<E>): Promise<void> {
  try {
    // Decoding the reply drops the byte-order mark.
    const text = String(await callApi(endpoint, input, { timeout: 60_000 })).replace(/^\uFEFF/, '');
    await shareFile(name, 'text/csv', BYTE_ORDER_MARK + text);
  } catch (error) {
    flashError(error);
  }
}
