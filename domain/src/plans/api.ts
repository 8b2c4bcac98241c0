import { object, type InferType } from 'yup';
import { LEADS, MANAGERS, ROLES } from '../accounts/roles';
import { targetSchema } from '../branches/target';
import { endpoint, type Listing } from '../core/endpoint';
import { branchIdList, createStamp, editStamp, flag, listOf, pageQuery, recordId } from '../core/fields';
import { shortText, wallTime, wholeNumber } from '../core/fields';
import { stepTexts } from '../tasks/api';
import type { DailyPlan, SeenTemplate } from './records';

export const TASKS_PER_TEMPLATE = 100;

const taskSpecSchema = object({
  id: shortText(),
  title: shortText().required('Enter a title for each task'),
  start: wallTime().required('Enter a start time'),
  end: wallTime().required('Enter an end time'),
  steps: stepTexts,
});
export type TaskSpecInput = InferType<typeof taskSpecSchema>;

const name = shortText().min(1, 'Enter a name');
const weekdays = listOf(wholeNumber(1, 7).required(), 7, 'weekdays').min(1, 'Choose at least one day');
const tasks = listOf(taskSpecSchema.required(), TASKS_PER_TEMPLATE, 'tasks').min(1, 'Add at least one task');

export const templateSchema = object({
  name: name.required('Enter a name'),
  branchIds: branchIdList(),
  target: targetSchema.optional().default(undefined),
  weekdays: weekdays.required('Choose at least one day'),
  tasks: tasks.required('Add at least one task'),
});
export type TemplateInput = InferType<typeof templateSchema>;

export const planApi = {
  read: endpoint<DailyPlan>()({
    method: 'GET',
    path: '/branches/:id/plans/:date',
    summary: "Read a day's plan. From today to a year ahead, this generates it too",
    allow: ROLES,
    topics: ['tasks', 'schedules', 'branches'],
  }),
  generate: endpoint<DailyPlan>()({
    method: 'POST',
    path: '/branches/:id/plans/:date/generate',
    summary: "Generate a day's plan, adding no task twice",
    allow: ROLES,
    topics: ['tasks'],
  }),
};

export const templateApi = {
  list: endpoint<Listing<SeenTemplate>>()({
    method: 'GET',
    path: '/schedule-templates',
    summary: 'List the schedule templates that apply to your branches',
    allow: LEADS,
    topics: ['schedules'],
    query: object({ ...pageQuery, branchId: recordId(), archived: flag() }),
  }),
  read: endpoint<SeenTemplate>()({
    method: 'GET',
    path: '/schedule-templates/:id',
    summary: 'Read a schedule template',
    allow: LEADS,
    topics: ['schedules'],
  }),
  create: endpoint<SeenTemplate>()({
    method: 'POST',
    path: '/schedule-templates',
    summary: 'Add a schedule template',
    allow: MANAGERS,
    topics: ['schedules', 'tasks'],
    body: templateSchema.shape(createStamp),
  }),
  edit: endpoint<SeenTemplate>()({
    method: 'PATCH',
    path: '/schedule-templates/:id',
    summary: 'Edit, archive or restore a template. Only future, untouched tasks change',
    allow: MANAGERS,
    topics: ['schedules', 'tasks'],
    body: templateSchema.shape({ ...editStamp, name, weekdays, tasks, archived: flag() }),
  }),
};
