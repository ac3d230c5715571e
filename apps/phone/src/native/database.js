import SQLite from 'react-native-sqlite-storage';

export const DATABASE_FILE_NAME = 'tinless.db';

/**
 * Sends each statement only after the one before it has succeeded. The library's own sqlBatch runs
 * on past a failure, outside any transaction when a full disk has already rolled it back.
 */
function executeInOrder(transaction, statements, index = 0) {
  if (index === statements.length) return;
  const [sql, parameters] = statements[index];
  transaction.executeSql(sql, parameters, () => executeInOrder(transaction, statements, index + 1));
}

/** Opens the phone's database file, creating it on first launch. */
export async function openDatabase() {
  // The library's promise mode resolves openDatabase before the file is open and hides a failure.
  const connection = await new Promise((resolve, reject) => {
    // iOS device backups include the 'Library' location and leave out 'default'.
    SQLite.openDatabase({ name: DATABASE_FILE_NAME, location: 'Library' }, resolve, reject);
  });

  return {
    executeSql: (sql, parameters = []) => new Promise((resolve, reject) => {
      connection.executeSql(sql, parameters, (result) => resolve(result.rows.raw()), reject);
    }),
    sqlBatch: (statements) => new Promise((resolve, reject) => {
      const executeAll = (transaction) => executeInOrder(transaction, statements);
      connection.transaction(executeAll, reject, resolve);
    }),
  };
}
