import { readFile } from 'node:fs/promises';
import { describe, it } from 'vitest';
import { createCoachDatabase } from '../factories/coachDatabase.js';
import { createBackupBytes } from '../factories/dataFiles.js';
import { createDataDriver } from './support/dataDriver.js';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

const WON_MATCH = { gameScores: [[11, 7], [11, 9], [11, 2]], opponentName: 'Søren' };
const EMPTY_HISTORY_TEXT = 'Play a session on your watch to see it here.';

async function openYourData(options) {
  const preview = await openTestPreview(options);
  const driver = createDataDriver(preview);
  await driver.openYourData();
  return {
    ...preview,
    ...driver,
    openHistory: () => preview.phone.getByRole('tab', { name: 'History' }).click(),
  };
}

describe('your data', () => {
  it('moves to another phone through a backup', async () => {
    const oldPhone = await openYourData({ sessions: [WON_MATCH] });
    await oldPhone.pressButton('Back up now');
    const [download] = await Promise.all([oldPhone.page.waitForEvent('download'), oldPhone.confirmDialog('Save')]);
    const newPhone = await openYourData();

    await newPhone.pickFile('Restore from a backup', await readFile(await download.path()));
    await newPhone.confirmDialog('Restore');
    await newPhone.pressButton(/^OK$/);
    await newPhone.openHistory();

    await expectVisible(newPhone.phone.getByText('Match v Søren'));
  });

  it('is restored from a backup that lacks its last 10 bytes', async () => {
    const backupBytes = await createBackupBytes(await createCoachDatabase());
    const preview = await openYourData();

    await preview.pickFile('Restore from a backup', backupBytes.subarray(0, -10));
    await preview.confirmDialog('Restore');

    await expectVisible(preview.phone.getByText(/2 sessions were added\. The end of the file is missing/));
  });

  it('is deleted after a confirmation', async () => {
    const preview = await openYourData({ sessions: [WON_MATCH] });

    await preview.pressButton('Delete all data');
    await preview.confirmDialog('Delete all');

    await expectVisible(preview.phone.getByText('All data deleted'));
    await preview.openHistory();
    await expectVisible(preview.phone.getByText(EMPTY_HISTORY_TEXT));
  });

  it('is still there after the database has failed to open', async () => {
    const { phone, selectSetting } = await openTestPreview({
      sessions: [WON_MATCH], parameters: { database: 'failing' },
    });
    await expectVisible(phone.getByText('Your history won’t open'));

    await selectSetting('database', 'working');
    await phone.getByRole('button', { name: 'Try again' }).click();

    await expectVisible(phone.getByText('Match v Søren'));
  });
});
