import type { OpenRegion, RegionDatabase, RegionFile } from '../../types/region';
import { readRegionMetadata } from './regionFormat';

/** Closes `database` and throws when it is not a usable region. */
export function openRegion(file: RegionFile, database: RegionDatabase): OpenRegion {
  try {
    const { name, dataDate, bounds } = readRegionMetadata(database);
    return { info: { ...file, name, dataDate, bounds }, database };
  } catch (error) {
    database.close();
    throw error;
  }
}
