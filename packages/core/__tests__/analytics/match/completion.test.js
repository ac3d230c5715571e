import { describe, expect, it } from 'vitest';
import { createSessionRecord } from '../../../../../test/factories/session.js';
import { completeMatch, countMatchRallies, getStoppedGameIndex } from '../../../src/index.js';

const STOPPED_IN_GAME_2 = createSessionRecord({ gameScores: [[11, 7], [3, 4]] });

/** Returns record as it is stored after completeMatch. */
function complete(record, scores, retiredPlayer = null) {
  const gameScores = scores.map(([myPoints, oppPoints]) => ({ myPoints, oppPoints }));
  const { games, points, ...fields } = completeMatch(record, { gameScores, retiredPlayer }).rows;
  return { session: { ...record.session, ...fields }, games, points };
}

const listScores = ({ games }) => games.map((game) => [game.myPoints, game.oppPoints]);

describe('getStoppedGameIndex', () => {
  it.each([
    ['a practice', null, null],
    ['a match played to its end', [[11, 0], [11, 0], [11, 0]], null],
    ['a match with no points', [], 1],
    ['a match stopped between games', [[11, 7]], 2],
  ])('of %s', (_, gameScores, expectedIndex) => {
    expect(getStoppedGameIndex(createSessionRecord({ gameScores }))).toBe(expectedIndex);
  });

  it('is null when a score set during play decided the match', () => {
    const { session, ...rows } = complete(STOPPED_IN_GAME_2, [[11, 5], [11, 6]]);

    expect(getStoppedGameIndex({ ...rows, session: { ...session, endedAt: Infinity } })).toBeNull();
  });
});

describe('completeMatch', () => {
  it('decides the match from the entered games', () => {
    expect(complete(STOPPED_IN_GAME_2, [[11, 5], [12, 10]]).session.matchResult).toBe('won');
  });

  it('adds no rally', () => {
    const record = complete(STOPPED_IN_GAME_2, [[11, 5], [12, 10]]);

    expect(countMatchRallies(record)).toEqual(countMatchRallies(STOPPED_IN_GAME_2));
  });

  it('adds no entry for an unchanged score', () => {
    expect(complete(STOPPED_IN_GAME_2, [[3, 4]]).points).toEqual(STOPPED_IN_GAME_2.points);
  });

  it.each([
    ['decides the match', [[11, 5], [11, 6], [0, 11]], [[11, 7], [11, 5], [11, 6]]],
    ['leaves its game unfinished', [[9, 5], [11, 6]], [[11, 7], [9, 5]]],
    ['is impossible', [[14, 5], [11, 6]], [[11, 7], [3, 4]]],
  ])('ignores the scores after one that %s', (_, scores, expectedScores) => {
    expect(listScores(complete(STOPPED_IN_GAME_2, scores))).toEqual(expectedScores);
  });

  it('gives the match to the player who did not retire', () => {
    expect(complete(STOPPED_IN_GAME_2, [], 'me').session)
      .toMatchObject({ matchResult: 'lost', retiredPlayer: 'me' });
  });

  it('replaces the scores of an earlier completion', () => {
    const record = complete(STOPPED_IN_GAME_2, [[11, 5], [11, 6]]);

    expect(listScores(complete(record, [[5, 11]]))).toEqual([[11, 7], [5, 11]]);
  });

  it('withdraws an earlier retirement', () => {
    const record = complete(STOPPED_IN_GAME_2, [], 'opp');

    expect(complete(record, []).session.matchResult).toBe('unfinished');
  });
});
