import { describe, expect, it } from 'vitest';
import { playMatch } from '../../../../test/factories/match.js';
import {
  awardPoint, createMatch, createMatchRows, getMatchState, undoPoint,
} from '../../src/index.js';

const getStateAt = (gameScores, format) => getMatchState(playMatch(gameScores, { format }));

describe('games', () => {
  it('ends a game at 11 with a two-point lead', () => {
    expect(getStateAt([[11, 9]]).games[0]).toEqual({ myPoints: 11, oppPoints: 9, winner: 'me' });
  });

  it('continues at 11–10', () => {
    expect(getStateAt([[11, 10]]).games).toEqual([{ myPoints: 11, oppPoints: 10, winner: null }]);
  });

  it('ends a game past 11 on the first two-point lead', () => {
    expect(getStateAt([[14, 16]]).games[0].winner).toBe('opp');
  });

  it('continues past 11 when pointsToWin is 15', () => {
    expect(getStateAt([[14, 3]], { pointsToWin: 15 }).games[0].winner).toBeNull();
  });

  it('ends the match at three games', () => {
    expect(getStateAt([[11, 0], [0, 11], [11, 0], [11, 0]]))
      .toMatchObject({ winner: 'me', myGames: 3, oppGames: 1 });
  });

  it('ends a best-of-3 match at two games', () => {
    expect(getStateAt([[0, 11], [0, 11]], { bestOf: 3 }).winner).toBe('opp');
  });

  it('ignores a point after the match is over', () => {
    const match = playMatch([[11, 0], [11, 0], [11, 0]]);

    expect(awardPoint(match, 'opp', 0)).toBe(match);
  });

  it('names an invalid winner', () => {
    expect(() => awardPoint(createMatch({ firstServer: 'me' }), 'them', 0))
      .toThrow('winner must be me or opp, received them');
  });
});

describe('alerts', () => {
  it.each([
    ['no alert at 9–9', [[9, 9]], null],
    ['game point at 10–9', [[10, 9]], { kind: 'gamePoint', player: 'me' }],
    ['game point for the opponent at 11–12', [[11, 12]], { kind: 'gamePoint', player: 'opp' }],
    ['deuce at 10–10', [[10, 10]], { kind: 'deuce', player: null }],
    ['deuce at 13–13', [[13, 13]], { kind: 'deuce', player: null }],
    ['match point at 2–0 and 10–8', [[11, 0], [11, 0], [10, 8]], { kind: 'matchPoint', player: 'me' }],
    ['game point for the player 0–2 down', [[11, 0], [11, 0], [8, 10]], { kind: 'gamePoint', player: 'opp' }],
    ['no alert after the match', [[11, 0], [11, 0], [11, 0]], null],
  ])('gives %s', (_, gameScores, expected) => {
    expect(getStateAt(gameScores).alert).toEqual(expected);
  });

  it('gives no deuce at 10–10 when pointsToWin is 15', () => {
    expect(getStateAt([[10, 10]], { pointsToWin: 15 }).alert).toBeNull();
  });

  it('gives deuce at 14–14 when pointsToWin is 15', () => {
    expect(getStateAt([[14, 14]], { pointsToWin: 15 }).alert.kind).toBe('deuce');
  });
});

describe('rest', () => {
  it.each([90, 120])('ends %i s after the game-winning point', (restSeconds) => {
    const match = awardPoint(playMatch([[10, 0]], { format: { restSeconds } }), 'me', 5000);

    expect(getMatchState(match).restEndsAt).toBe(5000 + restSeconds * 1000);
  });

  it('ends when a point is scored', () => {
    expect(getStateAt([[11, 0], [1, 0]]).restEndsAt).toBeNull();
  });

  it('does not follow the match-winning point', () => {
    expect(getStateAt([[11, 0], [11, 0], [11, 0]]).restEndsAt).toBeNull();
  });
});

describe('createMatchRows', () => {
  it.each([
    ['won', [[11, 0], [11, 0], [11, 0]]],
    ['lost', [[0, 11], [0, 11], [0, 11]]],
    ['unfinished', [[11, 0], [3, 2]]],
  ])('gives matchResult %s', (expected, gameScores) => {
    expect(createMatchRows(playMatch(gameScores), 'a').matchResult).toBe(expected);
  });

  it('has no row for a game that never started', () => {
    expect(createMatchRows(playMatch([[11, 0]]), 'a').games).toHaveLength(1);
  });

  it('keeps an undone point', () => {
    const { points } = createMatchRows(undoPoint(playMatch([[2, 0]]), 0), 'a');

    expect(points).toMatchObject([
      { id: 'a-g1-p1', seq: 1, undone: false },
      { id: 'a-g1-p2', seq: 2, undone: true },
    ]);
  });
});
