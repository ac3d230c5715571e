import { createErrorLog } from '../apps/phone/src/services/errorLog/errorLog.js';
import { DEFAULT_LOCALE } from '../apps/phone/src/utils/locale.js';
import { createFakeHealth } from '../test/health.fake.js';
import { createFakeWatchLink } from '../test/watchLink.fake.js';
import { createFakeBilling } from './billing.fake.js';
import { createFakeFiles } from './files.fake.js';
import { createFakeTokenStore } from './tokenStore.fake.js';

export function createFakeKeyValueStore() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) { valuesByKey.set(key, value); },
    async removeItem(key) { valuesByKey.delete(key); },
  };
}

/** Confirms every dialog until setAnswer(false). requests logs each dialog's options. */
function createFakeDialogs() {
  const requests = [];
  let isConfirmed = true;
  return {
    async confirmAction(request) {
      requests.push(request);
      return isConfirmed;
    },
    requests,
    setAnswer(shouldConfirm) { isConfirmed = shouldConfirm; },
  };
}

function createFakeShareSheet() {
  const sharedFiles = [];
  return {
    async shareFile(file) {
      sharedFiles.push(file);
      return 'shared';
    },
    sharedFiles,
  };
}

function createFakeHaptics() {
  const playedKinds = [];
  return { playHaptic(kind) { playedKinds.push(kind); }, playedKinds };
}

/**
 * Returns the services of an offline phone with a connected watch and no purchase.
 * overrides must hold openDatabase, because a browser and Node load sql.js differently.
 */
export function createFakePhoneServices(overrides) {
  return {
    ...createErrorLog(createFakeKeyValueStore()),
    billing: createFakeBilling(),
    createUuid: () => crypto.randomUUID(),
    dialogs: createFakeDialogs(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    health: createFakeHealth(),
    imageCapture: { captureView: async (viewRef, { width, height }) => `memory:${width}x${height}.png` },
    keyValueStore: createFakeKeyValueStore(),
    locale: DEFAULT_LOCALE,
    serverUrl: 'http://server.invalid',
    setColorScheme() {},
    shareSheet: createFakeShareSheet(),
    tokenStore: createFakeTokenStore(),
    watchLink: createFakeWatchLink().watchLink,
    ...overrides,
  };
}
