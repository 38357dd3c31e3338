import { HierarchySearch, type Meeting } from './HierarchySearch';
import type { Leg, LegSearch } from './LegSearch';
import type { HierarchyTiles } from './openRoadNetwork';
import { bisectPath, listArcs, type PathArc } from './unpackPath';

export interface CandidateLimits {
  maxCost: number;
  minDetourCost: number;
  /** The path must be a shortest one this far on both sides of its via vertex. */
  optimalRadiusCost: number;
  /** The edges of the routes offered so far. It grows while the candidates are listed. */
  usedEdgeIds: ReadonlySet<number>;
}

/** Bounds the time and the tiles that a query spends on candidates. */
const MAX_TEST_COUNT = 10;

/** The cost between leaving the offered routes and last joining them, without unpacking. */
function estimateDetourCost(
  tiles: HierarchyTiles,
  meeting: Meeting,
  usedEdgeIds: ReadonlySet<number>,
): number {
  const arcs = listArcs(meeting);
  const lastNewIndex = arcs.map((arc) => usedEdgeIds.has(arc.source)).lastIndexOf(false);
  if (lastNewIndex === -1) return 0;
  const split = bisectPath(tiles, arcs, (vertex) => !usedEdgeIds.has(vertex));
  const join = bisectPath(tiles, arcs.slice(lastNewIndex), (vertex) => usedEdgeIds.has(vertex));
  return (join?.targetCost ?? meeting.cost) - (split?.targetCost ?? 0);
}

function isLocallyOptimal(tiles: HierarchyTiles, meeting: Meeting, radiusCost: number): boolean {
  const arcs = listArcs(meeting);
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

/**
 * Every vertex at which the two halves of the search meet yields a route. Cheapest first, this
 * lists those that leave the offered routes for long enough and contain no pointless detour.
 */
export function* listViaVertexLegs(search: LegSearch, limits: CandidateLimits): Generator<Leg> {
  const { maxCost, minDetourCost, optimalRadiusCost, usedEdgeIds } = limits;
  // Meetings of equal cost lie on the same path.
  const testedCosts = new Set<number>();
  for (const meeting of search.hierarchySearch.findMeetings(maxCost)) {
    const roundedCost = Math.round(meeting.cost);
    if (usedEdgeIds.has(meeting.forward.vertex) || testedCosts.has(roundedCost)) continue;
    if (estimateDetourCost(search.tiles, meeting, usedEdgeIds) <= minDetourCost) continue;
    if (isLocallyOptimal(search.tiles, meeting, optimalRadiusCost)) yield search.createLeg(meeting);
    if (testedCosts.add(roundedCost).size === MAX_TEST_COUNT) return;
  }
}
