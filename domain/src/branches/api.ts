import { object } from 'yup';
import { HQ, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import { createStamp, editStamp, flag, listOf, pageQuery, recordId, shortText, timeZoneName } from '../core/fields';
import type { Branch, BranchEntry } from './records';

export const branchSchema = object({
  name: shortText().required('Enter the name of the branch'),
  timeZone: timeZoneName().required('Choose a time zone'),
  addressText: shortText(),
  code: shortText().nullable(),
  region: shortText().nullable(),
  tags: listOf(shortText().required(), 50, 'tags'),
  managerId: recordId().nullable(),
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
};
