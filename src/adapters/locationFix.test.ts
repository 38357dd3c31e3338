import { describe, expect, it } from 'vitest';

import { convertLocation } from './locationFix';

function convertCoordinates(platform, overrides) {
  const coords = { latitude: 42.5, longitude: 1.5, accuracy: 5, speed: 17, heading: 42 };
  return convertLocation({ coords: { ...coords, ...overrides }, timestamp: 1000.4 }, platform);
}

describe('convertLocation', () => {
  it('converts a complete location', () => {
    expect(convertCoordinates('ios', {})).toEqual({
      lat: 42.5,
      lon: 1.5,
      timestampMs: 1000,
      speedMps: 17,
      headingDeg: 42,
      accuracyM: 5,
    });
  });

  it('turns the -1 of iOS into null', () => {
    const fix = convertCoordinates('ios', { speed: -1, heading: -1 });
    expect(fix).toMatchObject({ speedMps: null, headingDeg: null });
  });

  it('keeps a standstill and due north on iOS', () => {
    const fix = convertCoordinates('ios', { speed: 0, heading: 0, accuracy: 100 });
    expect(fix).toMatchObject({ speedMps: 0, headingDeg: 0 });
  });

  it('turns a heading of exactly 0 into null on Android', () => {
    expect(convertCoordinates('android', { heading: 0 }).headingDeg).toBeNull();
  });

  it('keeps the standstill of an accurate Android fix', () => {
    expect(convertCoordinates('android', { speed: 0 }).speedMps).toBe(0);
  });

  it('has no speed for an Android fix from cell towers', () => {
    expect(convertCoordinates('android', { speed: 0, accuracy: 600 }).speedMps).toBeNull();
  });

  it('drops a position with a negative accuracy', () => {
    expect(convertCoordinates('ios', { accuracy: -1 })).toBeNull();
  });
});
