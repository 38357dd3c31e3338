import { expect, test } from 'vitest';

import { createSpeedChart } from './speedChart';

function createSamples(offsetsS: number[]) {
  return offsetsS.map((offsetS) => ({ offsetS, speedMps: 20 - offsetS }));
}

test('draws no line across a GPS gap', () => {
  const { linePath } = createSpeedChart(createSamples([0, 1, 8, 9]), 10, 100);
  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('draws a lower speed further down', () => {
  const { getPoint } = createSpeedChart(createSamples([0, 1, 2]), 10, 100);
  expect(getPoint(2).x).toBe(20);
  expect(getPoint(2).y).toBeGreaterThan(getPoint(0).y);
});

test('draws nothing for samples with no speed', () => {
  expect(createSpeedChart([{ offsetS: 0, speedMps: null }], 10, 100).linePath).toBe('');
});
