import { formatHour } from '../core/format';
import { countOf } from '../core/text';
import { HOUR, MINUTE, wallClock, type Instant } from '../core/time';
import type { Signal } from './records';

export const HEARTBEAT_INTERVAL = 5 * MINUTE;
/** How long after opening a branch may go without a device before that is a signal. */
export const DEVICE_GRACE = 30 * MINUTE;
export const SILENT_HOURS = 2;

export interface SignalFacts {
  timeZone: string;
  underneath: 'open' | 'closed';
  openedAt: Instant | null;
  hasManager: boolean;
  overdueTasks: number;
  /** When a shift is running that nobody has come in for, and nobody else is in: its start. */
  unstaffedSince: Instant | null;
  deviceSeenAt: Instant | null;
  /** A counter reported in the seven days before today. */
  hadCounter: boolean;
  lastCounterHour: number | null;
  /** The two hours just gone usually bring visitors. */
  usuallyBusy: boolean;
}

/** The instant, and what a branch's clock makes of it. */
export interface LocalNow {
  milliseconds: number;
  hour: number;
  dayStart: Instant;
}

const openFor = (openedAt: Instant, now: LocalNow): number => now.milliseconds - Date.parse(openedAt);

function isOutOfTouch(facts: SignalFacts, now: LocalNow): boolean {
  const { openedAt, deviceSeenAt } = facts;
  if (deviceSeenAt !== null && deviceSeenAt >= (openedAt ?? now.dayStart)) return false;
  // With no hours there is no opening to miss, so silence matters only where it may explain undone work.
  return openedAt ? openFor(openedAt, now) >= DEVICE_GRACE : facts.overdueTasks > 0 || facts.unstaffedSince !== null;
}

function isCounterSilent({ hadCounter, lastCounterHour, openedAt, usuallyBusy }: SignalFacts, now: LocalNow): boolean {
  if (!hadCounter && lastCounterHour === null) return false;
  if ((lastCounterHour ?? -1) >= now.hour - SILENT_HOURS) return false;
  return openedAt ? openFor(openedAt, now) >= SILENT_HOURS * HOUR : usuallyBusy;
}

/** Worst first. While no device is in touch, missing work is called unconfirmed: it may be waiting to sync. */
export function signalsOf(facts: SignalFacts, now: LocalNow): Signal[] {
  const { timeZone, openedAt, unstaffedSince, overdueTasks, lastCounterHour } = facts;
  const open = facts.underneath === 'open';
  const outOfTouch = open && isOutOfTouch(facts, now);
  const clock = (instant: Instant): string => wallClock(instant, timeZone).time;
  const signals: Signal[] = [];
  if (open && unstaffedSince) {
    const missedOpening = openedAt !== null && Date.parse(unstaffedSince) - Date.parse(openedAt) < HOUR;
    const due = missedOpening ? `Due open at ${clock(openedAt)}` : `Rostered from ${clock(unstaffedSince)}`;
    signals.push({ kind: 'nobody_in', text: `${due}, ${outOfTouch ? 'no clock-in has synced' : 'nobody clocked in'}` });
  }
  if (overdueTasks > 0) {
    const tasks = countOf(overdueTasks, 'task');
    signals.push({ kind: 'overdue', text: outOfTouch ? `${tasks} unconfirmed, no device synced` : `${tasks} overdue` });
  }
  if (outOfTouch) {
    signals.push({ kind: 'no_device', text: `No device has synced ${openedAt ? 'since opening' : 'today'}` });
  }
  if (open && isCounterSilent(facts, now)) {
    const since = lastCounterHour === null ? 'today' : `since ${formatHour(lastCounterHour + 1)}`;
    signals.push({ kind: 'counter_silent', text: `Counter silent ${since}` });
  }
  if (!facts.hasManager) signals.push({ kind: 'no_manager', text: 'No manager' });
  return signals;
}
