import * as v from 'valibot';
import { PLANS, STORES } from '../constants.js';

/** A StoreKit 2 signed transaction, the larger of the two receipts, has about 6,000 characters. */
export const MAX_RECEIPT_LENGTH = 16000;

/** The response of POST /anon. */
export const credentialsSchema = v.object({
  anonymousUserId: v.pipe(v.string(), v.uuid()),
  token: v.pipe(v.string(), v.nonEmpty()),
});

/** The request body of POST /entitlement. */
export const purchaseRequestSchema = v.object({
  store: v.picklist(STORES),
  receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_RECEIPT_LENGTH)),
});

/** The response of GET and POST /entitlement. plan is null when nothing was ever bought. */
export const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.picklist(PLANS)),
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});
