const MAX_PARAMETER_COUNT = 999;
const TYPED_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

/** Android binds the parameters of every statement but INSERT, UPDATE and DELETE as text. */
export function convertParameters(sql, parameters) {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new RangeError(`parameters must have at most ${MAX_PARAMETER_COUNT} items, received ${parameters.length}`);
  }
  if (TYPED_STATEMENT_PATTERN.test(sql)) return parameters;
  return parameters.map((parameter) => String(parameter ?? ''));
}

/**
 * Returns the phone's database interface over sql.js, with Android's limits on parameters.
 * SQL is the initialised sql.js module, and bytes an optional result of exportBytes().
 */
export function createSqlJsDatabase(SQL, bytes) {
  const connection = new SQL.Database(bytes);

  function runStatement(sql, parameters = []) {
    const statement = connection.prepare(sql);
    try {
      statement.bind(convertParameters(sql, parameters));
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => { row[columnNames[index]] = value; });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeSql: async (sql, parameters) => runStatement(sql, parameters),
    async sqlBatch(statements) {
      runStatement('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => runStatement(sql, parameters));
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
    },
    exportBytes() {
      // sql.js reopens the connection to export it, which resets this pragma.
      const [{ foreign_keys: foreignKeys }] = runStatement('PRAGMA foreign_keys');
      const exportedBytes = connection.export();
      runStatement(`PRAGMA foreign_keys = ${foreignKeys}`);
      return exportedBytes;
    },
    close: () => connection.close(),
  };
}
