import {
  createFinishSessions, DRILL, FINISH_TIP, MATCH, startFinishFocus,
} from '../../../test/factories/focus.js';
import { FIXED_NOW_MS } from '../../../test/factories/time.js';

const EARLIER_MATCHES = createFinishSessions(3, '2026-12-05', 'short', MATCH);
const GOOD_DRILLS = createFinishSessions(3, '2026-12-29', 'full', DRILL);
const createMatches = (finish) => createFinishSessions(3, '2026-12-30', finish, MATCH);

const LATER_SESSIONS_BY_STATE = {
  'too-early': [],
  'no-change': createMatches('short'),
  'drills-only': [...GOOD_DRILLS, ...createMatches('short')],
  worse: createMatches('shortest'),
  reached: [...GOOD_DRILLS, ...createMatches('full')],
};

function createScene(name, options, playSteps) {
  return {
    name: `focus-${name}`,
    device: 'phone',
    options: { nowMs: FIXED_NOW_MS, ...options },
    async playScene(preview) {
      const pressButton = (buttonName) => preview.phone.getByRole('button', { name: buttonName }).last().click();
      await preview.phone.getByRole('tab', { name: 'Trends' }).click();
      await playSteps({ ...preview, pressButton });
    },
  };
}

export default [
  createScene('season', { demoWeekCount: 30 }, async ({ pressButton, captureScreen, capturePages }) => {
    await pressButton(/^Your focus/);
    await capturePages('focus');
    await pressButton('Change focus');
    await capturePages('focus-choose');
    await pressButton('Start this focus');
    await captureScreen('focus-replace');
    await pressButton('Replace');
    await pressButton('End focus');
    await captureScreen('focus-end');
    await pressButton('End focus');
    await captureScreen('focus-none');
  }),

  createScene('first', {
    sessions: createFinishSessions(1, '2027-01-06', 'short', { tips: [FINISH_TIP] }),
    parameters: { link: 'unreachable' },
  }, async ({ pressButton, capturePages }) => {
    await pressButton('Close');
    await capturePages('focus-suggested');
    await pressButton('Work on this');
    await capturePages('focus-not-on-watch');
  }),

  ...Object.entries(LATER_SESSIONS_BY_STATE).map(([state, laterSessions]) => createScene(state, {
    sessions: [...EARLIER_MATCHES, ...laterSessions], prepareDatabase: startFinishFocus,
  }, async ({ pressButton, captureScreen }) => {
    await pressButton('Close');
    await captureScreen(`focus-${state}-on-trends`);
    await pressButton(/^Your focus/);
    await captureScreen(`focus-${state}`);
  })),
];
