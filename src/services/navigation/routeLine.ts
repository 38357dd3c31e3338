import Flatbush from 'flatbush';

import type { LatLon } from '../../types/geo';
import { getBearingDeg, getBounds, getDistanceM, getTurnAngleDeg } from '../../utils/geo';
import { runToCompletion } from '../../utils/runToCompletion';

/** Points closer together than this describe the recording's jitter, not the shape of the road. */
export const VERTEX_SPACING_M = 10;
/** The spatial index has one box per chunk, which keeps it quick to build. */
export const CHUNK_EDGE_COUNT = 16;

/** A recording that stood still scatters its points over about this length of line. */
const CLUSTER_LENGTH_M = 100;
const CLUSTER_RADIUS_M = 35;
/** A shorter break, such as a logger makes at a red light, is guided across like any edge. */
const MIN_GAP_LENGTH_M = 50;
const MAX_ROUND_TRIP_OPENING_M = 250;
const POINTS_PER_STEP = 1000;

export interface Vertex extends LatLon {
  /** The length of the line up to here, gaps included. Positions on a route use this measure. */
  pathM: number;
  /** The route's own distance up to here: summed over every point, gaps excluded. */
  routeM: number;
  pointIndex: number;
  /** The edge to the next vertex spans the gap between two segments. */
  isGapStart: boolean;
}

