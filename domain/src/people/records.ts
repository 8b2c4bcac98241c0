import type { Role } from '../accounts/roles';
import type { Instant } from '../core/time';

export interface Invite {
  id: string;
  email: string;
  role: Role;
  branchIds: string[];
  state: 'pending' | 'accepted' | 'withdrawn';
  /** Whether its link went by mail. Only then does using the link prove the address. */
  emailed: boolean;
  invitedBy: string;
  expiresAt: Instant;
  createdAt: Instant;
}

/** A link for the caller to pass on. It is left out when the server has emailed it. */
export interface HandedLink {
  token?: string;
  url?: string;
}

export interface InvitePreview extends Pick<Invite, 'email' | 'role'> {
  organisationName: string;
}
