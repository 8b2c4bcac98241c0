import { distinct } from '@branchline/domain/core/collections';
import type { Instant } from '@branchline/domain/core/time';
import type { QueuedPhoto, QueuedWrite } from './queued-write';

/** The oldest write that waits neither for a photo, nor behind a write on a record that it names. */
export function nextReady(writes: QueuedWrite[], isUploading: (key: string) => boolean): QueuedWrite | undefined {
  const heldRecords = new Set<string>();
  function isBehindHeld({ recordId, input }: QueuedWrite): boolean {
    const text = heldRecords.size > 0 ? JSON.stringify([recordId, input]) : '';
    return [...heldRecords].some((id) => text.includes(id));
  }
  for (const write of writes) {
    if (write.state !== 'waiting') continue;
    if (!write.photoKeys.some(isUploading) && !isBehindHeld(write)) return write;
    if (write.recordId) heldRecords.add(write.recordId);
  }
  return undefined;
}

/** A write depends on each of this device's photos that it names, whether or not its caller said so. */
export function withPhotoNeeds(write: QueuedWrite, photos: QueuedPhoto[]): QueuedWrite {
  const text = JSON.stringify(write.input);
  const named = photos.map(({ key }) => key).filter((key) => text.includes(key));
  return { ...write, photoKeys: distinct([...write.photoKeys, ...named]) };
}

export function withoutPhotos(write: QueuedWrite, keys: string[]): Pick<QueuedWrite, 'input' | 'photoKeys'> {
  const others = (list: string[]): string[] => list.filter((item) => !keys.includes(item));
  const text = JSON.stringify(write.input, (_name, value: unknown) => (Array.isArray(value) ? others(value) : value));
  return { input: JSON.parse(text) as QueuedWrite['input'], photoKeys: others(write.photoKeys) };
}

const editTimeOf = ({ input }: QueuedWrite): Instant => (input.body as { editedAt?: Instant })?.editedAt ?? '';

/** When the clock is put back, an edit must still beat this device's own unsent edits of the record. */
export function afterOwnEdits(write: QueuedWrite, earlier: QueuedWrite[]): QueuedWrite {
  const editedAt = earlier
    .filter(({ state, recordId }) => state === 'waiting' && recordId !== null && recordId === write.recordId)
    .map(editTimeOf)
    .reduce((latest, time) => (time > latest ? time : latest), '');
  if (!editTimeOf(write) || editedAt <= editTimeOf(write)) return write;
  return { ...write, input: { ...write.input, body: { ...(write.input.body as object), editedAt } } };
}
