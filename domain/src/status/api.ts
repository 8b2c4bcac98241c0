import { object } from 'yup';
import { LEADS, MANAGERS } from '../accounts/roles';
import { BRANCH_STATUSES, type Branch } from '../branches/records';
import { endpoint, type Listing } from '../core/endpoint';
import { actionStamp, instant, listOf, oneOf, pageQuery, recordId, shortText } from '../core/fields';
import type { BoardRow, BranchOverview, TimelineEntry } from './records';

/** What can change a row of the board. */
export const BOARD_TOPICS = ['branches', 'status', 'issues', 'audits', 'tasks', 'traffic', 'shifts', 'clock'] as const;
export const MOST_ROWS_BY_ID = 100;

export const handStatusSchema = object({
  status: oneOf(BRANCH_STATUSES).required('Choose a status'),
  note: shortText(),
  until: instant().nullable(),
});

export const statusApi = {
  // It names no topics, because the app fetches only the rows that changed.
  board: endpoint<{ items: BoardRow[] }>()({
    method: 'GET',
    path: '/board',
    summary: 'Every branch in your scope as it is now, worst first',
    allow: LEADS,
    query: object({ q: shortText(), branchId: listOf(recordId().required(), MOST_ROWS_BY_ID, 'branches') }),
  }),
  overview: endpoint<BranchOverview>()({
    method: 'GET',
    path: '/branches/:id/overview',
    summary: 'A branch as it is now, with the evidence',
    allow: LEADS,
    topics: BOARD_TOPICS,
  }),
  timeline: endpoint<Listing<TimelineEntry>>()({
    method: 'GET',
    path: '/branches/:id/timeline',
    summary: 'Status changes and events at a branch, newest first',
    allow: LEADS,
    topics: ['branches', 'status', 'issues', 'audits'],
    query: object(pageQuery),
  }),
  set: endpoint<Branch>()({
    method: 'POST',
    path: '/branches/:id/status',
    summary: 'Set a status by hand',
    allow: MANAGERS,
    topics: ['status'],
    body: handStatusSchema.shape(actionStamp),
  }),
  clear: endpoint<Branch>()({
    method: 'POST',
    path: '/branches/:id/status/clear',
    summary: 'End whatever was set by hand',
    allow: MANAGERS,
    topics: ['status'],
    body: object(actionStamp),
  }),
  heartbeat: endpoint<void>()({
    method: 'POST',
    path: '/heartbeat',
    summary: 'Say that a device at your branch is in touch',
    allow: ['manager', 'staff'],
  }),
};
