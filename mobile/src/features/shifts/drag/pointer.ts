import type { GestureResponderEvent, View } from 'react-native';
import type { Box } from './box';

export const measureBox = (view: View, report: (box: Box) => void): void =>
  view.measure((_x, _y, width, height, left, top) => report({ left, top, width, height }));

export const isMouse = (_event: GestureResponderEvent): boolean => false;

/** A phone's list stops scrolling through its `scrollEnabled`, so there is nothing to attach. */
export const holdScrolling = (_area: View, _isHeld: () => boolean): (() => void) | undefined => undefined;

export const LIST_STOPS_ITSELF = true;
