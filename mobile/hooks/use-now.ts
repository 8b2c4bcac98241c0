import type { Instant } from '@branchline/domain/core/time';
import { useEffect, useState } from 'react';

/** The current time, renewed now and then so that "overdue" and "3 h" stay true on an open screen. */
export function useNow(everyMs = 15_000): Instant {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
