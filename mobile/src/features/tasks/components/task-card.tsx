import { countOf } from '@branchline/domain/core/text';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { isOpen, lacksProof, liveSteps } from '@branchline/domain/tasks/state';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useActor } from '@/src/lib/session';
import { space, tint, type Tint } from '@/src/lib/theme';
import { describeLateness, describeWhen, taskBadge } from '../task-looks';

export const openTask = ({ id }: { id: string }): void => router.push(`/tasks/${id}`);

function Fact({ icon: Icon, text, tone = 'neutral' }: { icon: LucideIcon; text: string; tone?: Tint }): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon size={14} color={tint[tone].ink} />
      <Words variant={tone === 'neutral' ? 'caption' : 'captionStrong'} tone={tone} numberOfLines={1}>
        {text}
      </Words>
    </Row>
  );
}

/** Whose task it is, and what finishing it takes. */
function Facts({ task }: { task: StoredTask }): ReactElement {
  const me = useActor().id;
  const { nameOf } = useColleagues();
  const steps = liveSteps(task);
  const ticked = steps.filter((step) => step.done).length;
  const owner = task.doneBy ?? task.assigneeId;
  const open = isOpen(task);
  return (
    <Row wrap style={styles.facts}>
      {owner === me ? <Fact icon={User} text="You" tone="accent" /> : null}
      {owner && owner !== me ? <Fact icon={User} text={nameOf(owner)} /> : null}
      {owner ? null : <Fact icon={Users} text="Anyone" />}
      {open && steps.length > 0 ? (
        <Fact icon={ListChecks} text={`${ticked} of ${countOf(steps.length, 'step')}`} />
      ) : null}
      {open && lacksProof(task) ? <Fact icon={Camera} text="Photo needed" /> : null}
      {open && task.redoOfId ? <Fact icon={Undo2} text="Redo" tone="caution" /> : null}
      {open && task.priority === 'high' ? <Fact icon={Flag} text="High priority" tone="bad" /> : null}
    </Row>
  );
}

interface TaskCardProps {
  task: StoredTask;
  showBranch?: boolean;
  /** Only the title, the time and the state. */
  compact?: boolean;
}

/** A task's title, time and state, for a card or a row. */
export function TaskSummary({ task, showBranch, compact }: TaskCardProps): ReactElement {
  const now = useNow();
  const { nameOf, zoneOf } = useBranches();
  const late = isOpen(task) && task.dueAt < now;
  const line = [showBranch && nameOf(task.branchId), describeWhen(task, zoneOf(task.branchId), now)];
  return (
    <>
      <Column gap="none">
        <Row top>
          <Column grow>
            <Words variant="strong" numberOfLines={2}>
              {task.title}
            </Words>
          </Column>
          <Pill {...taskBadge(task, now)} dot />
        </Row>
        <Words variant="caption" tone={late ? 'bad' : 'soft'}>
          {[...line, late && describeLateness(task, now)].filter(Boolean).join(' · ')}
        </Words>
      </Column>
      {!compact && isOpen(task) && task.blockedReason ? (
        <Words variant="caption" tone="caution" numberOfLines={2}>
          “{task.blockedReason}”
        </Words>
      ) : null}
      {compact ? null : <Facts task={task} />}
    </>
  );
}

/** A task in a list. It opens the task. */
export function TaskCard(props: TaskCardProps): ReactElement {
  return (
    <Panel onPress={() => openTask(props.task)} style={styles.card}>
      <TaskSummary {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  facts: { columnGap: space.md, rowGap: space.xs },
  fact: { maxWidth: '100%' },
});
