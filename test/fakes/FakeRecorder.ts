import { SHORT_SIDES_PX } from '../../src/services/storage/videoSizes';
import type { Clock } from '../../src/types/device';
import type {
  ClipOptions,
  ClipProbe,
  InterruptionReason,
  OverlayCue,
  Recorder,
  RecorderCapabilities,
  RecorderEvent,
} from '../../src/types/recorder';
import type { Unsubscribe } from '../../src/types/store';
import { Emitter } from '../../src/utils/emitter';
import type { FakeFileStore } from './FakeFileStore';

const PROGRESS_INTERVAL_MS = 1000;
const THUMBNAIL_BYTES = 12_000;

interface OpenClip {
  options: ClipOptions;
  fps: number;
  durationS: number;
  frameCount: number;
  sizeBytes: number;
  writtenUntilMs: number;
}

/** Writes file sizes at the requested bitrate into a `FakeFileStore` as `clock` advances. */
export class FakeRecorder extends Emitter<RecorderEvent> implements Recorder {
  readonly fileExtension = 'mp4';
  capabilities: RecorderCapabilities = {
    rear: { '720p': [30, 60], '1080p': [30, 60], '4K': [30, 60] },
    front: { '720p': [30, 60], '1080p': [30] },
  };
  /** The result of `canStartRecording`. */
  isStartAllowed = true;
  supportsLiveFrameRate = true;
  /** The camera delivers no frames, while progress events continue. */
  isStalled = false;
  /** A phone call holds the microphone. */
  isCallActive = false;
  /** Above 0, `clipFinished` follows the call or event that closed the file. */
  finishDelayMs = 0;
  /** How long `startClip` waits for its first frame. */
  startDelayMs = 0;
  /** Bytes written for each byte that the bitrate predicts. */
  sizeFactor = 1;
  isStandby = false;
  cues: OverlayCue[] = [];
  openClip: OpenClip | null = null;
  private isMuted = false;
  private isCameraAvailable = true;
  private cancelProgressTimer: Unsubscribe | null = null;
  protected readonly clock: Clock;
  protected readonly files: FakeFileStore;

  constructor({ clock, files }: { clock: Clock; files: FakeFileStore }) {
    super();
    this.clock = clock;
    this.files = files;
  }

  async getCapabilities(): Promise<RecorderCapabilities> {
    return this.capabilities;
  }

  canStartRecording(): boolean {
    return this.isStartAllowed;
  }

  async startClip(options: ClipOptions): Promise<{ startedAtMs: number }> {
    const { camera, resolution, filePath, fps } = options;
    const open = this.openClip?.options;
    if (open?.camera !== camera || open.resolution !== resolution) this.finishClip();
    if (this.startDelayMs > 0) {
      await new Promise<void>((resolve) => this.clock.startTimer(resolve, this.startDelayMs));
    }
    // A start that fails also closes the open clip.
    this.finishClip();
    if (!this.isCameraAvailable || !this.capabilities[camera]?.[resolution]) {
      throw new Error(`The ${camera} camera is unavailable at ${resolution}`);
    }
    if (this.isStalled) throw new Error('No first frame arrived');
    if (!this.files.hasDirectory(filePath.split('/')[0])) {
      throw new Error(`The directory of ${filePath} does not exist`);
    }
    this.files.writeFile(filePath, { sizeBytes: 0 });
    const writtenUntilMs = this.clock.getMonotonicMs();
    this.openClip = { options, fps, durationS: 0, frameCount: 0, sizeBytes: 0, writtenUntilMs };
    this.isMuted = false;
    this.scheduleProgress(this.openClip);
    return { startedAtMs: this.clock.getWallTimeMs() };
  }

  async stopRecording(): Promise<void> {
    this.finishClip();
  }

  async setFrameRate(fps: number): Promise<boolean> {
    if (!this.openClip || !this.supportsLiveFrameRate) return false;
    this.openClip.fps = fps;
    return true;
  }

