import { accountApi } from '@branchline/domain/accounts/api';
import type { Session } from '@branchline/domain/accounts/records';
import { urlOf, type AnyInput, type Endpoint, type InputOf, type ResultOf } from '@branchline/domain/core/endpoint';
import { Refusal } from '@branchline/domain/core/refusal';
import axios, { type AxiosRequestConfig } from 'axios';
import { forgetSession, keepSession, useSession } from '../session';

export const TIMEOUT_MS = 15_000;

/** No answer came. A refusal with status 0, so that every failure has one shape. */
export const unreachable = (): Refusal =>
  new Refusal(0, 'unreachable', 'Cannot reach the server. Check your connection and try again.');

/** Whether the same request may succeed later. */
export const isPassing = (error: unknown): boolean =>
  !(error instanceof Refusal) || [0, 401, 408, 429].includes(error.status) || error.status >= 500;

async function exchange(config: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
  const response = await axios
    .request<unknown>({
      baseURL: useSession.getState().serverAddress,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...config.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    })
    .catch(() => Promise.reject(unreachable()));
  if (response.status < 300) return response.data;
  const { code, message, fields } = (response.data ?? {}) as Partial<Refusal>;
  // An error in another shape is a proxy's or a Wi-Fi portal's, and says nothing about the request.
  throw code && message ? new Refusal(response.status, code, message, fields) : unreachable();
}

let renewal: Promise<void> | undefined;

/** However many requests find the token expired together, it is refreshed once. */
export function renewTokens(expiredToken: string | undefined): Promise<void> {
  const { tokens } = useSession.getState();
  if (!tokens || tokens.accessToken !== expiredToken) return Promise.resolve();
  const isCurrent = (): boolean => useSession.getState().tokens === tokens;
  renewal ??= exchange({ method: 'POST', url: accountApi.refresh.path, data: { refreshToken: tokens.refreshToken } })
    .then(
      (session) => (isCurrent() ? keepSession(session as Session) : undefined),
      async (error: Refusal) => {
        if (error.status === 401 && isCurrent()) await forgetSession();
        throw error;
      },
    )
    .finally(() => (renewal = undefined));
  return renewal;
}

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
