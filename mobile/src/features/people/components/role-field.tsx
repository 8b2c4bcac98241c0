import { ROLE_NAMES, type Role } from '@branchline/domain/accounts/roles';
import { rolesGrantedBy } from '@branchline/domain/people/rules';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { useActor } from '@/src/lib/session';

const DUTIES: Record<Role, string> = {
  hq_admin: 'Sees every branch and can do everything.',
  auditor: 'Runs audits, logs issues and assigns follow-up tasks at their branches.',
  manager: 'Runs plans, issues, shifts and leave at their branches, and invites staff.',
  staff: 'Does tasks, clocks in and out, asks for leave and takes training.',
};

export function RoleField(field: {
  value: Role | undefined;
  onChange: (role: Role) => void;
  error?: string;
}): ReactElement {
  const options = rolesGrantedBy(useActor()).map((role) => ({ value: role, label: ROLE_NAMES[role] }));
  return <ChoiceChips label="Role" options={options} hint={field.value && DUTIES[field.value]} {...field} />;
}
