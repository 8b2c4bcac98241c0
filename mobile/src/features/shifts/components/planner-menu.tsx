import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { countOf } from '@branchline/domain/core/text';
import { shiftApi } from '@branchline/domain/workforce/api';
import type { WeekCopy } from '@branchline/domain/workforce/records';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { MoreMenu } from '@/components/layout/more-menu';
import { Sheet } from '@/components/layout/sheet';
import { Words } from '@/components/ui/words';
import { flashMessage } from '@/src/lib/feedback';
import { saveWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';

export function PlannerMenu({ branchId, date }: { branchId: string; date: string }): ReactElement {
  const mayPlan = hasRole(useActor(), MANAGERS);
  const [partial, setPartial] = useState<WeekCopy>();

  async function copy(): Promise<void> {
    const message = 'Its shifts are added to the week on screen, and people are told. Any that clash are left out.';
    if (!(await askFirst({ title: 'Copy last week?', message, confirmLabel: 'Copy shifts', danger: false }))) return;
    const outcome = await saveWrite(
      shiftApi.copyWeek,
      { params: { id: branchId, date } },
      { label: 'Copy last week’s shifts' },
    );
    if (outcome.state === 'queued') return;
    const { copied, skipped } = outcome.result;
    if (skipped.length > 0) setPartial(outcome.result);
    else if (copied > 0) flashMessage(`${countOf(copied, 'shift')} copied`);
    else flashMessage('Last week has no shifts left to copy', 'neutral');
  }

  return (
    <>
      <MoreMenu
        title="Shifts"
        actions={[
          mayPlan && { label: 'Copy last week', icon: Copy, onPress: copy },
          {
            label: 'Clocked times',
            icon: Timer,
            onPress: () => router.push({ pathname: '/clock/times', params: { branchId, date } }),
          },
          { label: 'My shifts', icon: CalendarDays, onPress: () => router.push('/shifts/mine') },
        ]}
      />
      {partial ? (
        <Sheet
          open
          onClose={() => setPartial(undefined)}
          title={`${countOf(partial.copied, 'shift')} copied, ${partial.skipped.length} left out`}
        >
          {partial.skipped.map((reason, index) => (
            <Words key={index} tone="soft">
              {reason}
            </Words>
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
