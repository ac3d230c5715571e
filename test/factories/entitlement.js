import { saveEntitlementRecord } from '../../apps/phone/src/services/entitlement/entitlementCache.js';
import {
  EMPTY_RECORD, setServerEntitlement,
} from '../../apps/phone/src/services/entitlement/entitlementRecord.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Stores what the phone caches from a server answer of yesterday: by default, a yearly plan. */
export function cacheEntitlement(keyValueStore, overrides = {}) {
  const entitlement = {
    active: true, plan: 'yearly', expiresAt: Date.now() + 280 * DAY_MS, ...overrides,
  };
  const record = setServerEntitlement(EMPTY_RECORD, entitlement, Date.now() - DAY_MS);
  return saveEntitlementRecord(keyValueStore, record);
}
