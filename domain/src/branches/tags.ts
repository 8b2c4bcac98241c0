import { distinct } from '../core/collections';

/** Tags as typed in one field or one cell. */
export const splitTags = (text: string): string[] =>
  distinct(text.split(/[,;|]/).map((tag) => tag.trim())).filter(Boolean);
