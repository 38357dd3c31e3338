// Usage: npx tsx test/storedData/writeStoredData.ts VERSION
// Writes what this release stores into test/storedData/VERSION. Never rewrite a released version.
import { drizzle } from 'drizzle-orm/sql-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { createTestAdapters } from '../fakes/createTestAdapters';
import { wireTestServices } from '../fakes/createTestServices';
import { driveNorth, startSearchedDrive } from '../fakes/driving';
import { buildTollRegion } from '../fakes/tollNetwork';
import { createFile, readFixture } from '../fixtures/routes/routeFiles';

async function writeStoredData(outputDirectory: string) {
  const connection = new (await initSqlJs()).Database();
  const app = wireTestServices({ ...(await createTestAdapters()), database: drizzle(connection) });
  const { adapters, services } = app;
  await services.startup.startApp();

  await services.settings.updateSettings({
    storageLimitGB: 40,
    clipLengthMin: 1,
    units: 'mph',
    hasCompletedOnboarding: true,
  });
  await services.routeImport.importFile(createFile('track.gpx', readFixture('track.gpx')));
  services.search.addRecentSearch({ kind: 'category', query: 'evCharging' });
  await startSearchedDrive(app);
  await driveNorth(app, { toM: 2000 });
  await services.recording.lockRecentFootage();
  await services.drive.endDrive();

  const files = ['clips', 'thumbnails']
    .flatMap((directory) =>
      adapters.files.listFileNames(directory).map((name) => `${directory}/${name}`),
    )
    .map((filePath) => [filePath, adapters.files.getFile(filePath)]);
  const writeJson = (name: string, entries: Iterable<unknown[]>) =>
    writeFileSync(
      path.join(outputDirectory, name),
      `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
    );

  mkdirSync(outputDirectory);
  writeFileSync(path.join(outputDirectory, 'wayreel.db'), connection.export());
  writeFileSync(path.join(outputDirectory, 'toll-network.region'), (await buildTollRegion()).bytes);
  writeJson('keyValues.json', adapters.keyValueStore.items);
  writeJson('files.json', files);
}

void writeStoredData(path.join('test/storedData', process.argv[2]));
