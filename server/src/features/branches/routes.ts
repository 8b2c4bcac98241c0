import { branchApi } from '@branchline/domain/branches/api';
import { BRANCH_ENTRY_FIELDS } from '@branchline/domain/branches/records';
import { SHEET_HEADER, sheetCells } from '@branchline/domain/branches/spreadsheet';
import { LIMITS } from '@branchline/domain/core/limits';
import { compareNames } from '@branchline/domain/core/text';
import { catchUp } from '#server/features/status/settle';
import { isAnyOf } from '#server/platform/database/bulk';
import { asCsvFile } from '#server/platform/http/csv';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { inScope } from '#server/platform/records/scope';
import { createBranch, editBranch } from './edit';
import { importBranches } from './import';
import { addClosure, removeClosure, setHours } from './opening';
import { branchStore } from './store';

export const branchRoutes: Route[] = [
  route(branchApi.list, async (call) => {
    const { db, actor, query } = call;
    await catchUp(call, inScope(actor, 'branches.id'));
    const branches = db
      .selectFrom('branches')
      .selectAll()
      .where(inScope(actor, 'branches.id'))
      .where('archived', '=', query.archived ?? false);
    return pageOf(branches, query, ['createdAt', 'id']);
  }),

  route(branchApi.directory, async ({ db, actor }) => ({
    items: await db.selectFrom('branches').select(BRANCH_ENTRY_FIELDS).where(inScope(actor, 'branches.id')).execute(),
  })),

  route(branchApi.read, async (call) => {
    await catchUp(call, isAnyOf('id', [call.params.id]));
    return branchStore.find(call, call.params.id);
  }),

  route(branchApi.create, (call) => createBranch(call, call.body)),
  route(branchApi.edit, (call) => editBranch(call, call.params.id, call.body)),
  route(branchApi.setHours, (call) => setHours(call, call.body)),
  route(branchApi.addClosure, (call) => addClosure(call, call.body)),
  route(branchApi.removeClosure, (call) => removeClosure(call, call.params.id, call.body.target)),

  {
    ...route(branchApi.importFile, (call) => importBranches(call, call.request.body, call.query.dryRun ?? false)),
    bodyLimit: LIMITS.importBytes,
  },

  route(branchApi.exportFile, async ({ db, actor, reply }) => {
    const branches = await db
      .selectFrom('branches')
      .leftJoin('users', 'users.id', 'branches.managerId')
      .selectAll('branches')
      .select('users.email')
      .where(inScope(actor, 'branches.id'))
      .where('archived', '=', false)
      .execute();
    branches.sort((a, b) => compareNames(a.name, b.name) || compareNames(a.code ?? '', b.code ?? ''));
    const rows = branches.map((branch) => sheetCells(branch, branch.email));
    return asCsvFile(reply, 'branches.csv', SHEET_HEADER, rows);
  }),
];
