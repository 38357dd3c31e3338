import { findLegs } from './findLegs';
import type { Leg } from './LegSearch';
import type { RoadNetwork } from './openRoadNetwork';
import type { RoadEdge } from './roadEdge';
import type { Metric } from './routeCost';
import type { Snap } from './snapWaypoint';
import { decodeTurn } from './turnCode';

const MAX_ROUTE_EDGE_COUNT = 80;
const MAX_BRANCH_COUNT = 4;

function listExitIds({ nextEdgeIds, turnCodes }: RoadEdge): number[] {
  return nextEdgeIds.filter((_, index) => decodeTurn(turnCodes[index]).modifier !== 'uturn');
}

function findLongestBranches(network: RoadNetwork, { edgeIds }: Leg): RoadEdge[] {
  return edgeIds
    .slice(0, -1)
    .flatMap((edgeId) => listExitIds(network.getEdge(edgeId)))
    .filter((exitId) => !edgeIds.includes(exitId))
    .map(network.getEdge)
    .filter((edge) => !edge.isRestricted)
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, MAX_BRANCH_COUNT);
}

/**
 * A parallel road with few junctions ranks too low in the hierarchy for the search to meet on it.
 * Where the best route has few junctions too, this lists the routes over its longest side roads.
 */
export function* listBranchLegs(
  network: RoadNetwork,
  metric: Metric,
  [origins, destinations]: Snap[][],
  bestLeg: Leg,
): Generator<Leg> {
  if (bestLeg.edgeIds.length > MAX_ROUTE_EDGE_COUNT) return;
  for (const edge of findLongestBranches(network, bestLeg)) {
    const via: Snap = { edge, point: edge.points[0], pointIndex: 0, fraction: 0 };
    const legs = findLegs(network, metric, [origins, [via], destinations]);
    if (!legs) continue;
    const [{ departure, edgeIds }, secondLeg] = legs;
    yield { ...secondLeg, departure, edgeIds: [...edgeIds, ...secondLeg.edgeIds.slice(1)] };
  }
}
