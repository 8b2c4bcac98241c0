import { mayManage } from '@branchline/domain/assignments/rules';
import { isDoer, mayCancel, mayHandOver, mayReword } from '@branchline/domain/tasks/editing';
import type { StoredTask, TaskWithHistory } from '@branchline/domain/tasks/records';
import { isOpen, lacksProof, liveSteps } from '@branchline/domain/tasks/state';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { MoreMenu } from '@/components/layout/more-menu';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { NotLoaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { ReviewActions } from '@/src/features/assignments/components/review-actions';
import { useBranches } from '@/src/features/branches/use-branches';
import { flashError } from '@/src/lib/feedback';
import { useActor } from '@/src/lib/session';
import { BlockedSheet } from './components/blocked-sheet';
import { HandOverSheet } from './components/hand-over-sheet';
import { ProofPanel } from './components/proof-panel';
import { StepList } from './components/step-list';
import { TaskBrief } from './components/task-brief';
import { TaskFormSheet } from './components/task-form-sheet';
import { TaskHistory } from './components/task-history';
import { TaskNotice } from './components/task-notices';
import { callOffTask, markDone, markSeen } from './task-writes';
import { useTask } from './use-tasks';

/** Tells the sender, once, that someone at the branch has opened their task. */
function useSeenMark(task: StoredTask): void {
  const actor = useActor();
  const sent = useRef(false);
  useEffect(() => {
    if (sent.current || task.seenAt || task.templateId || !isOpen(task) || !isDoer(actor, task)) return;
    sent.current = true;
    markSeen(task).catch(flashError);
  }, [actor, task]);
}

/** The last thing between a task and done. While there are steps to tick, ticking them is the action. */
function Finish({ task }: { task: StoredTask }): ReactElement {
  if (lacksProof(task)) return <Notice tone="caution" message="Add a photo as proof to finish." />;
  return <ActionButton label="Done" icon={Check} onPress={() => markDone(task)} />;
}

async function confirmCancel(task: StoredTask): Promise<void> {
  const message = 'The branch is told, and the task no longer counts.';
  if (await askFirst({ title: 'Cancel this task?', message, confirmLabel: 'Cancel task' })) await callOffTask(task);
}

function TaskPage({ task }: { task: TaskWithHistory }): ReactElement {
  const actor = useActor();
  const { nameOf } = useBranches();
  const [sheet, setSheet] = useState<'hand' | 'blocked' | 'edit'>();
  const close = (): void => setSheet(undefined);
  useSeenMark(task);
  const open = isOpen(task);
  const steps = liveSteps(task);
  const ticked = steps.filter((step) => step.done).length;
  const track = (): void => router.push(`/assignments/${task.assignmentId}`);
  const menu = [
    task.assignmentId !== null &&
      mayManage(actor, task) && { label: 'Track the assignment', icon: ChartNoAxesColumn, onPress: track },
    open && mayReword(actor, task) && { label: 'Edit task', icon: Pencil, onPress: () => setSheet('edit') },
    open &&
      mayCancel(actor, task) && { label: 'Cancel task', icon: Ban, danger: true, onPress: () => confirmCancel(task) },
  ];
  const awaitsMe = task.approval === 'pending' && mayManage(actor, task);
  const footer = open ? ticked === steps.length && <Finish task={task} /> : awaitsMe && <ReviewActions task={task} />;
  return (
    <Page title="Task" label={nameOf(task.branchId)} actions={<MoreMenu title="Task" actions={menu} />} footer={footer}>
      <TaskNotice task={task} />
      <TaskBrief task={task} />
      {steps.length > 0 ? (
        <Panel title="Steps" aside={<Words tone="soft">{`${ticked} of ${steps.length}`}</Words>}>
          <StepList task={task} />
        </Panel>
      ) : null}
      <ProofPanel task={task} />
      {open ? (
        <Row wrap>
          {mayHandOver(actor, task) ? (
            <ActionButton
              label="Hand over"
              icon={UserRoundPlus}
              variant="secondary"
              compact
              grow
              onPress={() => setSheet('hand')}
            />
          ) : null}
          {task.blockedReason ? null : (
            <ActionButton
              label="Can’t do this"
              icon={Hand}
              variant="secondary"
              compact
              grow
              onPress={() => setSheet('blocked')}
            />
          )}
        </Row>
      ) : null}
      {awaitsMe ? null : <ReviewActions task={task} />}
      <TaskHistory task={task} />
      {sheet === 'hand' ? <HandOverSheet task={task} onClose={close} /> : null}
      {sheet === 'blocked' ? <BlockedSheet task={task} onClose={close} /> : null}
      {sheet === 'edit' ? <TaskFormSheet subject={task} onClose={close} /> : null}
    </Page>
  );
}

export function TaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useTask(id);
  if (read.data) return <TaskPage key={id} task={read.data} />;
  return (
    <Page title="Task">
      <NotLoaded read={read} />
    </Page>
  );
}
