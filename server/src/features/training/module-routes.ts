import { invalidField } from '@branchline/domain/core/refusal';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import { moduleApi, VIDEO_NEEDED } from '@branchline/domain/training/api';
import { markQuiz, moduleShownTo } from '@branchline/domain/training/quiz';
import type { Progress } from '@branchline/domain/training/records';
import { sql } from 'kysely';
import { attachMedia } from '#server/features/media/attach';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { recordStore } from '#server/platform/records/record-store';

const moduleStore = recordStore('trainingModules', { noun: 'That module' });

/** Progress only moves forward: a pass stays, and so does the best score. */
async function advance(
  call: MemberWork,
  moduleId: string,
  { passed, score }: { passed: boolean; score: number },
  at: Instant | undefined,
): Promise<Progress> {
  const progress = await call.db
    .insertInto('trainingProgress')
    .values({
      userId: call.actor.id,
      moduleId,
      state: passed ? 'passed' : 'in_progress',
      bestScore: score,
      updatedAt: deviceTime(at, call.now),
    })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'moduleId']).doUpdateSet({
        state: sql`case when training_progress.state = 'passed' then 'passed' else excluded.state end`,
        bestScore: sql`greatest(training_progress.best_score, excluded.best_score)`,
        updatedAt: sql`greatest(training_progress.updated_at, excluded.updated_at)`,
      }),
    )
    .returning(['userId', 'moduleId', 'state', 'bestScore', 'updatedAt'])
    .executeTakeFirstOrThrow();
  call.changed(['training'], call.actor.branchIds);
  return progress;
}

export const moduleRoutes: Route[] = [
  route(moduleApi.list, async ({ db, actor, query }) => {
    const modules = db
      .selectFrom('trainingModules')
      .selectAll()
      .where('orgId', '=', actor.orgId)
      .where('archived', '=', query.archived ?? false);
    const page = await pageOf(modules, query, ['createdAt', 'id']);
    return { ...page, items: page.items.map((module) => moduleShownTo(actor, module)) };
  }),

  route(moduleApi.read, async (call) => moduleShownTo(call.actor, await moduleStore.find(call, call.params.id))),

  route(moduleApi.create, (call) =>
    moduleStore.createOnce(call, call.body.id, async (id) => {
      const { at, quiz, ...fields } = call.body;
      if (fields.videoKey) await attachMedia(call, [fields.videoKey], 'organisation', 'video');
      call.changed(['training'], null);
      return moduleStore.insert(call, {
        ...fields,
        id,
        quiz: JSON.stringify(quiz),
        createdAt: deviceTime(at, call.now),
      });
    }),
  ),

  route(moduleApi.edit, async (call) => {
    const quiz = call.body.quiz && JSON.stringify(call.body.quiz);
    const { before, after } = await moduleStore.merge(call, call.params.id, { ...call.body, quiz });
    if (after.kind === 'video' && !after.videoKey) throw invalidField('videoKey', VIDEO_NEEDED);
    if (after.videoKey && after.videoKey !== before.videoKey) {
      await attachMedia(call, [after.videoKey], 'organisation', 'video');
    }
    call.changed(['training'], null);
    return after;
  }),

  route(moduleApi.begin, async (call) => {
    const { id } = await moduleStore.find(call, call.params.id);
    return advance(call, id, { passed: false, score: 0 }, call.body.at);
  }),

  route(moduleApi.attempt, async (call) => {
    const module = await moduleStore.find(call, call.params.id);
    const marking = markQuiz(module, call.body.answers);
    return { ...(await advance(call, module.id, marking, call.body.at)), ...marking };
  }),
];
