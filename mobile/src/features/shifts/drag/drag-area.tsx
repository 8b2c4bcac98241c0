import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Words } from '@/components/ui/words';
import { color, corner, lift, space } from '@/src/lib/theme';
import { holdScrolling } from './pointer';
import type { ShiftDrag } from './shift-drag';

const GHOST_WIDTH = 112;

/** The ref for a view whose place the drag must know. */
export function usePlace(drag: ShiftDrag, name: string): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => drag.place(name, view.current), [drag, name]);
  return view;
}

/** Only this redraws while something is dragged. */
function InFlight({ drag }: { drag: ShiftDrag }): ReactElement | null {
  const flight = useStore(drag.flight);
  if (!flight) return null;
  return (
    <View style={styles.layer}>
      {flight.target ? <View style={[styles.target, flight.target]} /> : null}
      <View style={[styles.ghost, { left: Math.max(0, flight.x - GHOST_WIDTH / 2), top: Math.max(0, flight.y - 64) }]}>
        <Words variant="captionStrong" tone="inverse" centred>
          {flight.label}
        </Words>
      </View>
    </View>
  );
}

export function DragArea({ drag, children }: { drag: ShiftDrag; children: ReactNode }): ReactElement {
  const area = usePlace(drag, 'area');
  useEffect(() => (area.current ? holdScrolling(area.current, drag.isHeld) : undefined), [area, drag]);
  return (
    // The browser's responder system never offers a moving mouse to its outermost responder, so the area gets a parent.
    <View style={styles.area} onStartShouldSetResponder={() => false}>
      <View ref={area} style={styles.area} {...drag.areaProps}>
        {children}
        <InFlight drag={drag} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, userSelect: 'none' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  target: { position: 'absolute', borderWidth: 2, borderColor: color.accent, borderRadius: corner.small },
  ghost: {
    position: 'absolute',
    width: GHOST_WIDTH,
    paddingVertical: space.sm,
    borderRadius: corner.small,
    backgroundColor: color.accent,
    ...lift.bar,
  },
});
