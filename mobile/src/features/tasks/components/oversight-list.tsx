import { formatNumber } from '@branchline/domain/core/format';
import { OVERSIGHT_VIEWS, taskApi, type OversightView } from '@branchline/domain/tasks/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Segments } from '@/components/ui/segments';
import { useSettled } from '@/hooks/use-settled';
import { useRead } from '@/src/lib/api/use-read';
import { useOverseenTasks } from '../use-tasks';
import { TaskCard } from './task-card';
import { assignTask, WorkLinks } from './work-links';

const VIEWS: Record<OversightView, { label: string; title: string; message: string }> = {
  waiting: {
    label: 'For you',
    title: 'Nothing waits for you',
    message: 'Work to approve, blocked tasks and your own tasks appear here.',
  },
  overdue: {
    label: 'Overdue',
    title: 'Nothing is overdue',
    message: 'Assigned work that misses its time appears here.',
  },
  open: { label: 'Open', title: 'No assigned work is open', message: 'Send a task to one branch or to all of them.' },
};

/** Assigned work across many branches. It opens on the most pressing view that has anything in it. */
export function OversightList({ actions }: { actions: ReactNode }): ReactElement {
  const counts = useRead(taskApi.summary, undefined, { every: 60_000 }).data;
  const [chosen, setChosen] = useState<OversightView>();
  const view = chosen ?? OVERSIGHT_VIEWS.find((each) => counts?.[each] !== 0) ?? 'open';
  const [query, setQuery] = useState('');
  const read = useOverseenTasks(view, useSettled(query.trim()));
  const options = OVERSIGHT_VIEWS.map((value) => ({
    value,
    label: VIEWS[value].label + (counts ? ` · ${formatNumber(counts[value])}` : ''),
  }));
  return (
    <ListPage
      title="Tasks"
      label="All branches"
      actions={actions}
      search={{ label: 'Search by task or branch', value: query, onChange: setQuery }}
      header={
        <>
          {query ? null : <WorkLinks />}
          <Segments options={options} value={view} onChange={setChosen} />
        </>
      }
      read={read}
      items={read.data?.items ?? []}
      keyOf={(task) => task.id}
      renderItem={(task) => <TaskCard task={task} showBranch />}
      empty={{
        ...VIEWS[view],
        icon: CircleCheck,
        action: view === 'open' && { label: 'Assign a task', onPress: () => assignTask() },
      }}
    />
  );
}
