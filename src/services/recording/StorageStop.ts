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
  private readonly keptClips = new Map<string, Unsubscribe>();

  constructor(private readonly dependencies: Dependencies) {}

  checkClip(clip: LiveClip): void {
    const { alerts, clipStorage } = this.dependencies;
    if (!clipStorage.isFull(estimateClipBytes(clip))) return this.reset();
    if (!this.keptClips.has(clip.id)) this.keptClips.set(clip.id, clipStorage.retainClip(clip.id));
    if (this.isPending) return;
    this.isPending = true;
    alerts.announceStorageStop();
  }

  /** After a stop, the kept clips stay until the next trip calls this. */
  reset(): void {
    this.isPending = false;
    for (const releaseClip of this.keptClips.values()) releaseClip();
    this.keptClips.clear();
  }
}
