import { describe, expect, it } from 'vitest';
import { listRestHeartRates, splitHeartRateSamples } from '../../src/analytics/heartRate.js';
import { awardPoint, createMatchRows, setScore } from '../../src/index.js';
import { playMatch } from '../../../../test/factories/match.js';

function createSamples(startMs, sampleCount, intervalMs = 5000) {
  return Array.from({ length: sampleCount }, (_, index) => [startMs + index * intervalMs, 150]);
}

describe('splitHeartRateSamples', () => {
  it('splits at 20 minutes without a sample', () => {
    const runs = [createSamples(0, 10), createSamples(21 * 60000, 10)];

    expect(splitHeartRateSamples(runs.flat())).toEqual(runs);
  });

  it('does not split at a 30-second dropout', () => {
    const samples = [...createSamples(0, 10), ...createSamples(75000, 10)];

    expect(splitHeartRateSamples(samples)).toEqual([samples]);
  });

  it('does not split a long session that is sampled every 70 seconds', () => {
    expect(splitHeartRateSamples(createSamples(0, 600, 70000))).toHaveLength(1);
  });

  it('splits two samples that are 20 minutes apart', () => {
    expect(splitHeartRateSamples(createSamples(0, 2, 20 * 60000))).toHaveLength(2);
  });

  it('returns no run for no samples', () => {
    expect(splitHeartRateSamples([])).toEqual([]);
  });
});

describe('listRestHeartRates', () => {
  /** Game 1 ends at 110 s, and the first rally of game 2 is scored at nextRallyMs. */
  function createRecord(heartRateSamples, nextRallyMs = 230000) {
    const match = awardPoint(playMatch([[11, 0]], { rallyDurationMs: 10000 }), 'me', nextRallyMs);
    const { games, points, ...session } = createMatchRows(match, 'a');
    return { session: { ...session, heartRateSamples }, games, points };
  }

  it('returns the fall between the samples nearest to the start and end of the rest', () => {
    const record = createRecord([[100000, 168], [111000, 172], [199000, 131], [210000, 140]]);

    expect(listRestHeartRates(record)).toEqual([{
      gameIndex: 1, startBpm: 172, endBpm: 131, fallBpm: 41,
    }]);
  });

  it('starts a rest at the set-score entry that ends a game', () => {
    const score = { gameIndex: 1, myPoints: 11, oppPoints: 5 };
    const match = setScore(playMatch([[10, 5]]), score, 30000);
    const { games, points, ...matchFields } = createMatchRows(awardPoint(match, 'me', 150000), 'a');
    const session = { ...matchFields, heartRateSamples: [[30000, 170], [120000, 130]] };

    expect(listRestHeartRates({ session, games, points })).toMatchObject([{ fallBpm: 40 }]);
  });

  it('leaves out a rest that ends in a gap', () => {
    expect(listRestHeartRates(createRecord([[110000, 172], [150000, 150]]))).toEqual([]);
  });

  it('leaves out a rest that a rally ends within a minute', () => {
    expect(listRestHeartRates(createRecord(createSamples(100000, 30), 150000))).toEqual([]);
  });

  it('leaves out a long interval between two rallies of one game', () => {
    const match = playMatch([[2, 0]], { rallyDurationMs: 100000 });
    const { games, points, ...matchFields } = createMatchRows(match, 'a');
    const session = { ...matchFields, heartRateSamples: createSamples(0, 60) };

    expect(listRestHeartRates({ session, games, points })).toEqual([]);
  });
});
