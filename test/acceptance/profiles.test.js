import { describe, it } from 'vitest';
import { filterByPlayer } from './support/historyActions.js';
import { expectHidden, expectVisible, openTestPreview } from './support/openTestPreview.js';

describe('profiles and settings', () => {
  it('a coach adds a student, picks them on the watch, plays, filters by them and deletes them', async () => {
    const {
      phone, watch, tapWatch, playShots, saveSession,
    } = await openTestPreview();
    const openTab = (name) => phone.getByRole('tab', { name }).click();
    const tapPhone = (name) => phone.getByRole('button', { name }).click();
    const practiceRow = phone.getByRole('button', { name: /^Practice/ });

    await openTab('Profiles');
    await tapPhone('Add a player');
    await phone.getByLabel('Name').fill('Amira');
    await phone.getByRole('radio', { name: 'Beginner' }).click();
    await tapPhone('Add player');

    await tapWatch('Me, Intermediate. Change');
    await watch.getByText('Amira').click();
    await expectVisible(watch.getByLabel('Amira, Beginner. Change'));
    await tapWatch('Start Practice');
    await playShots([{ type: 'drive' }]);
    await saveSession();
    await expectVisible(phone.getByText('Beginner · 1 session'));

    await openTab('History');
    await expectVisible(phone.getByText('The court is yours'));
    await filterByPlayer(phone, 'Amira');
    await expectVisible(practiceRow);

    await openTab('Profiles');
    await tapPhone('Amira');
    await tapPhone('Delete player');
    await expectVisible(phone.getByRole('alertdialog').getByText(/^Their 1 session/));
    await phone.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

    await expectVisible(watch.getByLabel('Me, Intermediate. Change'));
    await openTab('History');
    await expectVisible(phone.getByRole('button', { name: 'Player: Me' }));
    await expectHidden(practiceRow);
  });

  it('the watch shows swing speed in mph once the phone is set to it', async () => {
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
