import type { GestureResponderEvent, View } from 'react-native';
import { createShiftDrag } from './shift-drag';

jest.mock('@/src/lib/feedback', () => ({ feelTap: jest.fn() }));
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const at = (pageX: number, pageY: number) => ({ nativeEvent: { pageX, pageY } }) as GestureResponderEvent;
const viewAt = (top: number, height: number) => ({ measure: (report) => report(0, 0, 350, height, 0, top) }) as View;

function pressShift() {
  const drag = createShiftDrag();
  drag.place('area', viewAt(0, 600));
  drag.place('list', viewAt(100, 400));
  drag.place('scrolled away', viewAt(40, 50));
  drag.place('ada', viewAt(200, 50));
  const drop = jest.fn();
  drag.handleProps({ label: '09:00–17:00', drop }).onStartShouldSetResponderCapture!(at(20, 120));
  function moveTo(x: number, y: number): boolean {
    if (!drag.areaProps.onMoveShouldSetResponderCapture!(at(x, y))) return false;
    drag.areaProps.onResponderGrant!(at(x, y));
    drag.areaProps.onResponderRelease!(at(x, y));
    return true;
  }
  return { drag, drop, moveTo };
}

test('a finger that moves at once is left to scroll the list', () => {
  const { drag, moveTo } = pressShift();
  expect(moveTo(20, 220)).toBe(false);
  jest.runAllTimers();
  expect(drag.flight.getState()).toBeNull();
});

test('a held shift lifts, and drops on the day under the finger', () => {
  const { drag, drop, moveTo } = pressShift();
  jest.runAllTimers();
  expect(drag.flight.getState()).toMatchObject({ label: '09:00–17:00' });
  moveTo(160, 220);
  expect(drop).toHaveBeenCalledWith('ada', 3);
  expect(drag.flight.getState()).toBeNull();
});

test('a row that has scrolled under the heading takes no drop', () => {
  const { drop, moveTo } = pressShift();
  jest.runAllTimers();
  moveTo(160, 60);
  expect(drop).not.toHaveBeenCalled();
});
