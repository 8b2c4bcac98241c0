import { hasRole, LEADS, MANAGERS } from '@branchline/domain/accounts/roles';
import { calendarDate } from '@branchline/domain/core/fields';
import { localDate } from '@branchline/domain/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { PeriodStepper } from '@/components/form/period-stepper';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { useNow } from '@/hooks/use-now';
import { BranchSwitch } from '@/src/features/branches/branch-switch';
import { useBranches, useWorkingBranch } from '@/src/features/branches/use-branches';
import { NoBranchPage } from '@/src/features/tasks/components/no-branch';
import { PlanProgress } from '@/src/features/tasks/components/plan-progress';
import { TaskFormSheet } from '@/src/features/tasks/components/task-form-sheet';
import { usePlan } from '@/src/features/tasks/use-tasks';
import { useActor } from '@/src/lib/session';
import { PlannedTask } from './components/planned-task';

function BranchPlan({ branchId, day }: { branchId: string; day?: string }): ReactElement {
  const actor = useActor();
  const now = useNow();
  const { nameOf, zoneOf } = useBranches();
  const [, setWorking] = useWorkingBranch();
  const [adding, setAdding] = useState(false);
  const today = localDate(now, zoneOf(branchId));
  const date = day && calendarDate().isValidSync(day) ? day : today;
  const plan = usePlan(branchId, date);
  const tasks = plan.data?.tasks ?? [];
  const isPlannable = date >= today && !plan.data?.closed;
  function switchTo(id: string): void {
    setWorking(id);
    router.setParams({ branchId: id });
  }
  return (
    <ListPage
      title="Daily plan"
      label={nameOf(branchId)}
      actions={
        <>
          <BranchSwitch value={branchId} onChange={switchTo} />
          {hasRole(actor, LEADS) && date >= today ? (
            <GlyphButton icon={Plus} label="Add to the plan" variant="primary" onPress={() => setAdding(true)} />
          ) : null}
          {adding ? <TaskFormSheet subject={{ branchId, date }} onClose={() => setAdding(false)} /> : null}
        </>
      }
      header={
        <>
          <PeriodStepper unit="day" date={date} today={today} onChange={(next) => router.setParams({ date: next })} />
          {tasks.length > 0 ? (
            <PlanProgress title={plan.data?.closed ? 'Closed all day' : 'Progress'} tasks={tasks} />
          ) : null}
        </>
      }
      read={plan}
      items={tasks}
      keyOf={(task) => task.id}
      renderItem={(task) => <PlannedTask task={task} now={now} />}
      empty={{
        icon: CalendarDays,
        title: plan.data?.closed ? 'Closed all day' : 'Nothing planned',
        message: isPlannable ? 'A schedule fills the plan by itself, on the weekdays that it runs.' : undefined,
        action: isPlannable &&
          hasRole(actor, MANAGERS) && {
            label: 'Add a schedule',
            onPress: () => router.push(`/schedules/new?branchId=${branchId}`),
          },
      }}
    />
  );
}

export function PlanScreen(): ReactElement {
  const params = useLocalSearchParams<{ branchId?: string; date?: string }>();
  const [working] = useWorkingBranch();
  if (!working) return <NoBranchPage title="Daily plan" />;
  return <BranchPlan branchId={params.branchId ?? working.id} day={params.date} />;
}
