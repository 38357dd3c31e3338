import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceState } from '../../src/types/device';

export function createFakeDevice(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    thermalState: 'nominal',
    orientation: 'portrait',
    isOnline: true,
    isForeground: true,
    batteryLevel: 0.8,
    isCharging: true,
  }));
}
