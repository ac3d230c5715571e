import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { createSessionOn, FIXED_NOW_MS } from '../../../test/factories/time.js';

const STUDENT = { id: 'student', name: 'Maximiliana Featherstonehaugh-Montgomery', nowMs: 0 };

/** Returns a scene that starts on the owner's latest session. */
function createScene(name, options, playSteps) {
  return {
    name,
    device: 'phone',
    options: { nowMs: FIXED_NOW_MS, ...options },
    async playScene(preview) {
      const { phone } = preview;
      await phone.getByRole('button', { name: /^(Match|Practice)/ }).first().click();
      await playSteps({
        ...preview,
        openCompare: () => phone.getByRole('button', { name: 'Compare' }).click(),
        openPicker: () => phone.getByRole('button', { name: /^Earlier session/ }).click(),
      });
    },
  };
}

export default [
  createScene('compare-matches', { demoWeekCount: 30 }, async (preview) => {
    await preview.openCompare();
    await preview.capturePages('compare');
    await preview.openPicker();
    await preview.captureScreen('compare-picker');
    await preview.phone.getByRole('radio', { name: /drill/ }).first().click();
    await preview.capturePages('compare-drill');
  }),

  createScene('compare-score-only', {
    prepareDatabase: (database) => createProfile(database, STUDENT),
    sessions: [
      createSessionOn('2026-12-30', 64, { profileId: STUDENT.id }),
      createSessionOn('2027-01-06', 0, { swings: [], avgHeartRate: null, gameScores: [[11, 7], [4, 6]] }),
    ],
  }, async (preview) => {
    await preview.openCompare();
    await preview.capturePages('compare-score-only');
  }),

  ...[['empty', 'working'], ['loading', 'slow'], ['error', 'failing']].map(([state, condition]) => (
    createScene(`compare-${state}`, { sessions: [createSessionOn('2027-01-06')] }, async (preview) => {
      await preview.selectSetting('database', condition);
      await preview.openCompare();
      await preview.captureScreen(`compare-${state}`);
    })
  )),
];
