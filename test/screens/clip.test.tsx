import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { TripSeed } from '../fakes/seedFootage';
import type { FakeVideoPlayer } from './fakeExpoVideo';
import { createAppWithTrips, startRecording } from './footageScreens';
import { advanceTime, doubleTap, pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';
import { BYTES_PER_GB } from '../../src/utils/units';

const TWO_CLIPS = { clips: [{}, {}] };

function getPlayer(): FakeVideoPlayer {
  return screen.getByTestId('video').props.player;
}

function loadVideo() {
  act(() => getPlayer().setStatus('readyToPlay'));
}

async function openClip(seed: Partial<TripSeed> = {}, query = '') {
  const app = await createAppWithTrips(seed);
  const router = await renderApp(app, `/clip/${app.clipIds[0]}${query}`);
  return { ...app, router };
}

async function playClip(seed?: Partial<TripSeed>, query?: string) {
  const app = await openClip(seed, query);
  loadVideo();
  return app;
}

function setLayout(element: Parameters<typeof fireEvent>[0], width: number) {
  const nativeEvent = { layout: { width, height: 200 } };
  return runAndRender(() => fireEvent(element, 'layout', { nativeEvent }));
}

describe('playback', () => {
  test('shows a spinner and disables Play while loading', async () => {
    await openClip();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByLabelText('Play')).toBeDisabled();
  });

  test('plays from the offset in the link once loaded', async () => {
    await playClip({}, '?offsetS=27');
    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 27 });
  });

  test('stays paused when the player becomes ready again after a seek', async () => {
    await playClip();
    await pressControl('Pause');
    await pressControl('Forward 5 seconds');
    loadVideo();
    expect(getPlayer()).toMatchObject({ playing: false, currentTime: 5 });
  });

  test('keeps the figures and the map marker in step with the video', async () => {
    const getFix = (second: number) => ({
      lat: 48 + second / 1000,
      lon: 11,
      speedMps: second,
      headingDeg: 42,
      accuracyM: 5,
    });
    await playClip({ getFix });
    await setLayout(screen.getByTestId('app-map'), 300);
    act(() => getPlayer().advanceTo(20.5));
    expect(screen.getByLabelText('Speed 72 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heading NE 42°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time 14:09 20')).toBeOnTheScreen();
    expect(screen.getByTestId('map').props.markers).toMatchObject([{ lat: 48.02, lon: 11 }]);
  });

  test('seeks to where the scrubber is dragged, and plays on', async () => {
    await playClip();
    await setLayout(screen.getByRole('adjustable'), 300);
    await runAndRender(() =>
      fireGestureHandler(getByGestureTestId('scrubber'), [
        { state: State.BEGAN, x: 30 },
        { state: State.ACTIVE, x: 100 },
        { x: 225 },
        { state: State.END, x: 225 },
      ]),
    );
    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 45 });
  });

  test('lets a screen reader adjust the scrubber', async () => {
    await playClip({}, '?offsetS=10');
    const nativeEvent = { actionName: 'decrement' };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:08 of 1:00' });
  });

  test('marks and names an event on the scrubber', async () => {
    await playClip({ clips: [{ events: [{ kind: 'impact', offsetS: 32 }] }] });
    expect(screen.getByTestId('event-mark')).toBeOnTheScreen();
    expect(screen.getByText('Impact · 0:32')).toBeOnTheScreen();
  });

  test('continues with the next clip at the same slow-motion rate', async () => {
    await playClip(TWO_CLIPS);
    await pressControl('Playback speed 1×');
    await runAndRender(() => getPlayer().playToEnd());
    loadVideo();
    expect(screen.getByText(/^Clip 2 of 2/)).toBeOnTheScreen();
    expect(getPlayer()).toMatchObject({ playing: true, playbackRate: 0.5, currentTime: 0 });
  });

  test('stays on a paused clip that is moved to its end', async () => {
    await playClip(TWO_CLIPS);
    await pressControl('Pause');
    await runAndRender(() => getPlayer().playToEnd());
    expect(screen.getByText(/^Clip 1 of 2/)).toBeOnTheScreen();
  });

  test('replays the last clip from its start', async () => {
    await playClip({}, '?offsetS=50');
    await runAndRender(() => getPlayer().playToEnd());
    await pressControl('Play');
    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 0 });
  });

  test('keeps the same player in full screen', async () => {
    await playClip();
    const player = getPlayer();
    await pressControl('Full screen');
    expect(screen.queryByLabelText('Share')).toBeNull();
    await pressControl('Exit full screen');
    expect(getPlayer()).toBe(player);
  });

  test('keeps the open clip when the oldest footage is pruned', async () => {
    const clips = Array(3).fill({ sizeBytes: 2 * BYTES_PER_GB });
    const { services, clipIds } = await playClip({ clips });
    await runAndRender(() => services.storage.setStorageLimit(5));
    expect(services.library.getClip(clipIds[0])).not.toBeNull();
  });
});

