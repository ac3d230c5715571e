import pTimeout from 'p-timeout';
import {
  addStorePurchase, coversPlan, listRefusedPurchases, setDeferredPurchase, setStorePurchases,
} from './entitlementRecord.js';

const STORE_TIMEOUT_MS = 20000;

/** Includes the App Store's sign-in. After a longer one, the foreground refetch reads the list. */
const RESTORE_TIMEOUT_MS = 30000;

/** Creates the operations that pass the store's results to query, from createEntitlementQuery. */
export function createPurchaseActions({ billing }, query) {
  /**
   * Commits update and starts verification. It waits for the server only when a purchase was
   * refused, because any other unlocks Pro provisionally. Resolves to false when that wait fails.
   */
  async function updateAndVerify(update) {
    await query.updateRecord(update);
    const verification = query.verifyPurchases();
    return listRefusedPurchases(query.getData().record).length === 0 || verification;
  }

  function acceptPurchase(purchase) {
    return updateAndVerify((record, nowMs) => addStorePurchase(record, purchase, nowMs));
  }

  function acceptStoreList(purchases) {
    return updateAndVerify((record, nowMs) => setStorePurchases(record, purchases, nowMs));
  }

  /** Reads the store's list again. Returns whether plan can be sold without a second charge. */
  async function canSellPlan(plan) {
    const wasActive = query.getData().entitlement.active;
    const request = billing.getOwnedPurchases();
    await acceptStoreList(await pTimeout(request, { milliseconds: STORE_TIMEOUT_MS }));
    const { entitlement, blockingPurchase } = query.getData();
    if (wasActive ? coversPlan(entitlement, plan) : entitlement.active) return false;
    // The App Store charges once for a product, however many times it is requested.
    return !blockingPurchase || (blockingPurchase.reason === 'deferred' && blockingPurchase.plan === plan);
  }

  /** Resolves to 'blocked', or to the `kind` of billing.purchase. */
  async function purchasePlan(plan) {
    if (!await canSellPlan(plan)) return 'blocked';
    const { kind, ...purchase } = await billing.purchase(plan);
    if (purchase.receipt) {
      await acceptPurchase(purchase);
    } else if (kind === 'pending') {
      await updateAndVerify((record, nowMs) => setDeferredPurchase(record, plan, nowMs));
    }
    // For a product that it still lists, the store returns the refused receipt and charges nothing.
    return kind === 'purchased' && !coversPlan(query.getData().entitlement, plan) ? 'failed' : kind;
  }

  /** Resolves to 'restored', 'nothingToRestore', 'restoreFailed' or blockingPurchase.reason. */
  async function restorePurchases() {
    const purchases = await pTimeout(billing.restore(), { milliseconds: RESTORE_TIMEOUT_MS });
    if (!await acceptStoreList(purchases)) return 'restoreFailed';
    const { entitlement, blockingPurchase } = query.getData();
    if (blockingPurchase) return blockingPurchase.reason;
    return entitlement.active && purchases.length > 0 ? 'restored' : 'nothingToRestore';
  }

  return { acceptPurchase, purchasePlan, restorePurchases };
}
