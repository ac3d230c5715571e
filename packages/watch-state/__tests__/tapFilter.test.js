import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../test/factories/watch.js';
import { tapAfter } from './support.js';

async function playToThreeTwo() {
  const watch = await launchWatch();
  await watch.startMatch([3, 2]);
  return watch;
}

async function tapRepeatedly(watch, { action, tapCount, intervalMs }) {
  watch.host.skipTime(1000);
  for (let index = 0; index < tapCount; index += 1) await tapAfter(watch, intervalMs, action);
}

describe('repeated taps', () => {
  it.each([
    [10, 120, 1],
    [3, 299, 1],
    [5, 300, 5],
  ])('%i score taps %i ms apart give %i points', async (tapCount, intervalMs, expectedPoints) => {
    const watch = await launchWatch();
    await watch.startMatch();

    await tapRepeatedly(watch, { action: 'awardPoint:me', tapCount, intervalMs });

    expect(watch.getPoints()).toEqual([expectedPoints, 0]);
  });

  it('all count on a stepper', async () => {
    const watch = await playToThreeTwo();
    await watch.tapControls('pauseSession', 'openSetScore');

    await tapRepeatedly(watch, { action: 'stepPoints:me:1', tapCount: 5, intervalMs: 120 });

    expect(watch.findBlock('me').value).toBe('8');
  });

  it('extend a burst with a touch on a control that has left the screen', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:matchSetup');

    await tapAfter(watch, 200, 'openScreen:matchSetup');
    await tapAfter(watch, 200, 'startMatch');

    expect(watch.getViewModel().screen).toBe('matchSetup');
  });
});

describe('the second touch of a double tap', () => {
  const MATCH_ACTIONS = ['openScreen:matchSetup', 'startMatch', 'awardPoint:me'];

  it.each([
    ['setFirstServeOption:firstServer:opp', ['openScreen:matchSetup']],
    ['startMatch', ['openScreen:matchSetup']],
    ['selectSkillLevel:beginner', ['openScreen:player']],
    ['selectDrillShot:boast', ['openScreen:drill']],
    ['startPractice', ['startPractice', 'endSession', 'saveSession']],
    ['saveSession', ['startPractice', 'endSession']],
    ['discardSession', ['startPractice', 'endSession', 'requestDiscard']],
    ['undoPoint', MATCH_ACTIONS],
    ['endSession', [...MATCH_ACTIONS, 'pauseSession']],
    ['awardPoint:me', [...MATCH_ACTIONS, 'pauseSession', 'resumeSession']],
    ['stepPoints:me:1', [...MATCH_ACTIONS, 'pauseSession', 'openSetScore']],
  ])('does not perform %s after %j', async (action, previousActions) => {
    const watch = await launchWatch();
    await watch.tapControls(...previousActions);
    const expectedViewModel = watch.getViewModel();

    await tapAfter(watch, 150, watch.findControl(action).action);

    expect(watch.getViewModel()).toBe(expectedViewModel);
  });
});

describe('with the wrist down', () => {
  it.each(['pauseSession', 'undoPoint', 'switchBox'])('%s is ignored in a match', async (action) => {
    const watch = await launchWatch();
    await watch.startMatch([0, 1]);
    watch.host.setAmbient(true);
    const expectedViewModel = watch.getViewModel();

    await watch.tapControls(action);

    expect(watch.getViewModel()).toBe(expectedViewModel);
  });

  it('End is ignored in a practice', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    watch.host.setAmbient(true);

    await watch.tapControls('endSession');

    expect(watch.getViewModel().screen).toBe('live');
  });

  it('a score tap counts', async () => {
    const watch = await playToThreeTwo();
    watch.host.setAmbient(true);

    await watch.playRallies('opp');

    expect(watch.getPoints()).toEqual([3, 3]);
  });
});

it('accepts Undo on a screen that low battery has dimmed', async () => {
  const watch = await playToThreeTwo();
  watch.host.setBatteryPercent(8);

  await watch.tapControls('undoPoint');

  expect(watch.getPoints()).toEqual([2, 2]);
});
