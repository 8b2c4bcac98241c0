import { randomUUID } from 'node:crypto';
import { seesAllBranches, seesBranch, type Actor } from '@branchline/domain/accounts/roles';
import { branchesInTarget } from '@branchline/domain/branches/target';
import type { BodyOf, Listing, QueryOf } from '@branchline/domain/core/endpoint';
import { invalidField, notAllowed, notFound } from '@branchline/domain/core/refusal';
import { deviceTime } from '@branchline/domain/core/time';
import type { templateApi, TemplateInput } from '@branchline/domain/plans/api';
import type { PlanBranch, ScheduleTemplate, SeenTemplate } from '@branchline/domain/plans/records';
import { hasFilter, reachOf, revisedSpecs, targetOf, withSpecIds } from '@branchline/domain/plans/rules';
import { branchStore } from '#server/features/branches/store';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { recordStore } from '#server/platform/records/record-store';
import { requireBranch } from '#server/platform/records/scope';
import { takeTurns } from '#server/platform/work';
import { planBranches, plansLock, todayAt } from './generation';
import { revisePlans } from './revision';
import { catchUp } from './sweep';

type Reach = Pick<ScheduleTemplate, 'target' | 'branchIds'>;

const templateStore = recordStore('scheduleTemplates', { noun: 'That schedule' });

/** A manager changes only a template that lies wholly within their branches. */
const mayEdit = (actor: Actor, { target, branchIds }: Reach): boolean =>
  seesAllBranches(actor) ||
  (actor.role === 'manager' && !hasFilter(target) && branchIds.every((id) => seesBranch(actor, id)));

function seenBy(actor: Actor, template: ScheduleTemplate): SeenTemplate {
  const own = (ids?: string[]) => ids?.filter((id) => seesBranch(actor, id));
  const { target } = template;
  return {
    ...template,
    branchIds: own(template.branchIds) ?? [],
    target: { ...target, branchIds: own(target.branchIds), excludeBranchIds: own(target.excludeBranchIds) },
    tasks: withSpecIds(template.tasks),
    editable: mayEdit(actor, template),
  };
}

const reaches = (template: Reach, branches: readonly PlanBranch[]): boolean =>
  branchesInTarget(branches, targetOf(template)).length > 0;

export async function listTemplates(
  work: MemberWork,
  query: QueryOf<typeof templateApi.list>,
): Promise<Listing<SeenTemplate>> {
  const { db, actor } = work;
  let select = db
    .selectFrom('scheduleTemplates')
    .where('orgId', '=', work.orgId)
    .where('archived', '=', query.archived ?? false);
  if (query.branchId || !seesAllBranches(actor)) {
    const branches = query.branchId
      ? [await branchStore.find(work, query.branchId)]
      : await planBranches(work, actor.branchIds);
    const all = await select.select(['id', 'target', 'branchIds']).execute();
    select = select.where(
      isAnyOf(
        'id',
        all.flatMap((template) => (reaches(template, branches) ? template.id : [])),
      ),
    );
  }
  const page = await pageOf(select.selectAll(), query, ['createdAt', 'id']);
  return { ...page, items: page.items.map((template) => seenBy(actor, template)) };
}

export async function readTemplate(work: MemberWork, id: string): Promise<SeenTemplate> {
  const { actor } = work;
  const template = await templateStore.find(work, id);
  if (!seesAllBranches(actor) && !reaches(template, await planBranches(work, actor.branchIds))) throw notAllowed();
  return seenBy(actor, template);
}

/** Checks the branches that a request names. A manager's filter becomes the list of their own branches that it matches. */
async function checkedReach(work: MemberWork, input: Partial<TemplateInput>): Promise<Reach> {
  const { actor } = work;
  let reach = reachOf(input);
  if ((await planBranches(work, reach.branchIds)).length < reach.branchIds.length) throw notFound('That branch');
  for (const id of reach.branchIds) requireBranch(actor, id);
  if (!seesAllBranches(actor) && hasFilter(reach.target)) {
    const matched = branchesInTarget(await planBranches(work, actor.branchIds), targetOf(reach));
    reach = { target: {}, branchIds: matched.map(({ id }) => id) };
  }
  if (reach.branchIds.length === 0 && !hasFilter(reach.target)) {
    throw invalidField(input.target ? 'target' : 'branchIds', 'Choose at least one branch');
  }
  return reach;
}

/** Applies a saved template to the plans that exist, also at branches that it used to reach. */
async function rollOut(work: MemberWork, template: ScheduleTemplate, before?: Reach): Promise<void> {
  const reaches = before ? [before, template] : [template];
  const isPicked = reaches.every(({ target }) => !hasFilter(target));
  const branches = await planBranches(
    work,
    isPicked ? reaches.flatMap((reach) => targetOf(reach).branchIds ?? []) : undefined,
  );
  if (before) await revisePlans(work, [template], todayAt(branches, work.now));
  await catchUp(work, template.archived ? [] : branchesInTarget(branches, targetOf(template)));
  work.changed(['schedules'], isPicked ? branches.map(({ id }) => id) : null);
}

export async function addTemplate(work: MemberWork, body: BodyOf<typeof templateApi.create>): Promise<SeenTemplate> {
  const saved = await templateStore.createOnce(work, body.id, async (id) => {
    const { target, branchIds } = await checkedReach(work, body);
    await takeTurns(work, plansLock(work));
    const template = await templateStore.insert(work, {
      id,
      name: body.name,
      branchIds,
      target: JSON.stringify(target),
      weekdays: body.weekdays,
      tasks: JSON.stringify(revisedSpecs([], body.tasks, randomUUID)),
      createdBy: work.actor.id,
      createdAt: deviceTime(body.at, work.now),
    });
    await rollOut(work, template);
    return template;
  });
  return readTemplate(work, saved.id);
}

export async function editTemplate(
  work: MemberWork,
  id: string,
  body: BodyOf<typeof templateApi.edit>,
): Promise<SeenTemplate> {
  await takeTurns(work, plansLock(work));
  const before = await templateStore.lock(work, id);
  if (!mayEdit(work.actor, before)) throw notAllowed();
  const { target, branchIds, tasks, ...fields } = body;
  const reach = target || branchIds ? await checkedReach(work, body) : undefined;
  const { after } = await templateStore.merge(work, id, {
    ...fields,
    ...(reach && { branchIds: reach.branchIds, target: JSON.stringify(reach.target) }),
    tasks: tasks && JSON.stringify(revisedSpecs(before.tasks, tasks, randomUUID)),
  });
  await rollOut(work, after, before);
  return seenBy(work.actor, after);
}
