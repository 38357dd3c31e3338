import type { ManeuverModifier } from '../../types/directions';

/** `none` merely follows the road. `passedExit` stays on a roundabout where an exit leaves it. */
const TURN_KINDS = [
  'none',
  'turn',
  'fork',
  'onRamp',
  'offRamp',
  'merge',
  'roundabout',
  'passedExit',
  'roundaboutExit',
  'ferry',
] as const;
export type TurnKind = (typeof TURN_KINDS)[number];

/** Region files store an index into this list, so it must not follow `MANEUVER_MODIFIERS`. */
const MODIFIERS: ManeuverModifier[] = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uturn',
];

export interface Instruction {
  kind: TurnKind;
  modifier: ManeuverModifier;
}

export interface Turn extends Instruction {
  /** A U-turn on a through road, which only the first turn after a waypoint may be. */
  isDepartureOnly: boolean;
  entersToll: boolean;
  /** Time that the turn takes. An integer up to 1023. */
  delayS: number;
  /** Makes the search avoid the turn, and is no part of the travel time. An integer up to 4095. */
  penaltyMin: number;
}

/** Bits 0-3 kind, 4-6 modifier, 7 isDepartureOnly, 8 entersToll, 9-18 delayS, 19-30 penaltyMin. */
export function encodeTurn(turn: Turn): number {
  return (
    TURN_KINDS.indexOf(turn.kind) |
    (MODIFIERS.indexOf(turn.modifier) << 4) |
    (Number(turn.isDepartureOnly) << 7) |
    (Number(turn.entersToll) << 8) |
    (turn.delayS << 9) |
    (turn.penaltyMin << 19)
  );
}

export function decodeTurn(code: number): Turn {
  return {
    kind: TURN_KINDS[code & 15],
    modifier: MODIFIERS[(code >> 4) & 7],
    isDepartureOnly: ((code >> 7) & 1) === 1,
    entersToll: ((code >> 8) & 1) === 1,
    delayS: (code >> 9) & 1023,
    penaltyMin: code >> 19,
  };
}

/** `angleDeg` is positive clockwise. Never `uturn`, which no angle alone can tell from a hairpin. */
export function getTurnModifier(angleDeg: number): ManeuverModifier {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg < 20) return 'straight';
  if (magnitudeDeg < 50) return angleDeg < 0 ? 'slightLeft' : 'slightRight';
  if (magnitudeDeg < 135) return angleDeg < 0 ? 'left' : 'right';
  return angleDeg < 0 ? 'sharpLeft' : 'sharpRight';
}
