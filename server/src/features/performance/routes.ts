import { distinct } from '@branchline/domain/core/collections';
import { performanceApi as api } from '@branchline/domain/performance/api';
import { patternPeriod, periodBefore, resolvePeriod } from '@branchline/domain/performance/period';
import { staffingCells } from '@branchline/domain/performance/staffing';
import { asCsvFile } from '#server/platform/http/csv';
import { route, type Route } from '#server/platform/http/route';
import { branchStore } from '../branches/store';
import { readCountedHours, viewOf } from './branch-view';
import { readEffect } from './effect';
import { readFindings } from './findings';
import { lapseSheet, listLapses } from './lapses';
import { latestToday } from './network';
import { readPeers } from './peers';
import { readPersonCard, readTeam } from './people';
import { belowTarget, readRanking, readTable, scoreSheet, scoresOf } from './ranking';
import { readFigures, readScorecard } from './scorecard';
import { editSettings, readSettings } from './settings';

export const performanceRoutes: Route[] = [
  route(api.scores, async (call) => {
    const table = await readTable(call, call.query);
    const { period, previousPeriod } = table.network;
    return { period, previousPeriod, items: scoresOf(table), nextCursor: null };
  }),

  route(api.scoresCsv, async (call) => {
    const table = await readTable(call, call.query);
    const { from, to } = table.network.period;
    return asCsvFile(call.reply, `performance-${from}-to-${to}.csv`, ...scoreSheet(table));
  }),

  route(api.ranking, (call) => readRanking(call, call.query)),

  route(api.belowTarget, async (call) => ({
    branchIds: belowTarget(await readTable(call, call.query)).map(({ id }) => id),
  })),

  route(api.compare, async (call) => {
    const branches = [];
    for (const id of distinct(call.query.branchIds)) branches.push(await branchStore.find(call, id));
    const today = latestToday(branches, call.now);
    const [period, settings] = [resolvePeriod(call.query, today), await readSettings(call)];
    const items = [];
    for (const branch of branches) items.push(await readFigures(call, { branch, today, period, settings }));
    return { period, previousPeriod: periodBefore(period), items };
  }),

  route(api.scorecard, async (call) => readScorecard(call, await viewOf(call))),
  route(api.findings, async (call) => readFindings(call, await viewOf(call))),
  route(api.peers, async (call) => readPeers(call, await viewOf(call))),
  route(api.lapses, async (call) => listLapses(call, await viewOf(call), call.query)),

  route(api.lapsesCsv, async (call) =>
    asCsvFile(call.reply, 'records.csv', ...(await lapseSheet(call, await viewOf(call), call.query))),
  ),

  route(api.staffing, async (call) => {
    const { branch, today, ...view } = await viewOf(call);
    const period = patternPeriod(view.period, today);
    return { period, today, cells: staffingCells(await readCountedHours(call, branch, period)) };
  }),

  route(api.team, async (call) => ({ items: await readTeam(call, (await branchStore.find(call, call.params.id)).id) })),
  route(api.person, (call) => readPersonCard(call, call.params.id)),
  route(api.effect, (call) => readEffect(call, call.params.id)),
  route(api.settings, readSettings),
  route(api.editSettings, (call) => editSettings(call, call.body)),
];
