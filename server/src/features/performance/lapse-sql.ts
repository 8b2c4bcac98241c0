import type { Instant } from '@branchline/domain/core/time';
import type { Period } from '@branchline/domain/performance/period';
import type { ScoreSettings } from '@branchline/domain/performance/settings';
import { sql, type RawBuilder } from 'kysely';

// Which raw rows count, and which of them count against a branch. The tallies' triggers apply the same rules.

type Fragment = RawBuilder<unknown>;

export const within = (column: string, { from, to }: Period): Fragment =>
  sql`${sql.ref(column)} between ${from} and ${to}`;

/** A task that could have been finished on time. */
export const taskScored = sql`tasks.counted and tasks.created_at <= tasks.due_at and not tasks.unscored`;

/** A task that is done or past due. */
export const taskDecided = (now: Instant): Fragment =>
  sql`${taskScored} and (tasks.done_at is not null or tasks.due_at < ${now})`;

export const taskMissed = sql`(tasks.done_at is null or tasks.done_at > tasks.due_at or tasks.late_before)`;

export const taskWeekday = sql`extract(isodow from tasks.counted_on)::int`;

export const auditScored = sql`audits.state = 'submitted' and not audits.all_na`;

export const fixBy = ({ fixHours }: ScoreSettings): Fragment =>
  sql`(issues.created_at + time_to_fix(${JSON.stringify(fixHours)}::jsonb, issues.severity))`;

export const issueSlow = (settings: ScoreSettings, now: Instant): Fragment =>
  sql`coalesce(issues.resolved_at, ${now}) > ${fixBy(settings)}`;

/** An issue that a person logged. Those raised by an audit are followed as audit items instead. */
export const issueLogged = sql`issues.source_audit_id is null`;

export const shiftMissed = (now: Instant): Fragment =>
  sql`case when shifts.first_in_at is null then shifts."end" <= ${now} else shifts.late end`;
