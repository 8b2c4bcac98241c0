import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate } from '@branchline/domain/core/time';
import { newFranchise, type Person } from '../franchise';
import { testPhoto, uploadForm, uploadPhoto } from '../media';
import type { TestServer } from '../test-server';

export const WALK_TIME = '2026-06-03T09:00:00.000Z';
const TODAY = '2026-06-03';

type Team = Record<'h' | 'a' | 'm' | 's', Person>;
interface Made {
  id: string;
  steps?: { id: string }[];
  items?: { id?: string; itemId?: string }[];
}

export interface Attempt {
  url: string;
  body?: unknown;
}

/** One branch with a person in each role, and a well-formed request about that branch for every route. */
export interface World {
  branchId: string;
  team: Team;
  /** The auditor, manager and staff of another branch. */
  neighbours: Person[];
  /** Each call makes fresh records, since the request may change or delete them. */
  attemptAt: (route: string) => Promise<Attempt>;
}

async function post(person: Person, path: string, body: unknown = {}): Promise<Made> {
  const response = await person.send('POST', path, body);
  if (!response.ok) throw new Error(`POST ${path}: ${await response.text()}`);
  return (await response.json()) as Made;
}
const firstAt = async (person: Person, path: string): Promise<Made> =>
  ((await (await person.send('GET', path)).json()) as { items: [Made] }).items[0];

