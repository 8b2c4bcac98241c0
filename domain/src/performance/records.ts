import type { Role } from '../accounts/roles';
import type { Listing } from '../core/endpoint';
import type { CalendarDate, Instant } from '../core/time';
import type { Change } from './change';
import type { Comparison } from './effect';
import type { Finding } from './findings';
import type { Measure, Metric, Part } from './measure';
import type { Period } from './period';
import type { Count, PartValues, Result, Tally } from './score';
import type { ScoreSettings } from './settings';
import type { Footfall, StaffingCell } from './staffing';

export interface Periods {
  period: Period;
  previousPeriod: Period;
}

/** A branch in the network's table. */
export interface BranchScore {
  branchId: string;
  score: number | null;
  rank: number | null;
  parts: PartValues;
  previousScore: number | null;
  previousRank: number | null;
}

/** The score and its parts over the seven days that end on `date`. */
export interface TrendPoint extends Pick<Result, 'score' | 'parts'> {
  date: CalendarDate;
}

/** One branch's own figures. */
export interface BranchFigures {
  branchId: string;
  name: string;
  tally: Tally;
  current: Result;
  previous: Result;
  trend: TrendPoint[];
  footfall: Footfall;
  previousFootfall: Footfall;
  /** Modules passed, of those in the curricula of the branch's people. */
  training: Count;
}

export interface Scorecard extends Periods, BranchFigures {
  settings: ScoreSettings;
  change: Change | null;
  /** How many late tasks, failed audit items, slow issues and late shifts there are. */
  lapses: Record<Part, number>;
  rank: number | null;
  previousRank: number | null;
  /** How many branches are ranked. */
  ranked: number;
  medians: Record<Metric, number | null>;
}

/** A branch in a ranking by one metric, which `value`, the ranks and the sparkline all follow. */
export interface RankingRow {
  branchId: string;
  name: string;
  region: string | null;
  value: number | null;
  previousValue: number | null;
  rank: number | null;
  previousRank: number | null;
  parts: PartValues;
}

/** The records of a region's branches, pooled. */
export interface RegionTotal extends Pick<Result, 'score' | 'parts'> {
  region: string | null;
  branches: number;
  value: number | null;
  previousValue: number | null;
}

export interface Ranking extends Periods, Listing<RankingRow & { spark: (number | null)[] }> {
  by: Metric;
  /** How many branches pass the filters. */
  total: number;
  ranked: number;
  median: number | null;
  target: number;
  belowTarget: number;
  regions: RegionTotal[];
  risers: RankingRow[];
  fallers: RankingRow[];
}

/** A record behind a figure: a late task, a failed audit item, a slow issue, or a late or missed shift. */
export interface Lapse {
  id: string;
  /** The task, audit, issue or shift. */
  recordId: string;
  /** For a shift, whose it was. */
  title: string;
  date: CalendarDate;
  dueAt: Instant | null;
  /** When it was finished, resolved or clocked into. */
  doneAt: Instant | null;
  /** Who had the task, the auditor's note, or the category. */
  note: string;
}

export interface Lapses extends Listing<Lapse> {
  period: Period;
  total: number;
}

export interface Findings {
  period: Period;
  items: Finding[];
}

export interface Staffing {
  period: Period;
  today: CalendarDate;
  cells: StaffingCell[];
}

export interface Peers {
  visitorsPerDay: number | null;
  /** How many branches of similar traffic it is compared with. */
  count: number;
  /** Its place among them and itself. */
  rank: number | null;
  medians: Record<Metric, number | null>;
  /** Only those that the caller may see. */
  items: { branchId: string; name: string; visitorsPerDay: number; score: number | null }[];
}

export interface PersonFigures {
  userId: string;
  name: string;
  role: Role;
  tasks: Count;
  lateClockIns: number;
  /** Shifts clocked into. */
  clockIns: number;
  trainingPassed: number;
  /** Modules passed, of those in the curriculum of their role. */
  curriculum: Count;
  branchAuditScore: number | null;
}

export type Effect =
  | { state: 'unmeasured' }
  | { state: 'early'; measure: Measure; readyOn: CalendarDate }
  | ({ state: 'ready'; measure: Measure; before: Period; after: Period; sentTo: number } & Comparison);

export type ReadyEffect = Extract<Effect, { state: 'ready' }>;
