import { describe, expect, it } from 'vitest';
import { LAUNCH_EPOCH_MS, launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

describe('ending a session', () => {
  it('stops the sensors', async () => {
    const watch = await launchWatch();

    await watch.tapControls('startPractice', 'endSession');

    expect(watch.listEffects('stopSensors')).toHaveLength(1);
  });

  it('saves a match that is not over as unfinished', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 5], [3, 2]);

    const { session } = await watch.saveSession();

    expect(session.matchResult).toBe('unfinished');
  });

  it('saves once when Save is tapped twice', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice', 'endSession');
    await watch.host.advanceTime(1000);

    watch.host.getRuntime().sendTap('saveSession');
    watch.host.getRuntime().sendTap('saveSession');
    await watch.waitUntilIdle();

    expect(watch.listEffects('sendFile')).toHaveLength(1);
  });

  it('returns to the summary when a discard is not confirmed', async () => {
    const watch = await launchWatch();

    await watch.tapControls('startPractice', 'endSession', 'requestDiscard', 'dismissPrompt');

    expect(watch.getViewModel().screen).toBe('summary');
  });

  it('leaves no file of a discarded session', async () => {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);

    await watch.tapControls('endSession', 'requestDiscard', 'discardSession');

    expect([...watch.host.files.keys()]).toEqual(['settings.json']);
  });

  it('saves a summary that is left alone for an hour', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice', 'endSession');

    await watch.host.advanceTime(61 * MINUTE_MS);

    expect(await watch.pullPayloads()).toHaveLength(1);
  });
});

describe('a failed save', () => {
  async function failToSaveMatch() {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.startMatch([3, 2]);
    watch.host.setStorageFull(true);
    await watch.tapControls('endSession', 'saveSession');
    watch.host.setStorageFull(false);
    return watch;
  }

  it('is reported', async () => {
    const watch = await failToSaveMatch();

    expect(watch.findBlock('title').text).toBe('Couldn’t save');
  });

  it('succeeds on a retry', async () => {
    const watch = await failToSaveMatch();

    await watch.tapControls('saveSession');

    const [payload] = await watch.pullPayloads();
    expect(payload.points).toHaveLength(5);
  });

  it('is retried when left alone for an hour', async () => {
    const watch = await failToSaveMatch();

    await watch.host.advanceTime(61 * MINUTE_MS);

    expect(await watch.pullPayloads()).toHaveLength(1);
  });

  it('does not count as saved once play has resumed', async () => {
    const watch = await failToSaveMatch();
    await watch.tapControls('dismissPrompt', 'resumeSession');

    await watch.host.launchApp();

    expect(watch.getViewModel().screen).toBe('resume');
  });
});

describe('15 idle minutes', () => {
  async function leaveMatchIdle() {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    await watch.host.advanceTime(15 * MINUTE_MS);
    return watch;
  }

  it('bring up a question', async () => {
    const watch = await leaveMatchIdle();

    expect(watch.findBlock('title').text).toBe('Still playing?');
  });

  it('are trimmed from the session', async () => {
    const watch = await leaveMatchIdle();

    const { session, points } = await watch.saveSession();

    expect(session.endedAt).toBe(points.at(-1).scoredAt);
  });

  it('are kept when the player goes on', async () => {
    const watch = await leaveMatchIdle();
    await watch.tapControls('resumeSession');

    const { session } = await watch.saveSession();

    expect(session.endedAt).toBeGreaterThan(LAUNCH_EPOCH_MS + 15 * MINUTE_MS);
  });

  it('end with the next swing', async () => {
    const watch = await leaveMatchIdle();

    await watch.playSwings(1);

    expect(watch.getViewModel().screen).toBe('live');
  });
});

describe('a workout that another app ends', () => {
  it('vibrates, because its notice covers the score', async () => {
    const watch = await launchWatch();
    await watch.startMatch();

    watch.host.preemptWorkout();

    expect(watch.listHaptics()).toEqual(['attention']);
  });

  it('is reported, and play goes on', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.startMatch([3, 2]);

    watch.host.preemptWorkout();
    await watch.tapControls('dismissPrompt');

    expect(watch.getPoints()).toEqual([3, 2]);
  });
});
