import { localDate } from '@branchline/domain/core/time';
import { planApi, templateApi } from '@branchline/domain/plans/api';
import type { DailyPlan } from '@branchline/domain/plans/records';
import { isShutAllDay, mayGenerate } from '@branchline/domain/plans/rules';
import { compareByStart, planProgress } from '@branchline/domain/tasks/agenda';
import { withState } from '@branchline/domain/tasks/state';
import { sql } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { withoutEditTimes } from '#server/platform/records/paging';
import { generatePlans } from './generation';
import { addTemplate, editTemplate, listTemplates, readTemplate } from './templates';

async function openPlan(call: MemberWork & { params: { id: string; date: string } }): Promise<DailyPlan> {
  const { id, date } = call.params;
  const branch = await branchStore.find(call, id);
  if (mayGenerate(date, localDate(call.now, branch.timeZone))) await generatePlans(call, [{ branch, date }]);
  const rows = await call.db
    .selectFrom('tasks')
    .selectAll()
    .where('branchId', '=', id)
    .where('date', '=', date)
    // What an edit of its template withdrew is no part of the plan, unless somebody worked on it.
    .where(sql<boolean>`(template_id is null or cancelled_at is null or started_at is not null)`)
    .execute();
  const tasks = rows.sort(compareByStart).map((task) => withState(withoutEditTimes(task), call.now));
  return { branchId: id, date, tasks, percent: planProgress(tasks).percent, closed: isShutAllDay(branch, date) };
}

export const planRoutes: Route[] = [
  route(planApi.read, openPlan),
  route(planApi.generate, openPlan),
  route(templateApi.list, (call) => listTemplates(call, call.query)),
  route(templateApi.read, (call) => readTemplate(call, call.params.id)),
  route(templateApi.create, (call) => addTemplate(call, call.body)),
  route(templateApi.edit, (call) => editTemplate(call, call.params.id, call.body)),
];
