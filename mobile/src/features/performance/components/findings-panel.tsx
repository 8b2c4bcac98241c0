import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { formatDate } from '@branchline/domain/core/format';
import type { Finding } from '@branchline/domain/performance/findings';
import { periodName, type Period } from '@branchline/domain/performance/period';
import type { Findings } from '@branchline/domain/performance/records';
import { formatScore } from '@branchline/domain/performance/wording';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Loaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import type { Read } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';
import { color, space } from '@/src/lib/theme';
import { assignToImprove, openRecords, openShifts } from '../actions';

function Actions({ branchId, finding, period }: { branchId: string; finding: Finding; period: Period }): ReactElement {
  const plansShifts = hasRole(useActor(), MANAGERS);
  const [main, other] = [
    { variant: 'soft', compact: true, grow: true },
    { variant: 'secondary', compact: true, grow: true },
  ] as const;
  if (finding.kind === 'understaffedPeak') {
    return (
      <Row wrap>
        {plansShifts ? (
          <ActionButton
            {...main}
            label={`Plan ${formatDate(finding.nextDate)}`}
            onPress={() => openShifts(branchId, finding.nextDate)}
          />
        ) : null}
        <ActionButton
          {...other}
          label="See the hours"
          onPress={() => router.push(`/performance/${branchId}/staffing`)}
        />
      </Row>
    );
  }
  const { measure, title, evidence } = finding;
  return (
    <Row wrap>
      <ActionButton
        {...main}
        label="Assign a task"
        onPress={() => assignToImprove([branchId], measure, `${title}. ${evidence}`)}
      />
      <ActionButton {...other} label="See the records" onPress={() => openRecords(branchId, measure, period)} />
    </Row>
  );
}

/** What to do next, costliest first. */
export function FindingsPanel({ branchId, read }: { branchId: string; read: Read<Findings> }): ReactElement {
  return (
    <Panel title="What to do next" testID="findings">
      <Loaded read={read}>
        {({ items, period }) => (
          <>
            <Words variant="caption" tone="soft">
              From the records of {periodName(period)}
            </Words>
            {items.length === 0 ? <Words>Nothing stands out. A pattern shows here once it has repeated.</Words> : null}
            {items.map((finding, index) => (
              <Column key={finding.title} testID="finding" style={styles.finding}>
                <Column gap="xs">
                  <Words variant="strong">
                    {index + 1}. {finding.title}
                  </Words>
                  <Words tone="soft">
                    {finding.evidence}
                    {finding.cost >= 0.05 ? ` It cost ${formatScore(finding.cost)} points.` : ''}
                  </Words>
                </Column>
                <Actions branchId={branchId} finding={finding} period={period} />
              </Column>
            ))}
          </>
        )}
      </Loaded>
    </Panel>
  );
}

const styles = StyleSheet.create({
  finding: { paddingTop: space.md, paddingBottom: space.xs, borderTopWidth: 1, borderTopColor: color.line },
});
