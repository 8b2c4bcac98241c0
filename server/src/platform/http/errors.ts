import { againstRule, Refusal, tooLarge } from '@branchline/domain/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';
const DATABASE_AWAY = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT)/;

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`The request is larger than the limit of ${request.routeOptions.bodyLimit / 1024 / 1024} MB`);
  }
  if (error instanceof pg.DatabaseError) {
    if (error.code === UNIQUE_VIOLATION) return againstRule('duplicate', 'That already exists');
    if (error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
      return new Refusal(400, 'invalid', 'The request holds a character or value that cannot be stored');
    }
  }
  if (error.statusCode && error.statusCode < 500) return new Refusal(error.statusCode, 'invalid', error.message);
  return undefined;
}

/** Every failure leaves as `{code, message, fields?}`, and never with internal details. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error, request);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    refusal =
      DATABASE_AWAY.test(String(error.code)) || /Connection terminated|not queryable/.test(error.message)
        ? new Refusal(503, 'unavailable', 'The server is unavailable. Try again shortly.')
        : new Refusal(500, 'server_error', 'Something went wrong on the server');
  }
  const { status, code, message, fields } = refusal;
  void reply.status(status).type('application/json').send({ code, message, fields });
}
