import { agendaGroup, compareByDue } from '@branchline/domain/tasks/agenda';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { Panel } from '@/components/ui/panel';
import { Loaded } from '@/components/ui/read-states';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches, useWorkingBranch } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';
import { color, size, space } from '@/src/lib/theme';
import { isForMe } from './agenda-rows';
import { openTask, TaskSummary } from './components/task-card';
import { useAgenda, useMyTasks } from './use-tasks';

const MOST_SHOWN = 4;

function DueNow({ branchId }: { branchId: string }): ReactElement {
  const me = useActor().id;
  const now = useNow();
  const { zoneOf } = useBranches();
  const agenda = useAgenda(branchId, now);
  const elsewhere = (useMyTasks().data?.items ?? []).filter((task) => task.branchId !== branchId);
  const due = [...(agenda.data?.tasks ?? []), ...elsewhere]
    .filter(
      (task) => isForMe(task, me) && ['overdue', 'today'].includes(agendaGroup(task, zoneOf(task.branchId), now) ?? ''),
    )
    .sort(compareByDue);
  const label = due.length > MOST_SHOWN ? `See ${due.length - MOST_SHOWN} more for today` : 'See all tasks';
  return (
    <Panel title="My tasks">
      <Loaded read={agenda}>
        {() => due.length === 0 && <Words tone="soft">Nothing left for you to do today.</Words>}
      </Loaded>
      {due.slice(0, MOST_SHOWN).map((task) => (
        <Tappable key={task.id} onPress={() => openTask(task)} style={styles.row}>
          <TaskSummary task={task} compact showBranch={task.branchId !== branchId} />
        </Tappable>
      ))}
      <ActionButton label={label} variant="soft" compact onPress={() => router.navigate('/tasks')} />
    </Panel>
  );
}

/** The first few things that this person can do today. */
export function MyTasksPanel(): ReactElement | null {
  const [branch] = useWorkingBranch();
  return branch ? <DueNow branchId={branch.id} /> : null;
}

const styles = StyleSheet.create({
  row: { minHeight: size.tap, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.sunken },
});