export async function buildWorld(server: TestServer): Promise<World> {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const [branch, other] = [await addBranch({ name: 'Own' }), await addBranch({ name: 'Other' })];
  const crewOf = (at: { id: string }) =>
    Promise.all((['auditor', 'manager', 'staff'] as const).map((role) => addPerson(role, [at])));
  const [auditor, manager, staff] = (await crewOf(branch)) as [Person, Person, Person];
  const branchId = branch.id;

  let days = 0;
  const freeDay = (): CalendarDate => addDays(TODAY, (days += 1));
  const target = { branchIds: [branchId] };
  const due = { date: '2026-06-05', time: '10:00' };
  const lesson = {
    title: 'Lesson',
    kind: 'theory',
    body: 'Text',
    passMark: 50,
    quiz: [{ q: 'Yes?', options: ['Yes', 'No'], answer: 0 }],
  };
  const checklist = { name: 'Check', type: 'general', items: [{ text: 'Clean', requiresPhoto: false, weight: 1 }] };
  const schedule = {
    name: 'Daily',
    branchIds: [branchId],
    weekdays: [3],
    tasks: [{ title: 'Open', start: '13:00', end: '14:00', steps: [] }],
  };
  const issue = { branchId, title: 'Leak', category: 'Facilities', severity: 1 };
  const task = { branchId, dueAt: '2026-06-04T09:00:00Z', title: 'Task', steps: ['Step'] };
  const assignment = { title: 'Posters', target, due };
  const shift = (day = freeDay()) => ({
    branchId,
    userId: staff.id,
    start: `${day}T06:00:00Z`,
    end: `${day}T12:00:00Z`,
  });
  const leave = (day = freeDay()) => ({ from: day, to: day });
  const invite = () => ({ email: `${randomUUID()}@example.com`, role: 'staff', branchIds: [branchId] });
  const closure = (day = freeDay()) => ({ id: randomUUID(), target, from: day, to: day });

  const { id: moduleId } = await post(hq, '/training-modules', lesson);
  const curricula = await Promise.all(
    ['auditor', 'manager', 'staff'].map((role) => post(hq, '/curricula', { role, moduleIds: [moduleId] })),
  );
  const template = await post(hq, '/checklist-templates', checklist);
  const clockIn = await post(staff, '/clock-events', { branchId, type: 'in', at: '2026-06-02T06:00:00Z' });
  const key = await uploadPhoto(staff);
  await post(staff, '/issues', { ...issue, photoKeys: [key] });
  await post(hq, '/tasks', { ...task, assigneeId: staff.id });

  const finishedTask = async (): Promise<Made> =>
    post(staff, `/tasks/${(await post(hq, '/tasks', { ...task, approvalRequired: true })).id}/complete`);
  const taskIdsOf = async ({ id }: Made) => ({ taskIds: [(await firstAt(hq, `/tasks?assignmentId=${id}`)).id] });

  /** The record behind `:id`, by route or by the route's first segment. */
  const records: Record<string, () => Made | Promise<Made>> = {
    'POST /tasks/:id/send-back': finishedTask,
    assignments: () => post(hq, '/assignments', assignment),
    audits: () => post(auditor, '/audits', { branchId, templateId: template.id }),
    branches: () => branch,
    'checklist-templates': () => template,
    'clock-events': () => clockIn,
    closures: async (body = closure()) => (await hq.send('POST', '/closures', body)) && body,
    curricula: () => curricula[2] as Made,
    invites: () => post(manager, '/invites', invite()),
    issues: () => post(staff, '/issues', issue),
    learners: () => staff,
    'leave-requests': () => post(staff, '/leave-requests', leave()),
    notifications: () => firstAt(staff, '/notifications'),
    'schedule-templates': () => post(manager, '/schedule-templates', schedule),
    shifts: () => post(manager, '/shifts', shift()),
    tasks: () => post(hq, '/tasks', task),
    traffic: () => post(hq, '/traffic/feed-keys', { name: 'Door' }),
    'training-modules': () => ({ id: moduleId }),
    users: () => staff,
  };

  const queries: Record<string, string> = {
    'GET /tasks/agenda': `branchId=${branchId}`,
    'GET /performance/comparison': `branchIds=${branchId}`,
    'GET /branches/:id/performance/records': 'kind=tasksOnTime',
    'GET /branches/:id/performance/records.csv': 'kind=tasksOnTime',
  };

  const bodies: Record<string, object | ((record: Made) => unknown)> = {
    'POST /assignments': assignment,
    'POST /assignments/check': assignment,
    'POST /assignments/:id/extend': { due: { ...due, time: '18:00' } },
    'POST /assignments/:id/branches': { target },
    'POST /assignments/:id/excuse': taskIdsOf,
    'POST /assignments/:id/issues': taskIdsOf,
    'POST /audits': { branchId, templateId: template.id },
    'PATCH /audits/:id/items/:itemId': { result: 'pass' },
    'POST /branches': { name: 'New', timeZone: 'UTC' },
    'POST /branches/import': () => new Blob(['Code,Name,Time zone\nA1,Imported,UTC'], { type: 'text/csv' }),
    'POST /branches/:id/status': { status: 'open' },
    'PATCH /branches/:id/traffic/days/:date': { counts: [{ hour: 8, visitors: 5 }] },
    'POST /checklist-templates': checklist,
    'POST /clock-events': { branchId, type: 'in' },
    'POST /clock-events/:id/correction': { outAt: '2026-06-02T14:00:00Z' },
    'POST /closures': () => closure(),
    'POST /closures/:id/remove': { target },
    'POST /curricula': { role: 'hq_admin', moduleIds: [moduleId] },
    'POST /invites': invite,
    'POST /issues': issue,
    'PATCH /issues/:id': { title: 'Bad leak' },
    'POST /issues/:id/transition': { to: 'resolved' },
    'POST /leave-requests': () => leave(),
    'POST /leave-requests/:id/decision': { state: 'rejected' },
    'POST /media': () => uploadForm(testPhoto()),
    'PATCH /notifications/:id': { read: true },
    'PUT /opening-hours': { target, hours: null },
    'POST /schedule-templates': schedule,
    'POST /shifts': () => shift(),
    'POST /tasks': task,
    'PATCH /tasks/:id': { title: 'Renamed' },
    'POST /tasks/approve': async () => ({ taskIds: [(await finishedTask()).id] }),
    'POST /tasks/:id/send-back': { note: 'Again', due },
    'PATCH /tasks/:id/steps/:stepId': { done: true },
    'POST /tasks/:id/comments': { text: 'Hello' },
    'POST /tasks/:id/block': { reason: 'No time' },
    'POST /traffic': { branchId, date: TODAY, hour: 9, visitors: 4 },
    'POST /traffic/feed-keys': { name: 'Door' },
    'POST /training-modules': lesson,
    'POST /training-modules/:id/attempts': { answers: [0] },
    'PATCH /users/:id': { name: 'Renamed' },
  };

  async function attemptAt(route: string): Promise<Attempt> {
    const [method, path = ''] = route.split(' ');
    const make = path.includes(':id') ? (records[route] ?? records[path.split('/')[1] ?? '']) : undefined;
    const record = (await make?.()) ?? { id: '' };
    const params: Record<string, string | undefined> = {
      id: record.id,
      key,
      date: TODAY,
      stepId: record.steps?.[0]?.id,
      itemId: template.items?.[0]?.id,
    };
    const body = bodies[route] ?? (method === 'GET' || method === 'DELETE' ? undefined : {});
    return {
      url: `${path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '')}?${queries[route] ?? ''}`,
      body: typeof body === 'function' ? await body(record) : body,
    };
  }

  return { branchId, team: { h: hq, a: auditor, m: manager, s: staff }, neighbours: await crewOf(other), attemptAt };
}
