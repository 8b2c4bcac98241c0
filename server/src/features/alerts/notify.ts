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
  const rows = alerts.map(({ onceKey = null, ...alert }) => ({
    record: { ...alert, id: randomUUID(), createdAt: work.now, read: false },
    onceKey,
  }));
  const saved = await insertMany<'notifications', { id: string }>(
    work.db,
    'notifications',
    rows.map(({ record, onceKey }) => ({ ...record, onceKey })),
    sql`on conflict do nothing returning id`,
  );
  const savedIds = new Set(saved.map((row) => row.id));
  const records = rows.map((row) => row.record).filter((record) => savedIds.has(record.id));
  if (records.length > 0) work.deliver({ kind: 'notifications', records });
}
