import type { DirectionsRoute } from '../../types/directions';
import { OFF_ROUTE_DISTANCE_M } from './deviation';
import { findProjections } from './projection';
import { getPointAt, getPointPathM, interpolateTable, type RouteLine } from './routeLine';
import { planRoadRouteInSteps, type RoutePlan } from './routePlan';
import type { TrackWaypoint } from './trackWaypoints';
import type { PlannedManeuver } from './turnCues';

const SAMPLE_SPACING_M = 25;
/**
 * A leg that strays may have a waypoint snapped to the wrong road. Its neighbours then turn onto
 * that road while still within 50 m of the track, so this much of each is left out.
 */
const UNTRUSTED_SAMPLE_COUNT = 6;
/** The largest difference between the advance on the road and on the track, per sample. */
const MAX_PATH_ERROR_M = 100;
/** Where two legs meet, a road maneuver and a cue from geometry this close are the same turn. */
const DUPLICATE_DISTANCE_M = 30;

/** The road data for one part of a track, positioned on the track's line. */
export interface RoadLeg extends Pick<RoutePlan, 'maneuvers' | 'speedLimits'> {
  fromPathM: number;
  toPathM: number;
}

/** One position, as its `pathM` on the road route and on the track. */
interface Correspondence {
  roadM: number;
  trackM: number;
}

/** Walks the road from `from` to `to`. Null unless the track stays within 50 m all the way. */
function* alignLeg(
  track: RouteLine,
  road: RouteLine,
  from: Correspondence,
  to: Correspondence,
): Generator<void, Correspondence[] | null> {
  const sampleCount = Math.max(1, Math.ceil((to.roadM - from.roadM) / SAMPLE_SPACING_M));
  const stepM = (to.roadM - from.roadM) / sampleCount;
  const rows: Correspondence[] = [];
  let expectedM = from.trackM;
  for (let sampleIndex = 0; sampleIndex <= sampleCount; sampleIndex += 1) {
    const roadM = from.roadM + sampleIndex * stepM;
    const getPathErrorM = (pathM: number): number => Math.abs(pathM - expectedM);
    const [nearest] = findProjections(track, getPointAt(road, roadM), OFF_ROUTE_DISTANCE_M)
      .filter(({ pathM }) => getPathErrorM(pathM) <= MAX_PATH_ERROR_M)
      .sort((first, second) => getPathErrorM(first.pathM) - getPathErrorM(second.pathM));
    if (!nearest) return null;

    const trackM = Math.max(nearest.pathM, rows[rows.length - 1]?.trackM ?? 0);
    // A road that gets no farther along the track is looping to a badly snapped waypoint.
    if (sampleIndex >= 2 && trackM - rows[sampleIndex - 2].trackM < stepM / 2) return null;
    rows.push({ roadM, trackM });
    expectedM = trackM + stepM;
    yield;
  }
  return Math.abs(rows[sampleCount].trackM - to.trackM) <= MAX_PATH_ERROR_M ? rows : null;
}

function createRoadLeg(roadPlan: RoutePlan, rows: Correspondence[]): RoadLeg {
  const from = rows[0];
  const to = rows[rows.length - 1];
  const isInLeg = ({ pathM }: { pathM: number }): boolean =>
    pathM >= from.roadM && pathM < to.roadM;
  const moveToTrack = <Item extends { pathM: number }>(item: Item): Item => ({
    ...item,
    pathM: interpolateTable(rows, 'roadM', 'trackM', item.pathM),
  });
  const initialLimit = roadPlan.speedLimits.filter(({ pathM }) => pathM < from.roadM).slice(-1);
  return {
    fromPathM: from.trackM,
    toPathM: to.trackM,
    maneuvers: roadPlan.maneuvers.slice(0, -1).filter(isInLeg).map(moveToTrack),
    speedLimits: [...initialLimit, ...roadPlan.speedLimits.filter(isInLeg)].map(moveToTrack),
  };
}

/** The legs of `route`, the directions through `waypoints`, that stay within 50 m of the track. */
export function* findRoadLegsInSteps(
  track: RouteLine,
  waypoints: TrackWaypoint[],
  route: DirectionsRoute,
): Generator<void, RoadLeg[]> {
  const roadPlan = yield* planRoadRouteInSteps(route);
  const ends = waypoints.map(({ pathM }, index) => ({
    roadM: getPointPathM(roadPlan.line, route.waypointIndexes[index]),
    trackM: pathM,
  }));
  const alignedLegs: (Correspondence[] | null)[] = [];
  for (let index = 1; index < ends.length; index += 1) {
    alignedLegs.push(yield* alignLeg(track, roadPlan.line, ends[index - 1], ends[index]));
  }
  return alignedLegs.flatMap((rows, index) => {
    if (!rows) return [];
    const startIndex = alignedLegs[index - 1] === null ? UNTRUSTED_SAMPLE_COUNT : 0;
    const endIndex = alignedLegs[index + 1] === null ? -UNTRUSTED_SAMPLE_COUNT : rows.length;
    const trustedRows = rows.slice(startIndex, endIndex);
    return trustedRows.length >= 2 ? [createRoadLeg(roadPlan, trustedRows)] : [];
  });
}

/** Replaces the cues from geometry along each of `legs`, given in route order, with its road data. */
export function applyRoadLegs(plan: RoutePlan, legs: RoadLeg[]): RoutePlan {
  const roadManeuvers = legs.flatMap((leg) => leg.maneuvers);
  const isReplaced = ({ pathM, maneuver }: PlannedManeuver): boolean => {
    if (roadManeuvers.some((road) => Math.abs(road.pathM - pathM) < DUPLICATE_DISTANCE_M)) {
      return true;
    }
    // Directions have no step for turning round at a waypoint.
    if (maneuver.modifier === 'uturn') return false;
    return legs.some((leg) => pathM >= leg.fromPathM && pathM <= leg.toPathM);
  };
  const cues = plan.maneuvers.slice(0, -1).filter((cue) => !isReplaced(cue));
  const maneuvers = [...cues, ...roadManeuvers].sort((first, second) => first.pathM - second.pathM);
  const speedLimits = legs.flatMap((leg, index) => {
    const isContinued = legs[index + 1]?.fromPathM - leg.toPathM < DUPLICATE_DISTANCE_M;
    const end = isContinued ? [] : [{ pathM: leg.toPathM, speedLimitKmh: null }];
    return [...leg.speedLimits, ...end];
  });
  return { ...plan, maneuvers: [...maneuvers, ...plan.maneuvers.slice(-1)], speedLimits };
}
