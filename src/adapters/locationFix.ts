import type { LocationObject } from 'expo-location';

import type { LocationFix } from '../types/geo';

/** A less accurate fix comes from Wi-Fi or cell towers, which measure no speed. */
const MAX_SATELLITE_ACCURACY_M = 25;

function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/**
 * iOS reports a missing value as negative and Android as exactly 0, which for speed is also a
 * standstill. Returns null for a position that the platform marks as invalid.
 */
export function convertLocation(
  { coords, timestamp }: LocationObject,
  platform: string,
): LocationFix | null {
  const accuracyM = discardNegative(coords.accuracy);
  if (accuracyM === null) return null;

  const isAndroid = platform === 'android';
  const isSpeedMissing = isAndroid && coords.speed === 0 && accuracyM > MAX_SATELLITE_ACCURACY_M;
  const isHeadingMissing = isAndroid && coords.heading === 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    speedMps: isSpeedMissing ? null : discardNegative(coords.speed),
    headingDeg: isHeadingMissing ? null : discardNegative(coords.heading),
    accuracyM,
  };
}
