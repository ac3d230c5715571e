import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/postgres.js';
import { migrateDatabase } from '../../lib/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  captureErrorLog, createTestApp, createTestPool, registerUser,
} from '../support/testApp.js';

async function createEmptyDatabase() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  return databaseUrl;
}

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

it('is healthy while the database answers', async () => {
  expect(await request(createTestApp()).get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('is unhealthy while the database is down', async () => {
  const { app, stopProxy } = await startProxiedApp();

  stopProxy();

  expect((await request(app).get('/health')).status).toBe(503);
});

it('answers a valid token with 503, not 401, while the database is down', async () => {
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

it('keeps the text of an SQL error from the client', async () => {
  captureErrorLog();
  const unmigratedApp = createTestApp({ databaseUrl: await createEmptyDatabase() });

  const { status, body } = await request(unmigratedApp).post('/anon');

  expect(status).toBe(500);
  expect(body).toEqual({ code: 'internalError', message: 'The request failed; retry later' });
});
