import { once } from 'node:events';
import express from 'express';
import { NativeModules } from 'react-native';
import { onTestFinished, vi } from 'vitest';
import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { createFakeTokenStore } from '../../../../../dev/tokenStore.fake.js';
import { startEntitlementApp } from '../../../../../test/factories/entitlementApp.js';
import { createBilling } from '../../../../phone/src/native/billing.js';
import { createPurchaseVerifiers } from '../../../lib/verifiers/index.js';
import {
  DAY_MS, captureErrorLog, createTestApp, writeTemporaryFile,
} from '../../support/testApp.js';
import { redirectHttps } from './redirectHttps.js';

vi.mock('react-native', () => ({
  NativeModules: { TinlessBilling: {} },
  NativeEventEmitter: function NativeEventEmitter() {
    this.addListener = () => ({ remove() {} });
  },
}));

const DAY_COUNT_BY_PRODUCT_ID = { 'tinless.pro.monthly': 30, 'tinless.pro.yearly': 365 };

/** Moves Date forward by durationMs. It keeps running, so that successive fetchedAt values rise. */
export function skipTime(durationMs) {
  const nowMs = Date.now() + durationMs;
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 1 });
  vi.setSystemTime(nowMs);
  onTestFinished(() => vi.useRealTimers());
}

function createNativeModule(store, conditions) {
  return {
    getOffers: async (products) => products.map(({ productId }) => ({ productId })),
    getTransactions: async () => conditions.staleTransactions ?? store.listTransactions(),
    finishTransaction: async (transactionId) => store.finishTransaction(transactionId),
    syncTransactions: async () => {},
    async purchaseOffer(request) {
      const transaction = store.addPurchase({
        ...request,
        state: conditions.initialState,
        isSandbox: conditions.isSandbox,
        expiresAt: Date.now() + (DAY_COUNT_BY_PRODUCT_ID[request.productId] ?? 0) * DAY_MS,
      });
      return { outcome: 'completed', transactions: [transaction] };
    },
  };
}

/**
 * Connects the phone's entitlement code and Billing adapter, the server, PostgreSQL and the store's
 * real client library to store, a stand-in. A test can change these `conditions` at any time:
 * - initialState and isSandbox: the fields of the next purchase.
 * - isServerReachable.
 * - staleTransactions: replaces the on-device list when it is not null.
 * - apiFaults: Express handlers, each of which handles one request to the store's API.
 */
export async function startSystem(store, initialConditions) {
  const conditions = {
    initialState: 'ACTIVE', isSandbox: false, isServerReachable: true, staleTransactions: null, apiFaults: [], ...initialConditions,
  };
  const readServerLog = captureErrorLog();
  const apiRequestPaths = [];
  await redirectHttps(express().use((request, response, next) => {
    apiRequestPaths.push(request.path);
    (conditions.apiFaults.shift() ?? store.api)(request, response, next);
  }));

  const serverApp = createTestApp();
  function configureServer(trustedCertificate) {
    const configuration = store.createConfiguration(writeTemporaryFile, trustedCertificate);
    serverApp.locals.purchaseVerifiers = createPurchaseVerifiers(configuration);
  }
  configureServer();
  const server = serverApp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  Object.assign(NativeModules.TinlessBilling, createNativeModule(store, conditions));
  const logError = vi.fn();
  const services = {
    billing: createBilling(logError),
    fetch: (url, options) => (
      conditions.isServerReachable ? fetch(url, options) : Promise.reject(new TypeError('Network request failed'))
    ),
    keyValueStore: createFakeKeyValueStore(),
    logError,
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    tokenStore: createFakeTokenStore(),
  };
  let app = null;
  onTestFinished(() => app?.stopApp());

  const waitForPhone = () => vi.waitUntil(app.isSettled, { timeout: 20000, interval: 5 });

  async function launchPhone() {
    app?.stopApp();
    app = startEntitlementApp(services);
    await waitForPhone();
    return app;
  }

  /** Launches the phone and buys plan. Returns the app, with the purchase's `outcome`. */
  async function launchAndPurchase(plan) {
    await launchPhone();
    const outcome = await app.purchasePlan(plan);
    await waitForPhone();
    return { ...app, outcome };
  }

  return {
    store,
    conditions,
    apiRequestPaths,
    readServerLog,
    configureServer,
    launchPhone,
    launchAndPurchase,
    /** Changes the fields of the account's latest purchase. */
    updatePurchase: (changes) => Object.assign(store.purchases.at(-1), changes),
  };
}
