import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const recentSearches = sqliteTable(
  'recent_searches',
  {
    /** Defines "newest", whatever the phone's clock says. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull(),
    kind: text('kind', { enum: ['text', 'category'] }).notNull(),
    query: text('query').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [uniqueIndex('recent_searches_id').on(table.id)],
);
