import { describe, expect, it, vi } from 'vitest';

import { FakeClock, flushPromises } from '../../../test/fakes/FakeClock';
import { FakeDirections } from '../../../test/fakes/FakeDirections';
import {
  createGuidanceFixture,
  createTrackTarget,
} from '../../../test/navigation/createGuidanceFixture';
import { getStraightRoutes } from '../../../test/navigation/createRoadRoute';
import { simulateDrive } from '../../../test/navigation/simulateDrive';
import { CORNER, createCurve } from '../../../test/navigation/trackShapes';

/** `computeMs` is time that passes inside synchronous code, during which no timer can fire. */
class BusyClock extends FakeClock {
  computeMs = 0;

  override getMonotonicMs() {
    return super.getMonotonicMs() + this.computeMs;
  }
}

/** No timer fires. Each reading takes 5 ms, so that planning any track needs several slices. */
class BackgroundClock extends BusyClock {
  override getMonotonicMs() {
    this.computeMs += 5;
    return super.getMonotonicMs();
  }

  override startTimer() {
    return () => {};
  }
}

describe('following a track while timers are suspended', () => {
  it.each([
    { direction: 'forwards', driven: CORNER, expectedPrompt: 'Turn left' },
    { direction: 'in reverse', driven: [...CORNER].reverse(), expectedPrompt: 'Turn right' },
  ])('guides a rider who rides it $direction', async ({ driven, expectedPrompt }) => {
    const directions = Object.assign(new FakeDirections(), { failure: 'outsideRegions' });
    const fixture = createGuidanceFixture(directions, { clock: new BackgroundClock() });
    await fixture.startGuidance(createTrackTarget(CORNER));

    await fixture.drive(simulateDrive(driven));

    expect(fixture.speaker.utterances).toContain(expectedPrompt);
  });
});

describe('road data that takes several slow requests', () => {
  async function startSparseRoute() {
    const clock = new BusyClock();
    const getRoutes = vi.fn((waypoints) => {
      clock.computeMs += 200;
      return getStraightRoutes(waypoints);
    });
    const fixture = createGuidanceFixture({ getRoutes }, { clock });
    const stops = createCurve(72, (fraction) => [72_000 * fraction, 0]);
    await fixture.startGuidance(createTrackTarget(stops, {}, { geometryKind: 'route' }));
    await flushPromises();
    return { ...fixture, getRoutes };
  }

  it('returns to the event loop between them', async () => {
    const { clock, getRoutes } = await startSparseRoute();
    const firstTurnRequestCount = getRoutes.mock.calls.length;

    await clock.advanceTime(0);

    expect([firstTurnRequestCount, getRoutes.mock.calls.length]).toEqual([1, 3]);
  });

  it('sends no more of them once guidance has stopped', async () => {
    const { clock, getRoutes, guidance } = await startSparseRoute();

    guidance.stopGuidance();
    await clock.advanceTime(0);

    expect(getRoutes).toHaveBeenCalledOnce();
  });
});
