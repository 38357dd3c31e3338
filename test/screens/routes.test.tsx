import { sql } from 'drizzle-orm';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '../../app/+native-intent';
import { createTestServices } from '../fakes/createTestServices';
import {
  createFile,
  createNorthboundPoints,
  formatGpx,
  formatTrack,
  readFixture,
} from '../fixtures/routes/routeFiles';
import { pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';

const TRACK_FILE = createFile('track.gpx', readFixture('track.gpx'));
const TRACK_NAME = 'Größer & höher';

async function pickFile(app, file) {
  app.adapters.filePicker.nextFile = file;
  await pressControl('Import');
}

async function renderList(...files) {
  const app = await createTestServices();
  for (const file of files) await app.services.routeImport.importFile(file);
  app.services.routeImport.dismissResult();
  await renderApp(app, '/routes');
  return app;
}

async function renderDetail(file = TRACK_FILE) {
  const app = await renderList(file);
  await pressControl(/points$/);
  return app;
}

describe('Routes', () => {
  it('starts empty', async () => {
    await renderList();
    expect(screen.getByText('No routes yet — import a GPX or TCX file.')).toBeOnTheScreen();
  });

  it('lists a picked file with its distance and points', async () => {
    const app = await renderList();
    await pickFile(
      app,
      createFile('a.gpx', formatGpx(formatTrack('峠', createNorthboundPoints(300)))),
    );
    expect(screen.getByRole('button', { name: '峠, 33.2 km · 300 points' })).toBeOnTheScreen();
    expect(screen.getByText('Route imported')).toBeOnTheScreen();
  });

  it('shows a running import until it is cancelled', async () => {
    const app = await renderList();
    await pickFile(app, { ...TRACK_FILE, readBytes: () => new Promise(() => {}) });
    expect(screen.getByRole('progressbar', { name: 'Importing route' })).toBeOnTheScreen();
    expect(screen.getByText('track.gpx')).toBeOnTheScreen();

    await pressControl('Cancel import');
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it.each([
    ['too large', { ...TRACK_FILE, sizeBytes: 21 * 1024 ** 2 }],
    ['empty', createFile('a.gpx', '')],
    ['not a GPX or TCX file', createFile('a.gpx', 'Buy chain oil')],
    ['damaged at line 3', createFile('a.gpx', formatGpx('&'))],
    ['nested too deeply', createFile('a.gpx', formatGpx('<a>'.repeat(99)))],
    ['XML entities', createFile('a.gpx', '<!DOCTYPE gpx [<!ENTITY a "a">]><gpx/>')],
    ['too few points', createFile('a.gpx', formatGpx())],
    ['waypoints only', createFile('a.gpx', formatGpx('<wpt lat="1" lon="1"/>'))],
    ['could not be opened', { ...TRACK_FILE, readBytes: () => Promise.reject(new Error('EIO')) }],
  ])('explains a rejection: %s', async (cause, file) => {
    await pickFile(await renderList(), file);
    expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(cause))).toBeOnTheScreen();
  });

  it('replaces a rejection with the next file', async () => {
    const app = await renderList();
    await pickFile(app, createFile('a.gpx', ''));
    app.adapters.filePicker.nextFile = TRACK_FILE;
    await pressControl('Choose another file');
    expect(screen.queryByText("Couldn't read this file")).toBeNull();
    expect(screen.getByText(TRACK_NAME)).toBeOnTheScreen();
  });

  it('opens the existing route for a duplicate and says so', async () => {
    await pickFile(await renderList(TRACK_FILE), TRACK_FILE);
    expect(screen).toHavePathname('/route/id-1');
    expect(screen.getByText('You already imported this route')).toBeOnTheScreen();
  });
});

describe('a file opened from another app', () => {
  const CONTENT_URI = 'content://downloads/document/raw%3A%2Fa%2520b?id=1&x=峠#2';

  async function createAppWithFile() {
    const app = await createTestServices();
    app.adapters.filePicker.nextFile = TRACK_FILE;
    return { app, openFile: jest.spyOn(app.adapters.filePicker, 'openFile') };
  }

  it.each([CONTENT_URI, 'file:///Inbox/My%20ride.gpx'])(
    'is imported at launch from %s',
    async (uri) => {
      const { app, openFile } = await createAppWithFile();
      await renderApp(app, redirectSystemPath({ path: uri }));
      expect(openFile.mock.calls).toEqual([[uri]]);
      expect(screen).toHavePathname('/routes');
      expect(screen.getByText(TRACK_NAME)).toBeOnTheScreen();
    },
  );

  it('is imported while another tab is open', async () => {
    const { app } = await createAppWithFile();
    await renderApp(app, '/library');
    await runAndRender(() => router.navigate(redirectSystemPath({ path: CONTENT_URI })));
    expect(screen).toHavePathname('/routes');
    expect(screen.getByText(TRACK_NAME)).toBeOnTheScreen();
  });

  it('is imported before onboarding is complete', async () => {
    const { app } = await createAppWithFile();
    await app.services.settings.updateSettings({ hasCompletedOnboarding: false });
    await renderApp(app, redirectSystemPath({ path: CONTENT_URI }));
    expect(screen).toHavePathname('/onboarding');
    expect(app.services.routes.store.getState().routes).toHaveLength(1);
  });

  it("leaves the app's own links unchanged", () => {
    expect(redirectSystemPath({ path: 'wayreel://library' })).toBe('wayreel://library');
  });
});

describe('route detail', () => {
  it('shows distance, climb, points and the elevation profile', async () => {
    await renderDetail();
    for (const label of ['Distance 3.3 km', 'Climb 151 m', 'Points 5']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText(/starts at 1,000 m, highest point 1,530 m/)).toBeOnTheScreen();
  });

  it('says how many points were skipped', async () => {
    await renderDetail();
    expect(screen.getByText('1 point without a valid position was skipped.')).toBeOnTheScreen();
  });

  it('shows the climb and profile of the other direction in reverse', async () => {
    await renderDetail();
    await runAndRender(() => fireEvent.press(screen.getByRole('switch')));
    expect(screen.getByLabelText('Climb 41 m')).toBeOnTheScreen();
    expect(screen.getByLabelText(/starts at 1,530 m.*ends at 1,000 m/)).toBeOnTheScreen();
  });

  it('says when the file has no elevation', async () => {
    await renderDetail(createFile('a.gpx', formatGpx(formatTrack('Flat'))));
    expect(screen.getByText('This file has no elevation data')).toBeOnTheScreen();
    expect(screen.getByLabelText('Climb —')).toBeOnTheScreen();
  });

  it('leads from an unknown id to the list', async () => {
    await renderApp(await createTestServices(), '/route/unknown');
    await pressControl('Show my routes');
    expect(screen).toHavePathname('/routes');
  });
});

describe('renaming and deleting', () => {
  async function enterName(name) {
    await pressControl('Rename route');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressControl('Save');
  }

  it('shows the new name on the route and in the list', async () => {
    await renderDetail();
    await enterName('Перевал');
    expect(screen.getByRole('heading', { name: 'Перевал' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: /^Перевал,/ })).toBeOnTheScreen();
  });

  it('asks for a name when it is blank', async () => {
    await renderDetail();
    await enterName(' ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const app = await renderDetail();
    app.adapters.database.run(sql`PRAGMA query_only = ON`);
    await enterName('Sunday');
    expect(screen.getByText(/Couldn't save the name/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sunday')).toBeOnTheScreen();
  });

  it('returns to the list without the route after a confirmed deletion', async () => {
    await renderDetail();
    await pressControl('Delete route');
    await pressControl('Delete');
    expect(screen).toHavePathname('/routes');
    expect(screen.queryByText(TRACK_NAME)).toBeNull();
  });

  it('keeps the route when the deletion is cancelled', async () => {
    const app = await renderDetail();
    await pressControl('Delete route');
    await pressControl('Cancel');
    expect(app.services.routes.store.getState().routes).toHaveLength(1);
  });
});

describe('starting a drive', () => {
  const AT_START = { lat: 47, lon: 11 };
  const FAR_AWAY = { lat: 47.105, lon: 11.1 };

  async function renderDetailAt(position) {
    const app = await renderDetail();
    const timestampMs = app.adapters.clock.getWallTimeMs();
    const fix = { ...position, timestampMs, speedMps: 0, headingDeg: null, accuracyM: 5 };
    await runAndRender(() => app.adapters.locationSource.emit(fix));
    return jest.spyOn(app.services.drive, 'startDrive');
  }

  it.each([
    ['Follow', true],
    ['Navigate only', false],
  ])('%s opens Drive with the whole route', async (label, shouldRecord) => {
    const startDrive = await renderDetailAt(AT_START);
    await pressControl(label);
    const [request] = startDrive.mock.lastCall;
    expect(request).toMatchObject({ shouldRecord, target: { kind: 'track', isReversed: false } });
    expect(request.target.route.segments.flat()).toHaveLength(5);
    expect(screen).toHavePathname('/drive');
  });

  it('follows in reverse', async () => {
    const startDrive = await renderDetailAt(AT_START);
    await runAndRender(() => fireEvent.press(screen.getByRole('switch')));
    await pressControl('Follow');
    expect(startDrive.mock.lastCall[0].target.isReversed).toBe(true);
  });

  it.each([
    ['At the start · 13.9 km', 'start'],
    ['Nearest point · 7.6 km', 'nearest'],
  ])('offers "%s" from far away', async (label, joinAt) => {
    const startDrive = await renderDetailAt(FAR_AWAY);
    await pressControl('Follow');
    expect(startDrive).not.toHaveBeenCalled();
    await pressControl(label);
    expect(startDrive.mock.lastCall[0].target.joinAt).toBe(joinAt);
  });
});
