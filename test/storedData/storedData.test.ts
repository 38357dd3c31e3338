import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';

import { createRegionProviders } from '../../src/services/createServices';
import type { Services } from '../../src/types/services';
import { createTestAdapters } from '../fakes/createTestAdapters';
import { openTestDatabase } from '../fakes/createTestDatabase';
import { wireTestServices } from '../fakes/createTestServices';
import { DESTINATION } from '../fakes/driving';
import type { FakeFile } from '../fakes/FakeFileStore';
import { WESTON } from '../fakes/tollNetwork';

const DIRECTORY = path.resolve('test/storedData');
const VERSIONS = readdirSync(DIRECTORY).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

async function startWithStoredData(version: string) {
  const readStoredFile = (name: string) => readFileSync(path.join(DIRECTORY, version, name));
  const readEntries = <Value>(name: string) =>
    Object.entries<Value>(JSON.parse(readStoredFile(name).toString()));
  const adapters = {
    ...(await createTestAdapters([
      { id: 'stored', bytes: new Uint8Array(readStoredFile('toll-network.region')) },
    ])),
    database: await openTestDatabase(new Uint8Array(readStoredFile('wayreel.db'))),
  };
  for (const [key, value] of readEntries<string>('keyValues.json'))
    adapters.keyValueStore.items.set(key, value);
  for (const [filePath, file] of readEntries<FakeFile>('files.json'))
    adapters.files.writeFile(filePath, file);
  const { services } = wireTestServices(adapters, true);
  await services.startup.startApp();
  return services;
}

describe.each(VERSIONS)('data stored by release %s', (version) => {
  let services: Services;
  beforeEach(async () => {
    services = await startWithStoredData(version);
  });

  function getStoredTrip() {
    return services.library.listTrips({ filter: 'all', tripLimit: 10 }).items[0];
  }

  test('keeps its settings', () => {
    expect(services.settings.store.getState()).toMatchObject({
      storageLimitGB: 40,
      isLimitConfirmed: true,
      clipLengthMin: 1,
      units: 'mph',
    });
  });

  test('keeps its trip, clips and locks', () => {
    expect(getStoredTrip()).toMatchObject({
      trip: { destinationName: 'Easton', state: 'finished' },
      clips: [
        { durationS: 60, locked: false },
        { durationS: 41, locked: true },
      ],
      events: [{ kind: 'manualLock' }],
    });
  });

  test('keeps its telemetry', () => {
    const samples = services.library.listTelemetry(getStoredTrip().clips[1].id);

    expect(samples.at(-1)).toMatchObject({ lat: expect.closeTo(48.018, 3), lon: 11, speedMps: 20 });
  });

  test('keeps every point of its imported route', () => {
    const [{ id, pointCount }] = services.routes.store.getState().routes;

    const points = services.routes.getRoute(id)!.segments.flat();

    expect(points).toHaveLength(pointCount);
    expect(points[0]).toMatchObject({ lat: 47, lon: 11, ele: 1000 });
  });

  test('keeps its recent search', () => {
    expect(services.search.store.getState().recentSearches).toMatchObject([
      { query: 'evCharging' },
    ]);
  });

  test('finds places in its region', async () => {
    const result = await services.search.runSearch(
      { kind: 'text', query: 'valley charger' },
      WESTON,
    );

    expect(result).toMatchObject({ places: [{ name: 'Valley Charger' }] });
  });

  test('finds routes in its region', async () => {
    const routes = await createRegionProviders(services).directions.getRoutes([
      WESTON,
      DESTINATION,
    ]);

    expect(routes.map((route) => route.tollSegments)).toEqual([1, 0]);
  });
});
