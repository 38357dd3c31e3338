import { describe, expect, it, vi } from 'vitest';

import { strings } from '../../../src/i18n';
import { flushPromises } from '../../fakes/FakeClock';
import { listClipGapsMs } from './clipGaps';
import { launchApp, launchRecordingApp } from './FootageApp';

const { spoken } = strings.recording;
const NEVER_SETTLES = new Promise<never>(() => {});

describe('a failing recorder', () => {
  it('keeps the clip that starts after a camera switch of 7 s', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    app.recorder.startDelayMs = 7000;

    void app.recording.switchCamera();
    await app.advanceSeconds(12);

    expect(app.state).toMatchObject({ status: 'recording', camera: 'front', recordedS: 15 });
  });

  it('keeps the open clip and resumes when a failed boundary closes it', async () => {
    const app = await launchRecordingApp();
    app.recorder.startDelayMs = 500;
    await app.advanceSeconds(60);

    app.recorder.isStalled = true;
    await app.advanceSeconds(1);
    app.recorder.isStalled = false;
    await app.advanceSeconds(5);

    expect(app.listClipRows()).toMatchObject([
      { state: 'saved', durationS: 60, recovery: null },
      { state: 'recording' },
    ]);
  });

  it('resumes by itself after a failed write and keeps the partial clip', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(20);

    app.recorder.failWrite();
    await app.advanceSeconds(2);

    expect(app.listClipRows()).toMatchObject([
      { state: 'saved', recovery: 'recovered', durationS: 20 },
      { state: 'recording' },
    ]);
  });

  it('is announced once and leaves no empty clips while it keeps stalling', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);

    app.recorder.isStalled = true;
    await app.advanceSeconds(120);
    await app.stopTrip();

    expect(app.spokenAlerts).toEqual([spoken.interrupted]);
    expect(app.listClipRows()).toMatchObject([{ durationS: 10 }]);
  });

  it('does not show REC during retries that deliver no frame', async () => {
    const app = await launchRecordingApp();
    app.recorder.isStalled = true;
    await app.advanceSeconds(5);
    const statuses = new Set();
    app.recording.store.subscribe(({ status }) => statuses.add(status));

    await app.advanceSeconds(60);

    expect([...statuses]).toEqual(['interrupted']);
  });

  it('is an interruption when it sends no events at all', async () => {
    const app = await launchRecordingApp();
    vi.spyOn(app.recorder, 'emit').mockImplementation(() => {});

    await app.advanceSeconds(5);

    expect(app.state.status).toBe('interrupted');
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('No camera'))],
    ['never settles', () => NEVER_SETTLES],
  ])('refuses the trip and leaves no rows when startClip %s', async (_name, startClip) => {
    const app = await launchApp();
    vi.spyOn(app.recorder, 'startClip').mockImplementation(startClip);

    const refusal = app.recording.startRecording();
    await app.advanceSeconds(40);

    expect(await refusal).toEqual({ reason: 'recorderFailed' });
    expect(app.state).toMatchObject({ status: 'idle', lastStop: null });
    expect([...app.listClipRows(), ...app.listTripRows()]).toEqual([]);
  });

  it('keeps the previous clip and resumes when a boundary never settles', async () => {
    const app = await launchRecordingApp();
    vi.spyOn(app.recorder, 'startClip').mockReturnValueOnce(NEVER_SETTLES);

    await app.advanceSeconds(100);

    expect(app.listClipRows()).toMatchObject([{ durationS: 70 }, { state: 'recording' }]);
    expect(app.state.status).toBe('recording');
  });

  it('locks at once while a recorder call is pending', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    vi.spyOn(app.recorder, 'startClip').mockReturnValue(NEVER_SETTLES);
    void app.recording.switchCamera();
    await flushPromises();

    await app.recording.lockRecentFootage();

    expect(app.listClipRows()[0].locked).toBe(true);
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('Busy'))],
    ['never settles', () => NEVER_SETTLES],
  ])('releases the camera and saves the clip when stopRecording %s', async (_name, stop) => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    vi.spyOn(app.recorder, 'stopRecording').mockImplementationOnce(stop);

    void app.recording.stopRecording();
    await app.advanceSeconds(15);

    expect(app.state.status).toBe('idle');
    expect(app.recorder.openClip).toBeNull();
    expect(app.listClipRows()).toMatchObject([{ state: 'saved', isFinalized: true }]);
  });

  it('keeps rotating clips while thumbnails and notifications never settle', async () => {
    const app = await launchRecordingApp();
    vi.spyOn(app.recorder, 'probeClip').mockReturnValue(NEVER_SETTLES);
    vi.spyOn(app.notifier, 'showNotification').mockReturnValue(NEVER_SETTLES);

    app.device.setState({ batteryLevel: 0.03, isCharging: false });
    await app.advanceSeconds(190);

    expect(listClipGapsMs(app.listClipRows())).toEqual([0, 0, 0]);
  });
});

describe('a failing database', () => {
  function failDatabaseWrites(app) {
    app.process.beforeWrite = (description) => {
      if (!description.startsWith('writeFile')) throw new Error('database or disk is full');
    };
  }

  it('lets the current clip run on until a row can be stored', async () => {
    const app = await launchRecordingApp();
    failDatabaseWrites(app);
    await app.driveSeconds(80);
    expect(app.state).toMatchObject({ status: 'recording', recordedS: 80 });

    app.process.beforeWrite = () => {};
    await app.advanceSeconds(1);

    expect(app.listClipRows()).toMatchObject([{ durationS: 81 }, { state: 'recording' }]);
  });

  it('tells the driver that a lock has failed', async () => {
    const app = await launchRecordingApp();
    failDatabaseWrites(app);

    await app.recording.lockRecentFootage();

    expect(app.state).toMatchObject({ notice: { kind: 'lockFailed' }, isLiveClipLocked: false });
  });

  it('does not report a stored lock as failed when only the checkpoint fails', async () => {
    const app = await launchRecordingApp();
    app.process.beforeWrite = (description) => {
      if (description.includes('wal_checkpoint')) throw new Error('database or disk is full');
    };

    await app.recording.lockRecentFootage();

    expect(app.state).toMatchObject({ notice: { kind: 'clipLocked' }, isLiveClipLocked: true });
  });

  it('saves the clip of a failed stop when the next trip starts', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    failDatabaseWrites(app);
    await app.stopTrip();
    app.process.beforeWrite = () => {};

    await app.startTrip();

    expect(app.listClipRows()).toMatchObject([{ state: 'saved' }, { state: 'recording' }]);
    expect(app.listTripRows()).toMatchObject([{ state: 'interrupted' }, { state: 'recording' }]);
  });

  it('still stops the camera, and the next launch saves the clip', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    failDatabaseWrites(app);

    await app.stopTrip();

    expect(app.recorder.openClip).toBeNull();
    expect((await app.relaunch()).listClipRows()).toMatchObject([
      { state: 'saved', durationS: 10 },
    ]);
  });
});
