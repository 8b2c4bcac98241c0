import type { AssignmentInput } from '@branchline/domain/assignments/api';
import { router } from 'expo-router';
import { recall, remember } from '@/src/lib/storage/remembered';

export const PREFILLED_DRAFT = 'assignment.prefilled';
const PREFILL = 'assignment.prefill';

/** Opens the assignment form with some of it filled in. */
export function composeAssignment({ branchIds, ...fields }: Partial<AssignmentInput> & { branchIds?: string[] }): void {
  // Thousands of branch ids do not fit in a link.
  remember(PREFILL, { ...fields, ...(branchIds && { target: { ...fields.target, branchIds } }) });
  remember(`draft/${PREFILLED_DRAFT}`, undefined);
  router.push('/assignments/new?prefilled=1');
}

export const prefilledFields = (): Partial<AssignmentInput> => recall(PREFILL) ?? {};
