import { object, type InferType } from 'yup';
import { LEADS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import { actionStamp, calendarDate, createStamp, editStamp, flag, instant, listOf, longText } from '../core/fields';
import { oneOf, pageQuery, photoKeyList, recordId, shortText } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { CalendarDate } from '../core/time';
import { PRIORITIES, TASK_STATES, type PlanTask, type TaskWithHistory } from './records';

/** Unfinished assigned work: all of it, the overdue part, or what waits on the caller. */
export const OVERSIGHT_VIEWS = ['waiting', 'overdue', 'open'] as const;
export type OversightView = (typeof OVERSIGHT_VIEWS)[number];

export interface Agenda {
  /** The branch's today. */
  date: CalendarDate;
  tasks: PlanTask[];
}

export const stepTexts = listOf(shortText().required('Write the step, or remove it'), LIMITS.taskSteps, 'steps');

const newTaskSchema = object({
  ...createStamp,
  branchId: recordId().required('Choose a branch'),
  dueAt: instant().required('Choose when it is due'),
  title: shortText(),
  description: longText(),
  assigneeId: recordId().nullable(),
  steps: stepTexts,
  priority: oneOf(PRIORITIES),
  referenceKeys: photoKeyList(),
  proofRequired: flag(),
  approvalRequired: flag(),
});
export type NewTask = InferType<typeof newTaskSchema>;

const taskEditSchema = object({
  ...editStamp,
  title: shortText().min(1, 'Enter a title'),
  description: longText(),
  dueAt: instant(),
  priority: oneOf(PRIORITIES),
  assigneeId: recordId().nullable(),
  cancelled: flag(),
  state: oneOf(TASK_STATES),
});
export type TaskEdit = InferType<typeof taskEditSchema>;

const read = { method: 'GET', allow: ROLES, topics: ['tasks'] } as const;
const action = { method: 'POST', allow: ROLES, topics: ['tasks'], body: object(actionStamp) } as const;

export const taskApi = {
  list: endpoint<Listing<PlanTask>>()({
    ...read,
    path: '/tasks',
    summary: 'List tasks, earliest first',
    query: object({
      ...pageQuery,
      branchId: recordId(),
      assignmentId: recordId(),
      assigneeId: recordId(),
      templateId: recordId(),
      date: calendarDate(),
      state: oneOf(TASK_STATES),
      view: oneOf(OVERSIGHT_VIEWS),
      q: shortText(),
    }),
  }),
  summary: endpoint<Record<OversightView, number>>()({
    ...read,
    path: '/tasks/summary',
    summary: 'Count the tasks in each view of the list',
  }),
  agenda: endpoint<Agenda>()({
    ...read,
    path: '/tasks/agenda',
    summary: "A branch's plan for today, with its unfinished work from other days",
    query: object({ branchId: recordId().required('Choose a branch') }),
  }),
  mine: endpoint<{ items: PlanTask[] }>()({ ...read, path: '/tasks/mine', summary: 'Your own unfinished tasks' }),
  read: endpoint<TaskWithHistory>()({ ...read, path: '/tasks/:id', summary: 'Read a task and its history' }),
  create: endpoint<PlanTask>()({
    ...action,
    path: '/tasks',
    summary: 'Give one branch a task',
    allow: LEADS,
    body: newTaskSchema,
  }),
  edit: endpoint<PlanTask>()({
    ...action,
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Edit or cancel a task, or hand it to someone',
    body: taskEditSchema,
  }),
  tick: endpoint<PlanTask>()({
    ...action,
    method: 'PATCH',
    path: '/tasks/:id/steps/:stepId',
    summary: 'Tick or untick a step',
    body: object({ ...editStamp, done: flag().required('Say whether the step is done') }),
  }),
  complete: endpoint<PlanTask>()({
    ...action,
    path: '/tasks/:id/complete',
    summary: 'Finish a task, with any steps left',
  }),
  see: endpoint<PlanTask>()({ ...action, path: '/tasks/:id/seen', summary: 'Note that the branch has seen a task' }),
  claim: endpoint<PlanTask>()({ ...action, path: '/tasks/:id/claim', summary: 'Take a task that nobody has' }),
  prove: endpoint<PlanTask>()({
    ...action,
    path: '/tasks/:id/proof',
    summary: 'Add or remove proof photos',
    body: object({ ...actionStamp, add: photoKeyList(), remove: photoKeyList() }),
  }),
  comment: endpoint<PlanTask>()({
    ...action,
    path: '/tasks/:id/comments',
    summary: 'Comment on a task',
    body: object({ ...createStamp, text: longText().required('Write a comment') }),
  }),
  block: endpoint<PlanTask>()({
    ...action,
    path: '/tasks/:id/block',
    summary: 'Say why a task cannot be done',
    body: object({ ...actionStamp, reason: shortText().required('Give a reason') }),
  }),
  unblock: endpoint<PlanTask>()({ ...action, path: '/tasks/:id/unblock', summary: 'Carry on with a blocked task' }),
};
