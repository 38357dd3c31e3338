import { getTypicalDurationS } from './describeRoutes';
import type { Leg, LegSearch } from './LegSearch';
import { listBranchLegs } from './listBranchLegs';
import { type CandidateLimits, listViaVertexLegs } from './listViaVertexLegs';
import type { RoadNetwork } from './openRoadNetwork';
import { COST_PER_SECOND } from './routeCost';
import type { Snap } from './snapWaypoint';
import { type RouteSegment, type RouteTrace, traceRoute } from './traceRoute';

interface AlternativeRequest {
  network: RoadNetwork;
  waypoints: Snap[][];
  /** The search that found `bestLeg`. */
  search: LegSearch;
  bestLeg: Leg;
  /** The routes that are already offered, best first. */
  routes: RouteTrace[];
  maxCount: number;
}

/** An alternative may take a quarter longer, or on a short trip up to twice as long. */
const MAX_EXTRA_FRACTION = 0.25;
const SHORT_TRIP_EXTRA_S = 360;
/** This much of an alternative lies on no route that is already offered. */
const MIN_NEW_FRACTION = 0.25;
const OPTIMAL_RADIUS_FRACTION = 0.1;

/** The limits are relative to the travel time, which unlike the cost includes no penalty. */
function getLimits(
  { bestLeg, routes }: AlternativeRequest,
  usedEdgeIds: Set<number>,
): CandidateLimits {
  const travelCost = getTypicalDurationS(routes[0]) * COST_PER_SECOND;
  const shortTripExtraCost = Math.min(travelCost, SHORT_TRIP_EXTRA_S * COST_PER_SECOND);
  return {
    maxCost: bestLeg.cost + Math.max(travelCost * MAX_EXTRA_FRACTION, shortTripExtraCost),
    minDetourCost: travelCost * MIN_NEW_FRACTION,
    optimalRadiusCost: travelCost * OPTIMAL_RADIUS_FRACTION,
    usedEdgeIds,
  };
}

function* listCandidateLegs(request: AlternativeRequest, limits: CandidateLimits): Generator<Leg> {
  const { network, waypoints, search, bestLeg } = request;
  yield* listViaVertexLegs(search, limits);
  yield* listBranchLegs(network, search.metric, waypoints, bestLeg);
}

function sumLengthsM(segments: RouteSegment[]): number {
  return segments.reduce((sum, { lengthM }) => sum + lengthM, 0);
}

function differsEnough({ segments }: RouteTrace, usedEdgeIds: Set<number>): boolean {
  const newSegments = segments.filter(({ edge }) => !usedEdgeIds.has(edge.id));
  return sumLengthsM(newSegments) > sumLengthsM(segments) * MIN_NEW_FRACTION;
}

/** A route into a side road and back is locally optimal, since it cannot turn around sooner. */
function passesJunctionTwice({ segments }: RouteTrace): boolean {
  const junctions = segments
    .slice(1)
    .map(({ edge: { points } }) => `${points[0].lat},${points[0].lon}`);
  return new Set(junctions).size < junctions.length;
}

/** Routes that are not much slower than the best, and that differ enough from every other. */
export function findAlternativeRoutes(request: AlternativeRequest): RouteTrace[] {
  const { network, routes, maxCount } = request;
  if (maxCount === 0) return [];
  const usedEdgeIds = new Set<number>();
  const markUsed = ({ segments }: RouteTrace): void =>
    segments.forEach(({ edge }) => usedEdgeIds.add(edge.id));
  routes.forEach(markUsed);

  const limits = getLimits(request, usedEdgeIds);
  const alternatives: RouteTrace[] = [];
  for (const leg of listCandidateLegs(request, limits)) {
    if (leg.cost >= limits.maxCost) continue;
    const route = traceRoute(network, [leg]);
    if (!differsEnough(route, usedEdgeIds) || passesJunctionTwice(route)) continue;
    alternatives.push(route);
    if (alternatives.length === maxCount) break;
    markUsed(route);
  }
  return alternatives;
}
