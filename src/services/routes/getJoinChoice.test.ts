import { describe, expect, it } from 'vitest';

import { getJoinChoice } from './getJoinChoice';

/** 11 km north, with no point in between. */
const SEGMENTS = [
  [
    { lat: 0, lon: 10 },
    { lat: 0.1, lon: 10 },
  ],
];

describe('getJoinChoice', () => {
  it('joins where the rider is, also between two distant points', () => {
    expect(getJoinChoice(SEGMENTS, { lat: 0.05, lon: 10.001 })).toBe('nearest');
  });

  it('offers both distances from far away', () => {
    expect(getJoinChoice(SEGMENTS, { lat: 0.04, lon: 10.03 })).toEqual({
      startDistanceM: expect.closeTo(5560, -1),
      nearestDistanceM: expect.closeTo(3336, -1),
    });
  });

  it('asks nothing when the start is the nearest point', () => {
    expect(getJoinChoice(SEGMENTS, { lat: -0.5, lon: 10 })).toBe('start');
  });

  it('does not take the gap between two segments for the route', () => {
    const segments = [...SEGMENTS, [{ lat: 0.3, lon: 10 }]];
    expect(getJoinChoice(segments, { lat: 0.2, lon: 10 })).toHaveProperty('nearestDistanceM');
  });

  it('joins at the nearest point while the position is unknown', () => {
    expect(getJoinChoice(SEGMENTS, null)).toBe('nearest');
  });
});
