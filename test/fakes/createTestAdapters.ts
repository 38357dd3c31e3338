import initSqlJs from 'sql.js';

import type { Acceleration } from '../../src/types/device';
import type { ExternalFile } from '../../src/types/files';
import { Emitter } from '../../src/utils/emitter';
import { createFakeDevice } from './createFakeDevice';
import { openTestDatabase } from './createTestDatabase';
import { FakeClock } from './FakeClock';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationSource } from './FakeLocationSource';
import { FakePermissionGateway } from './FakePermissionGateway';
import { FakeRecorder } from './FakeRecorder';
import { type BundledRegionBytes, FakeRegionFileStore } from './FakeRegionFileStore';
import { FakeSpeaker } from './FakeSpeaker';

export type TestAdapters = Awaited<ReturnType<typeof createTestAdapters>>;

/** A fake for every adapter, on real SQLite. `outputs` collects what would leave the app. */
export async function createTestAdapters(regions: BundledRegionBytes[] = []) {
  const clock = new FakeClock();
  const files = new FakeFileStore();
  const outputs = {
    errors: [] as unknown[],
    notifications: [] as { title: string; body: string }[],
    sharedFiles: [] as { fileName: string; path?: string; content?: string }[],
    savedVideoPaths: [] as string[],
    isKeptAwake: false,
    replaceDatabaseCount: 0,
  };
  let idCount = 0;

  const filePicker = {
    /** What the user picks, or another app hands over. Null cancels the picker. */
    nextFile: null as ExternalFile | null,
    pickFile: async () => filePicker.nextFile,
    async openFile(uri: string) {
      if (!filePicker.nextFile) throw new Error(`No file at ${uri}`);
      return filePicker.nextFile;
    },
  };

  return {
    outputs,
    accelerometer: new Emitter<Acceleration>(),
    appVersion: '1.0.0',
    clock,
    createId: () => `id-${(idCount += 1)}`,
    database: await openTestDatabase(),
    device: createFakeDevice(),
    fileExporter: {
      shareFile: async (file: { fileName: string; path: string }) =>
        void outputs.sharedFiles.push(file),
      shareText: async (file: { fileName: string; content: string }) =>
        void outputs.sharedFiles.push(file),
      saveVideoToPhotos: async (path: string) => void outputs.savedVideoPaths.push(path),
    },
    filePicker,
    files,
    haptics: { playFeedback: () => {} },
    keyValueStore: new FakeKeyValueStore(),
    locale: { languageTag: 'en-GB', uses24HourClock: true, speedUnits: 'kmh' as const },
    locationSource: new FakeLocationSource(),
    notifier: {
      showNotification: async (content: { title: string; body: string }) =>
        void outputs.notifications.push(content),
    },
    permissionGateway: new FakePermissionGateway(),
    recorder: new FakeRecorder({ clock, files }),
    regionFiles: new FakeRegionFileStore(await initSqlJs(), regions),
    replaceDatabase: async () => void (outputs.replaceDatabaseCount += 1),
    reportError: (error: unknown) => void outputs.errors.push(error),
    screenLock: {
      setKeepAwake: async (isEnabled: boolean) => void (outputs.isKeptAwake = isEnabled),
    },
    speaker: new FakeSpeaker(),
  };
}
