import { useEffect, useState } from 'react';
import { flashError } from '@/src/lib/feedback';
import { openWorkspace } from './workspace';

let lastClosed: Promise<unknown> = Promise.resolve();

/** Says when this user's workspace is ready. One user's is fully closed before the next one's opens. */
export function useWorkspace(userId: string | undefined): boolean {
  const [readyFor, setReadyFor] = useState<string>();
  useEffect(() => {
    if (!userId) return;
    let wanted = true;
    const opening = lastClosed.then(() => openWorkspace(userId));
    opening.then(() => wanted && setReadyFor(userId), flashError);
    return () => {
      wanted = false;
      setReadyFor(undefined);
      lastClosed = opening.then((close) => close()).catch(() => undefined);
    };
  }, [userId]);
  return userId !== undefined && readyFor === userId;
}
