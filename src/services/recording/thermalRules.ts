import type { ThermalState } from '../../types/device';
import type { RecordingState } from '../../types/recording';

export type Throttle = RecordingState['throttle'];

const RECOVERY_MS = 60_000;
const MAX_FPS: Record<Throttle, number> = { none: Infinity, serious: 24, critical: 15 };

export interface ThrottleState {
  throttle: Throttle;
  /** Monotonic time since which a throttled phone has been `fair` or `nominal`. */
  recoveryStartMs: number | null;
}

export const UNTHROTTLED: ThrottleState = { throttle: 'none', recoveryStartMs: null };

/** The throttle only tightens, until 60 s continuously at `fair` or better remove it. */
export function updateThermalState(
  previous: ThrottleState,
  thermalState: ThermalState,
  nowMs: number,
): ThrottleState {
  const hasRecovered = nowMs - (previous.recoveryStartMs ?? nowMs) >= RECOVERY_MS;
  const { throttle, recoveryStartMs } = hasRecovered ? UNTHROTTLED : previous;
  if (thermalState === 'critical' || thermalState === 'serious') {
    return { throttle: throttle === 'critical' ? throttle : thermalState, recoveryStartMs: null };
  }
  if (throttle === 'none') return UNTHROTTLED;
  return { throttle, recoveryStartMs: recoveryStartMs ?? nowMs };
}

export function limitFrameRate(fps: number, throttle: Throttle): number {
  return Math.min(fps, MAX_FPS[throttle]);
}
