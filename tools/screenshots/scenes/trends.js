import moment from 'moment';
import { createSessionOn, FIXED_NOW_MS } from '../../../test/factories/time.js';
import { LONG_NAME } from '../longName.js';

const OPPONENT_NAMES = ['Ali', 'Bo', 'Cat', 'Dev', LONG_NAME];

function createSessionsEvery(dayCount, scores, getOverrides = () => ({})) {
  return scores.map((score, index) => {
    const date = moment.utc(FIXED_NOW_MS).subtract(dayCount * (scores.length - 1 - index), 'days');
    return createSessionOn(date.format('YYYY-MM-DD'), score, getOverrides(index));
  });
}

const SESSIONS_BY_CHART = {
  'trends-first-fortnight': createSessionsEvery(3, [61, 66, 63, 68]),
  'trends-fortnightly': createSessionsEvery(14, [64, 61, 67, 70, 68, 73, 72]),
  'trends-level-change': createSessionsEvery(7, [80, 84, 83, 70, 72], (index) => (
    { skillLevel: index < 3 ? 'beginner' : 'intermediate' }
  )),
  'trends-grading-change': createSessionsEvery(5, [80, 84, 83, 70, 72, 71, 74, 73, 76], (index) => (
    { gradingVersion: index < 3 ? 1 : 2 }
  )),
};

function createScene(name, options, playSteps) {
  return {
    name,
    device: 'phone',
    options: { nowMs: FIXED_NOW_MS, ...options },
    async playScene(preview) {
      const pressControl = (role, controlName) => (
        preview.phone.getByRole(role, { name: controlName }).first().click()
      );
      await pressControl('tab', 'Trends');
      await playSteps({ ...preview, pressControl, goBack: () => pressControl('tab', 'Trends') });
    },
  };
}

export default [
  createScene('trends-season', { demoWeekCount: 30 }, async ({
    pressControl, goBack, captureScreen, capturePages,
  }) => {
    await captureScreen('trends-many-unlocked');
    await pressControl('button', 'Close');
    await capturePages('trends');
    await pressControl('radio', '4 weeks');
    await captureScreen('trends-four-weeks');
    await pressControl('img', /^Quality over/);
    await captureScreen('trends-week');
    await goBack();

    await pressControl('button', /^Average quality/);
    await pressControl('radio', '3 months');
    await capturePages('trends-history');
    await goBack();
    await pressControl('button', /^Backhand drive/);
    await captureScreen('trends-history-one-shot');

    await goBack();
    await pressControl('button', 'See all achievements');
    await capturePages('trends-achievements');
    await goBack();
    await pressControl('button', /: won \d+, lost/);
    await captureScreen('trends-head-to-head');
    await goBack();
    await pressControl('button', 'Player: Me');
    await pressControl('radio', 'Amira');
    await capturePages('trends-student');
  }),

  createScene('trends-years', { demoWeekCount: 110 }, async ({ pressControl, captureScreen, capturePages }) => {
    await pressControl('button', 'Close');
    await pressControl('radio', '1 year');
    await capturePages('trends-year');
    await pressControl('button', /^Average quality/);
    await captureScreen('trends-year-history');
  }),

  createScene('trends-first-session', { sessions: [createSessionOn('2027-01-06')] }, async ({
    pressControl, captureScreen, capturePages,
  }) => {
    await capturePages('trends-first-session');
    await pressControl('button', /^Average quality/);
    await captureScreen('trends-first-session-history');
  }),

  ...Object.entries(SESSIONS_BY_CHART).map(([name, sessions]) => (
    createScene(name, { sessions }, async ({ phone, pressControl, captureScreen }) => {
      await pressControl('button', 'Close');
      await phone.getByRole('button', { name: /^Consistency/ }).scrollIntoViewIfNeeded();
      await captureScreen(name);
    })
  )),

  createScene('trends-after-a-break', {
    sessions: OPPONENT_NAMES.map((opponentName, index) => (
      createSessionOn(`2026-09-1${index}`, 75, { opponentName, gameScores: Array(3).fill([11, 7]) })
    )),
  }, async ({ pressControl, captureScreen, capturePages }) => {
    await pressControl('button', 'Close');
    await capturePages('trends-no-streak');
    await pressControl('button', 'See all opponents');
    await captureScreen('trends-opponents');
    await pressControl('button', LONG_NAME);
    await captureScreen('trends-head-to-head-long-name');
  }),

  ...[['empty', 'working'], ['loading', 'slow'], ['error', 'failing']].map(([state, condition]) => ({
    name: `trends-${state}`,
    device: 'phone',
    async playScene({ phone, selectSetting, captureScreen }) {
      const tab = phone.getByRole('tab', { name: 'Trends' });
      await tab.waitFor();
      await selectSetting('database', condition);
      await tab.click();
      await captureScreen(`trends-${state}`);
    },
  })),
];
