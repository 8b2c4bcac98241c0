import { CHECKLIST_TYPES } from '@branchline/domain/audits/records';
import { groupBy } from '@branchline/domain/core/collections';
import type { CalendarDate } from '@branchline/domain/core/time';
import { ATTENTION_SEVERITY, type Evidence } from '@branchline/domain/status/causes';
import { USUAL_DAYS_BACK } from '@branchline/domain/status/usual';
import { sql, type RawBuilder } from 'kysely';
import type { OrgWork } from '#server/platform/work';

export interface BranchEvidence extends Evidence {
  openIssues: number;
  /** The hourly counts of the earlier days that make today's usual. */
  usualDays: (number | null)[][];
  hadCounter: boolean;
}

type Of<Row> = Row & { branchId: string };

/** Reads what the status of these branches rests on, by index, so that history adds nothing to the cost. */
export async function gatherEvidence(
  { db, orgId }: OrgWork,
  days: { branchId: string; date: CalendarDate }[],
): Promise<(branchId: string) => BranchEvidence> {
  const ids = days.map((day) => day.branchId);
  const byBranch = async <Row>(query: RawBuilder<Of<Row>>): Promise<Map<string, Of<Row>[]>> =>
    groupBy((await query.execute(db)).rows, (row) => row.branchId);

  const issues = await byBranch(sql<Of<Evidence['issues'][number] & { severity: number }>>`
    select branch_id, id, title, severity, created_at, created_by from issues
    where org_id = ${orgId} and branch_id = any(${ids}) and resolved_at is null order by id`);
  const audits = await byBranch(sql<Of<Evidence['audits'][number]>>`
    select latest.* from unnest(${ids}::uuid[]) as branch (id), unnest(${CHECKLIST_TYPES}::text[]) as kind (type),
    lateral (
      select branch_id, id, type, template_name, auditor_id, score, submitted_at from audits
      where branch_id = branch.id and type = kind.type and state = 'submitted'
      order by submitted_at desc, id desc limit 1
    ) as latest`);
  const traffic = await byBranch(sql<Of<Pick<BranchEvidence, 'usualDays' | 'hadCounter'>>>`
    select day.branch_id,
      to_json(array(
        select to_json(hours) from traffic_days where branch_id = day.branch_id
          and date = any(array[${sql.raw(USUAL_DAYS_BACK.map((back) => `day.date - ${back}`).join(', '))}])
      )) as usual_days,
      (select true from traffic_days where branch_id = day.branch_id and last_counter_hour is not null
        and date between day.date - 7 and day.date - 1 limit 1) is not null as had_counter
    from unnest(${ids}::uuid[], ${days.map((day) => day.date)}::date[]) as day (branch_id, date)`);

  return (branchId) => {
    const open = issues.get(branchId) ?? [];
    const { usualDays = [], hadCounter = false } = traffic.get(branchId)?.[0] ?? {};
    return {
      issues: open.filter((issue) => issue.severity === ATTENTION_SEVERITY),
      openIssues: open.length,
      audits: audits.get(branchId) ?? [],
      usualDays,
      hadCounter,
    };
  };
}
