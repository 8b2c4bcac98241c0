import { METRIC_NAMES } from '@branchline/domain/performance/measure';
import type { Scorecard } from '@branchline/domain/performance/records';
import { targetOf } from '@branchline/domain/performance/score';
import { formatScore, formatValue, workings } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';

/** The score's formula, in plain words and with this branch's numbers. */
export function Workings({ card }: { card: Scorecard }): ReactElement {
  return (
    <>
      <Words tone="soft">The score is the weighted mean of the parts that have data, from 0 to 100.</Words>
      {workings(card).map(({ part, meaning, sum }) => (
        <Column key={part} gap="xs">
          <Row spread>
            <Words variant="strong">
              {METRIC_NAMES[part]} · weight {card.settings.weights[part]}
            </Words>
            <Words variant="strong">{formatValue(part, card.current.parts[part])}</Words>
          </Row>
          <Words tone="soft">{meaning}</Words>
          <Words variant="captionStrong" tone="accent">
            {sum}
          </Words>
        </Column>
      ))}
      <Row spread>
        <Words variant="heading">Together</Words>
        <Words variant="heading">{formatScore(card.current.score)}</Words>
      </Row>
      <Words tone="soft">
        The target, {formatScore(targetOf(card.settings, 'score'))}, is the score with every part exactly on its own
        target.
      </Words>
      <Words variant="caption" tone="soft">
        Visitors and training stand beside the score, not in it. Work that syncs late counts for the day it was done.
      </Words>
    </>
  );
}
