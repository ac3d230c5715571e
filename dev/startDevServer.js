import cors from 'cors';
import express from 'express';
import { createApp } from '../apps/server/app.js';
import { createPool, migrateDatabase } from '../apps/server/lib/database.js';
import { startHttpServer } from '../apps/server/lib/httpServer.js';
import { DEFAULT_RATE_LIMITS } from '../apps/server/middleware/rateLimit.middleware.js';
import { createTemporaryDatabase, ensureDatabase } from './postgres.js';
import { fakePurchaseVerifier } from './purchaseVerifier.fake.js';

const HOST = '127.0.0.1';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Every browser test and benchmark connection comes from one address. */
export const LOOPBACK_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((endpoint) => [endpoint, 100000000]),
);

/**
 * Starts the real server on loopback with the fake verifier and CORS for the preview.
 * Without `port` it takes a free one. Without `databaseName` it uses a temporary database, which
 * `stopServer` drops. Returns `{ serverUrl, stopServer }`.
 */
export async function startDevServer({ port = 0, databaseName = null } = {}) {
  const { databaseUrl, dropDatabase } = databaseName
    ? { databaseUrl: await ensureDatabase(databaseName) }
    : await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  const purchaseVerifiers = { apple: fakePurchaseVerifier, google: fakePurchaseVerifier };
  const app = express().use(
    cors({ origin: LOOPBACK_ORIGIN_PATTERN }),
    createApp({ pool, purchaseVerifiers, rateLimits: LOOPBACK_RATE_LIMITS }),
  );
  const server = await startHttpServer(app, { host: HOST, port });

  async function stopServer() {
    await server.closeServer();
    await pool.end();
    await dropDatabase?.();
  }

  return { serverUrl: `http://${HOST}:${server.port}`, stopServer };
}
