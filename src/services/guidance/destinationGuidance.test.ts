import { describe, expect, it, vi } from 'vitest';

import { FakeDirections } from '../../../test/fakes/FakeDirections';
import {
  createDestinationTarget,
  createGuidanceFixture,
  listStatusChanges,
} from '../../../test/navigation/createGuidanceFixture';
import { createRoadRoute, getStraightRoutes } from '../../../test/navigation/createRoadRoute';
import { simulateDrive } from '../../../test/navigation/simulateDrive';
import { CORNER, createLine } from '../../../test/navigation/trackShapes';
import { getDistanceM } from '../../utils/geo';

const CORNER_FIXES = simulateDrive(CORNER, { speedMps: 10 });
/** Passes the turn at second 100 and is 50 m beyond it at second 105. */
const MISSED_TURN_FIXES = simulateDrive(createLine([0, 0], [2000, 0]), { speedMps: 10 });

async function startDrive({
  route = createRoadRoute(CORNER),
  directions = new FakeDirections(),
} = {}) {
  const fixture = createGuidanceFixture(directions);
  await fixture.startGuidance(createDestinationTarget(route));
  return { ...fixture, directions };
}

describe('guidance to a destination', () => {
  it('shows the route while waiting for the first fix', async () => {
    const { guidance } = await startDrive();

    expect(guidance.store.getState()).toMatchObject({
      status: 'waitingForLocation',
      lines: [{ role: 'route', segments: [CORNER] }],
    });
  });

  it('reports the next maneuver and what remains', async () => {
    const { drive } = await startDrive();

    const states = await drive(CORNER_FIXES.slice(0, 51));

    expect(states[50]).toMatchObject({
      nextManeuver: { name: 'Road 1' },
      followingManeuver: null,
      distanceToManeuverM: expect.closeTo(500, 0),
      remainingDistanceM: expect.closeTo(2000, 0),
      remainingDurationS: expect.closeTo(200, 0),
      travelledFraction: expect.closeTo(0.2),
    });
  });

  it('shows the following maneuver when it comes soon after the next', async () => {
    const route = createRoadRoute(createLine([0, 0], [1000, 0], [1000, 200], [0, 200]));
    const { drive } = await startDrive({ route });

    const [state] = await drive(CORNER_FIXES.slice(0, 1));

    expect(state.followingManeuver.name).toBe('Road 2');
  });

  it('shows the speed limit of the current road', async () => {
    const speedLimits = [50, 80].map((speedLimitKmh, geometryIndex) => ({
      geometryIndex,
      speedLimitKmh,
    }));
    const { drive } = await startDrive({ route: createRoadRoute(CORNER, { speedLimits }) });

    const states = await drive(CORNER_FIXES);

    expect([states[90].speedLimitKmh, states[110].speedLimitKmh]).toEqual([50, 80]);
  });

  it('keeps the identity of its lines, target and maneuvers from fix to fix', async () => {
    const { drive } = await startDrive();

    const [first, second] = await drive(CORNER_FIXES.slice(0, 2));

    for (const key of ['lines', 'target', 'nextManeuver']) expect(second[key]).toBe(first[key]);
  });

  it('is idle and leaves no timer after it is stopped', async () => {
    const { clock, drive, guidance } = await startDrive();
    await drive(CORNER_FIXES.slice(0, 5));

    guidance.stopGuidance();

    expect(await drive(CORNER_FIXES.slice(5, 6))).toEqual([guidance.store.getInitialState()]);
    expect(clock.timerCount).toBe(0);
  });
});

describe('voice prompts', () => {
  it('announce a maneuver once per stage, then the arrival', async () => {
    const { drive, speaker } = await startDrive();

    await drive(CORNER_FIXES);

    expect(speaker.utterances).toEqual([
      'Continue for 1 kilometer',
      'In 600 meters, turn left onto Road 1',
      'In 150 meters, turn left onto Road 1',
      'Turn left onto Road 1',
      'Continue for 1.5 kilometers',
      'In 600 meters, you will arrive',
      'In 150 meters, you will arrive',
      'You have arrived',
    ]);
  });

  it('come earlier at a higher speed', async () => {
    const { drive, speaker } = await startDrive();

    await drive(simulateDrive(CORNER, { speedMps: 30 }));

    expect(speaker.utterances).toContain('In 500 meters, turn left onto Road 1');
  });

  it('follow the unit setting', async () => {
    const { drive, settings, speaker } = await startDrive();
    await settings.updateSettings({ units: 'mph' });

    await drive(CORNER_FIXES.slice(0, 90));

    expect(speaker.utterances).toEqual([
      'Continue for half a mile',
      'In a quarter mile, turn left onto Road 1',
      'In 600 feet, turn left onto Road 1',
    ]);
  });

  it('join two maneuvers that come in quick succession', async () => {
    const road = createLine([0, 0], [1000, 0], [1000, 25], [0, 25]);
    const { drive, speaker } = await startDrive({ route: createRoadRoute(road) });

    await drive(CORNER_FIXES.slice(0, 100));

    expect(speaker.utterances.at(-1)).toBe('Turn left onto Road 1, then turn left');
  });
});

