/**
 * Makes database reject every statement or batch whose SQL matches pattern.
 * Returns a function that ends the failure.
 */
export function failStatements(database, pattern) {
  const { executeSql, sqlBatch } = database;
  const rejectCall = () => Promise.reject(new Error('disk I/O error'));

  Object.assign(database, {
    executeSql: (sql, parameters) => (
      pattern.test(sql) ? rejectCall() : executeSql(sql, parameters)
    ),
    sqlBatch: (statements) => (
      statements.some(([sql]) => pattern.test(sql)) ? rejectCall() : sqlBatch(statements)
    ),
  });

  return () => Object.assign(database, { executeSql, sqlBatch });
}
