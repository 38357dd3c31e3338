import { createStore } from 'zustand/vanilla';

import { createGuidanceService } from '../../src/services/guidance/createGuidanceService';
import { createSettingsService } from '../../src/services/settings/createSettingsService';
import { createVoiceService } from '../../src/services/voice/createVoiceService';
import type { Directions, DirectionsRoute } from '../../src/types/directions';
import type { LatLon, LocationFix } from '../../src/types/geo';
import type { GuidanceState, GuidanceTarget } from '../../src/types/guidance';
import type { LocationState } from '../../src/types/location';
import type { Route } from '../../src/types/route';
import { getBounds } from '../../src/utils/geo';
import { FakeClock, flushPromises } from '../fakes/FakeClock';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakeSpeaker } from '../fakes/FakeSpeaker';
import { measureLengthM } from './simulateDrive';

export function createTrackTarget(
  points: LatLon[],
  options: { isReversed?: boolean; joinAt?: 'nearest' | 'start' } = {},
  routeFields: Partial<Route> = {},
): GuidanceTarget & { kind: 'track' } {
  const route: Route = {
    id: 'route-1',
    name: 'Sunday ride',
    source: 'gpx',
    geometryKind: 'track',
    pointCount: points.length,
    distanceM: measureLengthM(points),
    bounds: getBounds(points),
    importedAt: '2027-01-09T10:00:00.000Z',
    segments: [points.map((point) => ({ ...point, ele: null }))],
    ...routeFields,
  };
  return { kind: 'track', route, isReversed: false, joinAt: 'nearest', ...options };
}

export function createDestinationTarget(route: DirectionsRoute): GuidanceTarget {
  const end = route.geometry[route.geometry.length - 1];
  const destination = { ...end, id: 'place-1', name: 'Harbor', category: null, address: null };
  return { kind: 'destination', destination, route };
}

/** The guidance and voice services on fakes. Passing an earlier `keyValueStore` is a relaunch. */
export function createGuidanceFixture(
  directions: Directions,
  {
    clock = new FakeClock(),
    keyValueStore = new FakeKeyValueStore(),
    savedRoutes = [] as Route[],
  } = {},
) {
  const speaker = new FakeSpeaker();
  const errors: unknown[] = [];
  const adapters = {
    clock,
    keyValueStore,
    speaker,
    reportError: (error: unknown) => errors.push(error),
  };
  const settings = createSettingsService(adapters);
  const location = { store: createStore<LocationState>(() => ({ fix: null })) };
  const guidance = createGuidanceService({
    ...adapters,
    directions,
    location,
    settings,
    routes: { getRoute: (routeId) => savedRoutes.find(({ id }) => id === routeId) ?? null },
    voice: createVoiceService({ ...adapters, settings }),
  });

  async function startGuidance(target: GuidanceTarget): Promise<void> {
    guidance.startGuidance(target);
    await flushPromises();
  }

  /** Delivers `fixes` one second apart and returns the state after each. */
  async function drive(fixes: LocationFix[]): Promise<GuidanceState[]> {
    const states: GuidanceState[] = [];
    for (const fix of fixes) {
      location.store.setState({ fix: { ...fix, timestampMs: clock.getWallTimeMs() } });
      await clock.advanceTime(1000);
      states.push(guidance.store.getState());
    }
    return states;
  }

  return { clock, drive, errors, guidance, keyValueStore, settings, speaker, startGuidance };
}

/** The statuses in order, with each run of equal ones listed once. */
export function listStatusChanges(states: GuidanceState[]): string[] {
  return states
    .map(({ status }) => status)
    .filter((status, index, all) => status !== all[index - 1]);
}
