import { HOUR } from '@branchline/domain/core/time';
import { useEffect } from 'react';
import { create } from 'zustand';

/** The first screen loads before the rest of the app is fetched for offline use. */
const INSTALL_DELAY_MS = 1500;

const useUpdate = create<{ apply?: () => void }>(() => ({}));
const offer = (worker: ServiceWorker): void =>
  useUpdate.setState({ apply: () => worker.postMessage({ type: 'SKIP_WAITING' }) });

/** The service worker lets the app reload offline. A new build waits, since open tabs still need the old one's files. */
async function keepAppOnDevice(workers: ServiceWorkerContainer): Promise<void> {
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => (controlled ? location.reload() : (controlled = true)));
  const atStart = await workers.getRegistration('/app');
  if (atStart?.waiting) offer(atStart.waiting);
  if (!atStart) await new Promise((done) => setTimeout(done, INSTALL_DELAY_MS));

  const registration = atStart ?? (await workers.register('/app/service-worker.js', { scope: '/app' }));
  function offerWhenInstalled(): void {
    const worker = registration.installing;
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed' && controlled) offer(worker);
    });
  }
  offerWhenInstalled();
  registration.addEventListener('updatefound', offerWhenInstalled);
  setInterval(() => registration.update().catch(() => undefined), HOUR);
}

let started = false;

export function useAppUpdate(): (() => void) | undefined {
  useEffect(() => {
    // Browsers offer service workers only over HTTPS and on localhost.
    if (started || __DEV__ || !('serviceWorker' in navigator)) return;
    started = true;
    keepAppOnDevice(navigator.serviceWorker).catch(() => (started = false));
  }, []);
  return useUpdate((update) => update.apply);
}
