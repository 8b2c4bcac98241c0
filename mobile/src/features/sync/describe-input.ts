import { UUID_PATTERN } from '@branchline/domain/core/fields';
import { formatMoment } from '@branchline/domain/core/format';
import type { Instant } from '@branchline/domain/core/time';

export interface InputLine {
  name: string;
  value: string;
}

const STAMPS = ['at', 'editedAt'];
const LEADING = ['title', 'name'];
const IS_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

function wordsOf(field: string): string {
  const words = field
    .replace(/(Text|Keys)$/, (ending) => (ending === 'Keys' ? 's' : ''))
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** What the user entered, in words, from the body of any write. Ids and the device's own stamps are left out. */
export function describeInput(body: unknown, timeZone: string, now: Instant): InputLine[] {
  function textOf(value: unknown): string {
    if (value == null) return '';
    if (typeof value === 'boolean') return value ? 'Yes' : 'No';
    if (typeof value === 'object') {
      const parts = Array.isArray(value) ? value.map(textOf) : linesOf(value).map(lineText);
      return parts.filter(Boolean).join(Array.isArray(value) ? '\n' : ', ');
    }
    const text = String(value);
    if (UUID_PATTERN.test(text)) return '';
    return IS_INSTANT.test(text)
      ? formatMoment(text, timeZone, now)
      : text.replace(/^[a-z]+_[a-z]+$/, (word) => word.replace('_', ' '));
  }
  const linesOf = (fields: object): InputLine[] =>
    Object.entries(fields)
      .filter(([field]) => !STAMPS.includes(field))
      .sort(([a], [b]) => Number(LEADING.includes(b)) - Number(LEADING.includes(a)))
      .map(([field, value]) => ({ name: wordsOf(field), value: textOf(value) }))
      .filter(({ value }) => value !== '');
  return linesOf(body ?? {});
}

export const lineText = ({ name, value }: InputLine): string => `${name}: ${value}`;
