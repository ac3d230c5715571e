import { HttpError } from '../lib/httpError.js';
import { logWarning } from '../lib/logger.js';
import { linkPurchase, savePurchase } from './purchases.service.js';
import { queryStore } from './stores.service.js';

/** Verifies `receipt` with its store and attaches the purchase to the user. It is idempotent. */
export async function submitReceipt({ pool, purchaseVerifiers }, userId, { store, receipt }) {
  const { rejectionReason, ...purchase } = await queryStore(
    purchaseVerifiers,
    store,
    (verifier) => verifier.verifyReceipt(receipt),
  );
  if (rejectionReason) {
    logWarning('A receipt was rejected', { store, rejectionReason });
    throw new HttpError(422, 'invalidReceipt', `receipt is not a Tinless Pro purchase from store "${store}"`);
  }
  await savePurchase(pool, store, purchase);
  await linkPurchase(pool, userId, store, purchase);
}
