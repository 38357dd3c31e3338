import type { DeviceOrientation } from '../types/recorder';

/** In clockwise order, a quarter turn apart. */
const ORIENTATIONS: DeviceOrientation[] = [
  'portrait',
  'landscapeRight',
  'portraitUpsideDown',
  'landscapeLeft',
];
const MAX_TILT_DEG = 30;

/** Keeps `current` near a diagonal, so that a tilted mount or a bend does not flip the video. */
export function selectOrientation(rollDeg: number, current: DeviceOrientation): DeviceOrientation {
  const quarterTurnCount = Math.round(rollDeg / 90);
  const tiltDeg = Math.abs(rollDeg - quarterTurnCount * 90);
  return tiltDeg <= MAX_TILT_DEG ? ORIENTATIONS[quarterTurnCount % ORIENTATIONS.length] : current;
}
