import type { Adapters } from '../../types/adapters';
import type { Trip } from '../../types/footage';
import type { LocationFix } from '../../types/geo';
import { attemptOperation } from '../../utils/attemptOperation';
import type { ClipStorage } from '../storage/ClipStorage';
import type { LiveClip } from './LiveClip';
import { MAX_FIX_AGE_MS } from '../../utils/overlay';
import { INITIAL_TRIP_PROGRESS, updateTripProgress } from './tripStatistics';

/** Above the 1 s by which a clip's reported duration can lag. */
const MIN_GAP_S = 1.5;

interface Dependencies extends Pick<Adapters, 'clock' | 'reportError'> {
  clipStorage: ClipStorage;
}

/** Stores what happens on an open trip. A failed write is reported and never stops the video. */
export class TripLog {
  private progress = INITIAL_TRIP_PROGRESS;
  /** The newest clip that has frames. */
  private recordedClip: LiveClip | null = null;
  private earlierClipsS = 0;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly tripId: string,
  ) {}

  get recordedS(): number {
    return this.earlierClipsS + (this.recordedClip?.durationS ?? 0);
  }

  logFix(clip: LiveClip, fix: LocationFix): void {
    if (fix.timestampMs < clip.startedAtMs - MAX_FIX_AGE_MS) return;
    const { timestampMs, lat, lon, speedMps, headingDeg, accuracyM } = fix;
    const t = new Date(timestampMs).toISOString();
    const sample = { clipId: clip.id, t, lat, lon, speedMps, headingDeg, accuracyM };
    this.progress = updateTripProgress(this.progress, fix);
    const { distanceM, topSpeedMps } = this.progress;
    this.writeTrip((trips) =>
      trips.insertTelemetrySample(this.tripId, sample, { distanceM, topSpeedMps }),
    );
  }

  /** The first frames of a clip end any gap before it. */
  logFrames(clip: LiveClip): void {
    if (this.recordedClip && clip.startMs <= this.recordedClip.startMs) return;
    this.logGapUntil(clip.startMs);
    this.earlierClipsS = this.recordedS;
    this.recordedClip = clip;
  }

  logChanges(changes: Partial<Trip>): void {
    this.writeTrip((trips) => trips.updateTrip(this.tripId, changes));
  }

  /** `endMs` is the monotonic time at which the stop was requested. */
  logEnd(endMs: number, ending: Pick<Trip, 'state' | 'stopReason'>): void {
    const endedAt = new Date(this.dependencies.clock.getWallTimeMs()).toISOString();
    this.logGapUntil(endMs);
    this.writeTrip((trips) => trips.endTrip(this.tripId, { ...ending, endedAt }));
  }

  private logGapUntil(gapEndMs: number): void {
    const clip = this.recordedClip;
    if (!clip) return;
    const durationS = (gapEndMs - clip.startMs) / 1000 - clip.durationS;
    if (durationS < MIN_GAP_S) return;
    const startedAt = new Date(clip.startedAtMs + clip.durationS * 1000).toISOString();
    this.writeTrip((trips) => trips.insertGap(this.tripId, { startedAt, durationS }));
  }

  private writeTrip(write: (trips: ClipStorage['trips']) => void): void {
    const { clipStorage, reportError } = this.dependencies;
    attemptOperation(() => write(clipStorage.trips), reportError);
  }
}
