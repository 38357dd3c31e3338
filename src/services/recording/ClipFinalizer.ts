import type { Adapters } from '../../types/adapters';
import type { ClipProbe } from '../../types/recorder';
import { RESOLUTIONS } from '../../types/settings';
import type { ClipRow } from '../storage/ClipRepository';
import type { ClipStorage } from '../storage/ClipStorage';
import { getThumbnailPath } from '../storage/footagePaths';
import { UNKNOWN_FPS } from '../storage/reconcileFootage';
import { SHORT_SIDES_PX } from '../storage/videoSizes';
import { type DriveTimers, TimeoutError } from './DriveTimers';
import type { FinishedFile } from './LiveClip';

const CLOSE_TIMEOUT_MS = 20_000;
/** A probe decodes a frame, which can be slow at 4K on a hot phone that is still recording. */
const PROBE_TIMEOUT_MS = 120_000;

interface Dependencies extends Pick<Adapters, 'files' | 'recorder' | 'reportError'> {
  clipStorage: ClipStorage;
  timers: DriveTimers;
}

function describeAdoptedFile(probe: ClipProbe): Partial<ClipRow> {
  const fps = Math.round(probe.fps);
  const resolution =
    RESOLUTIONS.find((candidate) => probe.shortSidePx <= SHORT_SIDES_PX[candidate]) ?? '4K';
  return { resolution, fpsChosen: fps, fpsMinUsed: fps };
}

/** Stores a closed file's real size, duration and thumbnail. No recording command waits for it. */
export class ClipFinalizer {
  constructor(private readonly dependencies: Dependencies) {}

  /** Never rejects. */
  finalizeClip(clipId: string, closing: Promise<FinishedFile | null>): Promise<void> {
    const { clipStorage, reportError, timers } = this.dependencies;
    return clipStorage
      .retainFileDuring(clipId, async () => {
        const file = await timers
          .applyTimeout('clipFinished', closing, CLOSE_TIMEOUT_MS)
          .catch(reportError);
        this.saveClosedFile(clipId, file ?? null);
        await this.probeClip(clipId, { isClosedNormally: Boolean(file) });
      })
      .catch(reportError);
  }

  /** Probes, one at a time, the clips that an earlier process left. Never rejects. */
  async finalizeRecoveredClips(clipIds: string[]): Promise<void> {
    const { clipStorage, reportError } = this.dependencies;
    for (const clipId of clipIds) {
      if (clipStorage.isFileRetained(clipId)) continue;
      await clipStorage
        .retainFileDuring(clipId, () => this.probeClip(clipId, { isClosedNormally: false }))
        .catch(reportError);
    }
  }

  private saveClosedFile(clipId: string, file: FinishedFile | null): void {
    const { clipStorage, files } = this.dependencies;
    const clip = clipStorage.clips.getClip(clipId);
    if (!clip) return;
    // A failed read of the size must not delete what the recorder has reported as written.
    const sizeBytes = files.getSizeBytes(clip.fileUri) || (file ?? clip).sizeBytes;
    if (sizeBytes === 0 || file?.durationS === 0) return clipStorage.deleteClips([clip]);
    const outcome = file ? { durationS: file.durationS } : { recovery: 'recovered' as const };
    clipStorage.clips.updateClip(clipId, { state: 'saved', sizeBytes, ...outcome });
  }

  private async probeClip(
    clipId: string,
    { isClosedNormally }: { isClosedNormally: boolean },
  ): Promise<void> {
    const { clipStorage, recorder, reportError, timers } = this.dependencies;
    const clip = clipStorage.clips.getClip(clipId);
    if (!clip) return;
    let probe: ClipProbe;
    try {
      const probing = recorder.probeClip(clip.fileUri, getThumbnailPath(clipId));
      probe = await timers.applyTimeout('probeClip', probing, PROBE_TIMEOUT_MS);
    } catch (error) {
      reportError(error);
      // The file is probably intact, as when iOS suspends the app. The next launch probes it again.
      if (isClosedNormally || error instanceof TimeoutError) return;
      // Locked, so that pruning cannot remove a file that a repair tool might still read.
      const changes = { recovery: 'unreadable', locked: true, isFinalized: true } as const;
      return clipStorage.clips.updateClip(clipId, changes);
    }
    this.saveProbe(clip, probe);
  }

  private saveProbe(clip: ClipRow, probe: ClipProbe): void {
    const { clips, transactions, trips } = this.dependencies.clipStorage;
    transactions.commitChanges(() => {
      clips.updateClip(clip.id, {
        ...(clip.fpsChosen === UNKNOWN_FPS && describeAdoptedFile(probe)),
        durationS: probe.durationS,
        sizeBytes: probe.sizeBytes,
        thumbnailUri: probe.hasThumbnail ? getThumbnailPath(clip.id) : null,
        isFinalized: true,
      });
      // A killed trip ends where its footage ends, which only the probe reveals.
      if (trips.getTrip(clip.tripId)?.stopReason === 'interrupted') {
        trips.updateTrip(clip.tripId, { endedAt: trips.getFootageEndedAt(clip.tripId) });
      }
    });
  }
}
