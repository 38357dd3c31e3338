import type { RecordingService } from '../../types/recording';
import type { SettingsService } from '../../types/settings';
import type { StorageService } from '../../types/storage';
import { BYTES_PER_GB } from '../../utils/units';
import { selectDefaultFormat } from '../recording/clipFormat';
import type { ClipStorage } from './ClipStorage';
import { getBytesPerSecond } from './videoSizes';

interface Dependencies {
  clipStorage: ClipStorage;
  recording: RecordingService;
  settings: SettingsService;
}

export function createStorageService({
  clipStorage,
  recording,
  settings,
}: Dependencies): StorageService {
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
      const chosen = settings.store.getState();
      const format = selectDefaultFormat(chosen, recording.store.getState().capabilities);
      const bytesPerSecond =
        format?.bytesPerSecond ?? getBytesPerSecond(chosen.resolution, chosen.fps);
      return (limitGB * BYTES_PER_GB) / bytesPerSecond;
    },
    async setStorageLimit(storageLimitGB) {
      await settings.updateSettings({ storageLimitGB });
      clipStorage.pruneClips();
    },
  };
}
