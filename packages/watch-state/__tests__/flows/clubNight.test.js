import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

async function openSetup(recentOpponentNames = ['Marcus Webb', 'Court 2: Jo']) {
  const watch = await launchWatch();
  await watch.pushSettings({ profiles: [createPhoneProfile({ recentOpponentNames })] });
  await watch.tapControls('openScreen:matchSetup');
  return watch;
}

describe('a single game', () => {
  async function winSingleGame() {
    const watch = await openSetup();
    await watch.tapControls('openScreen:format', 'setFormatOption:bestOf:1', 'openScreen:matchSetup', 'startMatch');
    await watch.playRallies('opp', ...Array(11).fill('me'));
    await watch.tapControls('endSession');
    return watch;
  }

  it('is headlined by its points', async () => {
    const watch = await winSingleGame();

    expect(watch.findBlock('result').text).toBe('Won 11–1');
  });

  it('is stored as a win by Save and play again', async () => {
    const watch = await winSingleGame();

    await watch.tapControls('saveAndPlayAgain');

    expect(await watch.pullPayloads()).toMatchObject([{ session: { matchResult: 'won' } }]);
  });

  it('is named at the top of the setup that Save and play again opens', async () => {
    const watch = await winSingleGame();

    await watch.tapControls('saveAndPlayAgain');

    expect(watch.getViewModel().blocks[0].control.label).toBe('One game · to 11 ›');
  });
});

describe('the opponent', () => {
  async function playAgainst(name) {
    const watch = await openSetup();
    await watch.tapControls('openScreen:opponent', `selectOpponent:${name}`, 'startMatch');
    return watch;
  }

  it.each(['Marcus Webb', 'Court 2: Jo'])('%s is saved with the match', async (name) => {
    const watch = await playAgainst(name);

    expect((await watch.saveSession()).session.opponentName).toBe(name);
  });

  it('is named on the score tile', async () => {
    const watch = await playAgainst('Marcus Webb');

    expect(watch.findControl('awardPoint:opp').label).toBe('Marcus');
  });

  it('is asked for again after Save and play again', async () => {
    const watch = await playAgainst('Marcus Webb');

    await watch.tapControls('endSession', 'saveAndPlayAgain');

    expect(watch.findControl('selectOpponent:Marcus Webb').isSelected).toBe(true);
  });

  it('is cleared by Someone else', async () => {
    const watch = await playAgainst('Marcus Webb');

    await watch.tapControls('endSession', 'saveAndPlayAgain', 'selectOpponent', 'startMatch');

    expect((await watch.saveSession()).session.opponentName).toBeNull();
  });

  it('is not carried into a match that starts from home', async () => {
    const watch = await playAgainst('Marcus Webb');
    await watch.saveSession();

    await watch.startMatch();

    expect(watch.findControl('awardPoint:opp').label).toBe('Opp');
  });

  it('is not offered when the phone has sent no names', async () => {
    const watch = await openSetup([]);

    expect(watch.findControl('openScreen:opponent')).toBeUndefined();
  });
});

it('starts the same practice at once on Save and play again', async () => {
  const watch = await launchWatch();

  await watch.tapControls('startPractice', 'endSession', 'saveAndPlayAgain');

  expect((await watch.saveSession()).session).toMatchObject({ id: 'session-2', kind: 'practice' });
});
