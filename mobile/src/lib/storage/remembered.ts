import { useCallback, useState } from 'react';
import { create } from 'zustand';
import { deviceStore } from './device-store';
import { parseStored } from './key-value-store';

const useMemory = create<{ prefix: string; values: Record<string, unknown> }>(() => ({ prefix: '', values: {} }));

/** Loads one user's choices and drafts. Nobody else on a shared device sees them. */
export async function loadRemembered(userId: string): Promise<void> {
  const prefix = `remembered/${userId}/`;
  const entries = await Promise.all(
    (await deviceStore.keys(prefix)).map(
      async (key) => [key.slice(prefix.length), parseStored(await deviceStore.get(key))] as const,
    ),
  );
  useMemory.setState({ prefix, values: Object.fromEntries(entries) });
}

export const recall = <Value>(key: string): Value | undefined => useMemory.getState().values[key] as Value | undefined;

/** `undefined` forgets. */
export function remember(key: string, value: unknown): void {
  const { prefix, values } = useMemory.getState();
  useMemory.setState({ values: { ...values, [key]: value } });
  void (value === undefined ? deviceStore.remove(prefix + key) : deviceStore.set(prefix + key, JSON.stringify(value)));
}

/**
 * Like `useState`, but kept on the device for this user and shared by every screen that names the key.
 * @example const [sort, setSort] = useRemembered<Sort>('board.sort', 'worst');
 */
export function useRemembered<Value>(key: string, initial: Value): [Value, (value: Value) => void] {
  const [fallback] = useState(initial);
  const value = useMemory((memory) => memory.values[key] as Value | undefined);
  return [value === undefined ? fallback : value, useCallback((next: Value) => remember(key, next), [key])];
}
