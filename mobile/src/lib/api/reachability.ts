import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_EVERY_MS = 3000;

let watched: string | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
let [lastAsked, lastHeard] = [0, 0];

/**
 * Online means that the server answers. A device can have Wi-Fi and no way out, and a laptop
 * with no network at all can run the server itself. Call this on any sign of a change.
 */
export async function checkServer(): Promise<void> {
  if (!watched) return;
  const probe = (lastAsked += 1);
  const answered = await axios.get(`${watched}/health`, { timeout: PROBE_TIMEOUT_MS }).then(
    ({ status }) => status === 204,
    () => false,
  );
  // A slow failure must not undo what a later probe has found.
  if (probe <= lastHeard) return;
  lastHeard = probe;
  clearTimeout(nextProbe);
  onlineManager.setOnline(answered);
  if (!answered) nextProbe = setTimeout(checkServer, PROBE_EVERY_MS);
}

/** Returns the function that stops watching. */
export function watchServer(address: string): () => void {
  watched = address;
  // React Query would otherwise take the browser's word for it.
  onlineManager.setEventListener(() => undefined);
  void checkServer();
  return () => {
    watched = undefined;
    lastHeard = lastAsked;
    clearTimeout(nextProbe);
  };
}
