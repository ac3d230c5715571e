import {
  PLANS, defineFormat, encodeDocument, epochMsSchema, parseDocument, purchaseRequestSchema,
} from '@tinless/core';
import * as v from 'valibot';
import { EMPTY_RECORD, STORE_STATES, VERIFICATION_STATUSES } from './entitlementRecord.js';

const STORAGE_KEY = 'entitlement';

const planSchema = v.picklist(PLANS);

const recordSchema = v.object({
  serverEntitlement: v.nullable(v.object({
    active: v.boolean(),
    plan: v.nullable(planSchema),
    expiresAt: v.nullable(epochMsSchema),
    anonymousUserId: v.nullable(v.string()),
    receivedAt: epochMsSchema,
  })),
  purchases: v.array(v.object({
    ...purchaseRequestSchema.entries,
    plan: planSchema,
    storeState: v.picklist(STORE_STATES),
    verificationStatus: v.picklist(VERIFICATION_STATUSES),
    provisionalExpiresAt: epochMsSchema,
  })),
  deferredPurchase: v.nullable(v.object({ plan: planSchema, requestedAt: epochMsSchema })),
});

function upgradeCacheToVersion2({ record: { anonymousUserId, serverEntitlement, purchases } }) {
  function getVerificationStatus({ plan, verdict }) {
    if (verdict === 'awaited') return 'pending';
    // Version 1 kept a refusal after the server had granted the plan again.
    return serverEntitlement?.active && serverEntitlement.plan === plan ? 'active' : verdict;
  }

  return {
    record: {
      serverEntitlement: serverEntitlement && { ...serverEntitlement, anonymousUserId },
      purchases: purchases.map((purchase) => (
        { ...purchase, storeState: 'unlisted', verificationStatus: getVerificationStatus(purchase) }
      )),
      deferredPurchase: null,
    },
  };
}

const cacheFormat = defineFormat(v.object({ record: recordSchema }), [upgradeCacheToVersion2]);

/** Returns the cached record, or EMPTY_RECORD when it is missing or unreadable. */
export async function loadEntitlementRecord({ keyValueStore, logError }) {
  try {
    const text = await keyValueStore.getItem(STORAGE_KEY);
    if (text === null) return EMPTY_RECORD;
    const { kind, value, reason } = parseDocument(text, cacheFormat);
    if (kind !== 'valid') throw new Error(`Cannot parse the entitlement cache: ${reason ?? kind}`);
    return value.record;
  } catch (error) {
    logError('entitlement.loadRecord', error);
    return EMPTY_RECORD;
  }
}

/** Never rejects: the store and the server supply the record again at the next launch. */
export async function saveEntitlementRecord({ keyValueStore, logError }, record) {
  const { serverEntitlement, purchases, deferredPurchase } = record;
  // An empty record can result from a failed read, and must not replace the stored one.
  if (!serverEntitlement && purchases.length === 0 && !deferredPurchase) return;
  await keyValueStore.setItem(STORAGE_KEY, encodeDocument({ record }, cacheFormat))
    .catch((error) => logError('entitlement.saveRecord', error));
}