describe('rerouting', () => {
  it('replaces the route with one from the position and heading of the driver', async () => {
    const directions = { getRoutes: vi.fn(getStraightRoutes) };
    const { drive, speaker } = await startDrive({ directions });

    const states = await drive(MISSED_TURN_FIXES.slice(0, 118));

    const [origin, destination] = directions.getRoutes.mock.calls[0][0];
    expect(origin.headingDeg).toBeCloseTo(90, 0);
    expect(destination).toEqual(CORNER[2]);
    expect(states.at(-1).lines[0].segments[0][0]).toEqual({ lat: origin.lat, lon: origin.lon });
    expect(speaker.utterances).toContain('Rerouting');
  });

  it.each([0, 1])('avoids tolls only if the chosen route did: %i tolls', async (tollSegments) => {
    const { directions, drive } = await startDrive({
      route: createRoadRoute(CORNER, { tollSegments }),
    });

    await drive(MISSED_TURN_FIXES);

    const choices = new Set(directions.requests.map(({ options }) => options.avoidsTolls));
    expect([...choices]).toEqual([tollSegments === 0]);
  });

  it('follows a U-turn on the route', async () => {
    const { directions, drive } = await startDrive();

    await drive(simulateDrive(createLine([0, 0], [500, 0], [410, 0]), { speedMps: 10 }));

    expect(directions.requests.map(({ waypoints }) => Math.round(waypoints[0].headingDeg))).toEqual(
      [270],
    );
  });

  it('does not begin while parked away from the first road', async () => {
    const { directions, drive } = await startDrive();
    const stop = { atM: 0, durationS: 60 };

    await drive(simulateDrive(createLine([0, -120], [0, 0]), { speedMps: 10, stop }));

    expect(directions.requests).toEqual([]);
  });

  it.each(['hang', 'unreachable', 'outsideRegions'])(
    'points to the route while directions fail with %s, and resumes on it',
    async (failure) => {
      const { directions, drive } = await startDrive();
      directions.failure = failure;
      const driven = createLine([0, 0], [1400, 0], [1000, 0], [1000, 1500]);

      const states = await drive(simulateDrive(driven, { speedMps: 10 }));

      expect(states[140].rejoin.distanceM).toBeCloseTo(400, -1);
      expect(listStatusChanges(states).slice(-3)).toEqual(['offRoute', 'onRoute', 'arrived']);
    },
  );

  it('reports an unexpected error and goes on', async () => {
    const error = new Error('database disk image is malformed');
    const directions = { getRoutes: vi.fn().mockRejectedValue(error) };
    const { drive, errors } = await startDrive({ directions });

    const states = await drive(MISSED_TURN_FIXES.slice(0, 120));

    expect(errors).toEqual([error]);
    expect(states.at(-1).status).toBe('offRoute');
  });

  it('waits 30 s after being rate limited', async () => {
    const { directions, drive } = await startDrive();
    directions.failure = 'rateLimited';

    await drive(MISSED_TURN_FIXES.slice(0, 144));
    expect(directions.requests).toHaveLength(1);

    await drive(MISSED_TURN_FIXES.slice(144, 150));
    expect(directions.requests).toHaveLength(2);
  });

  it('drops a response that arrives after the driver is back on the route', async () => {
    let respond;
    const directions = { getRoutes: () => new Promise((resolve) => (respond = resolve)) };
    const { drive } = await startDrive({ directions });
    await drive([...MISSED_TURN_FIXES.slice(0, 118), ...CORNER_FIXES.slice(101, 103)]);

    respond([createRoadRoute(createLine([1170, 0], [1000, 1500]))]);
    const states = await drive(CORNER_FIXES.slice(103, 105));

    expect(states[1].lines[0].segments).toEqual([CORNER]);
  });
});

describe('without GPS', () => {
  it('says so and advances by estimate', async () => {
    const { clock, drive, guidance, speaker } = await startDrive();
    await drive(CORNER_FIXES.slice(0, 31));

    await clock.advanceTime(59_000);

    const { isGpsLost, position } = guidance.store.getState();
    expect(isGpsLost).toBe(true);
    expect(getDistanceM(position, CORNER_FIXES[90])).toBeLessThan(5);
    expect(speaker.utterances).toContain('GPS signal lost');
    expect(speaker.utterances.at(-1)).toBe('In 150 meters, turn left onto Road 1');
  });

  it('returns to measured positions after the tunnel', async () => {
    const { clock, drive } = await startDrive();
    await drive(CORNER_FIXES.slice(0, 31));
    await clock.advanceTime(60_000);

    const [state] = await drive(CORNER_FIXES.slice(70, 71));

    expect(state).toMatchObject({ isGpsLost: false, distanceToManeuverM: expect.closeTo(300, 0) });
  });

  it('never arrives by estimate', async () => {
    const { clock, drive, guidance } = await startDrive();
    await drive(CORNER_FIXES.slice(0, 230));

    await clock.advanceTime(120_000);

    expect(guidance.store.getState().status).toBe('onRoute');
  });
});
