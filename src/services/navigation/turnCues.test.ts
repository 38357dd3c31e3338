import { describe, expect, it } from 'vitest';

import { recordTrack } from '../../../test/navigation/simulateDrive';
import {
  CORNER,
  createCurve,
  createLine,
  HAIRPINS,
  STRAIGHT,
} from '../../../test/navigation/trackShapes';
import { runToCompletion } from '../../utils/runToCompletion';
import { buildRouteLine } from './routeLine';
import { findTurnCuesInSteps } from './turnCues';

function findCues(...segments) {
  return runToCompletion(findTurnCuesInSteps(buildRouteLine(segments)));
}

function findModifiers(...segments) {
  return findCues(...segments).map(({ maneuver }) => maneuver.modifier);
}

describe('turn cues', () => {
  it.each([
    { end: [900, -400], expected: 'slightRight' },
    { end: [500, -400], expected: 'right' },
    { end: [500, 400], expected: 'left' },
    { end: [100, 300], expected: 'sharpLeft' },
    { end: [0, 0], expected: 'uturn' },
  ])('names a $expected', ({ end, expected }) => {
    expect(findModifiers(createLine([0, 0], [500, 0], end))).toEqual([expected]);
  });

  it('puts one cue at the corner of a dense recording', () => {
    const cues = findCues(recordTrack(CORNER, { speedMps: 3 }));

    expect(cues).toHaveLength(1);
    expect(Math.abs(cues[0].pathM - 1000)).toBeLessThan(10);
  });

  it('gives each hairpin one cue, on the right side', () => {
    expect(findModifiers(HAIRPINS)).toEqual([
      'sharpLeft',
      'sharpRight',
      'sharpLeft',
      'sharpRight',
      'sharpLeft',
    ]);
  });

  it('keeps both turns of a staggered crossing', () => {
    const track = createLine([0, 0], [300, 0], [300, 50], [600, 50]);

    expect(findModifiers(track)).toEqual(['left', 'right']);
  });

  it('ignores a bend with a radius of 100 m', () => {
    const bend = createCurve(30, (fraction) => [
      100 * Math.sin(Math.PI * fraction),
      100 * Math.cos(Math.PI * fraction),
    ]);

    expect(findCues(bend)).toEqual([]);
  });

  it.each([1, 2, 3])('ignores 3 m of jitter and a stop in recording %i', (seed) => {
    const stop = { atM: 700, durationS: 200 };

    expect(findCues(recordTrack(STRAIGHT, { seed, speedMps: 5, noiseM: 3, stop }))).toEqual([]);
  });

  it('takes no turn from the direction of a gap', () => {
    const segments = [createLine([0, 0], [500, 0]), createLine([500, 900], [900, 900])];

    expect(findCues(...segments.map((segment) => recordTrack(segment, { speedMps: 5 })))).toEqual(
      [],
    );
  });

  it('keeps a turn at which the recording was paused', () => {
    const segments = [createLine([0, 0], [500, 0]), createLine([500, 5], [500, 400])];

    expect(findModifiers(...segments)).toEqual(['left']);
  });
});
