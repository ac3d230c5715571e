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
  it('check 1: a point at 10–9 wins the game and starts the 90-second rest', async () => {
    const { watch, awardRallies } = await openMatch([10, 9]);
    await expectVisible(watch.getByLabel('I serve from'));

    await awardRallies(['me']);

    await expectVisible(watch.getByText('Game won 11–9'));
    // The countdown follows the real clock, so a slow machine reads it some seconds in.
    await expectVisible(watch.getByText(/^1:(30|[12]\d)$/));
  });

  it('check 2: 10–10 alerts deuce, and the game goes on until a lead of two', async () => {
    const { watch, awardRallies, listHaptics } = await openMatch([10, 10]);
    await expectVisible(watch.getByText('DEUCE'));
    expect((await listHaptics()).at(-1)).toBe('deuce');

    await awardRallies(['me', 'opp', 'me']);
    await expectPoints(watch, 12, 11);
    await awardRallies(['me']);

    await expectVisible(watch.getByText('Game won 13–11'));
  });

  it('check 3: 10–8 at two games up plays the match point haptic', async () => {
    const { watch, listHaptics } = await openMatch([11, 0], [11, 0], [10, 8]);

    await expectVisible(watch.getByText('MATCH POINT'));
    expect((await listHaptics()).at(-1)).toBe('matchPoint');
  });

  it('check 4: winning a rally from the right moves my serve to the left', async () => {
    const { watch, awardRallies } = await openMatch();
    await expectVisible(watch.getByLabel('I serve from the right').getByText('R'));

    await awardRallies(['me']);

    await expectVisible(watch.getByLabel('I serve from the left').getByText('L'));
  });

  it('check 5: Undo restores the score, server and box, and is disabled with no points', async () => {
    const { watch, awardRallies, tapWatch } = await openMatch();
    await awardRallies(['me', 'opp']);
    await expectVisible(watch.getByLabel('Opponent serves from the right'));

    await tapWatch('Undo');
    await expectPoints(watch, 1, 0);
    await expectVisible(watch.getByLabel('I serve from the left'));
    await tapWatch('Undo');

    await expectVisible(watch.getByRole('button', { name: 'Undo', disabled: true }));
  });
});