describe('problems', () => {
  test('says when a clip has no telemetry', async () => {
    await playClip({ getFix: null });
    expect(screen.getByText('No GPS data in this clip')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed —')).toBeOnTheScreen();
  });

  test('offers Delete but not Share for a missing file', async () => {
    const app = await createAppWithTrips({});
    app.adapters.files.deleteFile(app.services.library.getClip(app.clipIds[0])!.fileUri);
    await renderApp(app, `/clip/${app.clipIds[0]}`);
    expect(screen.getByText('The video file is missing')).toBeOnTheScreen();
    expect(screen.getByLabelText('Share')).toBeDisabled();
    expect(screen.getByLabelText('Delete')).toBeEnabled();
  });

  test('moves on from a video that fails to load', async () => {
    await openClip(TWO_CLIPS);
    act(() => getPlayer().setStatus('error'));
    expect(screen.getByText("This video can't be played")).toBeOnTheScreen();
    await pressControl('Next clip');
    loadVideo();
    expect(getPlayer().playing).toBe(true);
  });

  test('creates no player on iOS until the microphone is off', async () => {
    const app = await createAppWithTrips({});
    await app.services.settings.updateSettings({ audioOn: true });
    await startRecording(app);
    await renderApp(app, `/clip/${app.clipIds[0]}`);
    expect(screen.queryByTestId('video')).toBeNull();
    await pressControl('Turn mic off and play');
    await advanceTime(app, 1000);
    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });

  test('shows the live clip once it is saved', async () => {
    const app = await createAppWithTrips();
    await startRecording(app);
    await renderApp(app, `/clip/${app.services.recording.store.getState().liveClipId}`);
    expect(screen.getByText('This clip is still recording')).toBeOnTheScreen();
    await advanceTime(app, 181_000);
    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('shares the original file once on a double tap', async () => {
    const { adapters } = await playClip();
    const button = screen.getByLabelText('Share');
    await runAndRender(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(adapters.outputs.sharedFiles).toMatchObject([
      { fileName: 'Wayreel 2027-01-10 14.09.00.mp4' },
    ]);
  });

  test('shows a failed share', async () => {
    const { adapters } = await playClip();
    jest.spyOn(adapters.fileExporter, 'shareFile').mockRejectedValue(new Error('no share sheet'));
    await pressControl('Share');
    expect(screen.getByText("Couldn't share this clip. Try again.")).toBeOnTheScreen();
  });

  test('confirms a save to Photos', async () => {
    const { adapters } = await playClip();
    await pressControl('Save to Photos');
    expect(adapters.outputs.savedVideoPaths).toHaveLength(1);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });

  test('leads to the system settings when Photos is denied', async () => {
    const { adapters, services } = await playClip();
    adapters.permissionGateway.statuses.photos = 'blocked';
    await runAndRender(services.permissions.refreshPermissions);
    await pressControl('Save to Photos');
    await pressControl('Open phone settings');
    expect(adapters.permissionGateway.settingsOpenCount).toBe(1);
  });

  test('leaves the clip locked after a double tap on Lock', async () => {
    const { services, clipIds } = await playClip();
    await doubleTap('Lock', 'Unlock');
    expect(services.library.getClip(clipIds[0])?.locked).toBe(true);
  });

  test('skips twice on a double tap', async () => {
    await playClip();
    await doubleTap('Forward 5 seconds');
    expect(getPlayer().currentTime).toBe(10);
  });

  test('unlocks a locked clip', async () => {
    const { services, clipIds } = await playClip({ clips: [{ locked: true }] });
    await pressControl('Unlock');
    expect(services.library.getClip(clipIds[0])?.locked).toBe(false);
  });

  test('pauses while it asks to delete', async () => {
    await playClip(TWO_CLIPS);
    await pressControl('Delete');
    expect(screen.getByText('Delete this clip?')).toBeOnTheScreen();
    expect(getPlayer().playing).toBe(false);
  });

  test('returns to Library after deleting the only clip of a trip', async () => {
    const { router, services } = await playClip();
    await pressControl('Delete');
    await pressControl('Delete');
    expect(router.getPathname()).toBe('/library');
    expect(services.storage.store.getState().usedBytes).toBe(0);
  });

  test('shows a failed deletion', async () => {
    const { services } = await playClip();
    jest.spyOn(services.library, 'deleteClips').mockRejectedValue(new Error('database locked'));
    await pressControl('Delete');
    await pressControl('Delete');
    expect(screen.getByText("Couldn't delete. Try again.")).toBeOnTheScreen();
  });
});
