import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import request from 'supertest';
import { inject, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/postgres.js';
import { createApp } from '../../app.js';
import { createPool, migrateDatabase } from '../../lib/database.js';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Creates an empty database that is dropped when the test ends, and returns its URL. */
export async function createEmptyDatabase() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  return databaseUrl;
}

export async function createMigratedDatabase() {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

export function createTestPool(databaseUrl = inject('databaseUrl')) {
  const pool = createPool(databaseUrl);
  onTestFinished(() => pool.end());
  return pool;
}

export function createTestApp({ databaseUrl, ...options } = {}) {
  return createApp({ pool: createTestPool(databaseUrl), purchaseVerifiers: {}, ...options });
}

/** Registers with `app` (an Express app or a URL) and returns that user's requests. */
export async function registerUser(app) {
  const { body: credentials } = await request(app).post('/anon').expect(201);
  const headers = { Authorization: `Bearer ${credentials.token}` };
  return {
    ...credentials,
    getEntitlement: () => request(app).get('/entitlement').set(headers),
    submitPurchase: (body) => request(app).post('/entitlement').set(headers).send(body),
  };
}

/** A verifier for a store that holds one purchase: by default, a month's subscription. */
export function createStubVerifier(overrides = {}) {
  let purchase = {
    storePurchaseId: randomUUID(),
    environment: 'production',
    plan: 'monthly',
    isGranted: true,
    expiresAt: Date.now() + 30 * DAY_MS,
    ...overrides,
  };
  const getPurchase = async () => ({ fetchedAt: Date.now(), ...purchase });
  return {
    verifyReceipt: vi.fn(getPurchase),
    refreshPurchase: vi.fn(getPurchase),
    updatePurchase(changes) {
      purchase = { ...purchase, ...changes };
    },
  };
}

/** Moves Date forward until the test ends. Timers keep running in real time. */
export function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => vi.useRealTimers());
}

/** Silences the error log until the test ends, and returns a function that reads it. */
export function captureErrorLog() {
  const spy = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.calls.map(([text]) => text).join('');
}

export function writeTemporaryFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'tinless-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'secret');
  writeFileSync(path, content);
  return path;
}
