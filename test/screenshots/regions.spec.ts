import type { Page } from '@playwright/test';

import { expect, openPhone, pressButton, setSimulatorState, test } from '../browser/phone';
import { buildTownBytes, buildUnusableFiles } from '../fixtures/regions/regionFiles';
import { captureMainScreen, captureState } from './capture';

async function importFile(page: Page, bytes: Uint8Array, name = 'area.region') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import a region'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

async function captureRefusal(page: Page, cause: string) {
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureState(page, `regions-refused-${cause}`);
  await pressButton(page, 'Close');
}

test('regions', async ({ page }) => {
  await openPhone(page, { path: '/regions' });

  await importFile(page, await buildTownBytes('Provence-Alpes-Côte d’Azur and Monaco', null));
  await importFile(page, await buildTownBytes('Milltown'));
  await expect(page.getByText('Milltown added')).toBeVisible();
  await expect(page.getByText('Milltown added')).toBeHidden({ timeout: 15_000 });
  await captureMainScreen(page, 'regions-list');

  await pressButton(page, 'Remove Milltown');
  await captureState(page, 'regions-remove');
  await pressButton(page, 'Cancel');

  // The preview has no outdated file, slow import or empty list, so these states are set directly.
  await page.evaluate(() => {
    const unusableRegions = [{ id: 'old', sizeBytes: 4e7, isBundled: false, defect: 'older' }];
    window.simulator.services.regions.store.setState({ unusableRegions });
  });
  await captureState(page, 'regions-unusable');
  await page.evaluate(() =>
    window.simulator.services.regions.store.setState({ isImporting: true }),
  );
  await captureState(page, 'regions-importing');
  await page.evaluate(() => {
    const { store } = window.simulator.services.regions;
    store.setState(store.getInitialState());
  });
  await captureMainScreen(page, 'regions-empty');
});

test('region refusals', async ({ page }) => {
  const { text, truncated, older, newer } = await buildUnusableFiles();
  const townBytes = await buildTownBytes();
  await openPhone(page, { path: '/regions' });

  for (const [cause, bytes] of Object.entries({
    foreign: text,
    damaged: truncated,
    older,
    newer,
  })) {
    await importFile(page, bytes);
    await captureRefusal(page, cause);
  }
  await importFile(page, text, 'andorra-latest.osm.pbf');
  await captureRefusal(page, 'extract');

  await importFile(page, townBytes);
  await importFile(page, townBytes);
  await captureRefusal(page, 'duplicate');

  // The preview logs the failed copy as an error, which would fail this test.
  await page.evaluate(() => {
    console.error = () => {};
    window.simulator.adapters.regionFiles.isWriteFailing = true;
  });
  await importFile(page, townBytes);
  await captureRefusal(page, 'copy-failed');

  await setSimulatorState(page, { capacityGB: 1 });
  await importFile(page, townBytes);
  await captureRefusal(page, 'no-space');
});
