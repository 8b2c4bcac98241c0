import { seesBranch } from '@branchline/domain/accounts/roles';
import { leagueOf } from '@branchline/domain/performance/league';
import type { Metric } from '@branchline/domain/performance/measure';
import type { Peers } from '@branchline/domain/performance/records';
import { rankedValue } from '@branchline/domain/performance/score';
import { byPart } from '@branchline/domain/performance/settings';
import { sql } from 'kysely';
import type { MemberWork } from '#server/platform/http/route';
import type { BranchView } from './branch-view';
import { within } from './lapse-sql';
import { recentNetwork, type Network } from './network';

const MOST_PEERS = 10;
/** How far a similar branch's daily visitors may be from this one's, as a share of them. */
const SIMILAR_WITHIN = 0.25;

const trafficOf = new WeakMap<Network, Map<string, number>>();

/** Each branch's mean visitors over the days that have counts. It is kept for as long as the network is. */
async function dailyVisitors({ db, orgId }: MemberWork, network: Network): Promise<Map<string, number>> {
  const kept = trafficOf.get(network);
  if (kept) return kept;
  const { rows } = await sql<{ branchId: string; visitors: number }>`
    select branch_id, avg(total)::float8 as visitors from traffic_days
    where org_id = ${orgId} and ${within('date', network.period)} group by branch_id`.execute(db);
  const visitors = new Map(rows.map((row) => [row.branchId, row.visitors]));
  trafficOf.set(network, visitors);
  return visitors;
}

export async function readPeers(work: MemberWork, { branch, period, settings }: BranchView): Promise<Peers> {
  const network = await recentNetwork(work, settings, period);
  const visitors = await dailyVisitors(work, network);
  const own = visitors.get(branch.id) ?? null;
  const peers = [...visitors]
    .flatMap(([id, visitorsPerDay]) => {
      const distance = Math.abs(visitorsPerDay - (own ?? Infinity));
      const standing = id !== branch.id && distance <= SIMILAR_WITHIN * (own ?? 0) && network.standings.get(id);
      return standing && rankedValue(standing.current, 'score') !== null ? { standing, visitorsPerDay, distance } : [];
    })
    .sort((a, b) => a.distance - b.distance || a.standing.id.localeCompare(b.standing.id))
    .slice(0, MOST_PEERS);
  const league = (metric: Metric) => leagueOf(peers.map(({ standing }) => rankedValue(standing.current, metric)));
  const self = network.standings.get(branch.id);
  return {
    visitorsPerDay: own,
    count: peers.length,
    rank: self && peers.length > 0 ? league('score').rankOf(rankedValue(self.current, 'score')) : null,
    medians: { score: league('score').median, ...byPart((part) => league(part).median) },
    items: peers
      .filter(({ standing }) => seesBranch(work.actor, standing.id))
      .map(({ standing: { id, name, current }, visitorsPerDay }) => ({
        branchId: id,
        name,
        visitorsPerDay,
        score: current.score,
      }))
      .sort((a, b) => (b.score ?? 0) - (a.score ?? 0)),
  };
}
