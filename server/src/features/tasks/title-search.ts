import { foldText, searchFor } from '@branchline/domain/core/text';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { inScope } from '#server/platform/records/scope';

/** The condition for a search of tasks or issues: the text is in the title, or names the branch. */
export async function titleOrBranchHas({ db, actor }: MemberWork, text: string): Promise<RawBuilder<boolean>> {
  const matches = searchFor(text);
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where(inScope(actor, 'branches.id'))
    .execute();
  const named = branches.filter(({ name }) => matches(foldText(name))).map(({ id }) => id);
  return sql<boolean>`(strpos(lower(title), lower(${text})) > 0 or ${isAnyOf('branchId', named)})`;
}
