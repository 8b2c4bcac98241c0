import type { Instant } from '@branchline/domain/core/time';
import { blockTask, changeProof, claimTask, commentOn, finishTask, seeTask } from '@branchline/domain/tasks/actions';
import { tickStep, unblockTask, UNCHANGED, type TaskAction } from '@branchline/domain/tasks/actions';
import { taskApi } from '@branchline/domain/tasks/api';
import { isDoer } from '@branchline/domain/tasks/editing';
import { withState } from '@branchline/domain/tasks/state';
import { attachMedia } from '#server/features/media/attach';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { act, addTask, patchTask, winnersOf } from './act';
import { historyOf } from './history';
import { agendaOf, countViews, listTasks, ownTasks } from './lists';
import { taskStore } from './store';

type ActionCall = MemberWork & { params: { id: string }; body: { at?: Instant; editedAt?: Instant } };

const perform = async (call: ActionCall, action: TaskAction) =>
  act(call, await taskStore.lock(call, call.params.id), call.body.at ?? call.body.editedAt, action);

export const taskRoutes: Route[] = [
  route(taskApi.list, (call) => listTasks(call, call.query)),
  route(taskApi.summary, countViews),
  route(taskApi.agenda, (call) => agendaOf(call, call.query.branchId)),
  route(taskApi.mine, async (call) => ({ items: await ownTasks(call) })),
  route(taskApi.read, async (call) => {
    const task = await taskStore.find(call, call.params.id);
    return { ...withState(task, call.now), history: await historyOf(call, task.id) };
  }),

  route(taskApi.create, (call) => addTask(call, call.body)),
  route(taskApi.edit, (call) => patchTask(call, call.params.id, call.body)),
  route(taskApi.tick, (call) => perform(call, tickStep(call.params.stepId, call.body.done))),
  route(taskApi.complete, (call) => perform(call, finishTask)),
  route(taskApi.comment, (call) => perform(call, commentOn(call.body.text, call.body.id))),
  route(taskApi.block, (call) => perform(call, blockTask(call.body.reason))),
  route(taskApi.unblock, (call) => perform(call, unblockTask)),
  route(taskApi.see, (call) =>
    perform(call, (task, stamp) => (isDoer(call.actor, task) ? seeTask(task, stamp) : UNCHANGED)),
  ),

  route(taskApi.claim, async (call) => {
    const task = await perform(call, claimTask);
    // A hand-over that was made earlier but arrives later must not undo the claim.
    await winnersOf(call, task.id, { assigneeId: call.actor.id, editedAt: call.body.at });
    return task;
  }),

  route(taskApi.prove, async (call) => {
    const task = await taskStore.lock(call, call.params.id);
    await attachMedia(call, call.body.add ?? [], { branchId: task.branchId });
    return act(call, task, call.body.at, changeProof(call.body));
  }),
];
