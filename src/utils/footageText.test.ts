import { expect, test } from 'vitest';

import { toClipTimeMs } from './footageText';
import { getFormatter } from './formatter';

test('formats a time at the UTC offset of the clip, whatever the time zone of the phone', () => {
  const locale = { languageTag: 'en-GB', uses24HourClock: true, speedUnits: 'kmh' } as const;
  const timeMs = toClipTimeMs('2027-01-10T23:30:00.000Z', { utcOffsetMin: 330 });
  expect(getFormatter(locale, 'kmh').formatTime(timeMs)).toBe('05:00');
});
