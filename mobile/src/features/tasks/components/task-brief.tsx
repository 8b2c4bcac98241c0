import { formatMoment } from '@branchline/domain/core/format';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { isOpen } from '@branchline/domain/tasks/state';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useActor } from '@/src/lib/session';
import { describeLateness, describeWhen, taskBadge } from '../task-looks';
import { takeTask } from '../task-writes';

/** What is asked, by when, and of whom. */
export function TaskBrief({ task }: { task: StoredTask }): ReactElement {
  const actor = useActor();
  const now = useNow();
  const timeZone = useBranches().zoneOf(task.branchId);
  const { nameOf } = useColleagues();
  const who = (id: string | null): string => (id === actor.id ? 'you' : nameOf(id));
  const open = isOpen(task);
  const late = open && task.dueAt < now;
  const mayTake = open && !task.assigneeId && actor.branchIds.includes(task.branchId);
  const owner = task.assigneeId ? `For ${who(task.assigneeId)}` : 'For anyone at the branch';
  return (
    <Panel>
      <Row wrap>
        <Pill {...taskBadge(task, now)} dot />
        {task.priority === 'high' ? <Pill label="High priority" tone="bad" /> : null}
        {open && task.approvalRequired ? <Pill label="Needs approval" /> : null}
      </Row>
      <Words variant="title" role="heading" aria-level={2}>
        {task.title}
      </Words>
      {task.description && task.description !== task.title ? <Words selectable>{task.description}</Words> : null}
      {task.referenceKeys.length > 0 ? <PhotoStrip keys={task.referenceKeys} /> : null}
      <Column gap="none">
        <LineItem
          icon={Clock}
          tone={late ? 'bad' : undefined}
          title={describeWhen(task, timeZone, now) + (late ? ` · ${describeLateness(task, now)}` : '')}
          detail={task.createdBy ? `From ${who(task.createdBy)}` : 'From the daily schedule'}
        />
        <LineItem
          icon={task.assigneeId || task.doneBy ? User : Users}
          title={task.doneAt ? `Done by ${who(task.doneBy)}` : owner}
          detail={task.doneAt ? formatMoment(task.doneAt, timeZone, now) : undefined}
          trailing={
            mayTake ? <ActionButton label="Take it" variant="soft" compact onPress={() => takeTask(task)} /> : null
          }
        />
      </Column>
    </Panel>
  );
}
