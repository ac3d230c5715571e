import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Debian and Ubuntu, then Homebrew. On a socket, a user's own role needs no password. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10000;

function getLocalServerUrl() {
  const { PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.${PGPORT}`));
  const query = new URLSearchParams({ host: PGHOST ?? socketDirectory ?? 'localhost', user: PGUSER });
  return `postgresql:///postgres?${query}`;
}

function getServerUrl() {
  return process.env.DATABASE_URL || getLocalServerUrl();
}

/** Replaces the URL's path. The URL class cannot: it rejects the socket form `user@/database`. */
function getDatabaseUrl(databaseName) {
  return getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs one statement on the server. The error is one line that says how to set PostgreSQL up. */
async function runOnServer(sql, values) {
  let client;
  try {
    client = new pg.Client({
      connectionString: getServerUrl(),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}): start it and give yourself a role `
      + '(sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL to a role that can create databases.',
    );
  } finally {
    await client?.end();
  }
}

/** Creates the database unless it exists, at DATABASE_URL or else locally. Returns its URL. */
export async function ensureDatabase(databaseName) {
  const { rowCount } = await runOnServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await runOnServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  return getDatabaseUrl(databaseName);
}

/** Creates an empty database with a unique name. */
export async function createTemporaryDatabase() {
  const databaseName = `tinless_test_${randomUUID().replaceAll('-', '')}`;
  return {
    databaseUrl: await ensureDatabase(databaseName),
    dropDatabase: () => runOnServer(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
