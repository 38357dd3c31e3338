import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../types/device';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock ?? true,
    speedUnits: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mph' : 'kmh',
  };
}
