/** The time until the store is queried again about a renewal that is still in progress. */
const RENEWAL_EXTENSION_MS = 60 * 60 * 1000;

/**
 * Returns the expiresAt of a subscription that the store reports as renewing at fetchedAt. Its own
 * expiresAt can be past: in Google's silent grace period it stays ACTIVE for at least 24 hours.
 */
export function extendPastExpiry(expiresAt, fetchedAt) {
  return expiresAt > fetchedAt ? expiresAt : fetchedAt + RENEWAL_EXTENSION_MS;
}
