import { goBack, openSession } from '../../../test/acceptance/support/sessionActions.js';
import { SPARSE_LABEL_BY_NAME, SPARSE_SESSIONS, TYPICAL_SESSIONS } from '../sessionKinds.js';

/** The swing picture is the last part of the screen to load. */
async function openTypicalSession(phone, label) {
  await openSession(phone, label);
  await phone.getByRole('img', { name: /The finish zone is/ }).waitFor();
}

export default [
  {
    name: 'session-match',
    device: 'phone',
    options: TYPICAL_SESSIONS,
    async playScene({ phone, captureScreen, capturePages }) {
      await openTypicalSession(phone, /^Match/);
      await capturePages('session-match');
      await phone.getByRole('button', { name: /^Opponent/ }).click();
      await captureScreen('session-opponent');
      await phone.getByRole('button', { name: 'Close' }).click();
      await phone.getByRole('button', { name: /^Player ?Me/ }).click();
      await captureScreen('session-move');
      await phone.getByRole('button', { name: 'Close' }).click();
      await phone.getByRole('button', { name: 'Got it' }).click();
      await phone.getByRole('img', { name: /^Swing speed through/ }).click();
      await captureScreen('session-speed-touched');
      await phone.getByRole('button', { name: /^Drive:/ }).click();
      await capturePages('session-shot');
      for (const [name, label] of [['top', 'Top swings'], ['last-month', 'Last month']]) {
        await phone.getByRole('checkbox', { name: label }).click();
        await captureScreen(`session-shot-${name}`);
      }
      await goBack(phone);
      await phone.getByRole('button', { name: /^Serve:/ }).click();
      await captureScreen('session-shot-serve');
      await goBack(phone);
      await phone.getByRole('button', { name: /^Game 2:/ }).click();
      await capturePages('session-rallies');
    },
  },
  {
    name: 'session-practice',
    device: 'phone',
    options: TYPICAL_SESSIONS,
    async playScene({ phone, capturePages }) {
      await openTypicalSession(phone, / drill/);
      await capturePages('session-drill');
      await goBack(phone);
      await openTypicalSession(phone, /^Practice/);
      await capturePages('session-practice');
    },
  },
  {
    name: 'session-sparse',
    device: 'phone',
    options: SPARSE_SESSIONS,
    async playScene({ phone, capturePages }) {
      for (const [name, label] of Object.entries(SPARSE_LABEL_BY_NAME)) {
        await openSession(phone, label);
        await capturePages(`session-${name}`);
        await goBack(phone);
      }
    },
  },
  {
    name: 'session-complete',
    device: 'phone',
    options: SPARSE_SESSIONS,
    async playScene({ phone, captureScreen, capturePages }) {
      await openSession(phone, SPARSE_LABEL_BY_NAME.unfinished);
      await phone.getByRole('button', { name: 'Complete this match' }).click();
      await phone.getByLabel('Game 2: Me').fill('14');
      await captureScreen('session-complete-invalid');
      await phone.getByLabel('Game 2: Me').fill('11');
      await phone.getByLabel('Game 3: Me').fill('5');
      await phone.getByRole('radio', { name: 'Opponent retired' }).click();
      await captureScreen('session-complete');
      await phone.getByRole('button', { name: 'Save' }).click();
      await phone.getByText(/· Opponent\sretired$/).waitFor();
      await capturePages('session-completed');
      await phone.getByRole('button', { name: /^Game 3:/ }).click();
      await captureScreen('session-completed-rallies');
    },
  },
  {
    name: 'session-failures',
    device: 'phone',
    options: { sessions: [{}] },
    async playScene({
      page, phone, captureScreen, selectSetting,
    }) {
      const retryButton = phone.getByRole('button', { name: 'Try again' }).last();
      await phone.getByRole('button', { name: /^Practice/ }).waitFor();
      await selectSetting('database', 'failing');
      await openSession(phone);
      await captureScreen('session-error');
      await selectSetting('database', 'slow');
      await retryButton.click();
      await captureScreen('session-loading');
      await selectSetting('database', 'working');
      await phone.getByLabel('Notes').waitFor();
      await selectSetting('database', 'failing');
      await phone.getByLabel('Notes').fill('Cold court. Volleyed more in game 4.');
      await phone.getByText(/^Not saved yet/).waitFor();
      await retryButton.scrollIntoViewIfNeeded();
      await captureScreen('session-notes-failed');
      await selectSetting('database', 'working');
      await page.evaluate(async () => {
        const database = await window.devices.phone.services.openDatabase();
        await database.executeSql('DELETE FROM sessions');
      });
      await phone.getByLabel('Notes').fill('');
      await phone.getByText('This session has gone').waitFor();
      await phone.getByRole('alert').waitFor({ state: 'hidden' });
      await captureScreen('session-deleted');
    },
  },
];
