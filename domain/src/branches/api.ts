import { array, object } from 'yup';
import { HQ, MANAGERS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import { calendarDate, createStamp, editStamp, flag, listOf, pageQuery } from '../core/fields';
import { recordId, shortText, timeZoneName, wallTime } from '../core/fields';
import { MOST_WINDOWS_A_DAY, type Branch, type BranchEntry, type ImportResult } from './records';
import { targetSchema } from './target';

const openingWindow = object({
  start: wallTime().required('Enter the opening time'),
  end: wallTime().required('Enter the closing time'),
});
const dayHoursField = listOf(openingWindow.required(), MOST_WINDOWS_A_DAY, 'periods a day').required();
const hoursField = array(dayHoursField)
  .typeError('Send seven lists of opening periods')
  .length(7, 'Give hours for seven days, Monday first')
  .nullable();
const targetField = targetSchema.required('Choose at least one branch');

export const hoursSchema = object({ target: targetField, hours: hoursField.defined('Give the hours, or null') });

export const closureSchema = object({
  target: targetField,
  from: calendarDate().required('Choose the first day'),
  to: calendarDate()
    .required('Choose the last day')
    .test('order', 'The last day cannot be before the first', (to, { parent }) => !(to < parent.from)),
  note: shortText(),
});

export const branchSchema = object({
  name: shortText().required('Enter the name of the branch'),
  timeZone: timeZoneName().required('Choose a time zone'),
  addressText: shortText(),
  code: shortText().nullable(),
  region: shortText().nullable(),
  tags: listOf(shortText().required(), 50, 'tags'),
  managerId: recordId().nullable(),
  hours: hoursField,
});

export const branchApi = {
  list: endpoint<Listing<Branch>>()({
    method: 'GET',
    path: '/branches',
    summary: 'List your branches',
    allow: ROLES,
    topics: ['branches', 'status'],
    query: object({ ...pageQuery, archived: flag() }),
  }),
  directory: endpoint<{ items: BranchEntry[] }>()({
    method: 'GET',
    path: '/directory/branches',
    summary: 'Names, regions, tags and time zones of all your branches',
    allow: ROLES,
    topics: ['branches'],
  }),
  read: endpoint<Branch>()({
    method: 'GET',
    path: '/branches/:id',
    summary: 'Read a branch',
    allow: ROLES,
    topics: ['branches', 'status'],
  }),
  create: endpoint<Branch>()({
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    allow: HQ,
    topics: ['branches'],
    body: branchSchema.shape(createStamp),
  }),
  edit: endpoint<Branch>()({
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Edit, archive or restore a branch',
    allow: HQ,
    topics: ['branches'],
    body: branchSchema.shape({
      ...editStamp,
      name: shortText().min(1, 'Enter the name of the branch'),
      timeZone: timeZoneName(),
      archived: flag(),
    }),
  }),
  setHours: endpoint<{ changed: number }>()({
    method: 'PUT',
    path: '/opening-hours',
    summary: 'Set or remove the weekly hours of one branch or many',
    allow: HQ,
    topics: ['branches'],
    body: hoursSchema.shape(editStamp),
  }),
  addClosure: endpoint<{ id: string; changed: number }>()({
    method: 'POST',
    path: '/closures',
    summary: 'Close one branch or many for whole days',
    allow: MANAGERS,
    topics: ['branches'],
    body: closureSchema.shape(createStamp),
  }),
  removeClosure: endpoint<{ changed: number }>()({
    method: 'POST',
    path: '/closures/:id/remove',
    summary: 'Take a closure off one branch or many',
    allow: MANAGERS,
    topics: ['branches'],
    body: object({ target: targetField }),
  }),
  importFile: endpoint<ImportResult>()({
    method: 'POST',
    path: '/branches/import',
    summary: 'Add and update branches from a CSV file, or preview that',
    allow: HQ,
    topics: ['branches'],
    consumes: 'text/csv',
    query: object({ dryRun: flag() }),
  }),
  exportFile: endpoint<string>()({
    method: 'GET',
    path: '/branches.csv',
    summary: 'Branches as a CSV file that imports again',
    allow: HQ,
  }),
};
