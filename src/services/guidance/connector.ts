import type { DirectionsRoute } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import { getDistanceM, getTurnAngleDeg } from '../../utils/geo';
import { OFF_ROUTE_DISTANCE_M } from '../navigation/deviation';
import {
  getBearingAt,
  getPointAt,
  type RouteLine,
  VERTEX_SPACING_M,
} from '../navigation/routeLine';
import { planRoadRoute, type RoutePlan } from '../navigation/routePlan';
import { classifyTurn, createManeuver } from '../navigation/turnCues';
import type { RouteFollower } from './RouteFollower';

/** A road route that starts farther than this from the driver is of no use on a trail. */
const MAX_START_OFFSET_M = 150;

/** A road route that leads back to a track. */
export interface Connector {
  follower: RouteFollower;
  /** Where on the track it ends. */
  rejoinPathM: number;
}

/** Whether `route` begins near the driver and ends on the track at `rejoinPathM`. */
export function isConnecting(
  { geometry }: DirectionsRoute,
  origin: LatLon,
  track: RouteLine,
  rejoinPathM: number,
): boolean {
  const end = geometry[geometry.length - 1];
  return (
    getDistanceM(geometry[0], origin) <= MAX_START_OFFSET_M &&
    getDistanceM(end, getPointAt(track, rejoinPathM)) <= OFF_ROUTE_DISTANCE_M
  );
}

/** The plan of `route`, with the turn onto the track in place of the arrival. */
export function planConnector(
  route: DirectionsRoute,
  track: RouteLine,
  rejoinPathM: number,
): RoutePlan {
  const plan = planRoadRoute(route);
  const { pathLengthM } = plan.line;
  const angleDeg = getTurnAngleDeg(
    getBearingAt(plan.line, pathLengthM),
    getBearingAt(track, rejoinPathM + VERTEX_SPACING_M),
  );
  const modifier = classifyTurn(angleDeg);
  const maneuver = createManeuver(modifier === 'straight' ? 'depart' : 'turn', modifier);
  return { ...plan, maneuvers: [...plan.maneuvers.slice(0, -1), { pathM: pathLengthM, maneuver }] };
}
