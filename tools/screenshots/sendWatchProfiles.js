import { encodeSettingsMessage } from '@tinless/core';
import { createPhoneProfile } from '../../test/factories/watch.js';

/**
 * Gives the preview's watch one profile for each item of profileOverrides. The link is cut first,
 * so that the phone's own settings cannot replace them.
 */
export async function sendWatchProfiles({ page, selectSetting }, profileOverrides) {
  const profiles = profileOverrides.map((overrides) => createPhoneProfile(overrides));
  await selectSetting('link', 'unreachable');
  await page.evaluate(
    (messageText) => window.devices.watch.host.emitEvent({ type: 'phoneMessage', messageText }),
    encodeSettingsMessage({ speedUnit: 'kmh', profiles }),
  );
}
