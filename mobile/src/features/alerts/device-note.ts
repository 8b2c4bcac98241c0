import { deviceStore } from '@/src/lib/storage/device-store';

let lastTurn: Promise<unknown> = Promise.resolve();

/**
 * Reads, changes and saves a small value on the device. Changes take turns, since the socket,
 * a screen and the background check may all want one at once. `change` edits the value in place.
 */
export function updateNote<Note, Result>(
  key: string,
  empty: Note,
  change: (note: Note) => Result | Promise<Result>,
): Promise<Result> {
  const turn = lastTurn.then(async () => {
    const stored = await deviceStore.get(key);
    const note = stored ? (JSON.parse(stored) as Note) : empty;
    const result = await change(note);
    await deviceStore.set(key, JSON.stringify(note));
    return result;
  });
  lastTurn = turn.catch(() => undefined);
  return turn;
}
