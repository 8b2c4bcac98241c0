import { object } from 'yup';
import type { User } from '../accounts/records';
import { HQ, MANAGERS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import {
  branchIdList,
  editStamp,
  emailAddress,
  flag,
  oneOf,
  pageQuery,
  recordId,
  secretText,
  shortText,
} from '../core/fields';
import type { HandedLink, Invite, InvitePreview } from './records';

const inviteToken = object({ token: secretText().required('Paste the link from your invite') });

export const inviteApi = {
  list: endpoint<Listing<Invite>>()({
    method: 'GET',
    path: '/invites',
    summary: 'List the invites that have been neither accepted nor withdrawn',
    allow: MANAGERS,
    topics: ['invites'],
    query: object(pageQuery),
  }),
  create: endpoint<Invite & HandedLink>()({
    method: 'POST',
    path: '/invites',
    summary: 'Invite someone; without SMTP the answer holds the link to pass on',
    allow: MANAGERS,
    topics: ['invites'],
    body: object({
      id: recordId(),
      email: emailAddress().required('Enter their email address'),
      role: oneOf(ROLES).required('Choose a role'),
      branchIds: branchIdList(),
    }),
  }),
  resend: endpoint<Invite & HandedLink>()({
    method: 'POST',
    path: '/invites/:id/resend',
    summary: 'Send an invite again with a new link, which ends the old one',
    allow: MANAGERS,
    topics: ['invites'],
  }),
  withdraw: endpoint<Invite>()({
    method: 'POST',
    path: '/invites/:id/withdraw',
    summary: 'Withdraw an invite',
    allow: MANAGERS,
    topics: ['invites'],
  }),
  preview: endpoint<InvitePreview>()({
    method: 'POST',
    path: '/invites/preview',
    summary: 'What an invite token offers',
    allow: 'anyone',
    body: inviteToken,
  }),
  accept: endpoint<User>()({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join the organisation that invited you',
    allow: 'account',
    body: inviteToken,
  }),
};

export const userApi = {
  list: endpoint<Listing<User>>()({
    method: 'GET',
    path: '/users',
    summary: 'List the people you may see',
    allow: ROLES,
    topics: ['people'],
    query: object({ ...pageQuery, branchId: recordId(), role: oneOf(ROLES), active: flag() }),
  }),
  read: endpoint<User>()({
    method: 'GET',
    path: '/users/:id',
    summary: 'Read a person',
    allow: ROLES,
    topics: ['people'],
  }),
  edit: endpoint<User>()({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change your name or, as HQ, anyone's name, role, branches or active state",
    allow: ROLES,
    topics: ['people', 'account'],
    body: object({
      ...editStamp,
      name: shortText().min(1, 'Enter a name'),
      role: oneOf(ROLES),
      branchIds: branchIdList(),
      active: flag(),
    }),
  }),
  resetLink: endpoint<HandedLink>()({
    method: 'POST',
    path: '/users/:id/reset-link',
    summary: 'Email someone a password reset link; without SMTP the answer holds it',
    allow: HQ,
  }),
};
