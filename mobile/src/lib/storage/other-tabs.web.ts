import type { TabChannel } from './other-tabs';

/** Tabs share one store, so each tells the others what to read again. */
export function joinTabs(name: string, onChanged: (key: string) => void): TabChannel {
  let channel: BroadcastChannel | undefined = new BroadcastChannel(name);
  channel.addEventListener('message', ({ data }: MessageEvent<string>) => onChanged(data));
  return {
    tell: (key) => channel?.postMessage(key),
    close() {
      channel?.close();
      channel = undefined;
    },
  };
}
