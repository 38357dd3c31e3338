import { sql } from 'drizzle-orm';

import type { AppDatabase } from '../../types/database';
import statementsByVersion from './migrations/statements.json';

const DATABASE_VERSION = statementsByVersion.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version must be at most ${DATABASE_VERSION}, received ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending migrations in one transaction. Writes nothing to a newer database. */
export function migrateDatabase(database: AppDatabase): void {
  const [{ user_version: storedVersion }] = database.all<{ user_version: number }>(
    sql`PRAGMA user_version`,
  );
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);

  // In WAL mode, NORMAL cannot corrupt the file on power loss and needs no fsync per commit.
  database.all(sql`PRAGMA journal_mode = WAL`);
  database.run(sql`PRAGMA synchronous = NORMAL`);
  if (storedVersion === DATABASE_VERSION) return;

  database.transaction((transaction) => {
    for (const statement of statementsByVersion.slice(storedVersion).flat()) {
      transaction.run(sql.raw(statement));
    }
    transaction.run(sql.raw(`PRAGMA user_version = ${DATABASE_VERSION}`));
  });
}
