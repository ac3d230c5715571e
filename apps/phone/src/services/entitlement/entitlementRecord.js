/**
 * What the phone knows about Pro, as an immutable record:
 * - `serverEntitlement`: the server's last answer and the time it was received.
 * - `purchases`: the store's latest receipt for each plan, with the server's verdict on it.
 */

/** How long a purchase unlocks Pro on the store's word alone. */
const PROVISIONAL_DURATION_MS = 3 * 24 * 60 * 60 * 1000;

/** How long an answer of "active" holds on a phone whose clock is already past its expiresAt. */
const CLOCK_SKEW_ALLOWANCE_MS = 5 * 60 * 1000;

export const VERDICTS = ['awaited', 'active', 'inactive', 'invalid'];
export const EMPTY_RECORD = { anonymousUserId: null, serverEntitlement: null, purchases: [] };

function isRefused(purchase) {
  return purchase.verdict === 'inactive' || purchase.verdict === 'invalid';
}

function isCurrent(serverEntitlement, nowMs) {
  if (!serverEntitlement?.active) return false;
  const { expiresAt, receivedAt } = serverEntitlement;
  return expiresAt === null || nowMs < Math.max(expiresAt, receivedAt + CLOCK_SKEW_ALLOWANCE_MS);
}

function setVerdict(record, receipt, verdict) {
  const purchases = record.purchases.map((purchase) => (
    purchase.receipt === receipt ? { ...purchase, verdict } : purchase
  ));
  return { ...record, purchases };
}

export function getUnverifiedPurchases(record) {
  return record.purchases.filter(({ verdict }) => verdict === 'awaited');
}

export function selectNewPurchases(record, storePurchases) {
  const knownReceipts = record.purchases.map(({ receipt }) => receipt);
  return storePurchases.filter(({ receipt }) => !knownReceipts.includes(receipt));
}

/** Adds a purchase that the store confirms, unless the server has refused that same receipt. */
export function addStorePurchase(record, { plan, store, receipt }, nowMs) {
  if (record.purchases.some((purchase) => purchase.receipt === receipt && isRefused(purchase))) {
    return record;
  }
  const otherPurchases = record.purchases.filter((purchase) => purchase.plan !== plan);
  const addedPurchase = {
    plan, store, receipt, verdict: 'awaited', provisionalExpiresAt: nowMs + PROVISIONAL_DURATION_MS,
  };
  return { ...record, purchases: [addedPurchase, ...otherPurchases] };
}

/** A new anonymousUserId owns nothing on the server, so accepted purchases are sent again. */
export function setAnonymousUserId(record, anonymousUserId) {
  if (record.anonymousUserId === anonymousUserId) return record;
  const purchases = record.purchases.map((purchase) => (
    purchase.verdict === 'active' ? { ...purchase, verdict: 'awaited' } : purchase
  ));
  return { ...record, anonymousUserId, purchases };
}

/** Stores the server's answer. "Inactive" is ignored while a purchase awaits its verdict. */
export function setServerEntitlement(record, entitlement, nowMs) {
  if (!entitlement.active && getUnverifiedPurchases(record).length > 0) return record;
  return { ...record, serverEntitlement: { ...entitlement, receivedAt: nowMs } };
}

/** Stores the server's answer to `receipt`. An answer without an entitlement means "invalid". */
export function applyVerdict(record, receipt, { entitlement }, nowMs) {
  if (!entitlement) return setVerdict(record, receipt, 'invalid');
  const verdict = entitlement.active ? 'active' : 'inactive';
  return setServerEntitlement(setVerdict(record, receipt, verdict), entitlement, nowMs);
}

/**
 * Returns `{ active, plan, expiresAt, isProvisional }` at nowMs.
 * When inactive, plan and expiresAt describe the plan that lapsed, if any.
 */
export function resolveEntitlement(record, nowMs) {
  const active = isCurrent(record.serverEntitlement, nowMs);
  const { plan = null, expiresAt = null } = record.serverEntitlement ?? {};
  const provisionalPurchase = getUnverifiedPurchases(record).find((purchase) => {
    const isUpgrade = !active || (purchase.plan === 'lifetime' && plan !== 'lifetime');
    return isUpgrade && nowMs < purchase.provisionalExpiresAt;
  });
  if (provisionalPurchase) {
    return {
      active: true,
      plan: provisionalPurchase.plan,
      expiresAt: provisionalPurchase.provisionalExpiresAt,
      isProvisional: true,
    };
  }
  return {
    active, plan, expiresAt, isProvisional: false,
  };
}
