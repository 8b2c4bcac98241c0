import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Branch, ImportProblem, ImportResult } from '@branchline/domain/branches/records';
import { readBranchSheet, type SheetRow } from '@branchline/domain/branches/spreadsheet';
import { distinct } from '@branchline/domain/core/collections';
import { winningFields, type EditTimes } from '@branchline/domain/core/merge';
import { Refusal } from '@branchline/domain/core/refusal';
import { sql } from 'kysely';
import type { LinkContext } from '#server/features/accounts/links';
import { inviteMany } from '#server/features/people/invites';
import { logSetting } from '#server/features/status/events';
import { insertMany, isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { takeTurns } from '#server/platform/work';
import { letManagersIn, whyNotManager } from './managers';
import { branchesSaved } from './saved';

const FIELDS = ['code', 'name', 'addressText', 'region', 'tags', 'timeZone', 'hours', 'managerId'] as const;
const SAMPLE_SIZE = 20;

type Imported = Pick<Branch, 'id' | 'archived' | (typeof FIELDS)[number]> & { edited: EditTimes };

interface Step {
  branch: Imported;
  outcome: ImportResult['sample'][number]['outcome'];
  /** The address of a manager who has no account here. */
  invite?: string;
}

function textOf(body: unknown): string {
  if (!Buffer.isBuffer(body)) throw new Refusal(400, 'invalid', 'Send the file as the body, with the type text/csv');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(body);
  } catch {
    const message = 'This file is not UTF-8 text. In your spreadsheet choose Save As, then "CSV UTF-8", and try again.';
    throw new Refusal(400, 'unreadable_file', message);
  }
}

const blankBranch = (): Omit<Imported, 'code' | 'name' | 'timeZone'> => ({
  id: randomUUID(),
  addressText: '',
  region: null,
  tags: [],
  hours: null,
  managerId: null,
  archived: false,
  edited: {},
});

async function planSteps(call: MemberWork, rows: SheetRow[]): Promise<{ steps: Step[]; problems: ImportProblem[] }> {
  const { db, orgId, now } = call;
  const existing = await db
    .selectFrom('branches')
    .select(['id', 'archived', 'edited', ...FIELDS])
    .where('orgId', '=', orgId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const byCode = new Map(existing.map((branch) => [(branch.code ?? branch.id).toLowerCase(), branch]));
  const members = await db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'role', 'active'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('email', distinct(rows.flatMap((row) => row.managerEmail ?? []))))
    .execute();
  const byEmail = new Map(members.map((member) => [member.email, member]));

  const problems: ImportProblem[] = [];
  const steps = rows.map(({ row, fields, managerEmail }): Step => {
    const manager = byEmail.get(managerEmail ?? '');
    const message = manager && whyNotManager(manager);
    if (message) problems.push({ row, message });
    const invite = manager ? undefined : managerEmail;
    const known = byCode.get(fields.code.toLowerCase());
    // The code only finds the branch: it keeps its own spelling, or its lack of one.
    const given = { ...fields, code: known ? undefined : fields.code, managerId: manager?.id };
    const differing = Object.entries(given).filter(
      ([field, value]) => !isDeepStrictEqual(value, known?.[field as keyof typeof given]),
    );
    const { changes, edited } = winningFields(known?.edited ?? {}, Object.fromEntries(differing), now);
    const branch = { ...(known ?? blankBranch()), ...changes, edited } as Imported;
    return { branch, invite, outcome: !known ? 'new' : Object.keys(changes).length > 0 ? 'changed' : 'unchanged' };
  });
  return { steps, problems };
}

async function save(call: MemberWork, created: Imported[], changed: Imported[]): Promise<void> {
  const branches = [...created, ...changed];
  const replaced = [...FIELDS, 'edited'].map((field) => sql`${sql.ref(field)} = ${sql.ref(`excluded.${field}`)}`);
  await insertMany(
    call.db,
    'branches',
    branches.map((branch) => ({ ...branch, createdAt: call.now, statusUpdatedAt: call.now })),
    sql`on conflict (id) do update set ${sql.join(replaced)}`,
  );
  const idsOf = (list: Imported[]): string[] => list.map((branch) => branch.id);
  await logSetting(call, idsOf(changed), 'Updated by an import');
  await letManagersIn(call, idsOf(branches.filter((branch) => branch.managerId)));
  await branchesSaved(call, idsOf(branches));
}

/** Adds and updates branches by code, all of them or none. */
export async function importBranches(
  call: MemberWork & LinkContext,
  body: unknown,
  dryRun: boolean,
): Promise<ImportResult> {
  const { rows, ignoredColumns, problems: unread } = readBranchSheet(textOf(body));
  // Two imports of one file at once would both find its codes new.
  await takeTurns(call, `branch codes:${call.orgId}`);
  const { steps, problems: refused } = await planSteps(call, rows);
  const problems = [...unread, ...refused].sort((a, b) => a.row - b.row);
  if (problems.length > 0) {
    return { created: 0, updated: 0, unchanged: 0, problems, ignoredColumns, invites: [], sample: [] };
  }

  const those = (outcome: Step['outcome']): Step[] => steps.filter((step) => step.outcome === outcome);
  const [created, changed, unchanged] = [those('new'), those('changed'), those('unchanged')];
  const wanted = steps.flatMap(({ invite, branch }) =>
    invite ? { email: invite, role: 'manager' as const, branchIds: [branch.id] } : [],
  );
  let invites: ImportResult['invites'] = distinct(wanted.map(({ email }) => email)).map((email) => ({ email }));
  if (!dryRun) {
    const branchesOf = (list: Step[]): Imported[] => list.map((step) => step.branch);
    await save(call, branchesOf(created), branchesOf(changed));
    if (wanted.length > 0) invites = (await inviteMany(call, wanted)).map(({ email, url }) => ({ email, url }));
  }
  return {
    created: created.length,
    updated: changed.length + unchanged.length,
    unchanged: unchanged.length,
    problems,
    ignoredColumns,
    invites,
    sample: [...created, ...changed, ...unchanged].slice(0, SAMPLE_SIZE).map(({ outcome, branch }) => {
      const { id: _id, managerId: _managerId, edited: _edited, ...shown } = branch;
      return { ...shown, outcome };
    }),
  };
}
