import type { DirectionsRoute, RouteStep, SpeedLimitSpan } from '../../types/directions';
import { createManeuver, listManeuvers } from './listManeuvers';
import type { RoadClass } from './roadFormat';
import type { RouteSegment, RouteTrace } from './traceRoute';
import { getTrafficDelayFraction } from './trafficProfile';

/** Entry `n` is the total up to the start of segment `n`, and the last entry is the route's. */
interface RunningTotals {
  distancesM: number[];
  durationsS: number[];
}

/** The lanes of a toll plaza often lack the toll tag, which does not make two stretches of one. */
const MAX_TOLL_GAP_M = 200;
const MAJOR_ROAD_CLASSES = new Set<RoadClass>(['motorway', 'trunk', 'primary']);

export function getTypicalDurationS({ segments }: RouteTrace): number {
  return segments.reduce((sum, segment) => sum + segment.typicalDurationS, 0);
}

export function countTollStretches({ segments }: RouteTrace): number {
  let stretchCount = 0;
  let gapM = Infinity;
  for (const { edge, lengthM } of segments) {
    if (edge.isToll && gapM > MAX_TOLL_GAP_M) stretchCount += 1;
    gapM = edge.isToll ? 0 : gapM + lengthM;
  }
  return stretchCount;
}

/** Each segment gets the traffic of the hour in which the route reaches it. */
function accumulateTotals(segments: RouteSegment[], departureLocalMs: number): RunningTotals {
  const distancesM = [0];
  const durationsS = [0];
  segments.forEach(({ edge, lengthM, typicalDurationS }, index) => {
    const localTimeMs = departureLocalMs + durationsS[index] * 1000;
    const delayFraction = getTrafficDelayFraction(edge.roadClass, localTimeMs);
    distancesM.push(distancesM[index] + lengthM);
    durationsS.push(durationsS[index] + typicalDurationS * (1 + delayFraction));
  });
  return { distancesM, durationsS };
}

function createSteps(trace: RouteTrace, { distancesM, durationsS }: RunningTotals): RouteStep[] {
  const { segments, geometry } = trace;
  const lastManeuver = createManeuver(segments, segments.length - 1, 'arrive');
  const maneuvers = [
    createManeuver(segments, 0, 'depart'),
    ...listManeuvers(trace),
    { ...lastManeuver, modifier: 'straight' as const, segmentIndex: segments.length },
  ];
  return maneuvers.map(({ segmentIndex, ...maneuver }, index) => {
    const endIndex = maneuvers[index + 1]?.segmentIndex ?? segmentIndex;
    return {
      ...maneuver,
      geometryIndex: segments[segmentIndex]?.geometryIndex ?? geometry.length - 1,
      distanceM: distancesM[endIndex] - distancesM[segmentIndex],
      durationS: durationsS[endIndex] - durationsS[segmentIndex],
    };
  });
}

function listSpeedLimits(segments: RouteSegment[]): SpeedLimitSpan[] {
  return segments
    .filter(({ edge }, index) => edge.speedLimitKmh !== segments[index - 1]?.edge.speedLimitKmh)
    .map(({ edge, geometryIndex }) => ({ geometryIndex, speedLimitKmh: edge.speedLimitKmh }));
}

/** Drivers know major roads by their number, and streets by their name. */
function measureRoadLengthsM({ segments }: RouteTrace): Map<string, number> {
  const lengthsM = new Map<string, number>();
  segments.forEach(({ edge, lengthM }) => {
    const isMajor = MAJOR_ROAD_CLASSES.has(edge.roadClass);
    const label = isMajor ? edge.ref || edge.name : edge.name || edge.ref;
    if (label) lengthsM.set(label, (lengthsM.get(label) ?? 0) + lengthM);
  });
  return lengthsM;
}

/** For each route, the road that it uses most beyond what any other route does. */
function selectViaNames(traces: RouteTrace[]): string[] {
  const lengthsByRoute = traces.map(measureRoadLengthsM);
  return lengthsByRoute.map((lengthsM) => {
    const otherRoutes = lengthsByRoute.filter((other) => other !== lengthsM);
    const roads = Array.from(lengthsM, ([label, lengthM]) => {
      const sharedM = Math.max(0, ...otherRoutes.map((other) => other.get(label) ?? 0));
      return { label, excessM: lengthM - sharedM };
    });
    return roads.sort((first, second) => second.excessM - first.excessM)[0]?.label ?? '';
  });
}

/** `departureLocalMs` is the wall time plus the UTC offset. */
export function describeRoutes(traces: RouteTrace[], departureLocalMs: number): DirectionsRoute[] {
  const viaNames = selectViaNames(traces);
  return traces.map((trace, index) => {
    const totals = accumulateTotals(trace.segments, departureLocalMs);
    const trafficDurationS = totals.durationsS[trace.segments.length];
    return {
      distanceM: totals.distancesM[trace.segments.length],
      durationS: trafficDurationS,
      typicalDurationS: getTypicalDurationS(trace),
      trafficDurationS,
      tollSegments: countTollStretches(trace),
      viaName: viaNames[index],
      geometry: trace.geometry,
      waypointIndexes: trace.waypointIndexes,
      steps: createSteps(trace, totals),
      speedLimits: listSpeedLimits(trace.segments),
    };
  });
}
