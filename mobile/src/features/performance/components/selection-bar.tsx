import { countOf } from '@branchline/domain/core/text';
import { MOST_COMPARED } from '@branchline/domain/performance/api';
import type { Metric } from '@branchline/domain/performance/measure';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { assignToImprove, openComparison } from '../actions';

/** What can be done with the branches selected in the ranking. */
export function SelectionBar({ branchIds, by }: { branchIds: string[]; by: Metric }): ReactElement {
  const count = branchIds.length;
  if (count === 0) {
    return (
      <Words tone="soft" centred>
        Tap branches to assign them a task, or to compare up to four.
      </Words>
    );
  }
  return (
    <Row>
      {count > 1 && count <= MOST_COMPARED ? (
        <ActionButton label="Compare" variant="secondary" onPress={() => openComparison(branchIds)} />
      ) : null}
      <ActionButton
        label={`Assign to ${countOf(count, 'branch', 'branches')}`}
        grow
        onPress={() => assignToImprove(branchIds, { kind: by })}
      />
    </Row>
  );
}
