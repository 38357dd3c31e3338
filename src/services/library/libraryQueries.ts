import { and, desc, eq, getTableColumns, inArray, lt, ne } from 'drizzle-orm';

import type { AppDatabase } from '../../types/database';
import type { Clip, TelemetrySample, TripGap } from '../../types/footage';
import type { LibraryFilter, TripListItem } from '../../types/library';
import { clips, telemetrySamples, tripEvents, tripGaps, trips } from '../database/schema/footage';

const { isFinalized: _isFinalized, ...clipColumns } = getTableColumns(clips);
const { sequence: _eventSequence, ...eventColumns } = getTableColumns(tripEvents);
const { sequence: _sampleSequence, ...sampleColumns } = getTableColumns(telemetrySamples);

const isListed = ne(clips.state, 'deleted');

/** With all of its clips. Null when the trip has none. */
export function findTripItem(database: AppDatabase, tripId: string): TripListItem | null {
  const trip = database.select().from(trips).where(eq(trips.id, tripId)).get();
  const tripClips = database
    .select(clipColumns)
    .from(clips)
    .where(and(eq(clips.tripId, tripId), isListed))
    .orderBy(clips.sequence)
    .all();
  if (!trip || tripClips.length === 0) return null;
  const events = database
    .select(eventColumns)
    .from(tripEvents)
    .where(eq(tripEvents.tripId, tripId))
    .orderBy(tripEvents.sequence)
    .all();
  return { trip, clips: tripClips, events };
}

function findNewestClip(
  database: AppDatabase,
  filter: LibraryFilter,
  beforeSequence: number,
): Pick<Clip, 'tripId' | 'sequence'> | undefined {
  const matchesFilter = filter === 'locked' ? eq(clips.locked, true) : undefined;
  return database
    .select({ tripId: clips.tripId, sequence: clips.sequence })
    .from(clips)
    .where(and(matchesFilter, isListed, lt(clips.sequence, beforeSequence)))
    .orderBy(desc(clips.sequence))
    .limit(1)
    .get();
}

/** Steps back through the clip sequence one trip at a time, so that it reads no older rows. */
export function listTripItems(
  database: AppDatabase,
  { filter, tripLimit }: { filter: LibraryFilter; tripLimit: number },
): { items: TripListItem[]; hasMore: boolean } {
  const items: TripListItem[] = [];
  let newestClip = findNewestClip(database, filter, Number.MAX_SAFE_INTEGER);
  while (newestClip && items.length < tripLimit) {
    const item = findTripItem(database, newestClip.tripId);
    if (item) {
      items.push({ ...item, clips: item.clips.filter((clip) => filter === 'all' || clip.locked) });
    }
    newestClip = findNewestClip(database, filter, (item?.clips[0] ?? newestClip).sequence);
  }
  return { items, hasMore: newestClip !== undefined };
}

export function listTripGaps(database: AppDatabase, tripId: string): TripGap[] {
  return database
    .select({ startedAt: tripGaps.startedAt, durationS: tripGaps.durationS })
    .from(tripGaps)
    .where(eq(tripGaps.tripId, tripId))
    .orderBy(tripGaps.sequence)
    .all();
}

export function listClipTelemetry(database: AppDatabase, clipId: string): TelemetrySample[] {
  return database
    .select(sampleColumns)
    .from(telemetrySamples)
    .where(eq(telemetrySamples.clipId, clipId))
    .orderBy(telemetrySamples.sequence)
    .all();
}

export function listTripPoints(
  database: AppDatabase,
  tripId: string,
): Pick<TelemetrySample, 't' | 'lat' | 'lon' | 'accuracyM'>[] {
  const { t, lat, lon, accuracyM } = telemetrySamples;
  const clipIds = database.select({ id: clips.id }).from(clips).where(eq(clips.tripId, tripId));
  return database
    .select({ t, lat, lon, accuracyM })
    .from(telemetrySamples)
    .where(inArray(telemetrySamples.clipId, clipIds))
    .orderBy(telemetrySamples.sequence)
    .all();
}
