import { seesAllBranches } from '@branchline/domain/accounts/roles';
import { branchesInTarget } from '@branchline/domain/branches/target';
import { groupBy } from '@branchline/domain/core/collections';
import type { Cell } from '@branchline/domain/core/csv';
import type { QueryOf } from '@branchline/domain/core/endpoint';
import { invalidField } from '@branchline/domain/core/refusal';
import { compareNames, foldText, searchFor } from '@branchline/domain/core/text';
import type { CalendarDate } from '@branchline/domain/core/time';
import type { performanceApi } from '@branchline/domain/performance/api';
import { shownChange, toOneDecimal } from '@branchline/domain/performance/change';
import { METRIC_NAMES, PARTS, type Metric } from '@branchline/domain/performance/measure';
import { resolvePeriod, trendWindows } from '@branchline/domain/performance/period';
import type { BranchScore, Ranking, RankingRow, RegionTotal } from '@branchline/domain/performance/records';
import { addTallies, rankedValue, resultOf, targetOf, valueOf } from '@branchline/domain/performance/score';
import type { MemberWork } from '#server/platform/http/route';
import { latestToday, liveBranches, readNetwork, recentNetwork } from './network';
import type { Network, Side, Standing } from './network';
import { readSettings } from './settings';
import { readTallies } from './tallies';

type RankingQuery = QueryOf<typeof performanceApi.ranking>;

/** The caller's branches that pass the filters, in the order asked for. */
export interface Table {
  network: Network;
  today: CalendarDate;
  by: Metric;
  standings: Standing[];
}

const PAGE = 50;
const MOVERS = 5;
const SPARK_POINTS = 7;

export async function readTable(work: MemberWork, query: RankingQuery): Promise<Table> {
  const { by = 'score', regions, tags, q } = query;
  const [settings, branches] = [await readSettings(work), await liveBranches(work)];
  const ownIds = new Set(work.actor.branchIds);
  const own = seesAllBranches(work.actor) ? branches : branches.filter(({ id }) => ownIds.has(id));
  const today = latestToday(own, work.now);
  const period = resolvePeriod(query, today);
  // Later pages reuse the first page's figures where they can, so that no branch shows twice or not at all.
  const network = await (query.cursor
    ? recentNetwork(work, settings, period)
    : readNetwork(work, settings, period, branches));

  const matches = searchFor(q ?? '');
  const named = q ? own.filter(({ name }) => matches(foldText(name))) : own;
  const passing =
    regions || tags
      ? branchesInTarget(
          named.map((branch) => ({ ...branch, archived: false })),
          { all: true, regions, tags },
        )
      : named;
  const direction = query.lowestFirst ? -1 : 1;
  const standings = passing
    .flatMap(({ id }) => network.standings.get(id) ?? [])
    .map((standing) => ({
      standing,
      rank: rankOf(network, standing, by, 'current'),
      isBlank: valueOf(standing.current, by) === null,
    }))
    .sort(
      (a, b) =>
        Number(a.rank === null) - Number(b.rank === null) ||
        Number(a.isBlank) - Number(b.isBlank) ||
        direction * ((a.rank ?? 0) - (b.rank ?? 0)) ||
        compareNames(a.standing.name, b.standing.name),
    )
    .map(({ standing }) => standing);
  return { network, today, by, standings };
}

const rankOf = (network: Network, standing: Standing, by: Metric, side: Side): number | null =>
  network.league(by, side).rankOf(rankedValue(standing[side], by));

export const scoresOf = ({ network, standings }: Table): BranchScore[] =>
  standings.map((standing) => ({
    branchId: standing.id,
    score: standing.current.score,
    rank: rankOf(network, standing, 'score', 'current'),
    parts: standing.current.parts,
    previousScore: standing.previous.score,
    previousRank: rankOf(network, standing, 'score', 'previous'),
  }));

export function scoreSheet({ network, standings }: Table): [string[], Cell[][]] {
  return [
    [
      'Branch',
      'Region',
      'Rank',
      'Score',
      ...PARTS.map((part) => METRIC_NAMES[part]),
      'Previous rank',
      'Previous score',
      'Change',
      'Records',
    ],
    standings.map((standing) => {
      const { name, region, current, previous } = standing;
      return [
        name,
        region,
        rankOf(network, standing, 'score', 'current'),
        toOneDecimal(current.score),
        ...PARTS.map((part) => toOneDecimal(current.parts[part])),
        rankOf(network, standing, 'score', 'previous'),
        toOneDecimal(previous.score),
        shownChange(current.score, previous.score),
        current.records,
      ];
    }),
  ];
}

export function belowTarget({ network, by, standings }: Table): Standing[] {
  const target = targetOf(network.settings, by);
  return standings.filter(({ current }) => (rankedValue(current, by) ?? Infinity) < target);
}

function regionTotals({ network, by, standings }: Table): RegionTotal[] {
  return [...groupBy(standings, (standing) => standing.region || null)]
    .map(([region, members]) => {
      const pooled = (side: Side) =>
        resultOf(members.map(({ tallies }) => tallies[side]).reduce(addTallies), network.settings.weights);
      const current = pooled('current');
      const values = { value: valueOf(current, by), previousValue: valueOf(pooled('previous'), by) };
      return { region, branches: members.length, score: current.score, parts: current.parts, ...values };
    })
    .sort((a, b) => (b.value ?? -1) - (a.value ?? -1));
}

export async function readRanking(work: MemberWork, query: RankingQuery): Promise<Ranking> {
  const { limit = PAGE, cursor = '0' } = query;
  if (!/^\d{1,7}$/.test(cursor)) throw invalidField('cursor', 'That cursor is not from this list');
  const table = await readTable(work, query);
  const { network, by, standings } = table;
  const { period, previousPeriod, settings } = network;
  const rowOf = (standing: Standing): RankingRow => ({
    branchId: standing.id,
    name: standing.name,
    region: standing.region,
    value: valueOf(standing.current, by),
    previousValue: valueOf(standing.previous, by),
    rank: rankOf(network, standing, by, 'current'),
    previousRank: rankOf(network, standing, by, 'previous'),
    parts: standing.current.parts,
  });
  const moves = standings
    .map((standing) => ({
      standing,
      points: shownChange(rankedValue(standing.current, by), rankedValue(standing.previous, by)) ?? 0,
    }))
    .sort((a, b) => b.points - a.points);

  const end = Number(cursor) + limit;
  const page = standings.slice(Number(cursor), end);
  const windows = trendWindows(period, table.today, SPARK_POINTS);
  const tallyOf = await readTallies(
    work,
    settings,
    windows,
    page.map(({ id }) => id),
  );
  const sparkOf = (id: string) => windows.map((_, slot) => valueOf(resultOf(tallyOf(id, slot), settings.weights), by));
  return {
    period,
    previousPeriod,
    by,
    items: page.map((standing) => ({ ...rowOf(standing), spark: sparkOf(standing.id) })),
    nextCursor: end < standings.length ? String(end) : null,
    total: standings.length,
    ranked: network.league(by).size,
    median: network.league(by).median,
    target: targetOf(settings, by),
    belowTarget: belowTarget(table).length,
    regions: regionTotals(table),
    risers: moves.slice(0, MOVERS).flatMap(({ standing, points }) => (points > 0 ? rowOf(standing) : [])),
    fallers: moves
      .slice(-MOVERS)
      .reverse()
      .flatMap(({ standing, points }) => (points < 0 ? rowOf(standing) : [])),
  };
}
