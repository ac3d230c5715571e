import {
  PLANS, defineFormat, encodeDocument, epochMsSchema, parseDocument, purchaseRequestSchema,
} from '@tinless/core';
import * as v from 'valibot';
import { VERDICTS } from './entitlementRecord.js';

const STORAGE_KEY = 'entitlement';

const cacheFormat = defineFormat(v.object({
  record: v.object({
    anonymousUserId: v.nullable(v.string()),
    serverEntitlement: v.nullable(v.object({
      active: v.boolean(),
      plan: v.nullable(v.picklist(PLANS)),
      expiresAt: v.nullable(epochMsSchema),
      receivedAt: epochMsSchema,
    })),
    purchases: v.array(v.object({
      ...purchaseRequestSchema.entries,
      plan: v.picklist(PLANS),
      verdict: v.picklist(VERDICTS),
      provisionalExpiresAt: epochMsSchema,
    })),
  }),
}));

/** Returns the cached entitlement record, or null when it is missing or unreadable. */
export async function loadEntitlementRecord(keyValueStore) {
  const text = await keyValueStore.getItem(STORAGE_KEY).catch(() => null);
  const result = parseDocument(text, cacheFormat);
  return result.kind === 'valid' ? result.value.record : null;
}

/** A failed write is tolerated: the store and the server supply the record again at launch. */
export async function saveEntitlementRecord(keyValueStore, record) {
  const text = encodeDocument({ record }, cacheFormat);
  await keyValueStore.setItem(STORAGE_KEY, text).catch(() => {});
}
