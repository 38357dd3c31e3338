import { describe, expect, it } from 'vitest';

import { getLineProgress, measureLine } from './lineProgress';

function createEquatorSegment(fromLon, toLon) {
  return [
    { lat: 0, lon: fromLon },
    { lat: 0, lon: toLon },
  ];
}

describe('getLineProgress', () => {
  const twoSegments = measureLine([createEquatorSegment(0, 1), createEquatorSegment(10, 13)]);

  it('does not count the gap between segments', () => {
    expect(getLineProgress(twoSegments, 0.625)).toEqual({
      segmentIndex: 1,
      segmentFraction: expect.closeTo(0.5),
    });
  });

  it('ends at the end of the last segment', () => {
    expect(getLineProgress(twoSegments, 1)).toEqual({ segmentIndex: 1, segmentFraction: 1 });
  });

  it('allows for the projection stretching the northern half of a line', () => {
    const measures = measureLine([[50, 55, 60].map((lat) => ({ lat, lon: 0 }))]);

    // The Mercator ordinates of 50°, 55° and 60° are 1.01068, 1.15423 and 1.31696.
    expect(getLineProgress(measures, 0.5).segmentFraction).toBeCloseTo(0.4687, 3);
  });
});
