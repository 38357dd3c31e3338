import assert from 'node:assert/strict';

import type { ClipRow } from '../../../src/services/storage/ClipRepository';
import { getBytesPerSecond } from '../../../src/services/storage/videoSizes';
import { BYTES_PER_GB } from '../../../src/utils/units';
import type { FootageApp } from './FootageApp';

const CLIP_LENGTH_S = 60;

function sumSizes(clips: ClipRow[]) {
  return clips.reduce((sum, clip) => sum + clip.sizeBytes, 0);
}

/** The storage rules, stated apart from the services. It audits every commit as it happens. */
export class FootageModel {
  prunedCount = 0;
  isClipStarting = false;
  readonly sharedIds: string[] = [];
  private app!: FootageApp;
  private clips: ClipRow[] = [];
  private killedClipId: string | undefined;
  private replacedClipId: string | undefined;
  private lockWindowEndMs = -Infinity;
  private readonly lockedIds = new Set<string>();
  private readonly userDeletedIds = new Set<string>();
  /** Clips that were live while a stop for full storage was pending. */
  private readonly keptIds = new Set<string>();
  private readonly endTimesMs = new Map<string, number>();
  private readonly failures: unknown[] = [];

  /** Follows a new process, before it launches. What the last one held in memory is gone. */
  observeApp(app: FootageApp) {
    this.app = app;
    this.killedClipId = app.listClipRows().find((clip) => clip.state === 'recording')?.id;
    this.clips = this.readClips();
    this.lockWindowEndMs = -Infinity;
    this.sharedIds.length = 0;
    this.keptIds.clear();
    this.endTimesMs.clear();
    this.isClipStarting = false;

    this.observeClipStarts();
    app.library.store.subscribe(() => this.auditCommit());
    app.recording.store.subscribe(({ status, isStorageStopPending, liveClipId }) => {
      if (status === 'starting') this.keptIds.clear();
      if (isStorageStopPending && liveClipId) this.keptIds.add(liveClipId);
    });
  }

  expectLockWindow() {
    this.lockWindowEndMs = this.nowMs + 15_000;
    for (const clip of this.clips) {
      if (clip.state === 'recording' || this.isRecent(clip)) this.lockedIds.add(clip.id);
    }
  }

  expectLockState(clipId: string, isLocked: boolean) {
    if (isLocked) this.lockedIds.add(clipId);
    else this.lockedIds.delete(clipId);
  }

  expectDeletion(clipId: string) {
    const clip = this.clips.find(({ id }) => id === clipId);
    if (clip?.state === 'saved') this.userDeletedIds.add(clipId);
  }

  /** Call once pending work has settled. */
  checkInvariants() {
    if (this.failures.length > 0) throw this.failures[0];
    this.checkRowsAndFiles();
    this.checkRecordingState();
    this.checkUsage();
    for (const clip of this.clips) {
      assert(clip.locked || !this.lockedIds.has(clip.id), `${clip.id} must be locked`);
    }
  }

  private get nowMs() {
    return this.app.phone.clock.getMonotonicMs();
  }

  private get limitBytes() {
    return this.app.settings.store.getState().storageLimitGB * BYTES_PER_GB;
  }

  /** The clip that a start replaces ends when that start has settled. */
  private observeClipStarts() {
    const { recorder } = this.app;
    const startClip = recorder.startClip.bind(recorder);
    recorder.startClip = (options) => {
      const { replacedClipId } = this;
      this.isClipStarting = true;
      return startClip(options).finally(() => {
        this.isClipStarting = false;
        if (replacedClipId) this.endTimesMs.set(replacedClipId, this.nowMs);
      });
    };
  }

  private readClips() {
    return this.app
      .listClipRows()
      .filter((clip) => clip.state !== 'deleted')
      .map((clip): ClipRow => (clip.id === this.killedClipId ? { ...clip, state: 'saved' } : clip));
  }

  private getFileBytes(clip: ClipRow) {
    return this.app.phone.files.getSizeBytes(clip.fileUri) ?? 0;
  }

  private isRecent(clip: ClipRow) {
    return this.nowMs - (this.endTimesMs.get(clip.id) ?? -Infinity) < 30_000;
  }

  private isProtected(clip: ClipRow) {
    return (
      clip.state === 'recording' ||
      clip.locked ||
      this.sharedIds.includes(clip.id) ||
      this.isRecent(clip)
    );
  }

