import { object } from 'yup';
import { ROLES } from '../accounts/roles';
import { endpoint } from '../core/endpoint';
import { oneOf, secretText } from '../core/fields';
import type { Instant } from '../core/time';

export type MediaKind = 'photo' | 'video';
const PHOTO_SIZES = ['thumb', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The code of the refusal of a key with no file behind it. A device that still has the file uploads it again. */
export const NOT_UPLOADED = 'not_uploaded';

export const mediaApi = {
  upload: endpoint<{ key: string; kind: MediaKind }>()({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or a video in the field "file". A UUID in the field "id" becomes its key',
    allow: ROLES,
    consumes: 'multipart/form-data',
  }),
  read: endpoint<unknown>()({
    method: 'GET',
    path: '/media/:key',
    summary: "The file, a range of it, or a photo's thumbnail",
    allow: ROLES,
    query: object({ size: oneOf(PHOTO_SIZES) }),
  }),
  link: endpoint<{ url: string; expiresAt: Instant }>()({
    method: 'GET',
    path: '/media/:key/link',
    summary: 'A short-lived address of the file, for a player that cannot send a header',
    allow: ROLES,
  }),
  stream: endpoint<unknown>()({
    method: 'GET',
    path: '/media/:key/stream',
    summary: 'The file behind a short-lived address',
    allow: 'anyone',
    query: object({ ticket: secretText().required('Open the whole link') }),
  }),
};
