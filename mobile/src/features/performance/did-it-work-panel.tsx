import { formatDate } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import { performanceApi } from '@branchline/domain/performance/api';
import { shownChange } from '@branchline/domain/performance/change';
import type { GroupReadings } from '@branchline/domain/performance/effect';
import { measureName, type Measure } from '@branchline/domain/performance/measure';
import { periodName } from '@branchline/domain/performance/period';
import type { ReadyEffect } from '@branchline/domain/performance/records';
import { formatChange, formatValue } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { Figure } from '@/components/ui/figure';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { useRead } from '@/src/lib/api/use-read';
import { ExportButton } from './components/export-button';
import { EFFECT_GROUPS, effectSheet } from './sheets';

const branchCount = (count: number): string => countOf(count, 'branch', 'branches');

function Group({ title, measure, group }: { title: string; measure: Measure; group: GroupReadings }): ReactElement {
  const { before, after } = group;
  return (
    <Column gap="xs">
      <Words variant="strong">
        {title} · {branchCount(group.branches)}
      </Words>
      <Row top>
        <Figure
          label="Before"
          value={formatValue(measure.kind, before.value)}
          detail={countOf(before.records, 'record')}
        />
        <Figure
          label="After"
          value={formatValue(measure.kind, after.value)}
          detail={countOf(after.records, 'record')}
        />
        <Figure label="Change" value={formatChange(shownChange(after.value, before.value) ?? 0)} />
      </Row>
    </Column>
  );
}

function Outcome({ effect }: { effect: ReadyEffect }): ReactElement {
  const { measure, assigned, similar, matched, sentTo } = effect;
  if (!assigned) return <Words tone="soft">No data: no branch that got this has records both before and after.</Words>;
  const notes = [
    `Before is ${periodName(effect.before)}; after is ${periodName(effect.after)}.`,
    assigned.branches < sentTo && `Left out for lack of records: ${branchCount(sentTo - assigned.branches)}.`,
    similar && matched < assigned.branches && `Only ${matched} of them had a similar branch to compare with.`,
    'Weak branches often rebound by chance, so this shows what happened and not what caused it.',
  ];
  return (
    <Column gap="md">
      <Group title={EFFECT_GROUPS.assigned} measure={measure} group={assigned} />
      {similar ? (
        <Group title={EFFECT_GROUPS.similar} measure={measure} group={similar} />
      ) : (
        <Words tone="soft">Too few other branches started at a similar level to compare with.</Words>
      )}
      <Words variant="caption" tone="soft">
        {notes.filter(Boolean).join(' ')}
      </Words>
    </Column>
  );
}

/** An assignment's measure before and after. It shows nothing for an assignment that has none. */
export function DidItWorkPanel({ assignmentId }: { assignmentId: string }): ReactElement | null {
  const effect = useRead(performanceApi.effect, { params: { id: assignmentId } }).data;
  if (!effect || effect.state === 'unmeasured') return null;
  return (
    <Panel
      title="Did it work?"
      aside={
        effect.state === 'ready' &&
        effect.assigned && (
          <ExportButton name={['did it work', measureName(effect.measure)]} sheet={() => effectSheet(effect)} />
        )
      }
    >
      <Words tone="soft">{measureName(effect.measure)}</Words>
      {effect.state === 'early' ? (
        <Words>Too early to tell. Before and after show here from {formatDate(effect.readyOn)}.</Words>
      ) : (
        <Outcome effect={effect} />
      )}
    </Panel>
  );
}
