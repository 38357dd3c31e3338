import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import initSqlJs from 'sql.js';

import { openSqlJsDatabase } from '../../scripts/regionBuilder/openSqlJsDatabase';
import { buildTownBytes } from '../../test/fixtures/regions/regionFiles';
import { TOWN_CENTER } from '../../test/fixtures/regions/townElements';
import { createRegionPlaceSearch } from '../services/places/createRegionPlaceSearch';
import { createRegionService } from '../services/regions/createRegionService';
import { BYTES_PER_GB } from '../utils/units';
import { getBundledRegionAssets } from './bundledRegionAssets';
import { createRegionFileStore } from './regionFiles';

// expo-file-system runs over its own in-memory mock. sql.js opens the files that are written there.
jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('./bundledRegionAssets');
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const pickFile = jest.fn();

beforeEach(async () => {
  jest.resetAllMocks();
  for (const directory of [Paths.document, Paths.cache, Paths.bundle]) {
    for (const entry of directory.list()) entry.delete();
  }
  const sqlJs = await initSqlJs();
  openDatabaseSync.mockImplementation((fileName, _options, directoryUri) => {
    const database = openSqlJsDatabase(sqlJs, new File(directoryUri, fileName).bytesSync());
    return { getAllSync: database.selectRows, closeSync: database.close };
  });
});

function writeFile(directory: Directory, fileName: string, content: Uint8Array | string) {
  const file = new File(directory, fileName);
  file.write(content);
  return file;
}

function listStoredNames() {
  return new Directory(Paths.document, 'regions').list().map(({ name }) => name);
}

/** Starts an app that bundles `regionNames`. iOS serves an asset from the bundle, Android from the cache. */
async function startApp(regionNames: string[], assetDirectory = Paths.bundle) {
  getBundledRegionAssets.mockReturnValue(
    new Map(regionNames.map((name, assetId) => [`${name}.region`, assetId])),
  );
  Asset.fromModule.mockImplementation((assetId) => ({
    async downloadAsync() {
      const bytes = await buildTownBytes(regionNames[assetId]);
      return { localUri: writeFile(assetDirectory, `asset-${assetId}`, bytes).uri };
    },
  }));
  const regions = createRegionService({
    filePicker: { pickFile },
    files: { getFreeBytes: () => 10 * BYTES_PER_GB },
    regionFiles: createRegionFileStore(),
    reportError: () => {},
  });
  await regions.loadRegions();
  return regions;
}

function pickContent(content: Uint8Array | string) {
  const { uri, name, size } = writeFile(Paths.cache, 'picked.region', content);
  pickFile.mockResolvedValue({ uri, name, sizeBytes: size });
}

describe('a bundled region', () => {
  it('opens and answers a search', async () => {
    const regions = await startApp(['Milltown']);

    const places = await createRegionPlaceSearch({ regions }).searchPlaces('mill', TOWN_CENTER);

    expect(places).toMatchObject([{ name: 'Mill Road' }]);
  });

  it('is copied once', async () => {
    await startApp(['Milltown']);
    await startApp(['Milltown']);

    expect(Asset.fromModule).toHaveBeenCalledTimes(1);
  });

  it('leaves no second copy in the cache', async () => {
    await startApp(['Milltown'], Paths.cache);

    expect(listStoredNames()).toEqual(['Milltown.region']);
    expect(Paths.cache.list()).toEqual([]);
  });

  it('is replaced after an app update', async () => {
    await startApp(['Spring']);
    await startApp(['Autumn']);

    expect(listStoredNames()).toEqual(['Autumn.region']);
  });

  it('that cannot be copied does not hide the others', async () => {
    Asset.fromModule.mockReturnValueOnce({
      downloadAsync: () => Promise.reject(new Error('ENOSPC')),
    });

    const regions = await startApp(['Ashby', 'Brill']);

    expect(regions.store.getState()).toMatchObject({
      regions: [{ name: 'Brill' }],
      unusableRegions: [{ id: 'Ashby.region' }],
    });
  });

  it('is copied again after an interrupted copy', async () => {
    await startApp([]);
    writeFile(new Directory(Paths.document, 'regions'), 'Milltown.region.tmp', 'partial');

    await startApp(['Milltown']);

    expect(listStoredNames()).toEqual(['Milltown.region']);
  });
});

describe('an imported region', () => {
  it('survives an app update', async () => {
    pickContent(await buildTownBytes('Imported'));
    await (await startApp(['Spring'])).importRegion();

    const regions = await startApp(['Autumn']);

    expect(regions.store.getState().regions).toMatchObject([
      { name: 'Autumn', isBundled: true },
      { name: 'Imported', isBundled: false },
    ]);
  });

  it('leaves no file when it is refused', async () => {
    pickContent('Shopping list\n'.repeat(100));

    const result = await (await startApp([])).importRegion();

    expect(result).toEqual({ status: 'refused', cause: 'foreign' });
    expect([...listStoredNames(), ...Paths.cache.list()]).toEqual([]);
  });
});
