import { describe, expect, it } from 'vitest';
import { runSimulation } from '../simulate/runSimulation.js';

const RUNS_PER_TEST = 25;

describe('the fault simulation', () => {
  it.each([1, 26, 51, 76])(`keeps every guarantee in ${RUNS_PER_TEST} runs from seed %i`, async (firstSeed) => {
    let savedCount = 0;

    for (let seed = firstSeed; seed < firstSeed + RUNS_PER_TEST; seed += 1) {
      const result = await runSimulation(seed);
      expect(result.violations, `seed ${seed}`).toEqual([]);
      savedCount += result.savedCount;
    }

    expect(savedCount).toBeGreaterThan(RUNS_PER_TEST);
  });

  it('repeats a run from its seed', async () => {
    expect(await runSimulation(7)).toEqual(await runSimulation(7));
  });
});
