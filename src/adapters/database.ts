import { drizzle } from 'drizzle-orm/expo-sqlite';
import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import type { Adapters } from '../types/adapters';

/** expo-sqlite's default directory, inside the document directory. */
const DATABASE_DIRECTORY = 'SQLite';
const DATABASE_NAME = 'wayreel.db';
const FILE_SUFFIXES = ['', '-wal', '-shm'];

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

  return { database: drizzle(connection), replaceDatabase };
}
