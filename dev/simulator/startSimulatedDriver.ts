import type { Directions } from '../../src/types/directions';
import type { LatLon } from '../../src/types/geo';
import type { MapLine } from '../../src/types/map';
import type { Services } from '../../src/types/services';
import { getDistanceM } from '../../src/utils/geo';
import type { PreviewAdapters } from '../fakes/createPreviewAdapters';
import type { SimulatedCar } from './SimulatedCar';
import type { SimulatorStore } from './simulatorStore';

/** Beyond this, the car jumps to the route instead of driving there. */
const MAX_APPROACH_M = 5000;
const WANDER_TURN_DEG = 70;
/** Where a drive with no route heads, as offsets from the car that are tried in turn. */
const CRUISE_OFFSETS_DEG = [
  [0.04, 0.04],
  [-0.04, 0.04],
  [-0.04, -0.04],
  [0.04, -0.04],
];

interface Dependencies {
  adapters: PreviewAdapters;
  car: SimulatedCar;
  directions: Directions;
  services: Services;
  store: SimulatorStore;
}

/** The points of `line` that lie ahead of `travelledFraction`. */
function getPointsAhead({ segments }: MapLine, travelledFraction: number): LatLon[] {
  const legs = segments.flatMap((points) =>
    points.map((point, index) => ({
      point,
      lengthM: getDistanceM(points[index - 1] ?? point, point),
    })),
  );
  let remainingM = travelledFraction * legs.reduce((sum, leg) => sum + leg.lengthM, 0);
  return legs.filter((leg) => (remainingM -= leg.lengthM) <= 0).map((leg) => leg.point);
}

/** Steers the car along whatever the app shows, and emits one GPS fix a second. */
export function startSimulatedDriver({
  adapters,
  car,
  directions,
  services,
  store,
}: Dependencies): void {
  const { clock, locationSource } = adapters;
  let followedLine: MapLine | 'cruise' | 'wander' | null = null;
  let cruiseCount = 0;

  async function startCruise(): Promise<void> {
    const { lat, lon } = car.position;
    const [latOffset, lonOffset] = CRUISE_OFFSETS_DEG[cruiseCount++ % CRUISE_OFFSETS_DEG.length];
    car.setPath(null);
    const waypoints = [car.position, { lat: lat + latOffset, lon: lon + lonOffset }];
    // Outside every region there is no road, and the car drives straight ahead.
    const [route] = await directions.getRoutes(waypoints, { maxRouteCount: 1 }).catch(() => []);
    if (route && followedLine === 'cruise') car.setPath(route.geometry);
  }

  function followLine(line: MapLine, travelledFraction: number): void {
    const path = getPointsAhead(line, line.role === 'route' ? travelledFraction : 0);
    const entry = line.role === 'route' || path.length > 2 ? path[0] : path.at(-1);
    if (entry && getDistanceM(car.position, entry) > MAX_APPROACH_M) car.position = entry;
    car.setPath(path);
  }

  function steerCar(): void {
    const { lines, travelledFraction } = services.guidance.store.getState();
    const line = lines.find(({ role }) => role === 'connector') ?? lines.at(0) ?? 'cruise';
    const nextLine = store.getState().driving === 'wander' ? 'wander' : line;
    if (nextLine === followedLine && !(nextLine === 'cruise' && car.hasReachedPathEnd)) return;
    followedLine = nextLine;
    if (nextLine === 'cruise') return void startCruise();
    if (nextLine !== 'wander') return followLine(nextLine, travelledFraction);
    car.setPath(null);
    car.headingDeg = (car.headingDeg + WANDER_TURN_DEG) % 360;
  }

  function advanceOneSecond(): void {
    clock.startTimer(advanceOneSecond, 1000);
    const { driving, speedKmh, hasGpsSignal } = store.getState();
    if (services.drive.store.getState().isActive) {
      steerCar();
      // The speed drifts a little, as a driver's does.
      const drift = 1 + 0.1 * Math.sin(car.odometerM / 300);
      car.advanceOneSecond(driving === 'stop' ? 0 : (speedKmh / 3.6) * drift);
    } else {
      followedLine = null;
      car.speedMps = 0;
    }
    if (hasGpsSignal && locationSource.trackingMode !== 'off') {
      locationSource.emit(car.getFix(clock.getWallTimeMs()));
    }
  }

  advanceOneSecond();
}
