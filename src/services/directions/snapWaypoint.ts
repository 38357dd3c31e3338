import CheapRuler from 'cheap-ruler';

import type { Waypoint } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import { getTurnAngleDeg } from '../../utils/geo';
import type { RoadNetwork } from './openRoadNetwork';
import type { RoadEdge } from './roadEdge';

/** A position on an edge. */
export interface Snap {
  edge: RoadEdge;
  point: LatLon;
  /** `point` lies between this point of the edge and the next. */
  pointIndex: number;
  /** From 0 at the start of the edge to 1 at its end. */
  fraction: number;
  bearingDeg: number;
}

export interface WaypointRole {
  departs: boolean;
  arrives: boolean;
}

interface Candidate {
  snap: Snap;
  distanceM: number;
  /** The distance plus penalties. The lowest wins. */
  scoreM: number;
}

export const MAX_SNAP_DISTANCE_M = 3000;
const SEARCH_RADII_M = [30, 120, 400, 1200, MAX_SNAP_DISTANCE_M];
/** For an edge that runs opposite to the heading, and in proportion for smaller angles. */
const WRONG_HEADING_PENALTY_M = 80;
const RESTRICTED_ROAD_PENALTY_M = 20;
const TIE_TOLERANCE_M = 0.1;

function createCandidate(ruler: CheapRuler, edge: RoadEdge, waypoint: Waypoint): Candidate {
  const position: [number, number] = [waypoint.lon, waypoint.lat];
  const line = edge.points.map(({ lat, lon }): [number, number] => [lon, lat]);
  const { point, index } = ruler.pointOnLine(line, position);
  const offsetM = ruler.lineDistance([...line.slice(0, index + 1), point]);
  const bearingDeg = ruler.bearing(line[index], line[index + 1]);
  const distanceM = ruler.distance(position, point);
  const headingErrorDeg = Math.abs(getTurnAngleDeg(waypoint.headingDeg ?? bearingDeg, bearingDeg));
  return {
    snap: {
      edge,
      point: { lat: point[1], lon: point[0] },
      pointIndex: index,
      fraction: Math.min(1, offsetM / (ruler.lineDistance(line) || 1)),
      bearingDeg,
    },
    distanceM,
    scoreM:
      distanceM +
      (WRONG_HEADING_PENALTY_M * headingErrorDeg) / 180 +
      (edge.isRestricted ? RESTRICTED_ROAD_PENALTY_M : 0),
  };
}

/**
 * Returns the best position on a road, once for each edge through it: both directions of a two-way
 * road unless a heading decides, and every road of a junction. Empty when no road is in reach.
 */
export function snapWaypoint(network: RoadNetwork, waypoint: Waypoint, role: WaypointRole): Snap[] {
  const ruler = new CheapRuler(waypoint.lat, 'meters');
  for (const radiusM of SEARCH_RADII_M) {
    const [west, south, east, north] = ruler.bufferPoint([waypoint.lon, waypoint.lat], radiusM);
    const candidates = Array.from(network.findEdgeIds({ south, west, north, east }))
      .map(network.getEdge)
      .filter((edge) => (edge.canDepart || !role.departs) && (edge.canArrive || !role.arrives))
      .map((edge) => createCandidate(ruler, edge, waypoint))
      .filter((candidate) => candidate.distanceM <= radiusM);
    const bestScoreM = candidates.reduce((best, { scoreM }) => Math.min(best, scoreM), Infinity);
    // An edge outside the radius scores more than the radius.
    if (bestScoreM <= radiusM || radiusM === MAX_SNAP_DISTANCE_M) {
      return candidates
        .filter(({ scoreM }) => scoreM <= bestScoreM + TIE_TOLERANCE_M)
        .map(({ snap }) => snap);
    }
  }
  return [];
}
