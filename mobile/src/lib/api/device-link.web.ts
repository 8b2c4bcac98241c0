// In Chromium netinfo listens only to `navigator.connection`, which can miss going offline.
export function watchDevice(onLink: (linked: boolean) => void, onFront: (inFront: boolean) => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('online', () => onLink(true), options);
  window.addEventListener('offline', () => onLink(false), options);
  document.addEventListener('visibilitychange', () => onFront(!document.hidden), options);
  return () => watching.abort();
}
