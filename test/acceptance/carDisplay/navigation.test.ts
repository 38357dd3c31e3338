import { describe, expect, it, vi } from 'vitest';

import { createTestServices, wireTestServices } from '../../fakes/createTestServices';
import {
  createTrackTarget,
  DESTINATION,
  driveNorth,
  emitFix,
  startSearchedDrive,
} from '../../fakes/driving';
import { flushPromises } from '../../fakes/FakeClock';
import { WESTON } from '../../fakes/tollNetwork';
import { createNorthboundPoints } from '../../fixtures/routes/routeFiles';
import { connectCar, createCarFixture, importTrack } from './connectCar';

const CHARGER_NAMES = ['Voltway Charging', 'Market Square Chargers', 'Ridgeway Supercharge'];

describe('choosing a destination', () => {
  it('starts from the map', async () => {
    const { car } = await createCarFixture();
    expect(car.labels).toEqual(['Search', 'Where to?', 'Record', 'Zoom in', 'Zoom out']);
  });

  it('searches while typing, with no timer running', async () => {
    const { car } = await createCarFixture();
    await car.pressButtons('Search');
    await car.performAction({ type: 'changeSearchText', text: 'harbour ' });
    expect(car.labels).toEqual(['Harbour Road', 'Harbour Fuel']);
  });

  it('drops the results of an earlier text', async () => {
    const { car, placeSearch } = await createCarFixture();
    let finishSlowSearch = () => {};
    const slowSearch = new Promise<[]>((resolve) => (finishSlowSearch = () => resolve([])));
    vi.spyOn(placeSearch, 'searchPlaces').mockReturnValueOnce(slowSearch);
    await car.pressButtons('Search');
    await car.performAction({ type: 'changeSearchText', text: 'x' });
    await car.performAction({ type: 'changeSearchText', text: 'voltway' });

    finishSlowSearch();
    await flushPromises();

    expect(car.labels).toEqual(['Voltway Charging']);
  });

  it('offers the five categories', async () => {
    const { car } = await createCarFixture();
    await car.pressButtons('Where to?', 'Nearby');
    expect(car.labels).toEqual(['EV charging', 'Fuel', 'Parking', 'Food', 'Rest area']);
  });

  it('lists the results of a category and pins them on the map', async () => {
    const { car } = await createCarFixture();
    await car.pressButtons('Where to?', 'Nearby', 'EV charging');
    expect(car.labels).toEqual(CHARGER_NAMES);
    expect(car.state.places.map(({ name }) => name)).toEqual(CHARGER_NAMES);
  });

  it("repeats the phone's recent searches", async () => {
    const { car, services } = await createCarFixture();
    services.search.addRecentSearch({ kind: 'category', query: 'evCharging' });
    await car.pressButtons('Where to?', 'Recent searches', 'EV charging');
    expect(car.labels).toEqual(CHARGER_NAMES);
  });

  it('opens one template for a double tap', async () => {
    const { car } = await createCarFixture();
    await car.performAction({ type: 'openMenu', name: 'menu' });
    await car.performAction({ type: 'openMenu', name: 'menu' });
    expect(car.state.templates).toHaveLength(1);
  });

  it('waits for the first position before searching', async () => {
    const app = await createTestServices();
    const car = connectCar(app);
    await car.pressButtons('Where to?', 'Nearby', 'EV charging');
    expect(car.template).toMatchObject({ placeholder: { title: 'Finding your position' } });

    emitFix(app);
    await flushPromises();
    expect(car.labels).toEqual(CHARGER_NAMES);
  });

  it('retries a failed search', async () => {
    const { car, placeSearch } = await createCarFixture();
    placeSearch.failure = 'unreachable';
    await car.pressButtons('Where to?', 'Nearby', 'EV charging');
    expect(car.template).toMatchObject({ placeholder: { title: 'Search unavailable offline' } });

    placeSearch.failure = null;
    await car.pressButtons('Retry');
    expect(car.labels).toEqual(CHARGER_NAMES);
  });
});

