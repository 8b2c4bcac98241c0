import type { BodyOf, Endpoint, ParamsOf, QueryOf } from '@branchline/domain/core/endpoint';
import { calendarDate, UUID_PATTERN } from '@branchline/domain/core/fields';
import { invalidField, notFound } from '@branchline/domain/core/refusal';
import { validated } from '@branchline/domain/core/validate';
import type { FastifyRequest } from 'fastify';
import { ArraySchema, object, ObjectSchema, type Schema } from 'yup';

const dateParam = object({ date: calendarDate() });

function readParams(given: Record<string, string>): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(given)) {
    if (name === 'date') validated(dateParam, given);
    else if (!UUID_PATTERN.test(value)) throw notFound();
    params[name] = value.toLowerCase();
  }
  return params;
}

/** A list arrives as a repeated name, so a list of one looks like a single value. */
function readQuery(schema: Schema, given: Record<string, unknown>): unknown {
  const fields: Record<string, unknown> = schema instanceof ObjectSchema ? schema.fields : {};
  const entries = Object.entries(given)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => [name, fields[name] instanceof ArraySchema ? [value].flat() : value]);
  return validated(schema, Object.fromEntries(entries));
}

function readBody(schema: Schema, given: unknown = {}): unknown {
  if (typeof given !== 'object' || given === null || Array.isArray(given)) {
    throw invalidField('body', 'Send a JSON object');
  }
  return validated(schema, given);
}

export function readInput<E extends Endpoint>(
  { query, body }: E,
  request: FastifyRequest,
): { params: ParamsOf<E>; query: QueryOf<E>; body: BodyOf<E> } {
  return {
    params: readParams(request.params as Record<string, string>) as ParamsOf<E>,
    query: (query && readQuery(query, request.query as Record<string, unknown>)) as QueryOf<E>,
    body: (body && readBody(body, request.body)) as BodyOf<E>,
  };
}