  async setAudioMuted(isMuted: boolean): Promise<void> {
    this.isMuted = isMuted;
  }

  setOverlayCues(cues: OverlayCue[]): void {
    this.cues = cues;
  }

  async setStandby(isEnabled: boolean): Promise<void> {
    this.isStandby = isEnabled;
  }

  async probeClip(filePath: string, thumbnailPath: string): Promise<ClipProbe> {
    const file = this.files.getFile(filePath);
    if (!file?.video) throw new Error(`${filePath} is not a playable video`);
    this.files.writeFile(thumbnailPath, { sizeBytes: THUMBNAIL_BYTES });
    return { ...file.video, sizeBytes: file.sizeBytes, hasThumbnail: true };
  }

  /** The text drawn on a frame captured now, or null when no cue covers it. */
  getOverlayText(): string | null {
    const nowMs = this.clock.getWallTimeMs();
    return this.cues.find((cue) => cue.startMs <= nowMs && nowMs < cue.endMs)?.text ?? null;
  }

  /** Takes the camera away until `restoreCamera`. */
  interruptCapture(reason: InterruptionReason): void {
    this.isCameraAvailable = false;
    this.finishClip();
    this.emit({ type: 'recordingInterrupted', reason });
  }

  restoreCamera(): void {
    this.isCameraAvailable = true;
    this.emit({ type: 'cameraAvailable' });
  }

  /** Closes the open clip with a write error. Its partial file stays playable. */
  failWrite(): void {
    const clip = this.closeFile();
    if (!clip) return;
    this.emit({ type: 'recordingError', clipId: clip.options.clipId, message: 'Write failed' });
  }

  private writeFrames(clip: OpenClip): void {
    const nowMs = this.clock.getMonotonicMs();
    const elapsedS = (nowMs - clip.writtenUntilMs) / 1000;
    clip.writtenUntilMs = nowMs;
    if (this.isStalled || elapsedS === 0) return;
    const { bitrateBps, filePath, resolution } = clip.options;
    clip.durationS += elapsedS;
    clip.frameCount += Math.round(elapsedS * clip.fps);
    clip.sizeBytes += Math.round((elapsedS * bitrateBps * this.sizeFactor) / 8);
    this.files.writeFile(filePath, {
      sizeBytes: clip.sizeBytes,
      video: { durationS: clip.durationS, shortSidePx: SHORT_SIDES_PX[resolution], fps: clip.fps },
    });
  }

  private scheduleProgress(clip: OpenClip): void {
    this.cancelProgressTimer = this.clock.startTimer(() => {
      this.writeFrames(clip);
      if (this.files.getFreeBytes() < clip.options.minFreeBytes) {
        this.finishClip();
        this.emit({ type: 'recordingInterrupted', reason: 'lowDiskSpace' });
        return;
      }
      this.scheduleProgress(clip);
      this.emit({
        type: 'recordingProgress',
        clipId: clip.options.clipId,
        sizeBytes: clip.sizeBytes,
        frameCount: clip.frameCount,
        durationS: clip.durationS,
        isAudioActive: clip.options.isAudioEnabled && !this.isMuted && !this.isCallActive,
      });
    }, PROGRESS_INTERVAL_MS);
  }

  private closeFile(): OpenClip | null {
    const clip = this.openClip;
    if (!clip) return null;
    this.cancelProgressTimer?.();
    this.writeFrames(clip);
    this.openClip = null;
    return clip;
  }

  private finishClip(): void {
    const clip = this.closeFile();
    if (!clip) return;
    const { options, sizeBytes, durationS } = clip;
    const emitFinished = (): void =>
      this.emit({ type: 'clipFinished', clipId: options.clipId, sizeBytes, durationS });
    if (this.finishDelayMs === 0) emitFinished();
    else this.clock.startTimer(emitFinished, this.finishDelayMs);
  }
}
