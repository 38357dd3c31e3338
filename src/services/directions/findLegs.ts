import { type Departure, type Leg, LegSearch, selectCheapest } from './LegSearch';
import type { RoadNetwork } from './openRoadNetwork';
import { COST_PER_SECOND, type Metric } from './routeCost';
import type { Snap } from './snapWaypoint';
import { decodeTurn } from './turnCode';

/** A departure together with the legs that lead to it. */
interface PartialRoute extends Departure {
  legs: Leg[];
}

/** A route turns around at an intermediate waypoint only to save more than this. */
const WAYPOINT_U_TURN_COST = 120 * COST_PER_SECOND;

function isOppositeDirection(first: Snap, second: Snap): boolean {
  const turnIndex = first.edge.nextEdgeIds.indexOf(second.edge.id);
  return turnIndex !== -1 && decodeTurn(first.edge.turnCodes[turnIndex]).modifier === 'uturn';
}

function listUTurns(route: PartialRoute, snaps: Snap[]): PartialRoute[] {
  return snaps
    .filter((snap) => isOppositeDirection(snap, route.snap))
    .map((snap) => ({ snap, cost: route.cost + WAYPOINT_U_TURN_COST, legs: route.legs }));
}

/**
 * Finds the cheapest route through all waypoints, each given as its snaps. It keeps the best route
 * to every snap of a waypoint, since the direction of arrival decides what the next leg costs.
 */
export function findLegs(network: RoadNetwork, metric: Metric, waypoints: Snap[][]): Leg[] | null {
  let routes = waypoints[0].map((snap): PartialRoute => ({ snap, cost: 0, legs: [] }));
  for (const snaps of waypoints.slice(1)) {
    const departures = routes;
    const arrivedRoutes = snaps.flatMap((snap): PartialRoute[] => {
      const leg = new LegSearch(network, metric, departures, [snap]).findBestLeg();
      const previous = departures.find((departure) => departure === leg?.departure);
      return leg && previous ? [{ snap, cost: leg.cost, legs: [...previous.legs, leg] }] : [];
    });
    routes = arrivedRoutes.flatMap((route) => [route, ...listUTurns(route, snaps)]);
  }
  return selectCheapest(routes)?.legs ?? null;
}
