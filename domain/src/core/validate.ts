import { ValidationError, type Schema } from 'yup';
import { Refusal, type FieldMessages } from './refusal';

/** The cleaned input, without unknown fields, or a 400 that names each bad field. */
export function validated<Output>(schema: Schema<Output>, input: unknown): Output {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // yup trips over input with a key such as "toString" or "constructor".
    if (error instanceof TypeError) throw new Refusal(400, 'invalid', 'The request holds a value of the wrong kind');
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldMessages = {};
    for (const problem of error.inner) fields[problem.path || 'body'] ??= problem.message;
    throw new Refusal(400, 'invalid', Object.values(fields)[0] ?? error.message, fields);
  }
}
