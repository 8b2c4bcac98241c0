import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { Words } from '@/components/ui/words';
import { forgetLastScreen } from '@/src/lib/place/destination';
import { restartApp } from '@/src/lib/place/launch';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  // Otherwise every start would reopen the screen that failed.
  useEffect(forgetLastScreen, []);
  return (
    <GatePage title="This screen stopped working" intro="Your drafts and unsent changes are safe on this device.">
      <Words variant="caption" tone="soft" selectable numberOfLines={4}>
        {error.message}
      </Words>
      <ActionButton label="Try again" onPress={retry} />
      <ActionButton label="Restart the app" variant="secondary" onPress={restartApp} />
    </GatePage>
  );
}
