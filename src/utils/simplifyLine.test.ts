import { describe, expect, it } from 'vitest';

import { countPoints, simplifySegments } from './simplifyLine';

function createWindingLine(pointCount, startLon = 11) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 47 + 0.002 * Math.sin(index / 15),
    lon: startLon + index * 0.0001,
  }));
}

describe('simplifySegments', () => {
  it('returns a line within the limit unchanged', () => {
    const segments = [createWindingLine(300)];
    expect(simplifySegments(segments, 300)).toBe(segments);
  });

  it('reduces 100,000 points to between half the limit and the limit', () => {
    const pointCount = countPoints(simplifySegments([createWindingLine(100_000)], 5000));
    expect(pointCount).toBeGreaterThan(2500);
    expect(pointCount).toBeLessThanOrEqual(5000);
  });

  it('keeps a corner', () => {
    const line = Array.from({ length: 2001 }, (_, index) => ({
      lat: 47 + Math.min(index, 777) * 0.0001,
      lon: 11 + Math.max(0, index - 777) * 0.0001,
    }));
    expect(simplifySegments([line], 3)).toEqual([[line[0], line[777], line[2000]]]);
  });

  it('keeps the turning point of an out-and-back', () => {
    const outbound = Array.from({ length: 700 }, (_, index) => ({ lat: index * 0.001, lon: 11 }));
    const [line] = simplifySegments([[...outbound, ...[...outbound].reverse()]], 3);
    expect(line).toEqual([outbound[0], outbound[699], outbound[0]]);
  });

  it('keeps both ends of each segment', () => {
    const segments = [createWindingLine(4000), createWindingLine(4000, 12)];
    const getEnds = (segment) => [segment[0], segment.at(-1)];
    expect(simplifySegments(segments, 50).map(getEnds)).toEqual(segments.map(getEnds));
  });

  it('omits the shortest segments when their ends alone exceed the limit', () => {
    const segments = [10, 500, 20, 400].map((count, index) => createWindingLine(count, index));
    const starts = simplifySegments(segments, 4).map((segment) => segment[0]);
    expect(starts).toEqual([segments[1][0], segments[3][0]]);
  });

  it('finds no corner at the antimeridian', () => {
    const line = [179.8, 179.9, -180, -179.9, -179.8].map((lon) => ({ lat: -17, lon }));
    expect(simplifySegments([line], 4)).toEqual([[line[0], line[4]]]);
  });
});
