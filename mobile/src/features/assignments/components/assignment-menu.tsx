import { assignmentApi } from '@branchline/domain/assignments/api';
import type { CountedAssignment } from '@branchline/domain/assignments/records';
import { isWaiting, mayManage } from '@branchline/domain/assignments/rules';
import { unfinishedOf } from '@branchline/domain/assignments/stages';
import type { CalendarDate } from '@branchline/domain/core/time';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { MoreMenu } from '@/components/layout/more-menu';
import { exportCsv } from '@/src/lib/export-csv';
import { queueWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';
import { reusableFields } from '../assignment-form';
import { composeAssignment } from '../compose';
import { AddBranchesSheet } from './add-branches-sheet';
import { ExtendSheet } from './extend-sheet';

interface AssignmentMenuProps {
  assignment: CountedAssignment;
  /** The day of a repeat that is on the screen. */
  date?: CalendarDate;
}

export function AssignmentMenu({ assignment, date }: AssignmentMenuProps): ReactElement {
  const { id, title, repeat, paused, counts } = assignment;
  const [sheet, setSheet] = useState<'extend' | 'branches'>();
  const close = (): void => setSheet(undefined);
  const mayChange = mayManage(useActor(), assignment) && !assignment.cancelledAt;
  const waiting = isWaiting(assignment);
  const unfinished = unfinishedOf(counts) > 0;
  const params = { id };

  const edit = (verb: string, body: { paused: boolean } | { sendAt: string }) =>
    queueWrite(assignmentApi.edit, { params, body }, { label: `${verb}: ${title}` });
  async function cancel(): Promise<void> {
    const message = `Unfinished tasks are withdrawn and their branches are told. Finished work is kept.${repeat ? ' It stops repeating.' : ''}`;
    if (!(await askFirst({ title: 'Cancel this assignment?', message, confirmLabel: 'Cancel assignment' }))) return;
    await queueWrite(assignmentApi.cancel, { params }, { label: `Cancel: ${title}` });
  }

  return (
    <>
      <MoreMenu
        title="Assignment"
        actions={[
          mayChange &&
            waiting && {
              label: 'Send now',
              icon: Send,
              onPress: () => edit('Send now', { sendAt: new Date().toISOString() }),
            },
          mayChange && { label: 'Edit', icon: Pencil, onPress: () => router.push(`/assignments/${id}/edit`) },
          mayChange &&
            !repeat &&
            unfinished && { label: 'Give more time', icon: CalendarPlus, onPress: () => setSheet('extend') },
          mayChange && { label: 'Add branches', icon: Store, onPress: () => setSheet('branches') },
          mayChange &&
            repeat !== null && {
              label: paused ? 'Resume repeat' : 'Pause repeat',
              icon: paused ? Play : Pause,
              onPress: () => edit(paused ? 'Resume' : 'Pause', { paused: !paused }),
            },
          { label: 'Duplicate', icon: Copy, onPress: () => composeAssignment(reusableFields(assignment)) },
          counts.total > 0 && {
            label: 'Export results',
            detail: 'A spreadsheet with a row for each branch',
            icon: Download,
            onPress: () => exportCsv('assignment-results.csv', assignmentApi.results, { params, query: { date } }),
          },
          mayChange &&
            (unfinished || repeat !== null || !assignment.sentAt) && {
              label: 'Cancel assignment',
              icon: Ban,
              danger: true,
              onPress: cancel,
            },
        ]}
      />
      {sheet === 'extend' ? <ExtendSheet assignment={assignment} onClose={close} /> : null}
      {sheet === 'branches' ? <AddBranchesSheet assignment={assignment} onClose={close} /> : null}
    </>
  );
}
