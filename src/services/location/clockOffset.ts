/** Below this, a lag is ordinary delivery time. */
const MAX_DELIVERY_LAG_MS = 1500;
const MIN_FIX_INTERVAL_MS = 500;
const MAX_LAG_JITTER_MS = 250;

/** Android can stamp fixes with satellite time, which a manually set phone clock differs from. */
export interface ClockOffset {
  /** The phone's wall-clock time minus the time base of the fixes. */
  offsetMs: number;
  previousFix: { timestampMs: number; lagMs: number } | null;
}

export const NO_CLOCK_OFFSET: ClockOffset = { offsetMs: 0, previousFix: null };

/** Consecutive fixes with the same lag reveal an offset. Cached and batched fixes differ in lag. */
export function updateClockOffset(
  { offsetMs, previousFix }: ClockOffset,
  timestampMs: number,
  receivedAtMs: number,
): ClockOffset {
  const lagMs = receivedAtMs - timestampMs;
  const isLagConstant =
    previousFix !== null &&
    timestampMs - previousFix.timestampMs >= MIN_FIX_INTERVAL_MS &&
    Math.abs(lagMs - previousFix.lagMs) <= MAX_LAG_JITTER_MS;
  const hasOffsetChanged = isLagConstant && Math.abs(lagMs - offsetMs) > MAX_DELIVERY_LAG_MS;
  return { offsetMs: hasOffsetChanged ? lagMs : offsetMs, previousFix: { timestampMs, lagMs } };
}
