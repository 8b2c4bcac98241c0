export const ROLES = ['hq_admin', 'auditor', 'manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  hq_admin: 'HQ admin',
  auditor: 'Area auditor',
  manager: 'Branch manager',
  staff: 'Staff',
};

export const HQ = ['hq_admin'] as const;
export const MANAGERS = ['hq_admin', 'manager'] as const;
export const AUDITORS = ['hq_admin', 'auditor'] as const;
/** Everyone who oversees branches: all but staff. */
export const LEADS = ['hq_admin', 'auditor', 'manager'] as const;

/** The member on whose behalf something happens. */
export interface Actor {
  id: string;
  orgId: string;
  name: string;
  role: Role;
  branchIds: string[];
}

export const hasRole = (actor: Pick<Actor, 'role'>, roles: readonly Role[]): boolean => roles.includes(actor.role);

export const seesAllBranches = (actor: Pick<Actor, 'role'>): boolean => actor.role === 'hq_admin';

export const seesBranch = (actor: Pick<Actor, 'role' | 'branchIds'>, branchId: string): boolean =>
  seesAllBranches(actor) || actor.branchIds.includes(branchId);
