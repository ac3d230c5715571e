import { beforeEach, expect, it } from 'vitest';
import {
  DAY_MS, MINUTE_MS, advanceClock, captureErrorLog, createStubVerifier, createTestApp, registerUser,
} from '../support/testApp.js';

let verifier;
let user;

beforeEach(async () => {
  verifier = createStubVerifier();
  user = await registerUser(createTestApp({ purchaseVerifiers: { google: verifier } }));
  await user.submitPurchase({ store: 'google', receipt: 'purchase-token' });
});

it('does not query the store for an active purchase under a day old', async () => {
  advanceClock(DAY_MS - MINUTE_MS);

  await user.getEntitlement();

  expect(verifier.refreshPurchase).not.toHaveBeenCalled();
});

it('applies a refund once the record is a day old', async () => {
  verifier.updatePurchase({ isGranted: false });
  advanceClock(DAY_MS);

  expect((await user.getEntitlement()).body.active).toBe(false);
});

it('applies a renewal when the record expires, even if it is under a day old', async () => {
  advanceClock(30 * DAY_MS - 30 * MINUTE_MS);
  await user.getEntitlement();
  advanceClock(60 * MINUTE_MS);
  const expiresAt = Date.now() + 30 * DAY_MS;
  verifier.updatePurchase({ expiresAt });

  const { body } = await user.getEntitlement();

  expect(body).toMatchObject({ active: true, expiresAt: new Date(expiresAt).toISOString() });
});

it('reports a subscription that was not renewed as lapsed', async () => {
  advanceClock(31 * DAY_MS);

  expect((await user.getEntitlement()).body).toMatchObject({ active: false, plan: 'monthly' });
});

it('keeps the last known state during a store outage', async () => {
  captureErrorLog();
  verifier.refreshPurchase.mockRejectedValue(new Error('socket hang up'));
  advanceClock(2 * DAY_MS);

  expect(await user.getEntitlement()).toMatchObject({ status: 200, body: { active: true } });
});

it('queries the store again five minutes after an outage', async () => {
  captureErrorLog();
  verifier.refreshPurchase.mockRejectedValueOnce(new Error('socket hang up'));
  verifier.updatePurchase({ isGranted: false });
  advanceClock(2 * DAY_MS);
  await user.getEntitlement();
  advanceClock(5 * MINUTE_MS);

  expect((await user.getEntitlement()).body.active).toBe(false);
});

it('queries the store once for concurrent requests on a lapsed purchase', async () => {
  advanceClock(31 * DAY_MS);

  await Promise.all(Array.from({ length: 8 }, () => user.getEntitlement().expect(200)));

  expect(verifier.refreshPurchase).toHaveBeenCalledTimes(1);
});
