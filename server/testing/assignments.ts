import { assignmentApi } from '@branchline/domain/assignments/api';
import type { CountedAssignment } from '@branchline/domain/assignments/records';
import type { Branch } from '@branchline/domain/branches/records';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { taskApi } from '@branchline/domain/tasks/api';
import type { PlanTask } from '@branchline/domain/tasks/records';
import { newFranchise, type Franchise, type Person } from './franchise';
import type { TestServer } from './test-server';

/** Monday, 09:00 in Istanbul. */
export const MONDAY_MORNING = '2026-06-01T06:00:00.000Z';
/** 07:00Z in Istanbul. */
export const FRIDAY_AT_TEN = { date: '2026-06-05', time: '10:00' };

export interface SmallChain extends Franchise {
  kadikoy: Branch;
  moda: Branch;
  berlin: Branch;
  /** Manages Kadıköy and Moda. Berlin has nobody. */
  manager: Person;
  /** Works at Kadıköy. */
  staff: Person;
  /** By default HQ sends "Put up the posters" to every branch, due on Friday at ten. */
  assign: (fields?: Partial<BodyOf<typeof assignmentApi.create>>, sender?: Person) => Promise<CountedAssignment>;
  tasksOf: (assignment: { id: string }) => Promise<PlanTask[]>;
  taskAt: (assignment: { id: string }, branch: Branch) => Promise<PlanTask>;
  /** The alerts whose titles start with some words, as "title | body", oldest first. */
  alertsOf: (person: Person, titleStart: string) => Promise<string[]>;
}

/** Three branches to assign work to, with the server's clock stopped on a Monday morning. */
export async function smallChain(server: TestServer): Promise<SmallChain> {
  server.setTime(MONDAY_MORNING);
  const franchise = await newFranchise(server);
  const { hq, addBranch, addPerson, inDatabase } = franchise;
  const kadikoy = await addBranch({ name: 'Kadıköy', region: 'Istanbul', tags: ['mall'] });
  const moda = await addBranch({ name: 'Moda', region: 'Istanbul' });
  const berlin = await addBranch({ name: 'Berlin', region: 'Germany', tags: ['mall'], timeZone: 'Europe/Berlin' });
  const tasksOf: SmallChain['tasksOf'] = async ({ id }) =>
    (await hq.call(taskApi.list, { query: { assignmentId: id } })).items;
  return {
    ...{ ...franchise, kadikoy, moda, berlin, tasksOf },
    manager: await addPerson('manager', [kadikoy, moda], 'Mert'),
    staff: await addPerson('staff', [kadikoy], 'Selin'),
    assign: (fields, sender = hq) =>
      sender.call(assignmentApi.create, {
        body: { title: 'Put up the posters', target: { all: true }, due: FRIDAY_AT_TEN, ...fields },
      }),
    async taskAt(assignment, branch) {
      const task = (await tasksOf(assignment)).find((each) => each.branchId === branch.id && !each.redoId);
      if (!task) throw new Error(`${branch.name} has no such task`);
      return task;
    },
    async alertsOf(person, titleStart) {
      const alerts = await inDatabase(({ db }) =>
        db
          .selectFrom('notifications')
          .select(['title', 'body'])
          .where('userId', '=', person.id)
          .orderBy('createdAt')
          .execute(),
      );
      return alerts.filter(({ title }) => title.startsWith(titleStart)).map(({ title, body }) => `${title} | ${body}`);
    },
  };
}
