import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { SearchResult } from '../../src/types/search';
import { createTestServices, type TestApp, wireTestServices } from '../fakes/createTestServices';
import { emitFix, getPosition, startSearchedDrive } from '../fakes/driving';
import { buildTollRegion } from '../fakes/tollNetwork';
import { advanceTime, getMapProps, pressControl } from './interactions';
import { FAKE_VIEWS, renderApp, runAndRender } from './renderApp';

async function openMap(app: TestApp) {
  emitFix(app);
  return renderApp(app);
}

async function openMapWithRegion() {
  const app = await createTestServices([await buildTollRegion()]);
  return { app, router: await openMap(app) };
}

async function typeQuery(app: TestApp, text: string) {
  await runAndRender(() =>
    fireEvent.changeText(screen.getByLabelText('Search places and addresses'), text),
  );
  await advanceTime(app, 200);
}

async function searchFor(app: TestApp, text: string) {
  await pressControl('Where to?');
  await typeQuery(app, text);
}

async function searchChargers(app: TestApp) {
  await pressControl('EV charging');
  await advanceTime(app, 0);
}

function getPlacePins() {
  return getMapProps().markers.filter((marker) => marker.id.startsWith('pin-'));
}

describe('Map', () => {
  test('says that it is locating until the first fix', async () => {
    await renderApp(await createTestServices());

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });

  test('leads to the phone settings when location is blocked', async () => {
    const app = await createTestServices();
    app.adapters.permissionGateway.statuses.location = 'blocked';
    await app.services.permissions.refreshPermissions();
    await renderApp(app);

    await pressControl('Open phone settings');

    expect(app.adapters.permissionGateway.settingsOpenCount).toBe(1);
  });

  test('offers to add a region outside every region', async () => {
    const router = await openMap(await createTestServices());

    await pressControl('Add a region');

    expect(router.getPathname()).toBe('/regions');
  });

  test('says that the map is unavailable without a token', async () => {
    await renderApp(await createTestServices(), '/', { ...FAKE_VIEWS, MapView: null });

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  test('leads back to a running drive', async () => {
    const app = await createTestServices();
    await app.services.recording.startRecording();
    const router = await openMap(app);

    await pressControl('Return to drive');

    expect(router.getPathname()).toBe('/drive');
  });

  test('previews a route to a long-pressed position', async () => {
    await openMap(await createTestServices());

    await runAndRender(() => getMapProps().onLongPress?.(getPosition(2000)));

    expect(screen.getByRole('heading', { name: 'Dropped pin' })).toBeOnTheScreen();
  });

  test('resumes the guidance of a killed process', async () => {
    const killedApp = await createTestServices();
    await startSearchedDrive(killedApp, false);
    const app = wireTestServices(killedApp.adapters);
    await app.services.startup.startApp();
    await renderApp(app);

    await pressControl('Resume');

    expect(app.services.guidance.store.getState().target?.name).toBe('Easton');
  });
});

describe('category search on a real region', () => {
  test('pins the chargers within 5 km', async () => {
    const { app } = await openMapWithRegion();

    await searchChargers(app);

    expect(screen.getByText('2 places within 5 km')).toBeOnTheScreen();
    expect(getPlacePins()).toHaveLength(2);
  });

  test('is the first recent search and can be repeated from there', async () => {
    const { app } = await openMapWithRegion();
    app.services.search.addRecentSearch({ kind: 'text', query: 'Easton' });
    await searchChargers(app);
    await pressControl('Clear search');

    const [, firstRecent] = within(screen.getByTestId('recent-searches')).getAllByRole('button');
    expect(firstRecent).toHaveAccessibleName('EV charging');
    await runAndRender(() => fireEvent.press(firstRecent));
    await advanceTime(app, 0);

    expect(getPlacePins()).toHaveLength(2);
  });

  test('selects the row of a pressed pin', async () => {
    const { app } = await openMapWithRegion();
    await searchChargers(app);

    await runAndRender(() =>
      getPlacePins()[1].content.props.onPress(getPlacePins()[1].id.replace('pin-', '')),
    );

    expect(screen.getByTestId('selected-result')).toHaveTextContent(/Valley Charger/);
  });

  test('searches the area that the map was moved to', async () => {
    const { app } = await openMapWithRegion();
    await searchChargers(app);
    await runAndRender(() => getMapProps().onGestureEnd({ lat: 48, lon: 11.19 }));

    await pressControl('Search this area');
    await advanceTime(app, 0);

    expect(screen.getByTestId('result')).toHaveTextContent(/Distant Charger/);
  });
});

describe('in airplane mode', () => {
  async function openOfflineMap() {
    const { app } = await openMapWithRegion();
    await runAndRender(() => app.adapters.device.setState({ isOnline: false }));
    return app;
  }

  test('search shows the offline banner and the places saved on the phone', async () => {
    await searchFor(await openOfflineMap(), 'easton');

    expect(screen.getByText('Search unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText('Only places saved on this phone are shown')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Easton' })).toBeOnTheScreen();
  });

  test('recording works', async () => {
    const app = await openOfflineMap();

    await pressControl('Record');
    await advanceTime(app, 3000);

    expect(screen.getByText('REC 0:03')).toBeOnTheScreen();
  });
});

describe('text search', () => {
  let app: TestApp;
  beforeEach(async () => {
    app = await createTestServices();
    await openMap(app);
  });

  test('explains an empty list of recent searches', async () => {
    await pressControl('Where to?');

    expect(screen.getByText('No recent searches')).toBeOnTheScreen();
  });

  test('clears the recent searches', async () => {
    await runAndRender(() => app.services.search.addRecentSearch({ kind: 'text', query: 'cafe' }));
    await pressControl('Where to?');

    await pressControl('Clear');

    expect(screen.queryByText('cafe')).toBeNull();
  });

  test('remembers the text once a result is chosen, not while typing', async () => {
    await searchFor(app, 'caf');
    await typeQuery(app, 'cafe');

    await pressControl(/Café Marina/);

    expect(app.services.search.store.getState().recentSearches).toMatchObject([{ query: 'cafe' }]);
  });

  test('says when nothing matches', async () => {
    await searchFor(app, 'zzz');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  test('shows progress while the search runs', async () => {
    app.placeSearch.failure = 'hang';

    await searchFor(app, 'cafe');

    expect(screen.getByText('Searching…')).toBeOnTheScreen();
  });

  test('can be retried after a timeout', async () => {
    app.placeSearch.failure = 'hang';
    await searchFor(app, 'cafe');
    await advanceTime(app, 10_000);
    app.placeSearch.failure = null;

    await pressControl('Retry');
    await advanceTime(app, 0);

    expect(screen.getByText('Café Marina')).toBeOnTheScreen();
  });

  test('tries again by itself 30 s after a 429', async () => {
    app.placeSearch.failure = 'rateLimited';
    await searchFor(app, 'cafe');
    app.placeSearch.failure = null;

    await advanceTime(app, 30_000);
    await advanceTime(app, 200);

    expect(screen.getByText('Café Marina')).toBeOnTheScreen();
  });

  test('ignores a response that arrives after a newer one', async () => {
    let resolveFirstSearch = (_result: SearchResult) => {};
    jest
      .spyOn(app.services.search, 'runSearch')
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
    await searchFor(app, 'harbour');
    await typeQuery(app, 'cafe');

    await runAndRender(() => resolveFirstSearch({ status: 'found', places: [] }));

    expect(screen.getByText('Café Marina')).toBeOnTheScreen();
  });
});
