import { isPurchaseActive } from '../lib/entitlement.js';
import { claimRefresh, savePurchase } from './purchases.service.js';
import { queryStore } from './stores.service.js';

const MAX_STATE_AGE_MS = 24 * 60 * 60 * 1000;

/** Protects the stores' API quotas from a lapsed purchase and during an outage. */
const MIN_REFRESH_INTERVAL_MS = 5 * 60 * 1000;

function isRefreshDue(purchase, nowMs) {
  if (purchase.isFinal) return false;
  const isStale = nowMs - purchase.fetchedAt >= MAX_STATE_AGE_MS;
  return (isStale || !isPurchaseActive(purchase, nowMs))
    && nowMs - purchase.requestedAt >= MIN_REFRESH_INTERVAL_MS;
}

async function refreshPurchase({ pool, purchaseVerifiers }, purchase) {
  if (!await claimRefresh(pool, purchase.id, MIN_REFRESH_INTERVAL_MS)) return;
  // queryStore logs a failure, and the stored state then stays in effect.
  const refreshedPurchase = await queryStore(
    purchaseVerifiers,
    purchase.store,
    (verifier) => verifier.refreshPurchase(purchase),
  ).catch(() => null);
  if (refreshedPurchase) await savePurchase(pool, purchase.store, refreshedPurchase);
}

/**
 * Queries the store for each purchase that is inactive or MAX_STATE_AGE_MS old, and saves it.
 * Returns the number of purchases that were due.
 */
export async function refreshDuePurchases(dependencies, purchases) {
  const duePurchases = purchases.filter((purchase) => isRefreshDue(purchase, Date.now()));
  await Promise.all(duePurchases.map((purchase) => refreshPurchase(dependencies, purchase)));
  return duePurchases.length;
}
