import { router } from 'expo-router';

export type BranchList = '/issues' | '/issues/new' | '/plan' | '/audits' | '/traffic' | '/shifts' | '/clock/times';

/** Opens another feature's screen, narrowed to one branch. */
export const openAtBranch = (path: BranchList, branchId: string): void => router.push(`${path}?branchId=${branchId}`);
