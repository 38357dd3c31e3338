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
  let isFirstWatcher = true;
  let isTaskWithoutService = false;
  // The OS restores the task of a killed process, which would keep GPS on with no drive.
  const initialCleanup = stopLocationTask().catch(reportError);

  async function startWatcher(): Promise<void> {
    // Android's "turn on location" dialog pauses the app, so closing it starts another watcher.
    const options = { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: isFirstWatcher };
    isFirstWatcher = false;
    watcher ??= await Location.watchPositionAsync(options, (location) => locations.emit(location));
  }

  function stopWatcher(): void {
    watcher?.remove();
    watcher = null;
  }

  /** When the task is refused, fixes still arrive while the app is visible. */
  async function startBackgroundTracking(): Promise<void> {
    try {
      // Android would accept the task and deliver nothing, even once location is turned on.
      if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off');
      const { isForeground } = device.getState();
      await startLocationTask(isForeground);
      isTaskWithoutService = !isForeground && Platform.OS === 'android';
    } catch (error) {
      await startWatcher();
      throw error;
    }
    stopWatcher();
  }

  // Without a foreground service, Android limits an app in the background to a few fixes an hour.
  device.subscribe(({ isForeground }) => {
    if (!isForeground || !isTaskWithoutService) return;
    isTaskWithoutService = false;
    startLocationTask(true).catch(reportError);
  });

  return {
    async setTrackingMode(mode) {
      isTaskWithoutService = false;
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
