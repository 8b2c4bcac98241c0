import { sumOf } from '@branchline/domain/core/collections';
import { formatDate, NO_VALUE } from '@branchline/domain/core/format';
import { wallClock, type Instant } from '@branchline/domain/core/time';
import type { Stint } from '@branchline/domain/workforce/records';
import { formatWorked, stintNote } from '@branchline/domain/workforce/stints';
import type { ReactElement } from 'react';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useColleagues } from '@/src/features/people/use-colleagues';

interface PersonTimesProps {
  name: string;
  stints: Stint[];
  timeZone: string;
  /** Left out for those who only read. */
  onCorrect?: (clockIn: { id: string; at: Instant }) => void;
}

function timeOf(instant: Instant | null, { date }: Stint, timeZone: string): string {
  if (!instant) return '…';
  const wall = wallClock(instant, timeZone);
  return wall.date === date ? wall.time : `${formatDate(wall.date, 'ddd')} ${wall.time}`;
}

export function PersonTimes({ name, stints, timeZone, onCorrect }: PersonTimesProps): ReactElement {
  const { nameOf } = useColleagues();
  const counted = stints.some((stint) => stint.minutes !== null);
  const total = counted ? formatWorked(sumOf(stints, (stint) => stint.minutes ?? 0)) : NO_VALUE;
  return (
    <Panel
      title={name}
      aside={
        <Words variant="strong" tone="soft" style={{ flexShrink: 0 }}>
          {total}
        </Words>
      }
    >
      {stints.map((stint) => {
        const { id, inAt, outAt, forgotten, correctedBy } = stint;
        const correct = onCorrect && inAt && (forgotten || !outAt) ? () => onCorrect({ id, at: inAt }) : undefined;
        return (
          <LineItem
            key={id}
            title={`${formatDate(stint.date, 'ddd D')} · ${timeOf(inAt, stint, timeZone)}–${timeOf(outAt, stint, timeZone)}`}
            detail={[
              stintNote(stint) ?? formatWorked(stint.minutes),
              correctedBy && `corrected by ${nameOf(correctedBy)}`,
            ]
              .filter(Boolean)
              .join(' · ')}
            tone={forgotten ? 'caution' : undefined}
            trailing={stint.late ? <Pill label="Late" tone="caution" /> : null}
            onPress={correct}
          />
        );
      })}
    </Panel>
  );
}
