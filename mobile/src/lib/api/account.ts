import { accountApi } from '@branchline/domain/accounts/api';
import { keepAccount } from '../session';
import { callApi } from './http';

/** Takes up the server's view of the name, role, branches and organisation. */
export const refreshAccount = (): Promise<void> => callApi(accountApi.whoAmI).then(keepAccount);
