import { ValidationError, type Schema } from 'yup';
import { distinct } from '../core/collections';
import { calendarDate, UUID_PATTERN, wholeNumber } from '../core/fields';
import type { FeedResult, TrafficCount } from './records';

export const COMPARISON_DAYS = 7;

export const countFields = {
  date: calendarDate().required('Enter a date as YYYY-MM-DD'),
  hour: wholeNumber(0, 23).required('Enter an hour from 0 to 23'),
  visitors: wholeNumber(0, 10_000).required('Enter a whole number from 0 to 10,000'),
};

export type FedCount = Omit<TrafficCount, 'source'>;
type Checked<Value> = { value: Value; problem?: undefined } | { problem: string };

/** A batch repeats its dates, hours and counts many times over, so each distinct value is validated once. */
function checker<Value>(field: string, schema: Schema<Value>): (given: unknown) => Checked<Value> {
  const seen = new Map<unknown, Checked<Value>>();
  function check(given: unknown): Checked<Value> {
    try {
      return { value: schema.validateSync(given, { disableStackTrace: true }) };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { problem: `${field}: ${error.message}` };
    }
  }
  return (given) => (seen.get(given) ?? seen.set(given, check(given)).get(given)) as Checked<Value>;
}

type Row = Record<string, unknown>;

function branchNameIn({ branchId, branchCode }: Row): string {
  const named = branchId ?? branchCode;
  return typeof named === 'string' || typeof named === 'number' ? String(named).trim() : '';
}

/** What to look up for a batch, so that one counter's call does not load every branch. */
export function branchesNamedIn(rows: readonly unknown[]): { ids: string[]; codes: string[] } {
  // No code holds a NUL, and the database would refuse the whole batch over one.
  const codes = distinct(rows.map((row) => branchNameIn((row ?? {}) as Row))).filter((name) => !name.includes('\0'));
  return { ids: codes.filter((name) => UUID_PATTERN.test(name)), codes };
}

/** Splits a counter's batch into its good rows and the reason against each bad one. */
export function sortFeed(
  rows: readonly unknown[],
  branches: readonly { id: string; code: string | null }[],
): { counts: FedCount[]; rejected: FeedResult['rejected'] } {
  const byId = new Map(branches.map(({ id }) => [id, id]));
  const byCode = new Map(branches.flatMap(({ id, code }) => (code ? [[code.toLowerCase(), id] as const] : [])));
  const checkDate = checker('date', countFields.date);
  const checkHour = checker('hour', countFields.hour);
  const checkVisitors = checker('visitors', countFields.visitors);

  function read(row: Row): FedCount | string {
    const named = branchNameIn(row);
    if (!named) return 'Give a branchId or a branchCode';
    const branchId = (row.branchId == null ? byCode : byId).get(named.toLowerCase());
    if (!branchId) return `${row.branchId == null ? 'branchCode' : 'branchId'}: That branch was not found`;
    const [date, hour, visitors] = [checkDate(row.date), checkHour(row.hour), checkVisitors(row.visitors)];
    if (date.problem !== undefined) return date.problem;
    if (hour.problem !== undefined) return hour.problem;
    if (visitors.problem !== undefined) return visitors.problem;
    return { branchId, date: date.value, hour: hour.value, visitors: visitors.value };
  }

  const counts: FedCount[] = [];
  const rejected: FeedResult['rejected'] = [];
  rows.forEach((row, index) => {
    const result = read((row ?? {}) as Row);
    if (typeof result === 'string') rejected.push({ index, message: result });
    else counts.push(result);
  });
  return { counts, rejected };
}
