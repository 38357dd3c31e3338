import { describe, expect, it, vi } from 'vitest';

import { flushPromises } from '../../../test/fakes/FakeClock';
import {
  createDestinationTarget,
  createGuidanceFixture,
  createTrackTarget,
} from '../../../test/navigation/createGuidanceFixture';
import { createRoadRoute } from '../../../test/navigation/createRoadRoute';
import { simulateDrive } from '../../../test/navigation/simulateDrive';
import { CORNER, THREE_LAPS } from '../../../test/navigation/trackShapes';
import { PROGRESS_KEY, TARGET_KEY } from './savedGuidance';

const NO_ROADS = { getRoutes: async () => [] };
const DESTINATION = createDestinationTarget(createRoadRoute(CORNER));
const CORNER_FIXES = simulateDrive(CORNER);

/** Drives `fixes` and returns the fixture of a new process on the same storage. */
async function driveAndRelaunch(target, fixes, savedRoutes = []) {
  const { drive, keyValueStore, startGuidance } = createGuidanceFixture(NO_ROADS);
  await startGuidance(target);
  await drive(fixes);
  return createGuidanceFixture(NO_ROADS, { keyValueStore, savedRoutes });
}

async function loadOffer({ guidance }) {
  await guidance.loadResumeOffer();
  return guidance.store.getState().resumeOffer;
}

describe('after the process is killed', () => {
  it('offers the destination and resumes the chosen route', async () => {
    const fixture = await driveAndRelaunch(DESTINATION, CORNER_FIXES.slice(0, 80));
    expect(await loadOffer(fixture)).toEqual({ name: 'Harbor', routeId: null });

    fixture.guidance.resumeGuidance();
    const [state] = await fixture.drive(CORNER_FIXES.slice(100, 101));

    expect(state).toMatchObject({
      status: 'onRoute',
      resumeOffer: null,
      remainingDistanceM: expect.closeTo(1000, 0),
    });
  });

  it('resumes a circuit on the lap that the rider was on', async () => {
    const target = createTrackTarget(THREE_LAPS);
    const fixes = simulateDrive(THREE_LAPS);
    const fixture = await driveAndRelaunch(target, fixes.slice(0, 120), [target.route]);
    await loadOffer(fixture);

    fixture.guidance.resumeGuidance();
    const [state] = await fixture.drive(fixes.slice(125, 126));

    expect(state.travelledFraction).toBeCloseTo(0.5, 1);
  });

  it('offers nothing after an arrival', async () => {
    expect(await loadOffer(await driveAndRelaunch(DESTINATION, CORNER_FIXES))).toBeNull();
  });

  it('offers nothing for a route that was deleted', async () => {
    expect(await loadOffer(await driveAndRelaunch(createTrackTarget(CORNER), []))).toBeNull();
  });

  it('offers nothing on the next day', async () => {
    const fixture = await driveAndRelaunch(DESTINATION, []);
    fixture.clock.shiftWallTime(24 * 3600 * 1000);

    expect(await loadOffer(fixture)).toBeNull();
  });

  it.each([
    [TARGET_KEY, '{"kind":"destination"}'],
    [PROGRESS_KEY, '{"savedAtMs'],
  ])('offers nothing when %s is damaged', async (key, value) => {
    const fixture = await driveAndRelaunch(DESTINATION, []);
    fixture.keyValueStore.items.set(key, value);

    expect(await loadOffer(fixture)).toBeNull();
    expect(fixture.errors).toHaveLength(1);
  });

  it('deletes a discarded offer', async () => {
    const fixture = await driveAndRelaunch(DESTINATION, []);
    await loadOffer(fixture);

    fixture.guidance.discardResumeOffer();
    await flushPromises();

    expect(fixture.keyValueStore.items.size).toBe(0);
  });
});

it('guides to the end while storage fails', async () => {
  const { drive, keyValueStore, startGuidance } = createGuidanceFixture(NO_ROADS);
  vi.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await startGuidance(DESTINATION);

  expect((await drive(CORNER_FIXES)).at(-1).status).toBe('arrived');
});
