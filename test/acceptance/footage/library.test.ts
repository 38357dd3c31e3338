import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it, vi } from 'vitest';

import { BYTES_PER_MB as MB } from '../../../src/utils/units';
import { flushPromises } from '../../fakes/FakeClock';
import { type FootageApp, launchApp, launchRecordingApp } from './FootageApp';

const STARTED_AT = '2027-01-09T08:00:00Z';

function listTrips(app: FootageApp, filter: 'all' | 'locked' = 'all', tripLimit = 10) {
  return app.library.listTrips({ filter, tripLimit });
}

describe('listing trips', () => {
  it('returns the newest trips first and says whether there are more', async () => {
    const app = await launchApp();
    const trips = await app.seedTrips(Array(3).fill({ startedAt: STARTED_AT, clips: [{}, {}] }));

    const { items, hasMore } = listTrips(app, 'all', 2);

    expect(items.map(({ trip }) => trip.id)).toEqual([trips[2].tripId, trips[1].tripId]);
    expect(items[0].clips.map(({ id }) => id)).toEqual(trips[2].clipIds);
    expect(hasMore).toBe(true);
    expect(listTrips(app, 'all', 3).hasMore).toBe(false);
  });

  it('returns only locked clips, and their trips, under the Locked filter', async () => {
    const app = await launchApp();
    const [trip] = await app.seedTrips([
      { startedAt: STARTED_AT, clips: [{}, { locked: true }] },
      { startedAt: STARTED_AT, clips: [{}] },
    ]);

    expect(listTrips(app, 'locked')).toMatchObject({
      items: [{ clips: [{ id: trip.clipIds[1] }] }],
      hasMore: false,
    });
  });

  it('includes the live clip', async () => {
    const app = await launchRecordingApp();

    expect(listTrips(app).items).toMatchObject([{ clips: [{ state: 'recording' }] }]);
  });

  it('announces a lock, but not telemetry', async () => {
    const app = await launchRecordingApp();
    const onRevision = vi.fn();
    app.library.store.subscribe(onRevision);
    await app.driveSeconds(10);
    expect(onRevision).not.toHaveBeenCalled();

    await app.library.setClipsLocked([app.state.liveClipId], true);

    expect(onRevision).toHaveBeenCalledOnce();
  });
});

describe('deleting clips', () => {
  it('removes the file, thumbnail, entry and telemetry, and the storage meter drops', async () => {
    const app = await launchApp();
    const [clipId, keptId] = await app.seedClips([{ sizeBytes: 70 * MB }, { sizeBytes: 50 * MB }]);
    const { fileUri, thumbnailUri } = app.library.getClip(clipId);
    expect(app.usage.usedBytes).toBe(120 * MB);

    await app.library.deleteClips([clipId]);

    expect(app.phone.files.getSizeBytes(fileUri)).toBeNull();
    expect(app.phone.files.getSizeBytes(thumbnailUri)).toBeNull();
    expect(app.listClipRows()).toMatchObject([{ id: keptId }]);
    expect(app.library.listTelemetry(clipId)).toEqual([]);
    expect(app.usage.usedBytes).toBe(50 * MB);
  });

  it('removes a trip with its last clip, locked or not', async () => {
    const app = await launchApp();

    await app.library.deleteClips(await app.seedClips([{}, { locked: true }]));

    expect(app.listTripRows()).toEqual([]);
  });

  it('counts a clip once when its id is given twice', async () => {
    const app = await launchApp();
    const [clipId] = await app.seedClips([{ sizeBytes: 70 * MB }, { sizeBytes: 50 * MB }]);

    await app.library.deleteClips([clipId, clipId]);

    expect(app.usage.usedBytes).toBe(50 * MB);
  });

  it('keeps an event without its clip, and lists no gap', async () => {
    const app = await launchApp();
    const clipIds = await app.seedClips([{}, { events: [{ kind: 'impact', offsetS: 5 }] }, {}]);

    await app.library.deleteClips([clipIds[1]]);

    expect(app.library.getTripDetail(listTrips(app).items[0].trip.id)).toMatchObject({
      events: [{ kind: 'impact', clipId: null }],
      gaps: [],
    });
  });

  it('skips the live clip', async () => {
    const app = await launchRecordingApp();

    await app.library.deleteClips([app.state.liveClipId]);

    expect(app.listClipRows()).toMatchObject([{ state: 'recording' }]);
  });

  it('leaves the file in place until a share of it has finished', async () => {
    const app = await launchApp();
    const [clipId] = await app.seedClips([{}]);
    let finishShare = () => {};
    app.fileExporter.shareFile = () => new Promise((resolve) => (finishShare = resolve));
    void app.library.shareClip(clipId);
    await app.library.deleteClips([clipId]);
    expect(app.listVideoPaths()).toHaveLength(1);

    finishShare();
    await flushPromises();

    expect(app.listVideoPaths()).toEqual([]);
  });
});

