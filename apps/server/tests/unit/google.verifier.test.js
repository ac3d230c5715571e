import { androidpublisher, auth } from '@googleapis/androidpublisher';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { createGoogleVerifier } from '../../lib/verifiers/google.verifier.js';
import { startLoopbackStore } from '../support/loopbackStore.js';
import { captureErrorLog } from '../support/testApp.js';

const TOKEN = 'abcdefghijklmnop.AO-J1Oy_token';
const EXPIRY_TIME = '2028-01-08T05:00:00.123Z';
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.tinless.app/purchases';
const SUBSCRIPTION_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/${TOKEN}`;
const SUBSCRIPTION_ACKNOWLEDGE_PATH = `${PURCHASES_PATH}/subscriptions/tinless.pro.yearly/tokens/${TOKEN}:acknowledge`;
const PRODUCT_PATH = `${PURCHASES_PATH}/products/tinless.pro.lifetime/tokens/${TOKEN}`;

let store;
let verifier;

function createErrorResponse(code, reason) {
  return { status: code, body: { error: { code, message: reason, errors: [{ reason }] } } };
}

function setSubscription(overrides = {}) {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: 'tinless.pro.yearly', expiryTime: EXPIRY_TIME }],
    ...overrides,
  };
  store.setResponse(SUBSCRIPTION_PATH, { body });
}

function setProduct(overrides = {}) {
  const body = { purchaseState: 0, acknowledgementState: 1, ...overrides };
  store.setResponse(PRODUCT_PATH, { body });
}

beforeEach(async () => {
  store = await startLoopbackStore(createErrorResponse(400, 'invalid'));
  store.setResponse('/token', { body: { access_token: 'access', expires_in: 3600 } });
  const authClient = new auth.OAuth2({
    endpoints: { oauth2TokenUrl: `${store.url}/token` },
    transporterOptions: { noProxy: ['127.0.0.1'] },
  });
  authClient.setCredentials({ refresh_token: 'refresh' });
  verifier = createGoogleVerifier(androidpublisher({
    version: 'v3', auth: authClient, rootUrl: store.url, retry: false,
  }));
});

describe('a subscription token', () => {
  it('yields the plan and expiry that Google states', async () => {
    setSubscription();

    expect(await verifier.verifyReceipt(TOKEN)).toEqual({
      storePurchaseId: TOKEN,
      environment: 'production',
      plan: 'yearly',
      isGranted: true,
      expiresAt: Date.parse(EXPIRY_TIME),
      fetchedAt: expect.any(Number),
    });
  });

  it.each([
    ['IN_GRACE_PERIOD', true], ['CANCELED', true],
    ['PENDING', false], ['ON_HOLD', false], ['PAUSED', false], ['EXPIRED', false],
  ])('in state %s has isGranted %s', async (state, isGranted) => {
    setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({ isGranted });
  });

  it('is not granted when it is cancelled without an expiryTime', async () => {
    setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_CANCELED', lineItems: [{ productId: 'tinless.pro.yearly' }] });

    expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({ isGranted: false });
  });

  it('keeps the running plan while a change of plan is deferred', async () => {
    setSubscription({
      lineItems: [{ productId: 'tinless.pro.monthly' }, { productId: 'tinless.pro.yearly', expiryTime: EXPIRY_TIME }],
    });

    expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({ plan: 'yearly' });
  });

  it('from a licence tester is marked as sandbox', async () => {
    setSubscription({ testPurchase: {} });

    expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({ environment: 'sandbox' });
  });

  it('for another product is invalid', async () => {
    setSubscription({ lineItems: [{ productId: 'tinless.other', expiryTime: EXPIRY_TIME }] });

    expect((await verifier.verifyReceipt(TOKEN)).rejectionReason).toContain('unknown productId');
  });
});

describe('a lifetime token', () => {
  it.each([[0, true], [1, false], [2, false]])('with purchaseState %i has isGranted %s', async (purchaseState, isGranted) => {
    setProduct({ purchaseState });

    expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({ plan: 'lifetime', expiresAt: null, isGranted });
  });

  it('for another product is invalid', async () => {
    setProduct({ productId: 'tinless.other' });

    expect((await verifier.verifyReceipt(TOKEN)).rejectionReason).toContain('unknown productId');
  });
});

describe('acknowledgement', () => {
  it('is sent for a subscription that lacks it', async () => {
    setSubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
    store.setResponse(SUBSCRIPTION_ACKNOWLEDGE_PATH, { body: {} });

    await verifier.verifyReceipt(TOKEN);

    expect(store.requestLines).toContain(`POST ${SUBSCRIPTION_ACKNOWLEDGE_PATH}`);
  });

  it('is sent for a lifetime purchase that lacks it', async () => {
    setProduct({ acknowledgementState: 0 });
    store.setResponse(`${PRODUCT_PATH}:acknowledge`, { body: {} });

    await verifier.verifyReceipt(TOKEN);

    expect(store.requestLines).toContain(`POST ${PRODUCT_PATH}:acknowledge`);
  });

  it('is not sent while payment is pending', async () => {
    setProduct({ purchaseState: 2, acknowledgementState: 0 });

    await verifier.verifyReceipt(TOKEN);

    expect(store.requestLines).not.toContain(`POST ${PRODUCT_PATH}:acknowledge`);
  });

  it('leaves isGranted true when it fails', async () => {
    captureErrorLog();
    setProduct({ acknowledgementState: 0 });

    expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({ isGranted: true });
  });
});

describe('errors', () => {
  const purchase = { storePurchaseId: TOKEN, plan: 'yearly', isGranted: true };

  it('rejects an unknown token', async () => {
    expect(await verifier.verifyReceipt(TOKEN))
      .toEqual({ rejectionReason: 'subscription: 400 invalid; product: 400 invalid' });
  });

  it('rejects a malformed token without a request', async () => {
    expect(await verifier.verifyReceipt('..')).toEqual({ rejectionReason: 'malformed token' });
    expect(store.requestLines).toEqual([]);
  });

  it('keeps a token with URL characters in one path segment', async () => {
    await verifier.verifyReceipt('abc/../def?g');

    expect(store.requestLines).toContain(`GET ${PURCHASES_PATH}/subscriptionsv2/tokens/abc%2F..%2Fdef%3Fg`);
  });

  it('marks a subscription as final after a 410 response', async () => {
    store.setResponse(SUBSCRIPTION_PATH, createErrorResponse(410, 'purchaseTokenNoLongerValid'));

    expect(await verifier.refreshPurchase(purchase))
      .toMatchObject({ isGranted: false, isFinal: true });
  });

  it.each([
    [503, 'backendError'], [401, 'permissionDenied'], [404, 'applicationNotFound'],
  ])('rethrows %i %s, which is not about the token', async (status, reason) => {
    store.setResponse(SUBSCRIPTION_PATH, createErrorResponse(status, reason));

    await expect(verifier.verifyReceipt(TOKEN)).rejects.toMatchObject({ status });
  });

  it('rethrows the 400 response to invalid credentials', async () => {
    store.setResponse('/token', { status: 400, body: { error: 'invalid_grant' } });

    await expect(verifier.verifyReceipt(TOKEN)).rejects.toThrow('invalid_grant');
  });
});
