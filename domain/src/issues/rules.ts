import { hasRole, MANAGERS, type Actor } from '../accounts/roles';
import { againstRule } from '../core/refusal';
import { localDate, type Instant } from '../core/time';
import type { IssueFilter, IssueInput } from './api';
import type { Issue, IssueMove } from './records';

export const CRITICAL = 3;

/** Offered by the form. The API takes any category. */
export const ISSUE_CATEGORIES = ['Equipment', 'Safety', 'Cleanliness', 'Stock', 'Staffing', 'Premises', 'IT', 'Other'];

export const mayEditIssue = (actor: Pick<Actor, 'id' | 'role'>, issue: Issue): boolean =>
  hasRole(actor, MANAGERS) || issue.createdBy === actor.id;

export type NewIssue = IssueInput & { id: string; sourceAuditId?: string | null };

/** The record that a request makes: saved by the server, and shown by the app until then. */
export const draftIssue = (input: NewIssue, timeZone: string, by: string, at: Instant): Issue => ({
  id: input.id,
  branchId: input.branchId,
  title: input.title,
  category: input.category,
  severity: input.severity,
  description: input.description ?? '',
  photoKeys: input.photoKeys ?? [],
  state: 'open',
  moves: [],
  createdBy: by,
  createdAt: at,
  date: localDate(at, timeZone),
  resolvedAt: null,
  sourceAuditId: input.sourceAuditId ?? null,
});

/** The issue after a move, or the same object if nothing changes. Resolved is final; before it the latest move wins. */
export function movedIssue(issue: Issue, { to, by, at: claimed }: IssueMove): Issue {
  const at = claimed < issue.createdAt ? issue.createdAt : claimed;
  if (to === issue.state) return issue;
  if (issue.state === 'resolved')
    throw againstRule('already_resolved', 'This issue is resolved, and cannot be reopened');
  if (to !== 'resolved' && issue.moves.some((move) => move.at > at)) return issue;
  return { ...issue, state: to, moves: [...issue.moves, { to, by, at }], resolvedAt: to === 'resolved' ? at : null };
}

/** A list's filters apart from its search, for issues that have not reached the server. */
export const fitsFilter = (issue: Issue, { unresolved, q, ...exact }: IssueFilter): boolean =>
  (unresolved === undefined || unresolved === (issue.state !== 'resolved')) &&
  Object.entries(exact).every(([field, value]) => value === undefined || issue[field as keyof typeof exact] === value);
