import {
  clips,
  telemetrySamples,
  tripEvents,
  tripGaps,
  trips,
} from '../../src/services/database/schema/footage';
import { createClipPath, getThumbnailPath } from '../../src/services/storage/footagePaths';
import { getBytesPerSecond, SHORT_SIDES_PX } from '../../src/services/storage/videoSizes';
import type { Adapters } from '../../src/types/adapters';
import type { Clip, Trip, TripEvent } from '../../src/types/footage';
import type { LocationFix } from '../../src/types/geo';
import type { FakeFileStore } from './FakeFileStore';

const METERS_PER_DEGREE = 111_195;
const DEFAULT_SPEED_MPS = 15;

type SeedFix = Omit<LocationFix, 'timestampMs'>;

/** The default is an unlocked 60 s clip from the rear camera at 1080p. */
export interface ClipSeed extends Partial<
  Pick<Clip, 'durationS' | 'sizeBytes' | 'resolution' | 'camera' | 'locked' | 'recovery'>
> {
  /** Time with no recording before this clip. */
  gapBeforeS?: number;
  events?: { kind: TripEvent['kind']; offsetS: number; didLock?: boolean }[];
  videoUri?: string;
  thumbnailUri?: string;
}

export interface TripSeed extends Partial<
  Pick<Trip, 'routeId' | 'destinationName' | 'state' | 'stopReason'>
> {
  startedAt: string;
  clips: ClipSeed[];
  /** Called for each recorded second. The default drives north at 54 km/h; null stores no GPS. */
  getFix?: ((tripOffsetS: number) => SeedFix) | null;
}

export interface SeededTrip {
  tripId: string;
  clipIds: string[];
}

interface SeedTarget extends Pick<Adapters, 'createId' | 'database'> {
  files: FakeFileStore;
}

interface ClipPosition {
  tripId: string;
  startMs: number;
  durationS: number;
}

function getDefaultFix(tripOffsetS: number): SeedFix {
  const lat = 48.1372 + (tripOffsetS * DEFAULT_SPEED_MPS) / METERS_PER_DEGREE;
  return { lat, lon: 11.5756, speedMps: DEFAULT_SPEED_MPS, headingDeg: 0, accuracyM: 5 };
}

function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function seedClip(target: SeedTarget, seed: ClipSeed, position: ClipPosition): string {
  const { database, files, createId } = target;
  const { tripId, startMs, durationS } = position;
  const { resolution = '1080p', camera = 'rear', locked = false, recovery = null } = seed;
  const id = createId();
  const fps = 30;
  const sizeBytes = seed.sizeBytes ?? Math.round(getBytesPerSecond(resolution, fps) * durationS);
  const fileUri = createClipPath(id, startMs, 'mp4');
  const isPlayable = recovery !== 'unreadable';
  const thumbnailUri = isPlayable ? getThumbnailPath(id) : null;
  const video = isPlayable
    ? { durationS, shortSidePx: SHORT_SIDES_PX[resolution], fps }
    : undefined;
  files.writeFile(fileUri, { sizeBytes, uri: seed.videoUri, video });
  if (thumbnailUri) files.writeFile(thumbnailUri, { sizeBytes: 1, uri: seed.thumbnailUri });
  database
    .insert(clips)
    .values({
      id,
      tripId,
      fileUri,
      thumbnailUri,
      startedAt: formatInstant(startMs),
      utcOffsetMin: -new Date(startMs).getTimezoneOffset(),
      durationS,
      sizeBytes,
      resolution,
      camera,
      fpsChosen: fps,
      fpsMinUsed: fps,
      locked,
      state: 'saved',
      recovery,
      isFinalized: true,
    })
    .run();
  for (const { kind, offsetS, didLock = true } of seed.events ?? []) {
    const occurredAt = formatInstant(startMs + offsetS * 1000);
    const event = { id: createId(), tripId, kind, occurredAt, clipId: id, offsetS, didLock };
    database.insert(tripEvents).values(event).run();
  }
  return id;
}

function seedTrip(target: SeedTarget, seed: TripSeed): SeededTrip {
  const { database } = target;
  const { clips: clipSeeds, getFix = getDefaultFix, ...tripFields } = seed;
  const tripId = target.createId();
  const tripStartMs = Date.parse(seed.startedAt);
  const clipIds: string[] = [];
  const speedsMps: number[] = [];
  let cursorMs = tripStartMs;

  for (const clipSeed of clipSeeds) {
    const { durationS = 60, gapBeforeS = 0 } = clipSeed;
    if (gapBeforeS > 0) {
      const gap = { tripId, startedAt: formatInstant(cursorMs), durationS: gapBeforeS };
      database.insert(tripGaps).values(gap).run();
    }
    const startMs = cursorMs + gapBeforeS * 1000;
    const clipId = seedClip(target, clipSeed, { tripId, startMs, durationS });
    if (getFix && durationS > 0) {
      const samples = Array.from({ length: Math.ceil(durationS) }, (_, second) => {
        const timeMs = startMs + second * 1000;
        return { ...getFix((timeMs - tripStartMs) / 1000), clipId, t: formatInstant(timeMs) };
      });
      database.insert(telemetrySamples).values(samples).run();
      speedsMps.push(...samples.map((sample) => sample.speedMps ?? 0));
    }
    clipIds.push(clipId);
    cursorMs = startMs + durationS * 1000;
  }

  database
    .insert(trips)
    .values({
      state: 'finished',
      stopReason: seed.state === 'interrupted' ? 'interrupted' : 'user',
      ...tripFields,
      id: tripId,
      startedAt: formatInstant(tripStartMs),
      endedAt: formatInstant(cursorMs),
      distanceM: speedsMps.reduce((sum, speedMps) => sum + speedMps, 0),
      topSpeedMps: speedsMps.length > 0 ? Math.max(...speedsMps) : null,
    })
    .run();
  return { tripId, clipIds };
}

/**
 * Inserts ended trips, given oldest first. Call `recording.recoverFootage()` afterwards, so that
 * running services see them.
 */
export function seedFootage(target: SeedTarget, tripSeeds: TripSeed[]): SeededTrip[] {
  return target.database.transaction((database) =>
    tripSeeds.map((seed) => seedTrip({ ...target, database }, seed)),
  );
}
