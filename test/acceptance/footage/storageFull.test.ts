import { describe, expect, it } from 'vitest';

import { strings } from '../../../src/i18n';
import { BYTES_PER_GB as GB, BYTES_PER_MB as MB } from '../../../src/utils/units';
import { launchApp, launchRecordingApp } from './FootageApp';

const { notices, spoken } = strings.recording;

/** 10 s into a clip, with every saved clip locked and over the limit. */
async function launchWithPendingStop() {
  const app = await launchApp({ storageLimitGB: 10 });
  const lockedIds = await app.seedClips(Array(3).fill({ sizeBytes: 2 * GB, locked: true }));
  const tripId = await app.startTrip();
  await app.storage.setStorageLimit(5);
  await app.advanceSeconds(10);
  return { app, lockedIds, tripId };
}

describe('locked clips over the limit', () => {
  it('stop recording at the clip boundary with the "Storage full" message', async () => {
    const { app, tripId } = await launchWithPendingStop();
    await app.advanceSeconds(49);
    expect(app.state.status).toBe('recording');

    await app.advanceSeconds(1);

    expect(app.state).toMatchObject({
      status: 'idle',
      notice: { kind: 'storageFull' },
      lastStop: { tripId, reason: 'storageFull' },
    });
    expect(notices.storageFull.title).toBe('Storage full: unlock or delete clips');
    expect(app.recorder.openClip).toBeNull();
  });

  it('warn once, before the stop, on screen and aloud', async () => {
    const { app } = await launchWithPendingStop();

    expect(app.state.isStorageStopPending).toBe(true);
    expect(app.spokenAlerts).toEqual([spoken.storageStopPending]);
  });

  it('leave the last clip in place, also after a relaunch', async () => {
    const { app, lockedIds } = await launchWithPendingStop();
    const lastClipId = app.state.liveClipId;
    await app.advanceSeconds(120);

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.listClipIds()).toEqual([...lockedIds, lastClipId]);
  });

  it.each([
    ['unlocking', (app, ids) => app.library.setClipsLocked([ids[0]], false)],
    ['deleting', (app, ids) => app.library.deleteClips([ids[0]])],
    ['raising the limit', (app) => app.storage.setStorageLimit(10)],
  ])('do not stop recording after %s', async (_name, makeRoom) => {
    const { app, lockedIds } = await launchWithPendingStop();

    await makeRoom(app, lockedIds);
    await app.advanceSeconds(60);

    expect(app.state).toMatchObject({ status: 'recording', isStorageStopPending: false });
  });

  it('stop at the same time, with nothing lost, when the camera is switched first', async () => {
    const { app, tripId } = await launchWithPendingStop();

    await app.recording.switchCamera();
    await app.advanceSeconds(60);

    const clips = app.library.getTripDetail(tripId)?.clips;
    expect(clips?.map((clip) => clip.durationS)).toEqual([10, 50]);
  });

  it('let the last clip run on for the 15 s after a lock', async () => {
    const { app, tripId } = await launchWithPendingStop();
    await app.advanceSeconds(45);

    await app.recording.lockRecentFootage();
    await app.advanceSeconds(60);

    expect(app.library.getTripDetail(tripId)?.clips).toMatchObject([{ durationS: 70 }]);
  });
});

describe('pressing Record when locked clips leave no room', () => {
  const CLIPS = [{ sizeBytes: MB }, { sizeBytes: 5 * GB - 10 * MB, locked: true }];

  it('is refused before anything is pruned', async () => {
    const app = await launchApp();
    const clipIds = await app.seedClips(CLIPS);

    expect(await app.recording.startRecording()).toEqual({ reason: 'storageFull' });
    expect(app.listClipIds()).toEqual(clipIds);
  });

  it('records and keeps one clip when the user chooses to', async () => {
    const app = await launchApp();
    await app.seedClips(CLIPS);

    const tripId = await app.startTrip({ allowsSingleClip: true });
    await app.advanceSeconds(120);

    expect(app.state.status).toBe('idle');
    expect(app.library.getTripDetail(tripId)?.clips).toMatchObject([{ durationS: 60 }]);
  });
});

describe('under 1 GB free on the device', () => {
  it('refuses to start', async () => {
    const app = await launchApp();
    app.phone.files.setFreeBytes(GB - 1);

    expect(await app.recording.startRecording()).toEqual({ reason: 'deviceFull' });
  });

  it.each([0, 300])(
    'stops with its own message and keeps the clip (file closes after %i ms)',
    async (finishDelayMs) => {
      const app = await launchRecordingApp();
      app.recorder.finishDelayMs = finishDelayMs;
      app.phone.files.setFreeBytes(GB + 9.5 * MB);

      await app.advanceSeconds(30);

      expect(app.state).toMatchObject({ status: 'idle', notice: { kind: 'deviceFull' } });
      expect(app.spokenAlerts).toEqual([spoken.deviceFull]);
      expect(app.listClipRows()).toMatchObject([{ state: 'saved', durationS: 10 }]);
    },
  );

  it('stops even when the recorder does not notice', async () => {
    const app = await launchRecordingApp();
    app.recorder.openClip.options.minFreeBytes = 0;
    app.phone.files.setFreeBytes(GB + 9.5 * MB);

    await app.advanceSeconds(10);

    expect(app.state.lastStop?.reason).toBe('deviceFull');
  });
});
