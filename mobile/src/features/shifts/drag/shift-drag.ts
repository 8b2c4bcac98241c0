import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { feelTap } from '@/src/lib/feedback';
import type { Box } from './box';
import { isMouse, measureBox } from './pointer';

const HOLD_MS = 300;
const SLOP = 8;

export interface Cargo {
  label: string;
  /** Outside the scrolling list, so a finger need not hold it first. */
  pinned?: boolean;
  drop: (userId: string, weekday: number) => void;
}
/** What is in the air, placed within the drag area. */
export interface Flight {
  label: string;
  x: number;
  y: number;
  target?: Box;
}

export interface ShiftDrag {
  flight: StoreApi<Flight | null>;
  /** For the view around everything that can be dragged or dropped on. */
  areaProps: ViewProps;
  /** For the view around one thing that can be dragged. Taps still reach its children. */
  handleProps: (cargo: Cargo) => ViewProps;
  /** Registers the area, the list's window, or one person's seven cells under their id. Returns the undoing. */
  place: (name: string, view: View | null) => () => void;
  isHeld: () => boolean;
  scrolled: () => void;
}

const holds = (box: Box | undefined, x: number, y: number): boolean =>
  box !== undefined && x >= box.left && x < box.left + box.width && y >= box.top && y < box.top + box.height;

/** Dragging on the responder system. A mouse drags at once; a finger holds first, so that the list still scrolls. */
export function createShiftDrag(): ShiftDrag {
  const flight = createStore<Flight | null>(() => null);
  const views = new Map<View, string>();
  let boxes = new Map<string, Box>();
  let grip: { cargo: Cargo; x: number; y: number; phase: 'pressed' | 'ready' | 'moving' } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function measure(): void {
    const fresh = (boxes = new Map<string, Box>());
    for (const [view, name] of views) measureBox(view, (box) => fresh.set(name, box));
  }
  function cellAt(x: number, y: number): { userId: string; weekday: number; box: Box } | undefined {
    if (!holds(boxes.get('list'), x, y)) return undefined;
    const [userId, row] =
      [...boxes].find(([name, box]) => name !== 'area' && name !== 'list' && holds(box, x, y)) ?? [];
    if (!userId || !row) return undefined;
    const width = row.width / 7;
    const weekday = Math.floor((x - row.left) / width);
    return { userId, weekday, box: { ...row, left: row.left + weekday * width, width } };
  }
  function show(x: number, y: number): void {
    const area = boxes.get('area');
    if (!grip || !area) return;
    const box = cellAt(x, y)?.box;
    const target = box && { ...box, left: box.left - area.left, top: box.top - area.top };
    flight.setState({ label: grip.cargo.label, x: x - area.left, y: y - area.top, target }, true);
  }
  function letGo(): void {
    clearTimeout(timer);
    grip = null;
    flight.setState(null, true);
  }
  function letGoUnlessMoving(): void {
    if (grip?.phase !== 'moving') letGo();
  }
  function press(cargo: Cargo, event: GestureResponderEvent): boolean {
    if (grip) return false;
    const atOnce = cargo.pinned || isMouse(event);
    const own = (grip = {
      cargo,
      x: event.nativeEvent.pageX,
      y: event.nativeEvent.pageY,
      phase: atOnce ? 'ready' : 'pressed',
    });
    measure();
    if (atOnce) return false;
    timer = setTimeout(() => {
      own.phase = 'ready';
      feelTap();
      show(own.x, own.y);
    }, HOLD_MS);
    return false;
  }

  const areaProps: ViewProps = {
    onStartShouldSetResponderCapture() {
      letGoUnlessMoving();
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      if (!grip || Math.hypot(pageX - grip.x, pageY - grip.y) < SLOP) return false;
      if (grip.phase === 'pressed') letGo();
      return grip !== null;
    },
    onResponderGrant() {
      if (grip) grip.phase = 'moving';
      // On Android this keeps native scroll views from taking the touch.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => show(nativeEvent.pageX, nativeEvent.pageY),
    onResponderRelease({ nativeEvent }) {
      const cell = cellAt(nativeEvent.pageX, nativeEvent.pageY);
      if (cell) grip?.cargo.drop(cell.userId, cell.weekday);
      letGo();
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: letGo,
    onTouchEnd: letGoUnlessMoving,
    onTouchCancel: letGoUnlessMoving,
  };

  return {
    flight,
    areaProps,
    handleProps: (cargo) => ({ onStartShouldSetResponderCapture: (event) => press(cargo, event) }),
    place(name, view) {
      if (view) views.set(view, name);
      return () => void (view && views.delete(view));
    },
    isHeld: () => grip !== null && grip.phase !== 'pressed',
    scrolled: () => (grip?.phase === 'moving' ? measure() : letGo()),
  };
}
