import { describe, expect, it, vi } from 'vitest';

import { type FootageApp, launchApp, launchRecordingApp } from './FootageApp';

function getOpenOptions(app: FootageApp) {
  return app.recorder.openClip?.options;
}

describe('starting and stopping', () => {
  it('saves a finished trip with its label, distance and top speed', async () => {
    const app = await launchApp();
    const tripId = await app.startTrip({ label: { routeId: null, destinationName: 'Harbour' } });
    await app.driveAtSpeeds([10, 10, 12, 14, 12]);

    await app.stopTrip();

    expect(app.library.getTripDetail(tripId)?.trip).toMatchObject({
      state: 'finished',
      stopReason: 'user',
      destinationName: 'Harbour',
      endedAt: '2027-01-10T14:09:05.000Z',
      distanceM: expect.closeTo(48, 1),
      topSpeedMps: 14,
    });
  });

  it('renames the open trip', async () => {
    const app = await launchRecordingApp();

    await app.recording.setTripLabel({ routeId: 'route-1', destinationName: 'Coast road' });

    expect(app.listTripRows()).toMatchObject([
      { routeId: 'route-1', destinationName: 'Coast road' },
    ]);
  });

  it('opens one trip when the phone and the car both start', async () => {
    const app = await launchApp();

    const refusals = await Promise.all([
      app.recording.startRecording(),
      app.recording.startRecording(),
    ]);

    expect(refusals).toEqual([null, null]);
    expect(app.listTripRows()).toHaveLength(1);
  });

  it('opens a new trip when Record is pressed while the last one is stopping', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(5);

    void app.recording.stopRecording();
    await app.startTrip();

    expect(app.listTripRows()).toMatchObject([{ state: 'finished' }, { state: 'recording' }]);
  });

  it('leaves no trip behind when stopped before the first frame', async () => {
    const app = await launchRecordingApp();

    await app.stopTrip();

    expect([...app.listTripRows(), ...app.listVideoPaths()]).toEqual([]);
  });

  it('is refused without the camera permission', async () => {
    const app = await launchApp();
    app.permissionGateway.statuses.camera = 'blocked';
    await app.permissions.refreshPermissions();

    expect(await app.recording.startRecording()).toEqual({ reason: 'cameraDenied' });
  });

  it('shows no permission prompt while the app is not visible', async () => {
    const app = await launchApp();
    app.permissionGateway.statuses.camera = 'undetermined';
    await app.permissions.refreshPermissions();
    app.device.setState({ isForeground: false });

    expect(await app.recording.startRecording()).toEqual({ reason: 'cameraDenied' });
    expect(app.permissionGateway.requestedNames).toEqual([]);
  });

  it('is refused when the OS requires the app to be visible', async () => {
    const app = await launchApp();
    app.recorder.isStartAllowed = false;

    expect(await app.recording.startRecording()).toEqual({ reason: 'appNotVisible' });
  });

  it('applies changed settings from the next clip', async () => {
    const app = await launchRecordingApp();

    await app.settings.updateSettings({ resolution: '720p', overlayOn: false, clipLengthMin: 3 });
    await app.advanceSeconds(59);
    expect(getOpenOptions(app)).toMatchObject({ resolution: '1080p', isOverlayEnabled: true });

    await app.advanceSeconds(181);
    expect(getOpenOptions(app)).toMatchObject({ resolution: '720p', isOverlayEnabled: false });
    expect(app.listClipRows().map((clip) => clip.durationS)).toEqual([60, 180, 0]);
  });
});

describe('thermal throttling', () => {
  it('shows the badge at serious, records the next clip at 24 fps, and restores 60 after 60 s', async () => {
    const app = await launchRecordingApp({ fps: 60 });
    app.recorder.supportsLiveFrameRate = false;

    app.device.setState({ thermalState: 'serious' });
    await app.advanceSeconds(59);
    expect(app.state).toMatchObject({ throttle: 'serious', fps: 60 });

    await app.advanceSeconds(1);
    expect(getOpenOptions(app)?.fps).toBe(24);

    app.device.setState({ thermalState: 'nominal' });
    await app.advanceSeconds(60);
    expect(app.state).toMatchObject({ throttle: 'none', fps: 60 });
    expect(app.listClipRows().map((clip) => clip.fpsMinUsed)).toEqual([60, 24, 60]);
  });

  it('changes the rate within the clip where the recorder can', async () => {
    const app = await launchRecordingApp({ fps: 60, clipLengthMin: 3 });
    app.device.setState({ thermalState: 'serious' });
    await app.advanceSeconds(1);
    app.device.setState({ thermalState: 'fair' });
    await app.advanceSeconds(59);
    expect(app.recorder.openClip?.fps).toBe(24);

    await app.advanceSeconds(1);

    expect(app.recorder.openClip?.fps).toBe(60);
    expect(app.listClipRows()).toMatchObject([{ fpsChosen: 60, fpsMinUsed: 24 }]);
  });

  it('starts a 15 fps clip one resolution lower at once when critical', async () => {
    const app = await launchRecordingApp({ resolution: '4K' });
    await app.advanceSeconds(10);

    app.device.setState({ thermalState: 'critical' });
    await app.advanceSeconds(10);

    expect(app.listClipRows()).toMatchObject([
      { resolution: '4K', durationS: 10 },
      { resolution: '1080p', fpsMinUsed: 15 },
    ]);
  });
});

