import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Segments } from '@/components/ui/segments';
import { useSettled } from '@/hooks/use-settled';
import { BranchSwitch } from '@/src/features/branches/branch-switch';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRemembered } from '@/src/lib/storage/remembered';
import { IssueCard } from './components/issue-card';
import { ANY_ISSUE, IssueFilters } from './components/issue-filters';
import { useIssues } from './use-issues';

const VIEWS = [
  { value: 'unresolved', label: 'Unresolved' },
  { value: 'in_progress', label: 'In progress' },
  { value: 'resolved', label: 'Resolved' },
] as const;

export function IssueListScreen(): ReactElement {
  const { branchId = '' } = useLocalSearchParams<{ branchId?: string }>();
  const { branches, nameOf } = useBranches();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('unresolved');
  const [choices, setChoices] = useRemembered('issues.filters', ANY_ISSUE);
  const [query, setQuery] = useState('');
  const read = useIssues({
    ...(view === 'unresolved' ? { unresolved: true } : { state: view }),
    branchId: branchId || undefined,
    severity: choices.severity || undefined,
    category: choices.category || undefined,
    q: useSettled(query.trim()) || undefined,
  });
  const logIssue = (): void => router.push(branchId ? `/issues/new?branchId=${branchId}` : '/issues/new');
  const hasSeveral = branches.length > 1;
  return (
    <ListPage
      title="Issues"
      label={branchId ? nameOf(branchId) : undefined}
      actions={
        <>
          {hasSeveral ? (
            <BranchSwitch value={branchId} offerAll onChange={(id) => router.setParams({ branchId: id })} />
          ) : null}
          <GlyphButton icon={Plus} label="Log issue" variant="primary" onPress={logIssue} />
        </>
      }
      search={{
        label: 'Search issues',
        value: query,
        onChange: setQuery,
        beside: <IssueFilters value={choices} onChange={setChoices} />,
      }}
      header={<Segments options={VIEWS} value={view} onChange={setView} />}
      read={read}
      items={read.data?.items ?? []}
      keyOf={(issue) => issue.id}
      renderItem={(issue) => <IssueCard issue={issue} showBranch={hasSeveral && !branchId} />}
      empty={
        choices.severity || choices.category
          ? {
              icon: SearchX,
              title: 'No issue fits these filters',
              action: { label: 'Clear filters', onPress: () => setChoices(ANY_ISSUE) },
            }
          : {
              icon: CircleCheck,
              title: 'No issues here',
              message: 'When something goes wrong, log it and follow it until it is fixed.',
              action: { label: 'Log an issue', onPress: logIssue },
            }
      }
    />
  );
}
