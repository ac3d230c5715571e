import { createFakeBilling } from '../../../../dev/billing.fake.js';
import { createFakeKeyValueStore } from '../../../../dev/phoneServices.fake.js';
import { fakePurchaseVerifier } from '../../../../dev/purchaseVerifier.fake.js';
import { createFakeTokenStore } from '../../../../dev/tokenStore.fake.js';
import { summarizeEntitlement } from '../../../server/lib/entitlement.js';
import { createEntitlementService } from '../../src/services/entitlement/entitlementService.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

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
    /** Answers requests with `fault()` instead, until it is set to null. */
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
    tokenStore: createFakeTokenStore(),
  };
  let stopService = () => {};

  /** Starts the app afresh. `statuses` logs each change of status. */
  async function launchApp() {
    stopService();
    const service = createEntitlementService(services);
    const statuses = [];
    service.subscribe(() => {
      const { status } = service.getState();
      if (status !== statuses.at(-1)) statuses.push(status);
    });
    stopService = service.startService();
    await jest.advanceTimersByTimeAsync(0);
    return { ...service, statuses, getEntitlement: () => service.getState().entitlement };
  }

  async function launchAndPurchase(plan) {
    const app = await launchApp();
    await app.purchasePlan(plan);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  return {
    ...services, server, launchApp, launchAndPurchase,
  };
}
