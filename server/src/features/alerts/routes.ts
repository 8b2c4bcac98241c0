import { alertApi } from '@branchline/domain/alerts/api';
import { notFound } from '@branchline/domain/core/refusal';
import { recountPushTokens } from '#server/features/accounts/sessions';
import { looseRoute, route, type MemberWork, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { transact } from '#server/platform/work';

const COLUMNS = ['id', 'userId', 'title', 'body', 'targetType', 'targetId', 'createdAt', 'read'] as const;

const own = ({ db, actor }: MemberWork) => db.selectFrom('notifications').where('userId', '=', actor.id);

/** An update of the actor's alerts, which their other devices hear of. */
function updateOwn({ db, actor, deliver }: MemberWork, read: boolean) {
  deliver({ kind: 'personal-change', userIds: [actor.id], topics: ['alerts'] });
  return db.updateTable('notifications').set({ read }).where('userId', '=', actor.id);
}

const missing = (): Error => notFound('That alert');

export const alertRoutes: Route[] = [
  route(alertApi.list, async (call) => {
    const { read } = call.query;
    const wanted = read === undefined ? own(call) : own(call).where('read', '=', read);
    const page = await pageOf(wanted.select(COLUMNS), call.query, ['createdAt', 'id'], 'desc');
    const count = own(call)
      .select((row) => row.fn.countAll<number>().as('unread'))
      .where('read', '=', false);
    return { ...page, ...(await count.executeTakeFirstOrThrow()) };
  }),

  route(alertApi.read, (call) =>
    own(call).select(COLUMNS).where('id', '=', call.params.id).executeTakeFirstOrThrow(missing),
  ),

  route(alertApi.mark, (call) =>
    updateOwn(call, call.body.read)
      .where('id', '=', call.params.id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(missing),
  ),

  route(alertApi.markAllRead, async (call) => {
    await updateOwn(call, true)
      .where('read', '=', false)
      .where('createdAt', '<=', call.body.upTo ?? call.now)
      .execute();
  }),

  looseRoute(alertApi.registerDevice, ({ services, caller, body }) =>
    transact(services, async (work) => {
      await work.db.updateTable('sessions').set({ pushToken: body.token }).where('id', '=', caller.sessionId).execute();
      await recountPushTokens(work, [caller.id]);
    }),
  ),
];
