import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { STORES } from '@tinless/core';
import request from 'supertest';
import {
  expect, inject, it, onTestFinished,
} from 'vitest';
import { createFakeBilling } from '../../../../dev/billing.fake.js';
import { createSigningAuthority, generateKeyPair } from '../support/certificates.js';
import {
  createMigratedDatabase, createTestPool, registerUser, writeTemporaryFile,
} from '../support/testApp.js';

const ENTRY_POINT = fileURLToPath(new URL('../../server.js', import.meta.url));

function spawnServer(variables = {}) {
  // Only PostgreSQL's variables are inherited, so that real store credentials stay out.
  const postgresEntries = Object.entries(process.env).filter(([name]) => /^(PG|USER$)/.test(name));
  const env = {
    ...Object.fromEntries(postgresEntries),
    DATABASE_URL: inject('databaseUrl'),
    HOST: '127.0.0.1',
    PORT: '0',
    ...variables,
  };
  const child = spawn(process.execPath, [ENTRY_POINT], { env });
  onTestFinished(() => child.kill('SIGKILL'));
  return child;
}

function waitForServerUrl(child) {
  return new Promise((resolve, reject) => {
    text(child.stderr).then((output) => reject(new Error(`The server exited: ${output}`)));
    child.stdout.on('data', (chunk) => {
      const port = String(chunk).match(/Listening on port (\d+)/)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
  });
}

async function waitForFailure(child) {
  const [output, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { output, exitCode };
}

function createAppleVariables(certificatePath) {
  return {
    APPLE_APP_ID: '1',
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'key',
    APPLE_KEY_FILE: writeTemporaryFile(generateKeyPair().privateKey),
    APPLE_ROOT_CERTIFICATE_FILES: certificatePath,
  };
}

it.each(STORES)('responds 503 to a purchase from %s when started without credentials', async (store) => {
  const user = await registerUser(await waitForServerUrl(spawnServer({ NODE_ENV: 'development' })));
  const { receipt } = await createFakeBilling().purchase('yearly');

  expect(await user.submitPurchase({ store, receipt }))
    .toMatchObject({ status: 503, body: { code: 'storeNotConfigured' } });
});

it('rejects a fake receipt when started with Apple credentials', async () => {
  const certificatePath = writeTemporaryFile(createSigningAuthority().rootCertificate);
  const child = spawnServer(createAppleVariables(certificatePath));
  const user = await registerUser(await waitForServerUrl(child));
  const { receipt } = await createFakeBilling().purchase('yearly');

  expect((await user.submitPurchase({ store: 'apple', receipt })).status).toBe(422);
});

it('starts with a Google service account', async () => {
  const account = { client_email: 'server@example.com', private_key: generateKeyPair().privateKey };
  const path = writeTemporaryFile(JSON.stringify(account));

  const serverUrl = await waitForServerUrl(spawnServer({ GOOGLE_SERVICE_ACCOUNT_FILE: path }));

  expect((await request(serverUrl).get('/health')).status).toBe(200);
});

it('prunes users when it starts', async () => {
  const databaseUrl = await createMigratedDatabase();
  const pool = createTestPool(databaseUrl);
  await pool.query("INSERT INTO anonymous_users VALUES (gen_random_uuid(), 'hash', current_date - 30)");

  await waitForServerUrl(spawnServer({ DATABASE_URL: databaseUrl }));

  const countUsers = async () => (await pool.query('SELECT FROM anonymous_users')).rowCount;
  await expect.poll(countUsers, { timeout: 10000 }).toBe(0);
});

it('names a malformed credentials file without quoting it', async () => {
  const path = writeTemporaryFile('secret text');

  expect(await waitForFailure(spawnServer({ GOOGLE_SERVICE_ACCOUNT_FILE: path })))
    .toEqual({ exitCode: 1, output: `${path} must contain a service account key\n` });
});

it('names a file that is not a certificate', async () => {
  const path = writeTemporaryFile('<html>');

  expect(await waitForFailure(spawnServer(createAppleVariables(path))))
    .toEqual({ exitCode: 1, output: `${path} must contain an X.509 certificate\n` });
});

it('exits with one line when DATABASE_URL is missing', async () => {
  expect(await waitForFailure(spawnServer({ DATABASE_URL: '' })))
    .toEqual({ exitCode: 1, output: 'DATABASE_URL must be set\n' });
});

it('exits with code 0 on SIGTERM', async () => {
  const child = spawnServer();
  await registerUser(await waitForServerUrl(child));

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});
