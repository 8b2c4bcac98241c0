import type { Branch } from '../branches/records';
import type { BranchTarget } from '../branches/target';
import type { CalendarDate, Instant, TimeWindow } from '../core/time';
import type { PlanTask } from '../tasks/records';

export interface TaskSpec extends TimeWindow {
  /** Follows the task through edits of its template. Without one, its position stands in. */
  id?: string;
  title: string;
  steps: string[];
}

export interface ScheduleTemplate {
  id: string;
  orgId: string;
  name: string;
  /** Branches picked by name. */
  branchIds: string[];
  /** All branches, or regions and tags, resolved on each day so that new branches are included. */
  target: BranchTarget;
  /** Monday is 1. */
  weekdays: number[];
  tasks: TaskSpec[];
  archived: boolean;
  createdBy: string | null;
  createdAt: Instant;
}

/** A template as one person sees it: with only their own branches named. */
export interface SeenTemplate extends ScheduleTemplate {
  editable: boolean;
}

export interface DailyPlan {
  branchId: string;
  date: CalendarDate;
  tasks: PlanTask[];
  /** Null for a day with nothing to do. */
  percent: number | null;
  /** Hours or a closure shut the branch all day. */
  closed: boolean;
}

export const PLAN_BRANCH_FIELDS = [
  'id',
  'name',
  'region',
  'tags',
  'archived',
  'timeZone',
  'hours',
  'closures',
  'handSet',
] as const;
/** Enough of a branch to plan its day. */
export type PlanBranch = Pick<Branch, (typeof PLAN_BRANCH_FIELDS)[number]>;
