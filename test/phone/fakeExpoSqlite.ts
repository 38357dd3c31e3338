import initSqlJs from 'sql.js';

let sqlJs;

export async function loadSqlite() {
  sqlJs = await initSqlJs();
}

/** The part of expo-sqlite that Drizzle's driver calls, over real SQLite in memory. */
export function openDatabaseSync() {
  const database = new sqlJs.Database();

  function executeSql(sql, parameters, convertRow) {
    const [{ columns = [], values = [] } = {}] = database.exec(sql, parameters);
    const rows = values.map((row) => convertRow(row, columns));
    return {
      changes: database.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }

  const toObject = (row, columns) =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]]));

  return {
    prepareSync: (sql) => ({
      executeSync: (parameters) => executeSql(sql, parameters, toObject),
      executeForRawResultSync: (parameters) => executeSql(sql, parameters, (row) => row),
    }),
  };
}
