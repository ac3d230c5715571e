import { describe, it } from 'vitest';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';
import { openSession } from './support/sessionActions.js';

const SWING_COUNT = 12;

function createBackhands(followThroughFactor) {
  return Array(SWING_COUNT).fill({
    type: 'drive', strokeSide: 'backhand', quality: 1, backswingFactor: 1.15, rollFactor: 1.4, followThroughFactor,
  });
}

describe('a focus', () => {
  it('leads from a tip to a drill on the watch, whose result shows on the Focus screen', async () => {
    const {
      phone, tapWatch, playShots, saveSession,
    } = await openTestPreview();
    await tapWatch('Start Practice');
    await playShots(createBackhands(0.2));
    await saveSession();

    await openSession(phone);
    await phone.getByRole('button', { name: 'Work on this' }).first().click();
    await expectVisible(phone.getByRole('heading', { name: 'Finish your backhand drive' }));
    await expectVisible(phone.getByText('Ready on your watch'));

    await tapWatch(/^Backhand drive, Your focus/);
    await playShots(createBackhands(0.8));
    await saveSession();

    await expectVisible(phone.getByLabel(/^In drills: (9\d|1[0-2]\d)°$/));
  });
});
