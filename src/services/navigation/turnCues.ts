import type { Maneuver, ManeuverModifier } from '../../types/directions';
import type { LatLon } from '../../types/geo';
import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '../../utils/geo';
import { getMeanPosition } from './motion';
import { getPointAt, isInGap, type RouteLine } from './routeLine';

/** A turn changes direction at the vertex, which excludes gentle bends... */
const LOCAL_ARM_M = 25;
const MIN_LOCAL_ANGLE_DEG = 27;
/** ...and between averaged stretches before and after it, which excludes jitter. */
const NEAR_SAMPLES_M = [0, 10, 20];
const FAR_SAMPLES_M = [40, 50, 60];
const MIN_TURN_ANGLE_DEG = 40;
/** A shorter averaged stretch is a cluster of points, recorded while standing still. */
const MIN_STRETCH_M = 20;
/** Vertices of one turn are at most this far apart. */
const MAX_TURN_SPACING_M = 35;
/** Legs that are closer together than this run along one road. */
const MAX_UTURN_WIDTH_M = 15;

export interface PlannedManeuver {
  pathM: number;
  maneuver: Maneuver;
}

interface Bend {
  pathM: number;
  /** Positive is clockwise. */
  angleDeg: number;
  localAngleDeg: number;
}

export function createManeuver(type: Maneuver['type'], modifier: ManeuverModifier): Maneuver {
  return { type, modifier, name: '', exitNumber: null, drivingSide: 'right' };
}

export function classifyTurn(angleDeg: number): ManeuverModifier {
  const sizeDeg = Math.abs(angleDeg);
  if (sizeDeg < 25) return 'straight';
  if (sizeDeg < 58) return angleDeg > 0 ? 'slightRight' : 'slightLeft';
  if (sizeDeg < 125) return angleDeg > 0 ? 'right' : 'left';
  return angleDeg > 0 ? 'sharpRight' : 'sharpLeft';
}

/** The averaged ends of the stretch before (`side` -1) or after (`side` 1) `pathM`. */
function getStretch(line: RouteLine, pathM: number, side: -1 | 1): { near: LatLon; far: LatLon } {
  const [near, far] = [NEAR_SAMPLES_M, FAR_SAMPLES_M].map((offsetsM) =>
    getMeanPosition(offsetsM.map((offsetM) => getPointAt(line, pathM + side * offsetM))),
  );
  return { near, far };
}

function measureBend(line: RouteLine, vertexIndex: number): Bend | null {
  const vertex = line.vertices[vertexIndex];
  const { pathM } = vertex;
  const localAngleDeg = getTurnAngleDeg(
    getBearingDeg(getPointAt(line, pathM - LOCAL_ARM_M), vertex),
    getBearingDeg(vertex, getPointAt(line, pathM + LOCAL_ARM_M)),
  );
  if (Math.abs(localAngleDeg) < MIN_LOCAL_ANGLE_DEG) return null;

  // The direction of a gap is not that of any road.
  if (isInGap(line, pathM - LOCAL_ARM_M) || isInGap(line, pathM + LOCAL_ARM_M)) return null;

  const before = getStretch(line, pathM, -1);
  const after = getStretch(line, pathM, 1);
  if ([before, after].some(({ near, far }) => getDistanceM(near, far) < MIN_STRETCH_M)) return null;
  const turnDeg = getTurnAngleDeg(
    getBearingDeg(before.far, before.near),
    getBearingDeg(after.near, after.far),
  );
  // Near 180° the sign of a difference of bearings is arbitrary, so the local angle gives the side.
  const isOppositeSide = turnDeg * localAngleDeg < 0;
  if (Math.abs(turnDeg) < (isOppositeSide ? 135 : MIN_TURN_ANGLE_DEG)) return null;
  return { pathM, angleDeg: isOppositeSide ? -turnDeg : turnDeg, localAngleDeg };
}

function createCue(line: RouteLine, { pathM, angleDeg }: Bend): PlannedManeuver {
  const widthM = getDistanceM(getStretch(line, pathM, -1).far, getStretch(line, pathM, 1).far);
  const modifier = widthM < MAX_UTURN_WIDTH_M ? 'uturn' : classifyTurn(angleDeg);
  return { pathM, maneuver: createManeuver('turn', modifier) };
}

function isSameTurn(previous: Bend, bend: Bend): boolean {
  const isSameSide = previous.angleDeg * bend.angleDeg > 0 || Math.abs(bend.angleDeg) > 135;
  return isSameSide && bend.pathM - previous.pathM <= MAX_TURN_SPACING_M;
}

/** One cue for each turn in the line's geometry, at its sharpest vertex. Yields after each vertex. */
export function* findTurnCuesInSteps(line: RouteLine): Generator<void, PlannedManeuver[]> {
  const turns: Bend[] = [];
  let previous: Bend | null = null;
  for (let index = 1; index < line.vertices.length - 1; index += 1) {
    yield;

    const bend = measureBend(line, index);
    if (!bend) continue;
    if (!previous || !isSameTurn(previous, bend)) turns.push(bend);
    const isSharpest =
      Math.abs(bend.localAngleDeg) > Math.abs(turns[turns.length - 1].localAngleDeg);
    if (isSharpest) turns[turns.length - 1] = bend;
    previous = bend;
  }
  const cues: PlannedManeuver[] = [];
  for (const turn of turns) {
    cues.push(createCue(line, turn));
    yield;
  }
  return cues;
}
