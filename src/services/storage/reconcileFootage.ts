import type { Adapters } from '../../types/adapters';
import { attemptOperation } from '../../utils/attemptOperation';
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

interface Dependencies extends Pick<Adapters, 'clock' | 'createId' | 'files' | 'reportError'> {
  clipStorage: ClipStorage;
}

/** Saves a partial clip, or removes the row when no video is behind it. */
function reconcileRow(
  { clipStorage, files }: Dependencies,
  clipId: string,
  videoPaths: Set<string>,
): void {
  const clip = clipStorage.clips.getClip(clipId);
  if (!clip || clipStorage.isFileRetained(clipId)) return;
  const fileBytes = files.getSizeBytes(clip.fileUri);
  if (fileBytes === 0) return clipStorage.deleteClips([clip]);
  if (fileBytes === null && !videoPaths.has(clip.fileUri))
    return clipStorage.removeMissingClip(clip);
  const sizeBytes = fileBytes ?? clip.sizeBytes;
  const recovery = clip.state === 'recording' ? 'recovered' : clip.recovery;
  clipStorage.clips.updateClip(clipId, { state: 'saved', sizeBytes, recovery });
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

/**
 * Makes rows and files agree after a killed process, without deleting any video that the user or
 * pruning had not already deleted. No trip may be recording.
 */
export function reconcileFootage(dependencies: Dependencies): void {
  const { clipStorage, files, reportError } = dependencies;
  files.createDirectory(CLIPS_DIRECTORY);
  files.createDirectory(THUMBNAILS_DIRECTORY);

  const rows = clipStorage.clips.listClipFiles();
  const videoPaths = new Set(listFilePaths(dependencies, CLIPS_DIRECTORY).filter(isVideoFile));
  const unverifiedRows = rows.filter((row) => !row.isFinalized || !videoPaths.has(row.fileUri));
  for (const row of unverifiedRows) reconcileRow(dependencies, row.id, videoPaths);
  endOpenTrips(dependencies);

  const knownPaths = new Set(rows.flatMap((row) => [row.fileUri, getThumbnailPath(row.id)]));
  const unknownVideos = [...videoPaths].filter((path) => !knownPaths.has(path));
  const adoptedVideos = unknownVideos.filter((path) => files.getSizeBytes(path));
  clipStorage.transactions.commitChanges(() => adoptFiles(dependencies, adoptedVideos));

  clipStorage.unlinkDeletedClips();
  const unusedPaths = [
    ...unknownVideos.filter((path) => files.getSizeBytes(path) === 0),
    ...listFilePaths(dependencies, THUMBNAILS_DIRECTORY).filter((path) => !knownPaths.has(path)),
  ];
  for (const path of unusedPaths) attemptOperation(() => files.deleteFile(path), reportError);
}
