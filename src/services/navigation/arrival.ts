import { getDistanceM } from '../../utils/geo';
import { clamp, getEdgeIndex, getRouteDistanceM, isRoundTrip, type RouteLine } from './routeLine';
import type { Observation, RouteMatch } from './routeMatch';

/** A driver who stops this close to the end has parked there. */
const PARKING_RADIUS_M = 45;
/** Where a route's own distance exceeds the length of its line by this ratio, it is jitter. */
const MIN_JITTER_RATIO = 1.2;
const JITTER_RADIUS_M = 70;

/** Grows with speed, since the last fix before the end can be a second's travel from it. */
function getArrivalRadiusM(speedMps: number): number {
  return clamp(22 + 0.6 * speedMps, 28, 38);
}

/** Whether the line stays within `radiusM` of its end from `pathM` on. */
function isRemainderWithin(line: RouteLine, pathM: number, radiusM: number): boolean {
  const end = line.vertices[line.vertices.length - 1];
  const edgeIndex = getEdgeIndex(line, pathM);
  for (let index = line.vertices.length - 2; index > edgeIndex; index -= 1) {
    if (getDistanceM(line.vertices[index], end) > radiusM) return false;
  }
  return true;
}

export function hasArrived(
  line: RouteLine,
  match: RouteMatch,
  { position, motion }: Observation,
): boolean {
  const radiusM = motion.isStanding ? PARKING_RADIUS_M : getArrivalRadiusM(motion.speedMps);
  const remainingM = line.pathLengthM - match.pathM;
  if (match.isMatched && remainingM <= radiusM) return true;
  if (getDistanceM(position, line.vertices[line.vertices.length - 1]) > radiusM) return false;
  if (!match.isMatched) {
    // Reaching the end by another road counts if that road can have replaced the rest of the route.
    return remainingM <= 2 * match.unmatchedM && (!isRoundTrip(line) || remainingM < match.pathM);
  }
  // A recording often ends with position noise around the point where its rider stopped.
  const remainingRouteM = line.routeLengthM - getRouteDistanceM(line, match.pathM);
  if (remainingRouteM > MIN_JITTER_RATIO * remainingM) {
    return isRemainderWithin(line, match.pathM, JITTER_RADIUS_M);
  }
  const isRemainderNegligible = motion.isStanding || remainingM <= PARKING_RADIUS_M;
  return isRemainderNegligible && isRemainderWithin(line, match.pathM, PARKING_RADIUS_M);
}
