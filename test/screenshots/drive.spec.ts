import type { Page } from '@playwright/test';

import type { ThermalState } from '../../src/types/device';
import {
  fastForward,
  LANDSCAPE_SIZE,
  openPhone,
  openTab,
  PHONE_SIZE,
  pressButton,
  restartApp,
  setSimulatorState,
  test,
} from '../browser/phone';
import { fastForwardUntilStatus, openRoutePreview } from '../browser/planning';
import { createPermissionState } from '../fakes/FakePermissionGateway';
import { captureMainScreen, captureState } from './capture';

function setThermalState(page: Page, thermalState: ThermalState) {
  return page.evaluate(
    (state) => window.simulator.adapters.device.setState({ thermalState: state }),
    thermalState,
  );
}

async function captureBothOrientations(page: Page, name: string) {
  await captureState(page, name);
  await page.setViewportSize(LANDSCAPE_SIZE);
  await captureState(page, `${name}-landscape`);
  await page.setViewportSize(PHONE_SIZE);
}

test('Drive with a searched route', async ({ page }) => {
  await openPhone(page);
  await openRoutePreview(page);
  await pressButton(page, 'Start');
  await fastForward(page, 12);
  await captureMainScreen(page, 'drive');

  await pressButton(page, 'Show the camera large');
  await captureBothOrientations(page, 'drive-camera-large');
  await pressButton(page, 'Show the map large');

  await setThermalState(page, 'serious');
  await pressButton(page, 'Lock clip');
  await captureState(page, 'drive-locked-and-warm');

  await setThermalState(page, 'critical');
  await pressButton(page, 'Switch to the cabin camera');
  await setSimulatorState(page, { hasGpsSignal: false });
  await fastForward(page, 10);
  await captureState(page, 'drive-gps-lost-cabin-and-hot');

  await setSimulatorState(page, { hasGpsSignal: true, isCameraTaken: true });
  await captureBothOrientations(page, 'drive-interrupted');

  await setSimulatorState(page, { isCameraTaken: false });
  await pressButton(page, 'Stop');
  await captureState(page, 'drive-stop');
  await pressButton(page, 'Stop recording');
  await captureBothOrientations(page, 'drive-navigating-only');

  await setSimulatorState(page, { driving: 'wander', providers: 'hang' });
  await fastForwardUntilStatus(page, 'rerouting', 60);
  await captureState(page, 'drive-rerouting');

  const permissions = createPermissionState('granted');
  await setSimulatorState(page, { permissions: { ...permissions, location: 'blocked' } });
  await captureState(page, 'drive-location-denied');

  await setSimulatorState(page, { driving: 'follow', providers: 'regions', permissions });
  await restartApp(page);
  await captureState(page, 'map-resume');
});

test('Drive with no route', async ({ page }) => {
  await openPhone(page);
  await pressButton(page, 'Record');
  await fastForward(page, 12);
  await captureMainScreen(page, 'drive-recording-only');

  await page.evaluate(() => window.simulator.simulateImpact());
  await captureState(page, 'drive-impact');
  await pressButton(page, 'Switch to the cabin camera');
  await fastForward(page, 7);
  await captureBothOrientations(page, 'drive-cabin');

  await pressButton(page, 'Leave the drive running and open the app');
  await captureState(page, 'map-drive-running');

  await setSimulatorState(page, { capacityGB: 0.5 });
  await fastForward(page, 2);
  await captureState(page, 'map-recording-stopped');
});

test('Drive along an imported track', async ({ page }) => {
  await openPhone(page, { simulator: { providers: 'outsideRegions', speedKmh: 90 } });
  await page.evaluate(async () => {
    const { simulator } = window;
    await simulator.loadSampleRoutes();
    const { routes, drive } = simulator.services;
    const { id } = routes.store.getState().routes.at(-1)!;
    const route = routes.getRoute(id)!;
    simulator.moveCar(route.segments[0].at(-120)!);
    await drive.startDrive({
      target: { kind: 'track', route, isReversed: false, joinAt: 'nearest' },
      shouldRecord: true,
    });
  });
  await fastForward(page, 5);
  await captureState(page, 'drive-track');

  await setSimulatorState(page, { driving: 'wander' });
  await fastForwardUntilStatus(page, 'offRoute', 60);
  await captureState(page, 'drive-off-route');

  await setSimulatorState(page, { driving: 'follow' });
  await fastForwardUntilStatus(page, 'arrived', 900);
  await captureState(page, 'drive-arrived');
});

test('Drive when storage runs out', async ({ page }) => {
  await openPhone(page);
  await page.evaluate(() => window.simulator.fillStorage({ isLocked: true, freeGB: 0.7 }));
  await openRoutePreview(page);
  await pressButton(page, 'Start');
  await pressButton(page, 'Lock clip');
  await page.evaluate(() => window.simulator.finishClip());
  await fastForward(page, 2);
  await captureState(page, 'drive-storage-nearly-full');

  await page.evaluate(() => window.simulator.finishClip());
  await captureState(page, 'drive-storage-full');
  await pressButton(page, 'Start recording');
  await captureBothOrientations(page, 'refusal-storage-full');

  await pressButton(page, 'Raise limit to 40 GB');
  await fastForward(page, 2);
  await setSimulatorState(page, { capacityGB: 0.5 });
  await fastForward(page, 2);
  await captureState(page, 'drive-device-full');
});

test('Refused starts', async ({ page }) => {
  await openPhone(page, { simulator: { capacityGB: 12 } });
  await openTab(page, 'Map');
  await pressButton(page, 'Record');
  await captureState(page, 'refusal-limit-exceeds-device');
  await pressButton(page, 'Cancel');

  await setSimulatorState(page, {
    permissions: { ...createPermissionState('granted'), camera: 'blocked' },
  });
  await pressButton(page, 'Record');
  await captureState(page, 'refusal-camera-denied');
});
