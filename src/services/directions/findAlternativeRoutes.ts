import { getTypicalDurationS } from './describeRoutes';
import { HierarchySearch, type Meeting } from './HierarchySearch';
import type { LegSearch } from './LegSearch';
import type { HierarchyTiles, RoadNetwork } from './openRoadNetwork';
import { COST_PER_SECOND } from './routeCost';
import { type RouteTrace, traceRoute } from './traceRoute';
import { bisectPath, listArcs, type PathArc } from './unpackPath';

interface AlternativeRequest {
  network: RoadNetwork;
  /** The search that found the best route. */
  search: LegSearch;
  bestCost: number;
  /** The routes that are already offered, best first. */
  routes: RouteTrace[];
  maxCount: number;
}

/** An alternative may take a quarter longer, or on a short trip up to twice as long. */
const MAX_EXTRA_FRACTION = 0.25;
const SHORT_TRIP_EXTRA_S = 360;
/** This much of an alternative lies on no route that is already offered. */
const MIN_NEW_FRACTION = 0.25;
const LOCAL_OPTIMALITY_FRACTION = 0.1;
/** Bounds the time and the tiles that a query spends on candidates. */
const MAX_TEST_COUNT = 10;

function getMaxExtraDurationS(bestDurationS: number): number {
  return Math.max(bestDurationS * MAX_EXTRA_FRACTION, Math.min(bestDurationS, SHORT_TRIP_EXTRA_S));
}

/** The cost between leaving the offered routes and last joining them, without unpacking. */
function estimateDetourCost(
  tiles: HierarchyTiles,
  meeting: Meeting,
  arcs: PathArc[],
  usedEdgeIds: Set<number>,
): number {
  const lastNewIndex = arcs.map((arc) => usedEdgeIds.has(arc.source)).lastIndexOf(false);
  const split = bisectPath(tiles, arcs, (vertex) => !usedEdgeIds.has(vertex));
  const join = bisectPath(tiles, arcs.slice(lastNewIndex), (vertex) => usedEdgeIds.has(vertex));
  return (join?.targetCost ?? meeting.cost) - (split?.targetCost ?? 0);
}

/** Whether the path is a shortest one for `radiusCost` on both sides of the meeting. */
function isLocallyOptimal(
  tiles: HierarchyTiles,
  meeting: Meeting,
  arcs: PathArc[],
  radiusCost: number,
): boolean {
  const findArc = (minCost: number): PathArc =>
    bisectPath(tiles, arcs, (_, cost) => cost >= minCost) ?? arcs[arcs.length - 1];
  const { source, sourceCost } = findArc(meeting.forward.cost - radiusCost);
  const { target, targetCost } = findArc(meeting.forward.cost + radiusCost);
  const search = new HierarchySearch(
    tiles,
    [{ vertex: source, cost: 0 }],
    [{ vertex: target, cost: 0 }],
  );
  // Less 1, since costs that include part of an edge carry rounding errors.
  return search.findBestMeeting(targetCost - sourceCost - 1) === null;
}

function measureNewFraction({ segments }: RouteTrace, usedEdgeIds: Set<number>): number {
  const sumLengthsM = (list: typeof segments): number =>
    list.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const newSegments = segments.filter(({ edge }) => !usedEdgeIds.has(edge.id));
  return sumLengthsM(newSegments) / sumLengthsM(segments);
}

/** A route into a side road and back is locally optimal, since it cannot turn around sooner. */
function passesJunctionTwice({ segments }: RouteTrace): boolean {
  const junctions = segments
    .slice(1)
    .map(({ edge }) => edge.points[0].lat * 1e9 + edge.points[0].lon);
  return new Set(junctions).size < junctions.length;
}

/**
 * Every vertex at which the two halves of the search meet yields a route. Cheapest first, this
 * takes those that are not much slower, differ enough and contain no pointless detour.
 */
export function findAlternativeRoutes(request: AlternativeRequest): RouteTrace[] {
  const { network, search, bestCost, routes, maxCount } = request;
  // Limits are relative to the travel time, which unlike `bestCost` includes no penalty.
  const bestDurationS = getTypicalDurationS(routes[0]);
  const travelCost = bestDurationS * COST_PER_SECOND;
  const maxCost = bestCost + getMaxExtraDurationS(bestDurationS) * COST_PER_SECOND;
  const usedEdgeIds = new Set(
    routes.flatMap(({ segments }) => segments.map(({ edge }) => edge.id)),
  );

  const alternatives: RouteTrace[] = [];
  const testedCosts = new Set<number>();
  for (const meeting of search.hierarchySearch.findMeetings(maxCost)) {
    if (alternatives.length >= maxCount || testedCosts.size >= MAX_TEST_COUNT) break;
    // Meetings of equal cost lie on the same path.
    if (usedEdgeIds.has(meeting.forward.vertex) || testedCosts.has(Math.round(meeting.cost)))
      continue;
    const arcs = listArcs(meeting);
    const detourCost = estimateDetourCost(search.tiles, meeting, arcs, usedEdgeIds);
    if (arcs.length === 0 || detourCost < travelCost * MIN_NEW_FRACTION) continue;

    testedCosts.add(Math.round(meeting.cost));
    if (!isLocallyOptimal(search.tiles, meeting, arcs, travelCost * LOCAL_OPTIMALITY_FRACTION))
      continue;
    const route = traceRoute(network, [search.createLeg(meeting)]);
    if (measureNewFraction(route, usedEdgeIds) < MIN_NEW_FRACTION || passesJunctionTwice(route))
      continue;
    alternatives.push(route);
    route.segments.forEach(({ edge }) => usedEdgeIds.add(edge.id));
  }
  return alternatives;
}
