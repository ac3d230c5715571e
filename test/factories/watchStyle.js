import { OWNER_PROFILE_ID } from '@tinless/core';
import { createSettingsStore } from '@tinless/watch-state/src/storage/settingsStore.js';
import { createStyleStore } from '@tinless/watch-state/src/storage/styleStore.js';

const listFiles = (textByFileName) => [...textByFileName].map(([name, text]) => ({ name, text }));

/** Returns the profile that the next launch would read from textByFileName. */
export function readWatchProfile(textByFileName, profileId) {
  return createSettingsStore(listFiles(textByFileName), {}).getProfile(profileId);
}

/** Returns the style that the next launch would read from textByFileName. */
export function readWatchStyle(textByFileName, profileId = OWNER_PROFILE_ID) {
  const files = listFiles(textByFileName);
  const settings = createSettingsStore(files, {});
  return createStyleStore(files, { settings }).getPlayerStyle(profileId);
}

export function countBaselineSwings({ baselines }) {
  return baselines.reduce((swingCount, baseline) => swingCount + baseline.n, 0);
}
