import { createStore } from '../createStore.js';
import { createEntitlementApi } from './entitlementApi.js';
import { loadEntitlementRecord, saveEntitlementRecord } from './entitlementCache.js';
import {
  EMPTY_RECORD,
  addStorePurchase,
  applyVerdict,
  getUnverifiedPurchases,
  resolveEntitlement,
  selectNewPurchases,
  setAnonymousUserId,
  setServerEntitlement,
} from './entitlementRecord.js';
import { runWithTimeout } from './runWithTimeout.js';

/** The store's list is on the device, so this only bounds a billing service that hangs. */
const STORE_TIMEOUT_MS = 3000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_REFRESH_DELAY_MS = 60 * 60 * 1000;

const LOADING_STATE = { status: 'loading', entitlement: null, hasInvalidPurchase: false };

/**
 * Decides whether Pro is unlocked, from the cache, the store and the server.
 * Gaining access is published at once. Losing it is published only after both the server and the
 * store have been asked, so that a subscriber never sees the paywall in between.
 */
export function createEntitlementService(services) {
  const { billing, keyValueStore } = services;
  const api = createEntitlementApi(services);
  const { getState, updateState, subscribe } = createStore(LOADING_STATE);
  let record = EMPTY_RECORD;
  let cacheLoad = null;
  let taskQueue = Promise.resolve();
  let refreshTimer = null;
  let retryCount = 0;
  let isStarted = false;

  const isActive = () => resolveEntitlement(record, Date.now()).active;

  /** Runs tasks one at a time, so that an old answer never replaces a newer one. */
  function enqueueTask(task) {
    taskQueue = taskQueue.then(task, task);
    return taskQueue;
  }

  function publishRecord() {
    const entitlement = resolveEntitlement(record, Date.now());
    const nextState = {
      status: entitlement.active ? 'active' : 'inactive',
      entitlement,
      hasInvalidPurchase: record.purchases[0]?.verdict === 'invalid',
    };
    if (JSON.stringify(nextState) !== JSON.stringify(getState())) updateState(nextState);
    return saveEntitlementRecord(keyValueStore, record);
  }

  function addStorePurchases(purchases) {
    for (const purchase of purchases) {
      record = addStorePurchase(record, purchase, Date.now());
    }
  }

  /**
   * Adds the store's on-device list to the record: all of it when nothing else grants access,
   * otherwise only new receipts. Returns false when the store gives no answer.
   */
  async function addOwnedPurchases() {
    const purchases = await runWithTimeout(() => billing.getOwnedPurchases(), STORE_TIMEOUT_MS)
      .catch(() => null);
    if (!purchases) return false;
    addStorePurchases(isActive() ? selectNewPurchases(record, purchases) : purchases);
    return true;
  }

  /** Records the server's verdict on each purchase. Returns false when one gets no verdict. */
  async function submitPurchases(purchases) {
    let hasEveryVerdict = true;
    for (const purchase of purchases) {
      const answer = await api.submitPurchase(purchase);
      if (answer.kind === 'unavailable') hasEveryVerdict = false;
      else record = applyVerdict(record, purchase.receipt, answer, Date.now());
    }
    return hasEveryVerdict;
  }

  async function synchronizeRecord() {
    const answer = await api.fetchEntitlement();
    const isServerAvailable = answer.kind === 'answered';
    if (isServerAvailable) {
      record = setAnonymousUserId(record, answer.anonymousUserId);
      record = setServerEntitlement(record, answer.entitlement, Date.now());
    }
    await addOwnedPurchases();
    if (isServerAvailable) await submitPurchases(getUnverifiedPurchases(record));
    await publishRecord();
  }

  /** The next refresh is the next retry of an unverified purchase, or else the plan's expiry. */
  function getRefreshDelayMs() {
    if (retryCount > 0) return FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1);
    const remainingMs = (getState().entitlement.expiresAt ?? 0) - Date.now();
    return remainingMs > 0 ? remainingMs : Infinity;
  }

  /** Asks the server and the store again in the background, then schedules the next refresh. */
  function refreshEntitlement() {
    enqueueTask(async () => {
      if (!isStarted) return;
      await synchronizeRecord();
      retryCount = getUnverifiedPurchases(record).length > 0 ? retryCount + 1 : 0;
      clearTimeout(refreshTimer);
      if (isStarted) {
        const delayMs = Math.min(getRefreshDelayMs(), MAX_REFRESH_DELAY_MS);
        refreshTimer = setTimeout(refreshEntitlement, delayMs);
      }
    });
  }

  /**
   * Publishes what the phone can tell without the network. The status stays 'loading' only when
   * the server alone can tell: the keychain outlived the cache, as after a reinstall on iOS, or
   * the cached plan is past its expiry and the store gives no answer.
   */
  async function publishLocalDecision() {
    const hasCache = await cacheLoad;
    const hasStoreAnswered = isActive() || await addOwnedPurchases();
    if (!isActive()) {
      const needsServer = hasCache
        ? record.serverEntitlement?.active && !hasStoreAnswered
        : await api.hasCredentials();
      if (needsServer) return;
    }
    await publishRecord();
  }

  async function acceptPurchases(purchases) {
    await cacheLoad;
    addStorePurchases(purchases);
    await publishRecord();
    refreshEntitlement();
  }

  /** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
  async function purchasePlan(plan) {
    const result = await billing.purchase(plan).catch(() => ({ kind: 'failed' }));
    if (result.kind === 'purchased') await acceptPurchases([result]);
    return result.kind;
  }

  /** Resolves to 'restored', 'nothingToRestore' or 'restoreFailed'. */
  async function restorePurchases() {
    const purchases = await billing.restore().catch(() => null);
    if (!purchases) return 'restoreFailed';
    if (purchases.length === 0) return 'nothingToRestore';
    await acceptPurchases(purchases);
    if (isActive()) return 'restored';

    // The server refused these receipts before, so only a new verdict unlocks them.
    const hasEveryVerdict = await enqueueTask(() => submitPurchases(purchases));
    await publishRecord();
    if (isActive()) return 'restored';
    return hasEveryVerdict ? 'nothingToRestore' : 'restoreFailed';
  }

  /** Loads the cache, listens to the store and starts refreshing. Returns the stop function. */
  function startService() {
    isStarted = true;
    cacheLoad ??= loadEntitlementRecord(keyValueStore).then((cachedRecord) => {
      record = cachedRecord ?? EMPTY_RECORD;
      return cachedRecord !== null;
    });
    enqueueTask(publishLocalDecision);
    refreshEntitlement();
    const unsubscribe = billing.onEntitlementChange((purchase) => acceptPurchases([purchase]));
    return () => {
      isStarted = false;
      clearTimeout(refreshTimer);
      unsubscribe();
    };
  }

  return {
    startService, refreshEntitlement, purchasePlan, restorePurchases, getState, subscribe,
  };
}
