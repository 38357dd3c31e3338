import { sql } from 'drizzle-orm';

import type { Adapters } from '../../types/adapters';
import { attemptOperation } from '../../utils/attemptOperation';
import { Emitter } from '../../utils/emitter';

/** Sizes of the saved clips. */
interface ClipTotals {
  savedBytes: number;
  lockedBytes: number;
}

/** Runs every change of a trip, clip or event, and emits once after each commit. */
export class FootageTransactions extends Emitter<void> {
  /** Running sums, so that no clip boundary reads the whole table. A rollback restores them. */
  totals: ClipTotals = { savedBytes: 0, lockedBytes: 0 };
  private isOpen = false;

  constructor(private readonly dependencies: Pick<Adapters, 'database' | 'reportError'>) {
    super();
  }

  /** A nested call joins the open transaction. */
  commitChanges(writeChanges: () => void): void {
    if (this.isOpen) return writeChanges();
    const committedTotals = this.totals;
    this.isOpen = true;
    try {
      this.dependencies.database.transaction(writeChanges);
    } catch (error) {
      this.totals = committedTotals;
      throw error;
    } finally {
      this.isOpen = false;
    }
    this.emit();
  }

  /** A commit survives a killed process, but only a checkpoint makes it survive a power loss. */
  flushToDisk(): void {
    const { database, reportError } = this.dependencies;
    attemptOperation(() => database.all(sql`PRAGMA wal_checkpoint(PASSIVE)`), reportError);
  }
}
