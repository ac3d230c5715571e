import { readFile } from 'node:fs/promises';
import request from 'supertest';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/postgres.js';
import { createPool, migrateDatabase } from '../../lib/database.js';
import { createTestApp } from '../support/testApp.js';

const FIXTURE_URL = new URL('../fixtures/tables-v1.sql', import.meta.url);

describe('the tables of migration 1, after migrateDatabase', () => {
  let databaseUrl;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    ({ databaseUrl } = database);
    const pool = createPool(databaseUrl);
    await pool.query(await readFile(FIXTURE_URL, 'utf8'));
    await pool.end();
    await migrateDatabase(databaseUrl);
    return database.dropDatabase;
  });

  it.each([
    ['yearly-token', { active: true, plan: 'yearly', expiresAt: '2099-01-04T12:00:00.000Z' }],
    ['lifetime-token', { active: true, plan: 'lifetime', expiresAt: null }],
    ['refunded-token', { active: false, plan: 'lifetime', expiresAt: null }],
    ['free-token', { active: false, plan: null, expiresAt: null }],
  ])('keep the entitlement of %s', async (token, expectedEntitlement) => {
    const response = await request(createTestApp({ databaseUrl }))
      .get('/entitlement').set('Authorization', `Bearer ${token}`);

    expect(response.body).toEqual(expectedEntitlement);
  });
});
