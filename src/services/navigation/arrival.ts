import { getDistanceM } from '../../utils/geo';
import { clamp, getEdgeIndex, isRoundTrip, type RouteLine } from './routeLine';
import type { Observation, RouteMatch } from './routeMatch';

/** Grows with speed, since the last fix before the end can be a second's travel from it. */
function getArrivalRadiusM(speedMps: number): number {
  return clamp(18 + 0.7 * speedMps, 25, 40);
}

/** True also where a recording ends by winding about the spot at which its rider stopped. */
function isRestWithin(line: RouteLine, pathM: number, radiusM: number): boolean {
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
  const radiusM = getArrivalRadiusM(motion.speedMps);
  const remainingM = line.pathLengthM - match.pathM;
  if (match.isMatched && remainingM <= radiusM) return true;
  if (getDistanceM(position, line.vertices[line.vertices.length - 1]) > radiusM) return false;
  if (match.isMatched) return isRestWithin(line, match.pathM, radiusM);
  // Reaching the end by another road counts if that road can have replaced the rest of the route.
  return remainingM <= 2 * match.unmatchedM && (!isRoundTrip(line) || remainingM < match.pathM);
}
