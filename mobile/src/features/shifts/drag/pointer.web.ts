import type { GestureResponderEvent, View } from 'react-native';
import type { Box } from './box';

/** At once: the browser's `measure` waits for a timer, which a quick drag can outrun. */
export function measureBox(view: View, report: (box: Box) => void): void {
  const { left, top, width, height } = (view as unknown as HTMLElement).getBoundingClientRect();
  report({ left, top, width, height });
}

export const isMouse = ({ nativeEvent }: GestureResponderEvent): boolean =>
  (nativeEvent as { type?: string }).type?.startsWith('mouse') ?? false;

/** A browser decides at the first touch whether it may scroll. After that only a cancelled `touchmove` stops it. */
export function holdScrolling(area: View, isHeld: () => boolean): () => void {
  const element = area as unknown as HTMLElement;
  function cancel(event: Event): void {
    if (isHeld() && event.cancelable) event.preventDefault();
  }
  const kinds = ['touchmove', 'contextmenu'];
  for (const kind of kinds) element.addEventListener(kind, cancel, { passive: false });
  return () => kinds.forEach((kind) => element.removeEventListener(kind, cancel));
}

// Turning scrolling off would hide the scrollbar and shift the columns under the pointer.
export const LIST_STOPS_ITSELF = false;
