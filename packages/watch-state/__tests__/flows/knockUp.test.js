import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

async function startKnockUp(options) {
  const watch = await launchWatch(options);
  await watch.tapControls('openScreen:matchSetup', 'startKnockUp');
  return watch;
}

describe('the knock-up', () => {
  it('counts down from four minutes', async () => {
    const watch = await startKnockUp();

    await watch.host.advanceTime(82000);

    expect(watch.findBlock('countdown').text).toBe('2:38');
  });

  it.each([
    [119, []],
    [120, ['halfTime']],
    [239, ['halfTime']],
    [300, ['halfTime', 'restOver']],
  ])('after %i s has played %j', async (secondCount, expectedHaptics) => {
    const watch = await startKnockUp();

    await watch.host.advanceTime(secondCount * 1000);

    expect(watch.listHaptics()).toEqual(expectedHaptics);
  });

  it('returns to the choice of server when its time is up', async () => {
    const watch = await startKnockUp();

    await watch.host.advanceTime(4 * MINUTE_MS);

    expect(watch.getViewModel().screen).toBe('matchSetup');
  });

  it('stops the ticks on Ready', async () => {
    const watch = await startKnockUp();

    await watch.tapControls('endKnockUp');

    expect(watch.host.areTicksRunning()).toBe(false);
  });

  it('adds no swing to the match', async () => {
    const watch = await startKnockUp();
    await watch.playSwings(5);
    await watch.tapControls('endKnockUp', 'startMatch');
    await watch.playSwings(2);

    expect((await watch.saveSession()).swings).toHaveLength(2);
  });

  it.each([['watchOs', 'running'], ['wearOs', null]])('on %s has the workout state %s', async (platform, expectedState) => {
    const watch = await startKnockUp({ platform });

    expect(watch.host.getWorkoutState()).toBe(expectedState);
  });

  it('discards its workout on Ready', async () => {
    const watch = await startKnockUp({ platform: 'watchOs' });

    await watch.tapControls('endKnockUp');

    expect(watch.host.getWorkoutState()).toBeNull();
  });
});
