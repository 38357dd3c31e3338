import type { LatLon } from '../../types/geo';
import { getTurnAngleDeg } from '../../utils/geo';
import { projectPosition } from '../map/mercator';

export interface SvgPoint {
  x: number;
  y: number;
}

export function formatPath(points: SvgPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function getRange(values: number[]): { min: number; max: number } {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Projects `segments` to the largest size that fits `width` and `height`, centered on 0,0. */
export function fitSegments(segments: LatLon[][], width: number, height: number): SvgPoint[][] {
  // Longitudes count from the start, so that a line across the antimeridian stays whole.
  const startLon = segments[0][0].lon;
  const lines = segments.map((segment) =>
    segment.map(({ lat, lon }) => projectPosition({ lat, lon: getTurnAngleDeg(startLon, lon) })),
  );
  const xRange = getRange(lines.flat().map((point) => point.x));
  const yRange = getRange(lines.flat().map((point) => point.y));
  const scale = Math.min(
    width / Math.max(xRange.max - xRange.min, Number.EPSILON),
    height / Math.max(yRange.max - yRange.min, Number.EPSILON),
  );
  return lines.map((line) =>
    line.map(({ x, y }) => ({
      x: (x - (xRange.min + xRange.max) / 2) * scale,
      y: (y - (yRange.min + yRange.max) / 2) * scale,
    })),
  );
}
