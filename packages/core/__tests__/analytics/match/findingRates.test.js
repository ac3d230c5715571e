import Chance from 'chance';
import { describe, expect, it } from 'vitest';
import { analyzeMatch, createGame, DEFAULT_MATCH_FORMAT } from '../../../src/index.js';
import {
  createMatchRecord, hitSwings, PAUSE, tapPoint,
} from './createMatchRecord.js';

const TIMEOUT_MS = 120000;
const MEAN_SPEED_BY_TYPE = {
  drive: 85, crossCourt: 88, volley: 65, drop: 35,
};
const TYPE_WEIGHTS = [55, 20, 15, 10];

/** Swings vary as the recorded player's drives do: by 15 km/h and 32°. */
function simulateSwing(chance, speedOffset) {
  const type = chance.weighted(Object.keys(MEAN_SPEED_BY_TYPE), TYPE_WEIGHTS);
  return hitSwings(1, {
    type,
    strokeSide: chance.weighted(['forehand', 'backhand'], [2, 3]),
    peakSpeed: chance.normal({ mean: MEAN_SPEED_BY_TYPE[type] + speedOffset, dev: 15 }),
    followThroughDegrees: chance.normal({ mean: 90, dev: 32 }),
  });
}

/** Each rally adds its own speed offset, so swings within a rally are correlated. */
function simulateGame(chance, speedOffset) {
  const steps = [];
  const score = { myPoints: 0, oppPoints: 0 };
  while (!createGame(score, DEFAULT_MATCH_FORMAT).winner) {
    const winner = chance.pickone(['me', 'opp']);
    const rallyOffset = chance.normal({ mean: speedOffset, dev: 4 });
    const swingCount = Math.ceil(-4 * Math.log(1 - chance.random()));
    const swings = chance.n(() => simulateSwing(chance, rallyOffset), swingCount);
    steps.push([PAUSE, swings, tapPoint(winner)]);
    score[winner === 'me' ? 'myPoints' : 'oppPoints'] += 1;
  }
  return steps;
}

/** Returns the share of matches with a finding. Games after the first have laterSpeedOffset. */
function getFindingRate(matchCount, laterSpeedOffset) {
  const chance = new Chance(1);
  const speedOffsets = [0, ...Array(4).fill(laterSpeedOffset)];
  const hasFinding = () => {
    const steps = speedOffsets.map((speedOffset) => simulateGame(chance, speedOffset));
    return analyzeMatch(createMatchRecord(steps)).findings.length > 0;
  };
  return chance.n(hasFinding, matchCount).filter(Boolean).length / matchCount;
}

describe('findings in simulated matches', () => {
  it('occur in at most 5% of matches with no effect', () => {
    expect(getFindingRate(1000, 0)).toBeLessThanOrEqual(0.05);
  }, TIMEOUT_MS);

  it('occur in at least 80% of matches in which every shot slows by 20 km/h', () => {
    expect(getFindingRate(100, -20)).toBeGreaterThanOrEqual(0.8);
  }, TIMEOUT_MS);
});
