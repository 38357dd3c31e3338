import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { LocationService, LocationState, TrackingMode } from '../../types/location';
import type { PermissionService } from '../../types/permissions';
import { NO_CLOCK_OFFSET, updateClockOffset } from './clockOffset';

interface Dependencies extends Pick<
  Adapters,
  'clock' | 'device' | 'locationSource' | 'reportError'
> {
  permissions: PermissionService;
}

/** Runs GPS only while something uses it, and shares the latest fix, timed by the phone's clock. */
export function createLocationService({
  clock,
  device,
  locationSource,
  permissions,
  reportError,
}: Dependencies): LocationService {
  const store = createStore<LocationState>(() => ({ fix: null }));
  const backgroundClients = new Set<string>();
  /** Null after a failed change, so that the next update tries again. */
  let requestedMode: TrackingMode | null = 'off';
  let lastModeChange = Promise.resolve();
  let clockOffset = NO_CLOCK_OFFSET;

  function isPermitted(): boolean {
    return permissions.store.getState().location === 'granted';
  }

  function selectTrackingMode(): TrackingMode {
    if (!isPermitted()) return 'off';
    if (backgroundClients.size > 0) return 'background';
    return device.getState().isForeground ? 'foreground' : 'off';
  }

  function updateTrackingMode(): void {
    const mode = selectTrackingMode();
    if (mode === requestedMode) return;
    requestedMode = mode;
    lastModeChange = lastModeChange
      .then(() => locationSource.setTrackingMode(mode))
      .catch((error: unknown) => {
        requestedMode = null;
        reportError(error);
      });
  }

  locationSource.subscribe((fix) => {
    if (!isPermitted()) return;
    const nowMs = clock.getWallTimeMs();
    clockOffset = updateClockOffset(clockOffset, fix.timestampMs, nowMs);
    const timestampMs = Math.min(fix.timestampMs + clockOffset.offsetMs, nowMs);
    store.setState({ fix: { ...fix, timestampMs } });
  });
  device.subscribe(updateTrackingMode);
  permissions.store.subscribe(() => {
    if (!isPermitted() && store.getState().fix) store.setState({ fix: null });
    updateTrackingMode();
  });

  return {
    store,
    setBackgroundDemand(client, isRequired) {
      if (isRequired) backgroundClients.add(client);
      else backgroundClients.delete(client);
      updateTrackingMode();
    },
  };
}
