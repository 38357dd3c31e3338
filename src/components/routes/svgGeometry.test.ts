import { describe, expect, it } from 'vitest';

import { fitSegments } from './svgGeometry';

describe('fitSegments', () => {
  it('fills the height with a northbound line, north at the top', () => {
    const [line] = fitSegments(
      [
        [
          { lat: 47, lon: 11 },
          { lat: 48, lon: 11 },
        ],
      ],
      200,
      100,
    );
    expect(line).toEqual([
      { x: 0, y: expect.closeTo(50) },
      { x: 0, y: expect.closeTo(-50) },
    ]);
  });

  it('draws an eastbound line across the antimeridian from left to right', () => {
    const [line] = fitSegments([[179, 180, -179].map((lon) => ({ lat: -17, lon }))], 200, 100);
    expect(line.map((point) => point.x)).toEqual([-100, 0, 100].map((x) => expect.closeTo(x)));
  });

  it('centers a route whose points are all the same', () => {
    const point = { lat: 47, lon: 11 };
    expect(fitSegments([[point, point]], 200, 100)).toEqual([
      [
        { x: 0, y: 0 },
        { x: 0, y: 0 },
      ],
    ]);
  });
});
