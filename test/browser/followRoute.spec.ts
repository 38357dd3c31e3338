import type { Page } from '@playwright/test';

import { getReferencePath, shouldSkipReferenceTests } from '../referenceData';
import { expect, fastForward, openPhone, openTab, pressButton, restartApp, test } from './phone';

async function importRouteFile(page: Page, filePath: string) {
  await openTab(page, 'Routes');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Import/),
  ]);
  await fileChooser.setFiles(filePath);
}

/** Puts the car on the first point of the only route, where a rider would start it. */
function moveCarToRouteStart(page: Page) {
  return page.evaluate(() => {
    const { simulator } = window;
    const [{ outline }] = simulator.services.routes.store.getState().routes;
    simulator.moveCar(outline[0][0]);
  });
}

async function followRouteAndPlayClip(page: Page, filePath: string) {
  await openPhone(page);
  await importRouteFile(page, filePath);
  await pressButton(page, /points$/);
  await moveCarToRouteStart(page);
  await pressButton(page, 'Follow');

  await fastForward(page, 10);
  await expect(page.getByText(/^REC 0:[1-5]/).filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('maneuver-banner')).toContainText(/\d k?m/);
  await pressButton(page, 'Stop');
  await pressButton(page, 'End drive');
  await pressButton(page, 'Done');

  await openTab(page, 'Library');
  await pressButton(page, /^Clip/);
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);
}

test('an imported GPX route is followed while recording, and the saved clip plays', async ({
  page,
}) => {
  await followRouteAndPlayClip(page, 'dev/public/generated/raven-pass.gpx');
});

test('a GPX file from a real device is followed and its clip plays', async ({ page }) => {
  test.skip(shouldSkipReferenceTests, 'needs the reference route files');
  await followRouteAndPlayClip(page, getReferencePath('route-files', 'o17.gpx'));
});

test('a clip that was recording when the app was killed is recovered', async ({ page }) => {
  await openPhone(page);
  await pressButton(page, 'Record');
  await fastForward(page, 20);

  await restartApp(page);
  await openTab(page, 'Library');

  await expect(page.getByRole('button', { name: /^Clip.*recovered/i })).toBeVisible();
});
