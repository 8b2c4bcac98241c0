import type { assignmentApi } from '@branchline/domain/assignments/api';
import type { AssignmentEntry } from '@branchline/domain/assignments/records';
import type { Listing, QueryOf } from '@branchline/domain/core/endpoint';
import { foldText } from '@branchline/domain/core/text';
import { sql, type RawBuilder } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import type { MemberWork } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { inScope } from '#server/platform/records/scope';
import { countsOf } from './counts';
import { isVisibleTo, reachesAnyOf } from './store';

const ENTRY_FIELDS = [
  ...([
    'id',
    'title',
    'description',
    'steps',
    'priority',
    'referenceKeys',
    'proofRequired',
    'approvalRequired',
  ] as const),
  ...(['assigneeId', 'toManager', 'due', 'repeat', 'paused', 'measure', 'timeZone'] as const),
  ...(['sendAt', 'sentAt', 'remindedAt', 'cancelledAt', 'createdBy', 'createdAt'] as const),
];
const SORT_COLUMNS = { newest: 'createdAt', due: 'dueKey', title: 'searchText' };

/** Still to be sent, still repeating, or with work that is unfinished or awaits approval. */
const isOpen = ({ actor, now }: MemberWork): RawBuilder<boolean> => sql`(
  (cancelled_at is null and (sent_at is null
     or (repeat is not null and coalesce(repeat ->> 'until', '9999') >= ${now.slice(0, 10)})))
  or exists (select from tasks where tasks.assignment_id = assignments.id and ${inScope(actor, 'tasks.branchId')}
             and tasks.counted and (tasks.done_at is null or tasks.approval = 'pending')))`;

export async function listAssignments(
  work: MemberWork,
  { branchId, q = '', view, sort = 'newest', ...page }: QueryOf<typeof assignmentApi.list>,
): Promise<Listing<AssignmentEntry>> {
  let select = work.db
    .selectFrom('assignments')
    .select([...ENTRY_FIELDS, 'dueKey', 'searchText'])
    .where(isVisibleTo(work.actor));
  if (branchId) select = select.where(reachesAnyOf([(await branchStore.find(work, branchId)).id]));
  if (view === 'open') select = select.where(isOpen(work));
  if (view === 'mine') select = select.where('createdBy', '=', work.actor.id);
  if (view === 'repeating') select = select.where('repeat', 'is not', null);
  for (const word of foldText(q).match(/\S+/g) ?? [])
    select = select.where(sql<boolean>`strpos(search_text, ${word}) > 0`);

  const { items, nextCursor } = await pageOf(
    select,
    page,
    [SORT_COLUMNS[sort], 'id'],
    sort === 'newest' ? 'desc' : 'asc',
  );
  const countsFor = await countsOf(work, items);
  return {
    items: items.map(({ dueKey, searchText, ...entry }) => ({ ...entry, counts: countsFor(entry.id) })),
    nextCursor,
  };
}
