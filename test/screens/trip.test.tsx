import { screen } from 'expo-router/testing-library';

import type { TripSeed } from '../fakes/seedFootage';
import { createAppWithTrips } from './footageScreens';
import { pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';

const IMPACT_CLIP = { events: [{ kind: 'impact' as const, offsetS: 2 }] };

async function openSummary(seed: Partial<TripSeed>) {
  const app = await createAppWithTrips(seed);
  return { ...app, router: await renderApp(app, `/trip/${app.tripId}?summary=1`) };
}

describe('Trip summary', () => {
  test('shows the figures of a finished trip', async () => {
    await openSummary({ destinationName: 'Ordino', clips: [{}, {}] });
    expect(screen.getByText('To Ordino')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 1.8 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recorded 2 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Top speed 54 km/h')).toBeOnTheScreen();
    expect(screen.getByText(/^2 clips · .* · No gaps$/)).toBeOnTheScreen();
  });

  test('closes with Done', async () => {
    const { router } = await openSummary({});
    await pressControl('Done');
    expect(router.getPathname()).toBe('/');
  });

  test('lists the gaps of an interrupted trip', async () => {
    await openSummary({ state: 'interrupted', clips: [{}, { gapBeforeS: 45 }] });
    expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
    expect(screen.getByText('Gap at 14:10')).toBeOnTheScreen();
    expect(screen.getByText('Nothing was recorded for 45 s')).toBeOnTheScreen();
  });

  test('has no map, distance or export without location', async () => {
    await openSummary({ getFix: null });
    expect(screen.getByText('No location for this trip')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance —')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Export track as GPX')).toBeNull();
  });

  test('leads to Library after a stop by storage', async () => {
    const { router } = await openSummary({ stopReason: 'storageFull' });
    expect(screen.getByText('Storage full: unlock or delete clips')).toBeOnTheScreen();
    await pressControl('Open Library');
    expect(router.getPathname()).toBe('/library');
  });

  test('opens an early event at the start of its clip', async () => {
    const { router, clipIds } = await openSummary({ clips: [IMPACT_CLIP] });
    await pressControl('Impact at 14:09, Not locked, so it may be removed');
    expect(router.getPathnameWithParams()).toBe(`/clip/${clipIds[0]}?offsetS=0`);
  });

  test('says when the clip of an event is gone', async () => {
    const { services, clipIds } = await openSummary({ clips: [IMPACT_CLIP, {}] });
    await runAndRender(() => services.library.deleteClips([clipIds[0]]));
    expect(screen.getByText('Its clip is no longer on this phone')).toBeOnTheScreen();
  });

  test('locks every clip of the trip', async () => {
    const { services, clipIds } = await openSummary({ clips: [{ locked: true }, {}] });
    await pressControl('Lock trip');
    expect(clipIds.map((id) => services.library.getClip(id)?.locked)).toEqual([true, true]);
  });

  test('exports the track as GPX', async () => {
    const { adapters } = await openSummary({});
    await pressControl('Export track as GPX');
    expect(adapters.outputs.sharedFiles[0].fileName).toBe('Wayreel 2027-01-10 14.09.00.gpx');
  });
});

describe('Trip detail', () => {
  test('returns to Library after the trip is deleted', async () => {
    await renderApp(await createAppWithTrips({}), '/library');
    await pressControl(/^Afternoon drive/);
    await pressControl('Delete trip');
    await pressControl('Delete');
    expect(screen.getByText('No drives recorded yet.')).toBeOnTheScreen();
  });

  test('leads to Library when the trip does not exist', async () => {
    const router = await renderApp(await createAppWithTrips(), '/trip/unknown');
    await pressControl('Open Library');
    expect(router.getPathname()).toBe('/library');
  });
});
