import type { RecordingState } from '../../types/recording';

/** The fields that describe a trip, while none is open. */
export const NO_TRIP_STATE = {
  status: 'idle',
  tripId: null,
  liveClipId: null,
  recordedS: 0,
  isLiveClipLocked: false,
  overlay: null,
  interruptionReason: null,
  isStorageStopPending: false,
} satisfies Partial<RecordingState>;

export const INITIAL_RECORDING_STATE: RecordingState = {
  ...NO_TRIP_STATE,
  capabilities: {},
  camera: 'rear',
  resolution: '1080p',
  fps: 30,
  throttle: 'none',
  isAudioOn: false,
  notice: null,
  lastStop: null,
};
