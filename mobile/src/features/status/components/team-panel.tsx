import { wallClock, type Instant } from '@branchline/domain/core/time';
import type { BranchOverview, Presence } from '@branchline/domain/status/records';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Initials } from '@/components/ui/initials';
import { LineItem } from '@/components/ui/line-item';
import { LinkPanel } from '@/components/ui/link-panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import type { Tint } from '@/src/lib/theme';
import { openAtBranch } from '../branch-links';

function stateOf({ shift, inSince }: Presence, now: Instant): { label: string; tone: Tint } {
  if (inSince || !shift) return shift?.late ? { label: 'In, late', tone: 'caution' } : { label: 'In', tone: 'good' };
  if (shift.firstInAt) return { label: 'Out', tone: 'neutral' };
  if (now < shift.start) return { label: 'Later', tone: 'neutral' };
  return { label: now < shift.end ? 'Not in' : 'Missed', tone: 'bad' };
}

/** Who is in, against who is rostered. */
export function TeamPanel({
  overview: { branch, people },
  now,
}: {
  overview: BranchOverview;
  now: Instant;
}): ReactElement {
  const clock = (instant: Instant): string => wallClock(instant, branch.timeZone).time;
  const present = people.filter((person) => person.inSince).length;
  const rostered = people.filter(({ shift }) => shift && shift.start <= now && now < shift.end).length;
  return (
    <LinkPanel title="Who is in" link={{ label: 'Shifts', onPress: () => openAtBranch('/shifts', branch.id) }}>
      <Words tone="soft">
        {people.length > 0 ? `${present} in, ${rostered} rostered now` : 'Nobody is in or rostered today.'}
      </Words>
      {people.map((person) => {
        const { userId, name, shift, inSince } = person;
        const hours = shift ? `${clock(shift.start)}–${clock(shift.end)}` : 'No shift';
        return (
          <LineItem
            key={`${userId} ${shift?.start}`}
            leading={<Initials name={name} diameter={32} />}
            title={name}
            detail={inSince ? `${hours} · in since ${clock(inSince)}` : hours}
            trailing={<Pill {...stateOf(person, now)} />}
          />
        );
      })}
      <ActionButton
        compact
        variant="secondary"
        label="Clock times"
        onPress={() => openAtBranch('/clock/times', branch.id)}
      />
    </LinkPanel>
  );
}
