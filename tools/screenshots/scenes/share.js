import { goBack, openShareCard } from '../../../test/acceptance/support/sessionActions.js';
import { SPARSE_LABEL_BY_NAME, SPARSE_SESSIONS, TYPICAL_SESSIONS } from '../sessionKinds.js';

async function captureCards({ phone, captureScreen }, labelByName) {
  for (const [name, label] of Object.entries(labelByName)) {
    await openShareCard(phone, label);
    await captureScreen(`share-${name}`);
    await goBack(phone);
    await goBack(phone);
  }
}

export default [
  {
    name: 'share-typical',
    device: 'phone',
    options: TYPICAL_SESSIONS,
    async playScene(preview) {
      const { phone, captureScreen, selectSetting } = preview;
      await captureCards(preview, { drill: / drill/, practice: /^Practice/ });
      await openShareCard(phone, /^Match/);
      await captureScreen('share-match');
      await phone.getByRole('radio', { name: 'Story' }).click();
      await captureScreen('share-story');
      await selectSetting('shareSheet', 'failing');
      await phone.getByRole('button', { name: 'Share card' }).click();
      await phone.getByRole('alert').waitFor();
      await captureScreen('share-failed');
    },
  },
  {
    name: 'share-sparse',
    device: 'phone',
    options: SPARSE_SESSIONS,
    async playScene(preview) {
      const { phone, captureScreen } = preview;
      await captureCards(preview, SPARSE_LABEL_BY_NAME);
      await openShareCard(phone, SPARSE_LABEL_BY_NAME.unfinished);
      await phone.getByRole('switch', { name: 'Show names' }).click();
      await captureScreen('share-long-name');
      await phone.getByRole('switch', { name: 'Show the note' }).click();
      await captureScreen('share-long-note');
      await goBack(phone);
      await goBack(phone);
      await openShareCard(phone, SPARSE_LABEL_BY_NAME['single-game']);
      await phone.getByRole('switch', { name: 'Show the note' }).click();
      await captureScreen('share-note');
    },
  },
];
