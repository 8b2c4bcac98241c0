import { hasRole } from '@branchline/domain/accounts/roles';
import { statusApi } from '@branchline/domain/status/api';
import { HEARTBEAT_INTERVAL } from '@branchline/domain/status/signals';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { callApi } from '@/src/lib/api/http';
import { onLive } from '@/src/lib/api/live-socket';
import { useActor } from '@/src/lib/session';

function beat(): void {
  // Never queued: one that arrived late would claim that the device was in touch.
  if (AppState.currentState === 'active') callApi(statusApi.heartbeat).catch(() => undefined);
}

/** While the app is in front, tells the server that this branch has a device in touch. */
export function useHeartbeat(): void {
  const worksAtBranch = hasRole(useActor(), statusApi.heartbeat.allow);
  useEffect(() => {
    if (!worksAtBranch) return;
    beat();
    const timer = setInterval(beat, HEARTBEAT_INTERVAL);
    const returns = AppState.addEventListener('change', beat);
    const stopListening = onLive('connect', beat);
    return () => {
      clearInterval(timer);
      returns.remove();
      stopListening();
    };
  }, [worksAtBranch]);
}
