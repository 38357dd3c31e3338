import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { strings } from '../i18n';
import type { StorageLimitGB } from '../types/settings';
import type { DeviceFit, PruningPreview } from '../types/storage';

export interface LimitChange {
  limitGB: StorageLimitGB;
  pruning: PruningPreview;
}

interface StorageLimit {
  limitGB: StorageLimitGB;
  isConfirmed: boolean;
  deviceFit: DeviceFit;
  /** A chosen limit that would prune clips, until the user confirms or cancels it. */
  pendingChange: LimitChange | null;
  chooseLimit: (limitGB: StorageLimitGB) => void;
  confirmChange: () => void;
  cancelChange: () => void;
}

export function useStorageLimit(): StorageLimit {
  const { device, reportError, settings, storage } = useServices();
  const showToast = useShowToast();
  const { storageLimitGB, isLimitConfirmed } = useStore(settings.store);
  const [pendingChange, setPendingChange] = useState<LimitChange | null>(null);
  // Free space has no store, so it is read again on each return to this screen or to the app.
  useIsFocused();
  useStore(device, (state) => state.isForeground);

  function applyLimit(limitGB: StorageLimitGB): void {
    storage.setStorageLimit(limitGB).catch((error: unknown) => {
      reportError(error);
      showToast(strings.settings.limitFailed, 'warning');
    });
  }

  return {
    limitGB: storageLimitGB,
    isConfirmed: isLimitConfirmed,
    deviceFit: storage.getDeviceFit(),
    pendingChange,
    chooseLimit(limitGB) {
      if (isLimitConfirmed && limitGB === storageLimitGB) return;
      const pruning = storage.previewPruning(limitGB);
      if (pruning) setPendingChange({ limitGB, pruning });
      else applyLimit(limitGB);
    },
    confirmChange() {
      if (pendingChange) applyLimit(pendingChange.limitGB);
      setPendingChange(null);
    },
    cancelChange: () => setPendingChange(null),
  };
}
