import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { strings } from '../i18n';
import type { RecordingOverrides } from '../types/drive';
import { STORAGE_LIMITS_GB, type StorageLimitGB } from '../types/settings';
import { useOpenTab } from './useOpenTab';
import { type RefusedStart, useStartDrive } from './useStartDrive';

interface RefusalAction {
  label: string;
  onPress: () => void;
}

const text = strings.drive.refusalActions;

/** The ways out of a refused start, best first. */
export function useRefusalActions(
  { refusal, request, overrides }: RefusedStart,
  dismiss: () => void,
): RefusalAction[] {
  const { permissions, settings, storage } = useServices();
  const { startDrive } = useStartDrive();
  const openTab = useOpenTab();
  const limitGB = useStore(settings.store, (state) => state.storageLimitGB);

  function createExitAction(label: string, leave: () => void): RefusalAction {
    return {
      label,
      onPress() {
        dismiss();
        leave();
      },
    };
  }

  function createRetryAction(label: string, addedOverrides?: RecordingOverrides): RefusalAction {
    return { label, onPress: () => startDrive(request, { ...overrides, ...addedOverrides }) };
  }

  function createLimitAction(label: string, newLimitGB: StorageLimitGB): RefusalAction {
    // Settings asks for confirmation, with the clips that would go.
    if (storage.previewPruning(newLimitGB) && newLimitGB < limitGB) {
      return createExitAction(text.chooseLimit, () => openTab('/settings'));
    }
    return createExitAction(label, async () => {
      await storage.setStorageLimit(newLimitGB);
      startDrive(request, overrides);
    });
  }

  const openSystemSettings = createExitAction(
    strings.common.openSettings,
    permissions.openSystemSettings,
  );
  const openLibrary = createExitAction(strings.library.open, () => openTab('/library'));
  const navigateOnly = request.target
    ? [
        {
          label: strings.drive.navigateOnly,
          onPress: () => startDrive({ ...request, shouldRecord: false }),
        },
      ]
    : [];

  switch (refusal.reason) {
    case 'locationDenied': {
      const recordOnly = {
        label: text.recordOnly,
        onPress: () => startDrive({ ...request, target: null }),
      };
      return request.shouldRecord ? [openSystemSettings, recordOnly] : [openSystemSettings];
    }
    case 'cameraDenied':
      return [openSystemSettings, ...navigateOnly];
    case 'storageFull': {
      const higherLimitGB = STORAGE_LIMITS_GB.find((candidateGB) => candidateGB > limitGB);
      const actions = [
        openLibrary,
        createRetryAction(text.recordOneClip, { allowsSingleClip: true }),
      ];
      if (!higherLimitGB) return actions;
      return [createLimitAction(text.raiseLimit(higherLimitGB), higherLimitGB), ...actions];
    }
    case 'limitExceedsDevice': {
      const fittingLimitGB = refusal.largestFittingLimitGB;
      const recordAnyway = createRetryAction(text.recordAnyway, { allowsOversizedLimit: true });
      if (!fittingLimitGB) return [recordAnyway, openLibrary];
      return [createLimitAction(text.useLimit(fittingLimitGB), fittingLimitGB), recordAnyway];
    }
    case 'deviceFull':
      return [openLibrary, ...navigateOnly];
    case 'appNotVisible':
    case 'recorderFailed':
      return [createRetryAction(strings.common.retry), ...navigateOnly];
  }
}
