import type { Unsubscribe } from '../../types/store';
import { type ClipStorage, estimateClipBytes } from '../storage/ClipStorage';
import type { LiveClip } from './LiveClip';
import type { RecordingAlerts } from './RecordingAlerts';

interface Dependencies {
  alerts: RecordingAlerts;
  clipStorage: ClipStorage;
}

/** Warns when locked clips leave no room for the live clip, and keeps what is recorded from then. */
export class StorageStop {
  isPending = false;
  private readonly retainedClips = new Map<string, Unsubscribe>();

  constructor(private readonly dependencies: Dependencies) {}

  checkClip(clip: LiveClip): void {
    const { alerts, clipStorage } = this.dependencies;
    if (!clipStorage.isFull(estimateClipBytes(clip))) return this.cancelStop();
    if (!this.retainedClips.has(clip.id))
      this.retainedClips.set(clip.id, clipStorage.retainClip(clip.id));
    if (this.isPending) return;
    this.isPending = true;
    alerts.announceStorageStop();
  }

  /** After a stop, the clips stay retained until the next trip calls this. */
  cancelStop(): void {
    this.isPending = false;
    for (const releaseClip of this.retainedClips.values()) releaseClip();
    this.retainedClips.clear();
  }
}
