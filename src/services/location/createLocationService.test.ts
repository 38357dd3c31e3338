import { beforeEach, expect, test, vi } from 'vitest';

import { createTestServices, type TestApp } from '../../../test/fakes/createTestServices';
import { emitFix } from '../../../test/fakes/driving';
import { flushPromises } from '../../../test/fakes/FakeClock';

let app: TestApp;
beforeEach(async () => {
  app = await createTestServices();
});

async function getTrackingMode() {
  await flushPromises();
  return app.adapters.locationSource.trackingMode;
}

test('GPS runs while the app is visible', async () => {
  expect(await getTrackingMode()).toBe('foreground');
});

test('GPS stops in the background when nothing requires it', async () => {
  app.adapters.device.setState({ isForeground: false });

  expect(await getTrackingMode()).toBe('off');
});

test('GPS stays in background mode until the last client releases it', async () => {
  app.services.location.setBackgroundDemand('drive', true);
  app.services.location.setBackgroundDemand('carDisplay', true);

  app.services.location.setBackgroundDemand('drive', false);

  expect(await getTrackingMode()).toBe('background');
});

test('a permission revoked in the phone settings clears the fix on return', async () => {
  emitFix(app);
  app.adapters.device.setState({ isForeground: false });
  app.adapters.permissionGateway.statuses.location = 'blocked';

  app.adapters.device.setState({ isForeground: true });
  await flushPromises();

  expect(app.services.location.store.getState().fix).toBeNull();
});

test('a mode that the OS refused is requested again when the app becomes visible', async () => {
  app.adapters.device.setState({ isForeground: false });
  await flushPromises();
  vi.spyOn(app.adapters.locationSource, 'setTrackingMode').mockRejectedValueOnce(
    new Error('refused'),
  );
  app.services.location.setBackgroundDemand('drive', true);
  await flushPromises();

  app.adapters.device.setState({ isForeground: true });

  expect(await getTrackingMode()).toBe('background');
});