describe('the trip preview', () => {
  it("opens on the phone for the car's destination", async () => {
    const { car, services } = await createCarFixture();
    await car.pressButtons('Where to?', 'Nearby', 'Fuel', 'Harbour Fuel');
    expect(services.routePreview.store.getState()).toMatchObject({
      status: 'ready',
      destination: { name: 'Harbour Fuel' },
    });
  });

  it("opens in the car for the phone's destination and choice", async () => {
    const { car, services } = await createCarFixture();
    await car.pressButtons('Where to?');
    services.routePreview.openPreview(DESTINATION);
    await flushPromises();
    services.routePreview.selectRoute(2);
    expect(car.state).toMatchObject({
      templates: [],
      map: { panel: { kind: 'preview', destination: { name: 'Easton' }, selectedIndex: 2 } },
    });
  });

  it('shows the tolls and delay of each alternative', async () => {
    const { car } = await createCarFixture();
    await car.performAction({ type: 'choosePlace', place: DESTINATION });
    expect(car.state.map.panel).toMatchObject({
      alternatives: [
        { title: 'via Island Motorway', detail: '2 tolls' },
        { title: 'via Coast Road', detail: 'No tolls · +6 min traffic' },
        { title: 'via Mill Lane', detail: 'No tolls' },
      ],
    });
  });

  it('closes on both displays with Back', async () => {
    const { car, services } = await createCarFixture();
    await car.performAction({ type: 'choosePlace', place: DESTINATION });
    await car.performAction({ type: 'goBack' });
    expect(services.routePreview.store.getState().status).toBe('idle');
    expect(car.state.map.panel).toBeNull();
  });

  it('retries a route that failed to load', async () => {
    const { car, directions } = await createCarFixture();
    directions.failure = 'timeout';
    await car.performAction({ type: 'choosePlace', place: DESTINATION });
    expect(car.template).toMatchObject({ placeholder: { title: "Couldn't load route — retry" } });

    directions.failure = null;
    await car.pressButtons('Retry');
    expect(car.state.map.panel?.kind).toBe('preview');
  });

  it('starts the chosen alternative and records', async () => {
    const { car, services } = await createCarFixture();
    await car.performAction({ type: 'choosePlace', place: DESTINATION });
    await car.performAction({ type: 'selectAlternative', index: 1 });
    await car.performAction({ type: 'startSelectedAlternative', shouldRecord: true });
    expect(car.state.map.panel).toMatchObject({ card: { step: { instruction: 'Coast Road' } } });
    expect(services.recording.store.getState().status).toBe('recording');
  });
});

describe('imported routes', () => {
  it('say how to add one when there is none', async () => {
    const { car } = await createCarFixture();
    await car.pressButtons('Where to?', 'Imported routes');
    expect(car.template).toMatchObject({
      placeholder: { detail: 'Import a GPX or TCX file on your phone.' },
    });
  });

  it('can be followed', async () => {
    const { app, car, services } = await createCarFixture();
    await importTrack(app, 'Ridge', createNorthboundPoints(30, WESTON.lat, WESTON.lon));
    await car.pressButtons('Where to?', 'Imported routes', 'Ridge', 'Start');
    expect(services.guidance.store.getState().target?.name).toBe('Ridge');
    expect(services.recording.store.getState().status).toBe('recording');
  });

  it('close their question when they are deleted on the phone', async () => {
    const { app, car, services } = await createCarFixture();
    await importTrack(app, 'Ridge', createNorthboundPoints(30));
    await car.pressButtons('Where to?', 'Imported routes', 'Ridge');
    services.routes.deleteRoute(services.routes.store.getState().routes[0].id);
    await car.performAction({ type: 'goBack' });
    expect(car.template?.title).toBe('Where to?');
  });

  it('ask a distant driver where to join', async () => {
    const { app, car } = await createCarFixture();
    await importTrack(
      app,
      'Ridge',
      createNorthboundPoints(50, WESTON.lat - 0.03, WESTON.lon + 0.02),
    );
    await car.pressButtons('Where to?', 'Imported routes', 'Ridge', 'Navigate only');
    expect(car.labels).toEqual(['At the start · 3.7 km', 'Nearest point · 1.5 km']);
  });
});

describe('guidance', () => {
  it("shows the next maneuver and the estimate in the user's units", async () => {
    const { app, car, services } = await createCarFixture();
    await services.settings.updateSettings({ units: 'mph' });
    await startSearchedDrive(app, false);
    expect(car.state.map.panel).toMatchObject({
      card: {
        distance: { unit: 'miles' },
        step: { instruction: 'Island Motorway', maneuver: { type: 'onRamp' } },
      },
      estimate: { distance: { unit: 'miles' } },
    });
  });

  it('shows rerouting', async () => {
    const { app, car, directions } = await createCarFixture();
    await startSearchedDrive(app, false);
    directions.failure = 'hang';
    await driveNorth(app, { toM: 340 });
    expect(car.state.map.panel).toMatchObject({ card: { title: 'Rerouting…' } });
  });

  it('shows arrival until the driver presses Done', async () => {
    const { app, car, services } = await createCarFixture();
    await services.drive.startDrive({ target: createTrackTarget(400, 0), shouldRecord: false });
    await driveNorth(app, { toM: 400 });
    expect(car.state.map.panel).toMatchObject({ card: { title: 'You have arrived' } });

    await car.pressButtons('Done');
    expect(car.state.map.panel).toBeNull();
  });

  it('resumes the route of a killed app', async () => {
    const { adapters, app } = await createCarFixture();
    await startSearchedDrive(app, false);
    const restartedApp = wireTestServices(adapters);
    await restartedApp.services.startup.startApp();
    const car = connectCar(restartedApp);
    await car.pressButtons('Where to?', 'Continue your drive');
    expect(car.state.map.panel).toMatchObject({ destination: { name: 'Easton' } });
  });

  it('mutes the voice on both displays', async () => {
    const { app, car, services } = await createCarFixture();
    await startSearchedDrive(app, false);
    await car.pressButtons('Mute voice guidance');
    expect(services.settings.store.getState().voiceOn).toBe(false);
    expect(car.labels).toContain('Unmute voice guidance');
  });

  it('keeps recording after End route', async () => {
    const { app, car, services } = await createCarFixture();
    await startSearchedDrive(app);
    await car.pressButtons('End route');
    expect(services.guidance.store.getState().status).toBe('idle');
    expect(services.recording.store.getState().status).toBe('recording');
  });
});
