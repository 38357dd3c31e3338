import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { FakeClock, flushPromises } from '../../../test/fakes/FakeClock';
import { FakeDirections } from '../../../test/fakes/FakeDirections';
import { createPermissionState } from '../../../test/fakes/FakePermissionGateway';
import { createRoutePreviewService } from './createRoutePreviewService';

const HARBOR = { id: 'harbor', name: 'Harbor', category: null, address: null, lat: 47.1, lon: 11 };
const MILL = { ...HARBOR, id: 'mill', name: 'Mill', lon: 11.1 };

function createFixture(failure = null) {
  const clock = new FakeClock();
  const createFix = () => ({
    lat: 47,
    lon: 11,
    timestampMs: clock.getWallTimeMs(),
    speedMps: 0,
    headingDeg: null,
    accuracyM: 5,
  });
  const dependencies = {
    clock,
    device: createFakeDevice(),
    directions: Object.assign(new FakeDirections(), { failure }),
    location: { store: createStore(() => ({ fix: createFix() })) },
    permissions: { store: createStore(() => createPermissionState('granted')) },
    reportError: vi.fn(),
  };
  const preview = createRoutePreviewService(dependencies);
  async function getState() {
    await flushPromises();
    return preview.store.getState();
  }
  return { ...dependencies, createFix, getState, preview };
}

describe('createRoutePreviewService', () => {
  it('lists the alternatives with the best one selected', async () => {
    const { getState, preview } = createFixture();

    preview.openPreview(HARBOR);

    expect(await getState()).toMatchObject({
      status: 'ready',
      routes: { length: 3 },
      selectedIndex: 0,
    });
  });

  it('selects only a route that exists', async () => {
    const { getState, preview } = createFixture();
    preview.openPreview(HARBOR);
    await flushPromises();

    preview.selectRoute(1);
    preview.selectRoute(3);

    expect((await getState()).selectedIndex).toBe(1);
  });

  it('says when there is no route', async () => {
    const { directions, getState, preview } = createFixture();
    vi.spyOn(directions, 'getRoutes').mockResolvedValue([]);

    preview.openPreview(HARBOR);

    expect((await getState()).status).toBe('noRoute');
  });

  it('fails after 10 s and succeeds on retry', async () => {
    const { clock, directions, getState, preview } = createFixture('hang');
    preview.openPreview(HARBOR);
    await clock.advanceTime(9999);
    expect((await getState()).status).toBe('loading');
    await clock.advanceTime(1);
    expect((await getState()).status).toBe('failed');

    directions.failure = null;
    preview.retryPreview();

    expect((await getState()).status).toBe('ready');
  });

  it('counts down 30 s when rate limited, then retries', async () => {
    const { clock, directions, getState, preview } = createFixture('rateLimited');
    preview.openPreview(HARBOR);
    await clock.advanceTime(12_000);
    expect(await getState()).toMatchObject({ status: 'rateLimited', retryInS: 18 });

    directions.failure = null;
    await clock.advanceTime(18_000);

    expect((await getState()).status).toBe('ready');
  });

  it('sends nothing during the backoff, also for another destination', async () => {
    const { clock, directions, preview } = createFixture('rateLimited');
    preview.openPreview(HARBOR);
    await clock.advanceTime(1000);

    preview.closePreview();
    preview.openPreview(MILL);
    await clock.advanceTime(28_000);

    expect(directions.requests).toHaveLength(1);
  });

  it('retries when the phone is back online', async () => {
    const { device, directions, getState, preview } = createFixture('unreachable');
    device.setState({ isOnline: false });
    preview.openPreview(HARBOR);
    expect((await getState()).status).toBe('unreachable');

    directions.failure = null;
    device.setState({ isOnline: true });

    expect((await getState()).status).toBe('ready');
  });

  it('never lets a stale response replace a newer one', async () => {
    const { directions, getState, preview } = createFixture();
    let respond;
    vi.spyOn(directions, 'getRoutes').mockReturnValueOnce(
      new Promise((resolve) => (respond = resolve)),
    );
    preview.openPreview(HARBOR);
    preview.openPreview(MILL);
    await flushPromises();

    respond([]);

    expect(await getState()).toMatchObject({ status: 'ready', destination: MILL });
  });

  it('waits for a new fix when the last one is old', async () => {
    const { clock, createFix, getState, location, preview } = createFixture();
    await clock.advanceTime(3600_000);
    preview.openPreview(HARBOR);
    expect((await getState()).status).toBe('waitingForLocation');

    location.store.setState({ fix: createFix() });

    expect((await getState()).status).toBe('ready');
  });

  it('loads once location is allowed', async () => {
    const { getState, permissions, preview } = createFixture();
    permissions.store.setState({ location: 'denied' });
    preview.openPreview(HARBOR);
    expect((await getState()).status).toBe('locationDenied');

    permissions.store.setState({ location: 'granted' });

    expect((await getState()).status).toBe('ready');
  });
});
