import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../test/factories/watch.js';

async function tapAfter(watch, delayMs, action) {
  watch.host.skipTime(delayMs);
  watch.host.getRuntime().sendTap(action);
  await watch.waitUntilIdle();
}

async function playToThreeTwo() {
  const watch = await launchWatch();
  await watch.startMatch([2, 2]);
  await watch.playRallies('me');
  return watch;
}

describe('a second tap within 500 ms', () => {
  it('does not score again', async () => {
    const watch = await playToThreeTwo();

    await tapAfter(watch, 499, 'awardPoint:opp');

    expect(watch.getPoints()).toEqual([3, 2]);
  });

  it('does not undo a second point', async () => {
    const watch = await playToThreeTwo();
    await watch.tapControls('undoPoint');

    await tapAfter(watch, 100, 'undoPoint');

    expect(watch.getPoints()).toEqual([2, 2]);
  });

  it('does not save after End', async () => {
    const watch = await playToThreeTwo();
    await watch.tapControls('endSession');

    await tapAfter(watch, 100, 'saveSession');

    expect(watch.getViewModel().screen).toBe('summary');
  });

  it('does not score after Resume', async () => {
    const watch = await playToThreeTwo();
    await watch.tapControls('endSession', 'resumeSession');

    await tapAfter(watch, 100, 'awardPoint:me');

    expect(watch.getPoints()).toEqual([3, 2]);
  });

  it('does not confirm Discard', async () => {
    const watch = await playToThreeTwo();
    await watch.tapControls('endSession', 'requestDiscard');

    await tapAfter(watch, 100, 'discardSession');

    expect(watch.getViewModel().screen).toBe('confirmDiscard');
  });

  it('can undo the point just scored', async () => {
    const watch = await playToThreeTwo();

    await tapAfter(watch, 100, 'undoPoint');

    expect(watch.getPoints()).toEqual([2, 2]);
  });

  it('can pass through match setup', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:matchSetup');

    await tapAfter(watch, 100, 'startMatch');

    expect(watch.getViewModel().screen).toBe('live');
  });

  it('does not delay the next tap', async () => {
    const watch = await playToThreeTwo();
    await tapAfter(watch, 400, 'awardPoint:me');

    await tapAfter(watch, 100, 'awardPoint:opp');

    expect(watch.getPoints()).toEqual([3, 3]);
  });
});
