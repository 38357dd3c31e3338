import { HierarchySearch, type Meeting } from './HierarchySearch';
import type { HierarchyTiles } from './openRoadNetwork';
import { type Path, unpackPath } from './unpackPath';

export interface AlternativeRequest {
  tiles: HierarchyTiles;
  /** The search that found `bestPath`. */
  search: HierarchySearch;
  bestPath: Path;
  /** The cost of the best route without penalties, to which the limits are relative. */
  travelCost: number;
  /** The edges of every route that is already offered. */
  usedEdgeIds: number[];
  maxCount: number;
}

export const P = { stretch: 0.25, distinct: 0.25, local: 0.1, tests: 30 };

function measureDistinctCost({ vertices, costs }: Path, usedEdgeIds: Set<number>): number {
  let distinctCost = 0;
  for (let index = 0; index < vertices.length - 1; index += 1) {
    if (!usedEdgeIds.has(vertices[index])) distinctCost += costs[index + 1] - costs[index];
  }
  return distinctCost;
}

/** Whether the path is a shortest one for `radiusCost` on both sides of its via vertex. */
function isLocallyOptimal(
  tiles: HierarchyTiles,
  { vertices, costs }: Path,
  meeting: Meeting,
  radiusCost: number,
): boolean {
  let first = vertices.indexOf(meeting.forward.vertex);
  let last = first;
  while (first > 0 && meeting.forward.cost - costs[first] < radiusCost) first -= 1;
  while (last < costs.length - 1 && costs[last] - meeting.forward.cost < radiusCost) last += 1;
  const search = new HierarchySearch(
    tiles,
    [{ vertex: vertices[first], cost: 0 }],
    [{ vertex: vertices[last], cost: 0 }],
  );
  return search.findBestMeeting(costs[last] - costs[first] - 1) === null;
}

export function findAlternativePaths(request: AlternativeRequest): Path[] {
  const { tiles, search, bestPath, travelCost, maxCount } = request;
  const usedEdgeIds = new Set(request.usedEdgeIds);
  const seenVertices = new Set(request.usedEdgeIds);
  const paths: Path[] = [];
  let testCount = 0;
  for (const meeting of search.findMeetings(bestPath.cost + travelCost * P.stretch)) {
    if (paths.length >= maxCount || testCount >= P.tests) break;
    if (seenVertices.has(meeting.forward.vertex)) continue;
    testCount += 1;
    const path = unpackPath(tiles, meeting);
    path.vertices.forEach((vertex) => seenVertices.add(vertex));
    if (measureDistinctCost(path, usedEdgeIds) < travelCost * P.distinct) continue;
    if (!isLocallyOptimal(tiles, path, meeting, travelCost * P.local)) continue;
    paths.push(path);
    path.vertices.forEach((vertex) => usedEdgeIds.add(vertex));
  }
  return paths;
}
