import { seesAllBranches, type Actor } from '@branchline/domain/accounts/roles';
import type { Assignment } from '@branchline/domain/assignments/records';
import { mayManage } from '@branchline/domain/assignments/rules';
import { notAllowed } from '@branchline/domain/core/refusal';
import { foldText } from '@branchline/domain/core/text';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { Tables } from '#server/platform/database/table';
import type { MemberWork } from '#server/platform/http/route';
import { recordStore } from '#server/platform/records/record-store';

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
  return assignment;
}

const JSON_FIELDS = new Set(['target', 'due', 'moves', 'repeat', 'measure']);

/** Fields of an assignment as its table takes them. */
export function asColumns(fields: Partial<Assignment>): Updateable<Tables['assignments']> {
  const entries = Object.entries(fields).map(([field, value]) => [
    field,
    value != null && JSON_FIELDS.has(field) ? JSON.stringify(value) : value,
  ]);
  return { ...Object.fromEntries(entries), ...(fields.title && { searchText: foldText(fields.title) }) };
}
