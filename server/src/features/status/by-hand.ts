import type { Branch, HandSetStatus } from '@branchline/domain/branches/records';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { againstRule, invalidField } from '@branchline/domain/core/refusal';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import type { statusApi } from '@branchline/domain/status/api';
import { handSetFields, standingOf } from '@branchline/domain/status/standing';
import { branchStore } from '#server/features/branches/store';
import type { MemberWork } from '#server/platform/http/route';
import { logSetting } from './events';
import { settle } from './settle';

type Settings = Partial<Pick<Branch, 'handSet' | 'handSetAttention'>>;

const essence = (setting: HandSetStatus | null | undefined): string =>
  JSON.stringify(setting && [setting.status, setting.note, setting.until]);
const asColumn = (setting: HandSetStatus | null | undefined): string | null | undefined =>
  setting && JSON.stringify(setting);

async function applyByHand(
  call: MemberWork,
  branch: Branch,
  settings: Settings,
  { at, title, note }: { at: Instant; title: string; note?: string },
): Promise<Branch> {
  const { id } = branch;
  if (branch.archived) throw againstRule('archived', 'This branch is archived. Restore it first.');
  await settle(call, [id]);
  const current = standingOf(branch, call.now);
  const fields = Object.keys(settings) as (keyof Settings)[];
  if (fields.every((field) => essence(settings[field]) === essence(current[field]))) return branchStore.find(call, id);

  const { before, after } = await branchStore.merge(call, id, {
    handSet: asColumn(settings.handSet),
    handSetAttention: asColumn(settings.handSetAttention),
    editedAt: at,
  });
  // A setting made later on another device has already won.
  if (fields.every((field) => JSON.stringify(before[field]) === JSON.stringify(after[field]))) return after;
  const changed = await settle(call, [id], { by: call.actor.id, alreadyTold: [call.actor.id] });
  const leftAttention = before.status === 'attention' && Boolean(note);
  if (changed.length === 0 || leftAttention) await logSetting(call, [id], title, note);
  await call.announce('branchesChanged', { branchIds: [id] });
  call.changed(['status'], [id]);
  return branchStore.find(call, id);
}

export async function setByHand(call: MemberWork, id: string, body: BodyOf<typeof statusApi.set>): Promise<Branch> {
  const branch = await branchStore.lock(call, id);
  const { status, note = '', until = null } = body;
  const at = deviceTime(body.at, call.now);
  if (until !== null && until <= at) throw invalidField('until', 'Choose an end that is still to come');
  const settings = handSetFields(branch, { status, note, until, at, by: call.actor.id });
  return applyByHand(call, branch, settings, { at, note, title: `Set to ${status} by hand` });
}

export async function clearByHand(call: MemberWork, id: string, at: Instant | undefined): Promise<Branch> {
  const settings = { handSet: null, handSetAttention: null };
  const change = { at: deviceTime(at, call.now), title: 'Status by hand ended' };
  return applyByHand(call, await branchStore.lock(call, id), settings, change);
}
