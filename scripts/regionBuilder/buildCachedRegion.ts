import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { REGION_FILE_EXTENSION } from '../../src/services/regions/regionFormat';
import { buildRegionFile } from './buildRegionFile';
import type { ReportProgress } from './osm';

const BUILDER_ENTRY_PATH = 'scripts/regionBuilder/buildRegionFile.ts';

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

/** The builder with every project file that it imports. */
async function readBuilderSource(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [BUILDER_ENTRY_PATH],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return outputFiles[0].text;
}

/**
 * Builds `extractPath` into `cacheDirectory` unless it is up to date, and returns the file's path.
 * The file's name changes whenever the extract or the builder does.
 */
export async function buildCachedRegion(
  extractPath: string,
  cacheDirectory: string,
  reportProgress: ReportProgress,
): Promise<string> {
  const { size, mtimeMs } = await stat(extractPath);
  // Hexadecimal names are valid Android resource names, whatever the extract is called.
  const namePrefix = `${hashText(path.basename(extractPath))}_`;
  const version = hashText(`${size} ${mtimeMs} ${await readBuilderSource()}`);
  const fileName = `${namePrefix}${version}.${REGION_FILE_EXTENSION}`;
  const regionPath = path.resolve(cacheDirectory, fileName);
  if (existsSync(regionPath)) return regionPath;

  await buildRegionFile(extractPath, regionPath, reportProgress);
  for (const otherName of await readdir(cacheDirectory)) {
    const isOutdated = otherName.startsWith(namePrefix) && !otherName.startsWith(fileName);
    if (isOutdated) await rm(path.join(cacheDirectory, otherName), { force: true });
  }
  return regionPath;
}
