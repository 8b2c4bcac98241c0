import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@branchline/domain/core/time';
import { issueApi } from '@branchline/domain/issues/api';
import type { Issue } from '@branchline/domain/issues/records';
import { taskApi } from '@branchline/domain/tasks/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newFranchise } from '../../../../server/testing/franchise';
import { serverForThisFile } from '../../../../server/testing/vitest-server';
import { TestDevice, type Network } from '../../../testing/test-device';

const SEED = Number(process.env.SIMULATION_SEED ?? 20260601);
const OPERATIONS = 1200;
const CLOCK_ERRORS = [0, 5 * HOUR, -2 * DAY];

const server = await serverForThisFile();

/** Whole numbers below a bound, the same for the same seed. */
function dice(seed: number): (sides: number) => number {
  const rolls = fc.sample(fc.noBias(fc.nat(1_000_000)), { seed, numRuns: 20_000 });
  let next = 0;
  return (sides) => rolls[next++ % rolls.length] % sides;
}

const badNetwork =
  (roll: (sides: number) => number, counts: Record<string, number>): Network =>
  async (request) => {
    const fate = ['dropped', 'replyLost'][roll(10)];
    if (!fate) return request();
    counts[fate] += 1;
    if (fate === 'replyLost') await request().catch(() => undefined);
    throw new Error(fate);
  };

test('three devices with bad networks, restarts and wrong clocks lose nothing, double nothing and agree', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const branchId = (await addBranch()).id;
  const dueAt = new Date(Date.now() + DAY).toISOString();
  // Each device ticks its own step, and all three fight over the fourth. The last keeps the task open.
  const shared = await hq.call(taskApi.create, { body: { branchId, dueAt, title: 'Shared', steps: [...'abcde'] } });
  const roll = dice(SEED);
  const counts = { dropped: 0, replyLost: 0, restarts: 0, backwardMoves: 0 };
  const devices: TestDevice[] = [];
  for (const [index, clockErrorMs] of CLOCK_ERRORS.entries()) {
    const device = new TestDevice(await addPerson('manager', [{ id: branchId }]));
    devices.push(
      await Object.assign(device, { clockErrorMs, network: badNetwork(dice(SEED + index + 1), counts) }).start(),
    );
  }

  // What each user was shown, kept apart from the queue and the server.
  type Expected = Pick<Issue, 'id' | 'title' | 'description' | 'photoKeys' | 'state'> & { moves: string[] };
  const issuesOf: Expected[][] = [[], [], []];
  const ticked = [false, false, false];
  const comments: string[] = [];

  async function operate(who: number, text: string): Promise<void> {
    const device = devices[who];
    const issue = issuesOf[who].at(-1 - roll(3));
    const kind = roll(10);
    if (kind < 2 || !issue) {
      const photoKeys = roll(5) === 0 ? [await device.takePhoto()] : [];
      const fields = { id: randomUUID(), title: text, description: '', photoKeys };
      issuesOf[who].push({ ...fields, state: 'open', moves: [] });
      await device.write(issueApi.create, { body: { ...fields, branchId, category: 'Equipment', severity: 1 } });
    } else if (kind < 4) {
      issue.description = text;
      await device.write(issueApi.edit, { params: { id: issue.id }, body: { description: text } });
    } else if (kind < 6) {
      const to = ({ open: 'in_progress', in_progress: 'resolved', resolved: 'open' } as const)[issue.state];
      if (to === 'open') counts.backwardMoves += 1;
      else Object.assign(issue, { state: to, moves: [...issue.moves, to] });
      await device.write(issueApi.move, { params: { id: issue.id }, body: { to } });
    } else if (kind < 9) {
      const [step, done] = kind === 8 ? [3, roll(2) === 0] : [who, (ticked[who] = !ticked[who])];
      await device.write(taskApi.tick, { params: { id: shared.id, stepId: shared.steps[step].id }, body: { done } });
    } else {
      comments.push(text);
      await device.write(taskApi.comment, { params: { id: shared.id }, body: { text } });
    }
  }

  for (let operation = 0; operation < OPERATIONS; operation += 1) {
    const who = roll(3);
    await operate(who, `Entry ${operation}`);
    await new Promise((done) => setTimeout(done, 2));
    const event = roll(40);
    if (event < 3) devices[who].setOnline(event > 0);
    if (event === 3 || event === 4) {
      counts.restarts += 1;
      await devices[who].start();
    }
  }
  for (const device of devices) device.setOnline(true);
  await Promise.all(devices.map((device) => device.settled()));
  for (const device of devices) device.stop();

  const [view, ...otherViews] = await Promise.all(
    devices.map(async ({ person }) => ({
      issues: (await person.call(issueApi.list, { query: { limit: 1000 } })).items,
      task: await person.call(taskApi.read, { params: { id: shared.id } }),
    })),
  );
  expect(otherViews).toEqual([view, view]);
  const byId = (a: { id: string }, b: { id: string }): number => a.id.localeCompare(b.id);
  const saved = view.issues.map((issue) => ({ ...issue, moves: issue.moves.map(({ to }) => to) }));
  expect(saved.sort(byId)).toMatchObject(issuesOf.flat().sort(byId));
  expect(view.task.steps.slice(0, 3).map(({ done }) => done)).toEqual(ticked);
  const notes = view.task.history.flatMap(({ note }) => (note?.startsWith('Entry') ? note : []));
  expect(notes.sort()).toEqual(comments.sort());
  for (const key of saved.flatMap(({ photoKeys }) => photoKeys)) {
    expect((await hq.send('HEAD', `/media/${key}`)).status).toBe(200);
  }
  // Exactly the backward moves were refused, and each is still there for its user to see.
  const refused = devices.flatMap((device) => device.writesThatAre('refused'));
  expect(refused.map(({ input }) => input.body)).toMatchObject(Array(counts.backwardMoves).fill({ to: 'open' }));
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(20);
});
