import { countGamesWon, hasPoints } from '@tinless/core';
import { createChildStatements, listChildRows } from './statements.js';

const GAMES_TABLE = { tableName: 'games', columns: ['id', 'gameIndex', 'myPoints', 'oppPoints', 'winner'] };
const POINTS_TABLE = {
  tableName: 'points',
  columns: ['id', 'gameId', 'seq', 'kind', 'winner', 'change', 'server', 'box', 'undone', 'scoredAt'],
};

/** Returns the values of the sessions columns that describe a record's match. */
export function createMatchColumns({ session, games }) {
  const gameScores = games.filter(hasPoints).map((game) => [game.myPoints, game.oppPoints]);
  return {
    matchFormat: JSON.stringify(session.matchFormat),
    matchResult: session.matchResult,
    retiredPlayer: session.retiredPlayer,
    myGameCount: countGamesWon(games, 'me'),
    oppGameCount: countGamesWon(games, 'opp'),
    gameScores: JSON.stringify(gameScores),
  };
}

export function createMatchStatements({ session, games, points }) {
  const gameRows = games.map((game) => ({ ...game, gameIndex: game.index }));
  const pointRows = points.map((point) => ({
    ...point, change: JSON.stringify(point.change), undone: Number(point.undone),
  }));
  return [
    ...createChildStatements(GAMES_TABLE, session.id, gameRows),
    ...createChildStatements(POINTS_TABLE, session.id, pointRows),
  ];
}

export async function listGames(database, sessionId) {
  const rows = await listChildRows(database, GAMES_TABLE, sessionId);
  return rows.map(({ gameIndex, ...game }) => ({ ...game, sessionId, index: gameIndex }));
}

export async function listPoints(database, sessionId) {
  const rows = await listChildRows(database, POINTS_TABLE, sessionId);
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change), undone: row.undone === 1 }));
}
