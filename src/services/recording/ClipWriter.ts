import type { Adapters } from '../../types/adapters';
import type { RecorderEvent } from '../../types/recorder';
import { attemptOperation } from '../../utils/attemptOperation';
import type { ClipStorage } from '../storage/ClipStorage';
import { createClipPath } from '../storage/footagePaths';
import { MIN_FREE_BYTES } from '../storage/storageRules';
import type { ClipFinalizer } from './ClipFinalizer';
import type { ClipLocker } from './ClipLocker';
import { type DriveTimers, TimeoutError } from './DriveTimers';
import { LOCK_BEFORE_MS } from './lockRules';
import type { LiveClip } from './LiveClip';

export const RECORDER_TIMEOUT_MS = 10_000;

export type ClipEvent = Extract<RecorderEvent, { clipId: string }>;

interface Dependencies extends Pick<Adapters, 'clock' | 'recorder' | 'reportError'> {
  clipStorage: ClipStorage;
  finalizer: ClipFinalizer;
  locker: ClipLocker;
  timers: DriveTimers;
}

/** Keeps the recorder's files and the clip rows in step. A row exists before its file does. */
export class ClipWriter {
  /** The one clip whose row is in the `recording` state. */
  liveClip: LiveClip | null = null;
  /** The live clip, and earlier ones that are still being finalized. */
  private readonly trackedClips = new Map<string, LiveClip>();

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Replaces the live clip with `clip`. If the row cannot be stored, it throws with `liveClip`
   * unchanged and still recording. If the recorder fails, it throws with `clip` as `liveClip`.
   */
  async startClip(clip: LiveClip): Promise<void> {
    const { clipStorage, clock, locker, recorder, reportError } = this.dependencies;
    clip.startMs = clock.getMonotonicMs();
    clip.startedAtMs = clock.getWallTimeMs();
    clip.utcOffsetMin = clock.getUtcOffsetMin();
    const filePath = createClipPath(clip.id, clip.startedAtMs, recorder.fileExtension);
    const previousClip = this.liveClip;

    this.replaceLiveRow(clip, filePath);
    this.finalizeLiveClip();
    this.liveClip = clip;
    this.trackedClips.set(clip.id, clip);
    locker.addClip(clip);
    clipStorage.pruneClips();

    try {
      await this.openFile(clip, filePath);
    } finally {
      // The previous file receives frames until the start has settled.
      if (previousClip) this.markClipEnded(previousClip);
    }
    const startedAt = new Date(clip.startedAtMs).toISOString();
    attemptOperation(() => clipStorage.clips.updateClip(clip.id, { startedAt }), reportError);
  }

  /** Releases the camera and saves the live clip. Never rejects. */
  async stopCapture(): Promise<void> {
    const { clipStorage, recorder, reportError, timers } = this.dependencies;
    await timers
      .applyTimeout('stopRecording', recorder.stopRecording(), RECORDER_TIMEOUT_MS)
      .catch(reportError);
    attemptOperation(() => this.saveLiveRow(), reportError);
    clipStorage.setLiveClip(null, false);
    this.finalizeLiveClip();
  }

  /** A rate that the recorder declines applies from the next clip. */
  async setFrameRate(clip: LiveClip, fps: number): Promise<void> {
    const { clipStorage, recorder, timers } = this.dependencies;
    clip.requestedFps = fps;
    const change = recorder.setFrameRate(fps);
    if (!(await timers.applyTimeout('setFrameRate', change, RECORDER_TIMEOUT_MS))) return;
    clip.fps = fps;
    clip.fpsMinUsed = Math.min(clip.fpsMinUsed, fps);
    clipStorage.clips.updateClip(clip.id, { fpsMinUsed: clip.fpsMinUsed });
  }

  async setAudioMuted(clip: LiveClip, isMuted: boolean): Promise<void> {
    const { recorder, timers } = this.dependencies;
    const change = recorder.setAudioMuted(isMuted);
    await timers.applyTimeout('setAudioMuted', change, RECORDER_TIMEOUT_MS);
    clip.isMuted = isMuted;
    clip.isAudioActive = !isMuted;
  }

  getTrackedClip(clipId: string): LiveClip | undefined {
    return this.trackedClips.get(clipId);
  }

  applyClipEvent(clip: LiveClip, event: ClipEvent): void {
    if (event.type === 'recordingError') {
      this.dependencies.reportError(new Error(`Clip ${clip.id} failed: ${event.message}`));
      return clip.markClosed(null);
    }
    clip.sizeBytes = event.sizeBytes;
    clip.durationS = event.durationS;
    if (event.type === 'clipFinished') return clip.markClosed(event);
    clip.frameCount = event.frameCount;
    clip.isAudioActive = event.isAudioActive && !clip.isMuted;
    this.dependencies.clipStorage.publishUsage();
  }

  private replaceLiveRow(clip: LiveClip, filePath: string): void {
    const { clipStorage, locker } = this.dependencies;
    const { camera, resolution, fpsChosen } = clip.format;
    const isLocked = locker.isWindowOpen();
    clipStorage.transactions.commitChanges(() => {
      this.saveLiveRow();
      clipStorage.clips.insertClip({
        id: clip.id,
        tripId: clip.tripId,
        fileUri: filePath,
        startedAt: new Date(clip.startedAtMs).toISOString(),
        utcOffsetMin: clip.utcOffsetMin,
        resolution,
        camera,
        fpsChosen,
        fpsMinUsed: clip.fpsMinUsed,
        locked: isLocked,
        state: 'recording',
      });
    });
    clipStorage.setLiveClip(clip, isLocked);
  }

  /** Stores the last reported figures, which finalizing then corrects. */
  private saveLiveRow(): void {
    if (!this.liveClip) return;
    const { id, sizeBytes, durationS } = this.liveClip;
    this.dependencies.clipStorage.clips.updateClip(id, { state: 'saved', sizeBytes, durationS });
  }

  private finalizeLiveClip(): void {
    const clip = this.liveClip;
    if (!clip) return;
    this.liveClip = null;
    this.markClipEnded(clip);
    void this.dependencies.finalizer.finalizeClip(clip.id, clip.closing).then(() => {
      this.trackedClips.delete(clip.id);
    });
  }

  /** Keeps the clip from being pruned for as long as a lock can reach it. */
  private markClipEnded(clip: LiveClip): void {
    clip.endMs = this.dependencies.clock.getMonotonicMs();
    this.dependencies.clipStorage.retainClip(clip.id, LOCK_BEFORE_MS);
  }

  private async openFile(clip: LiveClip, filePath: string): Promise<void> {
    const { clock, recorder, timers } = this.dependencies;
    const { camera, resolution, orientation, isAudioEnabled, isOverlayEnabled } = clip.format;
    const starting = recorder.startClip({
      clipId: clip.id,
      filePath,
      camera,
      resolution,
      fps: clip.fps,
      bitrateBps: clip.format.bytesPerSecond * 8,
      orientation,
      isAudioEnabled,
      isOverlayEnabled,
      utcOffsetMin: clip.utcOffsetMin,
      minFreeBytes: MIN_FREE_BYTES,
    });
    try {
      const { startedAtMs } = await timers.applyTimeout('startClip', starting, RECORDER_TIMEOUT_MS);
      clip.startMs = clock.getMonotonicMs() - (clock.getWallTimeMs() - startedAtMs);
      clip.startedAtMs = startedAtMs;
      clip.hasStarted = true;
    } catch (error) {
      // No event follows a rejected start. After a timeout the file may still open and close.
      if (!(error instanceof TimeoutError)) clip.markClosed(null);
      throw error;
    }
  }
}
