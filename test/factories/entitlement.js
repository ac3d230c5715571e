import { saveEntitlementRecord } from '../../apps/phone/src/services/entitlement/entitlementCache.js';
import {
  EMPTY_RECORD, setServerEntitlement,
} from '../../apps/phone/src/services/entitlement/entitlementRecord.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Caches a server response received one day ago: by default, an active yearly plan. */
export function cacheEntitlement(keyValueStore, overrides = {}) {
  const entitlement = {
    active: true, plan: 'yearly', expiresAt: Date.now() + 280 * DAY_MS, anonymousUserId: null, ...overrides,
  };
  const record = setServerEntitlement(EMPTY_RECORD, entitlement, Date.now() - DAY_MS);
  return saveEntitlementRecord({ keyValueStore }, record);
}
