import { seesBranch } from '@branchline/domain/accounts/roles';
import { recordStore } from '#server/platform/records/record-store';

export const branchStore = recordStore('branches', {
  noun: 'That branch',
  mayRead: (actor, branch) => seesBranch(actor, branch.id),
});
