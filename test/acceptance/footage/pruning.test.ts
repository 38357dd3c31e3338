import { describe, expect, it, vi } from 'vitest';

import { SETTINGS_KEY } from '../../../src/services/settings/createSettingsService';
import { BYTES_PER_GB as GB, BYTES_PER_MB as MB } from '../../../src/utils/units';
import { launchApp, launchRecordingApp } from './FootageApp';

const ONE_GB = { sizeBytes: GB };
const FIVE_CLIPS = Array(5).fill(ONE_GB);

describe('pruning', () => {
  it('deletes the oldest clip when a fresh install records past 5 GB, and not the live one', async () => {
    const app = await launchRecordingApp({ resolution: '4K', fps: 60 });
    await app.advanceSeconds(11 * 60 + 30);
    const [oldestClip, ...laterClips] = app.listClipRows();

    await app.advanceSeconds(60);

    expect(app.listClipIds()).toEqual([...laterClips.map(({ id }) => id), app.state.liveClipId]);
    expect(app.phone.files.getSizeBytes(oldestClip.fileUri)).toBeNull();
    expect(app.state.status).toBe('recording');
    expect(app.listVideoPaths()).toContain(app.recorder.openClip?.options.filePath);
    expect(app.usage.usedBytes).toBeLessThanOrEqual(5 * GB);
  });

  it('makes room for the whole clip before it starts', async () => {
    const app = await launchApp();
    const [, ...keptIds] = await app.seedClips([
      { sizeBytes: MB },
      { sizeBytes: 5 * GB - 60 * MB },
    ]);

    await app.startTrip();

    expect(app.listClipIds()).toEqual([...keptIds, app.state.liveClipId]);
  });

  it('prunes during a clip that grows beyond its expected size', async () => {
    const app = await launchApp();
    const [oldestId] = await app.seedClips([ONE_GB, { sizeBytes: 4 * GB - 70 * MB }]);
    app.recorder.sizeFactor = 2;
    await app.startTrip();
    await app.advanceSeconds(34);
    expect(app.listClipIds()).toContain(oldestId);

    await app.advanceSeconds(2);

    expect(app.listClipIds()).not.toContain(oldestId);
  });

  it('skips locked clips', async () => {
    const app = await launchApp();
    const clipIds = await app.seedClips([{ ...ONE_GB, locked: true }, ...FIVE_CLIPS.slice(1)]);

    await app.startTrip();

    expect(clipIds.filter((id) => !app.library.getClip(id))).toEqual([clipIds[1]]);
  });

  it('skips a clip that is being played', async () => {
    const app = await launchApp();
    const clipIds = await app.seedClips(FIVE_CLIPS);
    app.library.retainClip(clipIds[0]);

    await app.startTrip();

    expect(clipIds.filter((id) => !app.library.getClip(id))).toEqual([clipIds[1]]);
  });

  it.each([
    ['shareClip', 'shareFile'],
    ['saveClipToPhotos', 'saveVideoToPhotos'],
  ] as const)('skips a clip during %s', async (command, exportMethod) => {
    const app = await launchApp();
    const clipIds = await app.seedClips(FIVE_CLIPS);
    vi.spyOn(app.fileExporter, exportMethod).mockReturnValue(new Promise(() => {}));
    void app.library[command](clipIds[0]);

    await app.startTrip();

    expect(clipIds.filter((id) => !app.library.getClip(id))).toEqual([clipIds[1]]);
  });

  it('waits 30 s before pruning a clip that a lock may still reach', async () => {
    const app = await launchApp();
    await app.seedClips([{ sizeBytes: 5 * GB - 80 * MB, locked: true }]);
    await app.startTrip();
    const firstClipId = app.state.liveClipId;

    await app.advanceSeconds(89);
    expect(app.listClipIds()).toContain(firstClipId);
    expect(app.usage.overLimitReason).toBe('pruningDeferred');

    await app.advanceSeconds(1);
    expect(app.listClipIds()).not.toContain(firstClipId);
    expect(app.usage.overLimitReason).toBeNull();
  });

  it('skips a clip that is still being finalized', async () => {
    const app = await launchApp();
    await app.seedClips([{ sizeBytes: 5 * GB - 80 * MB, locked: true }]);
    vi.spyOn(app.recorder, 'probeClip').mockReturnValue(new Promise(() => {}));
    await app.startTrip();
    const firstClipId = app.state.liveClipId;

    await app.advanceSeconds(110);

    expect(app.listClipIds()).toContain(firstClipId);
  });

  it('prunes nothing after unreadable settings until the user confirms a limit', async () => {
    const firstRun = await launchApp({ storageLimitGB: 60 });
    const clipIds = await firstRun.seedClips(Array(3).fill({ sizeBytes: 10 * GB }));
    firstRun.phone.keyValueStore.items.set(SETTINGS_KEY, '{damaged');
    const app = await firstRun.relaunch();
    await app.startTrip();
    await app.advanceSeconds(5);
    expect(app.listClipIds()).toEqual([...clipIds, app.state.liveClipId]);
    expect(app.usage.overLimitReason).toBe('limitUnconfirmed');

    await app.storage.setStorageLimit(20);

    expect(app.listClipIds()).toEqual([clipIds[2], app.state.liveClipId]);
  });

  it('keeps a clip that was just unlocked until the next recording', async () => {
    const app = await launchApp();
    const clipIds = await app.seedClips([{ sizeBytes: 6 * GB, locked: true }]);

    await app.library.setClipsLocked(clipIds, false);

    expect(app.listClipIds()).toEqual(clipIds);
    expect(app.usage.overLimitReason).toBe('pruningDeferred');
  });

  it('retries a failed unlink at the next clip boundary', async () => {
    const app = await launchApp();
    await app.seedClips(FIVE_CLIPS);
    const [oldestPath] = app.listVideoPaths();
    app.phone.files.shouldFailDeletes = true;
    await app.startTrip();
    expect(app.listVideoPaths()).toContain(oldestPath);

    app.phone.files.shouldFailDeletes = false;
    await app.advanceSeconds(60);

    expect(app.listVideoPaths()).not.toContain(oldestPath);
  });
});

