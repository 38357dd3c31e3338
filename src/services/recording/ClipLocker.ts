import type { Adapters } from '../../types/adapters';
import type { TripEvent } from '../../types/footage';
import type { RecordingNoticeKind } from '../../types/recording';
import type { ClipStorage } from '../storage/ClipStorage';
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

  /** Marks an event at the current time and returns the notice that describes the outcome. */
  markEvent(kind: TripEvent['kind']): RecordingNoticeKind {
    const { clipStorage, clock, reportError } = this.dependencies;
    const didLock = kind === 'manualLock' || canLockAutomatically(clipStorage.store.getState());
    const nowMs = clock.getMonotonicMs();
    if (didLock) this.windowEndMs = nowMs + LOCK_AFTER_MS;
    try {
      const clips = selectClipsToLock(this.recentClips, nowMs).filter((clip) =>
        clipStorage.clips.getClip(clip.id),
      );
      if (clips.length === 0) return 'lockFailed';
      this.storeEvent(clips, { kind, didLock });
      return didLock ? LOCKED_NOTICES[kind] : 'eventMarkedOnly';
    } catch (error) {
      reportError(error);
      return 'lockFailed';
    }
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
