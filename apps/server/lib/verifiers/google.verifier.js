import { PRODUCT_ID_BY_PLAN } from '@tinless/core';
import { logError } from '../logger.js';
import { APPLICATION_ID, findPlan } from './catalog.js';

/** Tokens are opaque ASCII. The lower bound keeps "." and ".." out of the request path. */
const PURCHASE_TOKEN_PATTERN = /^[!-~]{10,2000}$/;

/** Google's codes for a token that is malformed or of another product, unknown, or too old. */
const UNKNOWN_TOKEN_CODES = [400, 404, 410];

/** A cancelled subscription keeps access until its expiryTime. */
const GRANTING_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const PRODUCT_STATE_PURCHASED = 0;
const PRODUCT_STATE_UNACKNOWLEDGED = 0;
const PRODUCT_TYPE_TEST = 0;

/**
 * Reads the API's error body rather than the HTTP status: refused credentials also give 400, and
 * an unpublished app 404, and neither says anything about the token.
 */
function isUnknownTokenError(error) {
  const { code, errors = [] } = error.response?.data?.error ?? {};
  return UNKNOWN_TOKEN_CODES.includes(code)
    && errors.every(({ reason }) => reason !== 'applicationNotFound');
}

/** Returns the response body, or null when Google does not know the token. */
async function readPurchase(request) {
  try {
    return (await request).data;
  } catch (error) {
    if (isUnknownTokenError(error)) return null;
    throw error;
  }
}

/** Google refunds after three days without acknowledgement. The phone acknowledges too. */
async function acknowledgePurchase(resource, parameters) {
  await resource.acknowledge({ ...parameters, requestBody: {} })
    .catch((error) => logError('Google Play refused an acknowledgement', error));
}

/** Creates the verifier of Google Play purchase tokens from an androidpublisher v3 client. */
export function createGoogleVerifier({ purchases }) {
  async function fetchSubscriptionState(token) {
    const parameters = { packageName: APPLICATION_ID, token };
    const subscription = await readPurchase(purchases.subscriptionsv2.get(parameters));
    // A deferred plan change lists both plans. The one that runs has the later expiryTime.
    const [item] = (subscription?.lineItems ?? [])
      .filter(({ productId }) => findPlan(productId))
      .map(({ productId, expiryTime }) => ({ productId, expiresAt: Date.parse(expiryTime) || 0 }))
      .sort((first, second) => second.expiresAt - first.expiresAt);
    if (!item) return null;

    const isGranted = GRANTING_SUBSCRIPTION_STATES.includes(subscription.subscriptionState);
    if (isGranted && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      const subscriptionId = item.productId;
      await acknowledgePurchase(purchases.subscriptions, { ...parameters, subscriptionId });
    }
    return {
      environment: subscription.testPurchase ? 'sandbox' : 'production',
      plan: findPlan(item.productId),
      isGranted,
      expiresAt: item.expiresAt || null,
    };
  }

  async function fetchLifetimeState(token) {
    const productId = PRODUCT_ID_BY_PLAN.lifetime;
    const parameters = { packageName: APPLICATION_ID, productId, token };
    const product = await readPurchase(purchases.products.get(parameters));
    if (!product || (product.productId ?? productId) !== productId) return null;

    const isGranted = product.purchaseState === PRODUCT_STATE_PURCHASED;
    if (isGranted && product.acknowledgementState === PRODUCT_STATE_UNACKNOWLEDGED) {
      await acknowledgePurchase(purchases.products, parameters);
    }
    return {
      environment: product.purchaseType === PRODUCT_TYPE_TEST ? 'sandbox' : 'production',
      plan: 'lifetime',
      isGranted,
      expiresAt: null,
    };
  }

  async function verifyReceipt(token) {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return null;
    const statedAt = Date.now();
    // A token does not reveal its product, and the client's word on it is not trusted.
    const state = await fetchSubscriptionState(token) ?? await fetchLifetimeState(token);
    return state && { ...state, storePurchaseId: token, statedAt };
  }

  async function refreshPurchase(purchase) {
    const statedAt = Date.now();
    const fetchState = purchase.plan === 'lifetime' ? fetchLifetimeState : fetchSubscriptionState;
    const state = await fetchState(purchase.storePurchaseId) ?? { isGranted: false };
    return { ...purchase, ...state, statedAt };
  }

  return { verifyReceipt, refreshPurchase };
}
