import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { formatDate, WEEKDAY_NAMES } from '@branchline/domain/core/format';
import { wallClock } from '@branchline/domain/core/time';
import { performanceApi } from '@branchline/domain/performance/api';
import { isSubjectKind, measureName, PARTS } from '@branchline/domain/performance/measure';
import { periodName } from '@branchline/domain/performance/period';
import type { Lapse } from '@branchline/domain/performance/records';
import { lapseCount, lapseOutcome, type LapseKind } from '@branchline/domain/performance/wording';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { usePagedRead, useRead } from '@/src/lib/api/use-read';
import { exportCsv } from '@/src/lib/export-csv';
import { useActor } from '@/src/lib/session';
import { assignToImprove, type RecordsParams } from './actions';
import { MetricTrend } from './components/score-panel';
import { fileStem } from './sharing';
import { usePeriod } from './use-period';

const SECTIONS = {
  tasksOnTime: 'tasks',
  task: 'tasks',
  auditScore: 'audits',
  auditItem: 'audits',
  issuesOnTime: 'issues',
  issueCategory: 'issues',
};

function LapseCard({ lapse, kind, branchId }: { lapse: Lapse; kind: LapseKind; branchId: string }): ReactElement {
  const timeZone = useBranches().zoneOf(branchId);
  const mayOpen = hasRole(useActor(), MANAGERS) || kind !== 'punctuality';
  const isShift = kind === 'punctuality';
  const path = isShift
    ? `/clock/times?branchId=${branchId}&date=${lapse.date}`
    : `/${SECTIONS[kind]}/${lapse.recordId}`;
  const hasTime = isShift || SECTIONS[kind] === 'tasks';
  const time = hasTime && lapse.dueAt ? ` ${wallClock(lapse.dueAt, timeZone).time}` : '';
  const outcome = lapseOutcome(kind, lapse, timeZone);
  const isFailure = lapse.doneAt === null || lapse.dueAt === null;
  const wasInTime = kind === 'issueCategory' && (lapse.doneAt ?? '') <= (lapse.dueAt ?? '');
  return (
    <Panel onPress={mayOpen ? () => router.push(path) : undefined} testID="record">
      <Words variant="strong">{lapse.title}</Words>
      <Row spread wrap>
        <Words variant="caption" tone="soft">
          {[formatDate(lapse.date) + time, lapse.note].filter(Boolean).join(' · ')}
        </Words>
        <Pill label={outcome} tone={isFailure ? 'bad' : wasInTime ? 'neutral' : 'caution'} />
      </Row>
    </Panel>
  );
}

/** The records behind a part or a finding. */
export function RecordsScreen({ branchId, kind, subject, weekday, from, to }: RecordsParams): ReactElement {
  const measure = { kind, subject, weekday: weekday ? Number(weekday) : undefined };
  const input = { params: { id: branchId }, query: { ...measure, from, to } };
  const read = usePagedRead(performanceApi.lapses, input, { branchId });
  const [query] = usePeriod();
  const part = PARTS.find((each) => each === kind);
  const card = useRead(
    performanceApi.scorecard,
    { params: input.params, query },
    { branchId, enabled: part !== undefined },
  ).data;
  const name = useBranches().nameOf(branchId);
  const list = read.data;
  const summary = list && `${lapseCount(kind, list.total)}, ${periodName(list.period)}`;
  const download = () => void exportCsv(`${fileStem(name, 'records', to ?? '')}.csv`, performanceApi.lapsesCsv, input);
  return (
    <ListPage
      label={name}
      title={(isSubjectKind(kind) ? subject : measureName(measure)) ?? 'Records'}
      actions={list?.total ? <GlyphButton icon={Download} label="Export as CSV" onPress={download} /> : null}
      header={
        list && (
          <Panel title={lapseCount(kind, list.total)}>
            <Words variant="caption" tone="soft">
              {periodName(list.period)}
              {measure.weekday ? `, ${WEEKDAY_NAMES[measure.weekday - 1]}s only` : ''}
            </Words>
            {part && card?.period.from === list.period.from ? <MetricTrend card={card} metric={part} /> : null}
          </Panel>
        )
      }
      read={read}
      items={list?.items ?? []}
      keyOf={(lapse) => lapse.id}
      renderItem={(lapse) => <LapseCard lapse={lapse} kind={kind} branchId={branchId} />}
      empty={{ icon: CircleCheck, title: 'Nothing to put right', message: 'No record counts against the branch here.' }}
      footer={
        list?.total ? (
          <ActionButton
            label="Assign a task to improve this"
            onPress={() => assignToImprove([branchId], measure, `${summary}.`)}
          />
        ) : null
      }
    />
  );
}
