import { formatMoment } from '@branchline/domain/core/format';
import type { StoredTask, TaskStep } from '@branchline/domain/tasks/records';
import { liveSteps } from '@branchline/domain/tasks/state';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { TickRow } from '@/components/ui/tick-row';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { flashError } from '@/src/lib/feedback';
import { size, space, tint } from '@/src/lib/theme';
import { markStep } from '../task-writes';

/** A task's steps, to tick. Those of a finished task are a record, and cannot be unticked. */
export function StepList({ task }: { task: StoredTask }): ReactElement {
  const now = useNow();
  const timeZone = useBranches().zoneOf(task.branchId);
  const { nameOf } = useColleagues();
  const signature = ({ doneAt, doneBy }: TaskStep): string | undefined =>
    doneAt ? `${nameOf(doneBy)} · ${formatMoment(doneAt, timeZone, now)}` : undefined;
  return (
    <Column gap="none">
      {liveSteps(task).map((step) =>
        task.doneAt && step.done ? (
          <Row key={step.id} gap="md" style={styles.record}>
            <CircleCheck size={24} color={tint.good.ink} />
            <Column gap="none" grow>
              <Words>{step.text}</Words>
              <Words variant="caption" tone="soft">
                {signature(step)}
              </Words>
            </Column>
          </Row>
        ) : (
          <TickRow
            key={step.id}
            label={step.text}
            detail={signature(step)}
            value={step.done}
            onChange={(done) => void markStep(task, step, done).catch(flashError)}
          />
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ record: { minHeight: size.tap, paddingVertical: space.xs } });
