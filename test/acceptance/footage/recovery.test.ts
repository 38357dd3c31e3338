import { describe, expect, it, vi } from 'vitest';

import { clips, telemetrySamples, trips } from '../../../src/services/database/schema/footage';
import { BYTES_PER_GB as GB, BYTES_PER_MB as MB } from '../../../src/utils/units';
import { flushPromises } from '../../fakes/FakeClock';
import { FootageApp, launchApp, launchRecordingApp } from './FootageApp';

const PLAYABLE_FILE = { sizeBytes: 9 * MB, video: { durationS: 12, shortSidePx: 2160, fps: 60 } };

function readFootage(app: FootageApp) {
  return {
    clips: app.listClipRows(),
    trips: app.listTripRows(),
    samples: app.database.select().from(telemetrySamples).all(),
    videoPaths: app.listVideoPaths(),
    thumbnailNames: app.phone.files.listFileNames('thumbnails'),
  };
}

describe('recovery at launch', () => {
  it('adopts a video that has no row, locked and with its own format', async () => {
    const app = await launchApp();
    app.phone.files.writeFile('clips/IMG_0001.MOV', PLAYABLE_FILE);

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.listClipRows()).toMatchObject([
      {
        fileUri: 'clips/IMG_0001.MOV',
        locked: true,
        durationS: 12,
        resolution: '4K',
        fpsChosen: 60,
      },
    ]);
    expect(relaunchedApp.usage).toMatchObject({ usedBytes: 9 * MB, lockedBytes: 9 * MB });
  });

  it('rebuilds dated trips from the files when the database is lost', async () => {
    const app = await launchApp();
    const startTimes = ['2027-01-05T12:00:00.000Z', '2027-01-08T12:00:00.000Z'];
    await app.seedTrips(startTimes.map((startedAt) => ({ startedAt, clips: [{}, {}] })));
    app.database.delete(clips).run();
    app.database.delete(trips).run();

    const { library } = await app.relaunch();

    expect(library.listTrips({ filter: 'all', tripLimit: 5 }).items).toMatchObject([
      { trip: { startedAt: startTimes[1], endedAt: '2027-01-08T12:02:00.000Z' }, clips: [{}, {}] },
      { trip: { startedAt: startTimes[0] }, clips: [{}, {}] },
    ]);
  });

  it('keeps an unreadable video, locked and labelled', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    const [videoPath] = app.listVideoPaths();
    app.phone.files.writeFile(videoPath, { sizeBytes: 10 * MB });

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.listClipRows()).toMatchObject([{ recovery: 'unreadable', locked: true }]);
    expect(relaunchedApp.listVideoPaths()).toEqual([videoPath]);
  });

  it('ignores files without a video extension', async () => {
    const app = await launchApp();
    app.phone.files.writeFile('clips/clip.mp4.tmp', PLAYABLE_FILE);

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.listClipRows()).toEqual([]);
    expect(relaunchedApp.listVideoPaths()).toEqual(['clips/clip.mp4.tmp']);
  });

  it('removes a clip whose file is gone, and its trip', async () => {
    const app = await launchApp();
    await app.seedClips([{}]);
    app.phone.files.deleteFile(app.listVideoPaths()[0]);

    const footage = readFootage(await app.relaunch());

    expect(Object.values(footage).flat()).toEqual([]);
  });

  it('launches although a probe never settles, and probes again next time', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    app.process.kill();
    const secondApp = new FootageApp(app.phone);
    vi.spyOn(secondApp.recorder, 'probeClip').mockReturnValue(new Promise(() => {}));
    await secondApp.launch();
    await secondApp.advanceSeconds(200);

    const thirdApp = await secondApp.relaunch();

    expect(thirdApp.listClipRows()).toMatchObject([{ recovery: 'recovered', durationS: 10 }]);
  });

  it('prunes nothing before the stored limit has been loaded', async () => {
    const app = await launchApp({ storageLimitGB: 60 });
    const clipIds = await app.seedClips(Array(5).fill({ sizeBytes: 10 * GB }));

    expect((await app.relaunch()).listClipIds()).toEqual(clipIds);
  });
});

