import { describe, expect, it } from 'vitest';
import { listRallyWinners } from '../../../../../test/factories/match.js';
import { createSessionRecord } from '../../../../../test/factories/session.js';
import { analyzeMatch, getWinPercent } from '../../../src/index.js';
import {
  createMatchRecord, hitSwings, PAUSE, playRally, UNDO,
} from './createMatchRecord.js';

const analyzeSteps = (steps, format) => analyzeMatch(createMatchRecord(steps, format));

function playRallies(wonCount, lostCount, swingCount = 3, swingFields = {}) {
  return listRallyWinners(wonCount, lostCount)
    .map((winner) => playRally(winner, swingCount, swingFields));
}

describe('analyzeMatch', () => {
  it('returns null for a practice', () => {
    expect(analyzeMatch(createSessionRecord())).toBeNull();
  });

  it('returns null when every point was undone', () => {
    expect(analyzeSteps([playRally('me'), UNDO])).toBeNull();
  });
});

describe('rallies won by length', () => {
  it('counts short, medium and long rallies', () => {
    const steps = [playRallies(2, 6, 2), playRallies(2, 1, 5), playRallies(4, 1, 6)];

    expect(analyzeSteps(steps).rallyLengths).toMatchObject([
      { length: 'short', wonCount: 2, rallyCount: 8 },
      { length: 'medium', wonCount: 2, rallyCount: 3 },
      { length: 'long', wonCount: 4, rallyCount: 5 },
    ]);
  });

  it('is null for a score-only match', () => {
    expect(analyzeSteps(playRallies(11, 9, 0)).rallyLengths).toBeNull();
  });

  it('is null when the watch saw swings in only half the rallies', () => {
    expect(analyzeSteps([playRallies(5, 5, 1), playRallies(5, 5, 0)]).rallyLengths).toBeNull();
  });
});

describe('points on serve and return', () => {
  it('are counted in a score-only match', () => {
    expect(analyzeSteps(playRallies(11, 5, 0)).service).toEqual({
      onServe: { wonCount: 6, rallyCount: 11 },
      onReturn: { wonCount: 5, rallyCount: 5 },
    });
  });

  it('are null below 16 rallies', () => {
    expect(analyzeSteps(playRallies(11, 4)).service).toBeNull();
  });
});

describe('game by game', () => {
  it('gives the score, quality and speed of each game', () => {
    const steps = [
      playRallies(11, 2, 3, { score: 82, peakSpeed: 90 }),
      playRallies(4, 11, 3, { score: 64, peakSpeed: 70 }),
    ];

    expect(analyzeSteps(steps).games).toMatchObject([
      { myPoints: 11, qualityScore: 82, avgSpeed: 90 },
      { myPoints: 4, qualityScore: 64, avgSpeed: 70 },
    ]);
  });

  it('ignores the knock-up and hits during rest', () => {
    const warmUp = [PAUSE, hitSwings(20, { score: 10 })];
    const game = playRallies(11, 0, 3, { score: 80 });

    const { games } = analyzeSteps([warmUp, game, warmUp, game]);

    expect(games.map(({ qualityScore }) => qualityScore)).toEqual([80, 80]);
  });

  it('has no figures for a game with fewer than 15 swings', () => {
    const [game] = analyzeSteps(playRallies(7, 0, 2)).games;

    expect(game).toMatchObject({ qualityScore: null, avgSpeed: null });
  });

  it('leaves out a game whose only point was undone', () => {
    expect(analyzeSteps([playRallies(11, 0), playRally('me'), UNDO]).games).toHaveLength(1);
  });
});

describe('the closing stage', () => {
  it('starts with the rally after either player reaches 9', () => {
    const steps = [playRallies(3, 9, 3, { score: 80 }), playRallies(3, 1, 4, { score: 60 })];

    expect(analyzeSteps(steps).closingStage).toEqual({
      wonCount: 3, rallyCount: 4, qualityScore: 60, earlyQualityScore: 80,
    });
  });

  it('starts at 13 in games to 15', () => {
    const steps = [playRallies(13, 0, 3, { score: 80 }), playRallies(2, 0, 8, { score: 60 })];

    expect(analyzeSteps(steps, { pointsToWin: 15 })).toMatchObject({
      closingStagePoints: 13, closingStage: { rallyCount: 2, qualityScore: 60 },
    });
  });

  it('is null with fewer than 15 swings in it', () => {
    expect(analyzeSteps(playRallies(11, 0, 7)).closingStage).toBeNull();
  });
});

describe('findings', () => {
  const listCodes = (steps) => analyzeSteps(steps).findings.map((finding) => finding.code);

  it('report long rallies against short ones with their counts', () => {
    const { findings } = analyzeSteps([playRallies(7, 1, 8), playRallies(2, 7, 1)]);

    expect(findings).toContainEqual(expect.objectContaining({
      code: 'longRalliesBetter',
      first: { wonCount: 7, rallyCount: 8 },
      second: { wonCount: 2, rallyCount: 9 },
    }));
  });

  it('say nothing about length from seven long rallies', () => {
    expect(listCodes([playRallies(7, 0, 8), playRallies(1, 9, 1)])).not.toContain('longRalliesBetter');
  });

  it('say nothing about a difference that chance explains', () => {
    expect(listCodes([playRallies(5, 4, 8), playRallies(4, 5, 1)])).not.toContain('longRalliesBetter');
  });

  it('report a stronger return in a score-only match', () => {
    expect(listCodes(playRallies(11, 9, 0))).toEqual(['returnBetter']);
  });

  it('report quality that falls in the closing stage', () => {
    const steps = [playRallies(9, 0, 4, { score: 80 }), playRallies(2, 0, 8, { score: 70 })];

    expect(listCodes(steps)).toEqual(['closingQualityFell']);
  });

  it('ignore a steady change of under 4 points', () => {
    const steps = [playRallies(9, 0, 4, { score: 80 }), playRallies(2, 0, 8, { score: 77 })];

    expect(listCodes(steps)).toEqual([]);
  });

  it('report speed that falls from the first game to the last', () => {
    const steps = [90, 80].map((peakSpeed) => playRallies(11, 0, 3, { peakSpeed }));

    expect(analyzeSteps(steps).findings).toMatchObject([
      { code: 'speedFell', first: { mean: 90, swingCount: 33 }, second: { mean: 80 } },
    ]);
  });

  it('are one about rallies and one about the swing when there are more', () => {
    const playGame = (score) => [playRallies(0, 9, 1, { score }), playRallies(11, 0, 6, { score })];

    expect(listCodes([playGame(85), playGame(60)])).toEqual(['longRalliesBetter', 'qualityFell']);
  });
});

describe('getWinPercent', () => {
  it('rounds the share of rallies won', () => {
    expect(getWinPercent({ wonCount: 14, rallyCount: 19 })).toBe(74);
  });

  it('is null below 8 rallies', () => {
    expect(getWinPercent({ wonCount: 7, rallyCount: 7 })).toBeNull();
  });
});
