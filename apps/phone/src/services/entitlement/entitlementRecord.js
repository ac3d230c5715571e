/**
 * Pure functions over the entitlement record, which has these fields:
 * - serverEntitlement: the server's latest response and its receivedAt, or null.
 * - purchases: the store's receipts, each with its storeState and verificationStatus.
 * - deferredPurchase: `{ plan, requestedAt }` of an Ask to Buy request, which the App Store does
 *   not list, or null.
 */
import { PLANS } from '@tinless/core';

const HOUR_MS = 60 * 60 * 1000;

/** The duration of Pro without the server, from the last time that the store listed a purchase. */
const PROVISIONAL_DURATION_MS = 72 * HOUR_MS;

/** An Ask to Buy request expires after 24 hours. StoreKit reports neither expiry nor a decline. */
const DEFERRED_DURATION_MS = 24 * HOUR_MS;

/** The minimum validity of an active response, for a phone clock that is past its expiresAt. */
const CLOCK_SKEW_ALLOWANCE_MS = 5 * 60 * 1000;

export const STORE_STATES = ['purchased', 'pendingPayment', 'suspended', 'unlisted'];
export const VERIFICATION_STATUSES = ['pending', 'active', 'inactive', 'invalid'];
export const EMPTY_RECORD = { serverEntitlement: null, purchases: [], deferredPurchase: null };

/** Returns whether entitlement is active with plan or a later entry of PLANS. */
export function coversPlan(entitlement, plan) {
  return entitlement.active && PLANS.indexOf(entitlement.plan) >= PLANS.indexOf(plan);
}

function isRefused({ verificationStatus }) {
  return verificationStatus === 'inactive' || verificationStatus === 'invalid';
}

function isPaid({ storeState }) {
  return storeState === 'purchased' || storeState === 'unlisted';
}

function isUnverified(purchase) {
  return isPaid(purchase) && purchase.verificationStatus === 'pending';
}

function isCurrent(serverEntitlement, nowMs) {
  if (!serverEntitlement?.active) return false;
  const { expiresAt, receivedAt } = serverEntitlement;
  return expiresAt === null || nowMs < Math.max(expiresAt, receivedAt + CLOCK_SKEW_ALLOWANCE_MS);
}

function mapVerificationStatuses(record, getStatus) {
  const purchases = record.purchases.map((purchase) => (
    { ...purchase, verificationStatus: getStatus(purchase) }
  ));
  return { ...record, purchases };
}

export function listUnverifiedPurchases(record) {
  return record.purchases.filter(isUnverified);
}

/** Returns the purchases that the store lists as paid and the server has refused. */
export function listRefusedPurchases(record) {
  return record.purchases.filter((purchase) => purchase.storeState === 'purchased' && isRefused(purchase));
}

/** Adds or updates one purchase. A known receipt keeps its verificationStatus while it is paid. */
export function addStorePurchase(record, storePurchase, nowMs) {
  const knownPurchase = record.purchases.find(({ receipt }) => receipt === storePurchase.receipt);
  const purchase = {
    ...storePurchase,
    verificationStatus: knownPurchase && isPaid(storePurchase) ? knownPurchase.verificationStatus : 'pending',
    provisionalExpiresAt: nowMs + PROVISIONAL_DURATION_MS,
  };
  const { deferredPurchase } = record;
  return {
    ...record,
    purchases: [purchase, ...record.purchases.filter((other) => other !== knownPurchase)],
    deferredPurchase: deferredPurchase?.plan === purchase.plan ? null : deferredPurchase,
  };
}

/**
 * Applies the store's complete list. Of the purchases that it omits, a pending one is kept until
 * provisionalExpiresAt, and an invalid one so that listing it again grants nothing.
 */
export function setStorePurchases(record, storePurchases, nowMs) {
  const listedReceipts = storePurchases.map(({ receipt }) => receipt);
  const listedPlans = storePurchases.map(({ plan }) => plan);
  function shouldKeepUnlisted(purchase) {
    if (listedPlans.includes(purchase.plan)) return false;
    if (purchase.verificationStatus === 'invalid') return true;
    return isUnverified(purchase) && nowMs < purchase.provisionalExpiresAt;
  }

  const purchases = record.purchases
    .filter((purchase) => listedReceipts.includes(purchase.receipt) || shouldKeepUnlisted(purchase))
    .map((purchase) => ({ ...purchase, storeState: 'unlisted' }));
  return storePurchases.reduce(
    (result, storePurchase) => addStorePurchase(result, storePurchase, nowMs),
    { ...record, purchases },
  );
}

