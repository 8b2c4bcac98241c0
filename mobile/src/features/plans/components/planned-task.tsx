import type { Instant } from '@branchline/domain/core/time';
import type { PlanTask } from '@branchline/domain/tasks/records';
import { isOpen, lacksProof, liveSteps } from '@branchline/domain/tasks/state';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { StepList } from '@/src/features/tasks/components/step-list';
import { openTask } from '@/src/features/tasks/components/task-card';
import { describeWhen, taskBadge } from '@/src/features/tasks/task-looks';
import { markDone } from '@/src/features/tasks/task-writes';
import { space } from '@/src/lib/theme';

/** A task in a day's plan, with its steps to tick in place. A finished one folds to its heading. */
export function PlannedTask({ task, now }: { task: PlanTask; now: Instant }): ReactElement {
  const { zoneOf } = useBranches();
  const { nameOf } = useColleagues();
  const owner = task.doneBy ?? task.assigneeId;
  const when = describeWhen(task, zoneOf(task.branchId), now, task.date);
  const steps = liveSteps(task);
  const finish = lacksProof(task)
    ? { label: 'Add proof', icon: Camera, onPress: () => openTask(task) }
    : { label: 'Mark done', icon: Check, onPress: () => markDone(task) };
  return (
    <Panel style={styles.card}>
      <LineItem
        title={task.title}
        detail={owner ? `${when} · ${nameOf(owner)}` : when}
        trailing={<Pill {...taskBadge(task, now)} dot />}
        onPress={() => openTask(task)}
      />
      {isOpen(task) && steps.length > 0 ? <StepList task={task} /> : null}
      {isOpen(task) && steps.every((step) => step.done) ? (
        <ActionButton {...finish} aria-label={`${finish.label}: ${task.title}`} variant="soft" compact />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.md } });
