import type { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment } from '@branchline/domain/assignments/records';
import {
  branchesReached,
  commonestZone,
  draftAssignment,
  firstRun,
  isReadyToSend,
} from '@branchline/domain/assignments/rules';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { invalidField } from '@branchline/domain/core/refusal';
import { deviceTime, instantAt } from '@branchline/domain/core/time';
import { attachMedia } from '#server/features/media/attach';
import type { MemberWork } from '#server/platform/http/route';
import type { Services } from '#server/platform/services';
import { forEachOrg, type OrgWork } from '#server/platform/work';
import { sendOnce } from './dispatch';
import { sendTodaysRound } from './repeats';
import { asColumns, assignmentStore, findAssignment, senderOf } from './store';
import { candidatesFor, requireAssignee, resolveTarget, type TargetBranch } from './targets';

export function requireSoundTimes({ due, repeat, sendAt, sentAt, timeZone }: Assignment): void {
  if (repeat && !firstRun(repeat, due.date)) {
    throw invalidField('repeat', 'The repeat would end before its first day');
  }
  if (sendAt && !sentAt && sendAt >= instantAt(due.date, due.time, timeZone)) {
    throw invalidField('sendAt', 'Send it before it is due');
  }
}

/** A repeat or a later sending finds its branches on the day, so any branch may come to need the photos. */
export const shareReferences = (work: MemberWork, assignment: Assignment, branchIds: string[]): Promise<unknown> =>
  attachMedia(work, assignment.referenceKeys, assignment.repeat || !assignment.sentAt ? 'organisation' : { branchIds });

export async function sendTo(work: OrgWork, assignment: Assignment, branches: readonly TargetBranch[]): Promise<void> {
  await (assignment.repeat ? sendTodaysRound : sendOnce)(work, assignment, branches);
  const branchIds = branches.map((branch) => branch.id);
  work.changed(['assignments', 'tasks'], branchIds);
}

/** Saves an assignment and, unless it is for later, gives every branch its task. The same `id` again changes nothing. */
export async function createAssignment(
  work: MemberWork,
  body: BodyOf<typeof assignmentApi.create>,
): Promise<Assignment> {
  const saved = await assignmentStore.createOnce(work, body.id, async (id) => {
    const branches = await resolveTarget(work, body.target);
    await requireAssignee(work, body, branches);
    const origin = { id, createdBy: work.actor.id, createdAt: deviceTime(body.at, work.now) };
    const draft = draftAssignment(body, { ...origin, timeZone: commonestZone(branches) });
    const assignment = { ...draft, sentAt: isReadyToSend(draft, work.now) ? work.now : null };
    requireSoundTimes(assignment);

    const branchIds = branches.map((branch) => branch.id);
    await shareReferences(work, assignment, branchIds);
    const row = await assignmentStore.insert(work, asColumns(assignment));
    if (assignment.sentAt) await sendTo(work, assignment, branches);
    else work.changed(['assignments'], branchIds);
    return row;
  });
  return saved.createdBy === work.actor.id ? saved : findAssignment(work, saved.id);
}

/** Sends to the branches that the target and its sender reach now. */
export async function sendToTarget(work: OrgWork, assignment: Assignment): Promise<void> {
  const candidates = await candidatesFor(work, assignment.target);
  await sendTo(work, assignment, branchesReached(candidates, assignment.target, await senderOf(work, assignment)));
}

/** Sends a locked assignment that was waiting for its time. */
export async function sendWaiting(work: OrgWork, waiting: Assignment): Promise<Assignment> {
  const assignment = await assignmentStore.update(work, waiting.id, { sentAt: work.now });
  await sendToTarget(work, assignment);
  return assignment;
}

export async function sendWhatIsDue(services: Services): Promise<void> {
  const dueIn = (db: OrgWork['db']) =>
    db
      .selectFrom('assignments')
      .where('sentAt', 'is', null)
      .where('cancelledAt', 'is', null)
      .where('sendAt', '<=', services.now());
  const orgs = await dueIn(services.database.db).select('orgId').distinct().execute();
  await forEachOrg(
    services,
    orgs.map((row) => row.orgId),
    async (work) => {
      for (const waiting of await dueIn(work.db).selectAll().forNoKeyUpdate().execute())
        await sendWaiting(work, waiting);
    },
  );
}
