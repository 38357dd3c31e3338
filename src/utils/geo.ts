import type { Bounds, LatLon } from '../types/geo';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The turn from one bearing to another, in [-180, 180). Positive is clockwise. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((((toBearingDeg - fromBearingDeg + 180) % 360) + 360) % 360) - 180;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

/** `points` must not be empty. */
export function getBounds(points: LatLon[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getCenterOfBounds({ south, west, north, east }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function reverseSegments<Point>(segments: Point[][]): Point[][] {
  return segments.map((segment) => [...segment].reverse()).reverse();
}
