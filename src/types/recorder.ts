import type { Camera, Resolution } from './settings';
import type { Unsubscribe } from './store';

/** How the phone is held. `landscapeLeft` has the top edge of the phone on the left. */
export type DeviceOrientation =
  'portrait' | 'portraitUpsideDown' | 'landscapeLeft' | 'landscapeRight';

/** Frame rates by resolution. An unsupported resolution or an absent camera has no entry. */
export type RecorderCapabilities = Partial<Record<Camera, Partial<Record<Resolution, number[]>>>>;

export interface ClipOptions {
  clipId: string;
  /** Relative to the document directory. Its directory exists. */
  filePath: string;
  camera: Camera;
  resolution: Resolution;
  fps: number;
  bitrateBps: number;
  orientation: DeviceOrientation;
  /** Whether the file gets an audio track. The track starts unmuted. */
  isAudioEnabled: boolean;
  isOverlayEnabled: boolean;
  /** For the time that the recorder draws by itself when no cue covers a frame. */
  utcOffsetMin: number;
  /** The recorder finishes the clip and reports `lowDiskSpace` when free space falls below this. */
  minFreeBytes: number;
}

/** Overlay text for the frames whose wall-clock time is in [startMs, endMs). */
export interface OverlayCue {
  startMs: number;
  endMs: number;
  text: string;
}

export interface ClipProbe {
  durationS: number;
  sizeBytes: number;
  /** The shorter side of a frame, which identifies the resolution in either orientation. */
  shortSidePx: number;
  fps: number;
  hasThumbnail: boolean;
}

export type InterruptionReason =
  'background' | 'cameraInUse' | 'systemPressure' | 'lowDiskSpace' | 'unknown';

export type RecorderEvent =
  /** At 1 Hz while a clip is open, even when no frames arrive. Totals are for that clip. */
  | {
      type: 'recordingProgress';
      clipId: string;
      sizeBytes: number;
      frameCount: number;
      durationS: number;
      /** False while muted, with no audio track, or while a call holds the microphone. */
      isAudioActive: boolean;
    }
  /** The file is closed. Sent once for each started clip, unless `recordingError` names it. */
  | { type: 'clipFinished'; clipId: string; sizeBytes: number; durationS: number }
  /** Capture has stopped. `clipFinished` for the open clip may come before or after. */
  | { type: 'recordingInterrupted'; reason: InterruptionReason }
  /** After an interruption: `startClip` can succeed again. */
  | { type: 'cameraAvailable' }
  /** Writing this clip failed and its file is closed. The partial file may still be playable. */
  | { type: 'recordingError'; clipId: string; message: string }
  /** A button of Android's recording notification was pressed. */
  | { type: 'notificationAction'; action: 'lock' | 'stop' };

/** Mechanism only: every recording rule is in `services/recording`. */
export interface Recorder {
  readonly fileExtension: 'mov' | 'mp4';
  getCapabilities(): Promise<RecorderCapabilities>;
  /** False when the OS would refuse the camera now, because the app is not visible. */
  canStartRecording(): boolean;
  /**
   * Opens a file and resolves with the wall-clock time of its first frame. With a clip open and
   * the same camera and resolution, it switches files with no frame lost. The previous clip's
   * `clipFinished` may come before or after this resolves.
   */
  startClip(options: ClipOptions): Promise<{ startedAtMs: number }>;
  /** Closes every open file and releases the camera. Does nothing when idle. */
  stopRecording(): Promise<void>;
  /** Resolves false when the rate cannot change within the open clip. */
  setFrameRate(fps: number): Promise<boolean>;
  setAudioMuted(isMuted: boolean): Promise<void>;
  /** Replaces all cues. */
  setOverlayCues(cues: OverlayCue[]): void;
  /**
   * Keeps Android's foreground service and JavaScript running with no clip open, so that recording
   * can start or resume while the app is not visible. Takes effect when the app is next visible.
   */
  setStandby(isEnabled: boolean): Promise<void>;
  /** Reads a complete or partial file and writes a JPEG thumbnail. Rejects when it is unplayable. */
  probeClip(filePath: string, thumbnailPath: string): Promise<ClipProbe>;
  subscribe(listener: (event: RecorderEvent) => void): Unsubscribe;
}
