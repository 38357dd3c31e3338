import { describe, expect, it, vi } from 'vitest';

import { strings } from '../../../src/i18n';
import { flushPromises } from '../../fakes/FakeClock';
import { listClipGapsMs } from './clipGaps';
import { launchApp, launchRecordingApp } from './FootageApp';

const { interruptions, spoken } = strings.recording;

describe('in the background', () => {
  it('records continuous clips for 5 minutes with JS timers stopped', async () => {
    const app = await launchRecordingApp();
    app.device.setState({ isForeground: false });
    app.areTimersRunning = false;

    await app.advanceSeconds(300);
    app.device.setState({ isForeground: true });
    await app.stopTrip();

    expect(app.listClipRows().map((clip) => clip.durationS)).toEqual([60, 60, 60, 60, 60]);
    expect(listClipGapsMs(app.listClipRows())).toEqual([0, 0, 0, 0]);
  });

  it('notices a stalled camera with JS timers stopped', async () => {
    const app = await launchRecordingApp();
    app.areTimersRunning = false;
    app.recorder.isStalled = true;

    await app.advanceSeconds(5);

    expect(app.state.status).toBe('interrupted');
  });

  it('waits for the app to return when the OS forbids the camera', async () => {
    const app = await launchRecordingApp();
    const startClip = vi.spyOn(app.recorder, 'startClip');
    app.device.setState({ isForeground: false });
    app.recorder.isStartAllowed = false;
    app.recorder.emit({ type: 'recordingInterrupted', reason: 'background' });
    await app.advanceSeconds(100);
    expect(startClip).not.toHaveBeenCalled();

    app.recorder.isStartAllowed = true;
    app.device.setState({ isForeground: true });
    await flushPromises();

    expect(app.state.status).toBe('recording');
  });

  it('locks and stops from the buttons of the notification', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(5);

    app.recorder.emit({ type: 'notificationAction', action: 'lock' });
    app.recorder.emit({ type: 'notificationAction', action: 'stop' });
    await flushPromises();

    expect(app.listClipRows()).toMatchObject([{ state: 'saved', locked: true }]);
    expect(app.state.lastStop?.reason).toBe('user');
  });
});

describe.each([0, 300])('an interruption whose file closes after %i ms', (finishDelayMs) => {
  async function launchInterruptedApp() {
    const app = await launchApp();
    app.recorder.finishDelayMs = finishDelayMs;
    const tripId = await app.startTrip();
    await app.advanceSeconds(20);
    app.recorder.interruptCapture('cameraInUse');
    await app.advanceSeconds(40);
    return { app, tripId };
  }

  it('keeps the partial clip and marks the trip interrupted', async () => {
    const { app, tripId } = await launchInterruptedApp();

    expect(app.state).toMatchObject({ status: 'interrupted', interruptionReason: 'cameraInUse' });
    expect(app.library.getTripDetail(tripId)).toMatchObject({
      trip: { state: 'interrupted' },
      clips: [{ state: 'saved', durationS: 20, recovery: null }],
    });
  });

  it('is announced once, aloud and by notification, with its reason', async () => {
    const { app } = await launchInterruptedApp();

    const { title, detail } = interruptions.cameraInUse;
    expect(app.spokenAlerts).toEqual([spoken.interrupted]);
    expect(app.notifications).toEqual([{ title, body: detail }]);
  });

  it('does not log its failed retries as errors', async () => {
    const { app } = await launchInterruptedApp();

    expect(app.errors).toEqual([]);
  });

  it('resumes the same trip and lists the gap when the camera returns', async () => {
    const { app, tripId } = await launchInterruptedApp();

    app.recorder.restoreCamera();
    await app.advanceSeconds(5);

    expect(app.state).toMatchObject({ status: 'recording', tripId, recordedS: 25 });
    expect(app.library.getTripDetail(tripId)).toMatchObject({
      trip: { state: 'recording' },
      gaps: [{ startedAt: '2027-01-10T14:09:20.000Z', durationS: 40 }],
    });
    expect(app.spokenAlerts).toEqual([spoken.interrupted, spoken.resumed]);
  });

  it('lists the whole gap although the monotonic clock paused while the phone slept', async () => {
    const { app, tripId } = await launchInterruptedApp();
    app.phone.clock.shiftWallTime(600_000);

    app.recorder.restoreCamera();
    await app.advanceSeconds(1);

    expect(app.library.getTripDetail(tripId)?.gaps).toMatchObject([{ durationS: 640 }]);
  });

  it('leaves the trip interrupted, with a final gap, when the user stops first', async () => {
    const { app, tripId } = await launchInterruptedApp();

    await app.stopTrip();

    expect(app.library.getTripDetail(tripId)).toMatchObject({
      trip: { state: 'interrupted', stopReason: 'user' },
      gaps: [{ durationS: 40 }],
    });
  });
});
