import { distinct } from '@branchline/domain/core/collections';
import { localDate, MINUTE, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { leagueOf, type League } from '@branchline/domain/performance/league';
import type { Metric } from '@branchline/domain/performance/measure';
import { periodBefore, type Period } from '@branchline/domain/performance/period';
import type { Periods } from '@branchline/domain/performance/records';
import { rankedValue, resultOf, type Result, type Tally } from '@branchline/domain/performance/score';
import type { ScoreSettings } from '@branchline/domain/performance/settings';
import { sql } from 'kysely';
import { oncePerServer } from '#server/platform/services';
import type { OrgWork } from '#server/platform/work';
import { readTallies } from './tallies';

export interface NetworkBranch {
  id: string;
  name: string;
  region: string | null;
  tags: string[];
  timeZone: string;
}

export type Side = 'current' | 'previous';
export type Standing = NetworkBranch & Record<Side, Result> & { tallies: Record<Side, Tally> };

/** Every branch of the organisation, whoever asks: ranks and medians need them all. Filter before answering. */
export interface Network extends Periods {
  settings: ScoreSettings;
  standings: Map<string, Standing>;
  league: (metric: Metric, side?: Side) => League;
  readAt: Instant;
}

/** From this size, one branch's change barely moves the others' places, and recounting them all is the main cost. */
const LARGE_NETWORK = 200;
const REUSED_FOR = MINUTE;
const MOST_KEPT = 6;

const recentNetworks = oncePerServer(() => new Map<string, Network>());
const keyOf = ({ orgId }: OrgWork, settings: ScoreSettings, period: Period): string =>
  JSON.stringify([orgId, settings, period.from, period.to]);

export async function liveBranches({ db, orgId }: OrgWork): Promise<NetworkBranch[]> {
  // One JSON value is parsed several times faster than as many rows.
  const { rows } = await sql<{ list: [string, string, string | null, string[], string][] | null }>`
    select json_agg(json_build_array(id, name, region, tags, time_zone)) as list
    from branches where org_id = ${orgId} and not archived`.execute(db);
  return (rows[0]?.list ?? []).map(([id, name, region, tags, timeZone]) => ({ id, name, region, tags, timeZone }));
}

/** The latest of the branches' dates, so that a period ending today leaves out nobody's records. */
export const latestToday = (branches: readonly { timeZone: string }[], now: Instant): CalendarDate =>
  distinct(branches.map((branch) => branch.timeZone))
    .map((zone) => localDate(now, zone))
    .sort()
    .at(-1) ?? now.slice(0, 10);

export async function readNetwork(
  work: OrgWork,
  settings: ScoreSettings,
  period: Period,
  branches: readonly NetworkBranch[],
): Promise<Network> {
  const previousPeriod = periodBefore(period);
  const tallyOf = await readTallies(work, settings, [period, previousPeriod], null);
  const standings = new Map<string, Standing>();
  for (const { id, name, region, tags, timeZone } of branches) {
    const tallies = { current: tallyOf(id, 0), previous: tallyOf(id, 1) };
    const [current, previous] = [
      resultOf(tallies.current, settings.weights),
      resultOf(tallies.previous, settings.weights),
    ];
    standings.set(id, { id, name, region, tags, timeZone, tallies, current, previous });
  }
  const leagues: Record<string, League> = {};
  const league: Network['league'] = (metric, side = 'current') =>
    (leagues[metric + side] ??= leagueOf(Array.from(standings.values(), (each) => rankedValue(each[side], metric))));
  const network = { period, previousPeriod, settings, standings, league, readAt: work.now };

  if (standings.size >= LARGE_NETWORK) {
    const recent = recentNetworks(work.services);
    const key = keyOf(work, settings, period);
    recent.delete(key);
    recent.set(key, network);
    for (const oldest of [...recent.keys()].slice(0, -MOST_KEPT)) recent.delete(oldest);
  }
  return network;
}

/** The backdrop for one branch's figures. In a large network it may be up to a minute old. */
export async function recentNetwork(work: OrgWork, settings: ScoreSettings, period: Period): Promise<Network> {
  const kept = recentNetworks(work.services).get(keyOf(work, settings, period));
  const isRecent = kept && Math.abs(Date.parse(work.now) - Date.parse(kept.readAt)) < REUSED_FOR;
  return isRecent ? kept : readNetwork(work, settings, period, await liveBranches(work));
}
