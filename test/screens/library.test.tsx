import { fireEvent, screen } from 'expo-router/testing-library';

import { createAppWithTrips, getLocalTime, startRecording } from './footageScreens';
import { pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';

const BRAKING_CLIP = { locked: true, events: [{ kind: 'hardBraking' as const, offsetS: 32 }] };

describe('Library', () => {
  test('starts a recording from the empty state', async () => {
    const app = await createAppWithTrips();
    await renderApp(app, '/library');
    expect(screen.getByText('No drives recorded yet.')).toBeOnTheScreen();
    await pressControl('Record a drive');
    expect(app.services.drive.store.getState().isActive).toBe(true);
  });

  test('lists trips under one heading for each day, newest first', async () => {
    const app = await createAppWithTrips(
      { startedAt: getLocalTime(9, 19), destinationName: '東京タワー' },
      { startedAt: getLocalTime(10, 8) },
      { destinationName: 'Coast loop', routeId: 'route-1' },
    );
    await renderApp(app, '/library');
    const texts = screen.getAllByText(/^(Today|Yesterday|Coast loop|Morning drive|To 東京タワー)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      'Coast loop',
      'Morning drive',
      'Yesterday',
      'To 東京タワー',
    ]);
  });

  test('shows distances in the chosen units', async () => {
    const app = await createAppWithTrips({ clips: [{}, {}] });
    await app.services.settings.updateSettings({ units: 'mph' });
    await renderApp(app, '/library');
    expect(screen.getByText('14:09 – 14:11 · 1.1 mi · 2 clips')).toBeOnTheScreen();
  });

  test('shows only locked clips under the Locked filter', async () => {
    await renderApp(await createAppWithTrips({ clips: [{}, { locked: true }] }), '/library');
    await pressControl('Locked');
    expect(screen.getByLabelText(/^Clip at/).props['accessibilityLabel']).toMatch(/14:10.*Locked/);
  });

  test('leads back to all trips when nothing is locked', async () => {
    await renderApp(await createAppWithTrips({}), '/library');
    await pressControl('Locked');
    await pressControl('Show all trips');
    expect(screen.getByText('Afternoon drive')).toBeOnTheScreen();
  });

  test('marks the live clip', async () => {
    const app = await createAppWithTrips();
    await startRecording(app);
    await renderApp(app, '/library');
    expect(screen.getByLabelText(/^Clip at .* Recording now/)).toBeOnTheScreen();
  });

  test('leaves the live clip out of a selection', async () => {
    const app = await createAppWithTrips();
    await startRecording(app);
    await renderApp(app, '/library');
    await pressControl('Select');
    await pressControl(/^Select all clips/);
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  test('marks a recovered clip', async () => {
    await renderApp(await createAppWithTrips({ clips: [{ recovery: 'recovered' }] }), '/library');
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  test('mounts only the first clips of a 12-hour trip', async () => {
    const app = await createAppWithTrips({
      clips: Array(720).fill({ sizeBytes: 1 }),
      getFix: null,
    });
    await renderApp(app, '/library');
    expect(screen.getAllByLabelText(/^Clip at/).length).toBeLessThan(20);
  });

  test('opens an event five seconds before its moment', async () => {
    const app = await createAppWithTrips({ clips: [{}, BRAKING_CLIP] });
    const router = await renderApp(app, '/library');
    await pressControl('Hard braking at 14:10');
    expect(router.getPathnameWithParams()).toBe(`/clip/${app.clipIds[1]}?offsetS=27`);
  });

  test('opens one player on a double tap', async () => {
    const router = await renderApp(await createAppWithTrips({}), '/library');
    const thumbnail = screen.getByLabelText(/^Clip at/);
    await runAndRender(() => [fireEvent.press(thumbnail), fireEvent.press(thumbnail)]);
    await pressControl('Back');
    expect(router.getPathname()).toBe('/library');
  });

  test('locks the clips selected after a long press', async () => {
    const app = await createAppWithTrips({ clips: [{}, {}, {}] });
    await renderApp(app, '/library');
    fireEvent(screen.getByLabelText(/^Clip at 14:09/), 'longPress');
    await pressControl(/^Clip at 14:11/);
    await pressControl('Lock');
    const locks = app.clipIds.map((id) => app.services.library.getClip(id)?.locked);
    expect(locks).toEqual([true, false, true]);
  });

  test('deletes the selected clips after a confirmation that counts the locked ones', async () => {
    await renderApp(await createAppWithTrips({ clips: [{}, { locked: true }] }), '/library');
    await pressControl('Select');
    await pressControl(/^Select all clips/);
    await pressControl('Delete');
    expect(screen.getByText('Includes 1 locked')).toBeOnTheScreen();
    await pressControl('Delete');
    expect(screen.getByText('No drives recorded yet.')).toBeOnTheScreen();
  });

  test('keeps the selection when locking fails', async () => {
    const app = await createAppWithTrips({});
    jest.spyOn(app.services.library, 'setClipsLocked').mockRejectedValue(new Error('disk full'));
    await renderApp(app, '/library');
    fireEvent(screen.getByLabelText(/^Clip at/), 'longPress');
    await pressControl('Lock');
    expect(screen.getByText("Couldn't lock. Try again.")).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});
