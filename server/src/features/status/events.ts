import { randomUUID } from 'node:crypto';
import { insertMany } from '#server/platform/database/bulk';
import type { BranchEvent } from '#server/platform/database/tables/status';
import type { MemberWork } from '#server/platform/http/route';
import type { OrgWork } from '#server/platform/work';

export type NewEvent = Omit<BranchEvent, 'id'>;

export async function logEvents({ db }: OrgWork, events: readonly NewEvent[]): Promise<void> {
  await insertMany(
    db,
    'branchEvents',
    events.map((event) => ({ ...event, id: randomUUID() })),
  );
}

/** Puts something that the caller changed on the timeline of each of these branches. */
export const logSetting = (call: MemberWork, branchIds: readonly string[], title: string, why = ''): Promise<void> =>
  logEvents(
    call,
    branchIds.map((branchId) => ({
      branchId,
      at: call.now,
      kind: 'setting',
      title,
      why,
      by: call.actor.id,
      routine: false,
      knownTo: null,
    })),
  );
