import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports when the device gains or loses a network, and when the app comes to the front or leaves it. */
export function watchDevice(onLink: (linked: boolean) => void, onFront: (inFront: boolean) => void): () => void {
  // By default netinfo probes a Google address. Only our own server matters, and `checkServer` asks it.
  NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });
  const stopWatching = NetInfo.addEventListener(({ isConnected }) => onLink(isConnected !== false));
  const appState = AppState.addEventListener('change', (state) => onFront(state === 'active'));
  return () => {
    stopWatching();
    appState.remove();
  };
}
