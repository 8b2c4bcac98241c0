import { buffer } from 'node:stream/consumers';
import { failedCheck, pendingPhotos, withFinding, type Finding } from '@branchline/domain/audits/photo-check';
import { addTime, HOUR } from '@branchline/domain/core/time';
import { mediaStore } from '#server/features/media/store';
import { defineJob } from '#server/platform/jobs';
import type { Services } from '#server/platform/services';
import { forEachOrg, transactInOrg, type OrgWork } from '#server/platform/work';
import { CheckerClosed, examinePhoto, NoModel, photoChecker } from './photo-checker';
import { itemsOf, lockItem, saveItem, type ItemKey } from './store';

const NO_MODEL = failedCheck('Not checked: no photo check model is available on this server.');
const FAILED = failedCheck('Not checked: the photo check failed.');

/** Without `photoKey`, finishes every check that the item waits for. A submitted audit takes findings too. */
async function recordFinding(work: OrgWork, key: ItemKey & { photoKey?: string }, finding: Finding): Promise<void> {
  const stored = await lockItem(work, key);
  if (!stored) return;
  const photoKeys = key.photoKey ? [key.photoKey] : pendingPhotos(stored.item);
  await saveItem(work, withFinding(stored.item, photoKeys, finding), stored.edited);
  const { branchId } = await work.db
    .selectFrom('audits')
    .select('branchId')
    .where('id', '=', key.auditId)
    .executeTakeFirstOrThrow();
  work.changed(['auditItems'], [branchId]);
}

export const checkPhoto = defineJob<ItemKey & { orgId: string; photoKey: string }>(
  'check-photo',
  async (services, job) => {
    const items = await transactInOrg(services, job.orgId, (work) => itemsOf(work, job.auditId));
    const own = items.find((item) => item.itemId === job.itemId);
    // The photo was moved or removed while it waited, or this job is a repeat.
    if (!own || !pendingPhotos(own).includes(job.photoKey)) return;
    let finding: Finding;
    try {
      const photo = await buffer(await mediaStore(services).read(job.photoKey));
      finding = (await examinePhoto(photoChecker(services), photo, items))(own);
    } catch (err) {
      // The server is stopping: the job runs again after the restart.
      if (err instanceof CheckerClosed) throw err;
      if (services.config.PHOTO_CHECK_MODEL !== 'off') services.log.warn({ err }, 'A photo could not be checked');
      finding = err instanceof NoModel ? NO_MODEL : FAILED;
    }
    await transactInOrg(services, job.orgId, (work) => recordFinding(work, job, finding));
  },
);

/** No item reads "Checking" for ever, even when its job ran out of attempts or was left out of a restored backup. */
export async function giveUpOnLostChecks(services: Services): Promise<void> {
  const lost = await services.database.db
    .selectFrom('auditItems')
    .select(['orgId', 'auditId', 'itemId'])
    .where('checkingSince', '<', addTime(services.now(), -HOUR))
    .limit(500)
    .execute();
  await forEachOrg(
    services,
    lost.map((item) => item.orgId),
    async (work) => {
      for (const item of lost.filter(({ orgId }) => orgId === work.orgId)) await recordFinding(work, item, FAILED);
    },
  );
}
