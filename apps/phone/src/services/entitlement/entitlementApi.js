import { credentialsSchema, entitlementSchema } from '@tinless/core';
import pTimeout from 'p-timeout';
import * as v from 'valibot';

const SERVER_TIMEOUT_MS = 8000;
const HTTP_UNAUTHORIZED = 401;
const HTTP_INVALID_RECEIPT = 422;

async function parseResponse(response, schema) {
  if (!response.ok) {
    const error = new Error(`Expected a 2xx status, received ${response.status}`);
    throw Object.assign(error, { status: response.status });
  }
  return v.parse(schema, await response.json());
}

/**
 * Creates the client of the entitlement server. A request resolves to
 * `{ active, plan, expiresAt, anonymousUserId }`. It rejects on failure, after SERVER_TIMEOUT_MS,
 * and when its signal aborts.
 */
export function createEntitlementApi({
  serverUrl, fetch, tokenStore, logError,
}) {
  let credentials = null;

  async function loadCredentials() {
    // An unreadable keychain entry, as after an Android backup restore, counts as missing.
    credentials ??= await tokenStore.getCredentials()
      .catch((error) => logError('entitlement.loadCredentials', error));
    return credentials;
  }

  async function registerUser(signal) {
    const response = await fetch(`${serverUrl}/anon`, { method: 'POST', signal });
    credentials = await parseResponse(response, credentialsSchema);
    // After a failed keychain write, credentials stay in memory until the app exits.
    await tokenStore.setCredentials(credentials)
      .catch((error) => logError('entitlement.saveCredentials', error));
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

  async function requestEntitlement(purchase, signal) {
    const controller = new AbortController();
    const request = sendAuthenticatedRequest(purchase, controller.signal)
      .then((response) => parseResponse(response, entitlementSchema));
    const timeoutOptions = { milliseconds: SERVER_TIMEOUT_MS, signal };
    const { active, plan, expiresAt } = await pTimeout(request, timeoutOptions)
      .finally(() => controller.abort());
    const { anonymousUserId } = credentials;
    return {
      active, plan, expiresAt: expiresAt && Date.parse(expiresAt), anonymousUserId,
    };
  }

  /** Resolves to null when the server rejects the receipt with HTTP 422. */
  async function submitPurchase(purchase, signal) {
    try {
      return await requestEntitlement(purchase, signal);
    } catch (error) {
      if (error.status !== HTTP_INVALID_RECEIPT) throw error;
      logError('entitlement.submitPurchase', error);
      return null;
    }
  }

  return {
    hasCredentials: async () => Boolean(await loadCredentials()),
    fetchEntitlement: (signal) => requestEntitlement(null, signal),
    submitPurchase,
  };
}
