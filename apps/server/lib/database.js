import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { HttpError } from './httpError.js';
import { logError } from './logger.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Shorter than the phone's 8 s timeout. */
const DATABASE_TIMEOUT_MS = 5000;

/**
 * PostgreSQL must cancel a blocked statement before query_timeout closes its socket. Otherwise the
 * backend process keeps waiting, while the pool opens another connection in its place.
 */
const STATEMENT_TIMEOUT_MS = 4000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function createPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  // Without a listener, a database restart would end the process. The pool reconnects on demand.
  pool.on('error', (error) => logError('An idle database connection was lost', error));
  return pool;
}

/** Applies pending migrations. Instances that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}

/** Returns the rows of `query`. Throws a 503 HttpError when the database cannot be reached. */
export async function runQuery(pool, query) {
  try {
    return (await pool.query(query)).rows;
  } catch (error) {
    if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code)) {
      throw error;
    }
    logError('The database is unavailable', error);
    throw new HttpError(503, 'databaseUnavailable', 'The database is unavailable; retry later');
  }
}
