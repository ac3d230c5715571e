import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

describe('scoring', () => {
  it('lets a new server switch box', async () => {
    const watch = await launchWatch();
    await watch.startMatch([0, 1]);

    await watch.tapControls('switchBox');

    expect(watch.findControl('switchBox').label).toBe('L');
  });

  it('fixes the box while the server keeps serving', async () => {
    const watch = await launchWatch();

    await watch.startMatch([1, 0]);

    expect(watch.findControl('switchBox')).toMatchObject({ label: 'L', action: null });
  });

  it('ignores score taps once the match is over', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 0], [11, 0], [11, 0]);
    await watch.host.advanceTime(1000);

    watch.host.getRuntime().sendTap('awardPoint:opp');

    expect(watch.getPoints()).toEqual([11, 0]);
  });

  it('undoes the match-winning point after Resume from the summary', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 0], [11, 0], [11, 0]);
    await watch.host.advanceTime(5 * MINUTE_MS);

    await watch.tapControls('endSession', 'resumeSession', 'undoPoint');

    expect(watch.getPoints()).toEqual([10, 0]);
  });
});

describe('haptics', () => {
  it.each([
    ['pointMe', [[1, 0]]],
    ['pointOpp', [[0, 1]]],
    ['deuce', [[10, 10]]],
    ['gamePoint', [[3, 10]]],
    ['matchPoint', [[0, 11], [0, 11], [0, 10]]],
    ['gameOver', [[11, 0]]],
    ['matchOver', [[11, 0], [11, 0], [11, 0]]],
  ])('plays %s at %j', async (haptic, gameScores) => {
    const watch = await launchWatch();

    await watch.startMatch(...gameScores);

    expect(watch.listHaptics().at(-1)).toBe(haptic);
  });

  it('plays one haptic a point', async () => {
    const watch = await launchWatch();

    await watch.startMatch([11, 11]);
    await watch.host.advanceTime(MINUTE_MS);

    expect(watch.listHaptics()).toHaveLength(22);
  });

  it('plays only the undo haptic when undo returns to a game point', async () => {
    const watch = await launchWatch();
    await watch.startMatch([10, 10]);
    watch.clearEffects();

    await watch.tapControls('undoPoint');

    expect(watch.listHaptics()).toEqual(['undo']);
  });
});

describe('rest', () => {
  it('counts down from the end of the game', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);

    await watch.host.advanceTime(25000);

    expect(watch.getViewModel()).toMatchObject({
      headline: { text: 'Game won 11–7' }, countdown: { text: '1:05' },
    });
  });

  it.each([
    [74, []],
    [75, ['restWarning']],
    [89, ['restWarning']],
    [120, ['restWarning', 'restOver']],
  ])('after %i s has played %j', async (secondCount, expectedHaptics) => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);
    watch.clearEffects();

    await watch.host.advanceTime(secondCount * 1000);

    expect(watch.listHaptics()).toEqual(expectedHaptics);
  });

  it('plays only the final haptic when the app was suspended past both deadlines', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);
    watch.clearEffects();

    watch.host.skipTime(91000);
    watch.host.emitDueEvents();

    expect(watch.listHaptics()).toEqual(['restOver']);
  });

  it('ends when a point is scored', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7], [0, 1]);
    watch.clearEffects();

    await watch.host.advanceTime(2 * MINUTE_MS);

    expect(watch.listHaptics()).toEqual([]);
  });

  it('plays no haptic on the summary', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);
    await watch.tapControls('endSession');
    watch.clearEffects();

    await watch.host.advanceTime(2 * MINUTE_MS);

    expect(watch.listHaptics()).toEqual([]);
  });

  it('keeps its deadline when the first point of the next game is undone', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7], [0, 1]);
    await watch.host.advanceTime(29000);

    await watch.tapControls('undoPoint');

    expect(watch.getViewModel().countdown.text).toBe('1:00');
  });

  it('lets undo reopen the previous game', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);

    await watch.tapControls('undoPoint');

    expect(watch.getPoints()).toEqual([10, 7]);
  });

  it('disables undo once it is over', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);

    await watch.host.advanceTime(90000);

    expect(watch.findControl('undoPoint').action).toBeNull();
  });

  it('is unaffected by a change of the wall clock', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7]);

    watch.host.shiftWallClock(60 * MINUTE_MS);
    await watch.host.advanceTime(1000);

    expect(watch.getViewModel().countdown.text).toBe('1:29');
  });
});
