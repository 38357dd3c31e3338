import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database } from 'sql.js';

import { migrateDatabase } from '../../../src/services/database/migrateDatabase';
import { clips, trips } from '../../../src/services/database/schema/footage';
import { createLocationService } from '../../../src/services/location/createLocationService';
import { createPermissionService } from '../../../src/services/permissions/createPermissionService';
import { createFootageServices } from '../../../src/services/recording/createFootageServices';
import { createSettingsService } from '../../../src/services/settings/createSettingsService';
import type { Acceleration, Clock } from '../../../src/types/device';
import type { FileExporter } from '../../../src/types/files';
import type { LocationFix } from '../../../src/types/geo';
import type { StartOptions } from '../../../src/types/recording';
import type { Settings } from '../../../src/types/settings';
import { Emitter } from '../../../src/utils/emitter';
import { createFakeDevice } from '../../fakes/createFakeDevice';
import { FakeClock, flushPromises } from '../../fakes/FakeClock';
import { FakeFileStore } from '../../fakes/FakeFileStore';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { FakeLocationSource } from '../../fakes/FakeLocationSource';
import { FakePermissionGateway } from '../../fakes/FakePermissionGateway';
import { FakeRecorder } from '../../fakes/FakeRecorder';
import { type ClipSeed, seedFootage, type TripSeed } from '../../fakes/seedFootage';
import { FakeProcess } from './FakeProcess';

const METERS_PER_DEGREE = 111_195;

/** What survives a killed process. */
export interface Phone {
  clock: FakeClock;
  files: FakeFileStore;
  keyValueStore: FakeKeyValueStore;
  sqlite: Database;
  createId(): string;
}

export async function createPhone(): Promise<Phone> {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  migrateDatabase(drizzle(sqlite));
  let idCount = 0;
  return {
    clock: new FakeClock(),
    files: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
    sqlite,
    createId: () => `id-${(idCount += 1)}`,
  };
}

/** One process of the app: the real footage services on real SQLite, with fake hardware. */
export class FootageApp {
  readonly process;
  readonly recorder;
  readonly settings;
  readonly permissions;
  readonly recording;
  readonly storage;
  readonly library;
  /** For a test's own reads and writes. A kill does not affect it. */
  readonly database;
  readonly device = createFakeDevice();
  readonly accelerometer = new Emitter<Acceleration>();
  readonly locationSource = new FakeLocationSource();
  readonly permissionGateway = new FakePermissionGateway();
  readonly spokenAlerts: string[] = [];
  readonly notifications: { title: string; body: string }[] = [];
  readonly errors: unknown[] = [];
  readonly notifier = {
    showNotification: async (content: { title: string; body: string }) => {
      this.notifications.push(content);
    },
  };
  readonly fileExporter: FileExporter = {
    shareFile: async () => {},
    shareText: async () => {},
    saveVideoToPhotos: async () => {},
  };
  /** False stops the services' JS timers, as Android does in the background. */
  areTimersRunning = true;
  private drivenM = 0;

  constructor(readonly phone: Phone) {
    this.process = new FakeProcess(phone);
    this.database = drizzle(phone.sqlite);
    const { clock: nativeClock, database, files } = this.process;
    const clock: Clock = {
      ...nativeClock,
      startTimer: (callback, delayMs) =>
        nativeClock.startTimer(() => this.areTimersRunning && callback(), delayMs),
    };
    this.recorder = new FakeRecorder({ clock: nativeClock, files });
    const reportError = (error: unknown) => void this.errors.push(error);
    const adapters = { ...phone, ...this, clock, database, files, reportError };
    this.settings = createSettingsService(adapters);
    this.permissions = createPermissionService(adapters);
    const { recording, storage, library } = createFootageServices({
      ...adapters,
      haptics: { playFeedback: () => {} },
      settings: this.settings,
      permissions: this.permissions,
      location: createLocationService({ ...adapters, permissions: this.permissions }),
      voice: {
        announceAlert: (text) => void this.spokenAlerts.push(text),
        announcePrompt: () => {},
        cancelPrompts: () => {},
      },
    });
    this.recording = recording;
    this.storage = storage;
    this.library = library;
  }

  get state() {
    return this.recording.store.getState();
  }

  get usage() {
    return this.storage.store.getState();
  }

  /** The app's start-up order. */
  async launch() {
    await this.recording.recoverFootage();
    await this.settings.loadSettings({ resolution: '1080p', units: 'kmh' });
    await this.permissions.refreshPermissions();
    await flushPromises();
    return this;
  }

  /** Kills this process and launches a new one on the same phone. */
  relaunch() {
    this.process.kill();
    return new FootageApp(this.phone).launch();
  }

  async seedTrips(tripSeeds: TripSeed[]) {
    const seededTrips = seedFootage({ ...this.phone, database: this.database }, tripSeeds);
    await this.recording.recoverFootage();
    return seededTrips;
  }

  /** Seeds one trip from the day before and returns the ids of its clips. */
  async seedClips(clipSeeds: ClipSeed[]) {
    const [trip] = await this.seedTrips([{ startedAt: '2027-01-09T08:00:00Z', clips: clipSeeds }]);
    return trip.clipIds;
  }

  /** Starts recording and returns the trip's id. Throws on a refusal. */
  async startTrip(options?: StartOptions) {
    const refusal = await this.recording.startRecording(options);
    await flushPromises();
    if (!this.state.tripId) throw new Error(`Recording was refused: ${refusal?.reason}`);
    return this.state.tripId;
  }

  async stopTrip() {
    await this.recording.stopRecording();
    await flushPromises();
  }

  advanceSeconds(durationS: number) {
    return this.phone.clock.advanceTime(durationS * 1000);
  }

  /** Moves north by one second's travel and delivers the fix. */
  emitFix(fields: Partial<LocationFix> = {}) {
    const { speedMps = 15 } = fields;
    this.drivenM += speedMps ?? 0;
    this.locationSource.emit({
      lat: 48.1372 + this.drivenM / METERS_PER_DEGREE,
      lon: 11.5756,
      timestampMs: this.phone.clock.getWallTimeMs(),
      speedMps,
      headingDeg: 0,
      accuracyM: 5,
      ...fields,
    });
  }

  /** Advances one second for each speed, with a fix at the end of each. */
  async driveAtSpeeds(speedsMps: number[]) {
    for (const speedMps of speedsMps) {
      await this.advanceSeconds(1);
      this.emitFix({ speedMps });
    }
    await flushPromises();
  }

  driveSeconds(durationS: number) {
    return this.driveAtSpeeds(Array<number>(durationS).fill(15));
  }

  /** Every row, oldest first, including those that wait for their unlink. */
  listClipRows() {
    return this.database.select().from(clips).orderBy(clips.sequence).all();
  }

  listClipIds() {
    return this.listClipRows()
      .filter((clip) => clip.state !== 'deleted')
      .map((clip) => clip.id);
  }

  listTripRows() {
    return this.database.select().from(trips).all();
  }

  listVideoPaths() {
    return this.phone.files.listFileNames('clips').map((fileName) => `clips/${fileName}`);
  }
}

/** A fresh install with 1080p, one-minute clips and a 5 GB limit, unless `settings` differ. */
export async function launchApp(settings: Partial<Settings> = {}): Promise<FootageApp> {
  const app = await new FootageApp(await createPhone()).launch();
  await app.settings.updateSettings({ storageLimitGB: 5, clipLengthMin: 1, ...settings });
  return app;
}

export async function launchRecordingApp(settings: Partial<Settings> = {}): Promise<FootageApp> {
  const app = await launchApp(settings);
  await app.startTrip();
  return app;
}
