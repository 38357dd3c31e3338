import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { strings } from '../i18n';
import type { Adapters } from '../types/adapters';
import type { LocationSource } from '../types/location';
import { Emitter } from '../utils/emitter';
import { convertLocation } from './locationFix';

const TASK_NAME = 'wayreel-location';

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const locations = new Emitter<Location.LocationObject>();

/** Must run while the bundle loads, because the OS can launch the app just to run the task. */
export function defineLocationTask(): void {
  // An error, such as iOS having no position yet, comes without data and updates continue.
  defineTask<{ locations: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    for (const location of data?.locations ?? []) locations.emit(location);
  });
}

/**
 * The foreground service is what lets Android deliver fixes without the "all the time" permission,
 * and it can start only while the app is visible. iOS needs no such permission and ignores it.
 */
function startLocationTask(isForeground: boolean): Promise<void> {
  const foregroundService = {
    notificationTitle: strings.system.locationServiceTitle,
    notificationBody: strings.system.locationServiceBody,
  };
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    ...(isForeground && { foregroundService }),
  });
}

async function stopLocationTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

export function createLocationSource({
  device,
  reportError,
}: Pick<Adapters, 'device' | 'reportError'>): LocationSource {
  let watcher: Location.LocationSubscription | null = null;
  // The OS restores the task of a killed process, which would keep GPS on with no drive.
  const initialCleanup = stopLocationTask().catch(reportError);

  async function startWatcher(): Promise<void> {
    watcher ??= await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
      locations.emit(location),
    );
  }

  function stopWatcher(): void {
    watcher?.remove();
    watcher = null;
  }

  /** When the task is refused, fixes still arrive while the app is visible. */
  async function startBackgroundTracking(): Promise<void> {
    try {
      await startLocationTask(device.getState().isForeground);
    } catch (error) {
      await startWatcher();
      throw error;
    }
    stopWatcher();
  }

  return {
    async setTrackingMode(mode) {
      await initialCleanup;
      if (mode === 'background') return startBackgroundTracking();
      await stopLocationTask();
      if (mode === 'foreground') await startWatcher();
      else stopWatcher();
    },
    subscribe: (listener) =>
      locations.subscribe((location) => {
        const fix = convertLocation(location, Platform.OS);
        if (fix) listener(fix);
      }),
  };
}
