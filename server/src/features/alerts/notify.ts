import { randomUUID } from 'node:crypto';
import type { NotificationRecord } from '@branchline/domain/alerts/records';
import { sql } from 'kysely';
import { insertMany } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

export interface Alert extends Pick<NotificationRecord, 'userId' | 'title' | 'body' | 'targetType' | 'targetId'> {
  /** A person gets at most one alert with a given key, however often a sweep or a retry sends it. */
  onceKey?: string;
}

/** Saves alerts with the transaction, in one statement, and sends them live once it has committed. */
export async function notify(work: OrgWork, alerts: readonly Alert[]): Promise<void> {
  // Plain literals, since spreading costs more than the insert when there are thousands.
  const rows = alerts.map(({ userId, title, body, targetType, targetId, onceKey = null }) => ({
    id: randomUUID(),
    userId,
    title,
    body,
    targetType,
    targetId,
    onceKey,
    createdAt: work.now,
  }));
  const mayRepeat = rows.some((row) => row.onceKey !== null);
  const ending = mayRepeat ? sql`on conflict do nothing returning id` : undefined;
  const saved = new Set(
    (await insertMany<'notifications', { id: string }>(work.db, 'notifications', rows, ending)).map((row) => row.id),
  );
  const records = rows
    .filter((row) => !mayRepeat || saved.has(row.id))
    .map(({ id, userId, title, body, targetType, targetId, createdAt }) => ({
      id,
      userId,
      title,
      body,
      targetType,
      targetId,
      createdAt,
      read: false,
    }));
  if (records.length > 0) work.deliver({ kind: 'notifications', records });
}
