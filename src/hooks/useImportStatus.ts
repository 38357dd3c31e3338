import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { describeRejection } from '../services/routeImport/describeRejection';
import type { RouteImportState } from '../types/routeImport';

interface ImportStatus {
  progress: RouteImportState['progress'];
  rejection: { title: string; cause: string } | null;
  cancelImport: () => void;
  dismissRejection: () => void;
}

export function useImportStatus(): ImportStatus {
  const { routeImport } = useServices();
  const { progress, result } = useStore(routeImport.store);
  return {
    progress,
    rejection: result?.outcome === 'rejected' ? describeRejection(result.rejection) : null,
    cancelImport: routeImport.cancelImport,
    dismissRejection: routeImport.dismissResult,
  };
}
