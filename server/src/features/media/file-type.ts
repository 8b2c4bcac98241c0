import { invalidField } from '@branchline/domain/core/refusal';
import type { MediaKind } from '@branchline/domain/media/api';

export interface FileType {
  kind: MediaKind;
  contentType: string;
}

/** How much of a file's start tells its type. */
export const SIGNATURE_BYTES = 12;

const SIGNATURES: [RegExp, MediaKind, string][] = [
  [/^\xff\xd8\xff/, 'photo', 'image/jpeg'],
  [/^\x89PNG\r\n/, 'photo', 'image/png'],
  [/^RIFF.{4}WEBP/s, 'photo', 'image/webp'],
  [/^.{4}ftypqt/s, 'video', 'video/quicktime'],
  // HEIC and AVIF pictures and M4A sound share the container, under other brands.
  [/^.{4}ftyp(iso|mp4|avc1|M4V|mmp4|dash|MSNV|XAVC|3g)/s, 'video', 'video/mp4'],
  [/^\x1aE\xdf\xa3/, 'video', 'video/webm'],
];

/** The name and the declared type of an upload count for nothing. */
export function typeOfContent(start: Buffer): FileType {
  const text = start.toString('latin1', 0, SIGNATURE_BYTES);
  const match = SIGNATURES.find(([signature]) => signature.test(text));
  if (!match) throw invalidField('file', 'Use a JPEG, PNG or WebP photo, or an MP4, MOV or WebM video');
  return { kind: match[1], contentType: match[2] };
}
