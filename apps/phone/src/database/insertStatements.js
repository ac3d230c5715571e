/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
const MAX_PARAMETER_COUNT = 999;

/** Returns the fewest `[sql, parameters]` statements that insert the given columns of rows. */
export function createInsertStatements(tableName, columns, rows) {
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const statements = [];
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const chunk = rows.slice(start, start + rowsPerStatement);
    const placeholders = chunk.map(() => rowPlaceholder).join(', ');
    const parameters = [];
    for (const row of chunk) {
      for (const column of columns) parameters.push(row[column]);
    }
    statements.push([`INSERT INTO ${tableName} (${columns.join(', ')}) VALUES ${placeholders}`, parameters]);
  }
  return statements;
}
