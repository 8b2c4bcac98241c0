import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment, CountedAssignment } from '@branchline/domain/assignments/records';
import { withState } from '@branchline/domain/tasks/state';
import { asCsvFile } from '#server/platform/http/csv';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { addBranches, cancelAssignment, excuseTasks, raiseIssues, remindBehind } from './actions';
import { checkReadiness } from './check';
import { presented } from './counts';
import { createAssignment } from './create';
import { editAssignment, extendAssignment } from './edit';
import { listAssignments } from './list';
import { approveTasks, sendBack } from './review';
import { findAssignment, lockAssignment } from './store';
import { RESULT_HEADER, resultRows, trackAssignment } from './tracking';

/** Runs a change on the locked assignment, and answers with how it stands afterwards. */
async function changing(
  call: MemberWork & { params: { id: string } },
  change: (assignment: Assignment) => Promise<Assignment | void>,
): Promise<CountedAssignment> {
  const assignment = await lockAssignment(call, call.params.id);
  return presented(call, (await change(assignment)) ?? assignment);
}

export const assignmentRoutes: Route[] = [
  route(assignmentApi.list, (call) => listAssignments(call, call.query)),
  route(assignmentApi.read, async (call) => presented(call, await findAssignment(call, call.params.id))),
  route(assignmentApi.tracking, async (call) =>
    trackAssignment(call, await findAssignment(call, call.params.id), call.query),
  ),
  route(assignmentApi.results, async (call) => {
    const rows = await resultRows(call, await findAssignment(call, call.params.id), call.query.date);
    return asCsvFile(call.reply, 'assignment-results.csv', RESULT_HEADER, rows);
  }),

  route(assignmentApi.check, (call) => checkReadiness(call, call.body)),
  route(assignmentApi.create, async (call) => presented(call, await createAssignment(call, call.body))),

  route(assignmentApi.edit, (call) => changing(call, (locked) => editAssignment(call, locked, call.body))),
  route(assignmentApi.extend, (call) => changing(call, (locked) => extendAssignment(call, locked, call.body))),
  route(assignmentApi.addBranches, (call) => changing(call, (locked) => addBranches(call, locked, call.body.target))),
  route(assignmentApi.cancel, (call) => changing(call, (locked) => cancelAssignment(call, locked))),
  route(assignmentApi.excuse, (call) => changing(call, (locked) => excuseTasks(call, locked, call.body.taskIds))),
  route(assignmentApi.raiseIssues, (call) => changing(call, (locked) => raiseIssues(call, locked, call.body.taskIds))),
  route(assignmentApi.remind, async (call) => ({
    reminded: await remindBehind(call, await lockAssignment(call, call.params.id), call.body.date),
  })),

  route(assignmentApi.approve, async (call) => ({ approved: await approveTasks(call, call.body) })),
  route(assignmentApi.sendBack, async (call) => withState(await sendBack(call, call.params.id, call.body), call.now)),
];
