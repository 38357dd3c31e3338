import type { Adapters } from '../../types/adapters';
import type { Trip } from '../../types/footage';
import type { LocationFix } from '../../types/geo';
import { attemptOperation } from '../../utils/attemptOperation';
import { MAX_FIX_AGE_MS } from '../../utils/overlay';
import type { ClipStorage } from '../storage/ClipStorage';
import type { LiveClip } from './LiveClip';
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
  private previousClip: LiveClip | null = null;
  private earlierClipsS = 0;
  private wasInterrupted = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly tripId: string,
  ) {}

  get recordedS(): number {
    return this.earlierClipsS + (this.recordedClip?.durationS ?? 0);
  }

  logFix(liveClip: LiveClip, fix: LocationFix): void {
    const clip = this.findClipAt(liveClip, fix.timestampMs);
    if (!clip) return;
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
    this.logGapUntil(clip.startMs, clip.startedAtMs);
    this.earlierClipsS = this.recordedS;
    this.previousClip = this.recordedClip;
    this.recordedClip = clip;
    this.wasInterrupted = false;
  }

  logInterruption(): void {
    this.wasInterrupted = true;
    this.logChanges({ state: 'interrupted' });
  }

  logChanges(changes: Partial<Trip>): void {
    this.writeTrip((trips) => trips.updateTrip(this.tripId, changes));
  }

  /** `endMs` is the monotonic time at which the stop was requested. */
  logEnd(endMs: number, ending: Pick<Trip, 'state' | 'stopReason'>): void {
    const { clock } = this.dependencies;
    const endedAtMs = clock.getWallTimeMs() - (clock.getMonotonicMs() - endMs);
    const endedAt = new Date(endedAtMs).toISOString();
    this.logGapUntil(endMs, endedAtMs);
    this.writeTrip((trips) => trips.endTrip(this.tripId, { ...ending, endedAt }));
  }

  /** A delayed or batched fix can belong to the clip before the live one. */
  private findClipAt(liveClip: LiveClip, timestampMs: number): LiveClip | null {
    if (timestampMs >= liveClip.startedAtMs - MAX_FIX_AGE_MS) return liveClip;
    const clip = this.recordedClip === liveClip ? this.previousClip : this.recordedClip;
    if (!clip || !this.dependencies.clipStorage.clips.getClip(clip.id)) return null;
    const offsetS = (timestampMs - clip.startedAtMs) / 1000;
    return offsetS >= 0 && offsetS <= clip.durationS ? clip : null;
  }

  private logGapUntil(monotonicMs: number, wallTimeMs: number): void {
    const clip = this.recordedClip;
    if (!clip) return;
    // The monotonic clock pauses while the phone sleeps, which it can only do with the camera off.
    const wallElapsedMs = this.wasInterrupted ? wallTimeMs - clip.startedAtMs : 0;
    const durationS = Math.max(monotonicMs - clip.startMs, wallElapsedMs) / 1000 - clip.durationS;
    if (durationS < MIN_GAP_S) return;
    const startedAt = new Date(clip.startedAtMs + clip.durationS * 1000).toISOString();
    this.writeTrip((trips) => trips.insertGap(this.tripId, { startedAt, durationS }));
  }

  private writeTrip(write: (trips: ClipStorage['trips']) => void): void {
    const { clipStorage, reportError } = this.dependencies;
    attemptOperation(() => write(clipStorage.trips), reportError);
  }
}
