import { describe, it } from 'vitest';
import { filterByPlayer } from './support/historyActions.js';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

/** Adds the beginner Amira on the phone, and selects her on the watch. */
async function openPreviewWithStudent() {
  const preview = await openTestPreview();
  const { phone, tapWatch } = preview;
  await phone.getByRole('tab', { name: 'Profiles' }).click();
  await phone.getByRole('button', { name: 'Add a player' }).click();
  await phone.getByLabel('Name').fill('Amira');
  await phone.getByRole('radio', { name: 'Beginner' }).click();
  await phone.getByRole('button', { name: 'Add player' }).click();
  await tapWatch('Me, Intermediate. Change');
  await tapWatch(/^Amira/);
  return preview;
}

describe('a student added on the phone', () => {
  it('has their level on the watch', async () => {
    const { watch } = await openPreviewWithStudent();

    await expectVisible(watch.getByLabel('Amira, Beginner. Change'));
  });

  it('has a session played on the watch in their History', async () => {
    const {
      phone, tapWatch, playShots, saveSession,
    } = await openPreviewWithStudent();

    await tapWatch('Start Practice');
    await playShots([{ type: 'drive' }]);
    await saveSession();

    await phone.getByRole('tab', { name: 'History' }).click();
    await filterByPlayer(phone, 'Amira');
    await expectVisible(phone.getByRole('button', { name: /^Practice/ }));
  });

  it('leaves the watch when deleted', async () => {
    const { phone, watch } = await openPreviewWithStudent();

    await phone.getByRole('button', { name: /^Amira/ }).click();
    await phone.getByRole('button', { name: 'Delete player' }).click();
    await phone.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

    await expectVisible(watch.getByLabel('Me, Intermediate. Change'));
  });
});

describe('the speed unit', () => {
  it('is mph on the watch once the phone is set to it', async () => {
    const {
      phone, watch, tapWatch, playShots,
    } = await openTestPreview();
    await phone.getByRole('tab', { name: 'Profiles' }).click();

    await phone.getByRole('radio', { name: 'mph' }).click();

    await tapWatch('Start Practice');
    await playShots([{ type: 'drive' }]);
    await expectVisible(watch.getByText(/\d+\smph/));
  });
});
