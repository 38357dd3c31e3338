import simplify from 'simplify-js';

import type { LatLon } from '../types/geo';
import { getTurnAngleDeg } from './geo';
import { runToCompletion } from './runToCompletion';

const METERS_PER_DEGREE = 111_195;
/** Bounds the time and recursion depth of Douglas-Peucker, which is quadratic at worst. */
const WINDOW_POINT_COUNT = 512;
const MIN_TOLERANCE_M = 0.1;
/** The first tolerance, as a share of the mean spacing that `maxPointCount` allows. */
const INITIAL_TOLERANCE_RATIO = 1 / 128;
const TOLERANCE_GROWTH = 1.6;

interface PlanarPoint<Point> {
  x: number;
  y: number;
  source: Point;
}

interface PlanarLine<Point> {
  points: PlanarPoint<Point>[];
  lengthM: number;
}

export function countPoints(segments: unknown[][]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** Sums local offsets, so the scale holds at every latitude and across the antimeridian. */
function* projectSegment<Point extends LatLon>(
  segment: Point[],
): Generator<void, PlanarLine<Point>> {
  const points = [{ x: 0, y: 0, source: segment[0] }];
  let lengthM = 0;
  for (let index = 1; index < segment.length; index += 1) {
    const previous = points[index - 1];
    const source = segment[index];
    const lonScale = METERS_PER_DEGREE * Math.cos((source.lat * Math.PI) / 180);
    const eastM = getTurnAngleDeg(previous.source.lon, source.lon) * lonScale;
    const northM = (source.lat - previous.source.lat) * METERS_PER_DEGREE;
    points.push({ x: previous.x + eastM, y: previous.y + northM, source });
    lengthM += Math.hypot(eastM, northM);
    if (index % WINDOW_POINT_COUNT === 0) yield;
  }
  return { points, lengthM };
}

function* simplifyPoints<Point>(
  points: PlanarPoint<Point>[],
  toleranceM: number,
): Generator<void, PlanarPoint<Point>[]> {
  const keptPoints = [points[0]];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += WINDOW_POINT_COUNT) {
    const window = points.slice(startIndex, startIndex + WINDOW_POINT_COUNT + 1);
    // simplify-js returns the objects that it was given.
    keptPoints.push(...(simplify(window, toleranceM, true).slice(1) as PlanarPoint<Point>[]));
    yield;
  }
  return keptPoints;
}

function selectLongestLines<Point>(
  lines: PlanarLine<Point>[],
  maxLineCount: number,
): PlanarLine<Point>[] {
  if (lines.length <= maxLineCount) return lines;
  const byLength = [...lines].sort((first, second) => second.lengthM - first.lengthM);
  const longestLines = new Set(byLength.slice(0, maxLineCount));
  return lines.filter((line) => longestLines.has(line));
}

/** `simplifySegments` as a generator that yields after each short step. */
export function* simplifySegmentsInSteps<Point extends LatLon>(
  segments: Point[][],
  maxPointCount: number,
): Generator<void, Point[][]> {
  if (countPoints(segments) <= maxPointCount) return segments;

  const allLines: PlanarLine<Point>[] = [];
  for (const segment of segments) {
    if (segment.length > 0) allLines.push(yield* projectSegment(segment));
    yield;
  }
  const lines = selectLongestLines(allLines, Math.floor(maxPointCount / 2));
  const lengthM = lines.reduce((sum, line) => sum + line.lengthM, 0);

  let toleranceM = Math.max(MIN_TOLERANCE_M, (lengthM / maxPointCount) * INITIAL_TOLERANCE_RATIO);
  while (countPoints(lines.map((line) => line.points)) > maxPointCount) {
    for (const line of lines) line.points = yield* simplifyPoints(line.points, toleranceM);
    toleranceM *= TOLERANCE_GROWTH;
  }
  return lines.map((line) => line.points.map((point) => point.source));
}

/**
 * Returns at most `maxPointCount` of the given points, keeping corners and the ends of each
 * segment. If the ends alone exceed `maxPointCount`, the shortest segments are omitted.
 */
export function simplifySegments<Point extends LatLon>(
  segments: Point[][],
  maxPointCount: number,
): Point[][] {
  return runToCompletion(simplifySegmentsInSteps(segments, maxPointCount));
}
