import { sumOf } from '@branchline/domain/core/collections';
import { explainChange } from '@branchline/domain/performance/change';
import type { Part } from '@branchline/domain/performance/measure';
import { periodBefore, trendWindows } from '@branchline/domain/performance/period';
import type { BranchFigures, Scorecard } from '@branchline/domain/performance/records';
import { rankedValue, resultOf } from '@branchline/domain/performance/score';
import { byPart } from '@branchline/domain/performance/settings';
import { footfallOf } from '@branchline/domain/performance/staffing';
import type { OrgWork } from '#server/platform/work';
import { readCountedHours, type BranchView } from './branch-view';
import { countLapses } from './lapses';
import { recentNetwork, type Side } from './network';
import { readTraining } from './people';
import { readTallies } from './tallies';

const TREND_POINTS = 30;

export async function readFigures(
  work: OrgWork,
  { branch, today, period, settings }: BranchView,
): Promise<BranchFigures> {
  const previousPeriod = periodBefore(period);
  const windows = trendWindows(period, today, TREND_POINTS);
  const tallyOf = await readTallies(work, settings, [period, previousPeriod, ...windows], [branch.id]);
  const resultAt = (slot: number) => resultOf(tallyOf(branch.id, slot), settings.weights);
  const hours = await readCountedHours(work, branch, { from: previousPeriod.from, to: period.to });
  const team = await readTraining(work, { branchId: branch.id });
  return {
    branchId: branch.id,
    name: branch.name,
    tally: tallyOf(branch.id, 0),
    current: resultAt(0),
    previous: resultAt(1),
    trend: windows.map(({ to }, index) => {
      const { score, parts } = resultAt(index + 2);
      return { date: to, score, parts };
    }),
    footfall: footfallOf(hours.filter(({ date }) => date >= period.from)),
    previousFootfall: footfallOf(hours.filter(({ date }) => date < period.from)),
    training: {
      good: sumOf(team, ({ curriculum }) => curriculum.good),
      total: sumOf(team, ({ curriculum }) => curriculum.total),
    },
  };
}

export async function readScorecard(work: OrgWork, view: BranchView): Promise<Scorecard> {
  const { branch, period, settings } = view;
  const figures = await readFigures(work, view);
  const network = await recentNetwork(work, settings, period);
  const failedItems = await countLapses(work, view, { kind: 'auditScore' });
  const missed = (part: Part): number => figures.tally[part].total - figures.tally[part].good;

  /** The branch's own score is always live, so its older entry in the network must not count as a rival. */
  function rankAt(side: Side): number | null {
    const league = network.league('score', side);
    const entry = network.standings.get(branch.id);
    const rank = branch.archived ? null : league.rankOf(rankedValue(figures[side], 'score'));
    const olderRank = entry ? league.rankOf(rankedValue(entry[side], 'score')) : null;
    return rank !== null && olderRank !== null && olderRank < rank ? rank - 1 : rank;
  }

  const rank = rankAt('current');
  return {
    ...figures,
    period,
    previousPeriod: network.previousPeriod,
    settings,
    change: explainChange(figures.current, figures.previous, settings.weights),
    lapses: byPart((part) => (part === 'auditScore' ? failedItems : missed(part))),
    rank,
    previousRank: rankAt('previous'),
    ranked: Math.max(network.league('score').size, rank ?? 0),
    medians: { score: network.league('score').median, ...byPart((part) => network.league(part).median) },
  };
}
