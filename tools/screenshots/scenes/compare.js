import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { createSessionOn, FIXED_NOW_MS } from '../../../test/factories/time.js';
import { LONG_NAME } from '../longName.js';

const STUDENT = { id: 'student', name: LONG_NAME, nowMs: 0 };

/** Opens Compare from the owner's latest session, with the database in databaseCondition. */
async function openCompare({ phone, selectSetting }, databaseCondition = 'working') {
  await phone.getByRole('button', { name: /^(Match|Practice)/ }).first().click();
  const compareButton = phone.getByRole('button', { name: 'Compare' });
  await compareButton.waitFor();
  await selectSetting('database', databaseCondition);
  await compareButton.click();
}

export default [
  {
    name: 'compare-matches',
    device: 'phone',
    options: { nowMs: FIXED_NOW_MS, demoWeekCount: 30 },
    async playScene(preview) {
      await openCompare(preview);
      await preview.capturePages('compare');
      await preview.phone.getByRole('button', { name: /^Earlier session/ }).click();
      await preview.captureScreen('compare-picker');
      await preview.phone.getByRole('radio', { name: /drill/ }).first().click();
      await preview.capturePages('compare-drill');
    },
  },
  {
    name: 'compare-score-only',
    device: 'phone',
    options: {
      prepareDatabase: (database) => createProfile(database, STUDENT),
      sessions: [
        createSessionOn('2026-12-30', 64, { profileId: STUDENT.id }),
        createSessionOn('2027-01-06', 0, { swings: [], avgHeartRate: null, gameScores: [[11, 7], [4, 6]] }),
      ],
    },
    async playScene(preview) {
      await openCompare(preview);
      await preview.capturePages('compare-score-only');
    },
  },
  ...[['empty', 'working'], ['loading', 'slow'], ['error', 'failing']].map(([state, condition]) => ({
    name: `compare-${state}`,
    device: 'phone',
    options: { sessions: [createSessionOn('2027-01-06')] },
    async playScene(preview) {
      await openCompare(preview, condition);
      await preview.captureScreen(`compare-${state}`);
    },
  })),
];
