import type { CountedAssignment, TrackedTask, Tracking } from '@branchline/domain/assignments/records';
import { mayManage } from '@branchline/domain/assignments/rules';
import { toggled } from '@branchline/domain/core/collections';
import { localDate } from '@branchline/domain/core/time';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Store from 'lucide-react-native/icons/store';
import { useRef, useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Page } from '@/components/layout/page';
import { Column, Row } from '@/components/ui/flex';
import { NotLoaded } from '@/components/ui/read-states';
import { useNow } from '@/hooks/use-now';
import { useSettled } from '@/hooks/use-settled';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { DidItWorkPanel } from '@/src/features/performance/did-it-work-panel';
import { useActor } from '@/src/lib/session';
import { space } from '@/src/lib/theme';
import { AssignmentMenu } from './components/assignment-menu';
import { BlockersPanel } from './components/blockers-panel';
import { Brief } from './components/brief';
import { ProgressPanel } from './components/progress-panel';
import { ProofSheet, ProofTile } from './components/proof-tile';
import { BranchRow, RegionRow } from './components/tracked-rows';
import { TrackingFilters, type TrackingView } from './components/tracking-filters';
import { behindIn, TrackingFooter } from './components/tracking-footer';
import { useAssignment, useTracking, type TrackingFilter } from './use-assignments';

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
  const [summaryHeight, setSummaryHeight] = useState(0);
  const list = useRef<FlashListRef<Line>>(null);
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
  // On a phone the list starts below the fold, where a change to it would go unseen.
  function show(chosen: TrackingView): void {
    setView(chosen);
    list.current?.scrollToOffset({ offset: summaryHeight + space.md, animated: true });
  }
  function narrow(filter: TrackingFilter): void {
    setFilter((current) => ({ ...current, ...filter }));
    if (filter.stage || filter.region !== undefined) show(view === 'regions' ? 'branches' : view);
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

  const narrowed = stage !== undefined || region !== undefined;
  const header = (
    <>
      <Column gap="md" onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
        {brief}
        {tracking?.counts.total ? (
          <>
            <ProgressPanel
              tracking={tracking}
              today={localDate(now, assignment.timeZone)}
              stage={stage}
              onFilter={narrow}
            />
            <BlockersPanel assignment={assignment} blockers={tracking.blockers} mayAct={mayAct} />
            {assignment.measure ? <DidItWorkPanel assignmentId={assignment.id} /> : null}
          </>
        ) : null}
      </Column>
      {tracking?.counts.total ? (
        <TrackingFilters
          tracking={tracking}
          view={view}
          onView={show}
          filter={{ stage, region, q }}
          onFilter={narrow}
        />
      ) : null}
    </>
  );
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
        header={header}
        listRef={list}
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
