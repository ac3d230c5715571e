import { saveSettings } from '../../../apps/phone/src/services/settings/settingsStore.js';
import { createFakeWatchLink } from '../../../test/watchLink.fake.js';
import { loadDeviceStorage } from './deviceStorage.js';
import { createPhoneDevice } from './phoneDevice.js';
import { loadSettings } from './settings.js';
import { createWatchDevice } from './watchDevice.js';

const DEV_SERVER_URL = 'http://127.0.0.1:3000';

/**
 * Returns a paired stand-in watch and phone. The page's query string sets their first state:
 * any name in SETTING_DEFINITIONS, and serverUrl, databaseUrl, watchPlatform, appearance and
 * ownedPlan (empty for no purchase).
 */
export async function createDevices() {
  const parameters = new URLSearchParams(window.location.search);
  const settings = loadSettings(parameters);
  const storage = await loadDeviceStorage(parameters.get('databaseUrl'));
  const { watchLink, watchEndpoint, setStatus } = createFakeWatchLink();
  settings.observeValue('link', setStatus);

  const phone = createPhoneDevice({
    settings,
    storage,
    watchLink,
    serverUrl: parameters.get('serverUrl') ?? DEV_SERVER_URL,
    ownedPlan: parameters.get('ownedPlan') ?? 'yearly',
  });
  if (parameters.has('appearance')) {
    await saveSettings(phone.services.keyValueStore, { appearance: parameters.get('appearance') });
  }
  const watch = await createWatchDevice({
    settings, storage, watchEndpoint, platform: parameters.get('watchPlatform') ?? 'wearOs',
  });
  return {
    settings, storage, phone, watch,
  };
}
