import { accountApi } from '@branchline/domain/accounts/api';
import type { Session } from '@branchline/domain/accounts/records';
import { urlOf, type AnyInput, type Endpoint, type InputOf, type ResultOf } from '@branchline/domain/core/endpoint';
import { Refusal, tooLarge } from '@branchline/domain/core/refusal';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { followOtherTabs, forgetSession, keepSession, useSession } from '../session';
import { parseStored } from '../storage/key-value-store';
import { unreachable } from './failures';
import { checkServer } from './reachability';

export const TIMEOUT_MS = 15_000;

export { isPassing, unreachable } from './failures';

function refusalIn({ status, data }: AxiosResponse<unknown>): Refusal | undefined {
  const body = data instanceof ArrayBuffer ? parseStored(new TextDecoder().decode(data)) : data;
  const { code, message, fields } = (body ?? {}) as Partial<Refusal>;
  if (code && message) return new Refusal(status, code, message, fields);
  return status === 413 ? tooLarge('That is too large for the server to take') : undefined;
}

async function exchange(config: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
  const response = await axios
    .request<unknown>({
      baseURL: useSession.getState().serverAddress,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...config.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    })
    .catch(() => undefined);
  // A page, or an error in another shape, is a Wi-Fi portal's or a proxy's, and says nothing about the request.
  if (response && response.status < 300 && !String(response.headers['content-type']).includes('text/html')) {
    return response.data;
  }
  const refusal = response && refusalIn(response);
  if (refusal) throw refusal;
  void checkServer();
  throw unreachable();
}

let renewal: Promise<void> | undefined;

async function renew(expiredToken: string | undefined): Promise<void> {
  // Another tab may have done it already, and this tab's refresh token would then be spent.
  await followOtherTabs();
  const { tokens } = useSession.getState();
  if (!tokens || tokens.accessToken !== expiredToken) return;
  const isCurrent = (): boolean => useSession.getState().tokens?.refreshToken === tokens.refreshToken;
  try {
    const data = { refreshToken: tokens.refreshToken };
    const session = await exchange({ method: 'POST', url: accountApi.refresh.path, data });
    if (isCurrent()) await keepSession(session as Session);
  } catch (error) {
    if ((error as Refusal).status === 401 && isCurrent()) await forgetSession();
    throw error;
  }
}

/** However many requests find the token expired together, it is refreshed once. */
export const renewTokens = (expiredToken: string | undefined): Promise<void> =>
  (renewal ??= renew(expiredToken).finally(() => (renewal = undefined)));

/** A request as the signed-in user. A 401 refreshes the tokens once and tries again. */
export async function signedRequest(config: AxiosRequestConfig): Promise<unknown> {
  const { tokens, account } = useSession.getState();
  try {
    return await exchange(config, tokens?.accessToken);
  } catch (error) {
    if (!tokens || (error as Refusal).status !== 401) throw error;
    await renewTokens(tokens.accessToken);
    const now = useSession.getState();
    // Never repeat one user's request as the next one.
    if (now.account?.user.id !== account?.user.id) throw error;
    return exchange(config, now.tokens?.accessToken);
  }
}

/** A call that needs a connection now. Record edits go through the write queue instead. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  extra?: AxiosRequestConfig,
): Promise<ResultOf<E>> {
  const given = (input ?? {}) as AnyInput;
  const config = { method: endpoint.method, url: urlOf(endpoint.path, given), data: given.body, ...extra };
  return (endpoint.allow === 'anyone' ? exchange(config) : signedRequest(config)) as Promise<ResultOf<E>>;
}
