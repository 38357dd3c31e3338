import type { SqlJsStatic } from 'sql.js';

import type { RegionDatabase, SqlValue } from '../../src/types/region';

/** A region connection over bytes in memory, for Node and the browser. */
export function openSqlJsDatabase(sqlJs: SqlJsStatic, fileBytes: Uint8Array): RegionDatabase {
  const database = new sqlJs.Database(fileBytes);
  // Otherwise each statement locks the file and looks for a journal, which takes as long as a read.
  database.run('PRAGMA locking_mode = EXCLUSIVE');
  return {
    selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
      const statement = database.prepare(sql, parameters);
      try {
        // getAsObject would decode the column names again for every row.
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, SqlValue> = {};
          statement.get().forEach((value, index) => (row[columnNames[index]] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => database.close(),
  };
}
