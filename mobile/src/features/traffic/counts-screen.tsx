import { formatDate, formatDay, formatHour } from '@branchline/domain/core/format';
import { dayFormSchema, trafficApi } from '@branchline/domain/traffic/api';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { Row } from '@/components/ui/flex';
import { Waiting } from '@/components/ui/read-states';
import { ForBranchDay, type BranchDay } from '@/src/features/branches/branch-day';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { useDayTraffic } from './use-day-traffic';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function CountsForm({ branch, date, today, stored }: BranchDay & { stored: readonly (number | null)[] }): ReactElement {
  // The form holds only what was typed, so a count that arrives meanwhile is never saved back as a manual one.
  const form = useDraftForm(dayFormSchema, { hours: {} }, `traffic.${branch.id}.${date}`);
  const boxes = useRef<(TextInput | null)[]>([]);

  async function save({ hours }: { hours: Record<string, number | null | undefined> }): Promise<void> {
    const counts = HOURS.flatMap((hour) => {
      const visitors = hours[`h${hour}`];
      return visitors === undefined ? [] : { hour, visitors };
    });
    const label = `Visitor counts: ${branch.name}, ${formatDate(date)}`;
    if (counts.length > 0)
      await saveWrite(trafficApi.editDay, { params: { id: branch.id, date }, body: { counts } }, { label });
    leaveScreen({ pathname: '/traffic', params: { branchId: branch.id, date } });
  }

  return (
    <Page
      title={`Counts: ${formatDay(date, today)}`}
      label={branch.name}
      intro="Visitors in the hour from each time. Leave an hour empty if nobody counted."
      footer={<FormFooter form={form} label="Save counts" save={save} />}
    >
      <DraftNotice form={form} />
      <Row wrap top>
        {HOURS.map((hour) => (
          <View key={hour} style={styles.box}>
            <FormField form={form} name={`hours.h${hour}`}>
              {({ value, onChange, error }) => (
                <TextBox
                  ref={(box) => void (boxes.current[hour] = box)}
                  label={formatHour(hour)}
                  value={String(value ?? stored[hour] ?? '')}
                  onChange={onChange as (typed: unknown) => void}
                  error={error && '0 to 10,000'}
                  inputMode="numeric"
                  enterKeyHint="next"
                  submitBehavior="submit"
                  selectTextOnFocus
                  onSubmitEditing={() => boxes.current[hour + 1]?.focus()}
                />
              )}
            </FormField>
          </View>
        ))}
      </Row>
    </Page>
  );
}

function CountsPage(day: BranchDay): ReactElement {
  const { data, error } = useDayTraffic(day.branch.id, day.date);
  // Counts can be entered offline, even for a day that this device has never loaded.
  return data || error ? (
    <CountsForm {...day} stored={data?.hours ?? []} />
  ) : (
    <Page title="Counts">
      <Waiting />
    </Page>
  );
}

export const CountsScreen = (): ReactElement => (
  <ForBranchDay title="Counts">{(day) => <CountsPage {...day} />}</ForBranchDay>
);

const styles = StyleSheet.create({ box: { flexBasis: '22%', flexGrow: 1, minWidth: 0 } });
