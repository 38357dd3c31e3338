import { describe, expect, it, vi } from 'vitest';

import { FakeDirections } from '../../../test/fakes/FakeDirections';
import {
  createGuidanceFixture,
  createTrackTarget,
  listStatusChanges,
} from '../../../test/navigation/createGuidanceFixture';
import { createRoadRoute, getStraightRoutes } from '../../../test/navigation/createRoadRoute';
import { simulateDrive } from '../../../test/navigation/simulateDrive';
import {
  CORNER,
  createCurve,
  createLine,
  LOOP,
  STRAIGHT,
} from '../../../test/navigation/trackShapes';
import { ProviderError } from '../../types/providerError';
import { getDistanceM } from '../../utils/geo';

const CORNER_FIXES = simulateDrive(CORNER, { speedMps: 10 });

function createFailingDirections(failure) {
  return Object.assign(new FakeDirections(), { failure });
}

async function startDrive(target, directions = createFailingDirections('outsideRegions')) {
  const fixture = createGuidanceFixture(directions);
  await fixture.startGuidance(target);
  return fixture;
}

function simulate(...offsets) {
  return simulateDrive(createLine(...offsets), { speedMps: 10 });
}

describe('following a track without road data', () => {
  it.each(['outsideRegions', 'unreachable', 'hang'])(
    'speaks cues from geometry and arrives while directions fail with %s',
    async (failure) => {
      const target = createTrackTarget(CORNER);
      const { drive, speaker } = await startDrive(target, createFailingDirections(failure));

      const states = await drive(CORNER_FIXES);

      expect(listStatusChanges(states)).toEqual(['onRoute', 'arrived']);
      expect(speaker.utterances).toContain('Turn left');
      expect(speaker.utterances.at(-1)).toBe('You have reached the end of the route');
    },
  );

  it('shows distance and direction to the nearest point ahead, and pauses its cues', async () => {
    const { drive, speaker } = await startDrive(createTrackTarget(CORNER));

    const states = await drive(simulate([0, 0], [200, 0], [200, -200], [900, -200]));

    expect(states.at(-1)).toMatchObject({
      status: 'offRoute',
      nextManeuver: null,
      rejoin: { distanceM: expect.closeTo(200, -1) },
      travelledFraction: expect.closeTo(0.08),
    });
    expect(Math.cos((states.at(-1).rejoin.bearingDeg * Math.PI) / 180)).toBeCloseTo(1);
    expect(speaker.utterances.at(-1)).toBe('You are off the route');
  });

  it.each([
    { joinAt: 'nearest', expectedDistanceM: 300 },
    { joinAt: 'start', expectedDistanceM: 500 },
  ])('leads a distant rider to the $joinAt point', async ({ joinAt, expectedDistanceM }) => {
    const { drive } = await startDrive(createTrackTarget(CORNER, { joinAt }));

    const [state] = await drive(simulate([400, -300], [400, -290]));

    expect(state.rejoin.distanceM).toBeCloseTo(expectedDistanceM, -1);
  });

  it('does not join midway a rider who chose the start', async () => {
    const { drive } = await startDrive(createTrackTarget(CORNER, { joinAt: 'start' }));

    const states = await drive(simulate([800, 0], [200, 0]));

    expect(listStatusChanges(states)).toEqual(['offRoute']);
  });

  it('leads a rider near both ends of a loop to its start', async () => {
    const { drive } = await startDrive(createTrackTarget(LOOP));

    const [state] = await drive(simulate([-100, -100], [-100, -90]));

    expect(state.remainingDistanceM).toBeGreaterThan(3800);
  });

  it('mirrors the cues of a reversed track', async () => {
    const { drive } = await startDrive(createTrackTarget(CORNER, { isReversed: true }));

    const [state] = await drive(simulate([1000, 1500], [1000, 1490]));

    expect(state).toMatchObject({
      nextManeuver: { modifier: 'right' },
      target: { end: CORNER[0] },
    });
  });

  it('reverses a track that is ridden against its direction from the outset', async () => {
    const { drive, speaker } = await startDrive(createTrackTarget(CORNER));

    const states = await drive(simulate([1000, 800], [1000, 0], [0, 0]));

    expect(speaker.utterances).toContain('Following the route in reverse');
    expect(states.at(-1)).toMatchObject({ status: 'arrived', target: { end: CORNER[0] } });
  });

  it('asks for a U-turn when the rider turns back later on', async () => {
    const { drive, speaker } = await startDrive(createTrackTarget(CORNER));

    const states = await drive(simulate([0, 0], [700, 0], [400, 0]));

    expect(states.at(-1).nextManeuver.modifier).toBe('uturn');
    expect(speaker.utterances.filter((text) => text === 'Make a U-turn')).toHaveLength(1);
  });

  it('points across a gap to the next segment', async () => {
    const segments = [createLine([0, 0], [1000, 0]), createLine([1600, 0], [3000, 0])];
    const { drive } = await startDrive(createTrackTarget(STRAIGHT, {}, { segments }));

    const states = await drive(simulate([0, 0], [1200, 0]));

    expect(states.at(-1)).toMatchObject({
      status: 'onRoute',
      rejoin: { distanceM: expect.closeTo(400, -1) },
    });
  });

  it('draws at most 5,000 points of a long track', async () => {
    const track = createCurve(12_000, (fraction) => [
      90_000 * fraction,
      200 * Math.sin(400 * fraction),
    ]);
    const { guidance } = await startDrive(createTrackTarget(track));

    const [{ segments }] = guidance.store.getState().lines;

    expect(segments[0].length).toBeLessThanOrEqual(5000);
  });
});

