import { accountApi } from '@branchline/domain/accounts/api';
import { LIMITS } from '@branchline/domain/core/limits';
import { tooLarge } from '@branchline/domain/core/refusal';
import { mediaApi } from '@branchline/domain/media/api';
import { skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '@/src/lib/api/http';
import { untilLoaded } from '@/src/lib/api/query-client';
import { sendUpload } from '@/src/lib/api/upload';
import { newId } from '@/src/lib/new-id';
import { useSession } from '@/src/lib/session';

/** An asset of expo-image-picker or expo-document-picker. `file` is set in a browser. */
export interface PickedVideo {
  uri: string;
  file?: Blob;
  mimeType?: string;
  size?: number;
  fileSize?: number;
}

/** Needs a connection, and is never queued. Progress runs from 0 to 1. Returns the key. */
export async function uploadVideo(asset: PickedVideo, onProgress?: (share: number) => void): Promise<string> {
  if ((asset.size ?? asset.fileSize ?? 0) > LIMITS.videoBytes) {
    throw tooLarge(`A video can be at most ${LIMITS.videoBytes / 2 ** 30} GB`);
  }
  // An expired token is renewed now, and not after a gigabyte has been sent with it.
  await callApi(accountApi.whoAmI);
  const key = newId();
  const file = asset.file ?? { uri: asset.uri, name: 'video', type: asset.mimeType ?? 'video/mp4' };
  await sendUpload(file, { key, onProgress, isVideo: true });
  return key;
}

/**
 * An address for expo-video, or `null` until there is one. It stays the same while the screen is open,
 * since a new one would restart the player.
 * @example const player = useVideoPlayer(useVideoSource(module.videoKey));
 */
export function useVideoSource(key: string | null | undefined): string | null {
  const serverAddress = useSession((session) => session.serverAddress);
  const { data } = useQuery({
    queryKey: ['video-link', key],
    queryFn: key ? () => callApi(mediaApi.link, { params: { key } }) : skipToken,
    staleTime: untilLoaded,
    gcTime: 0,
  });
  return data ? serverAddress + data.url : null;
}
