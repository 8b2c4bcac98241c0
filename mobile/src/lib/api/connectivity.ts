import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells React Query when the server is within reach and when the app is in front. */
export function watchConnectivity(serverAddress: string): () => void {
  // By default netinfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
    reachabilityShortTimeout: 3000,
  });
  const stopWatching = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => {
    stopWatching();
    appState.remove();
  };
}

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
