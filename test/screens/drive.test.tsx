import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { BYTES_PER_GB } from '../../src/utils/units';
import { createTestServices, type TestApp } from '../fakes/createTestServices';
import {
  createTrackTarget,
  driveNorth,
  emitFix,
  getPosition,
  startSearchedDrive,
} from '../fakes/driving';
import { seedFootage } from '../fakes/seedFootage';
import { advanceTime, doubleTap, pressControl } from './interactions';
import { FAKE_VIEWS, renderApp, runAndRender } from './renderApp';

let app: TestApp;
beforeEach(async () => {
  app = await createTestServices();
});

async function openDrive({
  target = createTrackTarget(),
  shouldRecord = true,
  views = FAKE_VIEWS,
} = {}) {
  app.directions.failure = 'outsideRegions';
  await app.services.drive.startDrive({ target, shouldRecord });
  await driveNorth(app, { toM: 100 });
  return renderApp(app, '/drive', views);
}

function getBanner() {
  return screen.getByTestId('maneuver-banner');
}

describe('following a track while recording', () => {
  test('shows the distance to the next turn', async () => {
    await openDrive();

    expect(getBanner()).toHaveTextContent(/900 m.*Turn right/);
  });

  test('shows the time, speed, heading and position of the overlay', async () => {
    await openDrive();

    expect(screen.getByTestId('live-overlay')).toHaveTextContent(
      '14:09:06 · 72 km/hN 0°48.0009, 11.0000',
    );
  });

  test('shows the storage used against the limit', async () => {
    await openDrive();

    expect(screen.getByText('17 MB of 20 GB')).toBeOnTheScreen();
  });

  test('shows every control in landscape', async () => {
    const portrait = Dimensions.get('window');
    await openDrive();

    await runAndRender(() => Dimensions.set({ window: { ...portrait, width: 852, height: 393 } }));

    for (const name of [
      'Lock clip',
      'Stop',
      'End route',
      'Unmute microphone',
      'Mute voice guidance',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    await runAndRender(() => Dimensions.set({ window: portrait }));
  });

  test('swaps the map and the camera when the inset is pressed', async () => {
    await openDrive();

    await pressControl('Show the camera large');

    expect(screen.getByRole('button', { name: 'Show the map large' })).toBeOnTheScreen();
  });

  test('points back to the track when off route', async () => {
    await openDrive();

    await runAndRender(() => driveNorth(app, { fromM: 120, toM: 400, eastM: -200 }));

    expect(getBanner()).toHaveTextContent(/200 m.*Route is to the east.*Off route/);
  });

  test('says when the GPS signal is lost, and shows no speed', async () => {
    await openDrive();

    await advanceTime(app, 10_000);

    expect(getBanner()).toHaveTextContent(/GPS signal lost/);
    expect(screen.getByLabelText('Speed — km/h')).toBeOnTheScreen();
  });

  test('says when location access is revoked', async () => {
    await openDrive();

    app.adapters.permissionGateway.statuses.location = 'blocked';
    await runAndRender(app.services.permissions.refreshPermissions);

    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  });

  test('keeps recording after arrival', async () => {
    await openDrive({ target: createTrackTarget(400, 0) });

    await runAndRender(() => driveNorth(app, { fromM: 120, toM: 400 }));

    expect(getBanner()).toHaveTextContent(/You have arrived/);
    expect(screen.getByText('REC 0:21')).toBeOnTheScreen();
  });

  test('mutes the voice', async () => {
    await openDrive();

    await pressControl('Mute voice guidance');

    expect(app.services.settings.store.getState().voiceOn).toBe(false);
  });

  test('keeps recording with no gap when the map fails to render', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const MapView = () => {
      throw new Error('The map library failed');
    };
    await openDrive({ views: { ...FAKE_VIEWS, MapView } });

    await advanceTime(app, 200_000);

    const { tripId } = app.services.recording.store.getState();
    expect(screen.getByText('REC 3:26')).toBeOnTheScreen();
    expect(app.services.library.getTripDetail(tripId!)?.gaps).toEqual([]);
    consoleError.mockRestore();
  });
});

describe('along a searched route', () => {
  test('shows the speed limit', async () => {
    const route = await startSearchedDrive(app);

    await renderApp(app, '/drive');

    expect(
      screen.getByLabelText(`Speed limit ${route.speedLimits[0].speedLimitKmh} km/h`),
    ).toBeOnTheScreen();
  });

  test('says that it is rerouting', async () => {
    await startSearchedDrive(app);
    await renderApp(app, '/drive');
    app.directions.failure = 'hang';

    await runAndRender(() => driveNorth(app, { fromM: 0, toM: 240, eastM: -200 }));

    expect(getBanner()).toHaveTextContent(/Rerouting/);
  });
});

describe('stopping', () => {
  test('Stop recording keeps guidance running', async () => {
    await openDrive();

    await pressControl('Stop');
    await pressControl('Stop recording');

    expect(screen.queryByText(/REC/)).toBeNull();
    expect(getBanner()).toBeOnTheScreen();
  });

  test('End route keeps recording', async () => {
    await openDrive();

    await pressControl('End route');

    expect(screen.queryByTestId('maneuver-banner')).toBeNull();
    expect(screen.getByText('REC 0:06')).toBeOnTheScreen();
  });

  test('End drive opens the trip summary', async () => {
    const router = await openDrive();
    const { tripId } = app.services.recording.store.getState();

    await pressControl('Stop');
    await pressControl('End drive');

    expect(router.getPathnameWithParams()).toBe(`/trip/${tripId}?summary=1`);
  });

  test('a double tap on Record does not reach Stop', async () => {
    await renderApp(app);

    await doubleTap('Record', 'Stop');
    await advanceTime(app, 1000);

    expect(app.services.recording.store.getState().status).toBe('recording');
  });

  test('a trip without a frame says that it has no video', async () => {
    await renderApp(app);
    await pressControl('Record');

    await pressControl('Stop');

    expect(screen.getByText('No video from this drive')).toBeOnTheScreen();
  });

  test('ending a route that was not recorded returns to the Map', async () => {
    const router = await openDrive({ shouldRecord: false });

    await pressControl('End route');

    expect(router.getPathname()).toBe('/');
  });
});

describe('recording', () => {
  test('can start during guidance', async () => {
    await openDrive({ shouldRecord: false });

    await pressControl('Start recording');
    await advanceTime(app, 1000);

    expect(screen.getByText('REC 0:01')).toBeOnTheScreen();
  });

  test('continues while a destination is chosen', async () => {
    await openDrive({ target: null });

    await pressControl('Where to?');

    expect(screen.getByLabelText('Search places and addresses')).toBeOnTheScreen();
    expect(screen.getByText('REC 0:06')).toBeOnTheScreen();
  });

  test.each([
    ['serious', 'Warm · 24 fps'],
    ['critical', 'Hot · 1080p · 15 fps'],
  ] as const)('shows the badge of thermal state %s', async (thermalState, badge) => {
    await openDrive();

    await runAndRender(() => app.adapters.device.setState({ thermalState }));
    await advanceTime(app, 1000);

    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test('is labelled Cabin with the front camera', async () => {
    await openDrive();

    await pressControl('Switch to the cabin camera');

    expect(screen.getByText('Cabin')).toBeOnTheScreen();
    expect(app.adapters.recorder.openClip?.options.camera).toBe('front');
  });

  test('shows the microphone as on once audio is recorded', async () => {
    await openDrive();

    await pressControl('Unmute microphone');
    await advanceTime(app, 1000);

    expect(screen.getByText('Mic on')).toBeOnTheScreen();
  });

  test('confirms a lock for a few seconds', async () => {
    await openDrive();

    await pressControl('Lock clip');
    expect(screen.getByText('Clip locked')).toBeOnTheScreen();
    await advanceTime(app, 6000);

    expect(screen.queryByText('Clip locked')).toBeNull();
  });

  test('announces a notice to screen readers', async () => {
    await openDrive();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressControl('Lock clip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Clip locked');
  });

  test('reports an impact', async () => {
    await openDrive();

    await runAndRender(() => {
      emitFix(app, getPosition(120));
      for (const x of [0, 0, 5, 5, 5, 5]) app.adapters.accelerometer.emit({ x, y: 1, z: 0 });
    });

    expect(screen.getByText('Impact detected, clip locked')).toBeOnTheScreen();
  });

  test('shows no REC while interrupted', async () => {
    await openDrive();

    await runAndRender(() => app.adapters.recorder.interruptCapture('cameraInUse'));

    expect(screen.queryByText(/REC/)).toBeNull();
    expect(screen.getByText(/Another app is using the camera/)).toBeOnTheScreen();
  });

  test('says that it stopped because the phone is full', async () => {
    await openDrive();

    app.adapters.files.setFreeBytes(0.5 * BYTES_PER_GB);
    await advanceTime(app, 1000);

    expect(screen.getByText('Phone storage is almost full')).toBeOnTheScreen();
  });

  test('says on any other screen that it stopped', async () => {
    await app.services.drive.startDrive({ target: null, shouldRecord: true });
    await renderApp(app, '/routes');

    app.adapters.files.setFreeBytes(0.5 * BYTES_PER_GB);
    await advanceTime(app, 1000);

    expect(screen.getByText(/Recording stopped with less than 1 GB free/)).toBeOnTheScreen();
  });
});

describe('with locked clips that nearly fill the limit', () => {
  beforeEach(async () => {
    const clips = [{ sizeBytes: 19.3 * BYTES_PER_GB, locked: true }];
    seedFootage(app.adapters, [{ startedAt: '2027-01-01T10:00:00Z', clips }]);
    await app.services.recording.recoverFootage();
    await openDrive();
    await pressControl('Lock clip');
    await advanceTime(app, 180_000);
  });

  test('warns during the clip that exceeds the limit', () => {
    expect(screen.getByText(/Recording stops at the end of this clip/)).toBeOnTheScreen();
  });

  test('says that storage is full after the clip, while guidance continues', async () => {
    await advanceTime(app, 180_000);

    expect(screen.getByText('Storage full: unlock or delete clips')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });
});
