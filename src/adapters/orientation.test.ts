import { describe, expect, it } from 'vitest';

import { selectOrientation } from './orientation';

describe('selectOrientation', () => {
  it.each([
    [0, 'portrait'],
    [90, 'landscapeRight'],
    [180, 'portraitUpsideDown'],
    [270, 'landscapeLeft'],
  ])('reads a roll of %i° as %s', (rollDeg, expected) => {
    const current = expected === 'portrait' ? 'landscapeLeft' : 'portrait';
    expect(selectOrientation(rollDeg, current)).toBe(expected);
  });

  it('reads a roll just under 360° as portrait', () => {
    expect(selectOrientation(345, 'landscapeLeft')).toBe('portrait');
  });

  it.each(['portrait', 'landscapeRight'] as const)('stays %s on the diagonal', (current) => {
    expect(selectOrientation(45, current)).toBe(current);
  });
});
