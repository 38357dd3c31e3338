import type { SettingsService } from '../../types/settings';
import type { StorageService } from '../../types/storage';
import { BYTES_PER_GB } from '../../utils/units';
import type { ClipStorage } from './ClipStorage';
import { getBytesPerSecond } from './videoSizes';

interface Dependencies {
  clipStorage: ClipStorage;
  settings: SettingsService;
}

export function createStorageService({ clipStorage, settings }: Dependencies): StorageService {
  return {
    store: clipStorage.store,
    previewPruning(limitGB) {
      const clips = clipStorage.planPruning(limitGB * BYTES_PER_GB);
      if (clips.length === 0) return null;
      // A clock change can put the dates out of sequence order.
      const startTimes = clips.map((clip) => clip.startedAt).sort();
      return {
        clipCount: clips.length,
        sizeBytes: clips.reduce((sum, clip) => sum + clip.sizeBytes, 0),
        oldestStartedAt: startTimes[0],
        newestStartedAt: startTimes[startTimes.length - 1],
      };
    },
    getDeviceFit: () => clipStorage.getDeviceFit(),
    estimateCapacityS(limitGB) {
      const { resolution, fps } = settings.store.getState();
      return (limitGB * BYTES_PER_GB) / getBytesPerSecond(resolution, fps);
    },
    async setStorageLimit(storageLimitGB) {
      await settings.updateSettings({ storageLimitGB });
      clipStorage.pruneClips();
    },
  };
}
