import { mkdirSync, readdirSync, rmSync } from 'node:fs';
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
  const outputDirectory = path.resolve(directory, 'built');
  mkdirSync(outputDirectory, { recursive: true });

  const regions: LocalRegion[] = [];
  for (const extractName of extractNames.sort()) {
    const extractPath = path.resolve(directory, extractName);
    const regionPath = await buildCachedRegion(extractPath, outputDirectory, (text) =>
      reportProgress(`${extractName}: ${text}`),
    ).catch((cause: Error) => {
      throw new Error(`${extractName}: ${cause.message}`, { cause });
    });
    regions.push({ extractPath, regionPath });
  }

  // The phone bundle includes every file here, so the region of a removed extract must go too.
  for (const fileName of readdirSync(outputDirectory)) {
    const filePath = path.join(outputDirectory, fileName);
    if (!regions.some(({ regionPath }) => regionPath === filePath)) rmSync(filePath);
  }
  return regions;
}
