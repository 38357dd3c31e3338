import type {
  Directions,
  DirectionsOptions,
  DirectionsRoute,
  Maneuver,
  RouteStep,
  Waypoint,
} from '../../src/types/directions';
import type { LatLon } from '../../src/types/geo';
import { ProviderError, type ProviderErrorCode } from '../../src/types/providerError';
import { getDistanceM } from '../../src/utils/geo';

interface CannedRoute {
  viaName: string;
  /** Sideways displacement of the middle of each leg, as a fraction of the leg's length. */
  curvature: number;
  speedKmh: number;
  speedLimitKmh: number;
  tollSegments: number;
  trafficDelayS: number;
  maneuvers: Pick<Maneuver, 'type' | 'modifier' | 'name' | 'exitNumber'>[];
}

const SEGMENTS_PER_LEG = 48;

const CANNED_ROUTES: CannedRoute[] = [
  {
    viaName: 'Island Motorway',
    curvature: 0.08,
    speedKmh: 80,
    speedLimitKmh: 110,
    tollSegments: 2,
    trafficDelayS: 0,
    maneuvers: [
      { type: 'onRamp', modifier: 'right', name: 'Island Motorway', exitNumber: null },
      { type: 'offRamp', modifier: 'slightRight', name: 'Harbor Road', exitNumber: null },
      { type: 'turn', modifier: 'left', name: 'Market Street', exitNumber: null },
    ],
  },
  {
    viaName: 'Coast Road',
    curvature: -0.16,
    speedKmh: 70,
    speedLimitKmh: 80,
    tollSegments: 0,
    trafficDelayS: 360,
    maneuvers: [
      { type: 'turn', modifier: 'left', name: 'Coast Road', exitNumber: null },
      { type: 'roundabout', modifier: 'straight', name: 'Beach Avenue', exitNumber: 2 },
      { type: 'turn', modifier: 'right', name: 'Market Street', exitNumber: null },
    ],
  },
  {
    viaName: 'Mill Lane',
    curvature: 0.26,
    speedKmh: 55,
    speedLimitKmh: 60,
    tollSegments: 0,
    trafficDelayS: 0,
    maneuvers: [
      { type: 'turn', modifier: 'right', name: 'Mill Lane', exitNumber: null },
      { type: 'fork', modifier: 'slightLeft', name: 'Orchard Way', exitNumber: null },
      { type: 'turn', modifier: 'left', name: 'Market Street', exitNumber: null },
    ],
  },
];

/** The points of a winding arc after `from`, ending exactly at `to`. */
function createLegPoints(from: LatLon, to: LatLon, curvature: number): LatLon[] {
  const lonScale = Math.cos((from.lat * Math.PI) / 180);
  const latDelta = to.lat - from.lat;
  const lonDelta = to.lon - from.lon;
  const innerPoints = Array.from({ length: SEGMENTS_PER_LEG - 1 }, (_, index) => {
    const fraction = (index + 1) / SEGMENTS_PER_LEG;
    const offset =
      curvature * (Math.sin(fraction * Math.PI) + 0.12 * Math.sin(fraction * 5 * Math.PI));
    return {
      lat: from.lat + latDelta * fraction - lonDelta * lonScale * offset,
      lon: from.lon + lonDelta * fraction + (latDelta / lonScale) * offset,
    };
  });
  return [...innerPoints, { lat: to.lat, lon: to.lon }];
}

function measureLengthM(points: LatLon[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + getDistanceM(points[index], point), 0);
}

function createSteps(canned: CannedRoute, geometry: LatLon[], durationS: number): RouteStep[] {
  const maneuvers: CannedRoute['maneuvers'] = [
    { type: 'depart', modifier: 'straight', name: 'Station Road', exitNumber: null },
    ...canned.maneuvers,
    { type: 'arrive', modifier: 'straight', name: 'Market Street', exitNumber: null },
  ];
  const getGeometryIndex = (stepIndex: number): number =>
    Math.round(((geometry.length - 1) * stepIndex) / (maneuvers.length - 1));
  return maneuvers.map((maneuver, stepIndex) => {
    const geometryIndex = getGeometryIndex(stepIndex);
    const distanceM = measureLengthM(
      geometry.slice(geometryIndex, getGeometryIndex(stepIndex + 1) + 1),
    );
    return {
      ...maneuver,
      drivingSide: 'right',
      geometryIndex,
      distanceM,
      durationS: durationS * (distanceM / (measureLengthM(geometry) || 1)),
    };
  });
}

function createRoute(canned: CannedRoute, waypoints: Waypoint[]): DirectionsRoute {
  const geometry = [
    { lat: waypoints[0].lat, lon: waypoints[0].lon },
    ...waypoints
      .slice(1)
      .flatMap((waypoint, index) => createLegPoints(waypoints[index], waypoint, canned.curvature)),
  ];
  const distanceM = measureLengthM(geometry);
  const typicalDurationS = distanceM / (canned.speedKmh / 3.6);
  const trafficDurationS = typicalDurationS + canned.trafficDelayS;
  return {
    distanceM,
    durationS: trafficDurationS,
    typicalDurationS,
    trafficDurationS,
    tollSegments: canned.tollSegments,
    viaName: canned.viaName,
    geometry,
    waypointIndexes: waypoints.map((_, index) => index * SEGMENTS_PER_LEG),
    steps: createSteps(canned, geometry, trafficDurationS),
    speedLimits: [{ geometryIndex: 0, speedLimitKmh: canned.speedLimitKmh }],
  };
}

/** Three canned alternatives: the first has tolls and the second has a traffic delay. */
export class FakeDirections implements Directions {
  /** While set, `getRoutes` rejects with this code. With `hang` it never settles. */
  failure: ProviderErrorCode | 'hang' | null = null;
  readonly requests: { waypoints: Waypoint[]; options: DirectionsOptions }[] = [];

  async getRoutes(
    waypoints: Waypoint[],
    options: DirectionsOptions = {},
  ): Promise<DirectionsRoute[]> {
    this.requests.push({ waypoints, options });
    if (this.failure === 'hang') return new Promise(() => {});
    if (this.failure) throw new ProviderError(this.failure, `failure is set to ${this.failure}`);

    const routeCount = waypoints.length === 2 ? options.maxRouteCount : 1;
    return CANNED_ROUTES.filter((canned) => !options.avoidsTolls || canned.tollSegments === 0)
      .slice(0, routeCount)
      .map((canned) => createRoute(canned, waypoints));
  }
}
