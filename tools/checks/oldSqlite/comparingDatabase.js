import { spawnSync } from 'node:child_process';
import { isDeepStrictEqual } from 'node:util';
import { convertParameters } from '../../../dev/sqlJsDatabase.js';

// The shell's ascii mode ends rows and cells with these control characters.
const ROW_SEPARATOR = '\x1E';
const CELL_SEPARATOR = '\x1F';
const NULL_TEXT = '<null>';
const SIGNIFICANT_DIGIT_COUNT = 14;

/** The default page size is 1,024 bytes before SQLite 3.12, and 4,096 since. */
const VERSION_DEPENDENT_PATTERN = /^PRAGMA page_(count|size)$/;

// Each statement gets a new shell process, and so a new connection.
const SCRIPT_HEADER = `.mode ascii\n.headers on\n.nullvalue ${NULL_TEXT}\nPRAGMA foreign_keys = ON;\n`;

function formatLiteral(value) {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

/** The old shell cannot bind parameters, so they become literals of the type that Android binds. */
function inlineParameters(sql, parameters = []) {
  const values = convertParameters(sql, parameters);
  let highestNumber = 0;
  return sql.replace(/\?(\d*)/g, (_, digits) => {
    const parameterNumber = digits ? Number(digits) : highestNumber + 1;
    highestNumber = Math.max(highestNumber, parameterNumber);
    return formatLiteral(values[parameterNumber - 1]);
  });
}

/** The shell prints every value as text, and a real number with 15 digits. */
function normalizeCell(value) {
  const text = String(value ?? NULL_TEXT);
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text).toPrecision(SIGNIFICANT_DIGIT_COUNT) : text;
}

function parseShellTable(output) {
  return output.split(ROW_SEPARATOR).slice(0, -1)
    .map((row) => row.split(CELL_SEPARATOR).map(normalizeCell));
}

function createTable(rows) {
  if (rows.length === 0) return [];
  return [Object.keys(rows[0]), ...rows.map(Object.values)].map((row) => row.map(normalizeCell));
}

/**
 * Returns a database that runs everything both on the shell at shellPath and on
 * referenceDatabase. It throws when the shell fails or returns other rows.
 */
export function createComparingDatabase({ shellPath, databasePath, referenceDatabase }) {
  const executedStatements = new Set();

  function runOnShell(statements) {
    statements.forEach(([sql]) => executedStatements.add(sql));
    const script = statements.map(([sql, parameters]) => `${inlineParameters(sql, parameters)};\n`).join('');
    const { status, stdout, stderr } = spawnSync(shellPath, ['-bail', databasePath], {
      input: SCRIPT_HEADER + script, encoding: 'utf8',
    });
    if (status !== 0) throw new Error(`${script}\n${stderr}`);
    return stdout;
  }

  return {
    executedStatements,
    async executeSql(sql, parameters) {
      const actualTable = parseShellTable(runOnShell([[sql, parameters]]));
      const rows = await referenceDatabase.executeSql(sql, parameters);
      const expectedTable = createTable(rows);
      if (!VERSION_DEPENDENT_PATTERN.test(sql) && !isDeepStrictEqual(actualTable, expectedTable)) {
        throw new Error(`${sql}\nexpected ${JSON.stringify(expectedTable)}\nreceived ${JSON.stringify(actualTable)}`);
      }
      return rows;
    },
    async sqlBatch(statements) {
      runOnShell([['BEGIN'], ...statements, ['COMMIT']]);
      await referenceDatabase.sqlBatch(statements);
    },
  };
}
