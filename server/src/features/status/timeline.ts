import type { Listing } from '@branchline/domain/core/endpoint';
import { ATTENTION_SCORE } from '@branchline/domain/status/causes';
import type { TimelineEntry } from '@branchline/domain/status/records';
import { sql } from 'kysely';
import { pageOf } from '#server/platform/records/paging';
import type { OrgWork } from '#server/platform/work';

type Entry = Omit<TimelineEntry, 'byName'> & { by: string | null };

/** The digit that starts each id orders entries of one instant: the cause, then the status that it brought. */
export function readTimeline(
  { db }: OrgWork,
  branchId: string,
  page: { limit?: number; cursor?: string },
): Promise<Listing<TimelineEntry>> {
  const entries = sql<Entry>`(
    select case kind when 'setting' then '1' else '3' end || id as id, at, kind, title, why, by, null::uuid as record_id
    from branch_events where branch_id = ${branchId}
    union all
    select '1' || id, created_at, 'issue', 'Issue logged', title || ', severity ' || severity, created_by, id
    from issues where branch_id = ${branchId}
    union all
    select '2' || id || position, (move ->> 'at')::timestamptz, 'issue',
           case move ->> 'to' when 'resolved' then 'Issue resolved' else 'Issue started' end,
           title, (move ->> 'by')::uuid, id
    from issues, jsonb_array_elements(moves) with ordinality as moved (move, position)
    where branch_id = ${branchId} and move ->> 'to' <> 'open'
    union all
    select '0' || id, submitted_at, 'audit',
           'Audit scored ' || trim_scale(case when score < ${ATTENTION_SCORE}
             then least(round(score::numeric, 1), ${ATTENTION_SCORE - 0.1}) else round(score::numeric, 1) end),
           template_name, auditor_id, id
    from audits where branch_id = ${branchId} and state = 'submitted'
    union all
    select '0' || id, created_at, 'setting', 'Branch added', '', null, null from branches where id = ${branchId}
  )`;
  const select = db
    .selectFrom(entries.as('entry'))
    .select(['entry.id', 'at', 'kind', 'title', 'why', 'recordId'])
    .select(sql<string | null>`(select name from users where users.id = entry.by)`.as('byName'));
  return pageOf(select, page, ['at', 'entry.id'], 'desc');
}