/** A route prepared for matching. Edge `i` joins vertices `i` and `i + 1`. */
export interface RouteLine {
  segments: LatLon[][];
  /** The points of all segments. */
  points: LatLon[];
  /** The points that carry the shape: at least two. */
  vertices: Vertex[];
  pathLengthM: number;
  routeLengthM: number;
  spatialIndex: Flatbush;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** `lon` shifted by whole turns to within 180° of `referenceLon`. */
export function unwrapLon(lon: number, referenceLon: number): number {
  return referenceLon + getTurnAngleDeg(referenceLon, lon);
}

/** The index of the last of the ascending `items` whose `key` is at most `value`, or -1. */
export function findLastIndexAtMost<Key extends string>(
  items: Record<Key, number>[],
  key: Key,
  value: number,
): number {
  let low = -1;
  let high = items.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (items[middle][key] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Reads `outputKey` at `value` from a table of two rows or more that ascends in `inputKey`. */
export function interpolateTable<Key extends string>(
  rows: Record<Key, number>[],
  inputKey: Key,
  outputKey: Key,
  value: number,
): number {
  const index = clamp(findLastIndexAtMost(rows, inputKey, value), 0, rows.length - 2);
  const from = rows[index];
  const to = rows[index + 1];
  const span = to[inputKey] - from[inputKey];
  const fraction = span > 0 ? clamp((value - from[inputKey]) / span, 0, 1) : 0;
  return from[outputKey] + fraction * (to[outputKey] - from[outputKey]);
}

function isInRecentCluster(vertices: Vertex[], point: LatLon): boolean {
  const last = vertices[vertices.length - 1];
  for (let index = vertices.length - 1; index >= 0; index -= 1) {
    const vertex = vertices[index];
    const distanceM = getDistanceM(vertex, point);
    if (distanceM < VERTEX_SPACING_M) return true;
    if (distanceM > CLUSTER_RADIUS_M || last.pathM - vertex.pathM > CLUSTER_LENGTH_M) break;
  }
  return false;
}

function appendVertex(
  vertices: Vertex[],
  points: LatLon[],
  pointIndex: number,
  routeM: number,
): void {
  const last: Vertex | undefined = vertices[vertices.length - 1];
  if (last?.pointIndex === pointIndex) return;
  const point = points[pointIndex];
  const pathM = last ? last.pathM + getDistanceM(last, point) : 0;
  vertices.push({ lat: point.lat, lon: point.lon, pathM, routeM, pointIndex, isGapStart: false });
}

function* selectVertices(segments: LatLon[][], points: LatLon[]): Generator<void, Vertex[]> {
  const vertices: Vertex[] = [];
  let routeM = 0;
  let firstIndex = 0;
  for (const segment of segments) {
    const lastIndex = firstIndex + segment.length - 1;
    const last: Vertex | undefined = vertices[vertices.length - 1];
    if (last) last.isGapStart = getDistanceM(last, segment[0]) > MIN_GAP_LENGTH_M;
    appendVertex(vertices, points, firstIndex, routeM);
    for (let index = firstIndex + 1; index <= lastIndex; index += 1) {
      const stepM = getDistanceM(points[index - 1], points[index]);
      // A long edge keeps its start, which can be a corner.
      if (stepM > CLUSTER_RADIUS_M) appendVertex(vertices, points, index - 1, routeM);
      routeM += stepM;
      if (index === lastIndex || !isInRecentCluster(vertices, points[index])) {
        appendVertex(vertices, points, index, routeM);
      }
      if (index % POINTS_PER_STEP === 0) yield;
    }
    firstIndex = lastIndex + 1;
  }
  return vertices;
}

function* indexChunks(vertices: Vertex[]): Generator<void, Flatbush> {
  const edgeCount = vertices.length - 1;
  const spatialIndex = new Flatbush(Math.ceil(edgeCount / CHUNK_EDGE_COUNT));
  for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex += CHUNK_EDGE_COUNT) {
    const { west, south, east, north } = getBounds(
      vertices
        .slice(edgeIndex, edgeIndex + CHUNK_EDGE_COUNT + 1)
        .map(({ lat, lon }) => ({ lat, lon: unwrapLon(lon, vertices[0].lon) })),
    );
    spatialIndex.add(west, south, east, north);
    yield;
  }
  spatialIndex.finish();
  return spatialIndex;
}

/** A lone point is no stretch of road, so it is left out unless the route has nothing else. */
function selectSegments(allSegments: LatLon[][]): LatLon[][] {
  const segments = allSegments.filter((segment) => segment.length >= 2);
  if (segments.length > 0) return segments;
  const points = allSegments.flat();
  return [points.length >= 2 ? points : [points[0], points[0]]];
}

/** `buildRouteLine` as a generator that yields after each short step. */
export function* buildRouteLineInSteps(allSegments: LatLon[][]): Generator<void, RouteLine> {
  const segments = selectSegments(allSegments);
  const points = segments.flat();
  const vertices = yield* selectVertices(segments, points);
  const spatialIndex = yield* indexChunks(vertices);
  const { pathM, routeM } = vertices[vertices.length - 1];
  return { segments, points, vertices, pathLengthM: pathM, routeLengthM: routeM, spatialIndex };
}

/** `segments` must hold at least one point. */
export function buildRouteLine(segments: LatLon[][]): RouteLine {
  return runToCompletion(buildRouteLineInSteps(segments));
}

export function getEdgeIndex({ vertices }: RouteLine, pathM: number): number {
  return clamp(findLastIndexAtMost(vertices, 'pathM', pathM), 0, vertices.length - 2);
}

export function isInGap(line: RouteLine, pathM: number): boolean {
  return line.vertices[getEdgeIndex(line, pathM)].isGapStart;
}

export function getPointAt(line: RouteLine, pathM: number): LatLon {
  const edgeIndex = getEdgeIndex(line, pathM);
  const from = line.vertices[edgeIndex];
  const to = line.vertices[edgeIndex + 1];
  const fraction = clamp((pathM - from.pathM) / (to.pathM - from.pathM || 1), 0, 1);
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: unwrapLon(from.lon + fraction * getTurnAngleDeg(from.lon, to.lon), 0),
  };
}

/** Measured over a short stretch, so that one jittery edge does not decide it. */
export function getBearingAt(line: RouteLine, pathM: number): number {
  return getBearingDeg(
    getPointAt(line, pathM - VERTEX_SPACING_M),
    getPointAt(line, pathM + VERTEX_SPACING_M),
  );
}

export function getRouteDistanceM(line: RouteLine, pathM: number): number {
  return interpolateTable(line.vertices, 'pathM', 'routeM', pathM);
}

export function getPointPathM(line: RouteLine, pointIndex: number): number {
  return interpolateTable(line.vertices, 'pointIndex', 'pathM', pointIndex);
}

export function isRoundTrip({ vertices, pathLengthM }: RouteLine): boolean {
  const maxDistanceM = Math.min(MAX_ROUND_TRIP_OPENING_M, pathLengthM / 4);
  return getDistanceM(vertices[0], vertices[vertices.length - 1]) < maxDistanceM;
}