export function setDeferredPurchase(record, plan, nowMs) {
  return { ...record, deferredPurchase: { plan, requestedAt: nowMs } };
}

/**
 * Applies a server response. A purchase that it no longer covers becomes pending, and a refused
 * purchase whose plan it grants becomes active. While a purchase is unverified, an inactive
 * response does not replace serverEntitlement.
 */
export function setServerEntitlement(record, entitlement, nowMs) {
  const result = mapVerificationStatuses(record, (purchase) => {
    const { plan, verificationStatus } = purchase;
    if (verificationStatus === 'active' && !coversPlan(entitlement, plan)) return 'pending';
    if (isRefused(purchase) && entitlement.active && entitlement.plan === plan) return 'active';
    return verificationStatus;
  });
  if (!entitlement.active && listUnverifiedPurchases(result).length > 0) return result;
  return { ...result, serverEntitlement: { ...entitlement, receivedAt: nowMs } };
}

/** Applies the response to submitting a purchase. entitlement is null after HTTP 422. */
export function applyVerification(record, { plan, receipt }, entitlement, nowMs) {
  const setStatus = (status) => mapVerificationStatuses(record, (purchase) => (
    purchase.receipt === receipt ? status : purchase.verificationStatus
  ));
  if (!entitlement) return setStatus('invalid');
  const status = coversPlan(entitlement, plan) ? 'active' : 'inactive';
  return setServerEntitlement(setStatus(status), entitlement, nowMs);
}

/**
 * Returns `{ active, plan, expiresAt, isProvisional }` at nowMs.
 * When active is false, plan and expiresAt describe the lapsed plan, if any.
 */
export function resolveEntitlement(record, nowMs) {
  const { plan = null, expiresAt = null } = record.serverEntitlement ?? {};
  let entitlement = {
    active: isCurrent(record.serverEntitlement, nowMs), plan, expiresAt, isProvisional: false,
  };
  for (const purchase of record.purchases) {
    const { provisionalExpiresAt } = purchase;
    const canUnlock = isPaid(purchase) && !isRefused(purchase) && nowMs < provisionalExpiresAt;
    if (canUnlock && !coversPlan(entitlement, purchase.plan)) {
      entitlement = {
        active: true, plan: purchase.plan, expiresAt: provisionalExpiresAt, isProvisional: true,
      };
    }
  }
  return entitlement;
}

/**
 * Returns `{ plan, reason }` of a purchase that grants nothing but can charge the account, or null.
 * No other plan may be sold beside it. reason is 'pendingPayment', 'suspended', 'invalid' or
 * 'deferred'.
 */
export function findBlockingPurchase(record, nowMs) {
  const unpaidPurchase = record.purchases.find((purchase) => !isPaid(purchase));
  if (unpaidPurchase) return { plan: unpaidPurchase.plan, reason: unpaidPurchase.storeState };

  const invalidPurchase = listRefusedPurchases(record)
    .find(({ verificationStatus }) => verificationStatus === 'invalid');
  if (invalidPurchase) return { plan: invalidPurchase.plan, reason: 'invalid' };

  const { deferredPurchase } = record;
  // Math.abs bounds the block when the clock was ahead at requestedAt.
  const isDeferred = deferredPurchase
    && Math.abs(nowMs - deferredPurchase.requestedAt) < DEFERRED_DURATION_MS;
  return isDeferred ? { plan: deferredPurchase.plan, reason: 'deferred' } : null;
}

/** Returns the plans of the subscriptions that the store lists, in any storeState. */
export function listSubscriptionPlans(record) {
  return record.purchases
    .filter(({ plan, storeState }) => plan !== 'lifetime' && storeState !== 'unlisted')
    .map(({ plan }) => plan);
}

/** Returns the plan of a subscription that the store lists beside the active plan, or null. */
export function findRedundantPlan(record, nowMs) {
  const { plan, isProvisional } = resolveEntitlement(record, nowMs);
  const subscriptionPlans = listSubscriptionPlans(record);
  // A replaced subscription stays in the record until the fetch that verifies its replacement.
  const hasOverlap = plan === 'lifetime' || (subscriptionPlans.includes(plan) && !isProvisional);
  return hasOverlap ? subscriptionPlans.find((other) => other !== plan) ?? null : null;
}
