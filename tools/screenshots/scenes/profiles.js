const LONG_NAME = 'Alexandra Featherstonehaugh-Cholmondeley';

export default [
  {
    name: 'profiles-players',
    device: 'phone',
    options: { demoWeekCount: 30 },
    async playScene({
      phone, captureScreen, capturePages, selectSetting,
    }) {
      const clickButton = (name) => phone.getByRole('button', { name }).click();
      await phone.getByRole('tab', { name: 'Profiles' }).click();
      await capturePages('profiles');
      await clickButton('Amira');
      await capturePages('profiles-edit');
      await clickButton('Delete player');
      await captureScreen('profiles-delete-confirmation');
      await clickButton('Cancel');
      await phone.getByLabel(/back$/).click();
      await clickButton('Add a player');
      await clickButton('Add player');
      await captureScreen('profiles-invalid-name');
      await phone.getByLabel('Name').fill(LONG_NAME);
      await clickButton('Add player');
      await phone.getByRole('button', { name: LONG_NAME }).scrollIntoViewIfNeeded();
      await captureScreen('profiles-long-name');
      await clickButton(LONG_NAME);
      await phone.getByRole('radio', { name: 'Advanced' }).click();
      await selectSetting('database', 'failing');
      await clickButton('Save');
      await captureScreen('profiles-save-failed');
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
      await clickButton('Allow workouts');
      await selectSetting('link', 'unreachable');
      await captureScreen('watch-and-data-out-of-reach');
      await phone.getByLabel(/back$/).click();
      await selectSetting('link', 'notPaired');
      await selectSetting('healthPermission', 'denied');
      await clickButton(/^Watch/);
      await captureScreen('watch-and-data-denied');
    },
  },
];
