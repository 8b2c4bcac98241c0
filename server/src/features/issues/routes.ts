import { hasRole } from '@branchline/domain/accounts/roles';
import { notAllowed } from '@branchline/domain/core/refusal';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import { issueApi } from '@branchline/domain/issues/api';
import type { Issue, IssueState } from '@branchline/domain/issues/records';
import { CRITICAL, mayEditIssue, movedIssue } from '@branchline/domain/issues/rules';
import { branchStore } from '#server/features/branches/store';
import { attachMedia } from '#server/features/media/attach';
import { titleOrBranchHas } from '#server/features/tasks/title-search';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { recordStore } from '#server/platform/records/record-store';
import { inScope } from '#server/platform/records/scope';
import { logIssues, reportIssues } from './log-issues';

const issueStore = recordStore('issues', { noun: 'That issue' });

async function move(work: MemberWork, issue: Issue, to: IssueState, at?: Instant): Promise<Issue> {
  if (!hasRole(work.actor, issueApi.move.allow)) throw notAllowed();
  const moved = movedIssue(issue, { to, by: work.actor.id, at: deviceTime(at, work.now) });
  if (moved === issue) return issue;
  const { state, moves, resolvedAt } = moved;
  return issueStore.update(work, issue.id, { state, moves: JSON.stringify(moves), resolvedAt });
}

export const issueRoutes: Route[] = [
  route(issueApi.list, async (call) => {
    const { limit, cursor, unresolved, q, ...exact } = call.query;
    if (exact.branchId) await branchStore.find(call, exact.branchId);
    let select = call.db
      .selectFrom('issues')
      .selectAll()
      .where(inScope(call.actor, 'issues.branchId'))
      .where((where) => where.and(exact));
    if (unresolved !== undefined) select = select.where('resolvedAt', unresolved ? 'is' : 'is not', null);
    if (q) select = select.where(await titleOrBranchHas(call, q));
    return pageOf(select, call.query, ['createdAt', 'id'], 'desc');
  }),

  route(issueApi.read, (call) => issueStore.find(call, call.params.id)),

  route(issueApi.create, (call) =>
    issueStore.createOnce(call, call.body.id, async (id) => {
      await logIssues(call, [{ ...call.body, id }]);
      return issueStore.find(call, id);
    }),
  ),

  route(issueApi.edit, async (call) => {
    const { state, ...patch } = call.body;
    const { before, after } = await issueStore.merge(call, call.params.id, patch);
    if (!mayEditIssue(call.actor, before)) throw notAllowed();
    const added = after.photoKeys.filter((key) => !before.photoKeys.includes(key));
    await attachMedia(call, added, { branchId: after.branchId });
    const issue = state ? await move(call, after, state, patch.editedAt) : after;
    const worsened = issue.severity === CRITICAL && before.severity < CRITICAL && !issue.resolvedAt;
    await reportIssues(call, [issue], worsened ? [issue] : []);
    return issue;
  }),

  route(issueApi.move, async (call) => {
    const before = await issueStore.lock(call, call.params.id);
    const issue = await move(call, before, call.body.to, call.body.at);
    if (issue !== before) await reportIssues(call, [issue]);
    return issue;
  }),
];
