import pTimeout from 'p-timeout';
import { HttpError } from '../lib/httpError.js';
import { logError } from '../lib/logger.js';

/** Leaves time to respond within the phone's 8 s timeout. */
const STORE_TIMEOUT_MS = 5000;

/**
 * Returns the result of `operation(verifier)` for `store`. Throws a 503 HttpError when the store
 * has no verifier, fails, or exceeds STORE_TIMEOUT_MS.
 */
export async function queryStore(purchaseVerifiers, store, operation) {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw new HttpError(503, 'storeNotConfigured', `The server has no credentials for store "${store}"`);
  }
  try {
    return await pTimeout(operation(verifier), { milliseconds: STORE_TIMEOUT_MS });
  } catch (error) {
    logError(`The request to store "${store}" failed`, error);
    throw new HttpError(503, 'storeUnavailable', `The request to store "${store}" failed; retry later`);
  }
}
