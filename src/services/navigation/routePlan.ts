import type { DirectionsRoute, Maneuver } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import { runToCompletion } from '../../utils/runToCompletion';
import { buildDisplayLineInSteps, type DisplayLine } from './displayLine';
import {
  buildRouteLineInSteps,
  findLastIndexAtMost,
  getPointPathM,
  getRouteDistanceM,
  interpolateTable,
  type RouteLine,
} from './routeLine';
import { createManeuver, findTurnCuesInSteps, type PlannedManeuver } from './turnCues';

/** A maneuver stays on screen until it is this far behind, since the position is not exact. */
const HOLD_DISTANCE_M = 8;
const FOLLOWING_MANEUVER_DISTANCE_M = 300;

/** A line and what there is to say along it. Each list ascends in `pathM`. */
export interface RoutePlan {
  line: RouteLine;
  display: DisplayLine;
  /** Ends with the arrival. */
  maneuvers: PlannedManeuver[];
  speedLimits: { pathM: number; speedLimitKmh: number | null }[];
  /** Null without road data for the whole line. */
  timetable: { pathM: number; elapsedS: number }[] | null;
}

export interface PlanOutlook {
  nextManeuver: Maneuver;
  distanceToManeuverM: number;
  followingManeuver: Maneuver | null;
  remainingDistanceM: number;
  remainingDurationS: number;
  speedLimitKmh: number | null;
}

function createArrival({ pathLengthM }: RouteLine): PlannedManeuver {
  return { pathM: pathLengthM, maneuver: createManeuver('arrive', 'straight') };
}

export function* planTrackInSteps(segments: LatLon[][]): Generator<void, RoutePlan> {
  const line = yield* buildRouteLineInSteps(segments);
  const display = yield* buildDisplayLineInSteps(line);
  const maneuvers = yield* findTurnCuesInSteps(line);
  maneuvers.push(createArrival(line));
  return { line, display, maneuvers, speedLimits: [], timetable: null };
}

/** The part of a `DirectionsRoute` that guidance uses. */
export type RoadRoute = Pick<DirectionsRoute, 'geometry' | 'steps' | 'speedLimits' | 'durationS'>;

function createTimetable(line: RouteLine, { steps, durationS }: RoadRoute): RoutePlan['timetable'] {
  // Scaling spreads any traffic delay that the steps leave out.
  const scale = durationS / (steps.reduce((sum, step) => sum + step.durationS, 0) || 1);
  let elapsedS = 0;
  const timetable = steps.map((step) => {
    const row = { pathM: getPointPathM(line, step.geometryIndex), elapsedS };
    elapsedS += step.durationS * scale;
    return row;
  });
  return [{ pathM: 0, elapsedS: 0 }, ...timetable, { pathM: line.pathLengthM, elapsedS }];
}

export function* planRoadRouteInSteps(route: RoadRoute): Generator<void, RoutePlan> {
  const line = yield* buildRouteLineInSteps([route.geometry]);
  const display = yield* buildDisplayLineInSteps(line);
  const maneuvers = route.steps
    .filter(({ type }) => type !== 'depart' && type !== 'arrive')
    .map(({ geometryIndex, type, modifier, name, exitNumber, drivingSide }) => ({
      pathM: getPointPathM(line, geometryIndex),
      maneuver: { type, modifier, name, exitNumber, drivingSide },
    }));
  maneuvers.push(createArrival(line));
  const speedLimits = route.speedLimits.map(({ geometryIndex, speedLimitKmh }) => ({
    pathM: getPointPathM(line, geometryIndex),
    speedLimitKmh,
  }));
  return { line, display, maneuvers, speedLimits, timetable: createTimetable(line, route) };
}

/** Plans without pausing: a reroute must not wait for timers, which can stop in the background. */
export function planRoadRoute(route: RoadRoute): RoutePlan {
  return runToCompletion(planRoadRouteInSteps(route));
}

/** The index of the first maneuver beyond `pathM`, or of the arrival. */
export function findManeuverIndexAhead({ maneuvers }: RoutePlan, pathM: number): number {
  return Math.min(findLastIndexAtMost(maneuvers, 'pathM', pathM) + 1, maneuvers.length - 1);
}

function findShownManeuverIndex(plan: RoutePlan, pathM: number): number {
  const aheadIndex = findManeuverIndexAhead(plan, pathM);
  if (aheadIndex === 0) return aheadIndex;
  const passed = plan.maneuvers[aheadIndex - 1];
  const holdM = Math.min(HOLD_DISTANCE_M, (plan.maneuvers[aheadIndex].pathM - passed.pathM) / 2);
  return pathM - passed.pathM < holdM ? aheadIndex - 1 : aheadIndex;
}

/** What lies ahead at `pathM`. `averageSpeedMps` gives the duration where there is no timetable. */
export function getOutlook(plan: RoutePlan, pathM: number, averageSpeedMps: number): PlanOutlook {
  const { line, maneuvers, speedLimits, timetable } = plan;
  const index = findShownManeuverIndex(plan, pathM);
  const next = maneuvers[index];
  // A roundabout's entry already shows its exit.
  const following = maneuvers
    .slice(index + 1, index + 3)
    .find(({ maneuver }) => maneuver.type !== 'roundaboutExit');
  const isFollowingSoon =
    following && following.pathM - next.pathM <= FOLLOWING_MANEUVER_DISTANCE_M;
  return {
    nextManeuver: next.maneuver,
    distanceToManeuverM: Math.max(0, next.pathM - pathM),
    followingManeuver: isFollowingSoon ? following.maneuver : null,
    remainingDistanceM: line.routeLengthM - getRouteDistanceM(line, pathM),
    remainingDurationS: timetable
      ? timetable[timetable.length - 1].elapsedS -
        interpolateTable(timetable, 'pathM', 'elapsedS', pathM)
      : (line.pathLengthM - pathM) / averageSpeedMps,
    speedLimitKmh:
      speedLimits[findLastIndexAtMost(speedLimits, 'pathM', pathM)]?.speedLimitKmh ?? null,
  };
}
