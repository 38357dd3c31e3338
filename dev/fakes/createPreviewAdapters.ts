import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { StoreApi } from 'zustand/vanilla';

import { version } from '../../package.json';
import type { Adapters } from '../../src/types/adapters';
import type { Acceleration, DeviceLocale, DeviceState } from '../../src/types/device';
import type { PermissionGateway } from '../../src/types/permissions';
import { Emitter } from '../../src/utils/emitter';
import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { FakeLocationSource } from '../../test/fakes/FakeLocationSource';
import { type BundledRegionBytes, FakeRegionFileStore } from '../../test/fakes/FakeRegionFileStore';
import type { PreviewRegion } from '../previewManifest';
import type { DrawScene } from '../scene/sceneCanvas';
import { logOutput, type SimulatorStore } from '../simulator/simulatorStore';
import { browserFilePicker, browserKeyValueStore, downloadFile } from './browserFiles';
import { openPreviewDatabase, type PreviewDatabase } from './openPreviewDatabase';
import { PreviewFileStore } from './PreviewFileStore';
import { PreviewRecorder } from './PreviewRecorder';
import type { SimulatedClock } from './SimulatedClock';

export interface PreviewAdapters extends Adapters, PreviewDatabase {
  accelerometer: Emitter<Acceleration>;
  clock: SimulatedClock;
  device: StoreApi<DeviceState>;
  files: PreviewFileStore;
  locationSource: FakeLocationSource;
  recorder: PreviewRecorder;
}

interface Dependencies {
  clock: SimulatedClock;
  drawScene: DrawScene;
  regions: PreviewRegion[];
  store: SimulatorStore;
}

async function fetchRegion({ id, regionUrl }: PreviewRegion): Promise<BundledRegionBytes> {
  const response = await fetch(regionUrl);
  return { id, bytes: new Uint8Array(await response.arrayBuffer()) };
}

function getBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return { languageTag: locale, uses24HourClock: !hour12, speedUnits: 'kmh' };
}

function createPermissionGateway(store: SimulatorStore): PermissionGateway {
  return {
    getPermission: async (name) => store.getState().permissions[name],
    async requestPermission(name) {
      const { permissions, promptAnswer } = store.getState();
      store.setState({ permissions: { ...permissions, [name]: promptAnswer } });
      return promptAnswer;
    },
    openSystemSettings: async () => logOutput(store, 'Opened the phone settings'),
  };
}

export async function createPreviewAdapters({
  clock,
  drawScene,
  regions,
  store,
}: Dependencies): Promise<PreviewAdapters> {
  const [sqlJs, files, regionBytes] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    PreviewFileStore.load(),
    Promise.all(regions.map(fetchRegion)),
  ]);
  const previewDatabase = await openPreviewDatabase(sqlJs);

  return {
    ...previewDatabase,
    accelerometer: new Emitter(),
    appVersion: version,
    clock,
    createId: () => crypto.randomUUID(),
    device: createFakeDevice(),
    fileExporter: {
      shareFile: async ({ path, fileName }) => downloadFile(files.getContent(path)!, fileName),
      shareText: async ({ content, fileName }) => downloadFile(new Blob([content]), fileName),
      saveVideoToPhotos: async () => logOutput(store, 'Saved a video to Photos'),
    },
    filePicker: browserFilePicker,
    files,
    haptics: { playFeedback: () => {} },
    keyValueStore: browserKeyValueStore,
    locale: getBrowserLocale(),
    locationSource: new FakeLocationSource(),
    notifier: { showNotification: async ({ title }) => logOutput(store, `Notification: ${title}`) },
    permissionGateway: createPermissionGateway(store),
    recorder: new PreviewRecorder({ clock, files, drawScene }),
    regionFiles: new FakeRegionFileStore(sqlJs, regionBytes),
    async replaceDatabase() {
      await previewDatabase.deleteDatabase();
      window.top?.location.reload();
    },
    reportError: (error) => console.error(error),
    screenLock: { setKeepAwake: async () => {} },
    speaker: { speakText: async (text) => logOutput(store, `“${text}”`), stopSpeaking: () => {} },
  };
}
