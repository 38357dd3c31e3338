import { sql } from 'drizzle-orm';
import { screen } from 'expo-router/testing-library';

import { createTestAdapters } from '../fakes/createTestAdapters';
import { openTestDatabase } from '../fakes/createTestDatabase';
import { createTestServices, wireTestServices } from '../fakes/createTestServices';
import { pressControl } from './interactions';
import { FAKE_VIEWS, renderApp, runAndRender } from './renderApp';

test('a starting screen shows until the stored data is open', async () => {
  const app = wireTestServices(await createTestAdapters());
  const router = await renderApp(app);
  expect(screen.getByText('Checking your recordings')).toBeOnTheScreen();

  await runAndRender(app.services.startup.startApp);

  expect(router.getPathname()).toBe('/onboarding');
});

test('a damaged database can be replaced after a confirmation', async () => {
  const database = await openTestDatabase(new Uint8Array(4096).fill(7));
  const app = wireTestServices({ ...(await createTestAdapters()), database });
  await app.services.startup.startApp();
  await renderApp(app);

  await pressControl('Rebuild Library');
  await pressControl('Rebuild');

  expect(app.adapters.outputs.replaceDatabaseCount).toBe(1);
});

test('a database from a newer release asks for an update', async () => {
  const app = wireTestServices(await createTestAdapters());
  app.adapters.database.run(sql`PRAGMA user_version = 999`);
  await app.services.startup.startApp();

  await renderApp(app);

  expect(screen.getByText('Update Wayreel to continue')).toBeOnTheScreen();
});

test('a screen that throws says that recording continues', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await createTestServices();
  await app.services.recording.startRecording();
  await app.adapters.clock.advanceTime(1000);
  const CameraPreview = () => {
    throw new Error('The view failed');
  };

  await renderApp(app, '/drive', { ...FAKE_VIEWS, CameraPreview });

  expect(screen.getByText(/Wayreel is still recording/)).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('Retry leaves a screen that keeps throwing', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Viewfinder = () => {
    throw new Error('The view failed');
  };
  await renderApp(await createTestServices(), '/settings', { ...FAKE_VIEWS, Viewfinder });
  await pressControl('Aim your camera');

  await pressControl('Retry');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an unknown link offers the way to the map', async () => {
  const router = await renderApp(await createTestServices(), '/no-such-screen');

  await pressControl('Open the map');

  expect(router.getPathname()).toBe('/');
});

test('a link that opens the app is followed once the stored data is open', async () => {
  const app = wireTestServices((await createTestServices()).adapters);
  const router = await renderApp(app, '/open-file');

  await runAndRender(app.services.startup.startApp);

  expect(router.getPathname()).toBe('/routes');
});
