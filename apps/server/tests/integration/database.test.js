import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../lib/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  captureErrorLog,
  createEmptyDatabase,
  createMigratedDatabase,
  createTestApp,
  createTestPool,
  registerUser,
} from '../support/testApp.js';

async function startProxiedApp() {
  captureErrorLog();
  const proxy = await startDatabaseProxy();
  const app = createTestApp({ databaseUrl: proxy.databaseUrl });
  return { ...proxy, app, user: await registerUser(app) };
}

it('applies each migration once when several instances start together', async () => {
  const databaseUrl = await createEmptyDatabase();

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

  const { rows } = await createTestPool(databaseUrl)
    .query('SELECT DISTINCT count(*)::integer AS run_count FROM migrations GROUP BY name');
  expect(rows).toEqual([{ run_count: 1 }]);
});

it('is healthy while the database responds', async () => {
  expect(await request(createTestApp()).get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('is unhealthy while the database is down', async () => {
  const { app, stopProxy } = await startProxiedApp();

  stopProxy();

  expect((await request(app).get('/health')).status).toBe(503);
});

it('responds 503, not 401, to a valid token while the database is down', async () => {
  const { user, stopProxy } = await startProxiedApp();

  stopProxy();

  expect(await user.getEntitlement()).toMatchObject({ status: 503, body: { code: 'databaseUnavailable' } });
});

it('serves again after the database restarts', async () => {
  const { user, stopProxy, restartProxy } = await startProxiedApp();
  stopProxy();
  await user.getEntitlement().expect(503);

  await restartProxy();

  expect((await user.getEntitlement()).status).toBe(200);
});

it('omits the message of an SQL error from the response', async () => {
  captureErrorLog();
  const unmigratedApp = createTestApp({ databaseUrl: await createEmptyDatabase() });

  const { status, body } = await request(unmigratedApp).post('/anon');

  expect(status).toBe(500);
  expect(body).toEqual({ code: 'internalError', message: 'The request failed; retry later' });
});

it('leaves no backend waiting on a table lock after its requests time out', async () => {
  captureErrorLog();
  const databaseUrl = await createMigratedDatabase();
  const user = await registerUser(createTestApp({ databaseUrl }));
  const adminPool = createTestPool(databaseUrl);
  const lockingClient = await adminPool.connect();
  onTestFinished(() => lockingClient.release(true));
  await lockingClient.query('BEGIN; LOCK TABLE anonymous_users');

  await Promise.all(Array.from({ length: 10 }, () => user.getEntitlement().expect(503)));

  const { rowCount } = await adminPool
    .query("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'");
  expect(rowCount).toBe(0);
});
