import { createSessionPayload } from '../../../test/factories/session.js';

const HOUR_MS = 3600000;

/** Dated after the preview watch's first report, so that it is the newest document. */
const VERSION_1_PAYLOAD = {
  ...createSessionPayload({ startedAt: Date.now(), endedAt: Date.now() + HOUR_MS }),
  schemaVersion: 1,
};
const PAYLOAD_TEXT_BY_ID = { truncated: '{', 'session-1': JSON.stringify(VERSION_1_PAYLOAD) };

export default [
  {
    name: 'sync-notices',
    device: 'phone',
    options: {},
    async playScene({
      page, phone, captureScreen, selectSetting,
    }) {
      await page.evaluate((textById) => {
        window.devices.phone.services.watchLink.pullPending = async () => Object.entries(textById)
          .map(([sessionId, text]) => ({ sessionId, readPayloadText: async () => text }));
        window.devices.watch.host.killApp();
      }, PAYLOAD_TEXT_BY_ID);
      await selectSetting('link', 'unreachable');
      await phone.getByText('Update Tinless on your watch').waitFor();
      await captureScreen('sync-notices');
    },
  },
];
