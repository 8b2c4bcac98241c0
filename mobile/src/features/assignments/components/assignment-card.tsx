import type { AssignmentEntry } from '@branchline/domain/assignments/records';
import { describeDue } from '@branchline/domain/assignments/rules';
import { expectedOf } from '@branchline/domain/assignments/stages';
import { localDate, type Instant } from '@branchline/domain/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { standingOf } from '../stage-looks';
import { ProgressLine } from './stage-bar';

interface AssignmentCardProps {
  assignment: AssignmentEntry;
  /** Left out for the reader's own. */
  senderName?: string;
  now: Instant;
}

export function AssignmentCard({ assignment, senderName, now }: AssignmentCardProps): ReactElement {
  const facts = [
    describeDue(assignment, localDate(now, assignment.timeZone)),
    assignment.priority === 'high' && 'High priority',
    senderName && `From ${senderName}`,
  ];
  return (
    <Panel onPress={() => router.push(`/assignments/${assignment.id}`)}>
      <Row top>
        <Column gap="none" grow>
          <Words variant="strong" numberOfLines={2}>
            {assignment.title}
          </Words>
          <Words variant="caption" tone="soft">
            {facts.filter(Boolean).join(' · ')}
          </Words>
        </Column>
        <Pill {...standingOf(assignment)} dot />
      </Row>
      {expectedOf(assignment.counts) > 0 ? <ProgressLine counts={assignment.counts} /> : null}
    </Panel>
  );
}
