import { describe, expect, it } from 'vitest';
import { createSessionRecord } from '../../../../../test/factories/session.js';
import { completeMatch, countMatchRallies, getCompletionOptions } from '../../../src/index.js';

const STOPPED_AFTER_GAME_1 = createSessionRecord({ gameScores: [[11, 7]] });
const STOPPED_IN_GAME_2 = createSessionRecord({ gameScores: [[11, 7], [3, 4]] });

/** Returns record as it is stored after completeMatch. */
function completeRecord(record, scores, options = {}) {
  const gameScores = scores.map(([myPoints, oppPoints]) => ({ myPoints, oppPoints }));
  const { games, points, ...fields } = completeMatch(record, { gameScores, ...options }).rows;
  return { session: { ...record.session, ...fields }, games, points };
}

const listScores = ({ games }) => games.map((game) => [game.myPoints, game.oppPoints]);

describe('getCompletionOptions', () => {
  it.each([
    ['a practice', null, null],
    ['a match played to its end', null, [[11, 0], [11, 0], [11, 0]]],
    ['a match with no points', { firstGameIndex: 1, canBeSingleGame: true }, []],
    ['a match stopped after game 1', { firstGameIndex: 2, canBeSingleGame: true }, [[11, 7]]],
    ['a match stopped in game 2', { firstGameIndex: 2, canBeSingleGame: false }, [[11, 7], [1, 0]]],
  ])('of %s is %j', (_, options, gameScores) => {
    expect(getCompletionOptions(createSessionRecord({ gameScores }))).toEqual(options);
  });

  it('does not offer a single game when the format already is one', () => {
    const record = createSessionRecord({ gameScores: [[7, 5]], format: { bestOf: 1 } });

    expect(getCompletionOptions(record).canBeSingleGame).toBe(false);
  });

  it('is null when a score set on the watch, after a pause ended play, decided the match', () => {
    const { session, ...rows } = completeRecord(STOPPED_IN_GAME_2, [[11, 5], [11, 6]]);
    const pausedSession = { ...session, endedAt: session.endedAt - 5000 };

    expect(getCompletionOptions({ ...rows, session: pausedSession })).toBeNull();
  });
});

describe('completeMatch', () => {
  it('decides the match from the entered games', () => {
    expect(completeRecord(STOPPED_IN_GAME_2, [[11, 5], [12, 10]]).session.matchResult).toBe('won');
  });

  it('adds no rally', () => {
    const record = completeRecord(STOPPED_IN_GAME_2, [[11, 5], [12, 10]]);

    expect(countMatchRallies(record)).toEqual(countMatchRallies(STOPPED_IN_GAME_2));
  });

  it('adds no entry for an unchanged score', () => {
    expect(completeRecord(STOPPED_IN_GAME_2, [[3, 4]]).points).toEqual(STOPPED_IN_GAME_2.points);
  });

  it.each([
    ['decides the match', [[11, 5], [11, 6], [0, 11]], [[11, 7], [11, 5], [11, 6]]],
    ['leaves its game unfinished', [[9, 5], [11, 6]], [[11, 7], [9, 5]]],
    ['is impossible', [[14, 5], [11, 6]], [[11, 7], [3, 4]]],
  ])('ignores the scores after one that %s', (_, scores, expectedScores) => {
    expect(listScores(completeRecord(STOPPED_IN_GAME_2, scores))).toEqual(expectedScores);
  });

  it('gives the match to the player who did not retire', () => {
    expect(completeRecord(STOPPED_IN_GAME_2, [], { retiredPlayer: 'me' }).session)
      .toMatchObject({ matchResult: 'lost', retiredPlayer: 'me' });
  });

  it('replaces the scores of an earlier completion', () => {
    const record = completeRecord(STOPPED_IN_GAME_2, [[11, 5], [11, 6]]);

    expect(listScores(completeRecord(record, [[5, 11]]))).toEqual([[11, 7], [5, 11]]);
  });

  it('decides a match stopped after game 1 as a single game', () => {
    const { session } = completeRecord(STOPPED_AFTER_GAME_1, [[0, 0]], { isSingleGame: true });

    expect(session).toMatchObject({ matchResult: 'won', matchFormat: { bestOf: 1 } });
  });

  it('withdraws an earlier change to a single game', () => {
    const record = completeRecord(STOPPED_AFTER_GAME_1, [], { isSingleGame: true });

    expect(completeRecord(record, []).session.matchFormat.bestOf).toBe(5);
  });

  it('withdraws an earlier retirement', () => {
    const record = completeRecord(STOPPED_IN_GAME_2, [], { retiredPlayer: 'opp' });

    expect(completeRecord(record, []).session.matchResult).toBe('unfinished');
  });
});
