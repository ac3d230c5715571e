import { createSwingAnalyzer } from '@tinless/core';
import {
  describe, expect, it, vi,
} from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

vi.mock('@tinless/core', async (importOriginal) => {
  const core = await importOriginal();
  return { ...core, createSwingAnalyzer: vi.fn(core.createSwingAnalyzer) };
});

describe('a drive while the player is to serve', () => {
  it.each([
    ['serve', 'after a rally', [[1, 0]]],
    ['drive', 'before the first point', []],
    ['drive', 'between games', [[11, 0]]],
  ])('is a %s %s', async (expectedType, _, gameScores) => {
    const watch = await launchWatch();
    await watch.startMatch(...gameScores);

    await watch.playSwings(1);

    expect((await watch.saveSession()).swings).toMatchObject([{ type: expectedType }]);
  });
});

it.each([NaN, 501])('leaves out a swing whose peakSpeed is %d', async (peakSpeed) => {
  const analyzer = createSwingAnalyzer();
  const corruptSwing = (swing) => ({ ...swing, peakSpeed });
  createSwingAnalyzer.mockReturnValueOnce({
    ...analyzer, pushSamples: (samples) => analyzer.pushSamples(samples).map(corruptSwing),
  });
  const watch = await launchWatch();
  await watch.tapControls('startPractice');

  await watch.playSwings(1);

  expect((await watch.saveSession()).swings).toEqual([]);
});
