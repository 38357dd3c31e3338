import type { LatLon, LocationFix } from '../../src/types/geo';
import { getBearingDeg, getDistanceM } from '../../src/utils/geo';
import { shiftPosition } from './trackShapes';

export interface DriveOptions {
  seed?: number;
  speedMps?: number | ((drivenM: number) => number);
  /** The standard deviation of the position error on each axis. */
  noiseM?: number;
  /** How long a position error persists. 0 gives independent errors. */
  correlationS?: number;
  headingNoiseDeg?: number;
  hasSpeed?: boolean;
  hasHeading?: boolean;
  /** The driver stands still for `durationS` on reaching `atM`. */
  stop?: { atM: number; durationS: number };
}

export interface SimulatedFix extends LocationFix {
  /** The true distance along the driven line. */
  drivenM: number;
}

/** A seeded generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

function createGaussian(seed: number): () => number {
  const random = createRandom(seed);
  return () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

export function measureLengthM(points: LatLon[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + getDistanceM(points[index], point), 0);
}

/** Returns a function from an ascending distance to the position and heading there. */
function createWalker(points: LatLon[]): (distanceM: number) => LatLon & { headingDeg: number } {
  let index = 0;
  let edgeStartM = 0;
  return (distanceM) => {
    let edgeM = getDistanceM(points[index], points[index + 1]);
    while (index < points.length - 2 && edgeStartM + edgeM <= distanceM) {
      edgeStartM += edgeM;
      index += 1;
      edgeM = getDistanceM(points[index], points[index + 1]);
    }
    const [from, to] = [points[index], points[index + 1]];
    const fraction = Math.min(1, (distanceM - edgeStartM) / (edgeM || 1));
    return {
      lat: from.lat + fraction * (to.lat - from.lat),
      lon: from.lon + fraction * (to.lon - from.lon),
      headingDeg: getBearingDeg(from, to),
    };
  };
}

/** One fix per second of a drive along `points`, from the first to the last. */
export function simulateDrive(points: LatLon[], options: DriveOptions = {}): SimulatedFix[] {
  const { seed = 1, speedMps: speed = 15, noiseM = 0, correlationS = 0, stop } = options;
  const { headingNoiseDeg = noiseM, hasSpeed = true, hasHeading = true } = options;
  const getGaussian = createGaussian(seed);
  const walkTo = createWalker(points);
  const lengthM = measureLengthM(points);
  const persistence = correlationS > 0 ? Math.exp(-1 / correlationS) : 0;
  const getNextErrorM = (errorM: number): number =>
    persistence * errorM + Math.sqrt(1 - persistence ** 2) * noiseM * getGaussian();

  const fixes: SimulatedFix[] = [];
  let [eastM, northM] = [noiseM * getGaussian(), noiseM * getGaussian()];
  let remainingStopS = stop?.durationS ?? 0;
  let drivenM = 0;
  while (fixes.length === 0 || fixes[fixes.length - 1].drivenM < lengthM) {
    const isStanding = stop !== undefined && drivenM >= stop.atM && remainingStopS > 0;
    const speedMps = typeof speed === 'number' ? speed : speed(drivenM);
    const position = walkTo(drivenM);
    const speedErrorMps = (noiseM / 20) * getGaussian();
    const headingErrorDeg = (isStanding ? 180 : headingNoiseDeg) * getGaussian();
    [eastM, northM] = [getNextErrorM(eastM), getNextErrorM(northM)];
    fixes.push({
      ...shiftPosition(position, [eastM, northM]),
      timestampMs: 1000 * fixes.length,
      speedMps: hasSpeed ? Math.abs((isStanding ? 0 : speedMps) + speedErrorMps) : null,
      headingDeg: hasHeading ? (position.headingDeg + headingErrorDeg + 3600) % 360 : null,
      accuracyM: Math.max(5, noiseM),
      drivenM,
    });
    if (isStanding) remainingStopS -= 1;
    else drivenM = Math.min(lengthM, drivenM + speedMps);
  }
  return fixes;
}

/** The track that a GPS logger records on a drive along `points`. */
export function recordTrack(points: LatLon[], options: DriveOptions): LatLon[] {
  return simulateDrive(points, options).map(({ lat, lon }) => ({ lat, lon }));
}