  private isPrunable(clip: ClipRow) {
    return !this.isProtected(clip) && !this.keptIds.has(clip.id);
  }

  /** A failure is stored, since the services would catch and report a thrown one. */
  private auditCommit() {
    const previousClips = this.clips;
    const previousLiveClip = previousClips.find((clip) => clip.state === 'recording');
    this.clips = this.readClips();
    for (const clip of this.clips) {
      const previousState = previousClips.find(({ id }) => id === clip.id)?.state;
      if (!previousState && this.nowMs < this.lockWindowEndMs) this.lockedIds.add(clip.id);
      if (!previousState) this.replacedClipId = previousLiveClip?.id;
      if (previousState === 'recording' && clip.state === 'saved') {
        this.endTimesMs.set(clip.id, this.nowMs);
      }
    }
    const prunedClips = previousClips.filter(
      (clip) =>
        !this.clips.some(({ id }) => id === clip.id) &&
        !this.userDeletedIds.has(clip.id) &&
        (this.getFileBytes(clip) > 0 || clip.state === 'recording'),
    );
    try {
      assert(this.clips.filter((clip) => clip.state === 'recording').length <= 1, 'two live clips');
      if (prunedClips.length > 0) this.auditPruning(prunedClips);
    } catch (error) {
      this.failures.push(error);
    }
  }

  private auditPruning(prunedClips: ClipRow[]) {
    this.prunedCount += prunedClips.length;
    for (const clip of prunedClips) assert(!this.isProtected(clip), `${clip.id} was protected`);

    const newestPruned = prunedClips[prunedClips.length - 1];
    const skippedClip = this.clips.find(
      (clip) => clip.sequence < newestPruned.sequence && this.isPrunable(clip),
    );
    assert(!skippedClip, `${newestPruned.id} was pruned before the older ${skippedClip?.id}`);

    const live = this.clips.find((clip) => clip.state === 'recording');
    const expectedBytes = live
      ? getBytesPerSecond(live.resolution, live.fpsChosen) * CLIP_LENGTH_S
      : 0;
    const liveBytes = live ? Math.max(expectedBytes, this.getFileBytes(live)) : 0;
    const usedBytes = sumSizes(this.clips.filter((clip) => clip !== live)) + liveBytes;
    assert(
      usedBytes + newestPruned.sizeBytes > this.limitBytes,
      `${newestPruned.id} would have fit`,
    );
  }

  private checkRowsAndFiles() {
    const rowPaths = this.app.listClipRows().map((clip) => clip.fileUri);
    for (const path of this.app.listVideoPaths())
      assert(rowPaths.includes(path), `${path} has no row`);
    for (const clip of this.clips.filter(({ state }) => state === 'saved')) {
      assert.equal(this.app.phone.files.getSizeBytes(clip.fileUri), clip.sizeBytes);
    }
  }

  private checkRecordingState() {
    const { state, recorder } = this.app;
    const openClipId = recorder.openClip?.options.clipId;
    const liveIds = this.clips.filter((clip) => clip.state === 'recording').map(({ id }) => id);
    const recordingTrips = this.app.listTripRows().filter((trip) => trip.state === 'recording');
    assert.equal(state.status === 'recording', openClipId !== undefined, 'REC');
    assert.deepEqual(liveIds, openClipId ? [openClipId] : []);
    assert.deepEqual(
      recordingTrips.map(({ id }) => id),
      openClipId ? [state.tripId] : [],
    );
  }

  private checkUsage() {
    const { usage, state } = this.app;
    const sumFiles = (clips: ClipRow[]) =>
      clips.reduce((sum, clip) => sum + this.getFileBytes(clip), 0);
    assert.equal(usage.usedBytes, sumFiles(this.clips));
    assert.equal(usage.lockedBytes, sumFiles(this.clips.filter((clip) => clip.locked)));
    if (usage.usedBytes <= this.limitBytes) return assert.equal(usage.overLimitReason, null);

    const fixedBytes = sumFiles(this.clips.filter((clip) => clip.locked || clip.state !== 'saved'));
    const isFull = fixedBytes > this.limitBytes;
    assert.equal(usage.overLimitReason, isFull ? 'lockedClips' : 'pruningDeferred');
    if (state.status !== 'recording') return;
    assert(!isFull || state.isStorageStopPending, 'no warning of the stop');
    assert(
      !this.clips.some((clip) => this.isPrunable(clip)),
      'over the limit with a prunable clip',
    );
  }
}
