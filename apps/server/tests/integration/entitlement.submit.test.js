import { beforeEach, expect, it } from 'vitest';
import {
  DAY_MS, captureErrorLog, createStubVerifier, createTestApp, createTestPool, registerUser,
} from '../support/testApp.js';

const PURCHASE = { store: 'apple', receipt: 'signed-transaction' };
const EXPIRES_AT = Date.now() + 30 * DAY_MS;
const ENTITLEMENT = { active: true, plan: 'monthly', expiresAt: new Date(EXPIRES_AT).toISOString() };

let verifier;
let app;
let user;

beforeEach(async () => {
  verifier = createStubVerifier({ expiresAt: EXPIRES_AT });
  app = createTestApp({ purchaseVerifiers: { apple: verifier } });
  user = await registerUser(app);
});

it('returns the entitlement of a verified purchase', async () => {
  expect((await user.submitPurchase(PURCHASE)).body).toEqual(ENTITLEMENT);
});

it('stores the purchase', async () => {
  await user.submitPurchase(PURCHASE);

  expect((await user.getEntitlement()).body).toEqual(ENTITLEMENT);
});

it('grants nothing to another user', async () => {
  const otherUser = await registerUser(app);

  await user.submitPurchase(PURCHASE);

  expect((await otherUser.getEntitlement()).body.active).toBe(false);
});

it('ignores a plan and date stated by the client', async () => {
  const { body } = await user.submitPurchase({ ...PURCHASE, plan: 'lifetime', expiresAt: null });

  expect(body).toEqual(ENTITLEMENT);
});

it('serves both phones after a restore with a new anonymous id', async () => {
  await user.submitPurchase(PURCHASE);
  const restoringUser = await registerUser(app);

  expect((await restoringUser.submitPurchase(PURCHASE)).body).toEqual(ENTITLEMENT);
  expect((await user.getEntitlement()).body).toEqual(ENTITLEMENT);
});

it('keeps one row when a receipt arrives several times at once', async () => {
  await Promise.all(Array.from({ length: 8 }, () => user.submitPurchase(PURCHASE).expect(200)));

  const { rowCount } = await createTestPool()
    .query('SELECT FROM user_purchases WHERE user_id = $1', [user.anonymousUserId]);
  expect(rowCount).toBe(1);
});

it('ignores a granted state whose fetchedAt is before a refund', async () => {
  verifier.updatePurchase({ isGranted: false });
  await user.submitPurchase(PURCHASE);
  verifier.updatePurchase({ isGranted: true, fetchedAt: Date.now() - DAY_MS });
  const replayingUser = await registerUser(app);

  expect((await replayingUser.submitPurchase(PURCHASE)).body.active).toBe(false);
});

it('responds 422 to an invalid receipt', async () => {
  captureErrorLog();
  verifier.verifyReceipt.mockResolvedValue({ rejectionReason: 'unknown productId' });

  expect(await user.submitPurchase(PURCHASE)).toMatchObject({ status: 422, body: { code: 'invalidReceipt' } });
});

it('responds 503 for a store without credentials', async () => {
  const response = await user.submitPurchase({ ...PURCHASE, store: 'google' });

  expect(response).toMatchObject({ status: 503, body: { code: 'storeNotConfigured' } });
});

it.each([
  ['fails', () => Promise.reject(new Error('socket hang up'))],
  ['never responds', () => new Promise(() => {})],
])('responds 503 when the store %s', async (description, verifyReceipt) => {
  captureErrorLog();
  verifier.verifyReceipt.mockImplementation(verifyReceipt);

  expect(await user.submitPurchase(PURCHASE)).toMatchObject({ status: 503, body: { code: 'storeUnavailable' } });
});

it('logs a store failure without the receipt, token, user or address', async () => {
  const readErrorLog = captureErrorLog();
  verifier.verifyReceipt.mockRejectedValue(new Error(`request to /tokens/${PURCHASE.receipt} failed`));

  await user.submitPurchase(PURCHASE);

  expect(readErrorLog()).toContain('The request to store');
  for (const identifier of [PURCHASE.receipt, user.token, user.anonymousUserId, '127.0.0.1']) {
    expect(readErrorLog()).not.toContain(identifier);
  }
});

it.each([
  ['no body', undefined, /^(body|store): /],
  ['malformed JSON', '{"store":', /JSON/],
  ['an unknown store', { ...PURCHASE, store: 'fake' }, /^store: /],
  ['an empty receipt', { ...PURCHASE, receipt: '' }, /^receipt: /],
  ['a receipt of 16,001 characters', { ...PURCHASE, receipt: 'a'.repeat(16001) }, /^receipt: .*16000/],
])('responds 400 to %s', async (description, body, expectedMessage) => {
  expect(await user.submitPurchase(body)).toMatchObject({
    status: 400,
    body: { code: 'invalidBody', message: expect.stringMatching(expectedMessage) },
  });
});
