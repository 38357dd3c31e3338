import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { version } from '../../package.json';
import type { Adapters } from '../types/adapters';
import { systemClock as clock } from '../utils/systemClock';
import { accelerometer } from './accelerometer';
import { openAppDatabase } from './database';
import { createDeviceStore } from './device';
import { fileExporter } from './fileExporter';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { createHaptics } from './haptics';
import { readDeviceLocale } from './locale';
import { createLocationSource } from './location';
import { createNotifier } from './notifier';
import { permissionGateway } from './permissions';
import { createRecorder } from './recorder';
import { createRegionFileStore } from './regionFiles';
import { createScreenLock } from './screenLock';
import { createSpeaker } from './speaker';

function reportError(error: unknown): void {
  console.warn(error);
}

export function createPhoneAdapters(): Adapters {
  const device = createDeviceStore({ clock, reportError });
  return {
    ...openAppDatabase({ clock }),
    accelerometer,
    appVersion: version,
    clock,
    createId: randomUUID,
    device,
    fileExporter,
    filePicker,
    files: fileStore,
    haptics: createHaptics({ reportError }),
    keyValueStore: AsyncStorage,
    locale: readDeviceLocale(),
    locationSource: createLocationSource({ device, reportError }),
    notifier: createNotifier(),
    permissionGateway,
    recorder: createRecorder(),
    regionFiles: createRegionFileStore(),
    reportError,
    screenLock: createScreenLock({ device, reportError }),
    speaker: createSpeaker({ reportError }),
  };
}
