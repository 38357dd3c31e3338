import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { LocationService } from '../../types/location';
import type { PermissionService } from '../../types/permissions';
import type { RecordingState } from '../../types/recording';
import type { SettingsService } from '../../types/settings';
import type { VoiceService } from '../../types/voice';
import type { ClipStorage } from '../storage/ClipStorage';
import { CaptureConditions } from './CaptureConditions';
import { ClipFinalizer } from './ClipFinalizer';
import { ClipLocker } from './ClipLocker';
import { ClipWriter } from './ClipWriter';
import { DriveTimers } from './DriveTimers';
import { OverlayFeed } from './OverlayFeed';
import { RecordingAlerts } from './RecordingAlerts';
import { INITIAL_RECORDING_STATE } from './recordingState';
import { StorageStop } from './StorageStop';

export interface RecordingDependencies extends Pick<
  Adapters,
  | 'accelerometer'
  | 'clock'
  | 'createId'
  | 'device'
  | 'files'
  | 'haptics'
  | 'notifier'
  | 'recorder'
  | 'reportError'
> {
  clipStorage: ClipStorage;
  location: LocationService;
  permissions: PermissionService;
  settings: SettingsService;
  voice: VoiceService;
}

/** The parts of the recording service that outlive a trip. */
export interface RecordingContext extends RecordingDependencies {
  alerts: RecordingAlerts;
  conditions: CaptureConditions;
  finalizer: ClipFinalizer;
  locker: ClipLocker;
  overlay: OverlayFeed;
  storageStop: StorageStop;
  store: StoreApi<RecordingState>;
  timers: DriveTimers;
  writer: ClipWriter;
}

export function createRecordingContext(dependencies: RecordingDependencies): RecordingContext {
  const store = createStore(() => INITIAL_RECORDING_STATE);
  const timers = new DriveTimers(dependencies.clock);
  const alerts = new RecordingAlerts({ ...dependencies, store });
  const finalizer = new ClipFinalizer({ ...dependencies, timers });
  const locker = new ClipLocker(dependencies);
  return {
    ...dependencies,
    alerts,
    conditions: new CaptureConditions(dependencies),
    finalizer,
    locker,
    overlay: new OverlayFeed(dependencies),
    storageStop: new StorageStop({ ...dependencies, alerts }),
    store,
    timers,
    writer: new ClipWriter({ ...dependencies, finalizer, locker, timers }),
  };
}
