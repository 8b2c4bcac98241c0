import { urlOf } from '@branchline/domain/core/endpoint';
import { signedOut } from '@branchline/domain/core/refusal';
import { signedRequest } from '../api/http';
import { sendUpload } from '../api/upload';
import { useSession } from '../session';
import { photoFiles } from '../storage/photo-files';
import { photoGone } from './photo-lane';
import type { Surroundings } from './write-queue';

/** How one user's queue reaches the server. Nothing is ever sent as whoever signs in next. */
export function sendersFor(userId: string): Pick<Surroundings, 'send' | 'upload' | 'removeFile'> {
  function requireOwner(): void {
    if (useSession.getState().account?.user.id !== userId) throw signedOut();
  }
  return {
    async send({ key, method, path, input }) {
      requireOwner();
      return signedRequest({ method, url: urlOf(path, input), data: input.body, headers: { 'Idempotency-Key': key } });
    },
    async upload({ key, file }) {
      const content = await photoFiles.forUpload(file);
      if (!content) throw photoGone();
      requireOwner();
      await sendUpload(content, { key });
    },
    removeFile: photoFiles.remove,
  };
}
