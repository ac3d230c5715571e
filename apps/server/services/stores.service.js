import { HttpError } from '../lib/httpError.js';
import { logError } from '../lib/logger.js';

/** Leaves time to answer within the phone's 8 s timeout. */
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
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const error = Object.assign(new Error('The store timed out'), { code: 'ETIMEDOUT' });
    timer = setTimeout(reject, STORE_TIMEOUT_MS, error);
  });
  try {
    return await Promise.race([operation(verifier), timeout]);
  } catch (error) {
    logError(`Store "${store}" gave no answer`, error);
    throw new HttpError(503, 'storeUnavailable', `Store "${store}" gave no answer; retry later`);
  } finally {
    clearTimeout(timer);
  }
}
