import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { DashRecorder } from '../../modules/dash-recorder';
import type { Adapters } from '../types/adapters';
import type { DeviceState } from '../types/device';
import type { ReadableStore } from '../types/store';
import { watchBattery } from './battery';
import { watchNetwork } from './network';
import { selectOrientation } from './orientation';

export function createDeviceStore(
  dependencies: Pick<Adapters, 'clock' | 'reportError'>,
): ReadableStore<DeviceState> {
  const store = createStore<DeviceState>(() => ({
    thermalState: 'nominal',
    orientation: 'portrait',
    isOnline: true,
    isForeground: AppState.currentState === 'active',
    batteryLevel: null,
    isCharging: false,
  }));

  DashRecorder.addListener('thermalStateChanged', ({ thermalState }) =>
    store.setState({ thermalState }),
  );
  // AppState cannot tell the phone's screen from a CarPlay scene.
  DashRecorder.addListener('visibilityChanged', ({ isVisible }) =>
    store.setState({ isForeground: isVisible }),
  );
  DashRecorder.addListener('rollChanged', ({ rollDeg }) => {
    const current = store.getState().orientation;
    const orientation = selectOrientation(rollDeg, current);
    if (orientation !== current) store.setState({ orientation });
  });
  DashRecorder.startDeviceMonitor().catch(dependencies.reportError);
  watchBattery(dependencies, (status) => store.setState(status));
  watchNetwork((isOnline) => store.setState({ isOnline }));
  return store;
}