describe('following a track with road data', () => {
  it('leads back along a connector and keeps the progress made', async () => {
    const { drive } = await startDrive(createTrackTarget(STRAIGHT), {
      getRoutes: getStraightRoutes,
    });

    const states = await drive(simulate([0, 0], [900, 0], [900, 170], [900, 0], [3000, 0]));

    const offRoute = states.find(({ status }) => status === 'offRoute');
    expect(offRoute).toMatchObject({
      lines: [{ role: 'route' }, { role: 'connector' }],
      nextManeuver: { type: 'turn', modifier: 'left' },
      rejoin: null,
      travelledFraction: expect.closeTo(0.3),
    });
    expect(getDistanceM(offRoute.lines[1].segments[0][1], createLine([900, 0])[0])).toBeLessThan(
      10,
    );
    expect(listStatusChanges(states)).toEqual(['onRoute', 'offRoute', 'onRoute', 'arrived']);
    expect(states.at(-1).lines).toHaveLength(1);
  });

  it('shows the straight line when no road reaches the track', async () => {
    const distantRoad = createRoadRoute(createLine([900, 160], [900, 900]));
    const directions = {
      getRoutes: async (waypoints) => (waypoints.length === 2 ? [distantRoad] : []),
    };
    const { drive } = await startDrive(createTrackTarget(STRAIGHT), directions);

    const states = await drive(simulate([0, 0], [900, 0], [900, 200]));

    expect(states.at(-1).rejoin.distanceM).toBeCloseTo(200, -1);
  });

  it('uses the directions as the line of a sparse route', async () => {
    const target = createTrackTarget([CORNER[0], CORNER[2]], {}, { geometryKind: 'route' });
    const { drive } = await startDrive(target, {
      getRoutes: async () => [createRoadRoute(CORNER)],
    });

    const states = await drive(CORNER_FIXES);

    expect(states[0].lines[0].segments).toEqual([CORNER]);
    expect(listStatusChanges(states)).toEqual(['onRoute', 'arrived']);
  });

  it('passes every stop of a long sparse route, 25 per request', async () => {
    const stops = createCurve(40, (fraction) => [20_000 * fraction, 0]);
    const getRoutes = vi.fn(getStraightRoutes);

    await startDrive(createTrackTarget(stops, {}, { geometryKind: 'route' }), { getRoutes });

    const batches = getRoutes.mock.calls.map(([waypoints]) => waypoints);
    expect(batches).toEqual([stops.slice(0, 25), stops.slice(24)]);
  });

  it('has street names for the part of a track that a region covers', async () => {
    const [regionEdge] = createLine([2000, 0]);
    const { drive } = await startDrive(createTrackTarget(STRAIGHT), {
      async getRoutes(waypoints) {
        const isCovered = waypoints.every(({ lon }) => lon < regionEdge.lon);
        if (!isCovered) throw new ProviderError('outsideRegions', 'no region covers waypoints');
        return getStraightRoutes(waypoints);
      },
    });

    const [state] = await drive(CORNER_FIXES.slice(0, 1));

    expect(state.nextManeuver.name).toBe('Road 1');
  });

  it('asks again 30 s after a failure', async () => {
    const getRoutes = vi
      .fn(getStraightRoutes)
      .mockRejectedValueOnce(new ProviderError('unreachable', 'offline'));
    const { drive } = await startDrive(createTrackTarget(STRAIGHT), { getRoutes });

    const states = await drive(CORNER_FIXES.slice(0, 31));

    expect([states[29], states[30]].map((state) => state.nextManeuver.name)).toEqual([
      '',
      'Road 1',
    ]);
  });
});
