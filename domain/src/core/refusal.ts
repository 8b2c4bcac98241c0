export type FieldMessages = Record<string, string>;

/** A request that cannot go ahead. The message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldMessages,
  ) {
    super(message);
  }
}

export const invalidField = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', message, { [field]: message });
export const signedOut = (message = 'Please sign in again'): Refusal => new Refusal(401, 'signed_out', message);
export const notAllowed = (): Refusal => new Refusal(403, 'not_allowed', 'Not allowed');
export const notFound = (what = 'That record'): Refusal => new Refusal(404, 'not_found', `${what} was not found`);
export const againstRule = (code: string, message: string): Refusal => new Refusal(409, code, message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const tooOften = (message: string): Refusal => new Refusal(429, 'too_often', message);
