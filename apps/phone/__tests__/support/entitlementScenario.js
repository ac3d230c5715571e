import { createFakeBilling } from '../../../../dev/billing.fake.js';
import { createFakeKeyValueStore } from '../../../../dev/phoneServices.fake.js';
import { fakePurchaseVerifier } from '../../../../dev/purchaseVerifier.fake.js';
import { createFakeTokenStore } from '../../../../dev/tokenStore.fake.js';
import { startEntitlementApp } from '../../../../test/factories/entitlementApp.js';
import { summarizeEntitlement } from '../../../server/lib/entitlement.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const neverSettle = () => new Promise(() => {});
export const failToConnect = () => Promise.reject(new TypeError('Network request failed'));

export function createResponse(status, body = {}) {
  return { status, ok: status < 300, json: async () => body };
}

/** An in-memory entitlement server behind `fetch`, which works under fake timers. */
function createFakeServer() {
  const purchasesByToken = new Map();
  const faultByMethod = {};

  async function sendRequest(url, { method = 'GET', headers, body }) {
    if (faultByMethod[method]) return faultByMethod[method]();
    if (url.endsWith('/anon')) {
      const token = crypto.randomUUID();
      purchasesByToken.set(token, new Map());
      return createResponse(201, { anonymousUserId: crypto.randomUUID(), token });
    }
    const purchases = purchasesByToken.get(headers.Authorization.replace('Bearer ', ''));
    if (!purchases) return createResponse(401);
    if (method === 'POST') {
      const purchase = await fakePurchaseVerifier.verifyReceipt(JSON.parse(body).receipt);
      purchases.set(purchase.storePurchaseId, purchase);
    }
    return createResponse(200, summarizeEntitlement([...purchases.values()], Date.now()));
  }

  return {
    fetch: jest.fn(sendRequest),
    /** Responds to each of methods with `fault()`, until fault is set to null. */
    setFault(fault, methods = ['GET', 'POST']) {
      methods.forEach((method) => { faultByMethod[method] = fault; });
    },
    deleteUsers: () => purchasesByToken.clear(),
  };
}

/** A phone's services and its server. It needs Jest's fake timers. */
export function createEntitlementScenario() {
  const server = createFakeServer();
  const services = {
    serverUrl: 'http://server.invalid',
    fetch: server.fetch,
    billing: createFakeBilling(),
    keyValueStore: createFakeKeyValueStore(),
    logError: jest.fn(),
    tokenStore: createFakeTokenStore(),
  };
  let app = null;

  /** Restarts the app. Returns the result of startEntitlementApp. */
  async function launchApp() {
    app?.stopApp();
    app = startEntitlementApp(services);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  async function launchAndPurchase(plan) {
    await launchApp();
    await app.purchasePlan(plan);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  return {
    ...services,
    server,
    launchApp,
    launchAndPurchase,
    stopApp: () => app?.stopApp(),
    listSubmittedBodies: () => server.fetch.mock.calls
      .flatMap(([, { body }]) => (body ? JSON.parse(body) : [])),
  };
}
