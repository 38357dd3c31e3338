import type { DirectionsOptions } from '../../types/directions';
import { countTollStretches, getTypicalDurationS } from './describeRoutes';
import { findAlternativeRoutes } from './findAlternativeRoutes';
import { findLegs } from './findLegs';
import { LegSearch } from './LegSearch';
import type { RoadNetwork } from './openRoadNetwork';
import type { Metric } from './routeCost';
import type { Snap } from './snapWaypoint';
import { type RouteTrace, traceRoute } from './traceRoute';

/** A toll-free route is offered unless it takes longer than this multiple and this allowance. */
const MAX_TOLL_FREE_STRETCH = 2;
const TOLL_FREE_ALLOWANCE_S = 15 * 60;

function createLegSearch(network: RoadNetwork, metric: Metric, waypoints: Snap[][]): LegSearch {
  const departures = waypoints[0].map((snap) => ({ snap, cost: 0 }));
  return new LegSearch(network, metric, departures, waypoints[1]);
}

/** Empty unless `bestRoute` has a toll and a reasonable route has none. */
function findTollFreeRoutes(
  network: RoadNetwork,
  waypoints: Snap[][],
  bestRoute: RouteTrace,
): RouteTrace[] {
  if (countTollStretches(bestRoute) === 0) return [];
  const leg = createLegSearch(network, 'tollFree', waypoints).findBestLeg();
  if (!leg) return [];
  const route = traceRoute(network, [leg]);
  const maxDurationS =
    getTypicalDurationS(bestRoute) * MAX_TOLL_FREE_STRETCH + TOLL_FREE_ALLOWANCE_S;
  const isReasonable = getTypicalDurationS(route) <= maxDurationS;
  return isReasonable && countTollStretches(route) === 0 ? [route] : [];
}

function findRouteChoices(
  network: RoadNetwork,
  metric: Metric,
  waypoints: Snap[][],
  maxRouteCount: number,
): RouteTrace[] {
  const search = createLegSearch(network, metric, waypoints);
  const bestLeg = search.findBestLeg();
  if (!bestLeg) return [];
  const bestRoute = traceRoute(network, [bestLeg]);
  if (maxRouteCount === 1) return [bestRoute];

  const tollFreeRoutes = findTollFreeRoutes(network, waypoints, bestRoute);
  const otherRoutes = findAlternativeRoutes({
    network,
    waypoints,
    search,
    bestLeg,
    routes: [bestRoute, ...tollFreeRoutes],
    maxCount: maxRouteCount - 1 - tollFreeRoutes.length,
  });
  const alternatives = [...tollFreeRoutes, ...otherRoutes].sort(
    (first, second) => getTypicalDurationS(first) - getTypicalDurationS(second),
  );
  return [bestRoute, ...alternatives];
}

/** Each waypoint is given as its snaps. Best route first; empty when no road connects them. */
export function findRoutes(
  network: RoadNetwork,
  waypoints: Snap[][],
  { maxRouteCount, avoidsTolls }: Required<DirectionsOptions>,
): RouteTrace[] {
  const metric = avoidsTolls ? 'tollFree' : 'fastest';
  if (waypoints.length === 2) return findRouteChoices(network, metric, waypoints, maxRouteCount);
  const legs = findLegs(network, metric, waypoints);
  return legs ? [traceRoute(network, legs)] : [];
}
