import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '../../src/types/geo';
import type { PermissionState } from '../../src/types/permissions';
import type { ProviderErrorCode } from '../../src/types/providerError';
import { createPermissionState } from '../../test/fakes/FakePermissionGateway';

export const SIMULATOR_STATE_KEY = 'preview.simulator';

export interface SimulatorState {
  /** An iPhone loses the camera in the background; Android keeps it. */
  platform: 'ios' | 'android';
  driving: 'follow' | 'wander' | 'stop';
  speedKmh: number;
  hasGpsSignal: boolean;
  isCarConnected: boolean;
  /** Where the car was when the app last closed. */
  lastPosition: LatLon | null;
  permissions: PermissionState;
  promptAnswer: 'granted' | 'blocked';
  /** Free space of the phone with no clips on it. */
  capacityGB: number;
  providers: 'regions' | 'fakes' | 'noResults' | ProviderErrorCode | 'hang';
  isCameraTaken: boolean;
  hasMapToken: boolean;
  /** Speech, notifications and saved files, newest first. */
  outputLog: string[];
}

export type SimulatorStore = StoreApi<SimulatorState>;

/** The world around the phone. It survives a reload, as the real one survives an app restart. */
export function createSimulatorStore(): SimulatorStore {
  return createStore<SimulatorState>()(
    persist(
      (): SimulatorState => ({
        platform: 'android',
        driving: 'follow',
        speedKmh: 50,
        hasGpsSignal: true,
        isCarConnected: false,
        lastPosition: null,
        permissions: createPermissionState('undetermined'),
        promptAnswer: 'granted',
        capacityGB: 128,
        providers: 'regions',
        isCameraTaken: false,
        hasMapToken: true,
        outputLog: [],
      }),
      { name: SIMULATOR_STATE_KEY },
    ),
  );
}

export function logOutput(store: SimulatorStore, line: string): void {
  store.setState(({ outputLog }) => ({ outputLog: [line, ...outputLog].slice(0, 4) }));
}
