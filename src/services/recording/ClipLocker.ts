import type { Adapters } from '../../types/adapters';
import type { TripEvent } from '../../types/footage';
import type { RecordingNoticeKind } from '../../types/recording';
import type { ClipRow } from '../storage/ClipRepository';
import { type ClipStorage, estimateClipBytes } from '../storage/ClipStorage';
import type { LiveClip } from './LiveClip';
import { canLockAutomatically, LOCK_AFTER_MS, selectClipsToLock } from './lockRules';

interface Dependencies extends Pick<Adapters, 'clock' | 'createId' | 'reportError'> {
  clipStorage: ClipStorage;
}

type ClipSpan = Pick<LiveClip, 'id' | 'tripId' | 'startMs' | 'endMs' | 'hasStarted'>;

const LOCKED_NOTICES: Record<TripEvent['kind'], RecordingNoticeKind> = {
  manualLock: 'clipLocked',
  impact: 'impactLocked',
  hardBraking: 'hardBrakingLocked',
};

/** Locks the clips around an event. It is synchronous, so a lock never waits for the recorder. */
export class ClipLocker {
  private recentClips: ClipSpan[] = [];
  /** Monotonic. A clip that starts before this time starts locked. */
  private windowEndMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {}

  addClip(clip: ClipSpan): void {
    const nowMs = this.dependencies.clock.getMonotonicMs();
    this.recentClips = [...selectClipsToLock(this.recentClips, nowMs), clip];
  }

  /** Reads what an earlier process stored, so that a lock window can span a relaunch. */
  restoreWindow(): void {
    const { clipStorage, clock } = this.dependencies;
    const nowMs = clock.getMonotonicMs();
    const toMonotonicMs = (instant: string): number =>
      Date.parse(instant) - clock.getWallTimeMs() + nowMs;

    // A time in the future means that the clock was set back, so the real age is unknown.
    const lockedAt = clipStorage.trips.getLastLockedAt();
    if (lockedAt && toMonotonicMs(lockedAt) <= nowMs) {
      this.windowEndMs = Math.max(this.windowEndMs, toMonotonicMs(lockedAt) + LOCK_AFTER_MS);
    }
    const storedClips = clipStorage.clips
      .listNewestClips()
      .filter((row) => !this.recentClips.some((clip) => clip.id === row.id))
      .map(({ id, tripId, startedAt, durationS }) => {
        const startMs = toMonotonicMs(startedAt);
        return { id, tripId, startMs, endMs: startMs + durationS * 1000, hasStarted: true };
      })
      .filter((clip) => clip.startMs <= nowMs);
    this.recentClips = [...selectClipsToLock(storedClips, nowMs), ...this.recentClips];
  }

  isWindowOpen(): boolean {
    return this.dependencies.clock.getMonotonicMs() < this.windowEndMs;
  }

  /** Returns the notice that describes the outcome. */
  lockManually(): RecordingNoticeKind {
    return this.markEvent('manualLock', () => true);
  }

  /** Marks a detected event, locks it if the storage limit allows, and returns the matching notice. */
  markIncident(kind: TripEvent['kind'], liveClip: LiveClip): RecordingNoticeKind {
    return this.markEvent(kind, (rows) => this.canLockWindow(rows, liveClip));
  }

  private markEvent(
    kind: TripEvent['kind'],
    shouldLock: (rows: ClipRow[]) => boolean,
  ): RecordingNoticeKind {
    const { clipStorage, clock, reportError } = this.dependencies;
    const nowMs = clock.getMonotonicMs();
    try {
      const spans = selectClipsToLock(this.recentClips, nowMs);
      const rows = spans.flatMap((span) => clipStorage.clips.getClip(span.id) ?? []);
      const didLock = shouldLock(rows);
      if (didLock) this.windowEndMs = nowMs + LOCK_AFTER_MS;
      const storedSpans = spans.filter((span) => rows.some((row) => row.id === span.id));
      if (storedSpans.length > 0) this.storeEvent(storedSpans, { kind, didLock });
      if (!storedSpans.some((span) => span.hasStarted)) return 'nothingToLock';
      return didLock ? LOCKED_NOTICES[kind] : 'eventMarkedOnly';
    } catch (error) {
      reportError(error);
      return 'lockFailed';
    }
  }

  private canLockWindow(rows: ClipRow[], liveClip: LiveClip): boolean {
    const { store, transactions } = this.dependencies.clipStorage;
    const clipBytes = estimateClipBytes(liveClip);
    const earlierBytes = rows
      .filter((row) => row.state === 'saved' && !row.locked)
      .reduce((sum, row) => sum + row.sizeBytes, 0);
    const reachesNextClip = (liveClip.plannedDurationS - liveClip.durationS) * 1000 < LOCK_AFTER_MS;
    if (!reachesNextClip && rows.every((row) => row.locked)) return true;
    const windowBytes = earlierBytes + (reachesNextClip ? 2 : 1) * clipBytes;
    const projectedLockedBytes = transactions.totals.lockedBytes + windowBytes;
    return canLockAutomatically({ ...store.getState(), projectedLockedBytes, clipBytes });
  }

  private storeEvent(clips: ClipSpan[], event: Pick<TripEvent, 'kind' | 'didLock'>): void {
    const { clipStorage, clock, createId } = this.dependencies;
    const eventClip = clips.filter((clip) => clip.hasStarted).pop() ?? clips[0];
    const offsetMs = (eventClip.endMs ?? clock.getMonotonicMs()) - eventClip.startMs;
    const clipIds = clips.map((clip) => clip.id);
    clipStorage.transactions.commitChanges(() => {
      if (event.didLock) clipStorage.clips.setClipsLocked(clipIds, true);
      clipStorage.trips.insertEvent({
        ...event,
        id: createId(),
        tripId: eventClip.tripId,
        occurredAt: new Date(clock.getWallTimeMs()).toISOString(),
        clipId: eventClip.id,
        offsetS: Math.max(0, offsetMs / 1000),
      });
    });
    clipStorage.transactions.flushToDisk();
  }
}
