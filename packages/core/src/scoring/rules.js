import { PLAYERS } from '../constants.js';

const MIN_WINNING_LEAD = 2;

export function getOppositeBox(box) {
  return box === 'right' ? 'left' : 'right';
}

/** Returns game with one more point for player; winner is set when that point ends the game. */
export function addPointToGame(game, player, { pointsToWin }) {
  const myPoints = game.myPoints + (player === 'me' ? 1 : 0);
  const oppPoints = game.oppPoints + (player === 'opp' ? 1 : 0);
  const isOver = Math.max(myPoints, oppPoints) >= pointsToWin
    && Math.abs(myPoints - oppPoints) >= MIN_WINNING_LEAD;
  return { myPoints, oppPoints, winner: isOver ? player : null };
}

export function countGamesWon(games, player) {
  return games.filter((game) => game.winner === player).length;
}

export function getMatchWinner(games, { bestOf }) {
  return PLAYERS.find((player) => countGamesWon(games, player) > bestOf / 2) ?? null;
}

/**
 * Returns what is at stake in the last of games: `{ kind: 'gamePoint' | 'matchPoint', player }`,
 * `{ kind: 'deuce', player: null }`, or null.
 */
export function getAlert(games, format) {
  const game = games[games.length - 1];
  if (game.winner) return null;
  if (game.myPoints === game.oppPoints && game.myPoints >= format.pointsToWin - 1) {
    return { kind: 'deuce', player: null };
  }
  const player = PLAYERS.find((candidate) => addPointToGame(game, candidate, format).winner);
  if (!player) return null;
  const wouldWinMatch = getMatchWinner([...games, { winner: player }], format) === player;
  return { kind: wouldWinMatch ? 'matchPoint' : 'gamePoint', player };
}
