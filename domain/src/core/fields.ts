import * as yup from 'yup';
import { LIMITS } from './limits';
import { isTimeZone, toInstant } from './time';

// The building blocks of every request schema. Forms and the server validate with the same ones.

type Text = yup.StringSchema<string | undefined>;

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^(19|20)\d\d-\d\d-\d\d$/;
const INSTANT_PATTERN = /^(19|20)\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const thousands = (value: number): string => value.toLocaleString('en');
// yup would turn the number 5 into "5"; a wrong type is the caller's mistake.
const text = (): Text =>
  yup
    .string()
    .transform((_cast: unknown, sent: unknown) => sent)
    .typeError('Enter text');
const tidy =
  (change: (value: string) => string) =>
  (value: unknown): unknown =>
    typeof value === 'string' ? change(value) : value;
const boundedText = (limit: number): Text =>
  text()
    .transform(tidy((value) => value.trim()))
    .max(limit, `Use at most ${thousands(limit)} characters`);

function isRealDate(value: string): boolean {
  const parsed = Date.parse(value);
  return DATE_PATTERN.test(value) && !Number.isNaN(parsed) && toInstant(parsed).startsWith(value);
}
const isRealInstant = (value: string): boolean =>
  INSTANT_PATTERN.test(value) && isRealDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
const passing = (schema: Text, message: string, check: (value: string) => boolean): Text =>
  schema.test({ message, skipAbsent: true, test: (value) => check(value ?? '') });

export const shortText = (): Text => boundedText(LIMITS.titleLength);
export const longText = (): Text => boundedText(LIMITS.longTextLength);
export const secretText = (): Text => text().max(2000, 'Use at most 2,000 characters');
export const recordId = (): Text =>
  text()
    .transform(tidy((value) => value.toLowerCase()))
    .matches(UUID_PATTERN, 'Choose one from the list');
export const emailAddress = (): Text =>
  shortText()
    .transform(tidy((value) => value.toLowerCase()))
    .email('Enter an email address like name@example.com');
export const calendarDate = (): Text => passing(text(), 'Enter a date as YYYY-MM-DD', isRealDate);
export const wallTime = (): Text => text().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm');
export const timeZoneName = (): Text => passing(shortText(), 'Choose a time zone, such as Europe/Berlin', isTimeZone);
export const instant = (): Text =>
  passing(
    text().transform(tidy((value) => (isRealInstant(value) ? toInstant(Date.parse(value)) : value))),
    'Enter a time such as 2026-06-01T09:00:00Z',
    isRealInstant,
  );
export const flag = (): yup.BooleanSchema<boolean | undefined> => yup.boolean().typeError('Choose yes or no');

export function oneOf<const Value extends string>(values: readonly Value[]): yup.StringSchema<Value | undefined> {
  return text().oneOf(values, `Choose one of: ${values.join(', ')}`);
}

export function wholeNumber(min: number, max: number): yup.NumberSchema<number | undefined> {
  const message = `Enter a whole number from ${thousands(min)} to ${thousands(max)}`;
  return yup.number().typeError(message).integer(message).min(min, message).max(max, message);
}

/** A list that is refused at once when too long, before any of its items is looked at. */
export function listOf<Item>(
  item: yup.ISchema<Item>,
  limit: number,
  noun: string,
): yup.ArraySchema<Item[] | undefined, yup.AnyObject> {
  return yup
    .array(item)
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, limit + 1) : value))
    .typeError(`Send a list of ${noun}`)
    .max(limit, `Use at most ${thousands(limit)} ${noun}`);
}

export const branchIdList = (): yup.ArraySchema<string[] | undefined, yup.AnyObject> =>
  listOf(recordId().required(), LIMITS.targetBranches, 'branches');
export const photoKeyList = (): yup.ArraySchema<string[] | undefined, yup.AnyObject> =>
  listOf(recordId().required(), LIMITS.photosPerRecord, 'photos');

/** Spread into a create: the client's own id makes a retry harmless, and `at` is the device's time. */
export const createStamp = { id: recordId(), at: instant() };
/** Spread into an action. */
export const actionStamp = { at: instant() };
/** Spread into a PATCH. */
export const editStamp = { editedAt: instant() };
/** Spread into a list's query. */
export const pageQuery = { limit: wholeNumber(1, LIMITS.pageSize), cursor: secretText() };
