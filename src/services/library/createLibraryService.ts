import { createStore } from 'zustand/vanilla';

import { strings } from '../../i18n';
import type { Adapters } from '../../types/adapters';
import type { Clip } from '../../types/footage';
import type { LibraryService } from '../../types/library';
import type { PermissionService } from '../../types/permissions';
import { formatClockFields } from '../../utils/overlay';
import { simplifySegments } from '../../utils/simplifyLine';
import type { ClipStorage } from '../storage/ClipStorage';
import { buildGpx } from './buildGpx';
import {
  findTripItem,
  listClipTelemetry,
  listTripGaps,
  listTripItems,
  listTripPoints,
} from './libraryQueries';
import { splitTrack, type TrackPoint } from './tripTrack';

const MAX_TRACE_POINT_COUNT = 5000;

interface Dependencies extends Pick<Adapters, 'database' | 'fileExporter' | 'files'> {
  clipStorage: ClipStorage;
  permissions: PermissionService;
}

/** "Wayreel 2027-01-10 14.09.00", in the time zone of the recording, as its overlay is. */
function formatExportName(startedAt: string, utcOffsetMin: number): string {
  const { date, time } = formatClockFields(Date.parse(startedAt), utcOffsetMin);
  return `${strings.common.appName} ${date} ${time.replace(/:/g, '.')}`;
}

export function createLibraryService(dependencies: Dependencies): LibraryService {
  const { clipStorage, database, fileExporter, files, permissions } = dependencies;
  const store = createStore(() => ({ revision: 0 }));
  clipStorage.transactions.subscribe(() =>
    store.setState(({ revision }) => ({ revision: revision + 1 })),
  );

  function resolveExistingFile(path: string | null): string | null {
    return path !== null && files.getSizeBytes(path) !== null ? files.resolveUri(path) : null;
  }

  function getTrack(tripId: string): TrackPoint[][] {
    return splitTrack(listTripPoints(database, tripId), listTripGaps(database, tripId));
  }

  function getSavedClip(clipId: string): Clip {
    const clip = clipStorage.clips.getClip(clipId);
    if (clip?.state === 'saved') return clip;
    throw new Error(`Clip ${clipId} must be saved, but is ${clip?.state ?? 'deleted'}`);
  }

  return {
    store,
    listTrips: (query) => listTripItems(database, query),
    getTripDetail(tripId) {
      const item = findTripItem(database, tripId);
      return item && { ...item, gaps: listTripGaps(database, tripId) };
    },
    getTripTrace(tripId) {
      const lines = getTrack(tripId)
        .filter((points) => points.length > 1)
        .map((points) => points.map(({ lat, lon }) => ({ lat, lon })));
      return simplifySegments(lines, MAX_TRACE_POINT_COUNT);
    },
    getClip: (clipId) => clipStorage.clips.getClip(clipId),
    listTelemetry: (clipId) => listClipTelemetry(database, clipId),
    getVideoUri: (clip) => resolveExistingFile(clip.fileUri),
    getThumbnailUri: (clip) => resolveExistingFile(clip.thumbnailUri),
    retainClip: (clipId) => clipStorage.retainClip(clipId),
    async setClipsLocked(clipIds, isLocked) {
      clipStorage.clips.setClipsLocked(clipIds, isLocked);
      clipStorage.transactions.flushToDisk();
    },
    async deleteClips(clipIds) {
      const clips = clipIds.flatMap((clipId) => clipStorage.clips.getClip(clipId) ?? []);
      clipStorage.deleteClips(clips.filter((clip) => clip.state === 'saved'));
    },
    async shareClip(clipId) {
      const { fileUri, startedAt, utcOffsetMin } = getSavedClip(clipId);
      const extension = fileUri.toLowerCase().endsWith('.mov') ? 'mov' : 'mp4';
      await clipStorage.retainFileDuring(clipId, () =>
        fileExporter.shareFile({
          path: fileUri,
          fileName: `${formatExportName(startedAt, utcOffsetMin)}.${extension}`,
          mimeType: extension === 'mov' ? 'video/quicktime' : 'video/mp4',
        }),
      );
    },
    async saveClipToPhotos(clipId) {
      const { fileUri } = getSavedClip(clipId);
      return clipStorage.retainFileDuring(clipId, async () => {
        if ((await permissions.requestPermission('photos')) !== 'granted') {
          return 'permissionDenied';
        }
        await fileExporter.saveVideoToPhotos(fileUri);
        return 'saved';
      });
    },
    async shareTripAsGpx(tripId) {
      const item = findTripItem(database, tripId);
      const track = getTrack(tripId);
      if (!item || track.length === 0) throw new Error(`Trip ${tripId} has no GPS track`);
      const exportName = formatExportName(item.trip.startedAt, item.clips[0].utcOffsetMin);
      await fileExporter.shareText({
        content: buildGpx(item.trip.destinationName ?? exportName, track),
        fileName: `${exportName}.gpx`,
        mimeType: 'application/gpx+xml',
      });
    },
  };
}
