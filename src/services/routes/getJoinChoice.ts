import CheapRuler from 'cheap-ruler';

import type { LatLon } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';

/** Closer than this, the rider is on the route, or the nearest point is as good as the start. */
const NEARBY_DISTANCE_M = 500;

export interface JoinChoice {
  startDistanceM: number;
  nearestDistanceM: number;
}

function findNearestPoint(segments: LatLon[][], position: LatLon): LatLon {
  const ruler = new CheapRuler(position.lat, 'meters');
  const candidates = segments.map((segment) => {
    if (segment.length === 1) return segment[0];
    const line = segment.map(({ lat, lon }): [number, number] => [lon, lat]);
    const [lon, lat] = ruler.pointOnLine(line, [position.lon, position.lat]).point;
    return { lat, lon };
  });
  return candidates.reduce((nearest, point) =>
    getDistanceM(position, point) < getDistanceM(position, nearest) ? point : nearest,
  );
}

/** Where to join the route when that is clear, or else the two distances to choose between. */
export function getJoinChoice(
  segments: LatLon[][],
  position: LatLon | null,
): 'start' | 'nearest' | JoinChoice {
  if (!position) return 'nearest';
  const nearestPoint = findNearestPoint(segments, position);
  const nearestDistanceM = getDistanceM(position, nearestPoint);
  if (nearestDistanceM <= NEARBY_DISTANCE_M) return 'nearest';

  const start = segments[0][0];
  if (getDistanceM(start, nearestPoint) <= NEARBY_DISTANCE_M) return 'start';
  return { startDistanceM: getDistanceM(position, start), nearestDistanceM };
}
