import { mediaApi } from '@branchline/domain/media/api';
import { signedRequest } from './http';

/** A Blob in a browser; on a phone, a reference that the network layer streams from disk. */
export type FormFile = Blob | { uri: string; name: string; type: string };

export const STALL_MS = 30_000;
/** After its last byte, a large video still has to reach the server's store. */
const VIDEO_STORING_MS = 10 * 60_000;

interface UploadOptions {
  key: string;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  isVideo?: boolean;
}

/** Takes as long as it needs on a slow network, and gives up only when nothing moves. */
export async function sendUpload(file: FormFile, { key, onProgress, isVideo }: UploadOptions): Promise<void> {
  const data = new FormData();
  data.append('id', key);
  data.append('file', file as Blob);
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function allow(milliseconds: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), milliseconds);
  }
  allow(STALL_MS);
  await signedRequest({
    method: 'POST',
    url: mediaApi.upload.path,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: stall.signal,
    onUploadProgress({ progress = 0 }) {
      allow(isVideo && progress === 1 ? VIDEO_STORING_MS : STALL_MS);
      onProgress?.(progress);
    },
  }).finally(() => clearTimeout(timer));
}
