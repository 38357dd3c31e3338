import type { Directions, DirectionsRoute, RouteStep } from '../../src/types/directions';
import type { LatLon } from '../../src/types/geo';
import { measureLengthM } from './simulateDrive';

const SPEED_MPS = 10;

/** A route with a step at every point: a left turn onto "Road 1", "Road 2" and so on. */
export function createRoadRoute(
  geometry: LatLon[],
  fields: Partial<DirectionsRoute> = {},
): DirectionsRoute {
  const steps = geometry.map((_, index): RouteStep => {
    const distanceM = measureLengthM(geometry.slice(index, index + 2));
    return {
      type: index === 0 ? 'depart' : index === geometry.length - 1 ? 'arrive' : 'turn',
      modifier: 'left',
      name: `Road ${index}`,
      exitNumber: null,
      drivingSide: 'right',
      geometryIndex: index,
      distanceM,
      durationS: distanceM / SPEED_MPS,
    };
  });
  const distanceM = measureLengthM(geometry);
  const durationS = distanceM / SPEED_MPS;
  return {
    distanceM,
    durationS,
    typicalDurationS: durationS,
    trafficDurationS: durationS,
    tollSegments: 0,
    viaName: '',
    geometry,
    waypointIndexes: [0, geometry.length - 1],
    steps,
    speedLimits: [],
    ...fields,
  };
}

/** Joins the waypoints with straight roads. */
export const getStraightRoutes: Directions['getRoutes'] = async (waypoints) => [
  createRoadRoute(
    waypoints.map(({ lat, lon }) => ({ lat, lon })),
    { waypointIndexes: waypoints.map((_, index) => index) },
  ),
];
