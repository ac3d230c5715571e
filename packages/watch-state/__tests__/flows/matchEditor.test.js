import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';
import { listGameScores, restartAndResume } from '../support.js';

async function pauseMatchAt(...gameScores) {
  const watch = await launchWatch();
  await watch.startMatch(...gameScores);
  await watch.tapControls('pauseSession');
  return watch;
}

describe('Pause', () => {
  it('offers Resume, Set score, Format and End', async () => {
    const watch = await pauseMatchAt([3, 2]);

    expect(watch.findBlock('actions').controls.map(({ label }) => label))
      .toEqual(['Resume', 'Set score', 'Format', 'End']);
  });

  it('shows the time played, which does not advance', async () => {
    const watch = await pauseMatchAt([3, 2]);

    await watch.host.advanceTime(MINUTE_MS);
    await watch.tapControls('openSetScore', 'dismissPrompt');

    expect(watch.findBlock('title').text).toBe('Paused · 0:05');
  });

  it('vibrates', async () => {
    expect((await pauseMatchAt()).listHaptics()).toEqual(['stop']);
  });

  it('stops the sensors', async () => {
    expect((await pauseMatchAt()).host.areSensorsRunning()).toBe(false);
  });

  it('keeps the rest timer running', async () => {
    const watch = await pauseMatchAt([11, 0]);

    await watch.host.advanceTime(2 * MINUTE_MS);

    expect(watch.listHaptics().slice(-2)).toEqual(['restWarning', 'restOver']);
  });

  it('is replaced by End in a finished match', async () => {
    const watch = await launchWatch();

    await watch.startMatch([11, 0], [11, 0], [11, 0]);

    expect(watch.getViewModel().controls.map(({ id }) => id)).toEqual(['undoPoint', 'endSession']);
  });
});

describe('Set score', () => {
  async function correctToFiveOne() {
    const watch = await pauseMatchAt([3, 2]);
    await watch.tapControls('openSetScore', 'stepPoints:me:1', 'stepPoints:me:1', 'stepPoints:opp:-1');
    await watch.tapControls('showPrompt:setServer', 'applyScore:opp');
    return watch;
  }

  it('returns to play with both numbers and the server', async () => {
    const watch = await correctToFiveOne();

    expect(watch.getViewModel().tiles).toMatchObject([{ value: '5' }, { value: '1', isSelected: true }]);
  });

  it('is undone with one tap', async () => {
    const watch = await correctToFiveOne();

    await watch.tapControls('undoPoint');

    expect(watch.getPoints()).toEqual([3, 2]);
  });

  it('survives a restart', async () => {
    const watch = await correctToFiveOne();

    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([5, 1]);
  });

  it('is saved as one entry after the real rallies', async () => {
    const watch = await correctToFiveOne();

    const { points } = await watch.saveSession();

    expect(points.map(({ kind }) => kind)).toEqual([...Array(5).fill('rally'), 'setScore']);
  });

  it('changes nothing when the player goes back', async () => {
    const watch = await pauseMatchAt([3, 2]);

    await watch.tapControls('openSetScore', 'stepPoints:me:1', 'dismissPrompt', 'resumeSession');

    expect(watch.getPoints()).toEqual([3, 2]);
  });

  it('starts the rest with a score that ends the game', async () => {
    const watch = await pauseMatchAt([10, 4]);

    await watch.tapControls('openSetScore', 'stepPoints:me:1', 'applyScore');

    expect(watch.getViewModel()).toMatchObject({ headline: { text: 'Game won 11–4' }, countdown: { text: '1:30' } });
  });

  it('reopens the game just ended, after its rest is over', async () => {
    const watch = await pauseMatchAt([11, 9]);
    await watch.host.advanceTime(3 * MINUTE_MS);

    await watch.tapControls('openSetScore', 'stepPoints:opp:1', 'showPrompt:setServer', 'applyScore:me');

    expect(watch.getPoints()).toEqual([11, 10]);
  });

  it('corrects the previous game and keeps the one in play', async () => {
    const watch = await pauseMatchAt([11, 8], [2, 1]);

    await watch.tapControls('openSetScore', 'selectGame:1', 'stepPoints:opp:1', 'applyScore');

    expect(listGameScores(await watch.saveSession())).toEqual([[11, 9], [2, 1]]);
  });

  it('refuses a score that no game reaches', async () => {
    const watch = await pauseMatchAt([11, 4]);

    await watch.tapControls('openSetScore', 'stepPoints:me:1');

    expect(watch.findControl('applyScore')).toMatchObject({ label: 'Not a game to 11', action: null });
  });

  it('cannot step below 0', async () => {
    const watch = await pauseMatchAt();

    await watch.tapControls('openSetScore');

    expect(watch.findControl('stepPoints:me:-1').action).toBeNull();
  });
});

describe('Format', () => {
  async function changeToFifteen() {
    const watch = await pauseMatchAt([11, 4], [10, 0]);
    await watch.tapControls('openFormat', 'editFormatOption:pointsToWin:15', 'applyFormat');
    return watch;
  }

  it('applies to the game in play, and leaves the finished one', async () => {
    const watch = await changeToFifteen();

    await watch.playRallies('me');

    expect((await watch.saveSession()).games.map(({ winner }) => winner)).toEqual(['me', null]);
  });

  it('is saved with the session after a restart', async () => {
    const watch = await changeToFifteen();

    await restartAndResume(watch);

    expect((await watch.saveSession()).session.matchFormat.pointsToWin).toBe(15);
  });

  it('is remembered for the next match', async () => {
    const watch = await changeToFifteen();

    await watch.tapControls('endSession', 'saveAndPlayAgain');

    expect(watch.findControl('openScreen:format').label).toBe('Best of 5 · to 15 ›');
  });

  it('disables a single game once game 2 has a point', async () => {
    const watch = await pauseMatchAt([11, 4], [1, 0]);

    await watch.tapControls('openFormat');

    expect(watch.findControl('editFormatOption:bestOf:1').action).toBeNull();
  });

  it('adds no entry when nothing changed', async () => {
    const watch = await pauseMatchAt();

    await watch.tapControls('openFormat', 'applyFormat', 'resumeSession');

    expect(watch.findControl('undoPoint').action).toBeNull();
  });
});
