import type { Maneuver, ManeuverModifier } from '../types/directions';

export const MANEUVER_SHAPE_SIZE = 48;

/** Stroked SVG paths in a 48 by 48 box. */
export interface ManeuverShape {
  path: string;
  /** The road not taken, drawn faintly. */
  contextPath?: string;
  /** Every shape is drawn for a right turn in right-hand traffic. */
  isMirrored: boolean;
}

const TURN_ANGLES_DEG: Record<ManeuverModifier, number> = {
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 135,
  uturn: 180,
  slightLeft: -45,
  left: -90,
  sharpLeft: -135,
};

/** "x y" at `distance` from a point, in the direction `angleDeg` clockwise from up. */
function formatOffsetPoint(x: number, y: number, angleDeg: number, distance: number): string {
  const angle = (angleDeg * Math.PI) / 180;
  return `${(x + Math.sin(angle) * distance).toFixed(1)} ${(y - Math.cos(angle) * distance).toFixed(1)}`;
}

function createArrowhead(x: number, y: number, angleDeg: number, size = 12): string {
  return `M${formatOffsetPoint(x, y, angleDeg - 135, size)}L${x} ${y}L${formatOffsetPoint(x, y, angleDeg + 135, size)}`;
}

const TURN_PATHS: Record<number, string> = {
  0: `M24 43V7${createArrowhead(24, 6, 0)}`,
  45: `M15 43V31q0-4 3-7L34 8${createArrowhead(34, 8, 45)}`,
  90: `M11 43V27q0-10 10-10H40${createArrowhead(40, 17, 90)}`,
  135: `M12 43V12q0-7 5-2L39 32${createArrowhead(39, 32, 135)}`,
  180: `M11 43V17a10.5 10.5 0 0 1 21 0V36${createArrowhead(32, 37, 180)}`,
};
const FORK = {
  path: `M24 43V31q0-4 3-7L39 9${createArrowhead(39, 9, 40)}`,
  contextPath: 'M24 31q0-4-3-7L9 9',
};
const RAMP = {
  path: `M13 43V36q0-4 3-7L36 9${createArrowhead(36, 9, 45)}`,
  contextPath: 'M13 36V5',
};
const MERGE = {
  path: `M11 43q0-7 7-12t6-12V7${createArrowhead(24, 6, 0)}`,
  contextPath: 'M37 43q0-7-7-12t-6-12',
};
const FLAG_PATH = 'M12 43V7M12 9h25l-6 8 6 8H12';
const FERRY_PATH = 'M8 25h32l-5 10H13zM15 25V15h18v10M24 15V7M7 43q4-3 8.5 0t8.5 0 8.5 0 8.5 0';

/** Counterclockwise from the bottom to the exit at `exitAngleDeg`. */
function createRoundabout(exitAngleDeg: number): Omit<ManeuverShape, 'isMirrored'> {
  // A full turn leaves just beside the entry.
  const angleDeg = Math.abs(exitAngleDeg) === 180 ? -135 : exitAngleDeg;
  const centerX = 24 - 5 * Math.sin((angleDeg * Math.PI) / 180);
  const centerY = angleDeg === 0 ? 30 : 25;
  const [tipX, tipY] = formatOffsetPoint(
    centerX,
    centerY,
    angleDeg,
    Math.abs(angleDeg) < 90 ? 26 : 24,
  )
    .split(' ')
    .map(Number);
  const arc = `A9 9 0 ${angleDeg < 0 ? 1 : 0} 0 ${formatOffsetPoint(centerX, centerY, angleDeg, 9)}`;
  return {
    path: `M${centerX} 45V${centerY + 9}${arc}L${tipX} ${tipY}${createArrowhead(tipX, tipY, angleDeg, 8)}`,
    contextPath: `M${centerX - 9} ${centerY}a9 9 0 1 0 18 0a9 9 0 1 0-18 0`,
  };
}

/** Identifies the bitmap of `shape` in assets/maneuverImages.json. */
export function getShapeKey({ path, isMirrored }: ManeuverShape): string {
  return isMirrored ? `mirrored ${path}` : path;
}

export function getManeuverShape({ type, modifier, drivingSide }: Maneuver): ManeuverShape {
  const angleDeg = TURN_ANGLES_DEG[modifier];
  const isLeftHandTraffic = drivingSide === 'left';
  if (type === 'arrive') return { path: FLAG_PATH, isMirrored: false };
  if (type === 'ferry') return { path: FERRY_PATH, isMirrored: false };
  if (type === 'roundabout' || type === 'roundaboutExit') {
    return {
      ...createRoundabout(isLeftHandTraffic ? -angleDeg : angleDeg),
      isMirrored: isLeftHandTraffic,
    };
  }
  if (type === 'depart' || modifier === 'straight')
    return { path: TURN_PATHS[0], isMirrored: false };
  // A U-turn crosses the oncoming lane.
  if (modifier === 'uturn') return { path: TURN_PATHS[180], isMirrored: !isLeftHandTraffic };

  const isMirrored = angleDeg < 0;
  if (type === 'turn') return { path: TURN_PATHS[Math.abs(angleDeg)], isMirrored };
  if (type === 'fork') return { ...FORK, isMirrored };
  return { ...(type === 'merge' ? MERGE : RAMP), isMirrored };
}
