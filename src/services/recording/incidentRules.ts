import type { Acceleration } from '../../types/device';
import type { LocationFix } from '../../types/geo';
import type { ImpactSensitivity } from '../../types/settings';

export type Vehicle = Exclude<ImpactSensitivity, 'off'>;

/** A motorcycle's mount shakes more, and its rider brakes harder in ordinary riding. */
const THRESHOLDS: Record<Vehicle, { impactG: number; brakingMps2: number }> = {
  car: { impactG: 2, brakingMps2: 5 },
  motorcycle: { impactG: 3.5, brakingMps2: 6.5 },
};

/** At 50 Hz, gravity follows a remounted phone within about 2 s. */
const GRAVITY_SMOOTHING = 0.02;
/** 60 ms. A collision pushes one way for that long, while vibration cancels out. */
const IMPACT_SAMPLE_COUNT = 3;

const MIN_BRAKING_START_MPS = 8;
/** Tyres cannot exceed this, so a steeper drop is a GPS glitch. */
const MAX_DECELERATION_MPS2 = 12;
const MAX_BRAKING_ACCURACY_M = 25;
const MIN_FIX_INTERVAL_S = 0.5;
const MAX_FIX_INTERVAL_S = 2;

const MIN_MOVING_SPEED_MPS = 2.5;
/** The fix that shows a crashed vehicle at rest can arrive before the last jolt. */
const MOVING_HOLD_MS = 3000;
/** A vehicle that loses GPS at speed, as in a tunnel, counts as moving for this long. */
const SIGNAL_LOSS_HOLD_MS = 300_000;

export interface MotionState {
  gravity: Acceleration;
  recentSamples: Acceleration[];
}

function interpolateVectors(from: Acceleration, to: Acceleration, ratio: number): Acceleration {
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
    z: from.z + (to.z - from.z) * ratio,
  };
}

export function updateMotionState(state: MotionState | null, sample: Acceleration): MotionState {
  if (!state) return { gravity: sample, recentSamples: [] };
  return {
    gravity: interpolateVectors(state.gravity, sample, GRAVITY_SMOOTHING),
    recentSamples: [...state.recentSamples, sample].slice(-IMPACT_SAMPLE_COUNT),
  };
}

/** A sustained, mainly horizontal acceleration. A pothole is mainly vertical. */
export function detectImpact({ gravity, recentSamples }: MotionState, vehicle: Vehicle): boolean {
  if (recentSamples.length < IMPACT_SAMPLE_COUNT) return false;
  const mean = recentSamples.reduce((sum, sample, index) =>
    interpolateVectors(sum, sample, 1 / (index + 1)),
  );
  const [x, y, z] = [mean.x - gravity.x, mean.y - gravity.y, mean.z - gravity.z];
  const gravityG = Math.hypot(gravity.x, gravity.y, gravity.z);
  const verticalG = Math.abs(x * gravity.x + y * gravity.y + z * gravity.z) / gravityG;
  const horizontalG = Math.sqrt(Math.max(0, x * x + y * y + z * z - verticalG * verticalG));
  return horizontalG >= THRESHOLDS[vehicle].impactG && horizontalG > verticalG;
}

/** Null unless both fixes are accurate, about a second apart, and the change is possible. */
function getDecelerationMps2(from: LocationFix, to: LocationFix): number | null {
  const intervalS = (to.timestampMs - from.timestampMs) / 1000;
  if (from.speedMps === null || to.speedMps === null) return null;
  if (intervalS < MIN_FIX_INTERVAL_S || intervalS > MAX_FIX_INTERVAL_S) return null;
  if (Math.max(from.accuracyM, to.accuracyM) > MAX_BRAKING_ACCURACY_M) return null;
  const decelerationMps2 = (from.speedMps - to.speedMps) / intervalS;
  return decelerationMps2 > MAX_DECELERATION_MPS2 ? null : decelerationMps2;
}

/** Needs a drop in each of the last two intervals, so that one wrong speed is no event. */
export function detectHardBraking(recentFixes: LocationFix[], vehicle: Vehicle): boolean {
  if (recentFixes.length < 3) return false;
  const [first, second, third] = recentFixes.slice(-3);
  const earlierMps2 = getDecelerationMps2(first, second);
  const laterMps2 = getDecelerationMps2(second, third);
  if (earlierMps2 === null || laterMps2 === null) return false;
  const { brakingMps2 } = THRESHOLDS[vehicle];
  return (
    (first.speedMps ?? 0) >= MIN_BRAKING_START_MPS &&
    Math.min(earlierMps2, laterMps2) >= brakingMps2 / 2 &&
    (earlierMps2 + laterMps2) / 2 >= brakingMps2
  );
}

/** The time until which the vehicle counts as moving, after a fix that arrived at `nowMs`. */
export function updateMovingUntilMs(
  movingUntilMs: number,
  fix: LocationFix,
  nowMs: number,
): number {
  if (fix.speedMps === null) return movingUntilMs;
  if (fix.speedMps >= MIN_MOVING_SPEED_MPS) return nowMs + SIGNAL_LOSS_HOLD_MS;
  return Math.min(movingUntilMs, nowMs + MOVING_HOLD_MS);
}
