import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { createAppleVerifier } from '../../lib/verifiers/apple.verifier.js';
import { createSigningAuthority, encodeJwsPart, generateKeyPair } from '../support/certificates.js';
import { startLoopbackStore } from '../support/loopbackStore.js';
import { DAY_MS } from '../support/testApp.js';

const SIGNED_AT = Date.UTC(2027, 0, 8);
const SUBSCRIPTION = {
  bundleId: 'com.tinless.app',
  environment: 'Production',
  productId: 'tinless.pro.monthly',
  transactionId: '1002',
  originalTransactionId: '1001',
  signedDate: SIGNED_AT,
  expiresDate: SIGNED_AT + 30 * DAY_MS,
};
const LIFETIME = { ...SUBSCRIPTION, productId: 'tinless.pro.lifetime', expiresDate: undefined };

const { rootCertificate, signPayload } = createSigningAuthority();
let store;
let verifier;

/** Apple's own client, with its protected transport method sending requests to loopback. */
function createApiClient(environment) {
  const client = new AppStoreServerAPIClient(generateKeyPair().privateKey, 'key', 'issuer', 'com.tinless.app', environment);
  client.makeFetchRequest = (path, query, method, body, headers) => (
    fetch(`${store.url}/${environment}${path}?${query}`, { method, body, headers })
  );
  return client;
}

function setSubscriptionStatus(status, transaction = SUBSCRIPTION, renewal = {}) {
  const { environment, originalTransactionId } = transaction;
  const lastTransactions = [{
    status,
    originalTransactionId,
    signedTransactionInfo: signPayload(transaction),
    signedRenewalInfo: signPayload({ environment, signedDate: SIGNED_AT, ...renewal }),
  }];
  store.setResponse(`/${environment}/inApps/v1/subscriptions/1001`, { body: { data: [{ lastTransactions }] } });
}

function setTransactionInfo(transaction) {
  const body = { signedTransactionInfo: signPayload(transaction) };
  store.setResponse('/Production/inApps/v1/transactions/1002', { body });
}

beforeEach(async () => {
  store = await startLoopbackStore({ status: 500, body: { errorCode: 5000001 } });
  verifier = createAppleVerifier({
    rootCertificates: [rootCertificate], appAppleId: 1, createApiClient,
  });
});

describe('a genuine receipt', () => {
  it('yields an active subscription keyed by its original transaction', async () => {
    setSubscriptionStatus(Status.ACTIVE);

    expect(await verifier.verifyReceipt(signPayload(SUBSCRIPTION))).toEqual({
      storePurchaseId: '1001',
      environment: 'production',
      plan: 'monthly',
      isGranted: true,
      expiresAt: SUBSCRIPTION.expiresDate,
      fetchedAt: SIGNED_AT,
    });
  });

  it('yields a lifetime purchase without an expiry', async () => {
    setTransactionInfo(LIFETIME);

    const purchase = await verifier.verifyReceipt(signPayload(LIFETIME));

    expect(purchase).toMatchObject({ plan: 'lifetime', isGranted: true, expiresAt: null });
  });

  it('is checked with the sandbox API when it comes from the sandbox', async () => {
    const transaction = { ...SUBSCRIPTION, environment: 'Sandbox' };
    setSubscriptionStatus(Status.ACTIVE, transaction);

    const purchase = await verifier.verifyReceipt(signPayload(transaction));

    expect(purchase).toMatchObject({ environment: 'sandbox', isGranted: true });
  });

  it('grants nothing when it was signed before a refund', async () => {
    setTransactionInfo({ ...LIFETIME, revocationDate: SIGNED_AT + DAY_MS });

    expect(await verifier.verifyReceipt(signPayload(LIFETIME))).toMatchObject({ isGranted: false });
  });

  it('makes verifyReceipt reject while the API fails', async () => {
    await expect(verifier.verifyReceipt(signPayload(SUBSCRIPTION)))
      .rejects.toMatchObject({ httpStatusCode: 500 });
  });
});

describe('an invalid receipt', () => {
  const [header, , signature] = signPayload(SUBSCRIPTION).split('.');

  it.each([
    ['is not a JWS', 'receipt'],
    ['has an altered payload', [header, encodeJwsPart(LIFETIME), signature].join('.')],
    ['has another root', createSigningAuthority().signPayload(SUBSCRIPTION)],
    ['is for another app', signPayload({ ...SUBSCRIPTION, bundleId: 'com.example.other' })],
    ['is for another product', signPayload({ ...SUBSCRIPTION, productId: 'tinless.other' })],
    ['comes from Xcode', signPayload({ ...SUBSCRIPTION, environment: 'Xcode' })],
  ])('is rejected without a request when it %s', async (description, receipt) => {
    expect(await verifier.verifyReceipt(receipt)).toEqual({ rejectionReason: expect.any(String) });
    expect(store.requestLines).toEqual([]);
  });
});

describe('refreshPurchase', () => {
  const purchase = { storePurchaseId: '1001', environment: 'production', plan: 'monthly' };

  it('follows a renewal onto another plan', async () => {
    const expiresDate = SIGNED_AT + 395 * DAY_MS;
    setSubscriptionStatus(Status.ACTIVE, { ...SUBSCRIPTION, productId: 'tinless.pro.yearly', expiresDate });

    expect(await verifier.refreshPurchase(purchase)).toMatchObject({ plan: 'yearly', expiresAt: expiresDate });
  });

  it('extends access to the end of a grace period', async () => {
    const gracePeriodExpiresDate = SUBSCRIPTION.expiresDate + 16 * DAY_MS;
    setSubscriptionStatus(Status.BILLING_GRACE_PERIOD, SUBSCRIPTION, { gracePeriodExpiresDate });

    expect(await verifier.refreshPurchase(purchase))
      .toMatchObject({ isGranted: true, expiresAt: gracePeriodExpiresDate });
  });

  it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])('denies access with status %s', async (name) => {
    setSubscriptionStatus(Status[name]);

    expect(await verifier.refreshPurchase(purchase)).toMatchObject({ isGranted: false });
  });

  it('ignores the status of another subscription of the same customer', async () => {
    setSubscriptionStatus(Status.ACTIVE, { ...SUBSCRIPTION, originalTransactionId: '2001' });

    await expect(verifier.refreshPurchase(purchase)).rejects.toThrow('listed no status');
  });
});
