import { expect, test } from 'vitest';

import { getClipFigures } from './clipFigures';

const CLIP = { startedAt: '2027-01-10T23:30:00.000Z', utcOffsetMin: 330 };
const SAMPLES = [
  {
    clipId: 'clip-1',
    t: '2027-01-10T23:30:10.000Z',
    offsetS: 10,
    lat: 48,
    lon: 11,
    speedMps: 17.5,
    headingDeg: 42,
    accuracyM: 5,
  },
];

test('gives the time at the UTC offset that the clip stores', () => {
  expect(getClipFigures(CLIP, [], 7, 'kmh').time).toEqual({ value: '05:00', unit: '07' });
});

test('uses a sample for 3 s', () => {
  expect(getClipFigures(CLIP, SAMPLES, 13, 'kmh')).toMatchObject({
    sample: SAMPLES[0],
    speed: { value: '63', unit: 'km/h' },
    heading: { value: 'NE', unit: '42°' },
  });
});

test.each([
  ['before the first sample', 9.9],
  ['more than 3 s after a sample', 13.1],
])('has no position or speed %s', (_description, positionS) => {
  expect(getClipFigures(CLIP, SAMPLES, positionS, 'kmh')).toMatchObject({
    sample: null,
    speed: { value: '—' },
  });
});
