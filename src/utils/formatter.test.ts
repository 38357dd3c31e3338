import { expect, test } from 'vitest';

import { formatTimer, getFormatter, joinQuantity } from './formatter';
import { BYTES_PER_GB, BYTES_PER_MB } from './units';

const BRITISH = { languageTag: 'en-GB', uses24HourClock: true, speedUnits: 'kmh' } as const;
const metric = getFormatter(BRITISH, 'kmh');
const imperial = getFormatter(BRITISH, 'mph');
const NOW_MS = new Date(2027, 0, 10, 14, 22).getTime();

test.each([
  [44, '40 m'],
  [338, '350 m'],
  [990, '1 km'],
  [27_640, '27.6 km'],
  [1_234_500, '1,235 km'],
])('%d m reads as %s', (distanceM, expected) => {
  expect(joinQuantity(metric.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [100, '330 ft'],
  [4023, '2.5 mi'],
])('%d m reads as %s with mph', (distanceM, expected) => {
  expect(joinQuantity(imperial.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('%d s reads as %s', (durationS, expected) => {
  expect(joinQuantity(metric.formatDuration(durationS))).toBe(expected);
});

test.each([
  [498 * BYTES_PER_MB, '498 MB'],
  [12.44 * BYTES_PER_GB, '12.4 GB'],
])('%d bytes read as %s', (sizeBytes, expected) => {
  expect(joinQuantity(metric.formatSize(sizeBytes))).toBe(expected);
});

test('an unknown speed is a dash, not zero', () => {
  expect(metric.formatSpeed(null).value).toBe('—');
});

test('numbers follow the locale', () => {
  const german = getFormatter({ ...BRITISH, languageTag: 'de-DE' }, 'kmh');

  expect(german.formatDistance(27_640).value).toBe('27,6');
});

test('times follow the 12-hour setting', () => {
  const american = getFormatter(
    { ...BRITISH, languageTag: 'en-US', uses24HourClock: false },
    'mph',
  );

  expect(american.formatTime(NOW_MS)).toMatch(/^2:22\sPM$/);
});

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('%s is named %s', (date, expected) => {
  expect(metric.formatDay(date.getTime(), NOW_MS)).toBe(expected);
});

test('the timer shows hours only from one hour', () => {
  expect([formatTimer(768), formatTimer(3607)]).toEqual(['12:48', '1:00:07']);
});
