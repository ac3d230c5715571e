import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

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

  it.each(['pauseSession', 'endSession'])('saves a match an hour after %s', async (action) => {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    await watch.tapControls(action);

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

  it('stops the workout and the ticks', async () => {
    const { host } = await failToSaveMatch();

    expect([host.getWorkoutState(), host.areTicksRunning()]).toEqual([null, false]);
  });

  it('leaves the workout to the phone after a retry', async () => {
    const watch = await failToSaveMatch();

    await watch.tapControls('saveSession');

    expect(await watch.pullPayloads()).toMatchObject([{ session: { healthState: 'pending' } }]);
  });

  it('is retried on the first event after an hour', async () => {
    const watch = await failToSaveMatch();
    watch.host.skipTime(61 * MINUTE_MS);

    watch.host.setAmbient(false);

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

  it('open the idle prompt', async () => {
    const watch = await leaveMatchIdle();

    expect(watch.findBlock('title').text).toBe('Still playing?');
  });

  it('are trimmed from the session', async () => {
    const watch = await leaveMatchIdle();

    const { session, points } = await watch.saveSession();

    expect(session.endedAt).toBe(points.at(-1).scoredAt);
  });

  it('are not ended by a single arm movement', async () => {
    const watch = await leaveMatchIdle();

    await watch.playSwings(1);
    await watch.host.advanceTime(MINUTE_MS);
    await watch.playSwings(1);

    expect(watch.getViewModel().screen).toBe('idle');
  });

  it('end with two consecutive swings', async () => {
    const watch = await leaveMatchIdle();

    await watch.playSwings(2);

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

  it('restarts on Play On', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.startMatch([3, 2]);
    watch.host.preemptWorkout();

    await watch.tapControls('restartWorkout');

    expect(watch.host.getWorkoutState()).toBe('running');
  });

  it('does not block scoring when the restart fails', async () => {
    const watch = await launchWatch({
      onEffect({ type }) {
        if (type === 'startWorkout') throw new Error('Another app has a running workout');
      },
    });
    await watch.startMatch();

    await watch.tapControls('restartWorkout', 'awardPoint:me');

    expect(watch.getPoints()).toEqual([1, 0]);
  });
});

describe('the workout', () => {
  it.each([
    ['paused', ['pauseSession']],
    ['paused', ['endSession']],
    ['running', ['pauseSession', 'resumeSession']],
    ['running', ['endSession', 'resumeSession']],
  ])('is %s after %j', async (expectedState, actions) => {
    const watch = await launchWatch();
    await watch.startMatch();

    await watch.tapControls(...actions);

    expect(watch.host.getWorkoutState()).toBe(expectedState);
  });
});

describe('a practice that is started by accident', () => {
  async function leavePractice(minuteCount) {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.tapControls('startPractice');
    await watch.host.advanceTime(minuteCount * MINUTE_MS);
    return watch;
  }

  it('leaves no session file when it is never answered', async () => {
    const watch = await leavePractice(80);

    expect([...watch.host.files.keys()]).toEqual(['settings.json']);
  });

  it('leaves no workout when it is never answered', async () => {
    const { host } = await leavePractice(80);

    expect([host.getWorkoutState(), host.writtenWorkouts]).toEqual([null, []]);
  });

  it('is stored by a tap on Save', async () => {
    const watch = await leavePractice(20);

    expect((await watch.saveSession()).session.kind).toBe('practice');
  });

  it('is stored by the automatic retry of a failed Save', async () => {
    const watch = await leavePractice(20);
    watch.host.setStorageFull(true);
    await watch.saveSession();
    watch.host.setStorageFull(false);
    watch.host.skipTime(61 * MINUTE_MS);

    watch.host.setAmbient(false);

    expect(await watch.pullPayloads()).toHaveLength(1);
  });
});
