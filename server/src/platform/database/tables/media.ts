import type { Instant } from '@branchline/domain/core/time';
import type { MediaKind } from '@branchline/domain/media/api';
import type { TableOf } from '../table';

export interface MediaRow {
  /** The key. */
  id: string;
  ownerId: string;
  kind: MediaKind;
  contentType: string;
  bytes: number;
  thumbBytes: number;
  /** The row comes before its files and goes after them, so that a crash leaves no file without a row. */
  state: 'storing' | 'uploaded' | 'attached' | 'removing';
  /** Everyone at these branches may read it. */
  branchIds: string[];
  /** Everyone but staff at these branches may read it. */
  leadBranchIds: string[];
  forEveryone: boolean;
  uploadedAt: Instant;
}

declare module '../table' {
  interface Tables {
    media: TableOf<MediaRow, 'thumbBytes' | 'state' | 'branchIds' | 'leadBranchIds' | 'forEveryone'>;
  }
}
