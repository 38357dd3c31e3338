import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionState,
  type PermissionStatus,
} from '../../types/permissions';

type Dependencies = Pick<Adapters, 'device' | 'permissionGateway' | 'reportError'>;

export function createPermissionService({
  device,
  permissionGateway,
  reportError,
}: Dependencies): PermissionService {
  const store = createStore<PermissionState>(() => ({
    camera: 'undetermined',
    microphone: 'undetermined',
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
    photos: 'undetermined',
  }));

  /** Keeps the last known status when the platform call fails. */
  async function storeStatus(
    name: PermissionName,
    status: Promise<PermissionStatus>,
  ): Promise<void> {
    try {
      store.setState({ [name]: await status });
    } catch (error) {
      reportError(error);
    }
  }

  async function refreshPermissions(): Promise<void> {
    await Promise.all(
      PERMISSION_NAMES.map((name) => storeStatus(name, permissionGateway.getPermission(name))),
    );
  }

  device.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) void refreshPermissions();
  });

  return {
    store,
    refreshPermissions,
    async requestPermission(name) {
      const status = store.getState()[name];
      if (status === 'granted' || status === 'blocked') return status;
      await storeStatus(name, permissionGateway.requestPermission(name));
      return store.getState()[name];
    },
    openSystemSettings: () => permissionGateway.openSystemSettings().catch(reportError),
  };
}
