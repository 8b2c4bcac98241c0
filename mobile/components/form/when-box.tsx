import { formatDate } from '@branchline/domain/core/format';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { OpenerBox } from './opener-box';
import type { WhenBoxProps } from './when-box-props';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/**
 * A date or a time, from the platform's picker.
 * @example <WhenBox kind="time" label="Due time" value={time} onChange={setTime} />
 */
export function WhenBox({ kind, value, onChange, ...labelled }: WhenBoxProps): ReactElement {
  const [turning, setTurning] = useState<Date>();
  const keep = (picked: Date): void => onChange(moment(picked).format(PATTERNS[kind]));
  function open(): void {
    const current = (value ? moment(value, PATTERNS[kind]) : moment()).toDate();
    if (Platform.OS !== 'android') return setTurning(current);
    DateTimePickerAndroid.open({
      mode: kind,
      value: current,
      is24Hour: true,
      onValueChange: (_event, picked) => keep(picked),
    });
  }
  const close = (): void => setTurning(undefined);
  const text = value && kind === 'date' ? formatDate(value, 'ddd D MMM YYYY') : value;
  return (
    <>
      <OpenerBox
        {...labelled}
        text={text || undefined}
        placeholder="Choose"
        icon={kind === 'date' ? Calendar : Clock}
        onPress={open}
      />
      {turning ? (
        <Sheet open onClose={close} title={labelled.label}>
          <DateTimePicker
            mode={kind}
            display="spinner"
            themeVariant="light"
            value={turning}
            onValueChange={(_event, picked) => setTurning(picked)}
          />
          <ActionButton
            label="Done"
            onPress={() => {
              keep(turning);
              close();
            }}
          />
        </Sheet>
      ) : null}
    </>
  );
}
