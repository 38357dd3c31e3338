import { expect, test } from 'vitest';

import type { Maneuver } from '../types/directions';
import { getManeuverShape } from './maneuverShape';

function getShape(fields: Partial<Maneuver>) {
  return getManeuverShape({
    type: 'turn',
    modifier: 'right',
    name: '',
    exitNumber: null,
    drivingSide: 'right',
    ...fields,
  });
}

test('a left turn is the mirrored right turn', () => {
  expect(getShape({ modifier: 'left' })).toEqual({
    ...getShape({ modifier: 'right' }),
    isMirrored: true,
  });
});

test('the first exit of a left-hand roundabout mirrors that of a right-hand one', () => {
  const rightHandShape = getShape({ type: 'roundabout', modifier: 'right' });

  const leftHandShape = getShape({ type: 'roundabout', modifier: 'left', drivingSide: 'left' });

  expect(leftHandShape).toEqual({ ...rightHandShape, isMirrored: true });
});

test('a U-turn bends toward the oncoming lane', () => {
  expect(getShape({ modifier: 'uturn', drivingSide: 'right' }).isMirrored).toBe(true);
  expect(getShape({ modifier: 'uturn', drivingSide: 'left' }).isMirrored).toBe(false);
});
