import { describe, expect, it } from 'vitest';

import { createRoadRoute } from '../../../test/navigation/createRoadRoute';
import { createLine } from '../../../test/navigation/trackShapes';
import { runToCompletion } from '../../utils/runToCompletion';
import { applyRoadLegs, findRoadLegsInSteps } from './roadLegs';
import { getOutlook, planTrackInSteps } from './routePlan';
import { createWaypointAt } from './trackWaypoints';

const TRACK = createLine([0, 0], [1000, 0], [1000, 1000], [0, 1000]);

/** The first leg runs along the track. The second turns `secondLegOffsetM` before the track does. */
function planWithRoad(secondLegOffsetM, waypointNorthM = 500) {
  const plan = runToCompletion(planTrackInSteps([TRACK]));
  const cornerNorthM = 1000 - secondLegOffsetM;
  const road = createLine(
    [0, 0],
    [1000, 0],
    [1000, waypointNorthM],
    [1000, cornerNorthM],
    [0, 1000],
  );
  const route = createRoadRoute(road, {
    waypointIndexes: [0, 2, 4],
    speedLimits: [{ geometryIndex: 0, speedLimitKmh: 70 }],
  });
  route.steps.splice(2, 1);
  const waypoints = [0, 1000 + waypointNorthM, plan.line.pathLengthM].map((pathM) => ({
    pathM,
    waypoint: createWaypointAt(plan.line, pathM),
  }));
  return applyRoadLegs(plan, runToCompletion(findRoadLegsInSteps(plan.line, waypoints, route)));
}

function listNames({ maneuvers }) {
  return maneuvers.slice(0, -1).map(({ maneuver }) => maneuver.name);
}

describe('road data on a track', () => {
  it('replaces the cues of legs that stay within 50 m', () => {
    expect(listNames(planWithRoad(40))).toEqual(['Road 1', 'Road 3']);
  });

  it('keeps the cue from geometry on a leg that strays', () => {
    expect(listNames(planWithRoad(90))).toEqual(['Road 1', '']);
  });

  it('does not trust a maneuver just before a leg that strays', () => {
    expect(listNames(planWithRoad(90, 60))).toEqual(['', '']);
  });

  it('has a speed limit only along legs that stay within 50 m', () => {
    const plan = planWithRoad(90);

    const limits = [500, 2500].map((pathM) => getOutlook(plan, pathM, 10).speedLimitKmh);

    expect(limits).toEqual([70, null]);
  });
});
