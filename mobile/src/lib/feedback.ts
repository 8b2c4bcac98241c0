import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { color, tint, type Tint } from './theme';

/** A short message at the top of the screen. */
export function flashMessage(message: string, tone: Tint = 'good'): void {
  showMessage({
    message,
    backgroundColor: tint[tone].ink,
    color: color.onAccent,
    duration: tone === 'bad' ? 6000 : 2500,
  });
}

export const flashError = (error: unknown): void => flashMessage((error as Error).message, 'bad');

/** A light tap in the hand, for a tick or a mark. */
export function feelTap(): void {
  if (Platform.OS !== 'web') void Haptics.selectionAsync();
}
