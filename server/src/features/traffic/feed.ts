import { createHash, randomBytes } from 'node:crypto';
import { signedOut } from '@branchline/domain/core/refusal';
import { feedKeyApi, trafficApi } from '@branchline/domain/traffic/api';
import { branchesNamedIn, sortFeed } from '@branchline/domain/traffic/counts';
import type { FeedKey } from '@branchline/domain/traffic/records';
import { sql } from 'kysely';
import { looseRoute, route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { recordStore } from '#server/platform/records/record-store';
import { bindToOrg, transact } from '#server/platform/work';
import { saveCounts } from './counts';

const keyStore = recordStore('feedKeys', { noun: 'That key' });

const hashOf = (key: string): string => createHash('sha256').update(key).digest('hex');
const shown = ({ id, name, createdAt, lastUsedAt }: FeedKey): FeedKey => ({ id, name, createdAt, lastUsedAt });

export const feedRoutes: Route[] = [
  route(feedKeyApi.list, async ({ db, query }) => {
    const page = await pageOf(db.selectFrom('feedKeys').selectAll().where('revoked', '=', false), query, [
      'createdAt',
      'id',
    ]);
    return { ...page, items: page.items.map(shown) };
  }),

  route(feedKeyApi.create, async (call) => {
    const key = `blf_${randomBytes(32).toString('base64url')}`;
    const record = await keyStore.createOnce(call, call.body.id, (id) =>
      keyStore.insert(call, { id, name: call.body.name, keyHash: hashOf(key), createdAt: call.now }),
    );
    call.changed(['settings'], null);
    return { ...shown(record), ...(record.keyHash === hashOf(key) && { key }) };
  }),

  route(feedKeyApi.revoke, async (call) => {
    const { id } = await keyStore.lock(call, call.params.id);
    await keyStore.update(call, id, { revoked: true });
    call.changed(['settings'], null);
  }),

  looseRoute(trafficApi.feed, ({ services, request, body }) =>
    transact(services, async (unbound) => {
      const given = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
      const key = await unbound.db
        .selectFrom('feedKeys')
        .select(['id', 'orgId'])
        .where('keyHash', '=', hashOf(given))
        .where('revoked', '=', false)
        .executeTakeFirst();
      if (!key) throw signedOut('Send a feed key that is in use as the bearer token');
      const work = await bindToOrg(unbound, key.orgId);
      const { ids, codes } = branchesNamedIn(body.counts);
      const branches = await work.db
        .selectFrom('branches')
        .select(['id', 'code'])
        .where(
          sql<boolean>`org_id = ${key.orgId} and (id = any(${ids}) or lower(code) = any(array(select lower(unnest(${codes}::text[])))))`,
        )
        .execute();
      const { counts, rejected } = sortFeed(body.counts, branches);
      await saveCounts(work, counts, 'counter', work.now);
      await keyStore.update(work, key.id, { lastUsedAt: work.now });
      return { accepted: counts.length, rejected };
    }),
  ),
];
