import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { describeRejection } from '../../src/services/routeImport/describeRejection';
import { createRouteServices } from '../../src/services/routes/createRouteServices';
import { systemClock } from '../../src/utils/systemClock';
import { BYTES_PER_MB } from '../../src/utils/units';
import { createTestDatabase } from '../fakes/createTestDatabase';
import { createGarminFile } from '../fixtures/routes/garminFiles';
import {
  createFile,
  createNorthboundPoints,
  formatGpx,
  formatTrack,
  readFixture,
} from '../fixtures/routes/routeFiles';

const TRACK_FILE = createFile('track.gpx', readFixture('track.gpx'));
const LARGE_FILE = createFile('ride.gpx', createGarminFile('gpx', BYTES_PER_MB).text);

async function setUp(filePicker = {}) {
  let monotonicMs = 0;
  const dependencies = {
    // Each reading takes 4 ms, so the number of slices does not depend on the machine.
    clock: { ...systemClock, getMonotonicMs: () => (monotonicMs += 4) },
    createId: randomUUID,
    database: await createTestDatabase(),
    filePicker,
    reportError: vi.fn(),
  };
  const services = createRouteServices(dependencies);
  return {
    ...dependencies,
    ...services,
    /** The list that the next launch of the app would show. */
    getStoredRoutes() {
      const { routes } = createRouteServices(dependencies);
      routes.loadRoutes();
      return routes.store.getState().routes;
    },
    countContentRows: () =>
      dependencies.database.all(sql`SELECT route_id FROM route_contents`).length,
  };
}

describe('importing a route', () => {
  it('lists a GPX file of 300 track points with its distance and 300 points', async () => {
    const { routes, routeImport, getStoredRoutes } = await setUp();
    await routeImport.importFile(
      createFile('pass.gpx', formatGpx(formatTrack('Pass', createNorthboundPoints(300)))),
    );

    const expectedRoutes = [
      { name: 'Pass', pointCount: 300, distanceM: expect.closeTo(33_247, 0) },
    ];
    expect(routes.store.getState().routes).toMatchObject(expectedRoutes);
    expect(getStoredRoutes()).toMatchObject(expectedRoutes);
  });

  it('shows the error and creates no route for a text file renamed .gpx', async () => {
    const { routeImport, getStoredRoutes } = await setUp();
    await routeImport.importFile(createFile('notes.gpx', 'Buy chain oil'));

    expect(describeRejection(routeImport.store.getState().result.rejection)).toEqual({
      title: "Couldn't read this file",
      cause: 'It is not a GPX or TCX file.',
    });
    expect(getStoredRoutes()).toEqual([]);
  });

  it('decides the format by content', async () => {
    const { routeImport, getStoredRoutes } = await setUp();
    await routeImport.importFile(createFile('course.gpx', readFixture('course.tcx')));
    expect(getStoredRoutes()[0].source).toBe('tcx');
  });

  it('names a route without a name after its file', async () => {
    const { routeImport, getStoredRoutes } = await setUp();
    await routeImport.importFile(createFile('Ride 1.5.TCX', readFixture('activity.tcx')));
    expect(getStoredRoutes()[0].name).toBe('Ride 1.5');
  });

  it('stores every point, break and missing elevation', async () => {
    const { routes, routeImport } = await setUp();
    const first = [
      { lat: -89.1234567, lon: 179.9999999, ele: -12.34 },
      { lat: 90, lon: -180, ele: null },
    ];
    const second = [{ lat: 1, lon: 2, ele: 0 }];
    const { routeId } = await routeImport.importFile(
      createFile('a.gpx', formatGpx(formatTrack('A', first), formatTrack('B', second))),
    );
    expect(routes.getRoute(routeId).segments).toEqual([first, second]);
  });

  it('limits the displayed points to 5,000 and keeps all for guidance', async () => {
    const { routes, routeImport } = await setUp();
    const { text, pointCount } = createGarminFile('gpx', 2.5 * BYTES_PER_MB);
    const { routeId } = await routeImport.importFile(createFile('long.gpx', text));

    expect(pointCount).toBeGreaterThan(5000);
    expect(routes.getRoute(routeId).segments[0]).toHaveLength(pointCount);
    expect(routes.getRouteDetail(routeId).displaySegments[0].length).toBeLessThanOrEqual(5000);
  });

  it('keeps all of 200 segments in the outline', async () => {
    const { routeImport, getStoredRoutes } = await setUp();
    const laps = Array.from({ length: 200 }, (_, index) =>
      formatTrack('Lap', createNorthboundPoints(5, 40 + index * 0.005)),
    );
    await routeImport.importFile(createFile('laps.gpx', formatGpx(...laps)));
    expect(getStoredRoutes()[0].outline).toHaveLength(200);
  });

  it('imports the picked file', async () => {
    const { routeImport } = await setUp({ pickFile: async () => TRACK_FILE });
    expect((await routeImport.importPickedFile()).outcome).toBe('imported');
  });

  it('reports nothing when the picker is closed', async () => {
    const { routeImport } = await setUp({ pickFile: async () => null });
    await routeImport.importPickedFile();
    expect(routeImport.store.getState()).toEqual({ progress: null, result: null });
  });
});

