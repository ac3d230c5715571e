import { beforeEach, expect, it } from 'vitest';
import { pruneUsers } from '../../services/users.prune.service.js';
import {
  createMigratedDatabase, createStubVerifier, createTestApp, registerUser,
} from '../support/testApp.js';

let pool;
let user;

function setUserAge(dayCount) {
  return pool.query('UPDATE anonymous_users SET created_on = current_date - $1::integer', [dayCount]);
}

beforeEach(async () => {
  const databaseUrl = await createMigratedDatabase();
  const app = createTestApp({ databaseUrl, purchaseVerifiers: { apple: createStubVerifier() } });
  ({ pool } = app.locals);
  user = await registerUser(app);
});

it('deletes a user without a purchase after 30 days', async () => {
  await setUserAge(30);

  await pruneUsers(pool);

  expect((await user.getEntitlement()).status).toBe(401);
});

it('keeps a user without a purchase for 29 days', async () => {
  await setUserAge(29);

  expect(await pruneUsers(pool)).toBe(0);
});

it('keeps a user with a purchase', async () => {
  await user.submitPurchase({ store: 'apple', receipt: 'signed-transaction' });
  await setUserAge(1000);

  expect(await pruneUsers(pool)).toBe(0);
});

it('deletes more users than one batch holds', async () => {
  await pool.query(`
    INSERT INTO anonymous_users (id, token_hash)
    SELECT gen_random_uuid(), sha256(n::text::bytea) FROM generate_series(1, 6000) AS n`);
  await setUserAge(30);

  expect(await pruneUsers(pool)).toBe(6001);
});
