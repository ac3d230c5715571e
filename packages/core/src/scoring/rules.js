import { PLAYERS } from '../constants.js';

const MIN_WINNING_LEAD = 2;

export const NEW_GAME = { myPoints: 0, oppPoints: 0, winner: null };

/** The highest number of points that a set-score entry can give a player. */
export const MAX_SET_POINTS = 99;

export function getOppositeBox(box) {
  return box === 'right' ? 'left' : 'right';
}

export function getOtherPlayer(player) {
  return player === 'me' ? 'opp' : 'me';
}

export function hasPoints({ myPoints, oppPoints }) {
  return myPoints + oppPoints > 0;
}

/** Returns a game at myPoints–oppPoints. winner is null unless that score ends the game. */
export function createGame({ myPoints, oppPoints }, { pointsToWin }) {
  const isOver = Math.max(myPoints, oppPoints) >= pointsToWin
    && Math.abs(myPoints - oppPoints) >= MIN_WINNING_LEAD;
  const leader = myPoints > oppPoints ? 'me' : 'opp';
  return { myPoints, oppPoints, winner: isOver ? leader : null };
}

export function addPointToGame({ myPoints, oppPoints }, player, format) {
  const score = player === 'me'
    ? { myPoints: myPoints + 1, oppPoints }
    : { myPoints, oppPoints: oppPoints + 1 };
  return createGame(score, format);
}

/** Returns whether a game to pointsToWin can reach myPoints–oppPoints. 13–5 to 11 cannot. */
export function isPossibleScore({ myPoints, oppPoints }, { pointsToWin }) {
  const isInRange = (points) => Number.isInteger(points) && points >= 0 && points <= MAX_SET_POINTS;
  const winningPoints = Math.max(pointsToWin, Math.min(myPoints, oppPoints) + MIN_WINNING_LEAD);
  return [myPoints, oppPoints].every((points) => isInRange(points) && points <= winningPoints);
}

export function countGamesWon(games, player) {
  return games.filter((game) => game.winner === player).length;
}

export function getMatchWinner(games, { bestOf }) {
  return PLAYERS.find((player) => countGamesWon(games, player) > bestOf / 2) ?? null;
}

/**
 * Returns games up to the first that is unfinished or decides the match. Appends a game at 0–0
 * when there is no such game.
 */
export function normalizeGames(games, format) {
  const lastOffset = games.findIndex((game, offset) => (
    !game.winner || getMatchWinner(games.slice(0, offset + 1), format)
  ));
  return lastOffset === -1 ? [...games, NEW_GAME] : games.slice(0, lastOffset + 1);
}

/**
 * Returns the alert for the last of games: `{ kind: 'gamePoint' | 'matchPoint', player }`,
 * `{ kind: 'deuce', player: null }`, or null.
 */
export function getAlert(games, format) {
  const game = games.at(-1);
  if (game.winner) return null;
  if (game.myPoints === game.oppPoints && game.myPoints >= format.pointsToWin - 1) {
    return { kind: 'deuce', player: null };
  }
  const player = PLAYERS.find((candidate) => addPointToGame(game, candidate, format).winner);
  if (!player) return null;
  const wouldWinMatch = getMatchWinner([...games, { winner: player }], format) === player;
  return { kind: wouldWinMatch ? 'matchPoint' : 'gamePoint', player };
}
