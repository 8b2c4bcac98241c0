import { formatMoment } from '@branchline/domain/core/format';
import { LIMITS } from '@branchline/domain/core/limits';
import type { TaskEvent, TaskEventKind, TaskWithHistory } from '@branchline/domain/tasks/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '@/components/form/text-box';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Initials } from '@/components/ui/initials';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useRemembered } from '@/src/lib/storage/remembered';
import { color, corner, space } from '@/src/lib/theme';
import { sendComment } from '../task-writes';

const DEEDS: Record<Exclude<TaskEventKind, 'comment'>, string> = {
  seen: 'saw it',
  claimed: 'took it',
  handed: 'handed it to',
  released: 'left it for anyone',
  ticked: 'ticked',
  unticked: 'unticked',
  proof_added: 'added proof',
  proof_removed: 'removed a photo',
  blocked: 'can’t do it',
  unblocked: 'said it can be done now',
  done: 'finished it',
  edited: 'changed it',
  extended: 'gave more time',
  cancelled: 'cancelled it',
  excused: 'excused it',
  reminded: 'sent a reminder',
  approved: 'approved it',
  sent_back: 'sent it back',
  escalated: 'chased it',
};
const LATEST_SHOWN = 4;
const DISC = 28;

function HistoryLine({ event, when }: { event: TaskEvent; when: string }): ReactElement {
  const { nameOf } = useColleagues();
  const { kind, by, note } = event;
  const name = by ? nameOf(by) : 'Branchline';
  if (kind === 'comment') {
    return (
      <Row top>
        <Initials name={name} diameter={DISC} />
        <Column gap="none" grow style={styles.bubble}>
          <Words variant="captionStrong" tone="soft">
            {name} · {when}
          </Words>
          <Words selectable>{note}</Words>
        </Column>
      </Row>
    );
  }
  const detail = kind === 'handed' ? ` ${nameOf(note)}` : note && `: ${note}`;
  return (
    <Row top>
      <View style={styles.dot} />
      <Words variant="caption" tone="soft">
        {name} {DEEDS[kind]}
        {detail} · {when}
      </Words>
    </Row>
  );
}

/** Comments and everything that happened to a task, oldest first. Older routine lines fold away; comments never do. */
export function TaskHistory({ task }: { task: TaskWithHistory }): ReactElement {
  const now = useNow();
  const timeZone = useBranches().zoneOf(task.branchId);
  const [text, setText] = useRemembered<string | undefined>(`draft/comment.${task.id}`, undefined);
  const [unfolded, setUnfolded] = useState(false);
  const { history } = task;
  const shown = history.filter(
    ({ kind }, index) => unfolded || kind === 'comment' || index >= history.length - LATEST_SHOWN,
  );
  const comment = text?.trim();
  return (
    <Panel title="Comments and history">
      {shown.length < history.length ? (
        <ActionButton
          label={`Show ${history.length - shown.length} earlier`}
          variant="link"
          compact
          onPress={() => setUnfolded(true)}
        />
      ) : null}
      {shown.map((event) => (
        <HistoryLine key={event.id} event={event} when={formatMoment(event.at, timeZone, now)} />
      ))}
      <TextBox
        label="Add a comment"
        multiline
        maxLength={LIMITS.longTextLength}
        value={text}
        onChange={setText}
        style={styles.input}
      />
      {comment ? (
        <ActionButton
          label="Send comment"
          variant="soft"
          compact
          onPress={() => sendComment(task, comment).then(() => setText(undefined))}
        />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.input,
    backgroundColor: color.sunken,
  },
  dot: {
    width: 6,
    height: 6,
    marginTop: 5,
    marginHorizontal: (DISC - 6) / 2,
    borderRadius: corner.round,
    backgroundColor: color.lineStrong,
  },
  input: { minHeight: 64 },
});
