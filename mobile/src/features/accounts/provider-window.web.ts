import type { SignOnDevice } from '@branchline/domain/accounts/api';

export const SIGN_ON_DEVICE: SignOnDevice = 'browser';

export const visitProvider = async (url: string): Promise<void> => location.assign(url);
