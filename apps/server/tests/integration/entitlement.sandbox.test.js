import { expect, it } from 'vitest';
import {
  DAY_MS, MINUTE_MS, advanceClock, createStubVerifier, createTestApp, registerUser,
} from '../support/testApp.js';

const PURCHASE_BODY = { store: 'apple', receipt: 'signed-transaction' };

async function registerLifetimeUser(environment) {
  const verifier = createStubVerifier({ environment, plan: 'lifetime', expiresAt: null });
  const user = await registerUser(createTestApp({ purchaseVerifiers: { apple: verifier } }));
  await user.submitPurchase(PURCHASE_BODY);
  return user;
}

it('grants Pro for a day after a sandbox receipt is sent', async () => {
  const user = await registerLifetimeUser('sandbox');
  advanceClock(DAY_MS - MINUTE_MS);

  expect((await user.getEntitlement()).body.active).toBe(true);
});

it('sets expiresAt of a sandbox lifetime purchase to a day after its submission', async () => {
  advanceClock(0);
  const user = await registerLifetimeUser('sandbox');

  expect(Date.parse((await user.getEntitlement()).body.expiresAt)).toBe(Date.now() + DAY_MS);
});

it('keeps the earlier expiresAt of a sandbox subscription', async () => {
  const expiresAt = Date.now() + 5 * MINUTE_MS;
  const verifier = createStubVerifier({ environment: 'sandbox', expiresAt });
  const user = await registerUser(createTestApp({ purchaseVerifiers: { apple: verifier } }));

  expect(Date.parse((await user.submitPurchase(PURCHASE_BODY)).body.expiresAt)).toBe(expiresAt);
});

it('ignores a sandbox purchase whose receipt was last sent over a day ago', async () => {
  const user = await registerLifetimeUser('sandbox');
  advanceClock(DAY_MS + MINUTE_MS);

  expect((await user.getEntitlement()).body)
    .toEqual({ active: false, plan: null, expiresAt: null });
});

it('grants Pro again when a test build resends the sandbox receipt', async () => {
  const user = await registerLifetimeUser('sandbox');
  advanceClock(2 * DAY_MS);

  await user.submitPurchase(PURCHASE_BODY);

  expect((await user.getEntitlement()).body.active).toBe(true);
});

it('does not need a paid purchase to be resent', async () => {
  const user = await registerLifetimeUser('production');
  advanceClock(365 * DAY_MS);

  expect((await user.getEntitlement()).body.active).toBe(true);
});
