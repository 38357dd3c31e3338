import CheapRuler from 'cheap-ruler';

import type { LatLon } from '../../types/geo';
import {
  CHUNK_EDGE_COUNT,
  getEdgeIndex,
  getPointAt,
  type RouteLine,
  unwrapLon,
  VERTEX_SPACING_M,
} from './routeLine';

const NEAREST_CHUNK_COUNT = 8;
/** Of two passes that are about equally near, the earlier one is the nearer point ahead. */
const SKIP_PENALTY_RATIO = 0.05;
const MAX_SKIP_PENALTY_M = 100;

/** The point of one pass of the line that is nearest to a position. */
export interface Projection {
  pathM: number;
  /** The distance from the position to that point. */
  offsetM: number;
  bearingDeg: number;
  isInGap: boolean;
}

interface EdgeProjection extends Projection {
  edgeIndex: number;
  /** From 0 at the start of the edge to 1 at its end. */
  fraction: number;
}

function toCoordinates({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

/** The edges of each chunk, in route order, projected from `position`. */
function projectOntoChunks(
  line: RouteLine,
  position: LatLon,
  chunkIndexes: number[],
): EdgeProjection[] {
  const ruler = new CheapRuler(position.lat, 'meters');
  const coordinates = toCoordinates(position);
  const projections: EdgeProjection[] = [];
  for (const chunkIndex of chunkIndexes.sort((first, second) => first - second)) {
    const endIndex = Math.min((chunkIndex + 1) * CHUNK_EDGE_COUNT, line.vertices.length - 1);
    for (let edgeIndex = chunkIndex * CHUNK_EDGE_COUNT; edgeIndex < endIndex; edgeIndex += 1) {
      const from = line.vertices[edgeIndex];
      const to = line.vertices[edgeIndex + 1];
      const edge = [toCoordinates(from), toCoordinates(to)];
      const { t: fraction, dist: offsetM } = ruler.pointOnLine(edge, coordinates);
      projections.push({
        pathM: from.pathM + fraction * (to.pathM - from.pathM),
        offsetM,
        bearingDeg: ruler.bearing(edge[0], edge[1]),
        isInGap: from.isGapStart && fraction > 0 && fraction < 1,
        edgeIndex,
        fraction,
      });
    }
  }
  return projections;
}

/** An edge whose nearest point is one of its ends counts only if its neighbour is no nearer. */
function isLocalMinimum(edge: EdgeProjection, index: number, edges: EdgeProjection[]): boolean {
  if (edge.fraction > 0 && edge.fraction < 1) return true;
  const step = edge.fraction === 0 ? -1 : 1;
  const neighbour: EdgeProjection | undefined = edges[index + step];
  return neighbour?.edgeIndex !== edge.edgeIndex + step || neighbour.offsetM > edge.offsetM - 1e-6;
}

/** Measures to every point of the route, including those between the vertices of the edge. */
function measureExactOffsetM(line: RouteLine, position: LatLon, edgeIndex: number): number {
  const firstIndex = line.vertices[Math.max(0, edgeIndex - 1)].pointIndex;
  const lastIndex = line.vertices[Math.min(edgeIndex + 2, line.vertices.length - 1)].pointIndex;
  const coordinates = line.points.slice(firstIndex, lastIndex + 1).map(toCoordinates);
  return new CheapRuler(position.lat, 'meters').pointOnLine(coordinates, toCoordinates(position))
    .dist;
}

/** One projection for each time that the line passes within `radiusM` of `position`. */
export function findProjections(line: RouteLine, position: LatLon, radiusM: number): Projection[] {
  const searchRadiusM = radiusM + VERTEX_SPACING_M;
  const box = new CheapRuler(position.lat, 'meters').bufferPoint(
    [unwrapLon(position.lon, line.vertices[0].lon), position.lat],
    searchRadiusM,
  );
  return projectOntoChunks(line, position, line.spatialIndex.search(...box))
    .filter(isLocalMinimum)
    .filter(({ offsetM, edgeIndex }) => {
      if (Math.abs(offsetM - radiusM) > VERTEX_SPACING_M) return offsetM < radiusM;
      return measureExactOffsetM(line, position, edgeIndex) <= radiusM;
    });
}

/** The `pathM` of the point nearest to `position` that is neither before `fromPathM` nor in a gap. */
export function findNearestPathAheadM(
  line: RouteLine,
  position: LatLon,
  fromPathM: number,
): number {
  const currentEdgeIndex = getEdgeIndex(line, fromPathM);
  const currentChunkIndex = Math.floor(currentEdgeIndex / CHUNK_EDGE_COUNT);
  const laterChunkIndexes = line.spatialIndex.neighbors(
    unwrapLon(position.lon, line.vertices[0].lon),
    position.lat,
    NEAREST_CHUNK_COUNT,
    Infinity,
    (chunkIndex) => chunkIndex > currentChunkIndex,
  );
  const ruler = new CheapRuler(position.lat, 'meters');
  let nearest = { pathM: fromPathM, costM: Infinity };
  for (const edge of projectOntoChunks(line, position, [currentChunkIndex, ...laterChunkIndexes])) {
    if (edge.edgeIndex < currentEdgeIndex) continue;
    const end = line.vertices[edge.edgeIndex + 1];
    const pathM = line.vertices[edge.edgeIndex].isGapStart
      ? end.pathM
      : Math.max(edge.pathM, fromPathM);
    const costM =
      ruler.distance(toCoordinates(position), toCoordinates(getPointAt(line, pathM))) +
      Math.min((pathM - fromPathM) * SKIP_PENALTY_RATIO, MAX_SKIP_PENALTY_M);
    if (costM < nearest.costM) nearest = { pathM, costM };
  }
  return nearest.pathM;
}
