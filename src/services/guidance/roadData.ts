import { type DirectionsRoute, MAX_WAYPOINT_COUNT } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import type { Route } from '../../types/route';
import { getDistanceM } from '../../utils/geo';
import { runAsSlice, runInSlices, type SliceOptions } from '../../utils/runInSlices';
import { applyRoadLegs, findRoadLegsInSteps, type RoadLeg } from '../navigation/roadLegs';
import type { RouteLine } from '../navigation/routeLine';
import { planRoadRouteInSteps, type RoadRoute, type RoutePlan } from '../navigation/routePlan';
import { selectTrackWaypointsInSteps, type TrackWaypoint } from '../navigation/trackWaypoints';
import type { RequestRoute } from './createRouteRequester';

/** The points of a GPX `rte` that are on average farther apart are stops, not a drawn line. */
const MIN_SPARSE_SPACING_M = 200;
const MAX_SPARSE_POINT_COUNT = 500;
/** A stop farther than this from every road is on a trail that the road data lacks. */
const MAX_SNAP_DISTANCE_M = 250;

interface RoadDataContext extends SliceOptions {
  requestRoute: RequestRoute;
}

/** A request failed with a transient error. */
class RetryableFailure extends Error {}

async function requestOrThrow(
  context: RoadDataContext,
  waypoints: LatLon[],
): Promise<DirectionsRoute | null> {
  if (context.signal.aborted) return null;
  // Directions are computed on this thread, so consecutive requests would block it together.
  const { route, isRetryable } = await runAsSlice(() => context.requestRoute(waypoints), context);
  if (isRetryable) throw new RetryableFailure();
  return route;
}

function isSparse({ geometryKind }: Route, { points, routeLengthM }: RouteLine): boolean {
  return (
    geometryKind === 'route' &&
    points.length <= MAX_SPARSE_POINT_COUNT &&
    routeLengthM / (points.length - 1) >= MIN_SPARSE_SPACING_M
  );
}

function joinRoutes(first: RoadRoute, second: RoadRoute): RoadRoute {
  const shiftIndex = <Item extends { geometryIndex: number }>(item: Item): Item => ({
    ...item,
    geometryIndex: item.geometryIndex + first.geometry.length,
  });
  return {
    geometry: [...first.geometry, ...second.geometry],
    steps: [...first.steps, ...second.steps.map(shiftIndex)],
    speedLimits: [...first.speedLimits, ...second.speedLimits.map(shiftIndex)],
    durationS: first.durationS + second.durationS,
  };
}

/** The directions through every one of `stops`, requested 25 at a time. */
async function routeThroughStops(
  context: RoadDataContext,
  stops: LatLon[],
): Promise<RoadRoute | null> {
  const routes: RoadRoute[] = [];
  for (let index = 0; index < stops.length - 1; index += MAX_WAYPOINT_COUNT - 1) {
    const batch = stops
      .slice(index, index + MAX_WAYPOINT_COUNT)
      .map(({ lat, lon }) => ({ lat, lon }));
    const route = await requestOrThrow(context, batch);
    const reachesEveryStop = route?.waypointIndexes.every(
      (geometryIndex, stopIndex) =>
        getDistanceM(route.geometry[geometryIndex], batch[stopIndex]) <= MAX_SNAP_DISTANCE_M,
    );
    if (!route || !reachesEveryStop) return null;
    routes.push(route);
  }
  return routes.reduce(joinRoutes);
}

/** One unreachable waypoint fails a whole request, so each half is then requested by itself. */
async function findRoadLegs(
  context: RoadDataContext,
  line: RouteLine,
  waypoints: TrackWaypoint[],
): Promise<RoadLeg[]> {
  if (waypoints.length < 2) return [];
  const route = await requestOrThrow(
    context,
    waypoints.map(({ waypoint }) => waypoint),
  );
  if (route) return (await runInSlices(findRoadLegsInSteps(line, waypoints, route), context)) ?? [];
  if (waypoints.length === 2) return [];
  const middleIndex = Math.floor(waypoints.length / 2);
  return [
    ...(await findRoadLegs(context, line, waypoints.slice(0, middleIndex + 1))),
    ...(await findRoadLegs(context, line, waypoints.slice(middleIndex))),
  ];
}

/**
 * `plan`, the plan of the imported `route`, improved by whatever road data there is. For a sparse
 * route the result has a line of its own. Resolves null when it is worth trying again later.
 */
export async function addRoadData(
  context: RoadDataContext,
  route: Route,
  plan: RoutePlan,
): Promise<RoutePlan | null> {
  try {
    const roadRoute = isSparse(route, plan.line)
      ? await routeThroughStops(context, plan.line.points)
      : null;
    if (roadRoute) return await runInSlices(planRoadRouteInSteps(roadRoute), context);
    const waypoints = await runInSlices(selectTrackWaypointsInSteps(plan.line), context);
    const legs = await findRoadLegs(context, plan.line, waypoints ?? []);
    return legs.length > 0 ? applyRoadLegs(plan, legs) : plan;
  } catch (error) {
    if (error instanceof RetryableFailure) return null;
    throw error;
  }
}
