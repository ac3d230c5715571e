import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { createStore } from '../../../apps/phone/src/services/createStore.js';
import { createFakeHealth } from '../../../test/health.fake.js';
import { createFakeBilling } from '../../billing.fake.js';
import { addFaults, waitFor } from './faults.js';
import { clearAppValues, keyValueStore, tokenStore } from './phoneValues.js';

/** Each delay exceeds what the app waits for, or is long enough to look at the loading state. */
const SLOW_SERVER_DELAY_MS = 12000;
const SLOW_STORE_DELAY_MS = 6000;
const SLOW_DATABASE_DELAY_MS = 3000;

function createDatabaseService(storage, settings) {
  const addDatabaseFaults = (call) => addFaults(call, settings, 'database', SLOW_DATABASE_DELAY_MS);
  return {
    executeSql: addDatabaseFaults((sql, parameters) => {
      if (!/^\s*(SELECT|PRAGMA)/i.test(sql)) storage.markDatabaseChanged();
      return storage.getDatabase().executeSql(sql, parameters);
    }),
    sqlBatch: addDatabaseFaults(async (statements) => {
      // A phone's SQLite runs on another thread, which lets the screen show progress meanwhile.
      await waitFor(0);
      storage.markDatabaseChanged();
      return storage.getDatabase().sqlBatch(statements);
    }),
  };
}

function createBillingService(settings, ownedPlan) {
  const billing = createFakeBilling({ storage: localStorage, ownedPlan });
  settings.observeValue('purchaseOutcome', billing.setPurchaseOutcome);
  settings.observeValue('store', (condition) => billing.setStoreAvailable(condition !== 'failing'));
  return {
    ...billing,
    getPlans: addFaults(billing.getPlans, settings, 'store', SLOW_STORE_DELAY_MS),
    purchase: addFaults(billing.purchase, settings, 'store', SLOW_STORE_DELAY_MS),
  };
}

/** Returns the phone's services that outlive the app, and the control panel's actions on it. */
export function createPhoneDevice({
  settings, storage, watchLink, serverUrl, ownedPlan,
}) {
  const status = createStore({ launchCount: 1 });
  const database = createDatabaseService(storage, settings);
  const billing = createBillingService(settings, ownedPlan);
  const health = createFakeHealth();
  settings.observeValue('healthPermission', health.setPermissionStatus);

  function restartApp() {
    status.updateState({ launchCount: status.getState().launchCount + 1 });
  }

  function clearSessions() {
    storage.clearDatabase();
    restartApp();
  }

  return {
    status,
    services: {
      billing,
      fetch: addFaults(window.fetch.bind(window), settings, 'server', SLOW_SERVER_DELAY_MS),
      health,
      keyValueStore,
      openDatabase: async () => database,
      serverUrl,
      tokenStore,
      watchLink,
    },
    readDatabaseBytes: async () => storage.getDatabase().exportBytes(),
    restartApp,
    clearSessions,
    reinstallApp() {
      clearAppValues();
      billing.clearDevicePurchases();
      clearSessions();
    },
    async loadDemoSeason() {
      const { importDemoSeason } = await import('../../demoSeason/index.js');
      await connectDatabase(async () => database);
      await importDemoSeason(database);
      restartApp();
    },
  };
}
