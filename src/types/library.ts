import type { Clip, TelemetrySample, Trip, TripEvent, TripGap } from './footage';
import type { LatLon } from './geo';
import type { ReadableStore, Unsubscribe } from './store';

export type LibraryFilter = 'all' | 'locked';

export interface TripListItem {
  trip: Trip;
  /** The clips that pass the filter, oldest first, the live clip included. */
  clips: Clip[];
  events: TripEvent[];
}

export interface TripDetail extends TripListItem {
  gaps: TripGap[];
}

export interface LibraryService {
  /** `revision` increases whenever a trip, clip or event changes, apart from telemetry. */
  store: ReadableStore<{ revision: number }>;
  /** The newest `tripLimit` trips, newest first. Its cost does not grow with the library. */
  listTrips(query: { filter: LibraryFilter; tripLimit: number }): {
    items: TripListItem[];
    hasMore: boolean;
  };
  getTripDetail(tripId: string): TripDetail | null;
  /** The driven line for display, split wherever recording or GPS had a gap. */
  getTripTrace(tripId: string): LatLon[][];
  getClip(clipId: string): Clip | null;
  listTelemetry(clipId: string): TelemetrySample[];
  /** Absolute URI of the video, or null when its file is missing. */
  getVideoUri(clip: Clip): string | null;
  getThumbnailUri(clip: Clip): string | null;
  /** Protects a clip from pruning until the returned function is called. */
  retainClip(clipId: string): Unsubscribe;
  setClipsLocked(clipIds: string[], isLocked: boolean): Promise<void>;
  /** Deletes locked clips too, but never one that is still being written. */
  deleteClips(clipIds: string[]): Promise<void>;
  /** Shares the original file under a date-and-time name. */
  shareClip(clipId: string): Promise<void>;
  saveClipToPhotos(clipId: string): Promise<'saved' | 'permissionDenied'>;
  shareTripAsGpx(tripId: string): Promise<void>;
}
