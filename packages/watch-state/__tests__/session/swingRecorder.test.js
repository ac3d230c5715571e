import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

describe('a drive while the player is to serve', () => {
  it.each([
    ['serve', 'after a rally', [[1, 0]]],
    ['drive', 'in the knock-up', []],
    ['drive', 'between games', [[11, 0]]],
    ['drive', 'after the match', [[11, 0], [11, 0], [11, 0]]],
  ])('is a %s %s', async (expectedType, _, gameScores) => {
    const watch = await launchWatch();
    await watch.startMatch(...gameScores);

    await watch.playSwings(1);

    expect((await watch.saveSession()).swings).toMatchObject([{ type: expectedType }]);
  });
});
