import { formatPercent } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import { planProgress } from '@branchline/domain/tasks/agenda';
import type { StoredTask } from '@branchline/domain/tasks/records';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/flex';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { color } from '@/src/lib/theme';

interface PlanProgressProps {
  title: string;
  /** One day's tasks. */
  tasks: readonly StoredTask[];
  onPress?: () => void;
}

export function PlanProgress({ title, tasks, onPress }: PlanProgressProps): ReactElement {
  const { done, total, percent } = planProgress(tasks);
  const tone = percent === 100 ? 'good' : 'accent';
  return (
    <Panel onPress={onPress}>
      <Row>
        <Column gap="none" grow>
          <Words variant="strong">{title}</Words>
          <Words variant="caption" tone="soft">
            {total === 0 ? 'Nothing to do' : `${done} of ${countOf(total, 'task')} done`}
          </Words>
        </Column>
        <Words variant="title" tone={percent === null ? 'quiet' : tone}>
          {formatPercent(percent)}
        </Words>
        {onPress ? <ChevronRight size={18} color={color.inkQuiet} /> : null}
      </Row>
      {percent === null ? null : <Meter percent={percent} label="Plan progress" tone={tone} />}
    </Panel>
  );
}
