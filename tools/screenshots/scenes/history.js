import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { filterByPlayer, swipeRowLeft } from '../../../test/acceptance/support/historyActions.js';
import { createSwings } from '../../../test/factories/session.js';
import { LONG_NAME } from '../longName.js';

/** Makes the link deliver pendingSessions, or never resolve when pendingSessions is null. */
async function syncWith({ page, selectSetting }, pendingSessions) {
  await page.evaluate((sessions) => {
    const { watchLink } = window.devices.phone.services;
    watchLink.pullPending = async () => sessions?.map(({ sessionId, payloadText }) => ({
      sessionId, readPayloadText: async () => payloadText,
    })) ?? new Promise(() => {});
  }, pendingSessions);
  await selectSetting('link', 'unreachable');
  await selectSetting('link', 'connected');
}

export default [
  {
    name: 'history-season',
    device: 'phone',
    options: { demoWeekCount: 30 },
    async playScene({ phone, captureScreen, selectSetting }) {
      const firstRow = phone.getByRole('button', { name: /Synced$/ }).first();
      await firstRow.waitFor();
      await captureScreen('history-season');
      await swipeRowLeft(firstRow);
      await captureScreen('history-swiped');
      await phone.getByRole('button', { name: 'Delete' }).click();
      await captureScreen('history-delete-confirmation');
      await phone.locator('dialog').getByRole('button', { name: 'Delete' }).click();
      await captureScreen('history-deleted');
      await phone.getByRole('alert').waitFor({ state: 'hidden' });
      await phone.getByRole('button', { name: 'Player: Me' }).click();
      await captureScreen('history-filter');
      await selectSetting('database', 'failing');
      await phone.getByRole('radio', { name: 'Amira' }).click();
      await captureScreen('history-error');
      await selectSetting('database', 'slow');
      await phone.getByRole('button', { name: 'Try again' }).click();
      await captureScreen('history-loading');
    },
  },
  {
    name: 'history-sync',
    device: 'phone',
    options: {
      prepareDatabase: (database) => createProfile(database, { id: 'student', name: LONG_NAME, nowMs: 1 }),
      sessions: [
        {
          id: 'score-only', profileId: 'student', swings: [], gameScores: [[11, 7], [4, 6]], opponentName: LONG_NAME,
        },
        {
          id: 'drill', profileId: 'student', drillType: 'crossCourt', swings: createSwings(1200, { score: 100 }),
        },
      ],
    },
    async playScene(preview) {
      const { phone, captureScreen, selectSetting } = preview;
      await phone.getByText('Watch connected').waitFor();
      await captureScreen('history-empty');
      await filterByPlayer(phone, LONG_NAME);
      await selectSetting('link', 'unreachable');
      await captureScreen('history-out-of-reach-long-name');
      await syncWith(preview, [
        { sessionId: 'truncated', payloadText: '{' },
        { sessionId: 'newer', payloadText: '{"schemaVersion":99}' },
      ]);
      await captureScreen('history-unreadable');
      await selectSetting('database', 'failing');
      await syncWith(preview, []);
      await captureScreen('history-sync-failed');
      await syncWith(preview, null);
      await captureScreen('history-syncing');
    },
  },
  {
    name: 'history-first-session',
    device: 'phone',
    options: {
      sessions: [{ startedAt: Date.now(), healthState: 'pending' }],
      parameters: { healthPermission: 'undetermined' },
    },
    async playScene({ phone, captureScreen }) {
      await phone.getByText('Count squash as a workout').waitFor();
      await captureScreen('history-first-session');
    },
  },
];
