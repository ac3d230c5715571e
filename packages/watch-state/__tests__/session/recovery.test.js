import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

const JOURNAL_NAME = 'journal-session-1.jsonl';

async function restartAndResume(watch) {
  await watch.host.launchApp();
  await watch.tapControls('resumeSession');
}

describe('after a crash', () => {
  it('resumes with the score, the undone point and the chosen box', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 4], [2, 4]);
    await watch.tapControls('undoPoint', 'switchBox');
    const expectedViewModel = watch.getViewModel();

    await restartAndResume(watch);

    expect(watch.getViewModel()).toEqual(expectedViewModel);
  });

  it('has the swings from 10 s before', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(3);
    await watch.host.advanceTime(10000);

    await restartAndResume(watch);

    expect(watch.findStatusItem('progress').text).toBe('3 swings');
  });

  it('saves with the time of the last checkpoint as the end', async () => {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    watch.host.killApp();
    await watch.host.advanceTime(600 * MINUTE_MS);

    await watch.host.launchApp();
    await watch.tapControls('saveSession');

    const [{ session, points }] = await watch.pullPayloads();
    expect(session.endedAt).toBe(points.at(-1).scoredAt);
  });

  it('keeps points in order when the wall clock went back', async () => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);
    watch.host.shiftWallClock(-600 * MINUTE_MS);

    await restartAndResume(watch);
    await watch.playRallies('me');

    const { points } = await watch.saveSession();
    expect(points[1].scoredAt).toBeGreaterThan(points[0].scoredAt);
  });

  it('discards a recovered workout that has no session', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.tapControls('startPractice');
    watch.host.files.delete(JOURNAL_NAME);

    await watch.host.launchApp();

    expect(watch.listEffects('discardWorkout')).toMatchObject([{ sessionId: 'session-1' }]);
  });
});

describe('an hour with Resume unanswered', () => {
  async function crashMidMatch() {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.startMatch([3, 2]);
    await watch.host.launchApp();
    return watch;
  }

  it('ends a workout that outlived the crash, at the last point', async () => {
    const watch = await crashMidMatch();

    await watch.host.advanceTime(60 * MINUTE_MS);

    const [{ points }] = await watch.pullPayloads();
    expect(watch.host.writtenWorkouts).toMatchObject([{ endedAt: points.at(-1).scoredAt }]);
  });

  it('leaves the question when no workout is running', async () => {
    const watch = await crashMidMatch();
    watch.host.preemptWorkout();

    await watch.host.advanceTime(60 * MINUTE_MS);

    expect(watch.getViewModel().screen).toBe('resume');
  });
});

describe('a journal', () => {
  it.each([0, 0.5, 1])('loses no point to an append that fails after %d of its text', async (fraction) => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);

    watch.host.tearNextAppend(fraction);
    await watch.playRallies('me', 'opp');
    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([2, 1]);
  });

  it('keeps the points appended after a line that a crash tore', async () => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);
    watch.host.tearNextAppend();
    await watch.playRallies('me');
    await restartAndResume(watch);

    await watch.playRallies('opp');
    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([1, 1]);
  });

  it('catches up once full storage has space', async () => {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);
    await watch.startMatch([3, 2]);

    watch.host.setStorageFull(false);
    await watch.host.advanceTime(10000);
    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([3, 2]);
  });

  it('shows a warning while it cannot be written', async () => {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);

    await watch.startMatch([1, 0]);

    expect(watch.findStatusItem('storage').icon).toBe('warning');
  });
});

describe('a journal of a newer version', () => {
  async function launchWithNewerJournal() {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    const newerText = watch.host.files.get(JOURNAL_NAME).replace('"schemaVersion":1', '"schemaVersion":2');
    watch.host.files.set(JOURNAL_NAME, newerText);
    await watch.host.launchApp();
    return { watch, newerText };
  }

  it('is kept', async () => {
    const { watch, newerText } = await launchWithNewerJournal();

    expect(watch.host.files.get(JOURNAL_NAME)).toBe(newerText);
  });

  it('is reported on the home screen', async () => {
    const { watch } = await launchWithNewerJournal();

    expect(watch.findBlock('notice').text).toBe('1 session can’t be opened');
  });

  it('does not block the recovery of another session', async () => {
    const { watch } = await launchWithNewerJournal();
    await watch.startMatch([1, 0]);

    await watch.host.launchApp();
    await watch.tapControls('resumeSession');

    expect(watch.getPoints()).toEqual([1, 0]);
  });
});
