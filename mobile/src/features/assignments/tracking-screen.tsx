import type { CountedAssignment, TrackedTask, Tracking } from '@branchline/domain/assignments/records';
import { mayManage } from '@branchline/domain/assignments/rules';
import { STAGE_NAMES } from '@branchline/domain/assignments/stages';
import { toggled } from '@branchline/domain/core/collections';
import { localDate } from '@branchline/domain/core/time';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '@/components/form/search-box';
import { ListPage } from '@/components/layout/list-page';
import { Page } from '@/components/layout/page';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/flex';
import { NotLoaded } from '@/components/ui/read-states';
import { Segments } from '@/components/ui/segments';
import { useNow } from '@/hooks/use-now';
import { useSettled } from '@/hooks/use-settled';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { DidItWorkPanel } from '@/src/features/performance/did-it-work-panel';
import { useActor } from '@/src/lib/session';
import { AssignmentMenu } from './components/assignment-menu';
import { BlockersPanel } from './components/blockers-panel';
import { Brief } from './components/brief';
import { ProgressPanel } from './components/progress-panel';
import { ProofSheet, ProofTile } from './components/proof-tile';
import { BranchRow, NO_REGION, RegionRow } from './components/tracked-rows';
import { behindIn, TrackingFooter } from './components/tracking-footer';
import { useAssignment, useTracking, type TrackingFilter } from './use-assignments';

const VIEWS = [
  { value: 'branches', label: 'Branches' },
  { value: 'regions', label: 'Regions' },
  { value: 'proof', label: 'Proof' },
] as const;
type TrackingView = (typeof VIEWS)[number]['value'];
const SEARCH_FROM = 12;

type Line = { key: string } & ({ task: TrackedTask } | { tiles: TrackedTask[] } | Tracking['regions'][number]);

function linesOf({ items, regions }: Tracking, view: TrackingView, columns: number): Line[] {
  if (view === 'regions') return regions.map((region) => ({ key: `region/${region.region}`, ...region }));
  if (view === 'branches') return items.map((task) => ({ key: task.id, task }));
  const proven = items.filter((task) => task.proofKeys.length > 0);
  return proven.flatMap((task, index) =>
    index % columns === 0 ? { key: `proof/${task.id}`, tiles: proven.slice(index, index + columns) } : [],
  );
}

function Tracker({ assignment }: { assignment: CountedAssignment }): ReactElement {
  const [view, setView] = useState<TrackingView>('branches');
  const [{ date, stage, region, q = '' }, setFilter] = useState<TrackingFilter>({});
  const [ticked, setTicked] = useState<string[]>([]);
  const [opened, setOpened] = useState<TrackedTask>();
  const query = { date, stage, region: region || undefined, q: useSettled(q) || undefined };
  const flags = { withoutRegion: region === '' || undefined, withProof: view === 'proof' || undefined };
  const read = useTracking(assignment.id, { ...query, ...flags }, assignment.sentAt !== null);
  const mayAct = mayManage(useActor(), assignment);
  const columns = useWideScreen() ? 4 : 2;
  const now = useNow();
  const frame = { title: 'Assignment', actions: <AssignmentMenu assignment={assignment} date={date} /> };
  const brief = <Brief assignment={assignment} now={now} />;
  if (assignment.sentAt === null) return <Page {...frame}>{brief}</Page>;

  const tracking = read.data;
  const awaiting = new Set(mayAct ? tracking?.awaitingApprovalIds : []);
  const selected = view === 'proof' ? ticked.filter((id) => awaiting.has(id)) : [];
  function narrow(filter: TrackingFilter): void {
    setFilter((current) => ({ ...current, ...filter }));
    if (view === 'regions' && !('date' in filter)) setView('branches');
  }
  function renderLine(line: Line): ReactElement {
    if ('task' in line) return <BranchRow task={line.task} />;
    if ('region' in line)
      return <RegionRow region={line.region} counts={line.counts} onPress={() => narrow({ region: line.region })} />;
    return (
      <Row top>
        {Array.from({ length: columns }, (_, index) => {
          const task = line.tiles[index];
          if (!task) return <Column key={index} grow />;
          const selection = { value: ticked.includes(task.id), onChange: () => setTicked(toggled(ticked, task.id)) };
          return (
            <ProofTile
              key={task.id}
              task={task}
              onOpen={() => setOpened(task)}
              selection={awaiting.has(task.id) ? selection : undefined}
            />
          );
        })}
      </Row>
    );
  }

  const narrowed = view !== 'regions' && (stage !== undefined || region !== undefined);
  const header = tracking?.counts.total ? (
    <>
      <ProgressPanel tracking={tracking} today={localDate(now, assignment.timeZone)} stage={stage} onFilter={narrow} />
      <BlockersPanel assignment={assignment} blockers={tracking.blockers} mayAct={mayAct} />
      {assignment.measure ? <DidItWorkPanel assignmentId={assignment.id} /> : null}
      <Segments
        options={VIEWS.filter(({ value }) => value !== 'regions' || tracking.regions.length > 1)}
        value={view}
        onChange={setView}
      />
      {view !== 'regions' && tracking.counts.total >= SEARCH_FROM ? (
        <SearchBox label="Search branches" value={q} onChange={(text) => narrow({ q: text })} />
      ) : null}
      {narrowed ? (
        <Row wrap>
          {stage ? (
            <Chip label={STAGE_NAMES[stage]} icon={X} selected onPress={() => narrow({ stage: undefined })} />
          ) : null}
          {region === undefined ? null : (
            <Chip label={region || NO_REGION} icon={X} selected onPress={() => narrow({ region: undefined })} />
          )}
        </Row>
      ) : null}
    </>
  ) : null;
  let empty = { icon: Store, title: 'No tasks yet', message: 'Each branch gets its task when the day comes.' };
  if (view === 'proof')
    empty = { icon: Camera, title: 'No photos yet', message: 'Proof shows here as branches add it.' };
  if (narrowed || q) empty = { icon: Store, title: 'No branches match', message: 'Clear the filter to see them all.' };
  const hasActions = tracking && mayAct && awaiting.size + behindIn(tracking) > 0;

  return (
    <>
      <ListPage
        {...frame}
        read={read}
        items={tracking ? linesOf(tracking, view, columns) : []}
        keyOf={(line) => line.key}
        renderItem={renderLine}
        listProps={{ getItemType: () => view }}
        empty={empty}
        header={
          <>
            {brief}
            {header}
          </>
        }
        footer={hasActions ? <TrackingFooter assignment={assignment} tracking={tracking} selected={selected} /> : null}
      />
      {opened ? <ProofSheet task={opened} mayReview={mayAct} onClose={() => setOpened(undefined)} /> : null}
    </>
  );
}

export function TrackingScreen(): ReactElement {
  const read = useAssignment(useLocalSearchParams<{ id: string }>().id);
  if (read.data) return <Tracker assignment={read.data} />;
  return (
    <Page title="Assignment">
      <NotLoaded read={read} />
    </Page>
  );
}
