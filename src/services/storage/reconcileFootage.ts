import type { Adapters } from '../../types/adapters';
import type { ClipStorage } from './ClipStorage';
import {
  CLIPS_DIRECTORY,
  getThumbnailPath,
  isVideoFile,
  parseClipStartMs,
  THUMBNAILS_DIRECTORY,
} from './footagePaths';

/** The frame rate of an adopted file until it has been probed. */
export const UNKNOWN_FPS = 0;

interface Dependencies extends Pick<Adapters, 'clock' | 'createId' | 'files'> {
  clipStorage: ClipStorage;
}

/** Saves partial clips and removes the rows that have no video behind them. */
function reconcileRows({ clipStorage, files }: Dependencies, videoPaths: Set<string>): void {
  const suspectRows = clipStorage.clips
    .listClipFiles()
    .filter((row) => !row.isFinalized || !videoPaths.has(row.fileUri));
  for (const { id } of suspectRows) {
    const clip = clipStorage.clips.getClip(id);
    if (!clip || clipStorage.isFileRetained(id)) continue;
    const sizeBytes = files.getSizeBytes(clip.fileUri);
    if (!sizeBytes) {
      clipStorage.deleteClips([clip]);
      continue;
    }
    const recovery = clip.state === 'recording' ? 'recovered' : clip.recovery;
    clipStorage.clips.updateClip(id, { state: 'saved', sizeBytes, recovery });
  }
}

function endOpenTrips({ clipStorage: { trips } }: Dependencies): void {
  for (const trip of trips.listOpenTrips()) {
    const endedAt = trips.getFootageEndedAt(trip.id) ?? trip.startedAt;
    trips.endTrip(trip.id, { endedAt, state: 'interrupted', stopReason: 'interrupted' });
  }
}

/** Gives each file a locked row, since its lock state is unknown, in one trip for each day. */
function adoptFiles(dependencies: Dependencies, filePaths: string[]): void {
  const { clipStorage, clock, createId, files } = dependencies;
  const adoptedFiles = filePaths
    .map((path) => ({ path, startMs: parseClipStartMs(path) ?? clock.getWallTimeMs() }))
    .sort((first, second) => first.startMs - second.startMs);
  let trip = { id: '', day: '' };
  for (const { path, startMs } of adoptedFiles) {
    const startedAt = new Date(startMs).toISOString();
    const day = new Date(startMs).toDateString();
    if (day !== trip.day) {
      trip = { id: createId(), day };
      const ending = {
        endedAt: startedAt,
        state: 'interrupted',
        stopReason: 'interrupted',
      } as const;
      clipStorage.trips.insertTrip({ id: trip.id, startedAt, ...ending });
    }
    clipStorage.clips.insertClip({
      id: createId(),
      tripId: trip.id,
      fileUri: path,
      startedAt,
      utcOffsetMin: clock.getUtcOffsetMin(),
      sizeBytes: files.getSizeBytes(path) ?? 0,
      resolution: '1080p',
      camera: 'rear',
      fpsChosen: UNKNOWN_FPS,
      fpsMinUsed: UNKNOWN_FPS,
      locked: true,
      state: 'saved',
      recovery: 'recovered',
    });
  }
}

function listFilePaths({ files }: Dependencies, directoryPath: string): string[] {
  return files.listFileNames(directoryPath).map((fileName) => `${directoryPath}/${fileName}`);
}

function deleteUnusedThumbnails(dependencies: Dependencies, clipIds: string[]): void {
  const usedPaths = new Set(clipIds.map(getThumbnailPath));
  for (const path of listFilePaths(dependencies, THUMBNAILS_DIRECTORY)) {
    if (!usedPaths.has(path)) dependencies.files.deleteFile(path);
  }
}

/**
 * Makes rows and files agree after a killed process, without deleting any video that the user or
 * pruning had not already deleted. No trip may be recording.
 */
export function reconcileFootage(dependencies: Dependencies): void {
  const { clipStorage, files } = dependencies;
  clipStorage.clips.recalculateTotals();
  files.createDirectory(CLIPS_DIRECTORY);
  files.createDirectory(THUMBNAILS_DIRECTORY);

  const rows = clipStorage.clips.listClipFiles();
  const knownPaths = new Set(rows.map((row) => row.fileUri));
  const videoPaths = listFilePaths(dependencies, CLIPS_DIRECTORY).filter(isVideoFile);
  const unknownPaths = videoPaths.filter((path) => !knownPaths.has(path));
  const emptyPaths = unknownPaths.filter((path) => !files.getSizeBytes(path));

  reconcileRows(dependencies, new Set(videoPaths));
  endOpenTrips(dependencies);
  clipStorage.transactions.commitChanges(() =>
    adoptFiles(
      dependencies,
      unknownPaths.filter((path) => !emptyPaths.includes(path)),
    ),
  );
  for (const path of emptyPaths) files.deleteFile(path);
  clipStorage.unlinkDeletedClips();
  deleteUnusedThumbnails(
    dependencies,
    rows.map((row) => row.id),
  );
}
