import { useRemembered } from '@/src/lib/storage/remembered';

/** The branches that this user keeps at the top of the board. */
export const usePins = (): [string[], (branchIds: string[]) => void] => useRemembered<string[]>('board.pins', []);
