import { describe, expect, it } from 'vitest';

import { strings } from '../../../src/i18n';
import { BYTES_PER_GB as GB, BYTES_PER_MB as MB } from '../../../src/utils/units';
import { listClipGapsMs } from './clipGaps';
import { launchApp, launchRecordingApp } from './FootageApp';

describe('ways in which dash cams lose footage', () => {
  it('a dead battery leaves a playable clip', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(42);

    const { library } = await app.relaunch();

    const [{ trip, clips }] = library.listTrips({ filter: 'all', tripLimit: 5 }).items;
    expect(clips).toMatchObject([{ state: 'saved', recovery: 'recovered', durationS: 42 }]);
    expect(library.getVideoUri(clips[0])).not.toBeNull();
    expect(trip).toMatchObject({ state: 'interrupted', endedAt: '2027-01-10T14:09:42.000Z' });
  });

  it('a battery at 5% saves the current clip and warns, once', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(20);

    app.device.setState({ batteryLevel: Math.fround(0.05), isCharging: false });
    await app.advanceSeconds(10);
    app.device.setState({ batteryLevel: 0.04 });
    await app.advanceSeconds(10);

    expect(app.listClipRows()).toMatchObject([
      { state: 'saved', durationS: 20, isFinalized: true },
      { state: 'recording' },
    ]);
    expect(app.spokenAlerts).toEqual([strings.recording.spoken.batteryLow]);
  });

  it('the timer and REC stop when no frames are written', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);

    app.recorder.isStalled = true;
    await app.advanceSeconds(4);
    expect(app.state).toMatchObject({ status: 'recording', recordedS: 10 });

    await app.advanceSeconds(1);
    expect(app.state).toMatchObject({ status: 'interrupted', recordedS: 10 });
  });

  it.each([0, 300, 2500])(
    'no time goes missing between clips (files close after %i ms)',
    async (finishDelayMs) => {
      const app = await launchRecordingApp();
      app.recorder.finishDelayMs = finishDelayMs;

      await app.advanceSeconds(190);
      await app.stopTrip();
      await app.advanceSeconds(3);

      expect(app.listClipRows().map((clip) => clip.durationS)).toEqual([60, 60, 60, 10]);
      expect(listClipGapsMs(app.listClipRows())).toEqual([0, 0, 0]);
    },
  );

  it('the seconds before a crash are locked although they are in the previous clip', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(120);

    await app.driveAtSpeeds([25, 25, 16, 7]);

    expect(app.listClipRows().map((clip) => clip.locked)).toEqual([false, true, true]);
  });

  it('the loop does not erase the crash', async () => {
    const app = await launchRecordingApp({ resolution: '4K', fps: 60 });
    await app.advanceSeconds(35);
    await app.driveAtSpeeds([25, 16, 7]);
    const crashClipId = app.state.liveClipId;

    await app.advanceSeconds(30 * 60);

    const [oldestClip, nextClip] = app.listClipRows();
    expect(oldestClip.id).toBe(crashClipId);
    expect(nextClip.sequence).toBeGreaterThan(15);
  });

  it('a drive after the clock was set back is pruned last and listed first', async () => {
    const app = await launchApp();
    const [olderId] = await app.seedClips([
      { sizeBytes: 100 * MB },
      { sizeBytes: 5 * GB - 170 * MB },
    ]);
    app.phone.clock.shiftWallTime(-365 * 86_400_000);
    const tripId = await app.startTrip();
    const newerId = app.state.liveClipId;
    await app.advanceSeconds(50);
    await app.stopTrip();
    await app.advanceSeconds(60);
    expect(app.library.listTrips({ filter: 'all', tripLimit: 5 }).items[0].trip.id).toBe(tripId);

    await app.startTrip();

    expect(app.listClipIds()).toContain(newerId);
    expect(app.listClipIds()).not.toContain(olderId);
  });

  it('a call drops the audio and not the video', async () => {
    const app = await launchRecordingApp({ audioOn: true });

    app.recorder.isCallActive = true;
    await app.advanceSeconds(70);
    expect(app.state).toMatchObject({ status: 'recording', isAudioOn: false, recordedS: 70 });

    app.recorder.isCallActive = false;
    await app.advanceSeconds(1);
    expect(app.state.isAudioOn).toBe(true);
  });
});
