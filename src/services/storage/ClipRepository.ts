import { and, desc, eq, gt, sql } from 'drizzle-orm';

import type { AppDatabase } from '../../types/database';
import { clips, telemetrySamples, tripEvents } from '../database/schema/footage';
import type { FootageTransactions } from './FootageTransactions';

export type ClipRow = typeof clips.$inferSelect;
type ClipFile = Pick<ClipRow, 'id' | 'fileUri' | 'isFinalized'>;
type NewClipRow = typeof clips.$inferInsert;

const PAGE_ROW_COUNT = 16;

interface ClipStatements {
  selectClip: { get(values: { clipId: string }): ClipRow | undefined };
  selectUnlockedPage: { all(values: { lastSequence: number }): ClipRow[] };
  selectDeletedClips: { all(): ClipRow[] };
}

function prepareClipStatements(database: AppDatabase): ClipStatements {
  const isUnlocked = and(eq(clips.state, 'saved'), eq(clips.locked, false));
  return {
    selectClip: database
      .select()
      .from(clips)
      .where(eq(clips.id, sql.placeholder('clipId')))
      .prepare(),
    selectUnlockedPage: database
      .select()
      .from(clips)
      .where(and(isUnlocked, gt(clips.sequence, sql.placeholder('lastSequence'))))
      .orderBy(clips.sequence)
      .limit(PAGE_ROW_COUNT)
      .prepare(),
    selectDeletedClips: database.select().from(clips).where(eq(clips.state, 'deleted')).prepare(),
  };
}

/** Reads and writes clip rows, keeping the running totals in step. */
export class ClipRepository {
  private preparedStatements: ClipStatements | null = null;

  constructor(
    private readonly database: AppDatabase,
    private readonly transactions: FootageTransactions,
  ) {}

  /** Null for an unknown or deleted clip. */
  getClip(clipId: string): ClipRow | null {
    const clip = this.statements.selectClip.get({ clipId });
    return clip && clip.state !== 'deleted' ? clip : null;
  }

  /** Every row, with only what reconciling rows and files needs. */
  listClipFiles(): ClipFile[] {
    const { id, fileUri, isFinalized } = clips;
    return this.database.select({ id, fileUri, isFinalized }).from(clips).all();
  }

  /** The last page of rows, oldest first. */
  listNewestClips(): ClipRow[] {
    const query = this.database.select().from(clips).orderBy(desc(clips.sequence));
    return query.limit(PAGE_ROW_COUNT).all().reverse();
  }

  listUnfinalizedClips(): ClipRow[] {
    return this.database.select().from(clips).where(eq(clips.isFinalized, false)).all();
  }

  listDeletedClips(): ClipRow[] {
    return this.statements.selectDeletedClips.all();
  }

  /** Oldest first. Rows are read in pages, so that stopping early costs little. */
  *iterateUnlockedClips(): Generator<ClipRow> {
    let page: ClipRow[] = [];
    do {
      const lastSequence = page.length > 0 ? page[page.length - 1].sequence : 0;
      page = this.statements.selectUnlockedPage.all({ lastSequence });
      yield* page;
    } while (page.length === PAGE_ROW_COUNT);
  }

  recalculateTotals(): void {
    this.transactions.commitChanges(() => {
      [this.transactions.totals] = this.database
        .select({
          savedBytes: sql<number>`total(${clips.sizeBytes})`,
          lockedBytes: sql<number>`total(${clips.sizeBytes} * ${clips.locked})`,
        })
        .from(clips)
        .where(eq(clips.state, 'saved'))
        .all();
    });
  }

  insertClip(clip: NewClipRow): void {
    this.transactions.commitChanges(() => {
      this.database.insert(clips).values(clip).run();
      this.addToTotals({ sizeBytes: 0, ...clip }, 1);
    });
  }

  /** Does nothing for an unknown or deleted clip. */
  updateClip(clipId: string, changes: Partial<ClipRow>): void {
    const clip = this.getClip(clipId);
    if (!clip) return;
    this.transactions.commitChanges(() => {
      this.database.update(clips).set(changes).where(eq(clips.id, clipId)).run();
      this.addToTotals(clip, -1);
      this.addToTotals({ ...clip, ...changes }, 1);
    });
  }

  setClipsLocked(clipIds: string[], locked: boolean): void {
    this.transactions.commitChanges(() => {
      for (const clipId of clipIds) this.updateClip(clipId, { locked });
    });
  }

  /** Also removes the telemetry. The row stays until its files are unlinked. */
  markClipDeleted({ id, tripId }: ClipRow): void {
    this.transactions.commitChanges(() => {
      this.updateClip(id, { state: 'deleted' });
      this.database.delete(telemetrySamples).where(eq(telemetrySamples.clipId, id)).run();
      this.database
        .update(tripEvents)
        .set({ clipId: null })
        .where(and(eq(tripEvents.tripId, tripId), eq(tripEvents.clipId, id)))
        .run();
    });
  }

  removeDeletedRow(clipId: string): void {
    this.database.delete(clips).where(eq(clips.id, clipId)).run();
  }

  /** The frequent queries. Prepared on first use, when the tables exist. */
  private get statements(): ClipStatements {
    return (this.preparedStatements ??= prepareClipStatements(this.database));
  }

  private addToTotals(clip: Pick<ClipRow, 'state' | 'sizeBytes' | 'locked'>, sign: 1 | -1): void {
    if (clip.state !== 'saved') return;
    const { savedBytes, lockedBytes } = this.transactions.totals;
    const deltaBytes = sign * clip.sizeBytes;
    this.transactions.totals = {
      savedBytes: savedBytes + deltaBytes,
      lockedBytes: lockedBytes + (clip.locked ? deltaBytes : 0),
    };
  }
}
