import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Drizzle over a synchronous SQLite driver: expo-sqlite on the phone, sql.js elsewhere. */
export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;
