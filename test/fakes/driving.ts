import type { DriveRequest } from '../../src/types/drive';
import type { LatLon } from '../../src/types/geo';
import type { Place } from '../../src/types/place';
import type { Route } from '../../src/types/route';
import { getBounds } from '../../src/utils/geo';
import type { TestApp } from './createTestServices';
import { WESTON } from './tollNetwork';

const METERS_PER_DEGREE = 111_195;
const SPEED_MPS = 20;

export const DESTINATION: Place = {
  id: 'easton',
  name: 'Easton',
  category: 'town',
  address: null,
  lat: 48,
  lon: 11.2,
};

/** A position relative to Weston, where every test drive starts. */
export function getPosition(northM: number, eastM = 0): LatLon {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((WESTON.lat * Math.PI) / 180);
  return {
    lat: WESTON.lat + northM / METERS_PER_DEGREE,
    lon: WESTON.lon + eastM / metersPerLonDegree,
  };
}

export function emitFix({ adapters }: TestApp, position = WESTON, headingDeg = 0) {
  const timestampMs = adapters.clock.getWallTimeMs();
  adapters.locationSource.emit({
    ...position,
    timestampMs,
    speedMps: SPEED_MPS,
    headingDeg,
    accuracyM: 5,
  });
}

/** Drives north at 72 km/h with one fix a second. */
export async function driveNorth(app: TestApp, { fromM = 0, toM = 100, eastM = 0 }) {
  for (let northM = fromM; northM <= toM; northM += SPEED_MPS) {
    emitFix(app, getPosition(northM, eastM));
    await app.adapters.clock.advanceTime(1000);
  }
}

/** Runs north for `northM`, then turns right and runs east for `eastM`. */
export function createTrackTarget(northM = 1000, eastM = 500): DriveRequest['target'] {
  const corners = [getPosition(0), getPosition(northM), getPosition(northM, eastM)];
  const points = corners.slice(0, eastM > 0 ? 3 : 2).map((point) => ({ ...point, ele: null }));
  const route: Route = {
    id: 'ridge',
    name: 'Ridge Trail',
    source: 'gpx',
    geometryKind: 'track',
    pointCount: points.length,
    distanceM: northM + eastM,
    bounds: getBounds(points),
    importedAt: '2027-01-01T00:00:00.000Z',
    segments: [points],
  };
  return { kind: 'track', route, isReversed: false, joinAt: 'nearest' };
}

/** Starts guidance to `DESTINATION` along the first alternative. */
export async function startSearchedDrive(app: TestApp, shouldRecord = true) {
  emitFix(app);
  const [route] = await app.directions.getRoutes([WESTON, DESTINATION]);
  const target = { kind: 'destination', destination: DESTINATION, route } as const;
  await app.services.drive.startDrive({ target, shouldRecord });
  await app.adapters.clock.advanceTime(0);
  return route;
}
