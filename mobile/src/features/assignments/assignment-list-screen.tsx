import type { assignmentApi } from '@branchline/domain/assignments/api';
import type { QueryOf } from '@branchline/domain/core/endpoint';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { ListPage } from '@/components/layout/list-page';
import { Sheet } from '@/components/layout/sheet';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Segments } from '@/components/ui/segments';
import { useNow } from '@/hooks/use-now';
import { useSettled } from '@/hooks/use-settled';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useActor } from '@/src/lib/session';
import { useRemembered } from '@/src/lib/storage/remembered';
import { AssignmentCard } from './components/assignment-card';
import { useAssignmentList } from './use-assignments';

type Choice<Name extends 'view' | 'sort'> = NonNullable<QueryOf<typeof assignmentApi.list>[Name]>;

const VIEWS: { value: Choice<'view'>; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'mine', label: 'Sent by me' },
  { value: 'repeating', label: 'Repeats' },
];
const SORTS: { value: Choice<'sort'>; label: string }[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'due', label: 'Earliest due' },
  { value: 'title', label: 'Title' },
];
const EMPTY_TITLES: Record<Choice<'view'>, string> = {
  all: 'Assign your first task',
  open: 'Nothing is waiting on the branches',
  mine: 'You have not assigned anything',
  repeating: 'Nothing repeats yet',
};

export function AssignmentListScreen(): ReactElement {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  const [view, setView] = useRemembered<Choice<'view'>>('assignments.view', 'all');
  const [sort, setSort] = useRemembered<Choice<'sort'>>('assignments.sort', 'newest');
  const [query, setQuery] = useState('');
  const [sorting, setSorting] = useState(false);
  const read = useAssignmentList({ branchId, view, sort, q: useSettled(query) || undefined });
  const actor = useActor();
  const colleagues = useColleagues();
  const branches = useBranches();
  const now = useNow();
  const compose = (): void => router.push({ pathname: '/assignments/new', params: { branchId } });
  const sortButton = (
    <GlyphButton
      icon={ArrowUpDown}
      label="Sort"
      variant={sort === 'newest' ? 'plain' : 'active'}
      onPress={() => setSorting(true)}
    />
  );
  return (
    <>
      <ListPage
        title="Assignments"
        label={branchId && branches.nameOf(branchId)}
        actions={<GlyphButton icon={Plus} label="Assign task" variant="primary" onPress={compose} />}
        search={{ label: 'Search assignments', value: query, onChange: setQuery, beside: sortButton }}
        header={<Segments options={VIEWS} value={view} onChange={setView} />}
        read={read}
        items={read.data?.items ?? []}
        keyOf={(assignment) => assignment.id}
        empty={{
          icon: Send,
          title: EMPTY_TITLES[view],
          message: 'Send a task to one branch or to all of them, and see who has done it.',
          action: { label: 'Assign a task', onPress: compose },
        }}
        renderItem={(assignment) => (
          <AssignmentCard
            assignment={assignment}
            senderName={assignment.createdBy === actor.id ? undefined : colleagues.nameOf(assignment.createdBy)}
            now={now}
          />
        )}
      />
      <Sheet open={sorting} onClose={() => setSorting(false)} title="Sort assignments">
        <ChoiceChips
          label="Order"
          options={SORTS}
          value={sort}
          onChange={(chosen) => {
            setSort(chosen);
            setSorting(false);
          }}
        />
      </Sheet>
    </>
  );
}
