import { object } from 'yup';
import { AUDITORS, HQ, LEADS } from '../accounts/roles';
import { distinct } from '../core/collections';
import { endpoint, type Listing } from '../core/endpoint';
import {
  actionStamp,
  calendarDate,
  createStamp,
  editStamp,
  flag,
  listOf,
  longText,
  oneOf,
  pageQuery,
  photoKeyList,
  recordId,
  shortText,
  wholeNumber,
} from '../core/fields';
import { LIMITS } from '../core/limits';
import { CHECKLIST_TYPES, ITEM_MARKS } from './records';
import type { Audit, AuditItemResult, AuditReport, ChecklistTemplate } from './records';

export const checklistItemSchema = object({
  id: recordId(),
  text: shortText().required('Say what to check'),
  requiresPhoto: flag(),
  weight: wholeNumber(1, 5).required('Choose a weight from 1 to 5'),
});

const NAME_NEEDED = 'Enter the name of the checklist';
const ITEM_NEEDED = 'Add at least one item';
const itemList = listOf(checklistItemSchema.required(), LIMITS.checklistItems, 'items')
  .min(1, ITEM_NEEDED)
  .test('own-ids', 'Give each item its own id', (items) => {
    const ids = Array.isArray(items) ? items.flatMap((item) => item?.id ?? []) : [];
    return distinct(ids).length === ids.length;
  });

export const checklistSchema = object({
  name: shortText().required(NAME_NEEDED),
  type: oneOf(CHECKLIST_TYPES).required('Choose opening or general'),
  items: itemList.required(ITEM_NEEDED),
});

export const checklistApi = {
  list: endpoint<Listing<ChecklistTemplate>>()({
    method: 'GET',
    path: '/checklist-templates',
    summary: 'List checklists',
    allow: LEADS,
    topics: ['checklists'],
    query: object({ ...pageQuery, archived: flag() }),
  }),
  read: endpoint<ChecklistTemplate>()({
    method: 'GET',
    path: '/checklist-templates/:id',
    summary: 'Read the latest version of a checklist',
    allow: LEADS,
    topics: ['checklists'],
  }),
  create: endpoint<ChecklistTemplate>()({
    method: 'POST',
    path: '/checklist-templates',
    summary: 'Add a checklist',
    allow: HQ,
    topics: ['checklists'],
    body: checklistSchema.shape(createStamp),
  }),
  edit: endpoint<ChecklistTemplate>()({
    method: 'PATCH',
    path: '/checklist-templates/:id',
    summary: 'Edit a checklist, which makes a new version, or archive or restore it',
    allow: HQ,
    topics: ['checklists'],
    body: object({
      ...editStamp,
      name: shortText().min(1, NAME_NEEDED),
      type: oneOf(CHECKLIST_TYPES),
      items: itemList,
      archived: flag(),
    }),
  }),
};

export const auditStartSchema = object({
  branchId: recordId().required('Choose a branch'),
  templateId: recordId().required('Choose a checklist'),
});

export const auditApi = {
  list: endpoint<Listing<Audit>>()({
    method: 'GET',
    path: '/audits',
    summary: 'List audits, newest first',
    allow: LEADS,
    topics: ['audits'],
    query: object({
      ...pageQuery,
      branchId: recordId(),
      auditorId: recordId(),
      state: oneOf(['draft', 'submitted']),
      from: calendarDate(),
      to: calendarDate(),
    }),
  }),
  read: endpoint<AuditReport>()({
    method: 'GET',
    path: '/audits/:id',
    summary: 'Read an audit with its items, photo checks and issues',
    allow: LEADS,
    topics: ['audits', 'auditItems', 'issues'],
  }),
  start: endpoint<AuditReport>()({
    method: 'POST',
    path: '/audits',
    summary: 'Start an audit, on the latest version of the checklist unless one is named',
    allow: AUDITORS,
    topics: ['audits'],
    body: auditStartSchema.shape({ ...createStamp, templateVersion: wholeNumber(1, 1_000_000) }),
  }),
  mark: endpoint<AuditItemResult>()({
    method: 'PATCH',
    path: '/audits/:id/items/:itemId',
    summary: 'Mark an item of a draft, or set its note or photos',
    allow: AUDITORS,
    topics: ['auditItems'],
    body: object({ ...editStamp, result: oneOf(ITEM_MARKS).nullable(), note: longText(), photoKeys: photoKeyList() }),
  }),
  submit: endpoint<AuditReport>()({
    method: 'POST',
    path: '/audits/:id/submit',
    summary: 'Score an audit and open an issue for each failed item',
    allow: AUDITORS,
    topics: ['audits', 'issues', 'status'],
    body: object(actionStamp),
  }),
  discard: endpoint<void>()({
    method: 'DELETE',
    path: '/audits/:id',
    summary: 'Discard a draft',
    allow: AUDITORS,
    topics: ['audits'],
  }),
};
