import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import type { AppDatabase } from '../../src/types/database';

/** Real SQLite in memory, as stored: empty, or holding `fileBytes`. */
export async function openTestDatabase(fileBytes?: Uint8Array): Promise<AppDatabase> {
  const { Database } = await initSqlJs();
  return drizzle(new Database(fileBytes));
}

export async function createTestDatabase(): Promise<AppDatabase> {
  const database = await openTestDatabase();
  migrateDatabase(database);
  return database;
}
