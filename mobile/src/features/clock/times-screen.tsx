import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { groupBy } from '@branchline/domain/core/collections';
import { compareNames } from '@branchline/domain/core/text';
import { mondayOf, type Instant } from '@branchline/domain/core/time';
import { clockApi } from '@branchline/domain/workforce/api';
import Download from 'lucide-react-native/icons/download';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { PeriodStepper } from '@/components/form/period-stepper';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { ChangeBranch, ForBranchDay, showDate, type BranchDay } from '@/src/features/branches/branch-day';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useRead } from '@/src/lib/api/use-read';
import { exportCsv } from '@/src/lib/export-csv';
import { useActor } from '@/src/lib/session';
import { CorrectionSheet } from './components/correction-sheet';
import { PersonTimes } from './components/person-times';

function TimesPage({ branch, date, today }: BranchDay): ReactElement {
  const actor = useActor();
  const { nameOf } = useColleagues();
  const params = { id: branch.id, date: mondayOf(date) };
  const read = useRead(clockApi.times, { params }, { branchId: branch.id });
  const [correcting, setCorrecting] = useState<{ id: string; at: Instant }>();
  const people = [...groupBy(read.data?.items ?? [], (stint) => stint.userId)]
    .map(([id, stints]) => ({ id, name: nameOf(id), stints }))
    .sort((a, b) => compareNames(a.name, b.name));
  const download = (): void => void exportCsv(`times-${params.date}.csv`, clockApi.timesCsv, { params });
  return (
    <>
      <ListPage
        title="Times"
        label={branch.name}
        actions={
          <>
            <ChangeBranch branchId={branch.id} />
            <GlyphButton icon={Download} label="Export CSV" disabled={people.length === 0} onPress={download} />
          </>
        }
        header={<PeriodStepper unit="week" date={date} today={today} untilToday onChange={showDate} />}
        read={read}
        items={people}
        keyOf={(person) => person.id}
        renderItem={({ id, name, stints }) => (
          <PersonTimes
            name={name}
            stints={stints}
            timeZone={branch.timeZone}
            onCorrect={id === actor.id || hasRole(actor, MANAGERS) ? setCorrecting : undefined}
          />
        )}
        empty={{ icon: Timer, title: 'No times in this week', message: 'They appear here after clocking in.' }}
      />
      {correcting ? (
        <CorrectionSheet clockIn={correcting} timeZone={branch.timeZone} onClose={() => setCorrecting(undefined)} />
      ) : null}
    </>
  );
}

export const TimesScreen = (): ReactElement => (
  <ForBranchDay title="Times">{(day) => <TimesPage {...day} />}</ForBranchDay>
);
