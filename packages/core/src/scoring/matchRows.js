import { createMatch } from './match.js';
import { getMatchState } from './matchState.js';
import { NEW_GAME } from './rules.js';

const RESULT_BY_WINNER = { me: 'won', opp: 'lost' };

export function getMatchResult({ winner }) {
  return RESULT_BY_WINNER[winner] ?? 'unfinished';
}

function createPointRows(points, games) {
  const lastSeqByGameId = new Map();
  return points.map(({ gameIndex, ...point }) => {
    const gameId = games[gameIndex - 1].id;
    const seq = (lastSeqByGameId.get(gameId) ?? 0) + 1;
    lastSeqByGameId.set(gameId, seq);
    return {
      id: `${gameId}-p${seq}`, gameId, seq, ...point,
    };
  });
}

/**
 * Returns the session fields matchFormat (the final one), matchResult and retiredPlayer, and the
 * Game and Point rows of match. Point rows are in log order and include undone entries. seq counts
 * from 1 within a game. A game with no entry has no row.
 */
export function createMatchRows(match, sessionId) {
  const state = getMatchState(match);
  const gameCount = Math.max(0, ...match.points.map((point) => point.gameIndex));
  const games = Array.from({ length: gameCount }, (_, offset) => ({
    id: `${sessionId}-g${offset + 1}`,
    sessionId,
    index: offset + 1,
    // state.games lacks a game that undo or a set-score entry removed.
    ...(state.games[offset] ?? NEW_GAME),
  }));
  return {
    matchFormat: state.format,
    matchResult: getMatchResult(state),
    retiredPlayer: match.retiredPlayer,
    games,
    points: createPointRows(match.points, games),
  };
}

/** The inverse of createMatchRows: returns the match of a session record with a matchFormat. */
export function createMatchFromRows({ session, games, points }) {
  const indexByGameId = new Map(games.map((game) => [game.id, game.index]));
  const firstFormatPoint = points.find((point) => point.kind === 'format');
  return {
    ...createMatch({
      firstServer: points[0]?.server ?? 'me',
      firstBox: points[0]?.box,
      format: firstFormatPoint?.change.previousFormat ?? session.matchFormat,
    }),
    points: points.map(({
      id, gameId, seq, ...point
    }) => ({ ...point, gameIndex: indexByGameId.get(gameId) })),
    retiredPlayer: session.retiredPlayer,
  };
}
