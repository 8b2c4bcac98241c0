import { countOf } from '@branchline/domain/core/text';
import type { PersonFigures } from '@branchline/domain/performance/records';
import { percentOf } from '@branchline/domain/performance/score';
import { formatCount, formatValue, NO_DATA } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { Figure } from '@/components/ui/figure';
import { Column, Row } from '@/components/ui/flex';

/** The four figures of a person's card. */
export function PersonFigureGrid({ person }: { person: PersonFigures }): ReactElement {
  const { tasks, clockIns, curriculum } = person;
  return (
    <Column gap="md">
      <Row top>
        <Figure
          label="Tasks on time"
          value={formatValue('tasksOnTime', percentOf(tasks))}
          detail={tasks.total > 0 ? formatCount(tasks) : undefined}
        />
        <Figure
          label="Late clock-ins"
          value={clockIns > 0 ? String(person.lateClockIns) : NO_DATA}
          detail={clockIns > 0 ? `in ${countOf(clockIns, 'shift')}` : undefined}
        />
      </Row>
      <Row top>
        <Figure
          label="Training passed"
          value={countOf(person.trainingPassed, 'module')}
          detail={curriculum.total > 0 ? `${formatCount(curriculum)} in the curriculum` : undefined}
        />
        <Figure label="Branch audit score" value={formatValue('auditScore', person.branchAuditScore)} />
      </Row>
    </Column>
  );
}
