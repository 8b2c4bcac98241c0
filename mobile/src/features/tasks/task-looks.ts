import { stageOf } from '@branchline/domain/assignments/stages';
import { formatAge, formatDay, formatMoment } from '@branchline/domain/core/format';
import { localDate, wallClock, type Instant } from '@branchline/domain/core/time';
import type { StoredTask } from '@branchline/domain/tasks/records';
import type { Tint } from '@/src/lib/theme';

/** A task's state in a word. */
export function taskBadge(task: StoredTask, now: Instant): { label: string; tone: Tint } {
  if (task.redoId) return { label: 'Sent back', tone: 'caution' };
  if (task.approval === 'approved') return { label: 'Approved', tone: 'good' };
  const badges = {
    awaitingApproval: { label: 'Awaiting approval', tone: 'accent' },
    doneOnTime: { label: 'Done', tone: 'good' },
    doneLate: { label: 'Done late', tone: 'good' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
    excused: { label: 'Excused', tone: 'neutral' },
    blocked: { label: 'Blocked', tone: 'caution' },
    overdue: { label: 'Overdue', tone: 'bad' },
    inProgress: { label: 'In progress', tone: 'accent' },
    seen: { label: 'Pending', tone: 'neutral' },
    notSeen: { label: 'Pending', tone: 'neutral' },
  } as const;
  return badges[stageOf(task, now)];
}

/** "08:00–09:00" or "Due Tomorrow 10:00", on the branch's clock. `day` is the day that the screen already names. */
export function describeWhen(task: StoredTask, timeZone: string, now: Instant, day = localDate(now, timeZone)): string {
  const due = wallClock(task.dueAt, timeZone);
  if (!task.startsAt) {
    const when = due.date === day ? due.time : formatMoment(task.dueAt, timeZone, now);
    return `Due ${when.replace(/^(Today|Tomorrow|Yesterday)/, (word) => word.toLowerCase())}`;
  }
  const hours = `${wallClock(task.startsAt, timeZone).time}–${due.time}`;
  return task.date === day ? hours : `${formatDay(task.date, localDate(now, timeZone))} ${hours}`;
}

export const describeLateness = ({ dueAt }: StoredTask, now: Instant): string =>
  `${formatAge(Date.parse(now) - Date.parse(dueAt))} late`;
