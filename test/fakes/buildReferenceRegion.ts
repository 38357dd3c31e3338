import { buildCachedRegion } from '../../scripts/regionBuilder/buildCachedRegion';
import { loadRegionFile } from '../../scripts/regionBuilder/loadRegion';
import type { OpenRegion } from '../../src/types/region';
import { getReferencePath } from '../referenceData';

const CACHE_DIRECTORY = 'build/referenceRegions';

/** Builds a reference extract such as "andorra" once per builder version. Returns the path. */
export function buildReferenceRegion(extractName: string): Promise<string> {
  const extractPath = getReferencePath('regions', `${extractName}.osm.pbf`);
  return buildCachedRegion(extractPath, CACHE_DIRECTORY, () => {});
}

export async function loadReferenceRegion(extractName: string): Promise<OpenRegion> {
  return loadRegionFile(await buildReferenceRegion(extractName));
}
