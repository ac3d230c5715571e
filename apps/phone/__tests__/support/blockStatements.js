/**
 * Makes every statement or batch of database whose SQL matches pattern wait, as on slow storage.
 * Returns a function that lets them run, in order.
 */
export function blockStatements(database, pattern) {
  const { executeSql, sqlBatch } = database;
  let unblockStatements;
  const unblocked = new Promise((resolve) => { unblockStatements = resolve; });

  Object.assign(database, {
    async executeSql(sql, parameters) {
      if (pattern.test(sql)) await unblocked;
      return executeSql(sql, parameters);
    },
    async sqlBatch(statements) {
      if (statements.some(([sql]) => pattern.test(sql))) await unblocked;
      return sqlBatch(statements);
    },
  });

  return unblockStatements;
}
