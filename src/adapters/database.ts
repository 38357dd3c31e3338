import { drizzle } from 'drizzle-orm/expo-sqlite';
import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Adapters } from '../types/adapters';

/** expo-sqlite's default directory, inside the document directory. */
const DATABASE_DIRECTORY = 'SQLite';
const DATABASE_NAME = 'wayreel.db';
const FILE_SUFFIXES = ['', '-wal', '-shm'];

/**
 * Drizzle prepares a statement for every query and never finalizes it, so native memory would grow
 * with each one. `prepareSync` is the only method that its driver calls.
 */
function createCachingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();

  function prepareSync(sql: string): SQLiteStatement {
    const statement = statements.get(sql) ?? connection.prepareSync(sql);
    statements.set(sql, statement);
    return statement;
  }

  return { prepareSync } as SQLiteDatabase;
}

export function openAppDatabase({
  clock,
}: Pick<Adapters, 'clock'>): Pick<Adapters, 'database' | 'replaceDatabase'> {
  const connection = openDatabaseSync(DATABASE_NAME);

  async function replaceDatabase(): Promise<void> {
    connection.closeSync();
    const keptName = `damaged-${clock.getWallTimeMs()}.db`;
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(Paths.document, DATABASE_DIRECTORY, DATABASE_NAME + suffix);
      if (file.exists) file.rename(keptName + suffix);
    }
    await reloadAppAsync('The database was replaced');
  }

  return { database: drizzle(createCachingClient(connection)), replaceDatabase };
}
