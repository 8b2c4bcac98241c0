import { assignmentApi } from '@branchline/domain/assignments/api';
import { isMovable, type Warning } from '@branchline/domain/assignments/readiness';
import { distinct } from '@branchline/domain/core/collections';
import { formatDate } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { callApi, isPassing } from '@/src/lib/api/http';
import { flashMessage } from '@/src/lib/feedback';
import { tint } from '@/src/lib/theme';
import type { AssignmentForm } from '../assignment-form';
import { useReadiness } from '../use-readiness';

const WARNING_TEXTS: Record<Warning, string> = {
  pastDue: 'Already past the due time',
  closed: 'Closed at that time',
  onLeave: 'Assignee on leave',
  nobodyRostered: 'Nobody rostered at that time',
  peakHour: 'In a peak hour',
  nobodyToNotify: 'Nobody to notify',
};
const NAMED_IN_A_ROW = 3;
const NAMED_IN_A_SHEET = 500;

const listed = (names: string[], most: number, separator: string): string =>
  names.slice(0, most).join(separator) + (names.length > most ? ` and ${countOf(names.length - most, 'other')}` : '');

interface BranchGroupProps {
  title: string;
  lines: string[];
  /** Buttons that act on this group alone. */
  actions: (close: () => void) => ReactNode;
}

/** A few of its branches in a row, and all of them in a sheet. */
function BranchGroup({ title, lines, actions }: BranchGroupProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <LineItem
        title={`${title} · ${lines.length}`}
        detail={listed(lines, NAMED_IN_A_ROW, ', ')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={title} footer={actions(close)}>
        <Words>{listed(lines, NAMED_IN_A_SHEET, '\n')}</Words>
      </Sheet>
    </>
  );
}

/** Warns about branches where the task would land badly, and mends that in one tap. It never stops the sending. */
export function ReadinessPanel({ form }: { form: AssignmentForm }): ReactElement | null {
  const { readiness, error, question } = useReadiness(form);
  const repeat = useWatch({ control: form.control, name: 'repeat' });
  const { nameOf } = useBranches();
  if (error) {
    const message = isPassing(error) ? 'The branches could not be checked. You can still send.' : error.message;
    return <Notice tone="neutral" message={message} />;
  }
  if (!readiness) return null;
  const { total, warnings, moves } = readiness;

  function leaveOut(branchIds: string[]): void {
    const target = form.getValues('target');
    form.setValue('target', {
      ...target,
      excludeBranchIds: distinct([...(target.excludeBranchIds ?? []), ...branchIds]),
    });
  }
  async function move(moveBranchIds: string[]): Promise<void> {
    if (!question) return;
    const moved = await callApi(assignmentApi.check, { body: { ...question, moveBranchIds } });
    const [only] = total === 1 ? moved.moves : [];
    if (only) form.setValue('due', { date: only.date, time: only.time });
    form.setValue('moves', only ? [] : moved.moves);
    const asked = new Set(moveBranchIds);
    const warned = distinct(moved.warnings.flatMap(({ kind, branchIds }) => (isMovable(kind) ? branchIds : [])));
    const stuck = warned.filter((id) => asked.has(id)).length;
    const where = total === 1 ? '' : ` for ${countOf(stuck, 'branch', 'branches')}`;
    if (stuck > 0) flashMessage(`No better time was found${where}. You can still send.`, 'caution');
  }
  function remedies(chosen: typeof warnings, close?: () => void): ReactElement {
    const all = distinct(chosen.flatMap((warning) => warning.branchIds));
    const movable = distinct(chosen.flatMap(({ kind, branchIds }) => (isMovable(kind) && !repeat ? branchIds : [])));
    const look = { variant: 'secondary', compact: true, grow: true, disabled: !question } as const;
    return (
      <Row wrap>
        {all.length < total ? (
          <ActionButton {...look} label={`Leave out ${all.length}`} onPress={() => (leaveOut(all), close?.())} />
        ) : null}
        {movable.length > 0 ? (
          <ActionButton {...look} label="Move to next open slot" onPress={() => move(movable).then(close)} />
        ) : null}
      </Row>
    );
  }

  return (
    <>
      {warnings.length > 0 ? (
        <Panel tone="caution">
          <Words variant="label" tone="caution">
            {repeat ? 'Before you send: the first day' : 'Before you send'}
          </Words>
          {total === 1 ? (
            <Words>{warnings.map(({ kind }) => WARNING_TEXTS[kind]).join('. ')}.</Words>
          ) : (
            <Column gap="none">
              {warnings.map((warning) => (
                <BranchGroup
                  key={warning.kind}
                  title={WARNING_TEXTS[warning.kind]}
                  lines={warning.branchIds.map(nameOf)}
                  actions={(close) => remedies([warning], close)}
                />
              ))}
            </Column>
          )}
          {remedies(warnings)}
        </Panel>
      ) : (
        <Row>
          <CircleCheck size={18} color={tint.good.ink} />
          <Words tone="good">
            {total === 1 ? 'The branch is' : `All ${total} branches are`} open and staffed then.
          </Words>
        </Row>
      )}
      {moves.length > 0 ? (
        <Panel tone="accent">
          <BranchGroup
            title="Moved to a later time"
            lines={moves.map(({ branchId, date, time }) => `${nameOf(branchId)} ${formatDate(date)} ${time}`)}
            actions={(close) => (
              <ActionButton
                label="Undo the moves"
                variant="secondary"
                onPress={() => (form.setValue('moves', []), close())}
              />
            )}
          />
        </Panel>
      ) : null}
    </>
  );
}
