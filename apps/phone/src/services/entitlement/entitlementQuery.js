import pTimeout from 'p-timeout';
import { createEntitlementApi } from './entitlementApi.js';
import { loadEntitlementRecord, saveEntitlementRecord } from './entitlementCache.js';
import {
  applyVerification,
  findBlockingPurchase,
  findRedundantPlan,
  listRefusedPurchases,
  listSubscriptionPlans,
  listUnverifiedPurchases,
  resolveEntitlement,
  setServerEntitlement,
  setStorePurchases,
} from './entitlementRecord.js';

const QUERY_KEY = ['entitlement'];

/** The store's list is on the device, so this bounds only an unresponsive billing service. */
const STORE_LIST_TIMEOUT_MS = 5000;
const MAX_RETRY_COUNT = 5;
const MAX_REFETCH_INTERVAL_MS = 60 * 60 * 1000;
const RESUBMIT_INTERVAL_MS = 24 * 60 * 60 * 1000;

function isActive(record) {
  return resolveEntitlement(record, Date.now()).active;
}

function createQueryData(record) {
  return {
    record,
    entitlement: resolveEntitlement(record, Date.now()),
    blockingPurchase: findBlockingPurchase(record, Date.now()),
    redundantPlan: findRedundantPlan(record, Date.now()),
    hasSubscription: listSubscriptionPlans(record).length > 0,
  };
}

function getRefetchIntervalMs({ state }) {
  const remainingMs = (state.data?.entitlement.expiresAt ?? 0) - Date.now();
  return Math.min(remainingMs > 0 ? remainingMs : Infinity, MAX_REFETCH_INTERVAL_MS);
}

/**
 * Creates the query that derives Pro from the cache, the store's list and the server. `options`
 * is for useQuery, and its data is the result of createQueryData.
 */
export function createEntitlementQuery(services, queryClient) {
  const { billing, logError } = services;
  const api = createEntitlementApi(services);
  const cacheLoad = loadEntitlementRecord(services);
  // Kept in memory only, so that refused purchases are also resubmitted at each launch.
  let resubmitAt = 0;

  const getData = () => queryClient.getQueryData(QUERY_KEY);

  function commitRecord(record) {
    queryClient.setQueryData(QUERY_KEY, createQueryData(record));
    return saveEntitlementRecord(services, record);
  }

  async function applyStoreList(record) {
    try {
      const request = billing.getOwnedPurchases();
      const purchases = await pTimeout(request, { milliseconds: STORE_LIST_TIMEOUT_MS });
      return setStorePurchases(record, purchases, Date.now());
    } catch (error) {
      logError('entitlement.getOwnedPurchases', error);
      return record;
    }
  }

  /** True when the cached plan may have renewed, or the keychain has outlived the cache. */
  async function canServerGrant({ serverEntitlement }) {
    return serverEntitlement ? serverEntitlement.active : api.hasCredentials();
  }

  /** Commits an active record after each source, and an inactive one only when none remains. */
  async function refreshEntitlement({ signal }) {
    const cachedRecord = await cacheLoad;
    let record = getData()?.record ?? cachedRecord;
    const commitProgress = () => !signal.aborted && commitRecord(record);
    if (isActive(record)) commitProgress();

    record = await applyStoreList(record);
    if (isActive(record) || !await canServerGrant(record)) commitProgress();

    try {
      const shouldResubmit = Date.now() >= resubmitAt;
      record = setServerEntitlement(record, await api.fetchEntitlement(signal), Date.now());
      const refusedPurchases = shouldResubmit ? listRefusedPurchases(record) : [];
      const errors = [];
      for (const purchase of [...listUnverifiedPurchases(record), ...refusedPurchases]) {
        try {
          const entitlement = await api.submitPurchase(purchase, signal);
          record = applyVerification(record, purchase, entitlement, Date.now());
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0) throw errors[0];
      if (shouldResubmit && !signal.aborted) resubmitAt = Date.now() + RESUBMIT_INTERVAL_MS;
      return createQueryData(record);
    } finally {
      commitProgress();
    }
  }

  /** Commits `update(record, nowMs)`, and cancels a running fetch that would overwrite it. */
  async function updateRecord(update) {
    const cachedRecord = await cacheLoad;
    queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await commitRecord(update(getData()?.record ?? cachedRecord, Date.now()));
  }

  /** Refetches, resubmitting refused purchases. Resolves to whether the fetch succeeded. */
  async function verifyPurchases() {
    resubmitAt = 0;
    await queryClient.refetchQueries({ queryKey: QUERY_KEY });
    return queryClient.getQueryState(QUERY_KEY).status === 'success';
  }

  const options = {
    queryKey: QUERY_KEY,
    queryFn: refreshEntitlement,
    refetchInterval: getRefetchIntervalMs,
    retry: (failureCount) => (
      failureCount < MAX_RETRY_COUNT && getData().entitlement.isProvisional
    ),
  };

  return {
    options, getData, updateRecord, verifyPurchases,
  };
}
