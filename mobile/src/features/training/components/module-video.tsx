import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { useVideoSource } from '@/src/features/media/video';
import { useOnline } from '@/src/lib/api/connectivity';
import { color, corner } from '@/src/lib/theme';

function Player({ source, onRetry }: { source: string; onRetry: () => void }): ReactElement {
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status !== 'error') return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
  return (
    <Notice tone="bad" message="This video could not be played on this device.">
      <ActionButton label="Try again" variant="secondary" compact onPress={onRetry} />
    </Notice>
  );
}

export function ModuleVideo({ videoKey }: { videoKey: string }): ReactElement {
  const source = useVideoSource(videoKey);
  const online = useOnline();
  const [tries, setTries] = useState(0);
  if (source) return <Player key={tries} source={source} onRetry={() => setTries(tries + 1)} />;
  return online ? <View style={styles.video} /> : <Notice message="The video needs a connection." />;
}

const styles = StyleSheet.create({
  video: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: color.ink,
  },
});
