import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

export function useIsDriveActive(): boolean {
  return useStore(useServices().drive.store, (session) => session.isActive);
}
