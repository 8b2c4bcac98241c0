import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { branchApi } from '@branchline/domain/branches/api';
import { formatClosureDates, weekLines } from '@branchline/domain/branches/hours-text';
import type { Branch, Closure } from '@branchline/domain/branches/records';
import type { BranchOverview } from '@branchline/domain/status/records';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { GlyphButton } from '@/components/ui/glyph-button';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { saveWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';

function RemoveClosureSheet({
  branch,
  closure,
  onClose,
}: {
  branch: Branch;
  closure: Closure;
  onClose: () => void;
}): ReactElement {
  const hasOthers = useBranches().branches.length > 1;
  const dates = formatClosureDates(closure);
  async function remove(all: boolean): Promise<void> {
    const target = all ? { all } : { branchIds: [branch.id] };
    await saveWrite(
      branchApi.removeClosure,
      { params: { id: closure.id }, body: { target } },
      { label: `Remove closure: ${dates}` },
    );
    onClose();
  }
  return (
    <Sheet open onClose={onClose} title="Remove this closure?">
      <Words tone="soft">The usual hours will apply on {dates}.</Words>
      <ActionButton variant="danger" label="Remove at this branch" onPress={() => remove(false)} />
      {hasOthers ? (
        <ActionButton variant="danger" label="Remove wherever it was added" onPress={() => remove(true)} />
      ) : null}
    </Sheet>
  );
}

export function AboutPanel({ overview: { branch, manager, today } }: { overview: BranchOverview }): ReactElement {
  const mayClose = hasRole(useActor(), MANAGERS) && !branch.archived;
  const [removing, setRemoving] = useState<Closure>();
  const closures = branch.closures
    .filter((closure) => closure.to >= today)
    .sort((a, b) => a.from.localeCompare(b.from));
  const labels = [branch.code, branch.region, ...branch.tags].filter(Boolean).join(' · ');
  const hours = branch.hours && weekLines(branch.hours).map(({ days, text }) => `${days}  ${text}`);
  return (
    <Panel title="About">
      <LineItem
        icon={MapPin}
        title={branch.addressText || 'No address'}
        detail={branch.timeZone.replaceAll('_', ' ')}
      />
      <LineItem
        icon={UserRound}
        title={manager?.name ?? 'No manager yet'}
        detail={manager ? 'Manager' : undefined}
        onPress={manager ? () => router.push(`/people/${manager.id}`) : undefined}
      />
      <LineItem icon={Clock} title="Opening hours" detail={hours?.join('\n') ?? 'None set, so it is always open'} />
      {closures.map((closure) => (
        <LineItem
          key={closure.id}
          icon={CalendarOff}
          title={`Closed ${formatClosureDates(closure)}`}
          detail={closure.note}
          trailing={
            mayClose ? <GlyphButton icon={X} label="Remove closure" onPress={() => setRemoving(closure)} /> : null
          }
        />
      ))}
      {labels ? <LineItem icon={Tag} title={labels} /> : null}
      {removing ? (
        <RemoveClosureSheet branch={branch} closure={removing} onClose={() => setRemoving(undefined)} />
      ) : null}
    </Panel>
  );
}
