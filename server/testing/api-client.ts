import { urlOf, type AnyInput, type Endpoint, type InputOf, type ResultOf } from '@branchline/domain/core/endpoint';
import { Refusal } from '@branchline/domain/core/refusal';

export interface ApiClient {
  /** A typed call. It throws a Refusal with the status, code and message of an error. */
  call: <E extends Endpoint>(endpoint: E, input?: InputOf<E>) => Promise<ResultOf<E>>;
  /** Any request, for bad input and for bodies that are not JSON. A plain object is sent as JSON. */
  send: (method: string, path: string, body?: unknown, headers?: Record<string, string>) => Promise<Response>;
}

/** Talks to a server over real HTTP. */
export function apiClient(url: string, token?: () => string | Promise<string>): ApiClient {
  const send: ApiClient['send'] = async (method, path, body, headers) => {
    const isJson = body != null && Object.getPrototypeOf(body) === Object.prototype;
    return fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
      headers: {
        ...(token && { authorization: `Bearer ${await token()}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  };
  return {
    send,
    async call<E extends Endpoint>(endpoint: E, input?: InputOf<E>) {
      const given = (input ?? {}) as AnyInput;
      const response = await send(endpoint.method, urlOf(endpoint.path, given), given.body);
      const isJson = response.headers.get('content-type')?.includes('json');
      const answer: unknown = isJson ? await response.json() : (await response.text()) || undefined;
      if (response.ok) return answer as ResultOf<E>;
      const { code, message, fields } = answer as Refusal;
      throw new Refusal(response.status, code, message, fields);
    },
  };
}
