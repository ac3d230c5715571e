import { describe, expect, it } from 'vitest';
import { createSessionRecord } from '../../../../../test/factories/session.js';
import { analyzeMatch, getWinPercent } from '../../../src/index.js';
import {
  changeFormat, createMatchRecord, enterScore, hitSwings, PAUSE, playRallies, playRally, UNDO,
} from './createMatchRecord.js';

const analyzeSteps = (steps, format) => analyzeMatch(createMatchRecord(steps, format));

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

  it('includes a game that has only a set-score entry', () => {
    expect(analyzeSteps([enterScore(11, 4)]).games).toMatchObject([
      { myPoints: 11, oppPoints: 4, rallies: [] },
    ]);
  });

  it('lists rallies and set-score entries in order', () => {
    const [game] = analyzeSteps([playRally('me'), enterScore(5, 2), playRally('opp')]).games;

    expect(game.entries.map((entry) => entry.kind)).toEqual(['rally', 'setScore', 'rally']);
  });

  it('leaves out an undone set-score entry', () => {
    const [game] = analyzeSteps([playRally('me'), enterScore(5, 2), UNDO]).games;

    expect(game.entries).toHaveLength(1);
  });

  it('has no playedMs for a game that ends with a set-score entry', () => {
    expect(analyzeSteps([playRallies(3, 2), enterScore(11, 4)]).games[0].playedMs).toBeNull();
  });

  it('excludes a pause from playedMs', () => {
    const record = createMatchRecord(playRallies(11, 0));
    const session = { ...record.session, playIntervals: [[0, 60000], [100000, Infinity]] };

    const [pausedGame] = analyzeMatch({ ...record, session }).games;

    expect(pausedGame.playedMs).toBe(analyzeMatch(record).games[0].playedMs - 40000);
  });

  it('leaves out a game whose only point was undone', () => {
    expect(analyzeSteps([playRallies(11, 0), playRally('me'), UNDO]).games).toHaveLength(1);
  });
});

describe('the closing stage', () => {
  it('starts with the rally after either player reaches 9', () => {
    const steps = [playRallies(3, 9, 3, { score: 80 }), playRallies(3, 1, 4, { score: 60 })];

    expect(analyzeSteps(steps).closingStage).toMatchObject({
      wonCount: 3, rallyCount: 4, qualityScore: 60,
    });
  });

  it('starts at 13 in games to 15', () => {
    const steps = [playRallies(13, 0, 3, { score: 80 }), playRallies(2, 0, 8, { score: 60 })];

    expect(analyzeSteps(steps, { pointsToWin: 15 })).toMatchObject({
      closingStage: { points: 13, rallyCount: 2, qualityScore: 60 },
    });
  });

  it('has no starting score when pointsToWin changed during the match', () => {
    const steps = [playRallies(11, 0), changeFormat({ pointsToWin: 15 }), playRallies(15, 0)];

    expect(analyzeSteps(steps).closingStage).toMatchObject({ points: null, rallyCount: 4 });
  });

  it('has no quality with fewer than 15 swings in it', () => {
    expect(analyzeSteps(playRallies(11, 0, 7)).closingStage.qualityScore).toBeNull();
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
