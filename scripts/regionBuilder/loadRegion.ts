import { readFile } from 'node:fs/promises';
import initSqlJs from 'sql.js';

import { openRegion } from '../../src/services/regions/openRegion';
import { selectRegions } from '../../src/services/regions/selectRegions';
import type { OpenRegion, RegionLookup } from '../../src/types/region';
import { openSqlJsDatabase } from './openSqlJsDatabase';

export async function loadRegionBytes(id: string, fileBytes: Uint8Array): Promise<OpenRegion> {
  const database = openSqlJsDatabase(await initSqlJs(), fileBytes);
  return openRegion({ id, sizeBytes: fileBytes.length, isBundled: false }, database);
}

export async function loadRegionFile(regionPath: string): Promise<OpenRegion> {
  return loadRegionBytes(regionPath, await readFile(regionPath));
}

/** The app's coverage rule over a fixed set of regions. */
export function createRegionLookup(...regions: OpenRegion[]): RegionLookup {
  return { findRegions: (position) => selectRegions(regions, position) };
}
