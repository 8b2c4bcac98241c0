import type { QueuedWrite } from '../queue/queued-write';
import type { Answer } from './use-read';

/**
 * The newest copy of a record among cached answers, with the writes that it may not include.
 * It lets a record open offline from any list that held it.
 */
export function newestCached<Item extends { id: string }>(
  id: string,
  answers: Answer<readonly Item[]>[],
  writes: QueuedWrite[],
): { items: Item[]; writes: QueuedWrite[] } {
  for (const { data, askedAt } of answers.sort((a, b) => b.askedAt - a.askedAt)) {
    const item = data.find((each) => each.id === id);
    if (item) return { items: [item], writes: writes.filter(({ sentAt }) => !sentAt || sentAt > askedAt) };
  }
  return { items: [], writes };
}
