import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildCachedRegion } from './buildCachedRegion';
import type { ReportProgress } from './osm';

export interface LocalRegion {
  extractPath: string;
  /** Its file name changes whenever its content does. */
  regionPath: string;
}

/** Builds each extract in `directory` into `<directory>/built`, skipping up-to-date ones. */
export async function buildLocalRegions(
  reportProgress: ReportProgress,
  directory = 'regions',
): Promise<LocalRegion[]> {
  const extractNames = readdirSync(directory).filter((name) => /^[^.].*\.pbf$/i.test(name));
  const regions: LocalRegion[] = [];
  for (const extractName of extractNames.sort()) {
    const extractPath = path.resolve(directory, extractName);
    const regionPath = await buildCachedRegion(extractPath, path.join(directory, 'built'), (text) =>
      reportProgress(`${extractName}: ${text}`),
    ).catch((cause: Error) => {
      throw new Error(`${extractName}: ${cause.message}`, { cause });
    });
    regions.push({ extractPath, regionPath });
  }
  return regions;
}
