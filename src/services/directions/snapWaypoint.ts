import CheapRuler from 'cheap-ruler';

import type { Waypoint } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import { getTurnAngleDeg } from '../../utils/geo';
import type { RoadNetwork } from './openRoadNetwork';
import type { RoadEdge } from './roadEdge';
import { COORDINATE_UNITS_PER_DEGREE } from './roadFormat';

/** A position on an edge. */
export interface Snap {
  edge: RoadEdge;
  point: LatLon;
  /** `point` lies between this point of the edge and the next. */
  pointIndex: number;
  /** From 0 at the start of the edge to 1 at its end. */
  fraction: number;
}

export interface WaypointRole {
  departs: boolean;
  arrives: boolean;
}

type LonLat = [lon: number, lat: number];

/** The nearest point of one straight piece of an edge. */
interface Candidate {
  edge: RoadEdge;
  pointIndex: number;
  point: LonLat;
  /** The distance plus penalties. The lowest wins. */
  scoreM: number;
}

export const MAX_SNAP_DISTANCE_M = 3000;
const SEARCH_RADII_M = [30, 120, 400, 1200, MAX_SNAP_DISTANCE_M];
/** For an edge that runs opposite to the heading, and in proportion for smaller angles. */
const WRONG_HEADING_PENALTY_M = 80;
const RESTRICTED_ROAD_PENALTY_M = 20;
const TIE_TOLERANCE_M = 0.1;

function toLonLat({ lat, lon }: LatLon): LonLat {
  return [lon, lat];
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_UNITS_PER_DEGREE) / COORDINATE_UNITS_PER_DEGREE;
}

/** Each piece is scored by itself, since the legs of a hairpin differ only in their bearing. */
function findBestCandidate(
  ruler: CheapRuler,
  edge: RoadEdge,
  waypoint: Waypoint,
  radiusM: number,
): Candidate | null {
  const position = toLonLat(waypoint);
  const line = edge.points.map(toLonLat);
  let best: Candidate | null = null;
  for (let pointIndex = 0; pointIndex < line.length - 1; pointIndex += 1) {
    const [start, end] = [line[pointIndex], line[pointIndex + 1]];
    const distanceM = ruler.pointToSegmentDistance(position, start, end);
    if (distanceM > radiusM) continue;
    const bearingDeg = ruler.bearing(start, end);
    const headingErrorDeg = getTurnAngleDeg(waypoint.headingDeg ?? bearingDeg, bearingDeg);
    const scoreM =
      distanceM +
      (WRONG_HEADING_PENALTY_M * Math.abs(headingErrorDeg)) / 180 +
      (edge.isRestricted ? RESTRICTED_ROAD_PENALTY_M : 0);
    if (best && best.scoreM <= scoreM) continue;
    const { point } = ruler.pointOnLine([start, end], position);
    best = { edge, pointIndex, point, scoreM };
  }
  return best;
}

function createSnap(ruler: CheapRuler, { edge, pointIndex, point }: Candidate): Snap {
  const line = edge.points.map(toLonLat);
  const offsetM = ruler.lineDistance([...line.slice(0, pointIndex + 1), point]);
  return {
    edge,
    point: { lat: roundCoordinate(point[1]), lon: roundCoordinate(point[0]) },
    pointIndex,
    fraction: Math.min(1, offsetM / (ruler.lineDistance(line) || 1)),
  };
}

/**
 * Returns the best position on a road, once for each edge through it: both directions of a two-way
 * road unless a heading decides, and every road of a junction. Empty when no road is in reach.
 */
export function snapWaypoint(network: RoadNetwork, waypoint: Waypoint, role: WaypointRole): Snap[] {
  const ruler = new CheapRuler(waypoint.lat, 'meters');
  for (const radiusM of SEARCH_RADII_M) {
    const [west, south, east, north] = ruler.bufferPoint(toLonLat(waypoint), radiusM);
    const candidates = Array.from(network.findEdgeIds({ south, west, north, east }))
      .map(network.getEdge)
      .filter((edge) => (edge.canDepart || !role.departs) && (edge.canArrive || !role.arrives))
      .map((edge) => findBestCandidate(ruler, edge, waypoint, radiusM))
      .filter((candidate) => candidate !== null);
    const bestScoreM = candidates.reduce((best, { scoreM }) => Math.min(best, scoreM), Infinity);
    // An edge outside the radius scores more than the radius.
    if (bestScoreM <= radiusM || radiusM === MAX_SNAP_DISTANCE_M) {
      return candidates
        .filter(({ scoreM }) => scoreM <= bestScoreM + TIE_TOLERANCE_M)
        .map((candidate) => createSnap(ruler, candidate));
    }
  }
  return [];
}
