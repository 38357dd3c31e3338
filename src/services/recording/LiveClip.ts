import type { LiveClipUsage } from '../storage/ClipStorage';
import { type ClipFormat, getExpectedBytes } from './clipFormat';

/** What the recorder reports for a file that it closed normally. */
export interface FinishedFile {
  sizeBytes: number;
  durationS: number;
}

/** A clip from its start until its file is closed. */
export class LiveClip implements LiveClipUsage {
  readonly id: string;
  readonly tripId: string;
  readonly format: ClipFormat;
  /** The duration at which the clip boundary is due. */
  readonly plannedDurationS: number;
  readonly expectedBytes: number;
  /** Resolves null when the file was closed by an error. */
  readonly closing: Promise<FinishedFile | null>;
  /** Monotonic time of the first frame. */
  startMs = 0;
  /** Wall-clock time of the first frame. */
  startedAtMs = 0;
  utcOffsetMin = 0;
  /** Monotonic time at which it stopped being the live clip. */
  endMs: number | null = null;
  hasStarted = false;
  durationS = 0;
  sizeBytes = 0;
  frameCount = 0;
  fps: number;
  /** Differs from `fps` after the recorder has declined a change within the clip. */
  requestedFps: number;
  fpsMinUsed: number;
  isAudioActive: boolean;
  isMuted = false;
  private resolveClosing: (file: FinishedFile | null) => void = () => {};

  constructor(fields: Pick<LiveClip, 'id' | 'tripId' | 'format' | 'plannedDurationS'>) {
    this.id = fields.id;
    this.tripId = fields.tripId;
    this.format = fields.format;
    this.plannedDurationS = fields.plannedDurationS;
    this.expectedBytes = getExpectedBytes(fields.format);
    this.fps = fields.format.initialFps;
    this.requestedFps = this.fps;
    this.fpsMinUsed = this.fps;
    this.isAudioActive = fields.format.isAudioEnabled;
    this.closing = new Promise((resolve) => {
      this.resolveClosing = resolve;
    });
  }

  markClosed(file: FinishedFile | null): void {
    this.resolveClosing(file);
  }
}
