import type { NotificationRecord } from '../alerts/records';
import { addTime, HOUR, MINUTE, type Instant } from '../core/time';

export const REMINDER_LEAD = HOUR;
const ESCALATION_GAP = 30 * MINUTE;
export const DUE_SOON = 'Due soon';

/** Whether an alert is the server's reminder for one task, which a phone may have scheduled for itself. */
export const isDueReminder = ({ title, targetType }: Pick<NotificationRecord, 'title' | 'targetType'>): boolean =>
  targetType === 'task' && title.startsWith(DUE_SOON);

/** Who hears about late work, in order. */
export const RUNGS = ['assignee', 'manager', 'sender'] as const;
export type Rung = (typeof RUNGS)[number];
export type Ladder = Record<Rung, string | null>;

/** Someone who holds two roles is told in the first of them only. */
export function ladderOf({ assignee, manager, sender }: Ladder): Ladder {
  return {
    assignee,
    manager: manager === assignee ? null : manager,
    sender: sender === assignee || sender === manager ? null : sender,
  };
}

/**
 * When each role is told about tasks that became late together. They share one timetable, so that each person
 * gets one alert for them all; a role that is empty on every one of them takes no turn.
 */
export function escalationTimes(ladders: readonly Ladder[], lateSince: Instant): { rung: Rung; at: Instant }[] {
  return RUNGS.filter((rung) => ladders.some((ladder) => ladder[rung] !== null)).map((rung, turn) => ({
    rung,
    at: addTime(lateSince, turn * ESCALATION_GAP),
  }));
}
