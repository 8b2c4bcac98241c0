import { formatAge, formatDate, formatDay, formatNumber, formatPercent } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import type { Instant } from '@branchline/domain/core/time';
import { ATTENTION_SCORE, formatAuditScore } from '@branchline/domain/status/causes';
import type { BranchOverview } from '@branchline/domain/status/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { LinkPanel } from '@/components/ui/link-panel';
import { Meter } from '@/components/ui/meter';
import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { ISSUE_BADGES, severityBadge } from '@/src/features/issues/issue-looks';
import { HourBars } from '@/src/features/traffic/components/hour-bars';
import { size, space, tint } from '@/src/lib/theme';
import { openAtBranch } from '../branch-links';
import { againstUsual } from '../row-words';

type Props = { overview: BranchOverview };

const BAR_HEIGHT = 48;

function Headline({ value, detail }: { value: string; detail?: string }): ReactElement {
  return (
    <Words tone="soft">
      <Words variant="title">{value}</Words>
      {detail ? `  ${detail}` : ''}
    </Words>
  );
}

export function PlanPanel({ overview: { row, plan } }: Props): ReactElement {
  const overdue = row.overdueTasks > 0 ? `, ${formatNumber(row.overdueTasks)} overdue` : '';
  return (
    <LinkPanel title="Today’s plan" link={{ label: 'See plan', onPress: () => openAtBranch('/plan', row.id) }}>
      {row.planPercent === null ? (
        <Words tone="soft">No tasks today.</Words>
      ) : (
        <>
          <Headline value={formatPercent(row.planPercent)} detail={`${plan.done} of ${plan.total} done${overdue}`} />
          <Meter percent={row.planPercent} label="Plan progress" tone={row.planPercent === 100 ? 'good' : 'accent'} />
        </>
      )}
    </LinkPanel>
  );
}

export function IssuesPanel({ overview: { row, issues }, now }: Props & { now: Instant }): ReactElement {
  const title = row.openIssues > 0 ? countOf(row.openIssues, 'open issue') : 'Open issues';
  return (
    <LinkPanel title={title} link={{ label: 'All issues', onPress: () => openAtBranch('/issues', row.id) }}>
      {row.openIssues === 0 ? <Words tone="soft">Nothing is open.</Words> : null}
      {issues.map(({ id, title: name, severity, state, createdAt }) => (
        <LineItem
          key={id}
          title={name}
          detail={`${ISSUE_BADGES[state].label} · ${formatAge(Date.parse(now) - Date.parse(createdAt))} old`}
          trailing={<Pill {...severityBadge(severity)} />}
          onPress={() => router.push(`/issues/${id}`)}
        />
      ))}
    </LinkPanel>
  );
}

export function AuditPanel({ overview: { row, audits, today } }: Props): ReactElement {
  const [latest, previous] = audits;
  const change = latest && previous ? Number((latest.score - previous.score).toFixed(1)) : undefined;
  const trend = change
    ? `${change > 0 ? 'up' : 'down'} ${Math.abs(change)} on the one before`
    : previous && 'same as the one before';
  return (
    <LinkPanel title="Latest audit" link={{ label: 'All audits', onPress: () => openAtBranch('/audits', row.id) }}>
      {latest ? (
        <>
          <Headline value={formatAuditScore(latest.score)} detail={trend} />
          <LineItem
            title={latest.templateName}
            detail={formatDay(latest.date, today)}
            onPress={() => router.push(`/audits/${latest.id}`)}
          />
        </>
      ) : (
        <Words tone="soft">No audit yet.</Words>
      )}
      {previous ? (
        <Row gap="xs">
          {[...audits].reverse().map(({ id, score, date }) => (
            <Tappable
              key={id}
              aria-label={`Audit of ${formatDate(date)}: ${formatAuditScore(score)}`}
              onPress={() => router.push(`/audits/${id}`)}
              style={styles.audit}
            >
              <Words variant="captionStrong" tone={score < ATTENTION_SCORE ? 'bad' : 'soft'}>
                {formatAuditScore(score)}
              </Words>
              <View
                style={[
                  styles.bar,
                  {
                    height: 2 + (BAR_HEIGHT * score) / 100,
                    backgroundColor:
                      tint[score < ATTENTION_SCORE ? 'bad' : 'accent'][id === latest?.id ? 'ink' : 'edge'],
                  },
                ]}
              />
              <Words variant="caption" tone="soft" numberOfLines={1}>
                {formatDate(date, 'D MMM')}
              </Words>
            </Tappable>
          ))}
        </Row>
      ) : null}
    </LinkPanel>
  );
}

export function VisitorsPanel({ overview: { row, traffic } }: Props): ReactElement {
  const hasCounts = [...traffic.today, ...traffic.usual].some((count) => count !== null);
  return (
    <LinkPanel title="Visitors today" link={{ label: 'Traffic', onPress: () => openAtBranch('/traffic', row.id) }}>
      {hasCounts ? (
        <>
          <Headline value={formatNumber(row.visitorsToday)} detail={againstUsual(row)?.concat(' by now')} />
          <HourBars hours={traffic.today} usual={traffic.usual} label="Visitors by hour today" />
        </>
      ) : (
        <Words tone="soft">No counts yet.</Words>
      )}
    </LinkPanel>
  );
}

const styles = StyleSheet.create({
  audit: { flex: 1, alignSelf: 'flex-end', alignItems: 'center', gap: 2, maxWidth: 2 * size.tap, minHeight: size.tap },
  bar: { width: space.xl, borderRadius: space.xs },
});
