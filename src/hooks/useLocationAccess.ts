import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { strings } from '../i18n';

interface LocationAccess {
  isGranted: boolean;
  /** Shows the system prompt or, once the system no longer asks, opens its settings. */
  grantAction: { label: string; onPress: () => void };
}

export function useLocationAccess(): LocationAccess {
  const { permissions } = useServices();
  const status = useStore(permissions.store, (state) => state.location);
  return {
    isGranted: status === 'granted',
    grantAction:
      status === 'blocked'
        ? { label: strings.common.openSettings, onPress: permissions.openSystemSettings }
        : {
            label: strings.plan.allowLocation,
            onPress: () => permissions.requestPermission('location'),
          },
  };
}
