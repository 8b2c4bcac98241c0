import { submission, submitBlock } from '@branchline/domain/audits/draft';
import type { Audit } from '@branchline/domain/audits/records';
import { severityOfWeight } from '@branchline/domain/audits/score';
import { formatNumber } from '@branchline/domain/core/format';
import { derivedId } from '@branchline/domain/core/ids';
import { againstRule } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import type { Instant } from '@branchline/domain/core/time';
import { CRITICAL } from '@branchline/domain/issues/rules';
import { notify } from '#server/features/alerts/notify';
import { hqAdminIds, managerIdsOf } from '#server/features/alerts/recipients';
import { branchStore } from '#server/features/branches/store';
import { logIssues } from '#server/features/issues/log-issues';
import { attachMedia } from '#server/features/media/attach';
import type { MemberWork } from '#server/platform/http/route';
import { auditStore, itemsOf } from './store';

/** Scores a locked draft, tells the branch's manager and opens an issue for each failed item. */
export async function submitAudit(call: MemberWork, { id, branchId }: Audit, at: Instant): Promise<Audit> {
  const items = await itemsOf(call, id);
  const block = submitBlock(items);
  if (block) throw againstRule('audit_incomplete', block);

  const branch = await branchStore.find(call, branchId);
  const audit = await auditStore.update(call, id, { ...submission(items, at, branch.timeZone), receivedAt: call.now });
  const issues = items
    .filter((item) => item.result === 'fail')
    .map((item) => ({
      id: derivedId(id, item.itemId),
      branchId,
      title: item.text,
      category: 'Audit',
      severity: severityOfWeight(item.weight),
      description: item.note,
      photoKeys: item.photoKeys,
      sourceAuditId: id,
      at,
    }));

  const managerIds = [...(await managerIdsOf(call, [branchId])).values()].filter((userId) => userId !== call.actor.id);
  await notify(
    call,
    managerIds.map((userId) => ({
      userId,
      title: `${branch.name} scored ${formatNumber(audit.score, 1)} in an audit`,
      body: `${audit.templateName}: ${issues.length > 0 ? countOf(issues.length, 'item') : 'nothing'} failed`,
      targetType: 'audit',
      targetId: id,
    })),
  );
  // HQ is about to hear of a critical issue, and needs no second alert for the status that follows from it.
  const hearOfIssue = issues.some((issue) => issue.severity === CRITICAL) ? await hqAdminIds(call) : [];
  await call.announce('attentionInputChanged', {
    branchId,
    alreadyTold: [call.actor.id, ...managerIds, ...hearOfIssue],
  });

  // Staff cannot open an audit, but they do see its issues.
  await attachMedia(
    call,
    issues.flatMap((issue) => issue.photoKeys),
    { branchId },
  );
  await logIssues(call, issues);
  call.changed(['audits'], [branchId]);
  return audit;
}
