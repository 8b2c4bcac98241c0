import { fireEvent, render, screen } from '@testing-library/react-native';
import { TrendChart } from './trend-chart';

test('on a phone, the trend has a text alternative and reads out the touched day', () => {
  const dates = ['2026-06-01', '2026-06-02', '2026-06-03'];
  render(<TrendChart metric="score" dates={dates} series={[{ name: 'Score', values: [70, null, 82.5] }]} />);
  const chart = screen.getByLabelText('Score trend. Score: 1 Jun 70.0, 2 Jun No data, 3 Jun 82.5');
  expect(screen.getByText('82.5')).toBeTruthy();

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 40, locationY: 50 } });
  expect(screen.getByText('7 days to 1 Jun')).toBeTruthy();
  expect(screen.getByText('70.0')).toBeTruthy();
});
