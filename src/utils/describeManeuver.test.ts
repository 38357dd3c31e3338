import { expect, it } from 'vitest';

import { describeManeuver } from './describeManeuver';

it.each([
  ['turn', 'right', null, 'Turn right'],
  ['turn', 'uturn', null, 'Make a U-turn'],
  ['fork', 'slightLeft', null, 'Keep left'],
  ['roundabout', 'straight', 2, '2nd exit'],
  ['roundabout', 'left', 11, '11th exit'],
  ['roundaboutExit', 'right', null, 'Exit the roundabout'],
])('describes %s %s with exit %s as "%s"', (type, modifier, exitNumber, expected) => {
  const maneuver = { type, modifier, exitNumber, name: 'Mill Lane', drivingSide: 'right' };

  expect(describeManeuver(maneuver)).toBe(expected);
});
