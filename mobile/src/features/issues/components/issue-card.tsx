import { formatAge } from '@branchline/domain/core/format';
import type { Issue } from '@branchline/domain/issues/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { space } from '@/src/lib/theme';
import { ISSUE_BADGES, severityBadge } from '../issue-looks';

/** An issue in a list. It opens the issue. */
export function IssueCard({ issue, showBranch }: { issue: Issue; showBranch?: boolean }): ReactElement {
  const { nameOf } = useBranches();
  const age = formatAge(Date.parse(useNow()) - Date.parse(issue.createdAt));
  const severity = severityBadge(issue.severity);
  return (
    <Panel onPress={() => router.push(`/issues/${issue.id}`)} style={styles.card}>
      <Row top>
        <Column grow>
          <Words variant="strong" numberOfLines={2}>
            {issue.title}
          </Words>
        </Column>
        <Pill {...ISSUE_BADGES[issue.state]} dot />
      </Row>
      <Words variant="caption" tone="soft">
        <Words variant="captionStrong" tone={severity.tone}>
          {severity.label}
        </Words>
        {['', showBranch && nameOf(issue.branchId), issue.category, `${age} ago`]
          .filter((part) => typeof part === 'string')
          .join(' · ')}
      </Words>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
