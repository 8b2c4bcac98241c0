import { object, type InferType } from 'yup';
import { MANAGERS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import { actionStamp, createStamp, editStamp, flag, longText, oneOf, pageQuery, photoKeyList } from '../core/fields';
import { recordId, shortText, wholeNumber } from '../core/fields';
import { ISSUE_STATES, type Issue } from './records';

const title = shortText().min(1, 'Say what is wrong');
const category = shortText().min(1, 'Choose a category');
const severity = wholeNumber(1, 3);
const details = { description: longText(), photoKeys: photoKeyList() };

export const issueSchema = object({
  branchId: recordId().required('Choose a branch'),
  title: title.required('Say what is wrong'),
  category: category.required('Choose a category'),
  severity: severity.required('Choose a severity'),
  ...details,
});
export type IssueInput = InferType<typeof issueSchema>;

const issueFilter = object({
  branchId: recordId(),
  state: oneOf(ISSUE_STATES),
  unresolved: flag(),
  severity,
  category: shortText(),
  sourceAuditId: recordId(),
  q: shortText(),
});
export type IssueFilter = InferType<typeof issueFilter>;

const common = { allow: ROLES, topics: ['issues'] } as const;

export const issueApi = {
  list: endpoint<Listing<Issue>>()({
    ...common,
    method: 'GET',
    path: '/issues',
    summary: 'List issues, newest first',
    query: issueFilter.shape(pageQuery),
  }),
  read: endpoint<Issue>()({ ...common, method: 'GET', path: '/issues/:id', summary: 'Read an issue' }),
  create: endpoint<Issue>()({
    ...common,
    method: 'POST',
    path: '/issues',
    summary: 'Log an issue',
    body: issueSchema.shape(createStamp),
  }),
  edit: endpoint<Issue>()({
    ...common,
    method: 'PATCH',
    path: '/issues/:id',
    summary: 'Edit an issue',
    body: object({ ...editStamp, title, category, severity, ...details, state: oneOf(ISSUE_STATES) }),
  }),
  move: endpoint<Issue>()({
    ...common,
    method: 'POST',
    path: '/issues/:id/transition',
    summary: 'Start or resolve an issue',
    allow: MANAGERS,
    body: object({ ...actionStamp, to: oneOf(ISSUE_STATES).required('Say which state it moves to') }),
  }),
};
