import { object, type InferType } from 'yup';
import { LEADS } from '../accounts/roles';
import { targetSchema } from '../branches/target';
import { endpoint, type Listing } from '../core/endpoint';
import { actionStamp, branchIdList, calendarDate, createStamp, editStamp, flag, instant } from '../core/fields';
import { listOf, longText, oneOf, pageQuery, photoKeyList, recordId, shortText } from '../core/fields';
import { wallTime, wholeNumber } from '../core/fields';
import { LIMITS } from '../core/limits';
import { measureSchema } from '../performance/measure';
import { PRIORITIES, type PlanTask } from '../tasks/records';
import type { Readiness } from './readiness';
import type { AssignmentEntry, CountedAssignment, Tracking } from './records';
import { STAGES } from './stages';

export const dueSchema = object({
  date: calendarDate().required('Choose a due date'),
  time: wallTime().required('Choose a due time'),
});

const repeatSchema = object({
  weekdays: listOf(wholeNumber(1, 7).required(), 7, 'weekdays').min(1, 'Choose at least one day'),
  monthDay: wholeNumber(1, 31),
  until: calendarDate().nullable(),
}).default(undefined);

const content = {
  title: shortText(),
  description: longText(),
  steps: listOf(shortText().required('Describe the step'), LIMITS.taskSteps, 'steps'),
  priority: oneOf(PRIORITIES),
  referenceKeys: photoKeyList(),
  proofRequired: flag(),
  approvalRequired: flag(),
};

const addressing = {
  target: targetSchema.required('Choose at least one branch'),
  assigneeId: recordId().nullable(),
  toManager: flag(),
  due: dueSchema.required('Choose when it is due'),
  moves: listOf(dueSchema.shape({ branchId: recordId().required() }), LIMITS.targetBranches, 'branches'),
  sendAt: instant().nullable(),
};

export const assignmentSchema = object({
  ...content,
  ...addressing,
  repeat: repeatSchema.nullable().optional(),
  measure: measureSchema.nullable().optional(),
});
export type AssignmentInput = InferType<typeof assignmentSchema>;

export const sendBackSchema = object({
  note: shortText().required('Say what needs doing again'),
  due: dueSchema.required('Choose when it is due'),
});

const ASSIGNMENT_VIEWS = ['all', 'open', 'mine', 'repeating'] as const;
const ASSIGNMENT_SORTS = ['newest', 'due', 'title'] as const;

const taskIdList = () => listOf(recordId().required(), LIMITS.targetBranches, 'tasks');
const chosenTasks = { ...actionStamp, taskIds: taskIdList().required('Choose at least one task') };
const reads = { method: 'GET', allow: LEADS, topics: ['assignments', 'tasks'] } as const;
const writes = { ...reads, method: 'POST' } as const;
const action = endpoint<CountedAssignment>();

export const assignmentApi = {
  list: endpoint<Listing<AssignmentEntry>>()({
    ...reads,
    path: '/assignments',
    summary: 'List the assignments that you sent or that reach your branches',
    query: object({
      ...pageQuery,
      branchId: recordId(),
      q: shortText(),
      view: oneOf(ASSIGNMENT_VIEWS),
      sort: oneOf(ASSIGNMENT_SORTS),
    }),
  }),
  read: action({ ...reads, path: '/assignments/:id', summary: 'Read an assignment with its counts' }),
  tracking: endpoint<Tracking>()({
    ...reads,
    path: '/assignments/:id/tracking',
    summary: 'Progress by region and by branch, proof, and what blocks the work',
    query: object({
      ...pageQuery,
      date: calendarDate(),
      stage: oneOf(STAGES),
      region: shortText(),
      withoutRegion: flag(),
      withProof: flag(),
      q: shortText(),
    }),
  }),
  results: endpoint<string>()({
    ...reads,
    path: '/assignments/:id/results.csv',
    summary: "Each branch's result as a spreadsheet",
    query: object({ date: calendarDate() }),
  }),
  check: endpoint<Readiness>()({
    method: 'POST',
    path: '/assignments/check',
    summary: 'See what stands in the way at each branch, and find open slots for `moveBranchIds`. Saves nothing',
    allow: LEADS,
    body: object({ ...addressing, moveBranchIds: branchIdList() }),
  }),
  create: action({
    ...writes,
    path: '/assignments',
    summary: 'Assign a task to branches: now, later or repeatedly',
    body: assignmentSchema.shape(createStamp),
  }),
  edit: action({
    ...writes,
    method: 'PATCH',
    path: '/assignments/:id',
    summary: 'Edit an assignment and its unfinished tasks, or pause a repeat',
    body: object({
      ...content,
      ...editStamp,
      due: dueSchema.default(undefined).optional(),
      repeat: repeatSchema.optional(),
      sendAt: instant(),
      paused: flag(),
    }),
  }),
  extend: action({
    ...writes,
    path: '/assignments/:id/extend',
    summary: 'Give more time to every unfinished branch, or to the chosen tasks, which also unblocks them',
    body: object({ ...actionStamp, due: dueSchema.required('Choose when it is due'), taskIds: taskIdList() }),
  }),
  addBranches: action({
    ...writes,
    path: '/assignments/:id/branches',
    summary: 'Send an assignment to more branches',
    body: object({ ...actionStamp, target: addressing.target }),
  }),
  cancel: action({
    ...writes,
    path: '/assignments/:id/cancel',
    summary: 'Cancel the unfinished tasks and any repeat',
    body: object(actionStamp),
  }),
  remind: endpoint<{ reminded: number }>()({
    ...writes,
    path: '/assignments/:id/remind',
    summary: 'Remind the branches that are overdue or have not started',
    body: object({ ...actionStamp, date: calendarDate() }),
  }),
  excuse: action({
    ...writes,
    path: '/assignments/:id/excuse',
    summary: 'Excuse unfinished tasks, so that they count against nobody',
    body: object(chosenTasks),
  }),
  raiseIssues: action({
    ...writes,
    topics: ['assignments', 'tasks', 'issues'],
    path: '/assignments/:id/issues',
    summary: 'Log an issue for each of these blocked tasks, and excuse the tasks',
    body: object(chosenTasks),
  }),
  approve: endpoint<{ approved: number }>()({
    ...writes,
    path: '/tasks/approve',
    summary: 'Approve finished work',
    body: object(chosenTasks),
  }),
  sendBack: endpoint<PlanTask>()({
    ...writes,
    path: '/tasks/:id/send-back',
    summary: 'Send finished work back. The answer is the redo task',
    body: sendBackSchema.shape(actionStamp),
  }),
};
