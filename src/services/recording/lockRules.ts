import type { StorageState } from '../../types/storage';

export const LOCK_BEFORE_MS = 30_000;
export const LOCK_AFTER_MS = 15_000;

/** The clips that overlap the 30 s before `nowMs`. `endMs` is null for the live clip. */
export function selectClipsToLock<Span extends { endMs: number | null }>(
  clips: Span[],
  nowMs: number,
): Span[] {
  return clips.filter(({ endMs }) => endMs === null || nowMs - endMs < LOCK_BEFORE_MS);
}

/** Detected events stop locking at half the limit, so that false alarms cannot fill the storage. */
export function canLockAutomatically({ lockedBytes, limitBytes }: StorageState): boolean {
  return lockedBytes < limitBytes / 2;
}
