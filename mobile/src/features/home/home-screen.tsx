import type { ReactElement } from 'react';
import { BoardScreen } from '@/src/features/status/board-screen';
import { BranchScreen } from '@/src/features/status/branch-screen';
import { useActor } from '@/src/lib/session';
import { MyDayScreen } from './my-day-screen';

export function RoleHomeScreen(): ReactElement {
  const { role, branchIds } = useActor();
  if (role === 'staff') return <MyDayScreen />;
  const [only] = branchIds;
  return role === 'manager' && only && branchIds.length === 1 ? <BranchScreen id={only} isHome /> : <BoardScreen />;
}
