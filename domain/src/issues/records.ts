import type { CalendarDate, Instant } from '../core/time';

export const ISSUE_STATES = ['open', 'in_progress', 'resolved'] as const;
export type IssueState = (typeof ISSUE_STATES)[number];

export interface IssueMove {
  to: IssueState;
  by: string;
  at: Instant;
}

export interface Issue {
  id: string;
  branchId: string;
  title: string;
  category: string;
  /** From 1 to 3; 3 is the worst. */
  severity: number;
  description: string;
  photoKeys: string[];
  state: IssueState;
  moves: IssueMove[];
  createdBy: string;
  createdAt: Instant;
  /** The branch's date of `createdAt`. */
  date: CalendarDate;
  resolvedAt: Instant | null;
  sourceAuditId: string | null;
}
