import { formatDate, WEEKDAY_NAMES } from '../core/format';
import { foldText } from '../core/text';
import type { TimeWindow, WallTime } from '../core/time';
import { MOST_WINDOWS_A_DAY, type Closure, type WeeklyHours } from './records';

const isAllDay = ({ start, end }: TimeWindow): boolean => start === '00:00' && end === '00:00';

/** "07:00–12:00, 14:00–18:00", "24 hours" or "Closed". `readDayHours` reads it back. */
export const formatDayHours = (windows: readonly TimeWindow[], dash = '–'): string =>
  windows.map((window) => (isAllDay(window) ? '24 hours' : window.start + dash + window.end)).join(', ') || 'Closed';

/** The week with equal neighbours folded together: Mon–Fri, Sat, Sun. */
export function weekLines(hours: WeeklyHours): { days: string; text: string }[] {
  const texts = hours.map((windows) => formatDayHours(windows));
  const short = (index: number): string => WEEKDAY_NAMES[index]?.slice(0, 3) ?? '';
  return texts.flatMap((text, first) => {
    if (texts[first - 1] === text) return [];
    let last = first;
    while (texts[last + 1] === text) last += 1;
    return { days: first === last ? short(first) : `${short(first)}–${short(last)}`, text };
  });
}

export const summariseWeek = (hours: WeeklyHours | null): string =>
  hours
    ? weekLines(hours)
        .map(({ days, text }) => `${days} ${text}`)
        .join('; ')
    : 'No opening hours';

export const formatClosureDates = ({ from, to }: Pick<Closure, 'from' | 'to'>): string =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

const TIME = /^(\d{1,2})(?:[:.h]?(\d\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/;

function readTime(text: string): WallTime | null {
  const [, hourText, minutes = '00', half] = TIME.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || Number(minutes) > 59 || hour > (half ? 12 : 24) || (hour === 24 && minutes !== '00')) return null;
  return `${String(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24).padStart(2, '0')}:${minutes}`;
}

function readWindow(text: string): TimeWindow | null {
  if (/^(open )?24 ?(h|hrs|hours)$/.test(text)) return { start: '00:00', end: '00:00' };
  const parts = text.split(/[-‐‑–—−]|\bto\b/).map((part) => part.trim());
  const [start, end] = parts.map(readTime);
  if (parts.length !== 2 || !start || !end) return null;
  // "9-5" and "1-5pm" could each mean two things, so they are refused and never guessed.
  const halves = parts.filter((part) => /m\.?$/.test(part)).length;
  const mayBeAfternoon = halves === 0 && /^[1-9]([:.]\d\d)?$/.test(parts[1] ?? '') && end <= start && start < '13:00';
  return halves === 1 || mayBeAfternoon ? null : { start, end };
}

/** A day's hours as people type them. Blank is closed; null means that the text cannot be read. */
export function readDayHours(cell: string): TimeWindow[] | null {
  const text = foldText(cell).replace(/\s+/g, ' ').trim();
  if (['', 'closed', 'off', '-', '–', '—'].includes(text)) return [];
  const windows = text.split(/[,;/&+|]|\band\b|(?<=\d) (?=\d)/).map((part) => readWindow(part.trim()));
  return windows.length <= MOST_WINDOWS_A_DAY && windows.every((window) => window !== null) ? windows : null;
}
