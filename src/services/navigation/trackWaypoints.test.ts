import { describe, expect, it } from 'vitest';

import { createCurve, createLine } from '../../../test/navigation/trackShapes';
import { runToCompletion } from '../../utils/runToCompletion';
import { buildRouteLine } from './routeLine';
import { selectTrackWaypointsInSteps } from './trackWaypoints';

describe('selectTrackWaypointsInSteps', () => {
  it('returns 25 waypoints from the start of a long track to its end', () => {
    const track = createCurve(2000, (fraction) => [
      50_000 * fraction,
      900 * Math.sin(90 * fraction),
    ]);
    const line = buildRouteLine([track]);

    const pathsM = runToCompletion(selectTrackWaypointsInSteps(line)).map(({ pathM }) => pathM);

    expect(pathsM).toHaveLength(25);
    expect([pathsM[0], pathsM[24]]).toEqual([0, line.pathLengthM]);
  });

  it('puts a waypoint on a short side trip that even spacing would miss', () => {
    const track = createLine([0, 0], [41_000, 0], [41_000, 600], [41_300, 0], [100_000, 0]);

    const waypoints = runToCompletion(selectTrackWaypointsInSteps(buildRouteLine([track])));

    expect(waypoints.some(({ pathM }) => pathM > 41_100 && pathM < 42_100)).toBe(true);
  });
});
