import { describe, it } from 'vitest';
import { filterByPlayer } from './support/historyActions.js';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

const STUDENTS = [
  { name: 'Amira', swingCount: 2 },
  { name: 'Sam J', swingCount: 3 },
  { name: 'Sam K', swingCount: 4 },
];

async function addStudents(phone) {
  await phone.getByRole('tab', { name: 'Profiles' }).click();
  for (const { name } of STUDENTS) {
    await phone.getByRole('button', { name: 'Add a player' }).click();
    await phone.getByLabel('Name').fill(name);
    await phone.getByRole('button', { name: 'Add player' }).click();
  }
}

describe('a lesson', () => {
  it('stores a session for each of three students who pass the watch on with two taps', async () => {
    const {
      phone, watch, tapWatch, playShots, saveSession,
    } = await openTestPreview();
    await addStudents(phone);
    await tapWatch('Me, Intermediate. Change');
    await tapWatch('Amira');
    await tapWatch('Start Practice');

    for (const [index, { name, swingCount }] of STUDENTS.entries()) {
      if (index > 0) {
        await tapWatch('End');
        await tapWatch('Save and next player');
        await tapWatch(name);
      }
      await playShots(Array(swingCount).fill({ type: 'drive' }));
      await expectVisible(watch.getByText(name));
    }
    await saveSession();

    await phone.getByRole('tab', { name: 'History' }).click();
    for (const { name, swingCount } of STUDENTS) {
      await filterByPlayer(phone, name);
      await expectVisible(phone.getByRole('button', { name: new RegExp(`^Practice.*${swingCount}\\sswings`) }));
    }
  });
});
