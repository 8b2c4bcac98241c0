import { object } from 'yup';
import { endpoint } from '../core/endpoint';
import { createStamp, emailAddress, longText, oneOf, secretText, shortText } from '../core/fields';
import type { Colleague, EntryOptions, Organisation, Session, SignInMethods, SignOnAttempt } from './records';
import { ROLES } from './roles';

const email = emailAddress().required('Enter your email address');
const newPassword = secretText().required('Choose a password').min(8, 'Use at least 8 characters');

export const accountApi = {
  options: endpoint<EntryOptions>()({
    method: 'GET',
    path: '/auth/options',
    summary: 'The ways in that this server offers',
    allow: 'anyone',
  }),
  signUp: endpoint<Session>()({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account',
    allow: 'anyone',
    body: object({
      name: shortText().required('Enter your name'),
      email,
      password: newPassword,
      inviteToken: secretText(),
    }),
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
  signInMethods: endpoint<SignInMethods>()({
    method: 'GET',
    path: '/me/sign-in-methods',
    summary: 'Whether your account has a password and a linked sign-on',
    allow: 'account',
    topics: ['account'],
  }),
  changePassword: endpoint<void>()({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change your password and end your other sessions',
    allow: 'account',
    body: object({ currentPassword: secretText(), password: newPassword }),
  }),
  forgotPassword: endpoint<void>()({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Email a reset link, if the address has an account',
    allow: 'anyone',
    body: object({ email }),
  }),
  resetPassword: endpoint<Session>()({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Choose a new password with a reset link',
    allow: 'anyone',
    body: object({ token: secretText().required('Open the whole link that you were sent'), password: newPassword }),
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

const SIGN_ON_DEVICES = ['browser', 'phone'] as const;
export type SignOnDevice = (typeof SIGN_ON_DEVICES)[number];
export const PHONE_SIGN_ON_URL = 'branchline://sign-on';

const departure = object({ device: oneOf(SIGN_ON_DEVICES).required('Say which kind of device this is') });
const arrival = object({
  handle: secretText().required('Send the handle of the attempt'),
  answer: longText().required("Send the provider's answer"),
});

export const signOnApi = {
  start: endpoint<SignOnAttempt>()({
    method: 'POST',
    path: '/auth/sign-on/start',
    summary: 'Begin single sign-on, to sign in or to link an account',
    allow: 'anyone',
    body: departure,
  }),
  callback: endpoint<void>()({
    method: 'GET',
    path: '/auth/sign-on/callback',
    summary: "Where the provider returns; redirects to the app with the provider's answer",
    allow: 'anyone',
  }),
  finish: endpoint<Session>()({
    method: 'POST',
    path: '/auth/sign-on/finish',
    summary: "Trade the provider's answer for a session",
    allow: 'anyone',
    body: arrival.shape({ inviteToken: secretText() }),
  }),
  link: endpoint<void>()({
    method: 'POST',
    path: '/auth/sign-on/link',
    summary: "Link the identity in the provider's answer to your account",
    allow: 'account',
    body: arrival,
  }),
};
