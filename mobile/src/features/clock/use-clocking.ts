import { clockApi } from '@branchline/domain/workforce/api';
import { ALREADY_IN } from '@branchline/domain/workforce/clock';
import type { ClockEvent } from '@branchline/domain/workforce/records';
import { useRef, useState } from 'react';
import { refreshReads } from '@/src/lib/api/query-client';
import { feelTap } from '@/src/lib/feedback';
import { saveWrite } from '@/src/lib/queue/writes';

const SETTLE_MS = 3000;
const ALREADY_OUT = 'Already clocked out';

interface Clocking {
  /** The tap that has just been made. Until it settles, another tap repeats it and never reverses it. */
  settling: ClockEvent['type'] | null;
  problem: string | null;
  punch: (type: ClockEvent['type'], branchId: string) => Promise<void>;
}

export function useClocking(state: ClockEvent['type'] | undefined): Clocking {
  // A second tap can come before the next render, so state alone would miss it.
  const tapped = useRef<Clocking['settling']>(null);
  const [settling, setSettling] = useState<Clocking['settling']>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function hold(type: Clocking['settling']): void {
    tapped.current = type;
    setSettling(type);
  }
  async function punch(type: ClockEvent['type'], branchId: string): Promise<void> {
    if (tapped.current || type === state)
      return setProblem((tapped.current ?? type) === 'in' ? ALREADY_IN : ALREADY_OUT);
    hold(type);
    setTimeout(() => hold(null), SETTLE_MS);
    setProblem(null);
    feelTap();
    try {
      await saveWrite(clockApi.create, { body: { branchId, type } }, { label: `Clock ${type}` });
    } catch (error) {
      setProblem((error as Error).message);
      void refreshReads({ topics: ['clock'], branchIds: null });
    }
  }
  const outdated = problem === (state === 'in' ? ALREADY_OUT : ALREADY_IN);
  return { settling, problem: outdated ? null : problem, punch };
}
