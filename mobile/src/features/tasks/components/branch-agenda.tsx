import { hasRole, LEADS } from '@branchline/domain/accounts/roles';
import { foldText, searchFor } from '@branchline/domain/core/text';
import { localDate } from '@branchline/domain/core/time';
import { agendaGroup } from '@branchline/domain/tasks/agenda';
import type { PlanTask } from '@branchline/domain/tasks/records';
import { isOpen } from '@branchline/domain/tasks/state';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GroupLabel } from '@/components/ui/group-label';
import { Segments } from '@/components/ui/segments';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';
import { useRemembered } from '@/src/lib/storage/remembered';
import { agendaRows, isForMe } from '../agenda-rows';
import { useAgenda, useMyTasks } from '../use-tasks';
import { ListOptions, useListChoices } from './list-options';
import { PlanProgress } from './plan-progress';
import { TaskCard } from './task-card';
import { assignTask, openPlan, WorkLinks } from './work-links';

/** What there is to do at one branch: overdue, today and upcoming. */
export function BranchAgenda({ branchId, actions }: { branchId: string; actions: ReactNode }): ReactElement {
  const actor = useActor();
  const now = useNow();
  const isLead = hasRole(actor, LEADS);
  const { nameOf, zoneOf } = useBranches();
  const agenda = useAgenda(branchId, now);
  const elsewhere = (useMyTasks().data?.items ?? []).filter((task) => task.branchId !== branchId);
  const [{ order, layout, showDone }] = useListChoices();
  const [whose, setWhose] = useRemembered<'mine' | 'all'>('tasks.whose', isLead ? 'all' : 'mine');
  const [query, setQuery] = useState('');

  const here = agenda.data?.tasks ?? [];
  const lists = { all: here, mine: [...here.filter((task) => isForMe(task, actor.id)), ...elsewhere] };
  const openIn = (tasks: PlanTask[]): string =>
    agenda.data
      ? ` · ${tasks.filter((task) => isOpen(task) && agendaGroup(task, zoneOf(task.branchId), now)).length}`
      : '';
  const matches = searchFor(query);
  const shown = lists[whose].filter(
    (task) => (showDone || !task.doneAt) && matches(foldText(`${task.title} ${task.description}`)),
  );
  const today = localDate(now, zoneOf(branchId));

  return (
    <ListPage
      title="Tasks"
      label={nameOf(branchId)}
      actions={actions}
      search={{ label: 'Search tasks', value: query, onChange: setQuery, beside: <ListOptions /> }}
      header={
        <>
          {isLead && !query ? <WorkLinks branchId={branchId} /> : null}
          {agenda.data && !query ? (
            <PlanProgress
              title="Today’s plan"
              tasks={here.filter((task) => task.date === today)}
              onPress={() => openPlan(branchId)}
            />
          ) : null}
          <Segments
            options={[
              { value: 'mine', label: `Mine${openIn(lists.mine)}` },
              { value: 'all', label: `Everyone’s${openIn(lists.all)}` },
            ]}
            value={whose}
            onChange={setWhose}
          />
        </>
      }
      read={agenda}
      items={agendaRows(shown, zoneOf, now, order)}
      keyOf={(row) => row.id}
      listProps={{ getItemType: (row) => ('heading' in row ? 'heading' : 'task') }}
      renderItem={(row) =>
        'heading' in row ? (
          <GroupLabel text={row.heading} />
        ) : (
          <TaskCard task={row} compact={layout === 'compact'} showBranch={row.branchId !== branchId} />
        )
      }
      empty={{
        icon: CircleCheck,
        title: whose === 'mine' ? 'Nothing for you to do' : 'Nothing to do here',
        message: 'Scheduled and assigned tasks appear here as soon as there are any.',
        action: isLead && { label: 'Assign a task', onPress: () => assignTask(branchId) },
      }}
    />
  );
}
