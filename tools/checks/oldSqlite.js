// Runs all of the phone's SQL on an old sqlite3 shell, as Android phones have an old SQLite.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openTestDatabase } from '../../test/factories/database.js';
import { createComparingDatabase } from './oldSqlite/comparingDatabase.js';
import { findUncoveredLiterals, listSqlLiterals } from './oldSqlite/sqlCoverage.js';
import { runWorkload } from './oldSqlite/workload.js';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../apps/phone/src');

const [shellPath] = process.argv.slice(2);
if (!shellPath) {
  console.error('Usage: node tools/checks/oldSqlite.js SQLITE3_SHELL');
  process.exit(2);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tinless-sqlite-'));
try {
  const [version] = execFileSync(shellPath, ['--version'], { encoding: 'utf8' }).split(' ');
  const database = createComparingDatabase({
    shellPath,
    databasePath: path.join(temporaryDirectory, 'tinless.db'),
    referenceDatabase: await openTestDatabase(),
  });
  await runWorkload(database);

  const statements = [...database.executedStatements];
  const uncoveredLiterals = findUncoveredLiterals(listSqlLiterals(SOURCE_DIRECTORY), statements);
  if (uncoveredLiterals.length > 0) {
    const locations = uncoveredLiterals.map((literal) => literal.location).join('\n');
    throw new Error(`This SQL never ran. Add it to tools/checks/oldSqlite/workload.js:\n${locations}`);
  }
  console.log(`SQLite ${version} agrees with sql.js on all ${statements.length} distinct statements.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
