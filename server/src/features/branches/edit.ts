import { isDeepStrictEqual } from 'node:util';
import type { branchApi } from '@branchline/domain/branches/api';
import { summariseWeek } from '@branchline/domain/branches/hours-text';
import type { Branch } from '@branchline/domain/branches/records';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { Refusal } from '@branchline/domain/core/refusal';
import { deviceTime } from '@branchline/domain/core/time';
import { sql } from 'kysely';
import { logSetting } from '#server/features/status/events';
import type { MemberWork } from '#server/platform/http/route';
import { takeTurns } from '#server/platform/work';
import { letManagersIn, requireManager } from './managers';
import { branchesSaved } from './saved';
import { branchStore } from './store';

type Fields = Partial<Pick<Branch, 'code' | 'region' | 'managerId' | 'hours'>>;

async function requireFreeCode(call: MemberWork, id: string, code: string): Promise<void> {
  await takeTurns(call, `branch codes:${call.orgId}`);
  const holder = await call.db
    .selectFrom('branches')
    .select(['name', 'archived'])
    .where('orgId', '=', call.orgId)
    .where(sql<boolean>`lower(code) = lower(${code})`)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (!holder) return;
  const message = `${holder.name}${holder.archived ? ' (archived)' : ''} already has this code`;
  throw new Refusal(409, 'duplicate', message, { code: message });
}

/** Checks the fields that depend on other records, and gives them as they are stored. */
async function checkedColumns(
  call: MemberWork,
  id: string,
  { code, region, managerId, hours }: Fields,
): Promise<Omit<Fields, 'hours'> & { hours?: string | null }> {
  if (code) await requireFreeCode(call, id, code);
  if (managerId) await requireManager(call, managerId);
  return {
    code: code === '' ? null : code,
    region: region === '' ? null : region,
    hours: hours && JSON.stringify(hours),
  };
}

async function finish(call: MemberWork, branch: Branch): Promise<Branch> {
  if (branch.managerId) await letManagersIn(call, [branch.id]);
  await branchesSaved(call, [branch.id]);
  return branchStore.find(call, branch.id);
}

export const createBranch = (call: MemberWork, body: BodyOf<typeof branchApi.create>): Promise<Branch> =>
  branchStore.createOnce(call, body.id, async (id) => {
    const { at, hours: _hours, ...fields } = body;
    const createdAt = deviceTime(at, call.now);
    const columns = { ...fields, ...(await checkedColumns(call, id, body)) };
    return finish(call, await branchStore.insert(call, { ...columns, id, createdAt, statusUpdatedAt: createdAt }));
  });

export async function editBranch(call: MemberWork, id: string, body: BodyOf<typeof branchApi.edit>): Promise<Branch> {
  await branchStore.find(call, id);
  const { hours: _hours, ...fields } = body;
  const { before, after } = await branchStore.merge(call, id, { ...fields, ...(await checkedColumns(call, id, body)) });
  if (before.archived !== after.archived) await logSetting(call, [id], after.archived ? 'Archived' : 'Restored');
  if (!isDeepStrictEqual(before.hours, after.hours)) {
    await logSetting(call, [id], 'Opening hours changed', summariseWeek(after.hours));
  }
  return finish(call, after);
}
