import type { StorageLimitGB } from './settings';
import type { ReadableStore } from './store';

/**
 * `pruningDeferred`: the clips that would go are in use, recent, or were unlocked or kept after the
 * last pruning. They go during the current or next recording.
 */
export type OverLimitReason = 'limitUnconfirmed' | 'lockedClips' | 'pruningDeferred';

export interface StorageState {
  /** Saved clips plus the bytes written to the live clip. */
  usedBytes: number;
  lockedBytes: number;
  limitBytes: number;
  /** Set exactly while `usedBytes` exceeds `limitBytes`. */
  overLimitReason: OverLimitReason | null;
}

/** The clips that a lower limit would prune. */
export interface PruningPreview {
  clipCount: number;
  sizeBytes: number;
  oldestStartedAt: string;
  newestStartedAt: string;
}

export interface DeviceFit {
  doesLimitFit: boolean;
  /** Null when not even the smallest limit fits. */
  largestFittingLimitGB: StorageLimitGB | null;
}

export interface StorageService {
  store: ReadableStore<StorageState>;
  /** Null when nothing would be pruned. */
  previewPruning(limitGB: StorageLimitGB): PruningPreview | null;
  /** Whether the phone can hold the current limit and still keep 1 GB free. */
  getDeviceFit(): DeviceFit;
  /** Recording time that `limitGB` holds in the format that the default camera records. */
  estimateCapacityS(limitGB: StorageLimitGB): number;
  /** Stores the limit and prunes down to it. */
  setStorageLimit(limitGB: StorageLimitGB): Promise<void>;
}
