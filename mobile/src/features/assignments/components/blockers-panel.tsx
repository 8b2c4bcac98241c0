import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment, Blocker } from '@branchline/domain/assignments/records';
import { countOf } from '@branchline/domain/core/text';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { queueWrite } from '@/src/lib/queue/writes';
import { ExtendSheet } from './extend-sheet';

const SHOWN_AT_FIRST = 2;

interface BlockersPanelProps {
  assignment: Assignment;
  blockers: Blocker[];
  mayAct: boolean;
}

/** Each reason why branches are stuck, as one problem with one decision. */
export function BlockersPanel({ assignment, blockers, mayAct }: BlockersPanelProps): ReactElement | null {
  const [extending, setExtending] = useState<string[]>();
  const [showAll, setShowAll] = useState(false);
  if (blockers.length === 0) return null;

  async function settle({ reason, taskIds }: Blocker, as: 'excuse' | 'raiseIssues'): Promise<void> {
    const branches = countOf(taskIds.length, 'branch', 'branches');
    const confirmLabel = as === 'excuse' ? `Excuse ${branches}` : `Log ${countOf(taskIds.length, 'issue')}`;
    const outcome = as === 'excuse' ? '' : `Each branch gets an open issue, “${reason}”. `;
    const message = `${outcome}The task leaves their lists and does not count against them.`;
    if (!(await askFirst({ title: `${confirmLabel}?`, message, confirmLabel, danger: false }))) return;
    const input = { params: { id: assignment.id }, body: { taskIds } };
    await queueWrite(assignmentApi[as], input, { label: `${confirmLabel}: ${assignment.title}` });
  }
  const look = { variant: 'secondary', compact: true, grow: true } as const;
  const hidden = showAll ? 0 : blockers.length - SHOWN_AT_FIRST;
  return (
    <Panel tone="bad">
      <Words variant="label" tone="bad" role="heading" aria-level={2}>
        Blocked
      </Words>
      {(showAll ? blockers : blockers.slice(0, SHOWN_AT_FIRST)).map((blocker) => (
        <Column key={blocker.reason}>
          <Row spread top>
            <Words variant="strong">“{blocker.reason}”</Words>
            <Words tone="soft">{countOf(blocker.taskIds.length, 'branch', 'branches').replace(' ', '\u00A0')}</Words>
          </Row>
          {mayAct ? (
            <Row wrap>
              <ActionButton {...look} label="Excuse" onPress={() => settle(blocker, 'excuse')} />
              <ActionButton {...look} label="Extend" onPress={() => setExtending(blocker.taskIds)} />
              <ActionButton {...look} label="Log issues" onPress={() => settle(blocker, 'raiseIssues')} />
            </Row>
          ) : null}
        </Column>
      ))}
      {hidden > 0 ? (
        <ActionButton
          label={`Show ${countOf(hidden, 'more reason')}`}
          variant="link"
          compact
          onPress={() => setShowAll(true)}
        />
      ) : null}
      {extending ? (
        <ExtendSheet assignment={assignment} taskIds={extending} onClose={() => setExtending(undefined)} />
      ) : null}
    </Panel>
  );
}
