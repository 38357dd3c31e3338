import type { Page } from '@playwright/test';

import { expect, openPhone, pressButton, test } from '../browser/phone';
import { createGarminFile } from '../fixtures/routes/garminFiles';
import {
  createNorthboundPoints,
  formatGpx,
  formatTrack,
  readFixture,
} from '../fixtures/routes/routeFiles';
import { captureMainScreen, captureState } from './capture';

const LONG_NAME =
  'Großglockner-Hochalpenstraße über Edelweißspitze und Kaiser-Franz-Josefs-Höhe, Tag 2 von 5';

const REJECTED_FILES = {
  'too-large': ' '.repeat(21 * 1024 ** 2),
  empty: '',
  'unknown-format': 'Buy chain oil',
  damaged: readFixture('track.gpx').slice(0, 900),
  nested: formatGpx('<a>'.repeat(99)),
  entities: '<!DOCTYPE gpx [<!ENTITY a "a">]><gpx/>',
  'too-few-points': formatGpx(),
  'waypoints-only': formatGpx('<wpt lat="1" lon="1"/>'),
};

async function pickFile(page: Page, content: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import'),
  ]);
  await chooser.setFiles({ name: 'ride.gpx', mimeType: 'text/xml', buffer: Buffer.from(content) });
}

function waitForToastToClose(page: Page) {
  return expect(page.getByRole('status')).toBeHidden();
}

async function openSampleRoutes(page: Page) {
  await openPhone(page, { path: '/routes' });
  await page.evaluate(() => window.simulator.loadSampleRoutes());
  await waitForToastToClose(page);
}

test('Routes: empty and importing', async ({ page }) => {
  await openPhone(page, { path: '/routes' });
  await captureMainScreen(page, 'routes-empty');

  await page.evaluate(() => window.simulator.loadSampleRoutes());
  await waitForToastToClose(page);
  await captureMainScreen(page, 'routes-list');

  // Holds the import at its first pause after 40%, by keeping the timer that would resume it.
  await page.evaluate(() => {
    const { adapters, services } = window.simulator;
    services.routeImport.store.subscribe(({ progress }) => {
      if (progress && progress.fraction >= 0.4) adapters.clock.startTimer = () => () => {};
    });
  });
  await pickFile(page, createGarminFile('gpx', 3 * 1024 ** 2).text);
  await expect(page.getByText(/^[4-9]\d%$/)).toBeVisible();
  await captureState(page, 'routes-importing');
});

test('Routes: each rejection', async ({ page }) => {
  await openPhone(page, { path: '/routes' });
  for (const [cause, content] of Object.entries(REJECTED_FILES)) {
    await pickFile(page, content);
    await expect(page.getByText("Couldn't read this file")).toBeVisible();
    await captureState(page, `routes-rejected-${cause}`);
    await pressButton(page, 'Dismiss');
  }
});

test('Route detail: reverse, rename, delete and joining from far away', async ({ page }) => {
  await openSampleRoutes(page);
  await pressButton(page, /^Raven Pass/);
  await captureMainScreen(page, 'route-detail');

  await page.getByRole('switch').click();
  await captureState(page, 'route-reversed');

  await pressButton(page, 'Rename route');
  await captureMainScreen(page, 'route-rename');
  await page.getByRole('textbox').fill('');
  await pressButton(page, 'Save');
  await captureState(page, 'route-rename-blank');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete route');
  await captureState(page, 'route-delete');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => {
    const { services } = window.simulator;
    const { bounds } = services.routes.store
      .getState()
      .routes.find((route) => route.name === 'Raven Pass');
    window.simulator.moveCar({ lat: (bounds.south + bounds.north) / 2, lon: bounds.east + 0.05 });
  });
  await pressButton(page, 'Follow');
  await expect(page.getByText('Where do you want to join it?')).toBeVisible();
  await captureState(page, 'route-join');
});

test('Routes: long and non-Latin names, no elevation, a duplicate', async ({ page }) => {
  await openPhone(page, { path: '/routes' });
  const longNameFile = readFixture('track.gpx').replace('Größer &amp; höher', LONG_NAME);
  const files = [
    formatGpx(formatTrack('طريق جبل حفيت', createNorthboundPoints(40))),
    createGarminFile('gpx', 1024 ** 2).text.replace('Graubünden – passes', 'いろは坂 · Перевал'),
    longNameFile,
  ];
  for (const content of files) {
    await pickFile(page, content);
    await expect(page.getByText('Route imported')).toBeVisible();
    await waitForToastToClose(page);
  }
  await captureMainScreen(page, 'routes-names');

  await pressButton(page, /^طريق/);
  await captureState(page, 'route-no-elevation');
  await pressButton(page, 'Back');

  await pickFile(page, longNameFile);
  await expect(page.getByText('You already imported this route')).toBeVisible();
  await captureState(page, 'route-duplicate');
  await waitForToastToClose(page);
  await captureMainScreen(page, 'route-long-name');
});

test('Route detail: unknown id', async ({ page }) => {
  await openPhone(page, { path: '/route/unknown' });
  await captureState(page, 'route-unknown');
});
