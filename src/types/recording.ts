import type { StopReason } from './footage';
import type { InterruptionReason, RecorderCapabilities } from './recorder';
import type { Camera, Resolution, StorageLimitGB } from './settings';
import type { ReadableStore } from './store';

/** Only `recording` means that frames are being written. */
export type RecordingStatus = 'idle' | 'starting' | 'recording' | 'interrupted' | 'stopping';

/** The parts of the overlay line. A part without a fresh value is "—". */
export interface OverlayFields {
  date: string;
  time: string;
  speed: string;
  heading: string;
  position: string;
}

export type RecordingNoticeKind =
  | 'clipLocked'
  | 'impactLocked'
  | 'hardBrakingLocked'
  | 'eventMarkedOnly'
  | 'lockFailed'
  | 'nothingToLock'
  | 'batteryLow'
  | 'microphoneDenied'
  | 'cameraUnavailable'
  | 'storageFull'
  | 'deviceFull';

export interface RecordingNotice {
  /** Distinguishes two notices of one kind. */
  id: number;
  kind: RecordingNoticeKind;
}

export interface RecordingState {
  status: RecordingStatus;
  capabilities: RecorderCapabilities;
  tripId: string | null;
  liveClipId: string | null;
  /** Video written on this trip. */
  recordedS: number;
  camera: Camera;
  resolution: Resolution;
  fps: number;
  /** The thermal limits in force. */
  throttle: 'none' | 'serious' | 'critical';
  isAudioOn: boolean;
  isLiveClipLocked: boolean;
  /** Updated every second while recording, also when the overlay is not burned in. */
  overlay: OverlayFields | null;
  /** Set while the status is `interrupted`. */
  interruptionReason: InterruptionReason | null;
  /** Recording stops at the end of this clip unless the user makes room. */
  isStorageStopPending: boolean;
  /** The latest notice, until it is dismissed or the next trip starts. */
  notice: RecordingNotice | null;
  /** How the previous trip ended, until the next one starts. */
  lastStop: { tripId: string; reason: StopReason } | null;
}

export interface TripLabel {
  routeId: string | null;
  destinationName: string | null;
}

export interface StartOptions {
  label?: TripLabel;
  /** Records one clip although locked clips leave no room for it. */
  allowsSingleClip?: boolean;
  /** Records although the device cannot hold the limit. */
  allowsOversizedLimit?: boolean;
}

export type StartRefusal =
  | { reason: 'cameraDenied' }
  | { reason: 'appNotVisible' }
  | { reason: 'storageFull' }
  | { reason: 'deviceFull' }
  | { reason: 'limitExceedsDevice'; largestFittingLimitGB: StorageLimitGB | null }
  | { reason: 'recorderFailed' };

/** Commands run in order and never reject: a failure becomes state or a refusal. */
export interface RecordingService {
  store: ReadableStore<RecordingState>;
  /**
   * Reconciles rows and files after a killed process and reads the camera capabilities. Unlike the
   * commands, it rejects when the clip rows cannot be read.
   */
  recoverFootage(): Promise<void>;
  /** Resolves null once recording runs. While a trip is open, it starts no second one. */
  startRecording(options?: StartOptions): Promise<StartRefusal | null>;
  stopRecording(): Promise<void>;
  switchCamera(): Promise<void>;
  /** Turning audio on requests the microphone permission if needed. */
  setAudioOn(isOn: boolean): Promise<void>;
  /** Locks every clip that overlaps 30 s before to 15 s after now. */
  lockRecentFootage(): Promise<void>;
  /** Names the open trip after a destination chosen while recording. */
  setTripLabel(label: TripLabel): Promise<void>;
  dismissNotice(): void;
}
