import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { addDays, mondayOf, type TimeWindow } from '@branchline/domain/core/time';
import type { Shift } from '@branchline/domain/workforce/records';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PeriodStepper } from '@/components/form/period-stepper';
import { PageFrame, useGutter } from '@/components/layout/page-frame';
import { GlyphButton } from '@/components/ui/glyph-button';
import { NothingYet, NotLoaded } from '@/components/ui/read-states';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { ChangeBranch, showDate, type BranchDay } from '@/src/features/branches/branch-day';
import { flashError } from '@/src/lib/feedback';
import { useActor } from '@/src/lib/session';
import { DragArea, usePlace } from '../drag/drag-area';
import { LIST_STOPS_ITSELF } from '../drag/pointer';
import { createShiftDrag } from '../drag/shift-drag';
import { usePlanner } from '../use-planner';
import { commonWindows } from '../week-rows';
import { DayNames, TimesTray } from './grid-head';
import { PersonRow, type GridActions } from './person-row';
import { PlannerMenu } from './planner-menu';
import { ShiftSheet, type ShiftEditing } from './shift-sheet';

export function PlannerPage({ branch, date, today }: BranchDay): ReactElement {
  const mayPlan = hasRole(useActor(), MANAGERS);
  const wide = useWideScreen();
  const paddingHorizontal = useGutter(true);
  const monday = mondayOf(date);
  const { read, dates, rows, plan } = usePlanner(branch, monday);
  const [editing, setEditing] = useState<ShiftEditing>();
  const [drag] = useState(createShiftDrag);
  const list = usePlace(drag, 'list');
  const scrollEnabled = useStore(drag.flight, (flight) => !LIST_STOPS_ITSELF || !flight);

  const drop = useCallback(
    (window: TimeWindow, userId: string, weekday: number, shift?: Shift) =>
      void plan({ ...window, userId, date: addDays(monday, weekday) }, shift).catch(flashError),
    [plan, monday],
  );
  const actions = useMemo<GridActions>(
    () => ({
      add: (userId, day) => setEditing({ draft: { userId, date: day } }),
      edit: (shift) => setEditing({ shift, draft: { userId: shift.userId, date: shift.date, ...shift.window } }),
      move: (shift, userId, weekday) => drop(shift.window, userId, weekday, shift),
    }),
    [drop],
  );
  const addByForm = (window?: TimeWindow): void => setEditing({ draft: { date, ...window } });
  const invite = mayPlan && {
    label: 'Invite staff',
    onPress: () => router.push({ pathname: '/people/invite', params: { branchId: branch.id } }),
  };

  return (
    <PageFrame
      wide
      title="Shifts"
      label={branch.name}
      actions={
        <>
          <ChangeBranch branchId={branch.id} />
          <PlannerMenu branchId={branch.id} date={date} />
          {mayPlan ? <GlyphButton icon={Plus} label="Add shift" variant="primary" onPress={() => addByForm()} /> : null}
        </>
      }
    >
      <DragArea drag={drag}>
        <View style={{ paddingHorizontal }}>
          <PeriodStepper unit="week" date={date} today={today} onChange={showDate} />
          <DayNames dates={dates} marked={date} wide={wide} />
        </View>
        <View ref={list} collapsable={false} style={styles.list}>
          <FlashList
            tabIndex={0}
            data={rows}
            keyExtractor={(person) => person.id}
            renderItem={({ item }) => (
              <PersonRow person={item} wide={wide} drag={drag} actions={mayPlan ? actions : undefined} />
            )}
            ListEmptyComponent={
              read.data ? (
                <NothingYet
                  icon={Users}
                  title="Nobody works here yet"
                  message="Shifts are planned for a branch’s people."
                  action={invite}
                />
              ) : (
                <NotLoaded read={read} />
              )
            }
            contentContainerStyle={{ paddingHorizontal }}
            maintainVisibleContentPosition={{ disabled: true }}
            scrollEnabled={scrollEnabled}
            onScroll={drag.scrolled}
          />
        </View>
        {mayPlan && rows.length > 0 ? (
          <View style={{ paddingHorizontal }}>
            <TimesTray windows={commonWindows(rows)} drag={drag} onDrop={drop} onPress={addByForm} />
          </View>
        ) : null}
      </DragArea>
      {editing ? (
        <ShiftSheet {...editing} branchId={branch.id} plan={plan} onClose={() => setEditing(undefined)} />
      ) : null}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
