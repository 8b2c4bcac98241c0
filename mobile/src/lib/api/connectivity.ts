import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchDevice } from './device-link';
import { checkServer, watchServer } from './reachability';

/** Tells React Query when the server is within reach and when the app is in front. */
export function watchConnectivity(serverAddress: string): () => void {
  const stopServer = watchServer(serverAddress);
  const stopDevice = watchDevice(
    (linked) => {
      if (!linked) onlineManager.setOnline(false);
      void checkServer();
    },
    (inFront) => {
      focusManager.setFocused(inFront);
      if (inFront) void checkServer();
    },
  );
  return () => {
    stopDevice();
    stopServer();
  };
}

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
