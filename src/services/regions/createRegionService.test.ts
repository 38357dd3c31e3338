import initSqlJs from 'sql.js';
import { describe, expect, it, vi } from 'vitest';

import { buildTestRegionBytes } from '../../../test/fakes/buildTestRegion';
import { FakeRegionFileStore } from '../../../test/fakes/FakeRegionFileStore';
import {
  buildTownBytes,
  buildUnusableFiles,
  toExternalFile,
} from '../../../test/fixtures/regions/regionFiles';
import {
  createStreet,
  getPosition,
  TOWN_CENTER,
} from '../../../test/fixtures/regions/townElements';
import { BYTES_PER_GB } from '../../utils/units';
import { createRegionService } from './createRegionService';

const townBytes = await buildTownBytes();
const unusableFiles = await buildUnusableFiles();

async function createSubject(...bundledFiles: Uint8Array[]) {
  const regionFiles = new FakeRegionFileStore(
    await initSqlJs(),
    bundledFiles.map((bytes, index) => ({ id: `bundled-${index}`, bytes })),
  );
  const pickFile = vi.fn();
  const getFreeBytes = vi.fn(() => 10 * BYTES_PER_GB);
  const regions = createRegionService({
    filePicker: { pickFile },
    files: { getFreeBytes },
    regionFiles,
    reportError: () => {},
  });
  await regions.loadRegions();
  return {
    regions,
    regionFiles,
    getFreeBytes,
    findNames: (position = TOWN_CENTER) =>
      regions.findRegions(position).map(({ info }) => info.name),
    importBytes(bytes: Uint8Array | null, fileName?: string) {
      pickFile.mockResolvedValue(bytes && toExternalFile(bytes, fileName));
      return regions.importRegion();
    },
  };
}

describe('loadRegions', () => {
  it('lists a region with its name, data date and size', async () => {
    const { regions } = await createSubject(townBytes);

    expect(regions.store.getState().regions).toMatchObject([
      { name: 'Milltown', dataDate: '2026-04-01', sizeBytes: townBytes.length, isBundled: true },
    ]);
  });

  it('lists an unusable file apart and opens the others', async () => {
    const { regions } = await createSubject(unusableFiles.older, townBytes);

    expect(regions.store.getState()).toMatchObject({
      regions: [{ name: 'Milltown' }],
      unusableRegions: [{ defect: 'older' }],
    });
  });

  it('resolves when the files cannot be listed', async () => {
    const { regions, regionFiles } = await createSubject();
    vi.spyOn(regionFiles, 'listRegionFiles').mockRejectedValue(new Error('I/O error'));

    await expect(regions.loadRegions()).resolves.toBeUndefined();
  });
});

describe('findRegions', () => {
  it.each([
    [4500, ['Milltown']],
    [5500, []],
  ])('%i m from the roads gives %o', async (northM, expectedNames) => {
    const { findNames } = await createSubject(townBytes);

    expect(findNames(getPosition([0, northM]))).toEqual(expectedNames);
  });

  it('prefers newer data', async () => {
    const { findNames } = await createSubject(
      townBytes,
      await buildTownBytes('Newer', '2026-09-01'),
    );

    expect(findNames()).toEqual(['Newer', 'Milltown']);
  });

  it('prefers a region that contains the position to a newer one beside it', async () => {
    const neighbour = await buildTestRegionBytes(createStreet('Far Road', [3000, 0]), {
      name: 'Neighbour',
      dataDate: '2026-09-01',
    });
    const { findNames } = await createSubject(neighbour, townBytes);

    expect(findNames()).toEqual(['Milltown', 'Neighbour']);
  });
});

describe('importRegion', () => {
  it('makes the region available at once', async () => {
    const { importBytes, findNames } = await createSubject();

    expect(await importBytes(townBytes)).toMatchObject({ status: 'imported' });
    expect(findNames()).toEqual(['Milltown']);
  });

  it('is cancelled with the picker', async () => {
    const { importBytes } = await createSubject();

    expect(await importBytes(null)).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['text', 'foreign'],
    ['empty', 'foreign'],
    ['otherDatabase', 'foreign'],
    ['truncated', 'damaged'],
    ['overwritten', 'damaged'],
    ['invalidMetadata', 'damaged'],
    ['older', 'older'],
    ['newer', 'newer'],
  ] as const)('refuses the %s file as %s and leaves nothing behind', async (fileKind, cause) => {
    const { importBytes, regionFiles } = await createSubject();

    expect(await importBytes(unusableFiles[fileKind])).toEqual({ status: 'refused', cause });
    expect(await regionFiles.listRegionFiles()).toEqual([]);
  });

  it('refuses an extract that was not built', async () => {
    const { importBytes } = await createSubject();

    const result = await importBytes(unusableFiles.text, 'andorra-latest.osm.pbf');

    expect(result).toEqual({ status: 'refused', cause: 'extract' });
  });

  it('refuses a region that the phone has', async () => {
    const { importBytes } = await createSubject(townBytes);

    expect(await importBytes(townBytes)).toEqual({ status: 'refused', cause: 'duplicate' });
  });

  it('refuses a region that would leave under 1 GB for recording', async () => {
    const { importBytes, getFreeBytes } = await createSubject();
    getFreeBytes.mockReturnValue(BYTES_PER_GB + townBytes.length - 1);

    expect(await importBytes(townBytes)).toEqual({ status: 'refused', cause: 'noSpace' });
  });

  it('reports a failed copy', async () => {
    const { importBytes, regionFiles } = await createSubject();
    regionFiles.isWriteFailing = true;

    expect(await importBytes(townBytes)).toEqual({ status: 'refused', cause: 'copyFailed' });
  });
});

describe('removeRegion', () => {
  it('deletes an imported region and its file', async () => {
    const { regions, regionFiles, importBytes, findNames } = await createSubject();
    await importBytes(townBytes);

    await regions.removeRegion(regions.store.getState().regions[0].id);

    expect(findNames()).toEqual([]);
    expect(await regionFiles.listRegionFiles()).toEqual([]);
  });

  it('keeps the region usable when its file cannot be deleted', async () => {
    const { regions, regionFiles, importBytes } = await createSubject();
    await importBytes(townBytes);
    regionFiles.isWriteFailing = true;

    await expect(regions.removeRegion(regions.store.getState().regions[0].id)).rejects.toThrow();

    const [{ database }] = regions.findRegions(TOWN_CENTER);
    expect(database.selectRows('SELECT name FROM places')).toEqual([{ name: 'Mill Road' }]);
  });

  it('rejects a bundled region', async () => {
    const { regions } = await createSubject(townBytes);

    await expect(regions.removeRegion('bundled-0')).rejects.toThrow('imported region');
  });
});
