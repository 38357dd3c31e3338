import type { SpeedUnits } from '../types/settings';

export const BYTES_PER_MB = 1024 ** 2;
export const BYTES_PER_GB = 1024 ** 3;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

const SPEED_FACTORS: Record<SpeedUnits, number> = { kmh: 3.6, mph: 2.23694 };

/** Converts to whole km/h or mph. */
export function convertSpeed(speedMps: number, units: SpeedUnits): number {
  return Math.round(speedMps * SPEED_FACTORS[units]);
}
