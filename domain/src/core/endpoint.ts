import type { InferType, Schema } from 'yup';
import type { Role } from '../accounts/roles';

/** A kind of record. Reads watch topics and writes change them, which keeps screens fresh. */
export type Topic =
  | 'account'
  | 'alerts'
  | 'assignments'
  | 'auditItems'
  | 'audits'
  | 'branches'
  | 'checklists'
  | 'clock'
  | 'invites'
  | 'issues'
  | 'leave'
  | 'people'
  | 'schedules'
  | 'settings'
  | 'shifts'
  | 'status'
  | 'tasks'
  | 'traffic'
  | 'training';

export interface EndpointSpec {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** A `:date` parameter is a calendar date; any other is a UUID. */
  path: string;
  summary: string;
  /** Members in these roles, any signed-in `account` (even with no organisation), or `anyone`. */
  allow: readonly Role[] | 'account' | 'anyone';
  /** For a read, what makes it stale; for a write, what it changes. */
  topics?: readonly Topic[];
  query?: Schema;
  body?: Schema;
  /** The media type of a body that is not JSON. */
  consumes?: string;
}

export type Endpoint<Spec extends EndpointSpec = EndpointSpec, Result = unknown> = Spec & { readonly result?: Result };

/**
 * Declares a route once, for the server's validation, the OpenAPI document and the app's typed calls.
 * @example endpoint<Branch>()({ method: 'GET', path: '/branches/:id', summary: 'Read a branch', allow: ROLES })
 */
export const endpoint =
  <Result>() =>
  <const Spec extends EndpointSpec>(spec: Spec): Endpoint<Spec, Result> =>
    spec;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ResultOf<E extends Endpoint> = Exclude<E['result'], undefined>;
export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S extends Schema } ? InferType<S> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S extends Schema } ? InferType<S> : undefined;

type Part<Name extends string, Value> = Value extends undefined
  ? unknown
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

/** What a caller passes. Avoid yup defaults in request schemas: they would make those fields required here. */
export type InputOf<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  Part<'query', QueryOf<E>> &
  Part<'body', BodyOf<E>>;

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Listing<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The path and query string of a call. A list in a query is sent as a repeated name. */
export function urlOf(path: string, { params = {}, query = {} }: AnyInput): string {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().flatMap((value) => (value == null ? [] : `${name}=${encodeURIComponent(String(value))}`)),
  );
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
