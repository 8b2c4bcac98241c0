import { countOf } from '@branchline/domain/core/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useSlow } from '@/hooks/use-slow';
import { useOnline } from '@/src/lib/api/connectivity';
import { TIMEOUT_MS } from '@/src/lib/api/http';
import { color, corner, lift, space } from '@/src/lib/theme';
import { useAppUpdate } from './app-update';
import { Strip, type StripProps } from './components/strip';
import { SyncSheet } from './sync-sheet';
import { useUnsent } from './use-unsent';

/** It floats, so that a slow tap never moves the buttons under a thumb. */
function Spinner(): ReactElement {
  return (
    <Row gap="xs" style={styles.spinner}>
      <ActivityIndicator size={14} color={color.accent} aria-label="Syncing" />
      <Words variant="caption" tone="soft">
        Syncing…
      </Words>
    </Row>
  );
}

/** Says when this device and the server differ, and opens the sync sheet. */
export function SyncBanner(): ReactElement {
  const [open, setOpen] = useState(false);
  const [online, applyUpdate, now] = [useOnline(), useAppUpdate(), Date.parse(useNow(5000))];
  const { waiting, refused, uploading, missed } = useUnsent();
  const underWay = [...waiting, ...uploading];
  const problems = refused.length + missed.length;
  const slow = useSlow(online && underWay.length > 0);
  const stuck = slow && underWay.some(({ reason, order }) => reason || order < now - TIMEOUT_MS);

  function stripToShow(): StripProps | undefined {
    const onPress = (): void => setOpen(true);
    if (!online) {
      const aside = problems > 0 ? `${problems} not saved` : underWay.length > 0 ? `${underWay.length} waiting` : '';
      return { icon: CloudOff, tone: 'caution', message: 'Offline – changes will sync', aside, onPress };
    }
    if (problems > 0) {
      const message = `${countOf(problems, 'change')} not saved`;
      return { icon: TriangleAlert, tone: 'bad', message, aside: 'Review', onPress };
    }
    if (stuck) {
      const message = `${countOf(underWay.length, 'change')} waiting to sync`;
      return { icon: CloudUpload, tone: 'accent', message, onPress };
    }
    const update = { icon: RefreshCw, tone: 'accent', message: 'A new version is ready', aside: 'Reload' } as const;
    return applyUpdate && { ...update, onPress: applyUpdate };
  }

  const strip = stripToShow();
  return (
    <>
      {strip ? <Strip {...strip} /> : null}
      {slow && !stuck ? <Spinner /> : null}
      <SyncSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    top: -space.md,
    zIndex: 1,
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
    ...lift.bar,
  },
});
