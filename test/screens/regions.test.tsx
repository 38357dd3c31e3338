import { screen } from 'expo-router/testing-library';

import { createTestServices, type TestApp } from '../fakes/createTestServices';
import {
  buildTownBytes,
  buildUnusableFiles,
  toExternalFile,
} from '../fixtures/regions/regionFiles';
import { TOWN_CENTER } from '../fixtures/regions/townElements';
import { pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';

let townBytes: Uint8Array;
let unusableFiles: Awaited<ReturnType<typeof buildUnusableFiles>>;

beforeAll(async () => {
  townBytes = await buildTownBytes();
  unusableFiles = await buildUnusableFiles();
});

async function renderRegions(...bundledFiles: Uint8Array[]) {
  const app = await createTestServices(bundledFiles.map((bytes) => ({ id: 'bundled', bytes })));
  await renderApp(app, '/regions');
  return app;
}

function importFile(app: TestApp, file = toExternalFile(townBytes)) {
  app.adapters.filePicker.nextFile = file;
  return pressControl('Import a region');
}

describe('the list', () => {
  it('says how to get a region when it is empty', async () => {
    await renderRegions();

    expect(screen.getByText('No regions yet')).toBeOnTheScreen();
    expect(screen.getByText('Download your area')).toBeOnTheScreen();
  });

  it('shows the size and data date of a region', async () => {
    await renderRegions(townBytes);

    expect(screen.getByText(/^\d+ KB · Data from 1 Apr 2026$/)).toBeOnTheScreen();
  });

  it('says when the data date is unknown', async () => {
    await renderRegions(await buildTownBytes('Undated', null));

    expect(screen.getByText(/Date unknown/)).toBeOnTheScreen();
  });

  it('credits OpenStreetMap', async () => {
    await renderRegions(townBytes);

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it('marks the region at the current position', async () => {
    const { adapters } = await renderRegions(townBytes);
    const fix = {
      ...TOWN_CENTER,
      timestampMs: adapters.clock.getWallTimeMs(),
      speedMps: 0,
      headingDeg: null,
      accuracyM: 5,
    };

    await runAndRender(() => adapters.locationSource.emit(fix));

    expect(screen.getByText('You are here')).toBeOnTheScreen();
  });

  it('offers no removal for a bundled region', async () => {
    await renderRegions(townBytes);

    expect(screen.getByText('Included in the app')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove Milltown' })).toBeNull();
  });

  it('explains a stored file that is no longer usable', async () => {
    const app = await renderRegions();

    await app.adapters.regionFiles.addRegionFile(toExternalFile(unusableFiles.older));
    await runAndRender(() => app.services.regions.loadRegions());

    expect(screen.getByText(/Made for an older version/)).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows progress while the file is copied', async () => {
    const stalledFile = {
      ...toExternalFile(townBytes),
      readBytes: () => new Promise<never>(() => {}),
    };

    await importFile(await renderRegions(), stalledFile);

    expect(screen.getByRole('button', { name: 'Importing…' })).toBeDisabled();
  });

  it('lists the new region', async () => {
    await importFile(await renderRegions());

    expect(screen.getByText('Milltown')).toBeOnTheScreen();
  });

  it.each([
    ['text', 'area.region', 'Not a region file'],
    ['text', 'area.osm.pbf', 'This map needs building first'],
    ['truncated', 'area.region', 'This region is damaged'],
    ['older', 'area.region', 'This region is out of date'],
    ['newer', 'area.region', 'Update Wayreel to use this region'],
  ] as const)('refuses the %s file %s with "%s"', async (fileKind, fileName, expectedTitle) => {
    await importFile(await renderRegions(), toExternalFile(unusableFiles[fileKind], fileName));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('refuses a region that the phone has', async () => {
    await importFile(await renderRegions(townBytes));

    expect(screen.getByText('You already have this region')).toBeOnTheScreen();
  });

  it('refuses a region that does not fit', async () => {
    await importFile(await renderRegions(), { ...toExternalFile(townBytes), sizeBytes: 1e15 });

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  it('says when the copy fails', async () => {
    const app = await renderRegions();
    app.adapters.regionFiles.isWriteFailing = true;

    await importFile(app);

    expect(screen.getByText("Couldn't copy this file")).toBeOnTheScreen();
  });
});

describe('removing', () => {
  async function requestRemoval() {
    const app = await renderRegions();
    await importFile(app);
    await pressControl('Remove Milltown');
    return app;
  }

  it('removes the region after confirmation', async () => {
    await requestRemoval();

    await pressControl('Remove');

    expect(screen.getByText('No regions yet')).toBeOnTheScreen();
  });

  it('keeps the region when cancelled', async () => {
    await requestRemoval();

    await pressControl('Cancel');

    expect(screen.getByText('Milltown')).toBeOnTheScreen();
  });

  it('says when the removal fails', async () => {
    const app = await requestRemoval();
    app.adapters.regionFiles.isWriteFailing = true;

    await pressControl('Remove');

    expect(screen.getByText(/Couldn't remove the region/)).toBeOnTheScreen();
  });
});
