import type { Branch } from '@branchline/domain/branches/records';
import { addDays, addTime, HOUR, localDate, MINUTE, type Instant } from '@branchline/domain/core/time';
import { performanceApi } from '@branchline/domain/performance/api';
import { byPart } from '@branchline/domain/performance/settings';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newFranchise, type Franchise, type Person } from '#testing/franchise';
import { expectRecount } from '#testing/score-recount';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

// Berlin's clocks change on 29 March 2026, within the fortnight that a history covers.
const START = '2026-03-22T00:00:00.000Z';
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'];

interface Move {
  franchise: Franchise;
  branch: Branch;
  staff: Person;
  now: Instant;
  /** When the device did it, which may be days before it syncs. */
  at: Instant;
  /** A number with which to choose. */
  pick: number;
}

/** The routes that took a write, to show that the histories are not all refusals. */
const accepted = new Set<string>();

/** A write that a rule refuses is part of a history too; any other failure is a fault. */
async function attempt<Result = { id: string }>(
  person: Person,
  method: string,
  path: string,
  body: object,
): Promise<Result | undefined> {
  const response = await person.send(method, path, body);
  const text = await response.text();
  expect([200, 201, 204, 400, 409], `${path}: ${text}`).toContain(response.status);
  if (response.ok) accepted.add(path.replace(/[0-9a-f-]{36}/g, ':id'));
  return response.ok && text ? (JSON.parse(text) as Result) : undefined;
}

async function choose(move: Move, table: 'tasks' | 'issues' | 'assignments' | 'shifts'): Promise<string | undefined> {
  const rows = await move.franchise.inDatabase(({ db }) => db.selectFrom(table).select('id').orderBy('id').execute());
  return rows[move.pick % rows.length]?.id;
}

let serial = 0;
/** Ids in the order made, so that a seed always gives the same history. */
const nextId = (): string => `${String((serial += 1)).padStart(8, '0')}-0000-4000-8000-000000000000`;

const post = (move: Move, path: string, body: object) =>
  attempt(move.franchise.hq, 'POST', path, { at: move.at, ...body });
const onSome =
  (table: Parameters<typeof choose>[1], action: string, body: (move: Move) => object = () => ({})) =>
  async (move: Move) => {
    const id = await choose(move, table);
    return id && post(move, `/${table}/${id}/${action}`, body(move));
  };
const dueIn = ({ now, branch }: Move, days: number) => ({
  date: addDays(localDate(now, branch.timeZone), days),
  time: '23:30',
});

const MOVES: Record<string, (move: Move) => Promise<unknown>> = {
  addTask: (move) =>
    post(move, '/tasks', {
      id: nextId(),
      branchId: move.branch.id,
      title: 'Mop',
      dueAt: addTime(move.at, ((move.pick % 40) - 4) * HOUR),
    }),
  assign: (move) =>
    post(move, '/assignments', {
      id: nextId(),
      title: 'Count',
      target: { all: true },
      approvalRequired: true,
      due: dueIn(move, 1),
    }),
  finish: onSome('tasks', 'complete'),
  finishAnother: onSome('tasks', 'complete'),
  async redo(move) {
    const done = await move.franchise.inDatabase(({ db }) =>
      db.selectFrom('tasks').select('id').where('approval', '=', 'pending').orderBy('id').execute(),
    );
    return (
      done[0] && post(move, `/tasks/${done[0].id}/send-back`, { note: 'Again', due: dueIn(move, 1 + (move.pick % 3)) })
    );
  },
  cancel: onSome('assignments', 'cancel'),
  extend: onSome('assignments', 'extend', (move) => ({ due: dueIn(move, 2) })),
  logIssue: (move) =>
    post(move, '/issues', {
      id: nextId(),
      branchId: move.branch.id,
      title: 'Leak',
      category: 'Facilities',
      severity: 1 + (move.pick % 3),
    }),
  resolve: onSome('issues', 'transition', () => ({ to: 'resolved' })),
  async regrade(move) {
    const id = await choose(move, 'issues');
    return id && attempt(move.franchise.hq, 'PATCH', `/issues/${id}`, { severity: 1 + (move.pick % 3) });
  },
  async audit(move) {
    const items = [1, 2, 4].map((weight) => ({ id: nextId(), text: `Item ${weight}`, weight, requiresPhoto: false }));
    const template = await post(move, '/checklist-templates', { name: 'Check', type: 'general', items });
    const audit = await post(move, '/audits', { branchId: move.branch.id, templateId: template?.id });
    for (const [index, { id }] of items.entries()) {
      const result = ['na', 'pass', 'fail'][Math.floor(move.pick / 3 ** index) % 3];
      await attempt(move.franchise.hq, 'PATCH', `/audits/${audit?.id}/items/${id}`, { result });
    }
    return post(move, `/audits/${audit?.id}/submit`, {});
  },
  async workShift(move) {
    const { staff, branch, at, pick } = move;
    await post(move, '/shifts', {
      id: nextId(),
      branchId: branch.id,
      userId: staff.id,
      start: at,
      end: addTime(at, 4 * HOUR),
    });
    if (pick % 4 === 0) return;
    const clock = (type: string, minutes: number) =>
      attempt(staff, 'POST', '/clock-events', { branchId: branch.id, type, at: addTime(at, minutes * MINUTE) });
    await clock('in', pick % 30);
    await clock('out', 200);
  },
  async dropShift(move) {
    const id = await choose(move, 'shifts');
    return id && attempt(move.franchise.hq, 'DELETE', `/shifts/${id}`, {});
  },
  retarget: ({ franchise, pick }) =>
    franchise.hq.call(performanceApi.editSettings, {
      body: {
        weights: byPart((part) => (part === 'tasksOnTime' ? 35 : (pick + part.length) % 4)),
        fixHours: { severity1: 1 + (pick % 90), severity2: 1 + (pick % 50), severity3: 1 + (pick % 30) },
      },
    }),
};

const step = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES)),
  zone: fc.nat(ZONES.length - 1),
  hoursPassed: fc.nat(8),
  syncDelayHours: fc.constantFrom(0, 0, 1, 5, 24, 25, 70),
  pick: fc.nat(999),
});
const history = fc.noBias(fc.array(step, { minLength: 90, maxLength: 90 }));

test('every figure equals a recount, through late syncs, cancellations, redos, new targets and time zones', async () => {
  const property = fc.asyncProperty(history, async (steps) => {
    let now = START;
    server.setTime(now);
    const franchise = await newFranchise(server);
    const places = [];
    for (const timeZone of ZONES) {
      const branch = await franchise.addBranch({ id: nextId(), timeZone });
      places.push({ branch, staff: await franchise.addPerson('staff', [branch]) });
    }
    const branches = places.map(({ branch }) => branch);
    for (const [index, { move, zone, hoursPassed, syncDelayHours, pick }] of steps.entries()) {
      now = addTime(now, hoursPassed * HOUR);
      server.setTime(now);
      await MOVES[move]!({ franchise, ...places[zone]!, now, at: addTime(now, -syncDelayHours * HOUR), pick });
      if (index % 15 < 14) continue;
      const to = addDays(now, (pick % 5) - 1);
      await expectRecount(franchise, branches, branches[zone]!, { from: addDays(to, -(pick % 12)), to });
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 4, endOnFailure: true });
  const moved = [
    '/tasks/:id/complete',
    '/tasks/:id/send-back',
    '/assignments/:id/cancel',
    '/issues/:id/transition',
    '/audits/:id/submit',
    '/clock-events',
  ];
  expect([...accepted]).toEqual(expect.arrayContaining(moved));
});
