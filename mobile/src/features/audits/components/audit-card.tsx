import type { Audit } from '@branchline/domain/audits/records';
import { ATTENTION_SCORE } from '@branchline/domain/status/causes';
import { formatDate, formatNumber } from '@branchline/domain/core/format';
import { wallClock } from '@branchline/domain/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useUnsynced } from '../use-audits';

export const scoreTone = (score: number | null): 'good' | 'bad' => ((score ?? 0) < ATTENTION_SCORE ? 'bad' : 'good');

export function AuditCard({ audit }: { audit: Audit }): ReactElement {
  const { nameOf, zoneOf } = useBranches();
  const auditor = useColleagues().nameOf(audit.auditorId);
  const unsynced = useUnsynced(audit.id);
  const { time } = wallClock(audit.submittedAt ?? audit.startedAt, zoneOf(audit.branchId));
  return (
    <Panel onPress={() => router.push(`/audits/${audit.id}`)}>
      <Row>
        <Column gap="none" grow>
          <Words variant="heading">{nameOf(audit.branchId)}</Words>
          <Words tone="soft">{audit.templateName}</Words>
          <Words variant="caption" tone="soft">
            {audit.state === 'draft' ? formatDate(audit.date) : time} · {auditor}
          </Words>
        </Column>
        <Column gap="xs" style={styles.state}>
          {audit.state === 'draft' ? (
            <Pill label="Draft" tone="accent" dot />
          ) : (
            <Pill label={`Score ${formatNumber(audit.score, 1)}`} tone={scoreTone(audit.score)} />
          )}
          {unsynced ? <Pill label="Waiting to sync" /> : null}
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'flex-end' } });