describe('exporting a clip', () => {
  it('shares the original file, named after the local time of the recording', async () => {
    const app = await launchApp();
    app.phone.clock.utcOffsetMin = 600;
    await app.startTrip();
    await app.advanceSeconds(5);
    await app.stopTrip();
    app.phone.clock.utcOffsetMin = 0;
    const shareFile = vi.spyOn(app.fileExporter, 'shareFile');

    await app.library.shareClip(app.listClipIds()[0]);

    expect(shareFile).toHaveBeenCalledWith({
      path: app.listVideoPaths()[0],
      fileName: 'Wayreel 2027-01-11 00.09.00.mp4',
      mimeType: 'video/mp4',
    });
  });

  it('refuses to share the live clip', async () => {
    const app = await launchRecordingApp();

    await expect(app.library.shareClip(app.state.liveClipId)).rejects.toThrow('must be saved');
  });

  it.each([
    ['granted', 'saved', 1],
    ['blocked', 'permissionDenied', 0],
  ])('with the Photos permission %s resolves %s', async (status, outcome, saveCount) => {
    const app = await launchApp();
    const [clipId] = await app.seedClips([{}]);
    app.permissionGateway.statuses.photos = status;
    await app.permissions.refreshPermissions();
    const saveVideo = vi.spyOn(app.fileExporter, 'saveVideoToPhotos');

    expect(await app.library.saveClipToPhotos(clipId)).toBe(outcome);
    expect(saveVideo).toHaveBeenCalledTimes(saveCount);
  });

  it('has no video URI when the file is missing', async () => {
    const app = await launchApp();
    const clip = app.library.getClip((await app.seedClips([{}]))[0]);

    app.phone.files.deleteFile(clip.fileUri);

    expect(app.library.getVideoUri(clip)).toBeNull();
  });
});

describe("a trip's track", () => {
  async function exportGpx(app: FootageApp, tripId: string) {
    const shareText = vi.spyOn(app.fileExporter, 'shareText');
    await app.library.shareTripAsGpx(tripId);
    return shareText.mock.calls[0][0];
  }

  it('is split at a short recording gap but not at a clip boundary', async () => {
    const app = await launchApp();
    const clips = [{}, {}, { gapBeforeS: 2 }];
    const [{ tripId }] = await app.seedTrips([{ startedAt: STARTED_AT, clips }]);

    expect(app.library.getTripTrace(tripId).map((line) => line.length)).toEqual([120, 60]);
  });

  it('leaves out a fix that no vehicle could have reached', async () => {
    const app = await launchApp();
    const getFix = (offsetS: number) => ({
      lat: offsetS === 4 ? 10 : 48,
      lon: 11,
      speedMps: 0,
      headingDeg: null,
      accuracyM: 5,
    });
    const clips = [{ durationS: 10 }];
    const [{ tripId }] = await app.seedTrips([{ startedAt: STARTED_AT, clips, getFix }]);

    expect(app.library.getTripTrace(tripId).map((line) => line.length)).toEqual([4, 5]);
  });

  it('is split where GPS was lost', async () => {
    const app = await launchApp();
    const tripId = await app.startTrip();
    await app.driveSeconds(3);
    await app.advanceSeconds(20);
    await app.driveSeconds(4);

    expect(app.library.getTripTrace(tripId).map((line) => line.length)).toEqual([3, 4]);
  });

  it('is exported as GPX with every point, its gaps, and the name as text', async () => {
    const app = await launchApp();
    const destinationName = `Joe's <Café> & "Bar" ]]> 東京`;
    const clips = [{ durationS: 3 }, { durationS: 2, gapBeforeS: 30 }];
    const [{ tripId }] = await app.seedTrips([{ startedAt: STARTED_AT, destinationName, clips }]);

    const { content, fileName } = await exportGpx(app, tripId);

    const { trk } = new XMLParser({ ignoreAttributes: false }).parse(content, true).gpx;
    expect(fileName).toMatch(/^Wayreel 2027-01-0\d \d\d\.\d\d\.00\.gpx$/);
    expect(trk.name).toBe(destinationName);
    expect(trk.trkseg.map(({ trkpt }) => trkpt.length)).toEqual([3, 2]);
    expect(trk.trkseg[0].trkpt[0]).toEqual({
      '@_lat': '48.1372000',
      '@_lon': '11.5756000',
      time: '2027-01-09T08:00:00.000Z',
    });
  });

  it('cannot be exported without GPS', async () => {
    const app = await launchApp();
    const [{ tripId }] = await app.seedTrips([
      { startedAt: STARTED_AT, clips: [{}], getFix: null },
    ]);

    await expect(app.library.shareTripAsGpx(tripId)).rejects.toThrow('no GPS track');
  });
});
