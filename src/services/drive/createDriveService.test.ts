import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestServices, type TestApp } from '../../../test/fakes/createTestServices';
import { createTrackTarget, driveNorth, startSearchedDrive } from '../../../test/fakes/driving';
import type { PermissionName, PermissionStatus } from '../../types/permissions';

const RECORD_ONLY = { target: null, shouldRecord: true };

let app: TestApp;
beforeEach(async () => {
  app = await createTestServices();
});

async function setPermission(name: PermissionName, status: PermissionStatus) {
  app.adapters.permissionGateway.statuses[name] = status;
  await app.services.permissions.refreshPermissions();
}

function listTrips() {
  return app.services.library.listTrips({ filter: 'all', tripLimit: 10 }).items;
}

test('a trip that follows a route is named after it', async () => {
  await app.services.drive.startDrive({ target: createTrackTarget(), shouldRecord: true });

  expect(listTrips()[0].trip).toMatchObject({ routeId: 'ridge', destinationName: 'Ridge Trail' });
});

test('a destination chosen while recording renames the open trip', async () => {
  await app.services.drive.startDrive(RECORD_ONLY);

  await startSearchedDrive(app, false);

  expect(listTrips().map(({ trip }) => trip.destinationName)).toEqual(['Easton']);
});

test('two starts at once make one trip', async () => {
  await Promise.all([
    app.services.drive.startDrive(RECORD_ONLY),
    app.services.drive.startDrive(RECORD_ONLY),
  ]);

  expect(listTrips()).toHaveLength(1);
});

test('a drive that is ended while the camera is starting begins no guidance', async () => {
  app.adapters.recorder.startDelayMs = 2000;
  void app.services.drive.startDrive({ target: createTrackTarget(), shouldRecord: true });
  await app.adapters.clock.advanceTime(1000);

  void app.services.drive.endDrive();
  await app.adapters.clock.advanceTime(2000);

  expect(app.services.drive.store.getState().isActive).toBe(false);
});

test('a drive that is ended at once records nothing', async () => {
  const { drive } = app.services;

  await Promise.all([
    drive.startDrive({ target: createTrackTarget(), shouldRecord: true }),
    drive.endDrive(),
  ]);

  expect(drive.store.getState().isActive).toBe(false);
});

test('recording goes on without a position after the location permission is revoked', async () => {
  await app.services.drive.startDrive(RECORD_ONLY);
  await driveNorth(app, { toM: 100 });

  await setPermission('location', 'blocked');
  await app.adapters.clock.advanceTime(1000);

  expect(app.services.recording.store.getState()).toMatchObject({
    status: 'recording',
    overlay: { position: '—' },
  });
});

test('a refused recording starts no guidance', async () => {
  await setPermission('camera', 'blocked');

  const refusal = await app.services.drive.startDrive({
    target: createTrackTarget(),
    shouldRecord: true,
  });

  expect(refusal).toEqual({ reason: 'cameraDenied' });
  expect(app.services.drive.store.getState().isActive).toBe(false);
});

test('without location, guidance is refused', async () => {
  await setPermission('location', 'blocked');

  const refusal = await app.services.drive.startDrive({
    target: createTrackTarget(),
    shouldRecord: false,
  });

  expect(refusal).toEqual({ reason: 'locationDenied' });
});

test('without location, recording still starts', async () => {
  await setPermission('location', 'blocked');

  expect(await app.services.drive.startDrive(RECORD_ONLY)).toBeNull();
});

test('no permission prompt is opened while the phone screen is hidden', async () => {
  await setPermission('camera', 'undetermined');
  app.adapters.device.setState({ isForeground: false });

  await app.services.drive.startDrive(RECORD_ONLY);

  expect(app.adapters.permissionGateway.requestedNames).toEqual([]);
});

test('a drive without recording does not inherit the trip of the previous drive', async () => {
  await app.services.drive.startDrive(RECORD_ONLY);
  await app.services.drive.endDrive();

  await startSearchedDrive(app, false);

  expect(app.services.drive.store.getState().tripId).toBeNull();
});

describe('the screen', () => {
  test('stays awake from the start of a drive to its end', async () => {
    await app.services.drive.startDrive(RECORD_ONLY);
    expect(app.adapters.outputs.isKeptAwake).toBe(true);

    await app.services.drive.endDrive();

    expect(app.adapters.outputs.isKeptAwake).toBe(false);
  });

  test('may lock after arrival when nothing is recording', async () => {
    app.directions.failure = 'outsideRegions';
    await app.services.drive.startDrive({ target: createTrackTarget(400, 0), shouldRecord: false });

    await driveNorth(app, { toM: 400 });

    expect(app.adapters.outputs.isKeptAwake).toBe(false);
  });
});

test('a connected car keeps the recorder on standby between trips', () => {
  app.services.drive.setCarConnected(true);

  expect(app.adapters.recorder.isStandby).toBe(true);
});

test.each([
  [
    'throw',
    () => {
      throw new Error('provider failed');
    },
  ],
  ['hang', () => new Promise<never>(() => {})],
])('recording has no gap while directions and search %s', async (_behavior, respond) => {
  await startSearchedDrive(app);
  const getRoutes = vi.spyOn(app.directions, 'getRoutes').mockImplementation(respond);
  vi.spyOn(app.placeSearch, 'searchPlaces').mockImplementation(respond);

  void app.services.search.runSearch({ kind: 'text', query: 'cafe' }, { lat: 48, lon: 11 });
  await driveNorth(app, { toM: 8000, eastM: -500 });
  await app.services.drive.endDrive();

  const { clips, gaps } = app.services.library.getTripDetail(listTrips()[0].trip.id)!;
  expect(getRoutes).toHaveBeenCalled();
  expect(clips.map((clip) => clip.durationS)).toEqual([180, 180, 41]);
  expect(gaps).toEqual([]);
});
