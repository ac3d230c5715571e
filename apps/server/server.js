import { createApp } from './app.js';
import { parseConfiguration } from './lib/configuration.js';
import { createPool, migrateDatabase } from './lib/database.js';
import { startHttpServer } from './lib/httpServer.js';
import { logInfo } from './lib/logger.js';
import { createPurchaseVerifiers } from './lib/verifiers/index.js';
import { scheduleUserPruning } from './services/users.prune.service.js';

/** The listeners stay registered, because npm repeats a signal that the terminal also sends. */
function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function runServer() {
  const configuration = parseConfiguration(process.env);
  const { databaseUrl, trustedProxyCount } = configuration;
  const purchaseVerifiers = createPurchaseVerifiers(configuration);
  for (const [store, verifier] of Object.entries(purchaseVerifiers)) {
    if (!verifier) logInfo(`Store "${store}" has no credentials; its purchases get 503`);
  }

  await migrateDatabase(databaseUrl).catch((error) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  });
  const pool = createPool(databaseUrl);
  const app = createApp({ pool, purchaseVerifiers, trustedProxyCount });
  const { port, closeServer } = await startHttpServer(app, configuration);
  const stopSignal = waitForStopSignal();
  logInfo(`Listening on port ${port}`);
  scheduleUserPruning(pool);

  logInfo(`Stopping on ${await stopSignal}`);
  await closeServer();
  await pool.end();
}

try {
  await runServer();
  // Apple's client cannot abort a request that timed out, and its socket would delay the exit.
  process.exit(0);
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
