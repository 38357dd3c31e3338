import type { SqlJsStatic } from 'sql.js';

import type { RegionDatabase, SqlValue } from '../../src/types/region';

/** A region connection over bytes in memory, for Node and the browser. */
export function openSqlJsDatabase(sqlJs: SqlJsStatic, fileBytes: Uint8Array): RegionDatabase {
  const database = new sqlJs.Database(fileBytes);
  return {
    selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => database.close(),
  };
}
