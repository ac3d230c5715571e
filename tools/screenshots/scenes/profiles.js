import { goBack } from '../../../test/acceptance/support/sessionActions.js';
import { FIXED_NOW_MS } from '../../../test/factories/time.js';
import { LONG_NAME } from '../longName.js';

async function openWatchAndData({ page, phone }, healthStatus) {
  await page.evaluate((status) => {
    window.devices.phone.services.health.setPermissionStatus(status);
  }, healthStatus);
  await phone.getByRole('tab', { name: 'Profiles' }).click();
  await phone.getByRole('button', { name: /^Watch and data/ }).click();
}

/** Runs in the browser. The Storage setting would stop the database from opening at all. */
async function failProfileQueries() {
  const database = await window.devices.phone.services.openDatabase();
  const { executeSql } = database;
  database.executeSql = async (sql, parameters) => {
    const rows = await executeSql(sql, parameters);
    if (sql.includes('FROM profiles ORDER BY')) throw new Error('disk I/O error');
    return rows;
  };
}

export default [
  {
    name: 'profiles-players',
    device: 'phone',
    options: { demoWeekCount: 30, nowMs: FIXED_NOW_MS },
    async playScene({
      phone, captureScreen, capturePages, selectSetting,
    }) {
      const clickButton = (name) => phone.getByRole('button', { name }).click();
      await phone.getByRole('tab', { name: 'Profiles' }).click();
      await capturePages('profiles');
      await clickButton(/^Amira/);
      await capturePages('profiles-edit');
      await clickButton('Delete player');
      await captureScreen('profiles-delete-confirmation');
      await clickButton('Cancel');
      await goBack(phone);
      await clickButton('Add a player');
      await clickButton('Add player');
      await captureScreen('profiles-invalid-name');
      await phone.getByLabel('Name').fill(LONG_NAME);
      await clickButton('Add player');
      const longName = phone.getByText(LONG_NAME, { exact: true });
      await longName.scrollIntoViewIfNeeded();
      await captureScreen('profiles-long-name');
      await longName.click();
      await phone.getByRole('radio', { name: 'Advanced' }).click();
      await selectSetting('database', 'failing');
      await clickButton('Save');
      await captureScreen('profiles-save-failed');
    },
  },
  {
    name: 'profiles-unassigned',
    device: 'phone',
    options: { sessions: [{ profileId: 'deleted' }] },
    async playScene({ phone, capturePages }) {
      await phone.getByRole('tab', { name: 'Profiles' }).click();
      await phone.getByRole('button', { name: 'Unassigned' }).click();
      await capturePages('profiles-unassigned');
    },
  },
  {
    name: 'profiles-settings',
    device: 'phone',
    options: { parameters: { healthPermission: 'undetermined' } },
    async playScene({
      phone, captureScreen, capturePages, selectSetting,
    }) {
      const clickButton = (name) => phone.getByRole('button', { name }).click();
      await phone.getByRole('tab', { name: 'Profiles' }).click();
      await clickButton('Appearance');
      await captureScreen('profiles-appearance');
      await clickButton('Close');
      await clickButton(/^Watch/);
      await capturePages('watch-and-data');
      await clickButton('Continue');
      await selectSetting('link', 'unreachable');
      await captureScreen('watch-and-data-out-of-reach');
      await goBack(phone);
      await selectSetting('link', 'notPaired');
      await selectSetting('healthPermission', 'denied');
      await clickButton(/^Watch/);
      await captureScreen('watch-and-data-denied');
    },
  },
  {
    name: 'profiles-unavailable',
    device: 'phone',
    options: { parameters: { link: 'notInstalled' } },
    async playScene(preview) {
      await openWatchAndData(preview, 'unavailable');
      await preview.capturePages('watch-and-data-unavailable');
    },
  },
  {
    name: 'profiles-failures',
    device: 'phone',
    async playScene({
      page, phone, captureScreen, clickControl, selectSetting,
    }) {
      await page.evaluate(failProfileQueries);
      await clickControl('Restart phone app');
      await phone.getByRole('tab', { name: 'Profiles' }).click();
      await captureScreen('profiles-error');
      await selectSetting('database', 'slow');
      await phone.getByRole('button', { name: 'Try again' }).click();
      await captureScreen('profiles-loading');
    },
  },
  {
    name: 'crash',
    device: 'phone',
    async playScene(preview) {
      await openWatchAndData(preview, 'a status that HealthCard cannot draw');
      await preview.phone.getByText('That one hit the tin').waitFor();
      // React has logged the error that this scene causes.
      preview.problems.splice(0);
      await preview.captureScreen('crash');
    },
  },
];
