import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import {
  DEFAULT_SETTINGS, loadSettings, saveSettings,
} from '../../../src/services/settings/settingsStore.js';

it('keeps the valid settings when one is invalid', async () => {
  const store = createFakeKeyValueStore();
  await saveSettings(store, { speedUnit: 'mph', appearance: 'sepia' });

  expect(await loadSettings(store)).toEqual({ ...DEFAULT_SETTINGS, speedUnit: 'mph' });
});

it.each([
  ['nothing is stored', async () => null],
  ['the stored text is not JSON', async () => '{"speedUnit":'],
  ['the read fails', () => Promise.reject(new Error('I/O error'))],
])('returns the defaults when %s', async (description, getItem) => {
  expect(await loadSettings({ getItem }, () => {})).toEqual(DEFAULT_SETTINGS);
});

it('logs a failed read', async () => {
  const error = new Error('I/O error');
  const logError = jest.fn();

  await loadSettings({ getItem: () => Promise.reject(error) }, logError);

  expect(logError).toHaveBeenCalledWith('settings.load', error);
});