describe('the storage limit', () => {
  it('previews exactly the clips that a lower limit then prunes', async () => {
    const app = await launchApp({ storageLimitGB: 10 });
    const clipIds = await app.seedClips([{ ...ONE_GB, locked: true }, ONE_GB, ...FIVE_CLIPS]);

    const preview = app.storage.previewPruning(5);
    await app.storage.setStorageLimit(5);

    expect(preview).toEqual({
      clipCount: 2,
      sizeBytes: 2 * GB,
      oldestStartedAt: '2027-01-09T08:01:00.000Z',
      newestStartedAt: '2027-01-09T08:02:00.000Z',
    });
    expect(app.listClipIds()).toEqual([clipIds[0], ...clipIds.slice(3)]);
  });

  it('previews nothing when every clip fits', async () => {
    const app = await launchApp({ storageLimitGB: 10 });
    await app.seedClips(FIVE_CLIPS);

    expect(app.storage.previewPruning(5)).toBeNull();
  });

  it('estimates the driving time from the chosen quality', async () => {
    const app = await launchApp({ resolution: '720p' });

    expect(app.storage.estimateCapacityS(60) / 60).toBeCloseTo(1536);
  });

  it('estimates from the format that the default camera really records', async () => {
    const app = await launchApp({ resolution: '4K', fps: 60, defaultCamera: 'front' });

    expect(app.storage.estimateCapacityS(60) / 60).toBeCloseTo(1024);
  });

  it('offers the largest limit that fits before a drive on a smaller device', async () => {
    const app = await launchApp({ storageLimitGB: 40 });
    await app.seedClips(FIVE_CLIPS);
    app.phone.files.setFreeBytes(16 * GB);

    const refusal = await app.recording.startRecording();

    expect(refusal).toEqual({ reason: 'limitExceedsDevice', largestFittingLimitGB: 20 });
  });

  it('records with an oversized limit when the user chooses to', async () => {
    const app = await launchApp({ storageLimitGB: 40 });
    app.phone.files.setFreeBytes(3 * GB);

    expect(await app.recording.startRecording({ allowsOversizedLimit: true })).toBeNull();
  });
});
