import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 400;

/** True once something has been under way for 400 ms, so that quick calls show no spinner. */
export function useSlow(underWay: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!underWay) return;
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [underWay]);
  return slow;
}
