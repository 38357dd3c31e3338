import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLocalRegions, type LocalRegion } from '../../scripts/regionBuilder/buildLocalRegions';
import { runCommand } from '../../scripts/runCommand';
import { OUTPUT_DIRECTORY, writePreviewData } from './writePreviewData';

/** Changes with any region and with any project file that the generator imports. */
function getInputHash(localRegions: LocalRegion[]): string {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/scripts/writePreviewData.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return createHash('sha256')
    .update(outputFiles[0].text)
    .update(JSON.stringify(localRegions))
    .digest('hex');
}

runCommand(async () => {
  const localRegions = await buildLocalRegions(console.error);
  const stampPath = path.join(OUTPUT_DIRECTORY, `${getInputHash(localRegions)}.stamp`);
  if (existsSync(stampPath)) return;

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await writePreviewData(localRegions, console.error);
  writeFileSync(stampPath, '');
});
