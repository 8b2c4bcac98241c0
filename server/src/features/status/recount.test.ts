import { randomUUID } from 'node:crypto';
import { CHECKLIST_TYPES } from '@branchline/domain/audits/records';
import { branchApi } from '@branchline/domain/branches/api';
import { BRANCH_STATUSES, type Branch } from '@branchline/domain/branches/records';
import { addDays, addTime, HOUR, localDate, MINUTE } from '@branchline/domain/core/time';
import { issueApi } from '@branchline/domain/issues/api';
import { statusApi } from '@branchline/domain/status/api';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { insertMany } from '#server/platform/database/bulk';
import { newFranchise, type Franchise } from '#testing/franchise';
import { plainBoard } from '#testing/plain-board';
import { scoreRecords } from '#testing/score-records';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

interface Scene extends Franchise {
  branch: Branch;
  params: { id: string };
  now: string;
  today: string;
  templateId: string;
}
type Step = (scene: Scene) => Promise<unknown>;

const upTo = (max: number, min = 0) => fc.integer({ min, max });
const time = fc.constantFrom('00:00', '02:30', '07:00', '12:00', '14:00', '22:00');
const week = fc.array(fc.array(fc.record({ start: time, end: time }), { maxLength: 2 }), {
  minLength: 7,
  maxLength: 7,
});
const step = <Choice>(choice: fc.Arbitrary<Choice>, run: (scene: Scene, choice: Choice) => Promise<unknown>) =>
  choice.map(
    (chosen): Step =>
      (scene) =>
        run(scene, chosen),
  );

const steps = fc.oneof(
  step(upTo(30 * 60, 1), async ({ now }, minutes) => server.setTime(addTime(now, minutes * MINUTE))),
  step(upTo(240, 1), async ({ now }, minutes) => server.setTime(addTime(now, minutes * MINUTE))),
  step(fc.option(week), ({ hq, params }, hours) => hq.call(branchApi.edit, { params, body: { hours } })),
  step(upTo(2, -1), ({ hq, today, branch }, days) => {
    const [from, to] = [addDays(today, days), addDays(today, days + 1)];
    return hq.call(branchApi.addClosure, { body: { target: { branchIds: [branch.id] }, from, to } });
  }),
  step(fc.tuple(fc.constantFrom(...BRANCH_STATUSES), upTo(20)), ({ hq, params, now }, [status, hours]) =>
    hq.call(statusApi.set, { params, body: { status, until: hours % 2 ? addTime(now, hours * HOUR) : null } }),
  ),
  step(upTo(3, 2), ({ hq, branch }, severity) =>
    hq.call(issueApi.create, { body: { branchId: branch.id, title: 'Leak', category: 'Equipment', severity } }),
  ),
  step(upTo(3), async ({ hq, branch }, index) => {
    const issue = (await hq.call(issueApi.list, { query: { branchId: branch.id } })).items[index];
    if (issue) await hq.call(issueApi.move, { params: { id: issue.id }, body: { to: 'resolved' } });
  }),
  // An audit may arrive long after a newer one, as from a phone that was offline.
  step(
    fc.tuple(fc.constantFrom(...CHECKLIST_TYPES), fc.constantFrom(40, 69.99, 70, 95), upTo(48)),
    ({ inDatabase, hq, branch, now, templateId }, [type, score, hoursAgo]) =>
      inDatabase(async (work) => {
        const at = addTime(now, -hoursAgo * HOUR);
        const times = { startedAt: at, submittedAt: at, receivedAt: now, date: localDate(at, branch.timeZone) };
        const audit = { id: randomUUID(), branchId: branch.id, auditorId: hq.id, state: 'submitted' as const, score };
        await insertMany(work.db, 'audits', [
          { ...audit, ...times, templateId, templateVersion: 1, templateName: 'Check', type },
        ]);
        await work.announce('attentionInputChanged', { branchId: branch.id, alreadyTold: [] });
      }),
  ),
  step(fc.tuple(upTo(3, 1), upTo(3)), (scene, [count, hours]) => {
    const dueAt = addTime(scene.now, hours * HOUR);
    return scoreRecords(scene, scene.branch).tasks(localDate(dueAt, scene.branch.timeZone), 0, count, { dueAt });
  }),
  step(fc.constantFrom('done_at', 'cancelled_at', 'excused_at'), ({ inDatabase, branch, now }, column) =>
    inDatabase(({ db }) =>
      sql`update tasks set ${sql.ref(column)} = ${now} where id = (
        select id from tasks where branch_id = ${branch.id} and done_at is null order by due_at desc limit 1)`.execute(
        db,
      ),
    ),
  ),
  step(
    fc.tuple(fc.constantFrom(0, 0, 1, 6, 7, 14), upTo(23), upTo(50)),
    ({ inDatabase, branch, today, now }, [back, hour, half]) =>
      inDatabase(({ db }) => {
        const count = { branchId: branch.id, date: addDays(today, -back), hour, visitors: 12 * half, recordedAt: now };
        const replacing = sql`on conflict (branch_id, date, hour) do update set visitors = excluded.visitors`;
        return insertMany(db, 'trafficCounts', [{ ...count, source: 'counter' }], replacing);
      }),
  ),
  step(fc.boolean(), (scene, comes) =>
    scoreRecords(scene, scene.branch).shift(randomUUID(), scene.now, comes ? 0 : null),
  ),
  step(fc.constant(null), () => server.sweep()),
);

test(
  'whatever happens and however time passes, the board equals a recount from raw rows',
  { timeout: 180_000 },
  async () => {
    const history = fc.array(fc.tuple(upTo(1), steps), { minLength: 40, maxLength: 40 });
    const property = fc.asyncProperty(history, async (happenings) => {
      // Berlin's clocks go forward the next night.
      server.setTime('2026-03-28T05:00:00Z');
      const franchise = await newFranchise(server);
      const branches = [
        await franchise.addBranch({ name: 'Mitte', timeZone: 'Europe/Berlin' }),
        await franchise.addBranch({ name: 'Venice', timeZone: 'America/Los_Angeles' }),
      ];
      const templateId = randomUUID();
      const template = {
        id: templateId,
        name: 'Check',
        type: 'general' as const,
        items: [],
        createdAt: server.services.now(),
      };
      await franchise.inDatabase(({ db }) => insertMany(db, 'checklistTemplates', [template]));
      for (const [index, happen] of happenings) {
        const [branch, now] = [branches[index]!, server.services.now()];
        const params = { id: branch.id };
        await happen({ ...franchise, branch, params, now, templateId, today: localDate(now, branch.timeZone) });
        const { items } = await franchise.hq.call(statusApi.board);
        expect(items).toEqual(await franchise.inDatabase(plainBoard));
        expect((await franchise.hq.call(branchApi.read, { params })).status).toBe(
          items.find((row) => row.id === branch.id)?.status,
        );
      }
    });
    await fc.assert(property, { seed: 4, numRuns: 4, endOnFailure: true });
  },
);
