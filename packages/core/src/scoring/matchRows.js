import { getMatchState } from './matchState.js';

const RESULT_BY_WINNER = { me: 'won', opp: 'lost' };

export function getMatchResult({ winner }) {
  return RESULT_BY_WINNER[winner] ?? 'unfinished';
}

/**
 * Returns matchResult and the Game and Point rows of match. Undone points are kept, seq counts
 * from 1 within a game, and a game in which no point was ever scored has no row.
 */
export function createMatchRows(match, sessionId) {
  const state = getMatchState(match);
  const gameCount = Math.max(0, ...match.points.map((point) => point.gameIndex));
  const games = Array.from({ length: gameCount }, (_, offset) => ({
    id: `${sessionId}-g${offset + 1}`,
    sessionId,
    index: offset + 1,
    // A game that holds only undone points is absent from state.games.
    ...(state.games[offset] ?? { myPoints: 0, oppPoints: 0, winner: null }),
  }));
  const points = games.flatMap((game) => match.points
    .filter((point) => point.gameIndex === game.index)
    .map(({ gameIndex, ...point }, offset) => ({
      id: `${game.id}-p${offset + 1}`, gameId: game.id, seq: offset + 1, ...point,
    })));
  return { matchResult: getMatchResult(state), games, points };
}
