import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SheetHost } from '@/components/layout/sheet';
import { WhenBox } from './when-box';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("the platform's picker gives the date on its own calendar", () => {
  const onChange = jest.fn();
  const picked = new Date(2026, 5, 4, 23, 30);
  render(<WhenBox kind="date" label="From" value="2026-06-03" onChange={onChange} />, { wrapper: SheetHost });
  fireEvent.press(screen.getByLabelText('From: Wed 3 Jun 2026'));
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, picked);
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
    fireEvent.press(screen.getByText('Done'));
  }
  expect(onChange).toHaveBeenCalledWith('2026-06-04');
});
