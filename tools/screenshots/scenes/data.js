import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { createDataDriver } from '../../../test/acceptance/support/dataDriver.js';
import { createCoachDatabase } from '../../../test/factories/coachDatabase.js';
import { importTestSession } from '../../../test/factories/database.js';
import { createBackupBytes, createSessionFileBytes } from '../../../test/factories/dataFiles.js';
import { LONG_NAME } from '../longName.js';

const STUDENT = { id: 'long-name', name: LONG_NAME, nowMs: 0 };

async function addUnconvertedSession(database) {
  await importTestSession(database, { swings: [] });
  await database.executeSql('UPDATE sessions SET sessionKey = NULL');
}

/** Returns a scene that starts on the Your data screen. */
function createScene(name, options, playSteps) {
  return {
    name,
    device: 'phone',
    options,
    async playScene(preview) {
      const driver = createDataDriver(preview);
      await driver.openYourData();
      async function captureNotice(pictureName) {
        await preview.phone.getByRole('button', { name: /^OK$/ }).waitFor();
        await preview.captureScreen(pictureName);
        await driver.pressButton(/^OK$/);
      }
      await playSteps({ ...preview, ...driver, captureNotice });
    },
  };
}

export default [
  createScene('data-backup', { demoWeekCount: 8 }, async (preview) => {
    await preview.pressButton('Back up now');
    await preview.confirmDialog('Save');
    await preview.captureScreen('data-backed-up');
    await preview.tapWatch('Start Practice');
    await preview.saveSession();
    await preview.captureScreen('data-backup-outdated');
    await preview.selectSetting('shareSheet', 'failing');
    await preview.pressButton('Back up now');
    await preview.captureNotice('data-backup-failed');
    await preview.pressButton('Delete all data');
    await preview.captureScreen('data-delete-confirmation');
    await preview.confirmDialog('Delete all');
    await preview.captureScreen('data-deleted');
  }),

  createScene('data-restore', {}, async (preview) => {
    const backupText = (await createBackupBytes(await createCoachDatabase())).toString();
    await preview.captureScreen('data-empty');
    await preview.pickFile('Restore from a backup', 'Date,Time');
    await preview.captureNotice('data-file-refused');

    await preview.pickFile('Restore from a backup', backupText);
    await preview.captureScreen('data-restore-confirmation');
    await preview.selectSetting('database', 'slow');
    await preview.confirmDialog('Restore');
    await preview.phone.getByText(/^\d\d%/).waitFor();
    await preview.captureScreen('data-restore-progress');
    await preview.selectSetting('database', 'working');
    await preview.captureNotice('data-restored');

    await preview.pickFile('Restore from a backup', backupText.replace('"score":[75', '"score":[76'));
    await preview.confirmDialog('Restore');
    await preview.captureNotice('data-restored-partly');
  }),

  createScene('data-shared-session', {
    prepareDatabase: (database) => createProfile(database, STUDENT),
  }, async (preview) => {
    await preview.pickFile('Add a player’s session', await createSessionFileBytes(await createCoachDatabase(), 'match'));
    await preview.captureScreen('data-shared-session');
  }),

  createScene('data-player-backup', {
    prepareDatabase: (database) => createProfile(database, STUDENT), sessions: [{}],
  }, async (preview) => {
    await preview.pickFile('Restore from a backup', await createBackupBytes(await createCoachDatabase()));
    await preview.captureScreen('data-backup-question');
    await preview.pressButton(/^A new player/);
    await preview.phone.getByLabel('Player’s name').fill('me');
    await preview.pressButton('Add player');
    await preview.captureScreen('data-backup-new-player');
  }),

  {
    name: 'data-recovery',
    device: 'phone',
    options: { parameters: { database: 'failing', shareSheet: 'failing' } },
    async playScene({ phone, capturePages, captureScreen }) {
      const copyButton = phone.getByRole('button', { name: 'Save a copy of your data' });
      await copyButton.waitFor();
      await capturePages('data-recovery');
      await copyButton.click();
      await captureScreen('data-recovery-copy-failed');
    },
  },

  {
    name: 'data-upgrade',
    device: 'phone',
    options: { prepareDatabase: addUnconvertedSession, parameters: { database: 'slow' } },
    async playScene({ phone, captureScreen }) {
      await phone.getByText('Updating your history').waitFor();
      await captureScreen('data-upgrade');
    },
  },

  {
    name: 'data-newer-database',
    device: 'phone',
    options: { prepareDatabase: (database) => database.executeSql('PRAGMA user_version = 999') },
    async playScene({ phone, captureScreen }) {
      await phone.getByText('Update Tinless').waitFor();
      await captureScreen('data-newer-database');
    },
  },
];
