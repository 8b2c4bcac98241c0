import type { TrackedTask, Tracking } from '@branchline/domain/assignments/records';
import { STAGE_NAMES } from '@branchline/domain/assignments/stages';
import { formatMoment } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { space } from '@/src/lib/theme';
import { STAGE_TINTS } from '../stage-looks';
import { ProgressLine } from './stage-bar';

export const NO_REGION = 'No region';

/** Who finished a task and when, or else who has it and by when. */
export function useTaskSummary(task: TrackedTask): string {
  const { zoneOf } = useBranches();
  const { nameOf } = useColleagues();
  const when = formatMoment(task.doneAt ?? task.dueAt, zoneOf(task.branchId), useNow());
  const person = task.doneAt ? task.doneBy : task.assigneeId;
  return [
    task.redoOfId && 'Redo',
    task.stage === 'blocked'
      ? `“${task.blockedReason}”`
      : `${task.doneAt ? 'Done' : 'Due'} ${when.replace(/^(Tod|Tom|Yes)/, (start) => start.toLowerCase())}`,
    person && nameOf(person),
    task.proofKeys.length > 0 && countOf(task.proofKeys.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BranchRow({ task }: { task: TrackedTask }): ReactElement {
  const { nameOf } = useBranches();
  return (
    <Panel style={styles.row} onPress={() => router.push(`/tasks/${task.id}`)}>
      <LineItem
        title={nameOf(task.branchId)}
        detail={useTaskSummary(task)}
        trailing={<Pill label={STAGE_NAMES[task.stage]} tone={STAGE_TINTS[task.stage]} dot />}
      />
    </Panel>
  );
}

export function RegionRow({
  region,
  counts,
  onPress,
}: Tracking['regions'][number] & { onPress: () => void }): ReactElement {
  return (
    <Panel onPress={onPress}>
      <Words variant="strong">{region || NO_REGION}</Words>
      <ProgressLine counts={counts} />
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
