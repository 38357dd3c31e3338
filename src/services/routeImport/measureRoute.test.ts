import { describe, expect, it } from 'vitest';

import { createNorthboundPoints } from '../../../test/fixtures/routes/routeFiles';
import { runToCompletion } from '../../utils/runToCompletion';
import { measureRoute } from './measureRoute';

/** One segment per list of elevations, a degree apart. */
function measure(...elevationsBySegment) {
  const segments = elevationsBySegment.map((elevations, segmentIndex) =>
    createNorthboundPoints(elevations.length, 40 + segmentIndex).map((point, index) => ({
      ...point,
      ele: elevations[index],
    })),
  );
  return runToCompletion(measureRoute(segments));
}

describe('measureRoute', () => {
  it('counts neither distance nor climb across a gap', () => {
    const { distanceM, climbM } = measure([100, 110], [900, 920]);
    expect(distanceM).toBeCloseTo(222.4, 1);
    expect(climbM).toBe(30);
  });

  it('sums a gentle climb and its descent', () => {
    expect(measure([100, 102, 104, 106, 108, 104, 101])).toMatchObject({ climbM: 8, descentM: 7 });
  });

  it('finds no climb in sensor noise', () => {
    expect(measure([100, 102, 99, 101, 98, 102, 100])).toMatchObject({ climbM: 0, descentM: 0 });
  });

  it('bridges points without an elevation', () => {
    expect(measure([100, null, 150]).climbM).toBe(50);
  });

  it.each([[[null, null]], [[0, 0, 0]], [[100, null]]])(
    'has no profile for the elevations %j',
    (elevations) => {
      expect(measure(elevations)).toMatchObject({ climbM: null, elevationProfile: [] });
    },
  );

  it('keeps the summit in the short profile of a long route', () => {
    const elevations = Array.from({ length: 9000 }, (_, index) => 5000 - Math.abs(index - 4321));
    const { elevationProfile } = measure(elevations);
    expect(elevationProfile.length).toBeLessThanOrEqual(204);
    expect(Math.max(...elevationProfile.map((sample) => sample.elevationM))).toBe(5000);
  });
});
