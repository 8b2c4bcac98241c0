import type { ReactElement } from 'react';
import { ForBranchDay } from '@/src/features/branches/branch-day';
import { useActor } from '@/src/lib/session';
import { PlannerPage } from './components/planner-page';
import { OwnShiftsScreen } from './own-shifts-screen';

export function ShiftsScreen(): ReactElement {
  if (useActor().role === 'staff') return <OwnShiftsScreen />;
  return <ForBranchDay title="Shifts">{(day) => <PlannerPage key={day.branch.id} {...day} />}</ForBranchDay>;
}
