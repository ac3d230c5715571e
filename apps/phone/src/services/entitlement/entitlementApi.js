import { credentialsSchema, entitlementSchema } from '@tinless/core';
import * as v from 'valibot';
import { runWithTimeout } from './runWithTimeout.js';

const SERVER_TIMEOUT_MS = 8000;
const HTTP_UNAUTHORIZED = 401;
const HTTP_INVALID_RECEIPT = 422;

async function parseResponse(response, schema) {
  if (!response.ok) {
    throw new Error(`Expected a 2xx status, received ${response.status}`);
  }
  return v.parse(schema, await response.json());
}

/**
 * Creates the client of the entitlement server. Its requests never reject: they resolve to
 * `{ kind: 'answered', anonymousUserId, entitlement }`, `{ kind: 'invalid' }` for a receipt that
 * the store disowns, or `{ kind: 'unavailable' }` after a timeout or any other failure.
 */
export function createEntitlementApi({ serverUrl, fetch, tokenStore }) {
  let credentials = null;

  async function loadCredentials() {
    // An unreadable keychain entry, as after an Android backup restore, counts as missing.
    credentials ??= await tokenStore.getCredentials().catch(() => null);
    return credentials;
  }

  async function registerUser(signal) {
    const response = await fetch(`${serverUrl}/anon`, { method: 'POST', signal });
    credentials = await parseResponse(response, credentialsSchema);
    // When the keychain refuses the write, the credentials still serve until the app exits.
    await tokenStore.setCredentials(credentials).catch(() => {});
  }

  function sendRequest(purchase, signal) {
    const headers = { Authorization: `Bearer ${credentials.token}` };
    const options = purchase && {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify({ store: purchase.store, receipt: purchase.receipt }),
    };
    return fetch(`${serverUrl}/entitlement`, { headers, signal, ...options });
  }

  async function sendAuthenticatedRequest(purchase, signal) {
    if (await loadCredentials()) {
      const response = await sendRequest(purchase, signal);
      if (response.status !== HTTP_UNAUTHORIZED) return response;
    }
    await registerUser(signal);
    return sendRequest(purchase, signal);
  }

  function requestEntitlement(purchase) {
    return runWithTimeout(async (signal) => {
      const response = await sendAuthenticatedRequest(purchase, signal);
      if (response.status === HTTP_INVALID_RECEIPT) return { kind: 'invalid' };
      const { active, plan, expiresAt } = await parseResponse(response, entitlementSchema);
      return {
        kind: 'answered',
        anonymousUserId: credentials.anonymousUserId,
        entitlement: { active, plan, expiresAt: expiresAt && Date.parse(expiresAt) },
      };
    }, SERVER_TIMEOUT_MS).catch(() => ({ kind: 'unavailable' }));
  }

  return {
    hasCredentials: async () => Boolean(await loadCredentials()),
    fetchEntitlement: () => requestEntitlement(null),
    submitPurchase: requestEntitlement,
  };
}
