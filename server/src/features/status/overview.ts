import { notFound } from '@branchline/domain/core/refusal';
import { addDays, localDate } from '@branchline/domain/core/time';
import type { BranchOverview } from '@branchline/domain/status/records';
import { USUAL_DAYS_BACK, usualHours } from '@branchline/domain/status/usual';
import type { NotNull } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import type { MemberWork } from '#server/platform/http/route';
import { readBoardFacts, rowMaker } from './board';
import { readPresence } from './presence';

const ISSUES_SHOWN = 5;
const AUDITS_SHOWN = 6;

export async function readOverview(call: MemberWork, branchId: string): Promise<BranchOverview> {
  const { db, now } = call;
  const [facts] = await readBoardFacts(call, { branchIds: [branchId], withArchived: true });
  const branch = await branchStore.find(call, branchId);
  if (!facts) throw notFound('That branch');
  const today = localDate(now, branch.timeZone);

  const manager = await db.selectFrom('users').select(['id', 'name']).where('id', '=', branch.managerId).execute();
  const issues = await db
    .selectFrom('issues')
    .select(['id', 'title', 'severity', 'state', 'createdAt'])
    .where('orgId', '=', call.orgId)
    .where('branchId', '=', branchId)
    .where('resolvedAt', 'is', null)
    .orderBy('severity', 'desc')
    .orderBy('createdAt')
    .limit(ISSUES_SHOWN)
    .execute();
  const audits = await db
    .selectFrom('audits')
    .select(['id', 'templateName', 'date', 'score'])
    .where('branchId', '=', branchId)
    .where('state', '=', 'submitted')
    .orderBy('date', 'desc')
    .orderBy('submittedAt', 'desc')
    .limit(AUDITS_SHOWN)
    .$narrowType<{ score: NotNull }>()
    .execute();
  const days = await db
    .selectFrom('trafficDays')
    .select(['date', 'hours'])
    .where('branchId', '=', branchId)
    .where('date', 'in', [today, ...USUAL_DAYS_BACK.map((back) => addDays(today, -back))])
    .execute();

  return {
    branch,
    row: rowMaker(now)(facts),
    today,
    manager: manager[0] ?? null,
    issues,
    plan: { done: facts.planDone, total: facts.planTotal },
    audits,
    traffic: {
      today: days.find((day) => day.date === today)?.hours ?? Array<null>(24).fill(null),
      usual: usualHours(days.filter((day) => day.date !== today).map((day) => day.hours)),
    },
    people: await readPresence(call, branchId, today),
    deviceSeenAt: facts.deviceSeenAt,
  };
}
