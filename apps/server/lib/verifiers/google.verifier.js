import { PRODUCT_ID_BY_PLAN } from '@tinless/core';
import { logError } from '../logger.js';
import { APPLICATION_ID, findPlan } from './catalog.js';
import { extendPastExpiry } from './expiry.js';

/** Tokens are opaque ASCII. The lower bound keeps "." and ".." out of the request path. */
const PURCHASE_TOKEN_PATTERN = /^[!-~]{10,2000}$/;

/** Google's code for a token 60 days past its expiry, or of a deleted account. It is permanent. */
const HTTP_GONE = 410;

/** 400 is a malformed token or one of another product, and 404 an unknown token. */
const TOKEN_ERROR_CODES = [400, 404, HTTP_GONE];

const RENEWING_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
const PRODUCT_STATE_PURCHASED = 0;
const PRODUCT_STATE_UNACKNOWLEDGED = 0;
const PRODUCT_TYPE_TEST = 0;

const UNKNOWN_PRODUCT_RESULT = { rejectionReason: 'unknown productId' };

/**
 * Returns `{ rejectionReason }` for an error about the token, and rethrows any other. It reads the
 * error body, not the HTTP status: invalid credentials also give 400, and an unpublished app 404.
 */
function toRejection(error) {
  const { code, errors } = error.response?.data?.error ?? {};
  const reason = errors?.[0]?.reason;
  if (!TOKEN_ERROR_CODES.includes(code) || reason === 'applicationNotFound') throw error;
  return { rejectionReason: `${code} ${reason}` };
}

/** Google refunds after three days without acknowledgement. The phone acknowledges too. */
async function acknowledgePurchase(resource, parameters) {
  await resource.acknowledge({ ...parameters, requestBody: {} })
    .catch((error) => logError('The Google Play acknowledgement failed', error));
}

/** Creates the verifier of Google Play purchase tokens from an androidpublisher v3 client. */
export function createGoogleVerifier({ purchases }) {
  async function fetchSubscription(token) {
    const fetchedAt = Date.now();
    const parameters = { packageName: APPLICATION_ID, token };
    const { data: subscription } = await purchases.subscriptionsv2.get(parameters);
    // A deferred plan change lists both plans. The current plan has the later expiryTime.
    const [item] = (subscription.lineItems ?? [])
      .filter(({ productId }) => findPlan(productId))
      .map(({ productId, expiryTime }) => ({ productId, expiresAt: Date.parse(expiryTime) || 0 }))
      .sort((first, second) => second.expiresAt - first.expiresAt);
    if (!item) return UNKNOWN_PRODUCT_RESULT;

    const { subscriptionState, acknowledgementState } = subscription;
    const isRenewing = RENEWING_STATES.includes(subscriptionState);
    // A cancelled subscription is granted until its expiryTime.
    const isGranted = isRenewing || (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED' && item.expiresAt > 0);
    if (isGranted && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      const subscriptionId = item.productId;
      await acknowledgePurchase(purchases.subscriptions, { ...parameters, subscriptionId });
    }
    return {
      storePurchaseId: token,
      environment: subscription.testPurchase ? 'sandbox' : 'production',
      plan: findPlan(item.productId),
      isGranted,
      expiresAt: isRenewing ? extendPastExpiry(item.expiresAt, fetchedAt) : item.expiresAt || null,
      fetchedAt,
    };
  }

  async function fetchLifetimePurchase(token) {
    const fetchedAt = Date.now();
    const productId = PRODUCT_ID_BY_PLAN.lifetime;
    const parameters = { packageName: APPLICATION_ID, productId, token };
    const { data: product } = await purchases.products.get(parameters);
    if ((product.productId ?? productId) !== productId) return UNKNOWN_PRODUCT_RESULT;

    const isGranted = product.purchaseState === PRODUCT_STATE_PURCHASED;
    if (isGranted && product.acknowledgementState === PRODUCT_STATE_UNACKNOWLEDGED) {
      await acknowledgePurchase(purchases.products, parameters);
    }
    return {
      storePurchaseId: token,
      environment: product.purchaseType === PRODUCT_TYPE_TEST ? 'sandbox' : 'production',
      plan: 'lifetime',
      isGranted,
      expiresAt: null,
      fetchedAt,
    };
  }

  /** A token does not identify its product type, so both endpoints are tried. */
  async function verifyReceipt(token) {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return { rejectionReason: 'malformed token' };
    const subscription = await fetchSubscription(token).catch(toRejection);
    if (!subscription.rejectionReason) return subscription;
    const product = await fetchLifetimePurchase(token).catch(toRejection);
    if (!product.rejectionReason) return product;
    return { rejectionReason: `subscription: ${subscription.rejectionReason}; product: ${product.rejectionReason}` };
  }

  /** Only HTTP_GONE ends a verified purchase. Other errors are rethrown as transient. */
  async function refreshPurchase(purchase) {
    const fetchPurchase = purchase.plan === 'lifetime' ? fetchLifetimePurchase : fetchSubscription;
    try {
      const result = await fetchPurchase(purchase.storePurchaseId);
      if (result.rejectionReason) throw new Error(`A verified purchase has an ${result.rejectionReason}`);
      return result;
    } catch (error) {
      if (error.status !== HTTP_GONE) throw error;
      return {
        ...purchase, isGranted: false, isFinal: true, fetchedAt: Date.now(),
      };
    }
  }

  return { verifyReceipt, refreshPurchase };
}
