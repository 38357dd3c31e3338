import { describe, expect, it } from 'vitest';

import { BYTES_PER_GB as GB } from '../../../src/utils/units';
import { flushPromises } from '../../fakes/FakeClock';
import { type FootageApp, launchApp, launchRecordingApp } from './FootageApp';

function listLockStates(app: FootageApp) {
  return app.listClipRows().map((clip) => clip.locked);
}

function listEvents(app: FootageApp) {
  return app.library.listTrips({ filter: 'all', tripLimit: 1 }).items[0].events;
}

function emitCollision(app: FootageApp) {
  for (const x of [0, 0, 4, 5, 4, 3, 0]) app.accelerometer.emit({ x, y: -1, z: 0 });
}

describe('the Lock button', () => {
  it.each([
    [89, [true, true, false]],
    [90, [false, true, false]],
    [105, [false, true, false]],
    [106, [false, true, true]],
  ])('at %i s of one-minute clips locks %j', async (tapS, expectedStates) => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(tapS);

    await app.recording.lockRecentFootage();
    await app.advanceSeconds(130 - tapS);

    expect(listLockStates(app)).toEqual(expectedStates);
  });

  it('marks the moment in the clip', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(72);

    await app.recording.lockRecentFootage();

    expect(listEvents(app)).toMatchObject([
      { kind: 'manualLock', clipId: app.state.liveClipId, offsetS: 12, didLock: true },
    ]);
    expect(app.state).toMatchObject({ isLiveClipLocked: true, notice: { kind: 'clipLocked' } });
  });

  it('never unlocks when pressed again', async () => {
    const app = await launchRecordingApp();

    await app.recording.lockRecentFootage();
    await app.recording.lockRecentFootage();

    expect(listLockStates(app)).toEqual([true]);
  });

  it('reaches the last clip during an interruption', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(20);
    app.recorder.interruptCapture('unknown');
    await app.advanceSeconds(10);

    await app.recording.lockRecentFootage();

    expect(listLockStates(app)).toEqual([true]);
  });

  it('says that there is no video when the window holds only a pending retry', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(20);
    app.recorder.interruptCapture('unknown');
    await app.advanceSeconds(40);
    app.recorder.startDelayMs = 7000;
    app.recorder.restoreCamera();
    await flushPromises();

    await app.recording.lockRecentFootage();

    expect(app.state.notice?.kind).toBe('nothingToLock');
  });

  it('reaches a clip that ran on while the next one was slow to start', async () => {
    const app = await launchRecordingApp();
    app.recorder.startDelayMs = 4000;
    await app.advanceSeconds(92);

    await app.recording.lockRecentFootage();

    expect(listLockStates(app)).toEqual([true, true]);
  });

  it('keeps its window through a kill', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(20);
    await app.recording.lockRecentFootage();

    const relaunchedApp = await app.relaunch();
    await relaunchedApp.advanceSeconds(10);
    await relaunchedApp.startTrip();

    expect(listLockStates(relaunchedApp)).toEqual([true, true]);
  });

  it('reaches back to the clip of a killed process', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(20);
    const relaunchedApp = await app.relaunch();
    await relaunchedApp.advanceSeconds(10);
    await relaunchedApp.startTrip();

    await relaunchedApp.recording.lockRecentFootage();

    expect(listLockStates(relaunchedApp)).toEqual([true, true]);
  });

  it('checkpoints the database, so that the lock survives a power loss', async () => {
    const app = await launchRecordingApp();
    const writes: string[] = [];
    app.process.beforeWrite = (description) => writes.push(description);

    await app.recording.lockRecentFootage();

    expect(writes.slice(-2)).toEqual(['commit', 'PRAGMA wal_checkpoint(PASSIVE)']);
  });
});

describe('incident detection', () => {
  it('marks one impact and locks the clip', async () => {
    const app = await launchRecordingApp();
    await app.driveSeconds(5);

    emitCollision(app);

    expect(listEvents(app)).toMatchObject([{ kind: 'impact', offsetS: 5, didLock: true }]);
    expect(app.state).toMatchObject({ isLiveClipLocked: true, notice: { kind: 'impactLocked' } });
  });

  it('marks one event for a long emergency stop', async () => {
    const app = await launchRecordingApp();

    await app.driveAtSpeeds([32, 32, 24, 16, 8, 0]);

    expect(listEvents(app)).toMatchObject([{ kind: 'hardBraking' }]);
  });

  it('detects an impact in a tunnel', async () => {
    const app = await launchRecordingApp();
    await app.driveSeconds(5);
    await app.advanceSeconds(40);

    emitCollision(app);

    expect(listEvents(app)).toHaveLength(1);
  });

  it('ignores a jolt to a parked phone', async () => {
    const app = await launchRecordingApp();
    await app.driveAtSpeeds([6, 4, 2, 0, 0, 0, 0]);

    emitCollision(app);

    expect(listEvents(app)).toEqual([]);
  });

  it('leaves the sensors alone when set to Off', async () => {
    const app = await launchRecordingApp({ impactSensitivity: 'off' });

    await app.driveAtSpeeds([32, 24, 16, 8, 0]);

    expect(listEvents(app)).toEqual([]);
    expect(app.accelerometer.listenerCount).toBe(0);
  });

  it.each([
    [100, true],
    [295, false],
  ])(
    'never stops recording when two 2 GB clips would fill the limit (at %i s)',
    async (eventS, didLock) => {
      const app = await launchRecordingApp({ resolution: '4K', fps: 60, clipLengthMin: 5 });
      await app.advanceSeconds(eventS);
      app.emitFix();

      emitCollision(app);
      await app.advanceSeconds(700);

      expect(listEvents(app)).toMatchObject([{ didLock }]);
      expect(app.state).toMatchObject({ status: 'recording', isStorageStopPending: false });
    },
  );

  describe('while locked clips hold half the limit', () => {
    async function launchHalfLockedApp() {
      const app = await launchApp();
      await app.seedClips([{ sizeBytes: 2.5 * GB, locked: true }]);
      await app.startTrip();
      await app.driveSeconds(5);
      return app;
    }

    it('only marks the event, with a notice', async () => {
      const app = await launchHalfLockedApp();

      emitCollision(app);
      await flushPromises();

      expect(listEvents(app)).toMatchObject([{ kind: 'impact', didLock: false }]);
      expect(app.state).toMatchObject({
        isLiveClipLocked: false,
        notice: { kind: 'eventMarkedOnly' },
      });
    });

    it('reports an event inside a clip that is already locked as locked', async () => {
      const app = await launchHalfLockedApp();
      await app.recording.lockRecentFootage();

      emitCollision(app);

      expect(app.state.notice?.kind).toBe('impactLocked');
    });

    it('still obeys the Lock button', async () => {
      const app = await launchHalfLockedApp();

      await app.recording.lockRecentFootage();

      expect(app.state.isLiveClipLocked).toBe(true);
    });
  });
});
