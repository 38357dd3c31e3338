import { screen } from 'expo-router/testing-library';

import { BYTES_PER_GB } from '../../src/utils/units';
import { createTestServices, type TestApp } from '../fakes/createTestServices';
import { seedFootage } from '../fakes/seedFootage';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';

let app: TestApp;
beforeEach(async () => {
  app = await createTestServices();
});

async function pressRecord() {
  const router = await renderApp(app);
  await pressControl('Record');
  return router;
}

async function storeClip(sizeGB: number, locked: boolean) {
  const clips = [{ sizeBytes: sizeGB * BYTES_PER_GB, locked }];
  seedFootage(app.adapters, [{ startedAt: '2027-01-01T10:00:00Z', clips }]);
  await app.services.recording.recoverFootage();
}

test('a denied camera blocks recording and leads to the phone settings', async () => {
  app.adapters.permissionGateway.statuses.camera = 'blocked';
  await app.services.permissions.refreshPermissions();
  await pressRecord();
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  await pressControl('Open phone settings');

  expect(app.adapters.permissionGateway.settingsOpenCount).toBe(1);
});

describe('when locked clips leave no room', () => {
  beforeEach(() => storeClip(20, true));

  test('raising the limit starts the recording', async () => {
    const router = await pressRecord();

    await pressControl('Raise limit to 40 GB');

    expect(router.getPathname()).toBe('/drive');
  });

  test('one clip can still be recorded', async () => {
    await pressRecord();

    await pressControl('Record one clip');

    expect(app.services.recording.store.getState().isStorageStopPending).toBe(true);
  });

  test('Library can be opened to make room', async () => {
    const router = await pressRecord();

    await pressControl('Open Library');

    expect(router.getPathname()).toBe('/library');
  });
});

describe('when the phone cannot hold the limit', () => {
  beforeEach(() => {
    app.adapters.files.capacityBytes = 14 * BYTES_PER_GB;
  });

  test('the largest limit that fits can be chosen', async () => {
    await pressRecord();

    await pressControl('Use 10 GB and record');

    expect(app.services.settings.store.getState().storageLimitGB).toBe(10);
  });

  test('a lower limit that would delete clips is left to Settings, which asks first', async () => {
    await storeClip(11, false);
    const router = await pressRecord();

    await pressControl('Choose a lower limit');

    expect(router.getPathname()).toBe('/settings');
    expect(app.services.storage.store.getState().usedBytes).toBe(11 * BYTES_PER_GB);
  });
});
