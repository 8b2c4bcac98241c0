import { randomUUID } from 'node:crypto';
import type { ItemMark } from '@branchline/domain/audits/records';
import type { Branch } from '@branchline/domain/branches/records';
import { addTime, HOUR, localDate, MINUTE, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { insertMany, type BulkRow } from '#server/platform/database/bulk';
import type { Franchise } from './franchise';

type Place = Pick<Branch, 'id' | 'timeZone'>;

export interface ScoreRecords {
  /** `onTime` tasks done an hour early and `missed` ones never done, all due at noon UTC. */
  tasks: (date: CalendarDate, onTime: number, missed: number, fields?: Partial<BulkRow<'tasks'>>) => Promise<void>;
  /** A submitted audit, from each item's text, weight and mark. */
  audit: (date: CalendarDate, items: [string, number, ItemMark][]) => Promise<void>;
  issue: (createdAt: Instant, severity: number, hoursToFix: number | null, category?: string) => Promise<void>;
  /** An eight-hour shift, clocked into that many minutes after its start or, with `null`, never. */
  shift: (userId: string, start: Instant, minutesLate: number | null) => Promise<void>;
  traffic: (date: CalendarDate, visitorsByHour: Record<number, number>) => Promise<void>;
}

/** Writes the raw rows behind a branch's score, at any time in its past. */
export function scoreRecords({ inDatabase, hq }: Franchise, { id: branchId, timeZone }: Place): ScoreRecords {
  return {
    tasks: (date, onTime, missed, fields) =>
      inDatabase(async ({ db }) => {
        const rows = Array.from({ length: onTime + missed }, (_, index) => ({
          id: randomUUID(),
          branchId,
          date,
          countedOn: date,
          title: 'Open the shop',
          createdAt: `${date}T00:00:00Z`,
          dueAt: `${date}T12:00:00Z`,
          doneAt: index < onTime ? `${date}T11:00:00Z` : null,
          ...fields,
        }));
        await insertMany(db, 'tasks', rows);
      }),

    audit: (date, items) =>
      inDatabase(async ({ db }) => {
        const [id, templateId, at] = [randomUUID(), randomUUID(), `${date}T09:00:00Z`];
        const weightOf = (...marks: ItemMark[]): number =>
          items.reduce((sum, [, weight, mark]) => sum + (marks.includes(mark) ? weight : 0), 0);
        const allNa = weightOf('pass', 'fail') === 0;
        const score = allNa ? 100 : (100 * weightOf('pass')) / weightOf('pass', 'fail');
        await insertMany(db, 'checklistTemplates', [
          { id: templateId, name: 'Check', type: 'general', items: [], createdAt: at },
        ]);
        const template = { templateId, templateVersion: 1, templateName: 'Check', type: 'general' as const };
        const times = { startedAt: at, submittedAt: at, receivedAt: at, date };
        await insertMany(db, 'audits', [
          { id, branchId, auditorId: hq.id, state: 'submitted', score, allNa, ...template, ...times },
        ]);
        const item = { auditId: id, requiresPhoto: false };
        await insertMany(
          db,
          'auditItems',
          items.map(([text, weight, result], position) => ({
            ...item,
            itemId: randomUUID(),
            position,
            text,
            weight,
            result,
          })),
        );
      }),

    issue: (createdAt, severity, hoursToFix, category = 'Equipment') =>
      inDatabase(async ({ db }) => {
        const resolvedAt = hoursToFix === null ? null : addTime(createdAt, hoursToFix * HOUR);
        const state = resolvedAt ? ('resolved' as const) : ('open' as const);
        const times = { createdAt, receivedAt: createdAt, resolvedAt, date: localDate(createdAt, timeZone) };
        await insertMany(db, 'issues', [
          { id: randomUUID(), branchId, title: 'Leak', category, severity, state, createdBy: hq.id, ...times },
        ]);
      }),

    shift: (userId, start, minutesLate) =>
      inDatabase(async ({ db }) => {
        const [id, late] = [randomUUID(), (minutesLate ?? 0) > 15];
        const at = minutesLate === null ? null : addTime(start, minutesLate * MINUTE);
        const [date, end] = [localDate(start, timeZone), addTime(start, 8 * HOUR)];
        await insertMany(db, 'shifts', [{ id, branchId, userId, start, end, date, firstInAt: at, late }]);
        if (at === null) return;
        const times = { at, receivedAt: at, date: localDate(at, timeZone) };
        await insertMany(db, 'clockEvents', [
          { id: randomUUID(), branchId, userId, type: 'in', shiftId: id, late, ...times },
        ]);
      }),

    traffic: (date, visitorsByHour) =>
      inDatabase(async ({ db }) => {
        const count = { branchId, date, source: 'counter' as const, recordedAt: `${date}T23:00:00Z` };
        const hours = Object.entries(visitorsByHour);
        await insertMany(
          db,
          'trafficCounts',
          hours.map(([hour, visitors]) => ({ ...count, hour: Number(hour), visitors })),
        );
      }),
  };
}
