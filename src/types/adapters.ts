import type { AppDatabase } from './database';
import type {
  Accelerometer,
  Clock,
  DeviceLocale,
  DeviceState,
  Haptics,
  Notifier,
  ScreenLock,
  Speaker,
} from './device';
import type { FileExporter, FilePicker, FileStore, KeyValueStore } from './files';
import type { LocationSource } from './location';
import type { PermissionGateway } from './permissions';
import type { Recorder } from './recorder';
import type { RegionFileStore } from './region';
import type { ReadableStore } from './store';

/** Everything that the services need from the platform. Each entry point supplies its own. */
export interface Adapters {
  accelerometer: Accelerometer;
  appVersion: string;
  clock: Clock;
  createId(): string;
  /** Not yet migrated. A damaged file throws on the first statement, not before. */
  database: AppDatabase;
  device: ReadableStore<DeviceState>;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  files: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  locale: DeviceLocale;
  locationSource: LocationSource;
  notifier: Notifier;
  permissionGateway: PermissionGateway;
  recorder: Recorder;
  regionFiles: RegionFileStore;
  /** Renames the damaged database file, keeping it, and restarts the app with an empty one. */
  replaceDatabase(): Promise<void>;
  /** Receives errors that the app handled, for the developer's log. Nothing is uploaded. */
  reportError(error: unknown): void;
  screenLock: ScreenLock;
  speaker: Speaker;
}
