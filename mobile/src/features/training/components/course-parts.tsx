import { formatPercent } from '@branchline/domain/core/format';
import { coursePercent } from '@branchline/domain/training/quiz';
import type { CourseEntry, Learner } from '@branchline/domain/training/records';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/flex';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import type { Tint } from '@/src/lib/theme';
import { KIND_NAMES } from '../use-training';

const STATES: Record<CourseEntry['state'], { label: string; tone: Tint }> = {
  not_started: { label: 'Not started', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'accent' },
  passed: { label: 'Passed', tone: 'good' },
};

interface ProgressPanelProps {
  title: string;
  detail?: string;
  learner: Learner;
  onPress?: () => void;
}

export function ProgressPanel({ title, detail, learner, onPress }: ProgressPanelProps): ReactElement {
  const percent = coursePercent(learner);
  const tone = percent === 100 ? 'good' : 'accent';
  const figure = (
    <Words variant="strong" tone={tone}>
      {formatPercent(percent)}
    </Words>
  );
  return (
    <Panel title={title} aside={figure} onPress={onPress}>
      <Meter percent={percent} label="Curriculum progress" tone={tone} />
      <Words variant="caption" tone="soft">
        {detail ? `${detail} · ` : ''}
        {learner.passed} of {learner.total} passed
      </Words>
    </Panel>
  );
}

export function CourseCard(props: { entry: CourseEntry; index: number; onPress?: () => void }): ReactElement {
  const { title, kind, state, bestScore, passMark } = props.entry;
  return (
    <Panel onPress={props.onPress}>
      <Row>
        <Column gap="none" grow>
          <Words variant="strong">
            {props.index + 1}. {title}
          </Words>
          <Words variant="caption" tone="soft">
            {KIND_NAMES[kind]} · {bestScore > 0 ? `Best score ${bestScore}%` : `Pass mark ${passMark}%`}
          </Words>
        </Column>
        <Pill {...STATES[state]} dot />
      </Row>
    </Panel>
  );
}
