import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { openTestDatabase } from '../../../test/fakes/createTestDatabase';
import { createTestServices, wireTestServices } from '../../../test/fakes/createTestServices';

test('the default resolution is 4K where the rear camera supports it', async () => {
  const { services } = await createTestServices();

  expect(services.settings.store.getState().resolution).toBe('4K');
});

test('the default resolution is 1080p without 4K', async () => {
  const { adapters, services } = wireTestServices(await createTestAdapters());
  adapters.recorder.capabilities = { rear: { '1080p': [30] } };

  await services.startup.startApp();

  expect(services.settings.store.getState().resolution).toBe('1080p');
});

test('a database from a newer release is left untouched', async () => {
  const { adapters, services } = wireTestServices(await createTestAdapters());
  adapters.database.run(sql`PRAGMA user_version = 999`);

  await services.startup.startApp();

  expect(services.startup.store.getState().status).toBe('databaseNewer');
  expect(adapters.database.all(sql`SELECT name FROM sqlite_master`)).toEqual([]);
});

test('after a damaged database is replaced, its videos return as locked clips', async () => {
  const { adapters, services } = await createTestServices();
  await services.recording.startRecording();
  await adapters.clock.advanceTime(200_000);
  await services.recording.stopRecording();

  const restarted = wireTestServices({ ...adapters, database: await openTestDatabase() }).services;
  await restarted.startup.startApp();

  const clips = restarted.library
    .listTrips({ filter: 'all', tripLimit: 10 })
    .items.flatMap((item) => item.clips);
  expect(clips.map((clip) => clip.locked)).toEqual([true, true]);
});

test('a damaged clips table is reported, so that the database can be replaced', async () => {
  const { adapters } = await createTestServices();
  adapters.database.run(sql`DROP TABLE clips`);
  const { startup } = wireTestServices(adapters).services;

  await startup.startApp();

  expect(startup.store.getState().status).toBe('databaseUnreadable');
});

test('clips with no stored settings leave the limit unconfirmed', async () => {
  const { adapters, services } = await createTestServices();
  await services.recording.startRecording();
  await adapters.clock.advanceTime(5000);
  await services.recording.stopRecording();
  adapters.keyValueStore.items.clear();
  const { settings, startup } = wireTestServices(adapters).services;

  await startup.startApp();

  expect(settings.store.getState().isLimitConfirmed).toBe(false);
});

test('two starts at once load the stored data once', async () => {
  const { adapters, services } = wireTestServices(await createTestAdapters());
  const getCapabilities = vi.spyOn(adapters.recorder, 'getCapabilities');

  await Promise.all([services.startup.startApp(), services.startup.startApp()]);

  expect(getCapabilities).toHaveBeenCalledOnce();
});
