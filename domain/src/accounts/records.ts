import type { Instant } from '../core/time';
import type { Role } from './roles';

export interface Organisation {
  id: string;
  name: string;
  demo: boolean;
  createdAt: Instant;
}

export interface User {
  id: string;
  /** Null, like the role, until the account creates or joins an organisation. */
  orgId: string | null;
  name: string;
  email: string;
  role: Role | null;
  branchIds: string[];
  pushTokens: string[];
  active: boolean;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
  organisation: Organisation | null;
}

/** Enough of a colleague to show a name or pick an assignee. */
export interface Colleague {
  id: string;
  name: string;
  role: Role;
  branchIds: string[];
  active: boolean;
  /** Only for those who may open this person's record. */
  email?: string;
}

/** What a server offers before anyone has signed in. */
export interface EntryOptions {
  demo: boolean;
  /** Whether someone with no invite may create an account. */
  signUp: boolean;
  mail: boolean;
  /** The provider's name, when single sign-on is set up. */
  signOn: string | null;
}

export interface SignInMethods {
  password: boolean;
  signOn: boolean;
}

export interface SignOnAttempt {
  /** The provider's page. */
  url: string;
  /** Stays on the device, which shows it again with the provider's answer. */
  handle: string;
}