describe('a read that fails for a moment', () => {
  it('of the size of a closed file deletes nothing', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    vi.spyOn(app.phone.files, 'getSizeBytes').mockReturnValue(null);

    await app.stopTrip();

    expect(app.listClipRows()).toMatchObject([{ state: 'saved', sizeBytes: 10 * MB }]);
    expect(app.listVideoPaths()).toHaveLength(1);
  });

  it('of the size of a partial clip at launch deletes nothing', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    const clipId = app.state.liveClipId;
    vi.spyOn(app.phone.files, 'getSizeBytes').mockReturnValueOnce(null);

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.listClipRows()).toMatchObject([{ id: clipId, sizeBytes: 10 * MB }]);
  });

  it('of the whole directory at launch leaves the video for the next launch', async () => {
    const app = await launchApp();
    await app.seedClips([{}]);
    const videoPaths = app.listVideoPaths();
    vi.spyOn(app.phone.files, 'listFileNames').mockReturnValueOnce([]);
    vi.spyOn(app.phone.files, 'getSizeBytes').mockReturnValueOnce(null);

    const relaunchedApp = await (await app.relaunch()).relaunch();

    expect(relaunchedApp.listClipRows().map((clip) => clip.fileUri)).toEqual(videoPaths);
  });

  it('of a file that closed normally does not label it unreadable', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(10);
    vi.spyOn(app.recorder, 'probeClip').mockRejectedValueOnce(new Error('Operation interrupted'));

    await app.stopTrip();

    expect(app.listClipRows()).toMatchObject([{ recovery: null, locked: false, durationS: 10 }]);
  });
});

describe('a kill before each database write and file operation', () => {
  const FULL_LIBRARY = [
    { sizeBytes: GB, durationS: 2, locked: true },
    ...Array(4).fill({ sizeBytes: GB, durationS: 2 }),
  ];

  async function recordToBoundary(app: FootageApp) {
    await app.startTrip();
    await app.advanceSeconds(59);
  }

  const SCENARIOS = [
    {
      name: 'start',
      seeds: FULL_LIBRARY.slice(0, 2),
      run: (app) => app.recording.startRecording(),
    },
    {
      name: 'rotate',
      seeds: FULL_LIBRARY.slice(0, 2),
      prepare: recordToBoundary,
      run: (app) => app.advanceSeconds(2),
    },
    {
      name: 'stop',
      seeds: FULL_LIBRARY.slice(0, 2),
      prepare: recordToBoundary,
      run: (app) => app.recording.stopRecording(),
    },
    {
      name: 'prune',
      seeds: FULL_LIBRARY,
      removedIndexes: [1],
      run: (app) => app.recording.startRecording(),
    },
    {
      name: 'delete',
      seeds: FULL_LIBRARY.slice(0, 3),
      removedIndexes: [0, 2],
      run: (app, clipIds) => app.library.deleteClips([clipIds[0], clipIds[2]]),
    },
  ];

  /** Null when the scenario finishes with fewer writes than `writeIndex`. */
  async function killAtWrite(scenario, writeIndex: number) {
    const app = await launchApp();
    const clipIds = await app.seedClips(scenario.seeds);
    await scenario.prepare?.(app);
    const removedIds = (scenario.removedIndexes ?? []).map((index) => clipIds[index]);
    const expectedClips = app.listClipRows().filter(({ id }) => !removedIds.includes(id));
    let writeCount = 0;
    app.process.beforeWrite = () => {
      if (writeCount === writeIndex) app.process.kill();
      writeCount += 1;
    };
    // A killed process throws from wherever it was.
    await scenario.run(app, clipIds).catch(() => {});
    await flushPromises();
    return app.process.isAlive ? null : { app, expectedClips };
  }

  it.each(SCENARIOS)(
    'of $name loses no clip, and a second relaunch changes nothing',
    async (scenario) => {
      let writeIndex = 0;
      for (; ; writeIndex += 1) {
        const killed = await killAtWrite(scenario, writeIndex);
        if (!killed) break;
        const app = await killed.app.relaunch();
        const footage = readFootage(app);

        for (const { id, fileUri, locked } of killed.expectedClips) {
          expect(footage.clips).toContainEqual(expect.objectContaining({ id, fileUri, locked }));
        }
        expect(footage.clips.map((clip) => clip.fileUri).sort()).toEqual(footage.videoPaths.sort());
        expect(footage.clips.filter((clip) => clip.state !== 'saved' || !clip.isFinalized)).toEqual(
          [],
        );
        expect(footage.trips.filter((trip) => trip.endedAt === null)).toEqual([]);
        expect(footage.samples.filter(({ clipId }) => !app.library.getClip(clipId))).toEqual([]);
        expect(readFootage(await app.relaunch())).toEqual(footage);
        app.phone.sqlite.close();
      }

      expect(writeIndex).toBeGreaterThan(8);
    },
  );
});
