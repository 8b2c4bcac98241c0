import { mediaApi, type PhotoSize } from '@branchline/domain/media/api';
import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSlow } from '@/hooks/use-slow';
import { callApi } from '@/src/lib/api/http';
import { untilLoaded } from '@/src/lib/api/query-client';
import { jpegUri } from '@/src/lib/jpeg-uri';
import { useQueuedPhoto } from '@/src/lib/queue/use-queue';
import { photoFiles } from '@/src/lib/storage/photo-files';
import { color } from '@/src/lib/theme';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const KEPT_IN_MEMORY_MS = { thumb: 30 * 60_000, full: 60_000 };

/** Fetched with the session's header, so that no address gives the photo away. */
async function loadPhoto(key: string, size: PhotoSize, file: string | undefined): Promise<string> {
  const own = file && (await photoFiles.forDisplay(file));
  if (own) return own;
  const how = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
  return jpegUri((await callApi(mediaApi.read, { params: { key }, query: { size } }, how)) as ArrayBuffer);
}

interface PhotoProps {
  mediaKey: string;
  /** A thumbnail fills its frame; a full photo fits inside it. */
  size?: PhotoSize;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * A photo by its key, whether uploaded or still on this device. `style` must give it a size.
 * @example <Photo mediaKey={key} size="thumb" style={styles.tile} />
 */
export function Photo({ mediaKey, size = 'thumb', label = 'Photo', style }: PhotoProps): ReactElement {
  const file = useQueuedPhoto(mediaKey)?.file;
  const { data: uri, isFetching } = useQuery({
    queryKey: ['photo', mediaKey, size],
    queryFn: () => loadPhoto(mediaKey, size, file),
    networkMode: 'offlineFirst',
    staleTime: untilLoaded,
    gcTime: KEPT_IN_MEMORY_MS[size],
  });
  const slow = useSlow(isFetching);
  const missing = !uri && !isFetching;
  return (
    <View
      accessible
      role="img"
      aria-label={missing ? `${label}, not available now` : label}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode={size === 'thumb' ? 'cover' : 'contain'} style={StyleSheet.absoluteFill} />
      ) : null}
      {slow ? <ActivityIndicator color={color.inkQuiet} aria-label="Loading" /> : null}
      {missing ? <ImageOff size={22} color={color.inkQuiet} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: color.sunken },
});
