import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildRegion } from './buildRegion';
import type { ReportProgress } from './osm';
import { readExtract, readExtractDate } from './readExtract';

const LOWERCASE_WORDS = new Set(['and', 'of', 'the']);

/** "isle-of-man-latest.osm.pbf" becomes "Isle of Man". */
export function getRegionName(extractPath: string): string {
  const words = path
    .basename(extractPath)
    .replace(/([-_](latest|\d{6,8}))?( ?\(\d+\))?(\.osm)?( ?\(\d+\))?\.pbf$/i, '')
    .split(/[-_\s]+/)
    .filter(Boolean);
  const titleWords = words.map((word, index) =>
    index > 0 && LOWERCASE_WORDS.has(word) ? word : word[0].toUpperCase() + word.slice(1),
  );
  return titleWords.join(' ') || path.basename(extractPath);
}

/** Writes through a temporary file, so `outputPath` is never partial, even with parallel builds. */
export async function buildRegionFile(
  extractPath: string,
  outputPath: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const source = {
    name: getRegionName(extractPath),
    dataDate: await readExtractDate(extractPath),
    readElements: () => readExtract(extractPath),
  };
  const fileBytes = await buildRegion(source, reportProgress);

  await mkdir(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, fileBytes);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
