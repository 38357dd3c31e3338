import type { LatLon } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';

/** The interval between GPS fixes, so that one glide ends as the next begins. */
const GLIDE_DURATION_MS = 1000;

const MAX_GLIDE_DISTANCE_M = 1000;

/** 0 for a step too long to be driving, such as a seek in a clip. */
export function getGlideDurationMs(from: LatLon, to: LatLon): number {
  return getDistanceM(from, to) > MAX_GLIDE_DISTANCE_M ? 0 : GLIDE_DURATION_MS;
}

export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
