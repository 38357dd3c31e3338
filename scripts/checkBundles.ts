import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './nativeSources';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
/** Source maps name modules relative to the project, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCES = [
  /^\/(dev|test)\//,
  /\.test\.tsx?$/,
  // Metro does not tree-shake: import from `zod/v3` and `date-fns/NAME` to leave these out.
  /\/zod\/v4\/locales\//,
  /\/date-fns\/locale\//,
];

function checkBundle(platform: string, outputDirectory: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} has no Hermes bundle`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }

  const sizeMB = (statSync(bundlePath).size / 1024 ** 2).toFixed(2);
  console.log(`${platform}: ${sizeMB} MB of Hermes bytecode, ${sources.length} modules`);
  const isForbidden = (source: string): boolean =>
    FORBIDDEN_SOURCES.some((pattern) => pattern.test(source));
  for (const source of sources.filter(isForbidden)) {
    console.error(`The ${platform} bundle must not contain ${source}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wayreel-bundles-'));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', ...platformFlags, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );
  for (const platform of PLATFORMS) checkBundle(platform, outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
