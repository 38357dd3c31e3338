import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices, type TestApp } from '../fakes/createTestServices';
import { DESTINATION, emitFix } from '../fakes/driving';
import { buildTollRegion } from '../fakes/tollNetwork';
import { advanceTime, getMapProps, pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';

async function openPreview(app: TestApp) {
  emitFix(app);
  const router = await renderApp(app);
  await runAndRender(() => app.services.routePreview.openPreview(DESTINATION));
  await advanceTime(app, 0);
  return router;
}

let app: TestApp;
beforeEach(async () => {
  app = await createTestServices();
});

test('the toll badge is on the motorway alternative of a real region', async () => {
  await openPreview(await createTestServices([await buildTollRegion()]));

  expect(screen.getByRole('radio', { name: /via Express Motorway, 1 toll/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /via Valley Road, No tolls/ })).toBeOnTheScreen();
});

test('up to three alternatives are listed, the best one selected', async () => {
  await openPreview(app);

  const options = screen.getAllByRole('radio');
  expect(options.map((option) => option.props.accessibilityState.checked)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a traffic delay is labelled as an estimate', async () => {
  await openPreview(app);

  expect(screen.getAllByRole('radio', { name: /min estimated traffic delay/ })).not.toHaveLength(0);
});

test('pressing a line on the map selects its alternative', async () => {
  await openPreview(app);

  await runAndRender(() => getMapProps().onLinePress?.('2'));

  expect(screen.getByRole('radio', { name: /Mill Lane/ })).toBeChecked();
});

test('Start guides along the chosen alternative and records', async () => {
  await openPreview(app);
  await runAndRender(() => fireEvent.press(screen.getByRole('radio', { name: /Coast Road/ })));

  await pressControl('Start');
  await advanceTime(app, 1000);

  expect(screen.getByTestId('maneuver-banner')).toHaveTextContent(/Coast Road/);
  expect(screen.getByText('REC 0:01')).toBeOnTheScreen();
});

test('Navigate only opens Drive without recording', async () => {
  const router = await openPreview(app);

  await pressControl('Navigate only');

  expect(router.getPathname()).toBe('/drive');
  expect(app.adapters.recorder.openClip).toBeNull();
});

test('going back closes the shared preview', async () => {
  await openPreview(app);

  await pressControl('Back');

  expect(app.services.routePreview.store.getState().status).toBe('idle');
});

test('closing the preview from the car leaves the screen', async () => {
  const router = await openPreview(app);

  await runAndRender(app.services.routePreview.closePreview);

  expect(router.getPathname()).toBe('/');
});

test('a destination chosen in the car before the phone was opened shows', async () => {
  emitFix(app);
  app.services.routePreview.openPreview(DESTINATION);

  const router = await renderApp(app);

  expect(router.getPathname()).toBe('/route-preview');
});

test('progress shows while routes load', async () => {
  app.directions.failure = 'hang';

  await openPreview(app);

  expect(screen.getByText('Finding routes…')).toBeOnTheScreen();
});

test('a 10 s timeout offers a retry', async () => {
  app.directions.failure = 'hang';
  await openPreview(app);
  await advanceTime(app, 10_000);
  expect(screen.getByText("Couldn't load route — retry")).toBeOnTheScreen();
  app.directions.failure = null;

  await pressControl('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('a 429 counts down to the next attempt', async () => {
  app.directions.failure = 'rateLimited';
  await openPreview(app);

  await advanceTime(app, 5000);

  expect(screen.getByText('Trying again in 25 s')).toBeOnTheScreen();
});

test('unreachable directions show the offline state', async () => {
  app.directions.failure = 'unreachable';

  await openPreview(app);

  expect(screen.getByText('Directions unavailable offline')).toBeOnTheScreen();
});

test('outside every region it offers a region and no retry', async () => {
  app.directions.failure = 'outsideRegions';

  await openPreview(app);

  expect(screen.getByRole('button', { name: 'Add a region' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('it says when no road leads there', async () => {
  jest.spyOn(app.directions, 'getRoutes').mockResolvedValue([]);

  await openPreview(app);

  expect(screen.getByText('No route found')).toBeOnTheScreen();
});

test('it says why there are no directions without location', async () => {
  app.adapters.permissionGateway.statuses.location = 'blocked';
  await app.services.permissions.refreshPermissions();

  await openPreview(app);

  expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
});

test('Navigate only is not offered while recording, which it would not stop', async () => {
  await app.services.recording.startRecording();

  await openPreview(app);

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Navigate only')).toBeNull();
});
