import type { StopReason } from '../../types/footage';
import type { DeviceOrientation } from '../../types/recorder';
import type { LiveClip } from './LiveClip';
import { limitFrameRate, type Throttle } from './thermalRules';

/** Half the interval of progress events, so that clips average their planned length. */
const BOUNDARY_TOLERANCE_S = 0.5;
const ORIENTATION_HOLD_MS = 3000;
const MAX_CLOCK_DRIFT_MS = 2000;

export type RecordingAction =
  | { type: 'continue' }
  | { type: 'startNextClip' }
  | { type: 'setFrameRate'; fps: number }
  | { type: 'stop'; reason: StopReason };

interface RecordingSnapshot {
  clip: LiveClip;
  isDeviceFull: boolean;
  isStorageFull: boolean;
  isLockWindowOpen: boolean;
  throttle: Throttle;
  orientation: DeviceOrientation;
  orientationHeldMs: number;
  /** Wall-clock time minus monotonic time. */
  wallClockOffsetMs: number;
  utcOffsetMin: number;
}

/** A clip has one start time and one UTC offset, which its telemetry is read against. */
function hasClockChanged({ clip, wallClockOffsetMs, utcOffsetMin }: RecordingSnapshot): boolean {
  const driftMs = wallClockOffsetMs - (clip.startedAtMs - clip.startMs);
  return Math.abs(driftMs) > MAX_CLOCK_DRIFT_MS || utcOffsetMin !== clip.utcOffsetMin;
}

/** What to do with the live clip now. */
export function selectRecordingAction(snapshot: RecordingSnapshot): RecordingAction {
  const { clip, throttle, orientation, orientationHeldMs } = snapshot;
  if (snapshot.isDeviceFull) return { type: 'stop', reason: 'deviceFull' };

  if (clip.durationS >= clip.plannedDurationS - BOUNDARY_TOLERANCE_S) {
    if (!snapshot.isStorageFull) return { type: 'startNextClip' };
    // The last clip runs on until it holds the 15 s after a lock.
    if (!snapshot.isLockWindowOpen) return { type: 'stop', reason: 'storageFull' };
  }

  const isNewlyCritical = throttle === 'critical' && clip.format.throttle !== 'critical';
  const isRotated =
    orientation !== clip.format.orientation && orientationHeldMs >= ORIENTATION_HOLD_MS;
  if (isNewlyCritical || isRotated || hasClockChanged(snapshot)) return { type: 'startNextClip' };

  const fps = limitFrameRate(clip.format.fpsChosen, throttle);
  return fps === clip.requestedFps ? { type: 'continue' } : { type: 'setFrameRate', fps };
}
