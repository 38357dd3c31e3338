import type { Page } from '@playwright/test';

import {
  expect,
  fastForward,
  openPhone,
  openTab,
  pressButton,
  restartApp,
  test,
} from '../browser/phone';
import { captureMainScreen, captureState } from './capture';

const LONG_NAME =
  'Großglockner-Hochalpenstraße, Kaiser-Franz-Josefs-Höhe · 東京タワー · Красная площадь';

async function startRecording(page: Page, destinationName: string) {
  await page.evaluate(async (name) => {
    const { recording, settings } = window.simulator.services;
    await settings.updateSettings({ clipLengthMin: 1 });
    await recording.startRecording();
    await recording.setTripLabel({ routeId: null, destinationName: name });
  }, destinationName);
}

async function recordFromLibrary(page: Page) {
  await page.evaluate(() =>
    window.simulator.services.settings.updateSettings({ clipLengthMin: 1 }),
  );
  await pressButton(page, 'Record a drive');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
}

async function endDrive(page: Page) {
  await page.evaluate(() => window.simulator.services.drive.endDrive());
  await expect(page.getByText('Saved on this phone')).toBeVisible();
}

/** The preview records landscape only, so this films an upright crop of a thumbnail. */
function substitutePortraitFootage(page: Page) {
  return page.evaluate(async () => {
    const { library } = window.simulator.services;
    const [clip] = library.listTrips({ filter: 'all', tripLimit: 1 }).items[0].clips;
    const image = Object.assign(new Image(), { src: library.getThumbnailUri(clip) });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 360, height: 640 });
    const recorder = new MediaRecorder(canvas.captureStream());
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      canvas.getContext('2d')!.drawImage(image, -450, 0, 1260, 710);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    recorder.stop();
    const videoUri = URL.createObjectURL((await recorded).data);
    const thumbnailUri = canvas.toDataURL();
    library.getVideoUri = () => videoUri;
    library.getThumbnailUri = () => thumbnailUri;
  });
}

function waitForToastToClose(page: Page) {
  return expect(page.getByRole('status')).toBeHidden();
}

test('Library, trip detail and player', async ({ page }) => {
  await openPhone(page, { path: '/library' });
  await captureMainScreen(page, 'library-empty');
  await page.evaluate(() => window.simulator.loadSampleTrips());
  await captureMainScreen(page, 'library-trips');
  await page.getByRole('radio', { name: 'Locked' }).click();
  await captureState(page, 'library-locked-only');
  await page.getByRole('radio', { name: 'All trips' }).click();

  await pressButton(page, 'Select');
  await page
    .getByRole('checkbox', { name: /^Clip at/ })
    .nth(1)
    .click();
  await captureMainScreen(page, 'library-selection');
  await pressButton(page, 'Done');

  await pressButton(page, /4 clips/);
  await captureMainScreen(page, 'trip-detail');
  await pressButton(page, 'Delete trip');
  await captureState(page, 'trip-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Hard braking/);
  await pressButton(page, 'Playback speed 1×');
  await pressButton(page, 'Playback speed ½×');
  await captureState(page, 'clip-playing-slow-motion');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Playback speed ¼×');
  await captureMainScreen(page, 'clip-paused');
  await pressButton(page, 'Full screen');
  await captureMainScreen(page, 'clip-full-screen');
  await pressButton(page, 'Exit full screen');

  await pressButton(page, 'Delete');
  await captureState(page, 'clip-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save to Photos');
  await captureState(page, 'clip-saved-to-photos');
  await waitForToastToClose(page);
  await page.evaluate(() => {
    const { store } = window.simulator;
    store.setState({ permissions: { ...store.getState().permissions, photos: 'blocked' } });
  });
  await pressButton(page, 'Save to Photos');
  await captureState(page, 'clip-photos-denied');
});

test('live, recovered, loading and missing clips', async ({ page }) => {
  await openPhone(page, { path: '/library' });
  await startRecording(page, LONG_NAME);
  await fastForward(page, 70);
  await captureMainScreen(page, 'library-live-clip');
  await pressButton(page, /^Clip at .* Recording now/);
  await captureState(page, 'clip-still-recording');

  await restartApp(page);
  await openTab(page, 'Library');
  await expect(page.getByText('Recovered')).toBeVisible();
  await captureState(page, 'library-recovered-clip');
  await page.getByRole('radio', { name: 'Locked' }).click();
  await captureState(page, 'library-nothing-locked');
  await pressButton(page, 'Show all trips');

  // A request that is never answered keeps the player loading.
  await page.route('**/stalled.mp4', () => {});
  await page.evaluate(() => {
    window.simulator.services.library.getVideoUri = () => '/stalled.mp4';
  });
  await pressButton(page, /^Clip at/);
  await captureState(page, 'clip-loading');
  await page.evaluate(() => {
    window.simulator.services.library.getVideoUri = () => null;
  });
  await pressButton(page, 'Next clip');
  await captureState(page, 'clip-missing-file');
});

test('finished trip summary', async ({ page }) => {
  await openPhone(page, { path: '/library' });
  await recordFromLibrary(page);
  await fastForward(page, 100);
  await page.evaluate(() => window.simulator.car.brakeHard());
  await fastForward(page, 40);
  await endDrive(page);
  await captureMainScreen(page, 'trip-summary-finished');
  await substitutePortraitFootage(page);
  await page
    .getByRole('button', { name: /^Clip at/ })
    .last()
    .click();
  await captureMainScreen(page, 'clip-portrait-video');
});

test('interrupted trip summary with a long name', async ({ page }) => {
  await openPhone(page, { path: '/library', simulator: { platform: 'ios' } });
  await recordFromLibrary(page);
  await page.evaluate(
    (destinationName) =>
      window.simulator.services.recording.setTripLabel({ routeId: null, destinationName }),
    LONG_NAME,
  );
  for (const isForeground of [false, true, false]) {
    await fastForward(page, 20);
    await page.evaluate((state) => window.simulator.adapters.device.setState(state), {
      isForeground,
    });
  }
  await fastForward(page, 1);
  await endDrive(page);
  await pressButton(page, 'Open Wayreel');
  await captureMainScreen(page, 'trip-summary-interrupted');
  await page.getByText('Delete trip').scrollIntoViewIfNeeded();
  await captureState(page, 'trip-summary-gaps');
});

test('trip and clip with no location', async ({ page }) => {
  await openPhone(page, { path: '/library', simulator: { hasGpsSignal: false } });
  await recordFromLibrary(page);
  await fastForward(page, 30);
  await endDrive(page);
  await captureState(page, 'trip-summary-no-location');
  await pressButton(page, /^Clip at/);
  await captureState(page, 'clip-no-telemetry');
});

test('trip summary after a stop by storage', async ({ page }) => {
  await openPhone(page);
  await page.evaluate(async () => {
    const { services } = window.simulator;
    await services.settings.updateSettings({ clipLengthMin: 1 });
    await window.simulator.fillStorage({ isLocked: true, freeGB: 0.05 });
    await services.drive.startDrive(
      { target: null, shouldRecord: true },
      { allowsSingleClip: true },
    );
    await window.simulator.finishClip();
  });
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureState(page, 'trip-summary-stopped-by-storage');
  await pressButton(page, 'Open Library');
  await captureState(page, 'library-storage-full');
});

test('Summary of a drive without video', async ({ page }) => {
  await openPhone(page, { path: '/trip/without-clips?summary=1' });
  await captureState(page, 'trip-summary-no-video');
});
