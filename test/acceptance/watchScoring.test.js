import { describe, expect, it } from 'vitest';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

/** Starts a match with me serving from the right, and plays it to gameScores. */
async function openMatch(...gameScores) {
  const preview = await openTestPreview();
  await preview.startMatch();
  for (const gameScore of gameScores) await preview.scoreGame(...gameScore);
  return preview;
}

async function expectPoints(watch, myPoints, oppPoints) {
  await expect.poll(() => watch.getByRole('button', { name: /^Point to/ }).allTextContents())
    .toEqual([`${myPoints}Me`, `${oppPoints}Opp`]);
}

describe('scoring on the watch', () => {
  it('ends the game and starts the 90-second rest with a point at 10–9', async () => {
    const { watch, awardRallies } = await openMatch([10, 9]);
    await expectVisible(watch.getByLabel('I serve from'));

    await awardRallies(['me']);

    await expectVisible(watch.getByText('Game won 11–9'));
    // The countdown follows the real clock, so a slow machine reads it some seconds later.
    await expectVisible(watch.getByText(/^1:(30|[12]\d)$/));
  });

  it('alerts deuce at 10–10', async () => {
    const { watch, listHaptics } = await openMatch([10, 10]);

    await expectVisible(watch.getByText('DEUCE'));
    expect((await listHaptics()).at(-1)).toBe('deuce');
  });

  it('continues a game past 11 with a lead of one', async () => {
    const { watch } = await openMatch([12, 11]);

    await expectPoints(watch, 12, 11);
  });

  it('ends a game after deuce with a lead of two', async () => {
    const { watch } = await openMatch([13, 11]);

    await expectVisible(watch.getByText('Game won 13–11'));
  });

  it('alerts match point at 10–8 and two games up', async () => {
    const { watch, listHaptics } = await openMatch([11, 0], [11, 0], [10, 8]);

    await expectVisible(watch.getByText('MATCH POINT'));
    expect((await listHaptics()).at(-1)).toBe('matchPoint');
  });

  it('moves the serve to the left box after the server wins from the right', async () => {
    const { watch, awardRallies } = await openMatch();
    await expectVisible(watch.getByLabel('I serve from the right').getByText('R'));

    await awardRallies(['me']);

    await expectVisible(watch.getByLabel('I serve from the left').getByText('L'));
  });

  it('adds a missed point through Pause and Set score', async () => {
    const { watch, tapWatch } = await openMatch([3, 2]);

    for (const name of ['Pause', 'Set score', 'One point more for Opp', 'Who serves', 'Opponent serves']) {
      await tapWatch(name);
    }

    await expectPoints(watch, 3, 3);
  });
});

describe('Undo on the watch', () => {
  async function undoHandOut() {
    const { watch, awardRallies, tapWatch } = await openMatch();
    await awardRallies(['me', 'opp']);
    await expectVisible(watch.getByLabel('Opponent serves from the right'));
    await tapWatch('Undo');
    return watch;
  }

  it('restores the score', async () => {
    await expectPoints(await undoHandOut(), 1, 0);
  });

  it('restores the server and box', async () => {
    const watch = await undoHandOut();

    await expectVisible(watch.getByLabel('I serve from the left'));
  });

  it('is disabled with no points', async () => {
    const { watch } = await openMatch();

    await expectVisible(watch.getByRole('button', { name: 'Undo', disabled: true }));
  });
});
