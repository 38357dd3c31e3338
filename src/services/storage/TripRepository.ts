import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';

import type { AppDatabase } from '../../types/database';
import type { TelemetrySample, Trip, TripEvent, TripGap } from '../../types/footage';
import { clips, telemetrySamples, tripEvents, tripGaps, trips } from '../database/schema/footage';
import type { FootageTransactions } from './FootageTransactions';

export type TripStatistics = Pick<Trip, 'distanceM' | 'topSpeedMps'>;

type TelemetryStatements = Record<
  'insertSample' | 'updateStatistics',
  { run(values: Record<string, unknown>): unknown }
>;

function prepareTelemetryStatements(database: AppDatabase): TelemetryStatements {
  const { placeholder } = sql;
  const insertSample = database.insert(telemetrySamples).values({
    clipId: placeholder('clipId'),
    t: placeholder('t'),
    lat: placeholder('lat'),
    lon: placeholder('lon'),
    speedMps: placeholder('speedMps'),
    headingDeg: placeholder('headingDeg'),
    accuracyM: placeholder('accuracyM'),
  });
  const updateStatistics = database
    .update(trips)
    .set({
      distanceM: sql`${placeholder('distanceM')}`,
      topSpeedMps: sql`${placeholder('topSpeedMps')}`,
    })
    .where(eq(trips.id, placeholder('tripId')));
  return { insertSample: insertSample.prepare(), updateStatistics: updateStatistics.prepare() };
}

/** Reads and writes trips with their events, gaps and telemetry. */
export class TripRepository {
  /** They run every second of a drive. Prepared on first use, when the tables exist. */
  private telemetryStatements: TelemetryStatements | null = null;

  constructor(
    private readonly database: AppDatabase,
    private readonly transactions: FootageTransactions,
  ) {}

  getTrip(tripId: string): Trip | null {
    return this.database.select().from(trips).where(eq(trips.id, tripId)).get() ?? null;
  }

  listOpenTrips(): Trip[] {
    return this.database.select().from(trips).where(isNull(trips.endedAt)).all();
  }

  /** When the trip's newest clip ends. Null when it has no clip. */
  getFootageEndedAt(tripId: string): string | null {
    const clip = this.database
      .select({ startedAt: clips.startedAt, durationS: clips.durationS })
      .from(clips)
      .where(and(eq(clips.tripId, tripId), ne(clips.state, 'deleted')))
      .orderBy(desc(clips.sequence))
      .limit(1)
      .get();
    if (!clip) return null;
    return new Date(Date.parse(clip.startedAt) + clip.durationS * 1000).toISOString();
  }

  /** The time of the latest event that locked clips. */
  getLastLockedAt(): string | null {
    const event = this.database
      .select({ occurredAt: tripEvents.occurredAt })
      .from(tripEvents)
      .where(eq(tripEvents.didLock, true))
      .orderBy(desc(tripEvents.sequence))
      .limit(1)
      .get();
    return event?.occurredAt ?? null;
  }

  insertTrip(trip: typeof trips.$inferInsert): void {
    this.transactions.commitChanges(() => this.database.insert(trips).values(trip).run());
  }

  updateTrip(tripId: string, changes: Partial<Trip>): void {
    this.transactions.commitChanges(() =>
      this.database.update(trips).set(changes).where(eq(trips.id, tripId)).run(),
    );
  }

  endTrip(tripId: string, ending: Pick<Trip, 'endedAt' | 'state' | 'stopReason'>): void {
    this.transactions.commitChanges(() => {
      this.updateTrip(tripId, ending);
      this.removeTripIfEmpty(tripId);
    });
  }

  /** An open trip stays, since it may record further clips. */
  removeTripIfEmpty(tripId: string): void {
    if (this.getFootageEndedAt(tripId) !== null || !this.getTrip(tripId)?.endedAt) return;
    this.transactions.commitChanges(() => {
      this.database.delete(tripEvents).where(eq(tripEvents.tripId, tripId)).run();
      this.database.delete(tripGaps).where(eq(tripGaps.tripId, tripId)).run();
      this.database.delete(trips).where(eq(trips.id, tripId)).run();
    });
  }

  insertEvent(event: TripEvent): void {
    this.transactions.commitChanges(() => this.database.insert(tripEvents).values(event).run());
  }

  insertGap(tripId: string, gap: TripGap): void {
    this.transactions.commitChanges(() =>
      this.database
        .insert(tripGaps)
        .values({ tripId, ...gap })
        .run(),
    );
  }

  /** Announces no change: the Library would otherwise reload every second of a drive. */
  insertTelemetrySample(tripId: string, sample: TelemetrySample, statistics: TripStatistics): void {
    this.telemetryStatements ??= prepareTelemetryStatements(this.database);
    this.telemetryStatements.insertSample.run({ ...sample });
    this.telemetryStatements.updateStatistics.run({ ...statistics, tripId });
  }
}
