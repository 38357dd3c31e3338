import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { SettingsService } from '../../types/settings';
import type { DeviceFit, OverLimitReason, StorageState } from '../../types/storage';
import type { Unsubscribe } from '../../types/store';
import { attemptOperation } from '../../utils/attemptOperation';
import { BYTES_PER_GB } from '../../utils/units';
import { ClipRepository, type ClipRow } from './ClipRepository';
import { ClipRetention } from './ClipRetention';
import { getThumbnailPath } from './footagePaths';
import { FootageTransactions } from './FootageTransactions';
import { checkDeviceFit, MIN_FREE_BYTES, selectClipsToPrune } from './storageRules';
import { TripRepository } from './TripRepository';

interface Dependencies extends Pick<Adapters, 'clock' | 'database' | 'files' | 'reportError'> {
  settings: SettingsService;
}

export interface LiveClipUsage {
  id: string;
  sizeBytes: number;
  /** The size of a clip of full length. */
  expectedBytes: number;
}

export function estimateClipBytes({ sizeBytes, expectedBytes }: LiveClipUsage): number {
  return Math.max(sizeBytes, expectedBytes);
}

/** Accounts for the space that clips use, and is the only code that deletes one. */
export class ClipStorage {
  readonly store: StoreApi<StorageState>;
  readonly transactions: FootageTransactions;
  readonly clips: ClipRepository;
  readonly trips: TripRepository;
  isLiveClipLocked = false;
  private readonly retention: ClipRetention;
  private liveClip: LiveClipUsage | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { clock, database, settings, reportError } = dependencies;
    this.transactions = new FootageTransactions(dependencies);
    this.clips = new ClipRepository(database, this.transactions);
    this.trips = new TripRepository(database, this.transactions);
    this.retention = new ClipRetention(clock);
    this.store = createStore(() => this.measureUsage());
    this.transactions.subscribe(() => {
      attemptOperation(() => this.readLiveRow(), reportError);
      this.publishUsage();
    });
    settings.store.subscribe(() => this.publishUsage());
  }

  /** `clip` is read again at each `publishUsage`, as it grows. */
  setLiveClip(clip: LiveClipUsage | null, isLocked: boolean): void {
    this.liveClip = clip;
    this.isLiveClipLocked = isLocked;
    this.publishUsage();
  }

  publishUsage(): void {
    this.store.setState(this.measureUsage());
  }

  /** Whether locked clips leave no room for a clip of `clipBytes`. */
  isFull(clipBytes: number): boolean {
    const { lockedBytes } = this.transactions.totals;
    return this.isLimitConfirmed() && lockedBytes + clipBytes > this.getLimitBytes();
  }

  isDeviceFull(): boolean {
    return this.dependencies.files.getFreeBytes() < MIN_FREE_BYTES;
  }

  getDeviceFit(): DeviceFit {
    const { files, settings } = this.dependencies;
    const availableBytes = files.getFreeBytes() + this.store.getState().usedBytes;
    return checkDeviceFit(settings.store.getState().storageLimitGB, availableBytes);
  }

  /** Prevents pruning until the returned function is called or `durationMs` has passed. */
  retainClip(clipId: string, durationMs?: number): Unsubscribe {
    return this.retention.addRetainer(clipId, 'clip', durationMs);
  }

  /** Keeps the clip's file in place, even through a manual delete, until `task` settles. */
  async retainFileDuring<Result>(clipId: string, task: () => Promise<Result>): Promise<Result> {
    const releaseFile = this.retention.addRetainer(clipId, 'file');
    try {
      return await task();
    } finally {
      releaseFile();
      this.unlinkDeletedClips();
    }
  }

  isFileRetained(clipId: string): boolean {
    return this.retention.isFileRetained(clipId);
  }

  planPruning(limitBytes: number): ClipRow[] {
    const liveBytes = this.liveClip ? estimateClipBytes(this.liveClip) : 0;
    return selectClipsToPrune({
      clipsOldestFirst: this.clips.iterateUnlockedClips(),
      usedBytes: this.transactions.totals.savedBytes + liveBytes,
      limitBytes,
      isRetained: (clipId) => this.retention.isClipRetained(clipId),
    });
  }

  /** Reports a failure instead of throwing, since recording must go on. */
  pruneClips(): void {
    if (!this.isLimitConfirmed()) return;
    attemptOperation(
      () => this.deleteClips(this.planPruning(this.getLimitBytes())),
      this.dependencies.reportError,
    );
  }

  /** Marks the rows first: a kill before the unlink then leaves nothing listed without a file. */
  deleteClips(clips: ClipRow[]): void {
    if (clips.length === 0) return;
    this.transactions.commitChanges(() => {
      for (const clip of clips) this.clips.markClipDeleted(clip);
      for (const tripId of new Set(clips.map((clip) => clip.tripId))) {
        this.trips.removeTripIfEmpty(tripId);
      }
    });
    this.unlinkDeletedClips();
  }

  /** Does not unlink the video: if it only appeared to be missing, the next launch adopts it. */
  removeMissingClip(clip: ClipRow): void {
    this.transactions.commitChanges(() => {
      this.clips.markClipDeleted(clip);
      this.clips.removeDeletedRow(clip.id);
      this.trips.removeTripIfEmpty(clip.tripId);
    });
    this.dependencies.files.deleteFile(getThumbnailPath(clip.id));
  }

  /** A clip whose unlink fails keeps its row, and the next call tries again. */
  unlinkDeletedClips(): void {
    const { reportError } = this.dependencies;
    attemptOperation(() => {
      for (const clip of this.clips.listDeletedClips()) {
        if (this.isFileRetained(clip.id)) continue;
        attemptOperation(() => this.unlinkClip(clip), reportError);
      }
    }, reportError);
  }

  private unlinkClip({ id, fileUri }: ClipRow): void {
    this.dependencies.files.deleteFile(fileUri);
    this.dependencies.files.deleteFile(getThumbnailPath(id));
    this.clips.removeDeletedRow(id);
  }

  /** Once its row is saved, the totals count the clip, so it is no longer the live one. */
  private readLiveRow(): void {
    const row = this.liveClip && this.clips.getClip(this.liveClip.id);
    if (row?.state !== 'recording') this.liveClip = null;
    this.isLiveClipLocked = row?.state === 'recording' && row.locked;
  }

  private isLimitConfirmed(): boolean {
    return this.dependencies.settings.store.getState().isLimitConfirmed;
  }

  private getLimitBytes(): number {
    return this.dependencies.settings.store.getState().storageLimitGB * BYTES_PER_GB;
  }

  private measureUsage(): StorageState {
    const { savedBytes, lockedBytes } = this.transactions.totals;
    const liveBytes = this.liveClip?.sizeBytes ?? 0;
    const usedBytes = savedBytes + liveBytes;
    const limitBytes = this.getLimitBytes();
    return {
      usedBytes,
      lockedBytes: lockedBytes + (this.isLiveClipLocked ? liveBytes : 0),
      limitBytes,
      overLimitReason: usedBytes > limitBytes ? this.getOverLimitReason(liveBytes) : null,
    };
  }

  private getOverLimitReason(liveBytes: number): OverLimitReason {
    if (!this.isLimitConfirmed()) return 'limitUnconfirmed';
    return this.isFull(liveBytes) ? 'lockedClips' : 'pruningDeferred';
  }
}
