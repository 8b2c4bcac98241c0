import { branchApi } from '@branchline/domain/branches/api';
import type { BranchEntry } from '@branchline/domain/branches/records';
import type { BranchTarget } from '@branchline/domain/branches/target';
import { router } from 'expo-router';
import { askFirst } from '@/components/layout/ask-first';
import { exportCsv } from '@/src/lib/export-csv';
import { saveWrite } from '@/src/lib/queue/writes';
import { recall, remember } from '@/src/lib/storage/remembered';

const CHOSEN = 'branches.chosen';

/** Opens the form for hours or for a closure. Thousands of branch ids do not fit in a link. */
export function openForBranches(form: 'hours' | 'closure', branchIds: string[]): void {
  remember(CHOSEN, { branchIds });
  // An earlier draft keeps what was typed, but not its branches.
  const draft = recall<object>(`draft/branches.${form}`);
  if (draft) remember(`draft/branches.${form}`, { ...draft, target: { branchIds } });
  router.push(`/branches/${form}`);
}

export const chosenTarget = (): BranchTarget => recall(CHOSEN) ?? {};

export const exportBranches = (): Promise<void> => exportCsv('branches.csv', branchApi.exportFile);

export async function setArchived({ id, name }: Pick<BranchEntry, 'id' | 'name'>, archived: boolean): Promise<void> {
  const label = archived ? 'Archive' : 'Restore';
  const message = 'It leaves the board and gets no new tasks. Its history is kept, and you can restore it.';
  if (archived && !(await askFirst({ title: `Archive ${name}?`, message, confirmLabel: label }))) return;
  await saveWrite(branchApi.edit, { params: { id }, body: { archived } }, { label: `${label}: ${name}` });
}
