import { drizzle } from 'drizzle-orm/sql-js';
import { del, get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

import type { AppDatabase } from '../../src/types/database';

export const DATABASE_KEY = 'database';

const SAVE_INTERVAL_MS = 1000;

export interface PreviewDatabase {
  database: AppDatabase;
  /** Writes the latest changes to IndexedDB and stops saving, ahead of a reload. */
  closeDatabase(): Promise<void>;
  deleteDatabase(): Promise<void>;
}

/** sql.js in memory, copied to IndexedDB whenever it has changed. */
export async function openPreviewDatabase(sqlJs: SqlJsStatic): Promise<PreviewDatabase> {
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));

  async function saveChanges(): Promise<void> {
    // Exporting reopens the connection, which resets the change count.
    const [{ values }] = connection.exec('SELECT total_changes()');
    if (values[0][0] !== 0) await set(DATABASE_KEY, connection.export());
  }

  const intervalId = setInterval(saveChanges, SAVE_INTERVAL_MS);
  return {
    database: drizzle(connection),
    async closeDatabase() {
      clearInterval(intervalId);
      await saveChanges();
    },
    async deleteDatabase() {
      clearInterval(intervalId);
      await del(DATABASE_KEY);
    },
  };
}
