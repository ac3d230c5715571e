import { describe, expect, it } from 'vitest';
import {
  awardPoint, canSetFormat, canUndoPoint, createMatchFromRows, createMatchRows,
  DEFAULT_MATCH_FORMAT, getMatchState, isPossibleScore, listScoredRallies, retirePlayer, setFormat,
  setScore, setServiceBox,
} from '../../src/index.js';
import { playMatch } from '../../../../test/factories/match.js';

const AFTER_REST_MS = 200000;

function setGame(match, gameIndex, [myPoints, oppPoints], { server, timeMs = 0 } = {}) {
  return setScore(match, {
    gameIndex, myPoints, oppPoints, server,
  }, timeMs);
}

function changeFormat(match, changes) {
  return setFormat(match, { ...DEFAULT_MATCH_FORMAT, ...changes }, 0);
}

function listGameScores(match) {
  return getMatchState(match).games.map(({ myPoints, oppPoints }) => [myPoints, oppPoints]);
}

it.each([
  [11, 9, true], [11, 10, true], [14, 12, true], [12, 9, false], [15, 12, false], [-1, 0, false],
  [1.5, 0, false], [100, 100, false],
])('isPossibleScore of %d–%d to 11 is %s', (myPoints, oppPoints, expected) => {
  expect(isPossibleScore({ myPoints, oppPoints }, DEFAULT_MATCH_FORMAT)).toBe(expected);
});

describe('setScore', () => {
  it('starts a handicap game with the given server, who chooses the box', () => {
    const match = setGame(playMatch([]), 1, [0, 5], { server: 'opp' });

    expect(getMatchState(match)).toMatchObject({ games: [{ oppPoints: 5 }], server: 'opp', canChooseBox: true });
  });

  it('ends the rest with a handicap start in the next game', () => {
    expect(getMatchState(setGame(playMatch([[11, 0]]), 2, [0, 5])).restEndsAt).toBeNull();
  });

  it('keeps the rest deadline when it corrects the game just ended', () => {
    const match = setGame(playMatch([[11, 8]]), 1, [11, 9], { timeMs: 30000 });

    expect(getMatchState(match).restEndsAt).toBe(90000);
  });

  it('ends the rest when it resets the game just ended to 0–0', () => {
    expect(getMatchState(setGame(playMatch([[11, 8]]), 1, [0, 0])).restEndsAt).toBeNull();
  });

  it('gives the serve to the corrected winner of the game just ended', () => {
    expect(getMatchState(setGame(playMatch([[11, 9]]), 1, [9, 11])).server).toBe('opp');
  });

  it('keeps the server of the game in play when it corrects the previous game', () => {
    expect(getMatchState(setGame(playMatch([[11, 8], [0, 2]]), 1, [11, 9])).server).toBe('opp');
  });

  it('removes the game in play when it reopens the previous game', () => {
    expect(listGameScores(setGame(playMatch([[11, 9], [1, 0]]), 1, [11, 10]))).toEqual([[11, 10]]);
  });

  it('removes the game in play when the correction decides the match', () => {
    const match = setGame(playMatch([[11, 0], [11, 0], [9, 11], [1, 0]]), 3, [11, 9]);

    expect(getMatchState(match)).toMatchObject({ winner: 'me', games: { length: 3 } });
  });

  it('can be undone after the rest is over', () => {
    const match = setGame(playMatch([[11, 8]]), 1, [11, 9], { timeMs: AFTER_REST_MS });

    expect(canUndoPoint(getMatchState(match), AFTER_REST_MS)).toBe(true);
  });

  it('rejects an impossible score', () => {
    expect(() => setGame(playMatch([]), 1, [13, 5])).toThrow('received 1 and 13–5');
  });

  it('rejects a game that has not started', () => {
    expect(() => setGame(playMatch([]), 2, [1, 0])).toThrow('received 2 and 1–0');
  });
});

describe('setFormat', () => {
  it('keeps the winner of a game to 11 after a change to 15', () => {
    const match = changeFormat(playMatch([[11, 9]]), { pointsToWin: 15 });

    expect(getMatchState(match).myGames).toBe(1);
  });

  it('ends the game in play when it is past the new pointsToWin', () => {
    const match = changeFormat(playMatch([[12, 5]], { format: { pointsToWin: 15 } }), {});

    expect(listGameScores(match)).toEqual([[12, 5], [0, 0]]);
  });

  it('ends a match at two games to none with two Game rows, after a change to best of 3', () => {
    const match = changeFormat(playMatch([[11, 0], [11, 0]]), { bestOf: 3 });

    expect(createMatchRows(match, 'a')).toMatchObject({ matchResult: 'won', games: { length: 2 } });
  });

  it('keeps the box that a new server chose', () => {
    const match = changeFormat(setServiceBox(playMatch([[0, 1]]), 'left'), { bestOf: 3 });

    expect(getMatchState(match).box).toBe('left');
  });

  it('is not allowed when the match would have ended before a game with points', () => {
    const state = getMatchState(playMatch([[11, 0], [11, 0], [0, 1]]));

    expect(canSetFormat(state, { ...DEFAULT_MATCH_FORMAT, bestOf: 3 })).toBe(false);
  });
});

describe('a single game', () => {
  it('has match point at 10–3', () => {
    expect(getMatchState(playMatch([[10, 3]], { format: { bestOf: 1 } })).alert.kind).toBe('matchPoint');
  });

  it('is lost at 9–11', () => {
    expect(createMatchRows(playMatch([[9, 11]], { format: { bestOf: 1 } }), 'a').matchResult).toBe('lost');
  });
});

describe('retirePlayer', () => {
  it('gives the match to the other player at the current score', () => {
    const rows = createMatchRows(retirePlayer(playMatch([[3, 11], [2, 4]]), 'opp'), 'a');

    expect(rows).toMatchObject({ matchResult: 'won', retiredPlayer: 'opp', games: [{ winner: 'opp' }, { winner: null }] });
  });

  it('is kept by createMatchFromRows', () => {
    const { games, points, ...session } = createMatchRows(retirePlayer(playMatch([]), 'me'), 'a');

    expect(getMatchState(createMatchFromRows({ session, games, points })).winner).toBe('opp');
  });

  it('clears the alert', () => {
    expect(getMatchState(retirePlayer(playMatch([[10, 4]]), 'me')).alert).toBeNull();
  });

  it('does not change a finished match', () => {
    const match = playMatch([[11, 0], [11, 0], [11, 0]]);

    expect(retirePlayer(match, 'me')).toBe(match);
  });
});

describe('listScoredRallies', () => {
  it('gives a rally the score and alert that follow from a set-score entry', () => {
    const match = awardPoint(setGame(playMatch([]), 1, [10, 4]), 'opp', 0);

    expect(listScoredRallies(match)).toMatchObject([{
      myPoints: 10, oppPoints: 5, leadingPointsBefore: 10, alert: { kind: 'gamePoint' },
    }]);
  });

  it('leaves out the rallies of a game that a set-score entry removed', () => {
    const match = setGame(playMatch([[11, 0], [2, 0]]), 1, [10, 0]);

    expect(listScoredRallies(match)).toHaveLength(11);
  });
});