describe('switching the camera', () => {
  it('starts a front clip at the highest format that the front camera has', async () => {
    const app = await launchRecordingApp({ resolution: '4K', fps: 60 });
    await app.advanceSeconds(10);

    await app.recording.switchCamera();

    expect(app.state).toMatchObject({ camera: 'front', resolution: '1080p', fps: 30 });
    expect(app.listClipRows().map((clip) => clip.camera)).toEqual(['rear', 'front']);
  });

  it('lasts for one trip', async () => {
    const app = await launchRecordingApp();
    await app.recording.switchCamera();
    await app.stopTrip();

    await app.startTrip();

    expect(getOpenOptions(app)?.camera).toBe('rear');
  });

  it('returns to the working camera at once when the other fails', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    vi.spyOn(app.recorder, 'startClip').mockRejectedValueOnce(new Error('Camera in use'));

    await app.recording.switchCamera();
    await app.advanceSeconds(1);

    expect(app.state).toMatchObject({
      status: 'recording',
      camera: 'rear',
      notice: { kind: 'cameraUnavailable' },
    });
  });

  it('changes nothing on a phone with one camera', async () => {
    const app = await launchApp();
    delete app.recorder.capabilities.front;
    await app.startTrip();

    await app.recording.switchCamera();

    expect(app.state.notice?.kind).toBe('cameraUnavailable');
    expect(app.listClipRows()).toMatchObject([{ camera: 'rear', state: 'recording' }]);
  });
});

describe('rotating the phone', () => {
  it('starts an upright clip once the rotation has been held for 3 s', async () => {
    const app = await launchRecordingApp();

    app.device.setState({ orientation: 'landscapeLeft' });
    await app.advanceSeconds(2);
    expect(getOpenOptions(app)?.orientation).toBe('portrait');

    await app.advanceSeconds(1);
    expect(getOpenOptions(app)?.orientation).toBe('landscapeLeft');
  });

  it('ignores a brief tilt', async () => {
    const app = await launchRecordingApp();

    app.device.setState({ orientation: 'landscapeLeft' });
    await app.advanceSeconds(2);
    app.device.setState({ orientation: 'portrait' });
    await app.advanceSeconds(10);

    expect(app.listClipRows()).toHaveLength(1);
  });
});

describe('the mic button', () => {
  async function launchWithoutMicrophone(settings = {}) {
    const app = await launchApp(settings);
    app.permissionGateway.statuses.microphone = 'undetermined';
    await app.permissions.refreshPermissions();
    await app.startTrip();
    await app.advanceSeconds(5);
    return app;
  }

  it('shows no audio when the setting is on but the permission is missing', async () => {
    const app = await launchWithoutMicrophone({ audioOn: true });

    expect(app.state.isAudioOn).toBe(false);
  });

  it('asks for the permission and starts a clip with sound', async () => {
    const app = await launchWithoutMicrophone();

    await app.recording.setAudioOn(true);

    expect(app.permissionGateway.requestedNames).toEqual(['microphone']);
    expect(getOpenOptions(app)?.isAudioEnabled).toBe(true);
    expect(app.state.isAudioOn).toBe(true);
  });

  it('explains a denied permission', async () => {
    const app = await launchWithoutMicrophone();
    app.permissionGateway.promptAnswer = 'denied';

    await app.recording.setAudioOn(true);

    expect(app.state).toMatchObject({ isAudioOn: false, notice: { kind: 'microphoneDenied' } });
  });

  it('does not hold up the clip boundary while the prompt is open', async () => {
    const app = await launchWithoutMicrophone();
    vi.spyOn(app.permissionGateway, 'requestPermission').mockReturnValue(new Promise(() => {}));

    void app.recording.setAudioOn(true);
    await app.advanceSeconds(60);

    expect(app.listClipRows()).toHaveLength(2);
  });

  it('mutes the open clip and keeps the next one silent', async () => {
    const app = await launchRecordingApp({ audioOn: true });
    const setAudioMuted = vi.spyOn(app.recorder, 'setAudioMuted');

    await app.recording.setAudioOn(false);
    await app.advanceSeconds(60);

    expect(setAudioMuted).toHaveBeenCalledWith(true);
    expect(getOpenOptions(app)?.isAudioEnabled).toBe(false);
  });

  it('starts a silent clip when muting fails', async () => {
    const app = await launchRecordingApp({ audioOn: true });
    vi.spyOn(app.recorder, 'setAudioMuted').mockRejectedValue(new Error('Audio session failed'));

    await app.recording.setAudioOn(false);

    expect(getOpenOptions(app)?.isAudioEnabled).toBe(false);
  });
});
