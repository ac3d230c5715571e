/** SQLITE_MAX_VARIABLE_NUMBER is 999 before SQLite 3.32. One is left for the caller. */
const MAX_VALUE_COUNT = 998;

/**
 * Android runs a query again for each 2 MB cursor window that its result fills. A swing takes
 * under 500 bytes there, so a page of this size fits in one window.
 */
const PAGE_ROW_COUNT = 2500;

/** Returns the fewest `[sql, parameters]` VALUES clauses that hold the given columns of rows. */
export function createValuesClauses(columns, rows) {
  const rowsPerClause = Math.floor(MAX_VALUE_COUNT / columns.length);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const clauses = [];
  for (let start = 0; start < rows.length; start += rowsPerClause) {
    const chunk = rows.slice(start, start + rowsPerClause);
    const parameters = [];
    for (const row of chunk) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    clauses.push([`VALUES ${chunk.map(() => rowPlaceholder).join(', ')}`, parameters]);
  }
  return clauses;
}

export function createInsertStatements(tableName, columns, rows) {
  return createValuesClauses(columns, rows).map(([valuesSql, parameters]) => (
    [`INSERT INTO ${tableName} (${columns.join(', ')}) ${valuesSql}`, parameters]
  ));
}

/** Returns the statements that insert rows into a table keyed by sessionId and position. */
export function createChildStatements({ tableName, columns }, sessionId, rows) {
  return createInsertStatements(
    tableName,
    ['sessionId', 'position', ...columns],
    rows.map((row, position) => ({ ...row, sessionId, position })),
  );
}

/** Reads one session's rows in order of position, page by page. filterSql binds sessionId. */
export async function listChildRows(database, table, sessionId) {
  const { tableName, columns, filterSql = 'sessionId = ?' } = table;
  const rows = [];
  let page;
  do {
    page = await database.executeSql(
      `SELECT ${columns.join(', ')} FROM ${tableName}
        WHERE ${filterSql} AND position >= ? ORDER BY position LIMIT ${PAGE_ROW_COUNT}`,
      [sessionId, rows.length],
    );
    rows.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return rows;
}
