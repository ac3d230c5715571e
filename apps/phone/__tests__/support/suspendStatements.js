/**
 * Makes each executeSql call of database whose SQL matches pattern wait, as on slow storage.
 * Returns a function that lets them run.
 */
export function suspendStatements(database, pattern) {
  const { executeSql } = database;
  let resumeStatements;
  const resumption = new Promise((resolve) => { resumeStatements = resolve; });

  Object.assign(database, {
    async executeSql(sql, parameters) {
      if (pattern.test(sql)) await resumption;
      return executeSql(sql, parameters);
    },
  });

  return resumeStatements;
}
