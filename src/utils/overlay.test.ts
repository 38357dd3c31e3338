import { describe, expect, it } from 'vitest';

import { buildOverlayCues, getOverlayFields } from './overlay';

const NOW_MS = Date.parse('2024-05-03T12:22:10.400Z');
const FIX = {
  lat: 48.13718,
  lon: 11.57561,
  speedMps: 17.5,
  headingDeg: 42,
  accuracyM: 5,
  timestampMs: NOW_MS,
};
const INPUT = { fix: FIX, units: 'kmh', utcOffsetMin: 120 } as const;

function getCueText(frameMs) {
  const cues = buildOverlayCues(INPUT, NOW_MS);
  return cues.find(({ startMs, endMs }) => startMs <= frameMs && frameMs < endMs)?.text;
}

function getFields(fixFields, units = 'kmh') {
  return getOverlayFields({ ...INPUT, units, fix: { ...FIX, ...fixFields } }, NOW_MS);
}

describe('buildOverlayCues', () => {
  it('shows the local time, speed, heading and position', () => {
    expect(getCueText(NOW_MS)).toBe('2024-05-03 14:22:10 · 63 km/h · NE 42° · 48.1372, 11.5756');
  });

  it('shows a fix for exactly 3 s', () => {
    expect(getCueText(NOW_MS + 3000)).toContain('63 km/h');
    expect(getCueText(NOW_MS + 3001)).toBe('2024-05-03 14:22:13 · — · — · —');
  });

  it('leaves no time between cues', () => {
    const cues = buildOverlayCues(INPUT, NOW_MS);

    expect(cues.slice(1).map((cue) => cue.startMs)).toEqual(
      cues.slice(0, -1).map((cue) => cue.endMs),
    );
  });
});

describe('getOverlayFields', () => {
  it('converts to mph', () => {
    expect(getFields({}, 'mph').speed).toBe('39 mph');
  });

  it('shows a dash for an invalid speed and heading, and keeps the position', () => {
    expect(getFields({ speedMps: null, headingDeg: null })).toMatchObject({
      speed: '—',
      heading: '—',
      position: '48.1372, 11.5756',
    });
  });

  it('shows a heading just under 360° as 0°', () => {
    expect(getFields({ headingDeg: 359.7 }).heading).toBe('N 0°');
  });
});
