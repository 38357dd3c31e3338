// Usage: npm run -s region:build -- EXTRACT OUTPUT
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { resolveArgumentPath } from './commandInput';
import { buildRegionFile } from './regionBuilder/buildRegionFile';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 2) throw new Error('Usage: npm run -s region:build -- EXTRACT OUTPUT');
  const [extractPath, outputPath] = positionals.map(resolveArgumentPath);
  if (extractPath === outputPath) {
    throw new Error(`OUTPUT must differ from EXTRACT, received ${outputPath} for both`);
  }

  await buildRegionFile(extractPath, outputPath, console.error).catch((cause: Error) => {
    throw new Error(`Cannot build ${extractPath}: ${cause.message}`, { cause });
  });
  const elapsedS = process.uptime().toFixed(1);
  console.error(`Wrote ${outputPath} (${statSync(outputPath).size} bytes) in ${elapsedS} s`);
});
