import { getLocales } from 'expo-localization';
import { expect, it, vi } from 'vitest';

import { readDeviceLocale } from './locale';

vi.mock('expo-localization', () => ({
  getLocales: vi.fn(),
  getCalendars: () => [{ uses24hourClock: false }],
}));

it.each([
  ['us', 'mph'],
  ['uk', 'mph'],
  ['metric', 'kmh'],
  [null, 'kmh'],
])('reads the measurement system %s as %s', (measurementSystem, speedUnits) => {
  vi.mocked(getLocales).mockReturnValue([{ languageTag: 'en-GB', measurementSystem }]);
  expect(readDeviceLocale()).toEqual({ languageTag: 'en-GB', uses24HourClock: false, speedUnits });
});
