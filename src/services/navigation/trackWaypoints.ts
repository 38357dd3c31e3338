import CheapRuler from 'cheap-ruler';

import { MAX_WAYPOINT_COUNT, type Waypoint } from '../../types/directions';
import { getDistanceM } from '../../utils/geo';
import { getBearingAt, getPointAt, isInGap, type RouteLine } from './routeLine';

/** A corner is often a junction, where a waypoint could snap to any of its roads. */
const CORNER_CLEARANCES_M = [50, 80, 110, 140];
const STRAIGHTNESS_ARM_M = 40;
const MIN_LEG_LENGTH_M = 200;
const MAX_SAMPLE_COUNT = 200;
/** A long straight leg needs a waypoint too, since a faster road may run beside it. */
const LENGTH_WEIGHT = 0.05;

export interface TrackWaypoint {
  pathM: number;
  waypoint: Waypoint;
}

interface Leg {
  fromPathM: number;
  toPathM: number;
  splitPathM: number;
  /** How much the leg needs a waypoint at `splitPathM`. */
  priorityM: number;
}

/** The straightest of a few positions shortly after the corner at `cornerPathM`. */
function findStraightPathM(line: RouteLine, cornerPathM: number): number {
  const getChordM = (pathM: number): number =>
    getDistanceM(
      getPointAt(line, pathM - STRAIGHTNESS_ARM_M),
      getPointAt(line, pathM + STRAIGHTNESS_ARM_M),
    );
  return CORNER_CLEARANCES_M.map((clearanceM) => cornerPathM + clearanceM).reduce((best, pathM) =>
    getChordM(pathM) > getChordM(best) ? pathM : best,
  );
}

/** Finds the point of the leg that lies farthest from the straight line between its ends. */
function measureLeg(line: RouteLine, fromPathM: number, toPathM: number): Leg {
  const lengthM = toPathM - fromPathM;
  const leg = { fromPathM, toPathM, splitPathM: fromPathM + lengthM / 2, priorityM: 0 };
  if (lengthM < 2 * MIN_LEG_LENGTH_M) return leg;

  const from = getPointAt(line, fromPathM);
  const to = getPointAt(line, toPathM);
  const ruler = new CheapRuler(from.lat, 'meters');
  const stepM = Math.max(20, lengthM / MAX_SAMPLE_COUNT);
  let maxOffsetM = lengthM * LENGTH_WEIGHT;
  const lastPathM = toPathM - MIN_LEG_LENGTH_M;
  for (let pathM = fromPathM + MIN_LEG_LENGTH_M; pathM < lastPathM; pathM += stepM) {
    const { lat, lon } = getPointAt(line, pathM);
    const offsetM = ruler.pointToSegmentDistance(
      [lon, lat],
      [from.lon, from.lat],
      [to.lon, to.lat],
    );
    if (offsetM > maxOffsetM) {
      maxOffsetM = offsetM;
      leg.splitPathM = pathM;
    }
  }
  const splitPathM = findStraightPathM(line, leg.splitPathM);
  return { ...leg, splitPathM, priorityM: maxOffsetM + lengthM * LENGTH_WEIGHT };
}

export function createWaypointAt(line: RouteLine, pathM: number): Waypoint {
  return { ...getPointAt(line, pathM), headingDeg: getBearingAt(line, pathM) };
}

/** Up to 25 waypoints: the ends of the track, and the points where its shape needs them most. */
export function* selectTrackWaypointsInSteps(line: RouteLine): Generator<void, TrackWaypoint[]> {
  const legs = [measureLeg(line, 0, line.pathLengthM)];
  while (legs.length < MAX_WAYPOINT_COUNT - 1) {
    const leg = legs.reduce((first, second) =>
      second.priorityM > first.priorityM ? second : first,
    );
    if (leg.priorityM === 0) break;
    legs.splice(
      legs.indexOf(leg),
      1,
      measureLeg(line, leg.fromPathM, leg.splitPathM),
      measureLeg(line, leg.splitPathM, leg.toPathM),
    );
    yield;
  }
  return [0, ...legs.map(({ toPathM }) => toPathM)]
    .filter((pathM) => !isInGap(line, pathM))
    .map((pathM) => ({ pathM, waypoint: createWaypointAt(line, pathM) }));
}