describe('the same file twice', () => {
  it('leads to the existing route, also after both were renamed', async () => {
    const { routes, routeImport, getStoredRoutes } = await setUp();
    const { routeId } = await routeImport.importFile(TRACK_FILE);
    routes.renameRoute(routeId, 'Mine');

    expect(await routeImport.importFile({ ...TRACK_FILE, name: 'track (1).gpx' })).toEqual({
      outcome: 'duplicate',
      routeId,
    });
    expect(getStoredRoutes()).toHaveLength(1);
  });

  it('creates one route when both imports start at once', async () => {
    const { routeImport } = await setUp();
    const results = await Promise.all([LARGE_FILE, LARGE_FILE].map(routeImport.importFile));
    expect(results.map((result) => result.outcome)).toEqual(['imported', 'duplicate']);
  });

  it.each([
    ['one point', '47.01', '47.011'],
    ['the name', 'höher', 'weiter'],
  ])('is a new route when %s differs', async (_, oldText, newText) => {
    const { routeImport } = await setUp();
    await routeImport.importFile(TRACK_FILE);
    const editedFile = createFile('track.gpx', readFixture('track.gpx').replace(oldText, newText));
    expect((await routeImport.importFile(editedFile)).outcome).toBe('imported');
  });
});

describe('bad input', () => {
  const entities = '<!DOCTYPE gpx [<!ENTITY a "aaaaaaaa"><!ENTITY b "&a;&a;&a;&a;&a;&a;">]>';

  it.each([
    ['empty', '', 'empty'],
    ['blank', ' \r\n', 'empty'],
    ['binary', Uint8Array.from({ length: 50_000 }, (_, index) => index * 37), 'unknownFormat'],
    ['KML', '<?xml version="1.0"?><kml><Document/></kml>', 'unknownFormat'],
    ['HTML', '<!doctype html><html><body>Sign in<br></body></html>', 'unknownFormat'],
    ['truncated', readFixture('course.tcx').slice(0, 900), 'damaged'],
    ['deeply nested', formatGpx('<a>'.repeat(100_000), '</a>'.repeat(100_000)), 'nestedTooDeeply'],
    ['entity-expanding', `${entities}<gpx>${formatTrack('&b;')}</gpx>`, 'declaresEntities'],
    ['one-point', formatGpx(formatTrack('A', createNorthboundPoints(1))), 'tooFewPoints'],
    ['waypoint-only', formatGpx('<wpt lat="1" lon="2"/><wpt lat="2" lon="3"/>'), 'waypointsOnly'],
  ])('refuses a file that is %s with its cause and stores nothing', async (_, content, cause) => {
    const { routeImport, getStoredRoutes, countContentRows } = await setUp();
    const result = await routeImport.importFile(createFile('bad.gpx', content));

    expect(result).toMatchObject({ outcome: 'rejected', rejection: { cause } });
    expect(getStoredRoutes()).toEqual([]);
    expect(countContentRows()).toBe(0);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const { routeImport } = await setUp();
    const file = { ...TRACK_FILE, sizeBytes: 20 * BYTES_PER_MB + 1, readBytes: vi.fn() };
    expect((await routeImport.importFile(file)).rejection).toEqual({ cause: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('accepts a size of exactly 20 MB', async () => {
    const { routeImport } = await setUp();
    const result = await routeImport.importFile({ ...TRACK_FILE, sizeBytes: 20 * BYTES_PER_MB });
    expect(result.outcome).toBe('imported');
  });

  it('refuses a file over 20 MB whose reported size is wrong', async () => {
    const { routeImport } = await setUp();
    const file = { ...createFile('a.gpx', new Uint8Array(20 * BYTES_PER_MB + 1)), sizeBytes: 0 };
    expect((await routeImport.importFile(file)).rejection).toEqual({ cause: 'tooLarge' });
  });

  it('says so when a file from another app cannot be opened', async () => {
    const { routeImport } = await setUp({ openFile: () => Promise.reject(new Error('EACCES')) });
    await routeImport.importUri('content://mail/42');
    expect(routeImport.store.getState().result.rejection).toEqual({ cause: 'unreadable' });
  });

  it('leaves no half of a route when saving fails', async () => {
    const { database, routeImport, getStoredRoutes } = await setUp();
    database.run(
      sql`CREATE TRIGGER fail BEFORE INSERT ON route_contents BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );
    expect((await routeImport.importFile(TRACK_FILE)).rejection).toEqual({ cause: 'saveFailed' });
    expect(getStoredRoutes()).toEqual([]);
  });
});

describe('a long import', () => {
  it('reports rising progress', async () => {
    const { routeImport } = await setUp();
    const fractions = [];
    routeImport.store.subscribe(({ progress }) => progress && fractions.push(progress.fraction));
    await routeImport.importFile(LARGE_FILE);

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeGreaterThan(0.9);
  });

  it('lets timers run meanwhile', async () => {
    const { routeImport } = await setUp();
    const handleTick = vi.fn();
    const timerId = setInterval(handleTick, 0);
    await routeImport.importFile(LARGE_FILE);
    clearInterval(timerId);
    expect(handleTick.mock.calls.length).toBeGreaterThan(10);
  });

  it('stores nothing when it is cancelled halfway', async () => {
    const { routeImport, getStoredRoutes } = await setUp();
    routeImport.store.subscribe(
      ({ progress }) => progress?.fraction > 0.5 && routeImport.cancelImport(),
    );
    expect(await routeImport.importFile(LARGE_FILE)).toEqual({ outcome: 'cancelled' });
    expect(getStoredRoutes()).toEqual([]);
  });

  it('is cancelled while a download that never ends is being read', async () => {
    const { routeImport } = await setUp();
    const readBytes = () => new Promise(() => setTimeout(routeImport.cancelImport));
    expect(await routeImport.importFile({ ...TRACK_FILE, readBytes })).toEqual({
      outcome: 'cancelled',
    });
  });
});

describe('stored routes', () => {
  it('are listed newest first', async () => {
    const { routeImport, getStoredRoutes } = await setUp();
    await routeImport.importFile(createFile('b.gpx', formatGpx(formatTrack('First'))));
    await routeImport.importFile(createFile('a.gpx', formatGpx(formatTrack('Second'))));
    expect(getStoredRoutes().map((route) => route.name)).toEqual(['Second', 'First']);
  });

  it('are read where Buffer does not exist', async () => {
    const { routes, routeImport } = await setUp();
    const { routeId } = await routeImport.importFile(TRACK_FILE);
    vi.stubGlobal('Buffer', undefined);
    const { segments } = routes.getRoute(routeId);
    vi.unstubAllGlobals();
    expect(segments[0][0]).toEqual({ lat: 47, lon: 11, ele: 1000 });
  });

  it('keep a new name as typed', async () => {
    const { routes, routeImport, getStoredRoutes } = await setUp();
    const { routeId } = await routeImport.importFile(TRACK_FILE);
    routes.renameRoute(routeId, ` L'été "峠"; -- 100% `);
    expect(getStoredRoutes()[0].name).toBe(`L'été "峠"; -- 100%`);
  });

  it('refuse a blank name', async () => {
    const { routes, routeImport } = await setUp();
    const { routeId } = await routeImport.importFile(TRACK_FILE);
    expect(() => routes.renameRoute(routeId, '  ')).toThrow('name must not be blank');
  });

  it('are deleted with their points', async () => {
    const { routes, routeImport, getStoredRoutes, countContentRows } = await setUp();
    const { routeId } = await routeImport.importFile(TRACK_FILE);
    routes.deleteRoute(routeId);
    expect(getStoredRoutes()).toEqual([]);
    expect(countContentRows()).toBe(0);
  });
});
