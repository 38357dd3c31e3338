export const LOCK_BEFORE_MS = 30_000;
export const LOCK_AFTER_MS = 15_000;

/** The clips that overlap the 30 s before `nowMs`. `endMs` is null for the live clip. */
export function selectClipsToLock<Span extends { endMs: number | null }>(
  clips: Span[],
  nowMs: number,
): Span[] {
  return clips.filter(({ endMs }) => endMs === null || nowMs - endMs < LOCK_BEFORE_MS);
}

interface LockBudget {
  limitBytes: number;
  lockedBytes: number;
  /** What will be locked once the window has closed, if this event locks. */
  projectedLockedBytes: number;
  clipBytes: number;
}

/**
 * A false alarm must never stop recording. So a detected event locks only below half the limit,
 * and only if a clip still fits afterwards, which matters for large clips under a small limit.
 */
export function canLockAutomatically(budget: LockBudget): boolean {
  const { limitBytes, lockedBytes, projectedLockedBytes, clipBytes } = budget;
  return lockedBytes < limitBytes / 2 && projectedLockedBytes + clipBytes <= limitBytes;
}
