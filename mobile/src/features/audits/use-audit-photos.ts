import type { AuditItemResult, AuditReport } from '@branchline/domain/audits/records';
import { useCallback, useEffect, useRef, useState } from 'react';
import { capturePhoto, useRecoveredPhoto } from '@/src/features/media/capture';
import { flashError, flashMessage } from '@/src/lib/feedback';
import { addItemPhoto, moveItemPhoto } from './audit-writes';

export interface AuditPhotos {
  /** The item at which the camera was last refused. */
  deniedAt: string | undefined;
  take: (item: AuditItemResult) => Promise<void>;
  move: (key: string, from: AuditItemResult, toItemId: string) => Promise<void>;
}

/** The camera for a draft. A photo lands on the item it was taken for, even if the app was killed meanwhile. */
export function useAuditPhotos({ id, items }: AuditReport): AuditPhotos {
  const [deniedAt, setDeniedAt] = useState<string>();
  // The camera is open for a long time, during which items change.
  const latest = useRef(items);
  useEffect(() => void (latest.current = items), [items]);
  const prefix = `audit/${id}/`;

  const attach = useCallback(
    async (key: string, purpose: string) => {
      const item = latest.current.find(({ itemId }) => prefix + itemId === purpose);
      if (item) await addItemPhoto(item, key);
    },
    [prefix],
  );
  useRecoveredPhoto(prefix, (key, purpose) => void attach(key, purpose).catch(flashError));

  const take = useCallback(
    async ({ itemId }: AuditItemResult) => {
      const photo = await capturePhoto('camera', prefix + itemId);
      setDeniedAt(photo === 'denied' ? itemId : undefined);
      if (typeof photo === 'object') await attach(photo.key, prefix + itemId);
    },
    [attach, prefix],
  );
  const move = useCallback(async (key: string, from: AuditItemResult, toItemId: string) => {
    const to = latest.current.find(({ itemId }) => itemId === toItemId);
    if (!to) return;
    await moveItemPhoto(key, from, to);
    flashMessage(`Photo moved to item ${to.position + 1}`);
  }, []);
  return { deniedAt, take, move };
}
