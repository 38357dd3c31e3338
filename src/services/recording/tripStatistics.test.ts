import { describe, expect, it } from 'vitest';

import { INITIAL_TRIP_PROGRESS, updateTripProgress } from './tripStatistics';

const METERS_PER_DEGREE = 111_195;

/** One fix a second, each `northM` from the start. */
function getProgress(fixes) {
  return fixes
    .map(({ northM, ...fields }, index) => ({
      lat: 48 + northM / METERS_PER_DEGREE,
      lon: 11,
      timestampMs: index * 1000,
      speedMps: 20,
      headingDeg: 0,
      accuracyM: 5,
      ...fields,
    }))
    .reduce(updateTripProgress, INITIAL_TRIP_PROGRESS);
}

describe('updateTripProgress', () => {
  it('adds no distance for the drift of a parked phone', () => {
    const fixes = [0, 3, -2, 4, 0].map((northM) => ({ northM, speedMps: 0 }));

    expect(getProgress(fixes).distanceM).toBe(0);
  });

  it('adds no distance for an impossible jump', () => {
    const fixes = [0, 20, 5000, 60, 80].map((northM) => ({ northM }));

    expect(getProgress(fixes).distanceM).toBeCloseTo(40);
  });

  it('ignores the speed of an inaccurate fix', () => {
    const fixes = [{ northM: 0 }, { northM: 20, speedMps: 70, accuracyM: 200 }];

    expect(getProgress(fixes).topSpeedMps).toBe(20);
  });

  it('measures distance, and no top speed, when speeds are unknown', () => {
    const fixes = [0, 20, 40].map((northM) => ({ northM, speedMps: null }));

    expect(getProgress(fixes)).toMatchObject({ distanceM: expect.closeTo(40), topSpeedMps: null });
  });
});
