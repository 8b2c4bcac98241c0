import { seesAllBranches, type Actor } from '@branchline/domain/accounts/roles';
import type { Assignment } from '@branchline/domain/assignments/records';
import { mayManage } from '@branchline/domain/assignments/rules';
import { notAllowed } from '@branchline/domain/core/refusal';
import { foldText } from '@branchline/domain/core/text';
import { sql, type RawBuilder } from 'kysely';
import { plansLock } from '#server/features/plans/generation';
import type { MemberWork } from '#server/platform/http/route';
import { recordStore } from '#server/platform/records/record-store';
import { takeTurns, type OrgWork } from '#server/platform/work';

export const assignmentStore = recordStore('assignments', { noun: 'That assignment' });

export const reachesAnyOf = (branchIds: readonly string[]): RawBuilder<boolean> =>
  sql`assignments.id in
      (select assignment_id from tasks where assignment_id is not null and branch_id = any(${branchIds}))`;

/** HQ sees every assignment; others see those they sent and those that reached their branches. */
export const isVisibleTo = (actor: Actor): RawBuilder<boolean> =>
  seesAllBranches(actor)
    ? sql`assignments.org_id = ${actor.orgId}`
    : sql`(assignments.created_by = ${actor.id} or ${reachesAnyOf(actor.branchIds)})`;

export async function findAssignment(work: MemberWork, id: string): Promise<Assignment> {
  const assignment = await assignmentStore.find(work, id);
  if (mayManage(work.actor, assignment)) return assignment;
  const visible = work.db.selectFrom('assignments').select('id').where('id', '=', id).where(isVisibleTo(work.actor));
  if (!(await visible.executeTakeFirst())) throw notAllowed();
  return assignment;
}

/** For a change, which only the sender and HQ may make. */
export async function lockAssignment(work: MemberWork, id: string): Promise<Assignment> {
  const assignment = await assignmentStore.lock(work, id);
  if (!mayManage(work.actor, assignment)) throw notAllowed();
  // No plan may be generated from a repeat while it changes.
  if (assignment.repeat) await takeTurns(work, plansLock(work));
  return assignment;
}

/** The sender's role and branches as they are now, which bound what the assignment goes on to reach. */
export async function senderOf({ db }: OrgWork, { createdBy }: Assignment): Promise<Pick<Actor, 'role' | 'branchIds'>> {
  const sender = await db
    .selectFrom('users')
    .select(['role', 'branchIds'])
    .where('id', '=', createdBy)
    .executeTakeFirst();
  return { role: sender?.role ?? 'staff', branchIds: sender?.branchIds ?? [] };
}

const JSON_FIELDS = ['target', 'due', 'moves', 'repeat', 'measure'] as const;
type AsColumns<Fields> = {
  [Field in keyof Fields]: Field extends (typeof JSON_FIELDS)[number]
    ? string | Extract<Fields[Field], null>
    : Fields[Field];
};

/** Fields of an assignment as its table takes them. */
export function asColumns<Fields extends Partial<Assignment>>(fields: Fields): AsColumns<Fields> {
  const encoded = JSON_FIELDS.flatMap((field) => (fields[field] ? [[field, JSON.stringify(fields[field])]] : []));
  return {
    ...fields,
    ...Object.fromEntries(encoded),
    ...(fields.title && { searchText: foldText(fields.title).replace(/\s+/g, ' ') }),
  };
}
