import { expect, it } from 'vitest';
import { loadSettings } from '../../../apps/phone/src/services/settings/settingsStore.js';
import { createReleasedKeyValueStore } from '../../factories/keyValueStore.js';

it('loads the settings of schemaVersion 1', async () => {
  const settings = await loadSettings(await createReleasedKeyValueStore());

  expect(settings).toMatchObject({ speedUnit: 'mph', appearance: 'light', hasReadSpeedExplanation: true });
});
