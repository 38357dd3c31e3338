import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Clip, StopReason, Trip, TripEvent } from '../../../types/footage';
import type { Camera, Resolution } from '../../../types/settings';

export const trips = sqliteTable('trips', {
  id: text('id').primaryKey(),
  startedAt: text('started_at').notNull(),
  /** Null while the trip is open, which includes an interruption that may still resume. */
  endedAt: text('ended_at'),
  routeId: text('route_id'),
  destinationName: text('destination_name'),
  distanceM: real('distance_m').notNull().default(0),
  topSpeedMps: real('top_speed_mps'),
  state: text('state').$type<Trip['state']>().notNull(),
  stopReason: text('stop_reason').$type<StopReason>(),
});

export const clips = sqliteTable(
  'clips',
  {
    /** Defines "oldest". The clips of one trip have consecutive values. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull(),
    tripId: text('trip_id').notNull(),
    fileUri: text('file_uri').notNull(),
    thumbnailUri: text('thumbnail_uri'),
    startedAt: text('started_at').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    durationS: real('duration_s').notNull().default(0),
    sizeBytes: integer('size_bytes').notNull().default(0),
    resolution: text('resolution').$type<Resolution>().notNull(),
    camera: text('camera').$type<Camera>().notNull(),
    fpsChosen: integer('fps_chosen').notNull(),
    fpsMinUsed: integer('fps_min_used').notNull(),
    locked: integer('locked', { mode: 'boolean' }).notNull(),
    state: text('state').$type<Clip['state']>().notNull(),
    recovery: text('recovery').$type<NonNullable<Clip['recovery']>>(),
    /** False until the closed file has been probed. The next launch probes what is left. */
    isFinalized: integer('is_finalized', { mode: 'boolean' }).notNull().default(false),
  },
  // SQLite appends the primary key to every index, so each of these is ordered by `sequence`.
  (table) => [
    uniqueIndex('clips_id').on(table.id),
    index('clips_trip').on(table.tripId),
    index('clips_locked').on(table.locked),
    index('clips_state_locked').on(table.state, table.locked),
  ],
);

export const telemetrySamples = sqliteTable(
  'telemetry_samples',
  {
    sequence: integer('sequence').primaryKey(),
    clipId: text('clip_id').notNull(),
    t: text('t').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    speedMps: real('speed_mps'),
    headingDeg: real('heading_deg'),
    accuracyM: real('accuracy_m').notNull(),
  },
  (table) => [index('telemetry_samples_clip').on(table.clipId)],
);

export const tripEvents = sqliteTable(
  'trip_events',
  {
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull(),
    tripId: text('trip_id').notNull(),
    kind: text('kind').$type<TripEvent['kind']>().notNull(),
    occurredAt: text('occurred_at').notNull(),
    clipId: text('clip_id'),
    offsetS: real('offset_s').notNull(),
    didLock: integer('did_lock', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('trip_events_trip').on(table.tripId)],
);

export const tripGaps = sqliteTable(
  'trip_gaps',
  {
    sequence: integer('sequence').primaryKey(),
    tripId: text('trip_id').notNull(),
    startedAt: text('started_at').notNull(),
    durationS: real('duration_s').notNull(),
  },
  (table) => [index('trip_gaps_trip').on(table.tripId)],
);
