import { createEntitlementApi } from './entitlementApi.js';
import { loadEntitlementRecord, saveEntitlementRecord } from './entitlementCache.js';
import {
  EMPTY_RECORD,
  addStorePurchase,
  getUnverifiedPurchases,
  removeRefusedPurchases,
  resolveEntitlement,
  setAnonymousUserId,
  setServerEntitlement,
  setVerdict,
} from './entitlementRecord.js';
import { runWithTimeout } from './runWithTimeout.js';

/** The store's list is on the device, so this only bounds a billing service that hangs. */
const OWNED_PURCHASES_TIMEOUT_MS = 3000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_REFRESH_DELAY_MS = 60 * 60 * 1000;

const LOADING_SNAPSHOT = { status: 'loading', entitlement: null, hasInvalidPurchase: false };

function getVerdict(answer) {
  if (answer.kind === 'invalid') return 'invalid';
  return answer.entitlement.active ? 'active' : 'inactive';
}

/**
 * Decides whether Pro is unlocked, from the cache, the store and the server.
 * Gaining access is published at once. Losing it is published only after both the server and the
 * store have been asked, so that a subscriber never sees the paywall in between.
 */
export function createEntitlementService(services) {
  const { billing, keyValueStore } = services;
  const api = createEntitlementApi(services);
  const listeners = new Set();
  let record = EMPTY_RECORD;
  let snapshot = LOADING_SNAPSHOT;
  let cacheLoad = null;
  let refreshQueue = Promise.resolve();
  let refreshTimer = null;
  let retryCount = 0;
  let isStarted = false;

  const isActive = () => resolveEntitlement(record, Date.now()).active;

  function publishRecord() {
    const entitlement = resolveEntitlement(record, Date.now());
    const nextSnapshot = {
      status: entitlement.active ? 'active' : 'inactive',
      entitlement,
      hasInvalidPurchase: record.purchases[0]?.verdict === 'invalid',
    };
    if (JSON.stringify(nextSnapshot) !== JSON.stringify(snapshot)) {
      snapshot = nextSnapshot;
      listeners.forEach((listener) => listener());
    }
    return saveEntitlementRecord(keyValueStore, record);
  }

  function addStorePurchases(purchases) {
    for (const purchase of purchases) {
      record = addStorePurchase(record, purchase, Date.now());
    }
  }

  /** Adds the store's on-device list to the record. Returns false when the store gave no answer. */
  async function addOwnedPurchases() {
    try {
      addStorePurchases(
        await runWithTimeout(() => billing.getOwnedPurchases(), OWNED_PURCHASES_TIMEOUT_MS),
      );
      return true;
    } catch {
      return false;
    }
  }

  async function submitUnverifiedPurchases() {
    for (const purchase of getUnverifiedPurchases(record)) {
      const answer = await api.submitPurchase(purchase);
      if (answer.kind !== 'unavailable') {
        record = setVerdict(record, purchase.receipt, getVerdict(answer));
      }
      if (answer.kind === 'answered') {
        record = setServerEntitlement(record, answer.entitlement, Date.now());
      }
    }
  }

  async function synchronizeRecord() {
    const answer = await api.fetchEntitlement();
    const isServerAvailable = answer.kind === 'answered';
    if (isServerAvailable) {
      record = setAnonymousUserId(record, answer.anonymousUserId);
      record = setServerEntitlement(record, answer.entitlement, Date.now());
    }
    if (!isActive()) await addOwnedPurchases();
    if (isServerAvailable) await submitUnverifiedPurchases();
    await publishRecord();
  }

  /** The next refresh is the next retry of an unverified purchase, or else the plan's expiry. */
  function getRefreshDelayMs() {
    if (retryCount > 0) return FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1);
    const remainingMs = (snapshot.entitlement.expiresAt ?? 0) - Date.now();
    return remainingMs > 0 ? remainingMs : Infinity;
  }

  /** Asks the server and the store again. Refreshes run one at a time and never reject. */
  function refreshEntitlement() {
    refreshQueue = refreshQueue.then(async () => {
      if (!isStarted) return;
      await synchronizeRecord();
      retryCount = getUnverifiedPurchases(record).length > 0 ? retryCount + 1 : 0;
      clearTimeout(refreshTimer);
      if (isStarted) {
        const delayMs = Math.min(getRefreshDelayMs(), MAX_REFRESH_DELAY_MS);
        refreshTimer = setTimeout(refreshEntitlement, delayMs);
      }
    });
    return refreshQueue;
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
  }

  async function acceptPurchase(purchase) {
    await acceptPurchases([purchase]);
    refreshEntitlement();
  }

  /** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
  async function purchasePlan(plan) {
    const result = await billing.purchase(plan).catch(() => ({ kind: 'failed' }));
    if (result.kind === 'purchased') await acceptPurchase(result);
    return result.kind;
  }

  /** Resolves to 'restored', 'nothingToRestore' or 'restoreFailed'. */
  async function restorePurchases() {
    const purchases = await billing.restore().catch(() => null);
    if (!purchases) return 'restoreFailed';
    await acceptPurchases(purchases);
    if (isActive()) {
      refreshEntitlement();
    } else if (purchases.length > 0) {
      // The server refused these receipts before: they unlock only after it is asked again.
      record = removeRefusedPurchases(record);
      addStorePurchases(purchases);
      await refreshEntitlement();
    }
    return purchases.length > 0 && isActive() ? 'restored' : 'nothingToRestore';
  }

  /** Loads the cache, listens to the store and starts refreshing. Returns the stop function. */
  function startService() {
    isStarted = true;
    cacheLoad ??= loadEntitlementRecord(keyValueStore).then((cachedRecord) => {
      record = cachedRecord ?? EMPTY_RECORD;
      return cachedRecord !== null;
    });
    refreshQueue = refreshQueue.then(publishLocalDecision);
    refreshEntitlement();
    const unsubscribeFromStore = billing.onEntitlementChange(acceptPurchase);
    return () => {
      isStarted = false;
      clearTimeout(refreshTimer);
      unsubscribeFromStore();
    };
  }

  return {
    startService,
    refreshEntitlement,
    purchasePlan,
    restorePurchases,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
