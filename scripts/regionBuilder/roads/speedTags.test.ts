import { expect, it } from 'vitest';

import { parseDurationS, parseSpeedLimitKmh } from './speedTags';

it.each([
  ['50', 50],
  ['50 km/h', 50],
  ['30 mph', 48.3],
  ['30mph', 48.3],
  ['RU:urban', 60],
  ['GB:nsl_single', 96.6],
])('reads maxspeed=%s as %d km/h', (value, expectedKmh) => {
  expect(parseSpeedLimitKmh(value)).toBe(expectedKmh);
});

it.each(['-5 mph', '0', '999', 'none', 'signals', '30;50', ''])(
  'reads maxspeed=%s as no known limit',
  (value) => {
    expect(parseSpeedLimitKmh(value)).toBeNull();
  },
);

it.each([
  ['45', 2700],
  ['01:25', 5100],
  ['00:02:30', 150],
  ['00:00', null],
  ['about an hour', null],
])('reads duration=%s as %s seconds', (value, expectedS) => {
  expect(parseDurationS(value)).toBe(expectedS);
});
