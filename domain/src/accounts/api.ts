import { object } from 'yup';
import { endpoint } from '../core/endpoint';
import { createStamp, emailAddress, secretText, shortText } from '../core/fields';
import type { Colleague, Organisation, Session } from './records';
import { ROLES } from './roles';

const email = emailAddress().required('Enter your email address');
export const newPassword = secretText().required('Choose a password').min(8, 'Use at least 8 characters');

export const accountApi = {
  signUp: endpoint<Session>()({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account',
    allow: 'anyone',
    body: object({ name: shortText().required('Enter your name'), email, password: newPassword }),
  }),
  signIn: endpoint<Session>()({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with email and password',
    allow: 'anyone',
    body: object({ email, password: secretText().required('Enter your password') }),
  }),
  refresh: endpoint<Session>()({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    allow: 'anyone',
    body: object({ refreshToken: secretText().required('Send the refresh token') }),
  }),
  signOut: endpoint<void>()({ method: 'POST', path: '/auth/sign-out', summary: 'End this session', allow: 'account' }),
  whoAmI: endpoint<Pick<Session, 'user' | 'organisation'>>()({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account and its organisation',
    allow: 'account',
    topics: ['account'],
  }),
  createOrganisation: endpoint<Organisation>()({
    method: 'POST',
    path: '/orgs',
    summary: 'Create an organisation and become its HQ admin',
    allow: 'account',
    body: object({ ...createStamp, name: shortText().required('Enter the name of your organisation') }),
  }),
  colleagues: endpoint<{ items: Colleague[] }>()({
    method: 'GET',
    path: '/directory/people',
    summary: 'Names of HQ and of everyone at your branches',
    allow: ROLES,
    topics: ['people'],
  }),
};
