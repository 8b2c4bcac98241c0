import { formatDate } from '@branchline/domain/core/format';
import { daysBetween, localDate, wallClock, type Instant } from '@branchline/domain/core/time';
import { clockApi } from '@branchline/domain/workforce/api';
import { isForgotten, shiftAt } from '@branchline/domain/workforce/clock';
import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Waiting } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { BranchPicker } from '@/src/features/branches/branch-picker';
import { useBranches, useWorkingBranch } from '@/src/features/branches/use-branches';
import { useOwnShifts } from '@/src/features/shifts/use-own-shifts';
import { useRead } from '@/src/lib/api/use-read';
import { NEVER_CLOCKED, withQueuedClocking } from './clock-overlay';
import { ClockButton } from './components/clock-button';
import { CorrectionSheet } from './components/correction-sheet';
import { useClocking } from './use-clocking';

/** "09:00", "Monday 09:00" or, after a week, "1 Jun 09:00". */
function sinceText(since: Instant, now: Instant, timeZone: string): string {
  const { date, time } = wallClock(since, timeZone);
  const days = daysBetween(date, localDate(now, timeZone));
  return days <= 0 ? time : `${formatDate(date, days < 7 ? 'dddd' : 'D MMM')} ${time}`;
}

/** The user's clock: its state and the one button that changes it. */
export function ClockPanel({ tall }: { tall?: boolean }): ReactElement {
  const read = useRead(clockApi.state, undefined, { overlay: withQueuedClocking });
  const { branches, nameOf, zoneOf, read: directory } = useBranches();
  const [working] = useWorkingBranch();
  const [chosen, setChosen] = useState<string>();
  const [correcting, setCorrecting] = useState(false);
  const { settling, problem, punch } = useClocking(read.data?.state);
  const now = useNow();
  const shift = shiftAt(useOwnShifts().shifts, now);
  // With no answer and no network, the clock must still take a tap.
  if ([read, directory].some(({ data, error }) => !data && !error)) return <Waiting />;

  const { state, since, last, shiftEnd } = read.data ?? NEVER_CLOCKED;
  const open = state === 'in' && since && last ? { ...last, at: since } : null;
  const branchId = open?.branchId ?? chosen ?? shift?.branchId ?? working?.id;
  if (!branchId) return <Notice message="You can clock in once you belong to a branch." />;
  const timeZone = zoneOf(branchId);
  const forgotten = open !== null && isForgotten(open.at, now, shiftEnd, timeZone);
  // After a forgotten clock-out the next thing anyone wants is to clock in, and a plain clock-out would count the night.
  const type = open && !forgotten ? 'out' : 'in';
  const look =
    settling && settling === state
      ? { label: `Clocked ${settling}`, icon: Check, tone: 'good' as const }
      : {
          label: `Clock ${type}`,
          icon: type === 'in' ? LogIn : LogOut,
          tone: type === 'in' ? ('accent' as const) : ('neutral' as const),
        };

  return (
    <Panel
      title={open ? `In since ${sinceText(open.at, now, timeZone)}` : 'Not clocked in'}
      aside={
        <Row gap="xs">
          {open?.late ? <Pill label="Late" tone="caution" /> : null}
          <Pill label={open ? 'In' : 'Out'} tone={open ? 'good' : 'neutral'} dot />
        </Row>
      }
    >
      <Words tone="soft">
        {[nameOf(branchId), shift?.branchId === branchId && shift.when].filter(Boolean).join(' · ')}
      </Words>
      <ClockButton {...look} tall={tall} onPress={() => void punch(type, branchId)} />
      {problem ? <Notice tone="bad" message={problem} /> : null}
      {forgotten ? (
        <Notice
          tone="caution"
          message="It looks like you forgot to clock out. Enter when you left, then clock in again."
        >
          <ActionButton label="Correct clock-out" variant="secondary" compact onPress={() => setCorrecting(true)} />
        </Notice>
      ) : null}
      {!open && branches.length > 1 ? <BranchPicker label="Clock in at" value={branchId} onChange={setChosen} /> : null}
      {correcting && last && since ? (
        <CorrectionSheet
          clockIn={{ id: last.id, at: since }}
          shiftEnd={shiftEnd}
          timeZone={timeZone}
          onClose={() => setCorrecting(false)}
        />
      ) : null}
    </Panel>
  );
}
