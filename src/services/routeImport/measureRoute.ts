import type { ElevationSample, RouteDetail, RoutePoint } from '../../types/route';
import { getDistanceM } from '../../utils/geo';

const POINTS_PER_STEP = 2048;
/** Smaller changes of elevation are sensor noise, and count only once they add up. */
const CLIMB_THRESHOLD_M = 5;
const PROFILE_INTERVAL_COUNT = 100;

type RouteMeasurements = Pick<
  RouteDetail,
  'distanceM' | 'climbM' | 'descentM' | 'elevationProfile'
>;

interface ElevationChange {
  climbM: number;
  descentM: number;
}

/** Gaps between segments add no distance. Returns the samples of each segment. */
function* sampleElevations(
  segments: RoutePoint[][],
): Generator<void, { distanceM: number; samplesBySegment: ElevationSample[][] }> {
  const samplesBySegment: ElevationSample[][] = [];
  let distanceM = 0;
  for (const segment of segments) {
    const samples: ElevationSample[] = [];
    for (let index = 0; index < segment.length; index += 1) {
      if (index > 0) distanceM += getDistanceM(segment[index - 1], segment[index]);
      const elevationM = segment[index].ele;
      if (elevationM !== null) samples.push({ distanceM, elevationM });
      if (index % POINTS_PER_STEP === 0) yield;
    }
    if (samples.length > 0) samplesBySegment.push(samples);
  }
  return { distanceM, samplesBySegment };
}

function* sumElevationChange(
  samplesBySegment: ElevationSample[][],
): Generator<void, ElevationChange> {
  const change = { climbM: 0, descentM: 0 };
  for (const samples of samplesBySegment) {
    let referenceM = samples[0].elevationM;
    let direction = 0;
    for (let index = 0; index < samples.length; index += 1) {
      if (index % POINTS_PER_STEP === 0) yield;
      const deltaM = samples[index].elevationM - referenceM;
      if (Math.sign(deltaM) !== direction && Math.abs(deltaM) < CLIMB_THRESHOLD_M) continue;
      change[deltaM > 0 ? 'climbM' : 'descentM'] += Math.abs(deltaM);
      referenceM = samples[index].elevationM;
      direction = Math.sign(deltaM);
    }
  }
  return change;
}

/** Keeps both ends, and the lowest and highest sample of each interval so that summits stay. */
function* buildProfile(
  samples: ElevationSample[],
  distanceM: number,
): Generator<void, ElevationSample[]> {
  const intervalM = distanceM / PROFILE_INTERVAL_COUNT;
  const keptIndexes = new Set([0, samples.length - 1]);
  let index = 0;
  while (index < samples.length) {
    const endM = samples[index].distanceM + intervalM;
    let lowestIndex = index;
    let highestIndex = index;
    for (; index < samples.length && samples[index].distanceM <= endM; index += 1) {
      if (samples[index].elevationM < samples[lowestIndex].elevationM) lowestIndex = index;
      if (samples[index].elevationM > samples[highestIndex].elevationM) highestIndex = index;
    }
    keptIndexes.add(lowestIndex).add(highestIndex);
    yield;
  }
  return [...keptIndexes].sort((first, second) => first - second).map((kept) => samples[kept]);
}

export function* measureRoute(segments: RoutePoint[][]): Generator<void, RouteMeasurements> {
  const { distanceM, samplesBySegment } = yield* sampleElevations(segments);
  const samples = samplesBySegment.flat();
  // Planners without terrain data write 0 for every point.
  if (samples.length < 2 || distanceM === 0 || samples.every((sample) => sample.elevationM === 0)) {
    return { distanceM, climbM: null, descentM: null, elevationProfile: [] };
  }
  const change = yield* sumElevationChange(samplesBySegment);
  return { distanceM, ...change, elevationProfile: yield* buildProfile(samples, distanceM) };
}
