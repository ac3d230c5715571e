import {
  COLORS_BY_THEME, DEFAULT_SPEED_UNIT, defineFormat, encodeDocument, parseDocument, SPEED_UNITS,
} from '@tinless/core';
import * as v from 'valibot';

const STORAGE_KEY = 'settings';

export const APPEARANCES = ['system', ...Object.keys(COLORS_BY_THEME)];

export const DEFAULT_SETTINGS = {
  speedUnit: DEFAULT_SPEED_UNIT, appearance: 'system', hasReadSpeedExplanation: false,
};

export const settingsSchema = v.object({
  speedUnit: v.fallback(v.picklist(SPEED_UNITS), DEFAULT_SETTINGS.speedUnit),
  appearance: v.fallback(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
  hasReadSpeedExplanation: v.fallback(v.boolean(), DEFAULT_SETTINGS.hasReadSpeedExplanation),
});

const settingsFormat = defineFormat(settingsSchema);

async function readSettings(keyValueStore) {
  const text = await keyValueStore.getItem(STORAGE_KEY);
  return parseDocument(text, settingsFormat).value ?? DEFAULT_SETTINGS;
}

/** Returns the stored settings. A missing or unreadable value gives its default. */
export function loadSettings(keyValueStore, logError) {
  return readSettings(keyValueStore).catch((error) => {
    logError('settings.load', error);
    return DEFAULT_SETTINGS;
  });
}

export function saveSettings(keyValueStore, settings) {
  return keyValueStore.setItem(STORAGE_KEY, encodeDocument(settings, settingsFormat));
}

/** Applies changes to the stored settings, and returns the result. Rejects if storage fails. */
export async function changeSettings(keyValueStore, changes) {
  const settings = { ...await readSettings(keyValueStore), ...changes };
  await saveSettings(keyValueStore, settings);
  return settings;
}
