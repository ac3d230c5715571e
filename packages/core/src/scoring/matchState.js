import {
  addPointToGame, countGamesWon, getAlert, getMatchWinner, getOppositeBox,
} from './rules.js';

const NEW_GAME = { myPoints: 0, oppPoints: 0, winner: null };
const DEFAULT_BOX = 'right';

function getGames(points, format) {
  const games = [NEW_GAME];
  for (const point of points) {
    const game = addPointToGame(games.pop(), point.winner, format);
    games.push(game);
    if (game.winner && !getMatchWinner(games, format)) games.push(NEW_GAME);
  }
  return games;
}

/** A server chooses the box at the start of a game and after a hand-out, and then alternates. */
function getService(match, lastPoint, isBetweenGames) {
  if (!lastPoint) {
    const box = match.chosenBox ?? match.firstBox;
    return { server: match.firstServer, box, isNewServer: true };
  }
  const isNewServer = isBetweenGames || lastPoint.winner !== lastPoint.server;
  const box = isNewServer ? (match.chosenBox ?? DEFAULT_BOX) : getOppositeBox(lastPoint.box);
  return { server: lastPoint.winner, box, isNewServer };
}

/**
 * Derives the score, service and alert from match.points. The last of games is the one in play,
 * at 0–0 between games. restEndsAt is the rest deadline between games, and null at other times.
 */
export function getMatchState(match) {
  const points = match.points.filter((point) => !point.undone);
  const lastPoint = points[points.length - 1] ?? null;
  const games = getGames(points, match.format);
  const winner = getMatchWinner(games, match.format);
  const isBetweenGames = lastPoint !== null && lastPoint.gameIndex < games.length;
  const { server, box, isNewServer } = getService(match, lastPoint, isBetweenGames);
  return {
    games,
    myGames: countGamesWon(games, 'me'),
    oppGames: countGamesWon(games, 'opp'),
    winner,
    server,
    box,
    canChooseBox: isNewServer && !winner,
    alert: getAlert(games, match.format),
    lastPoint,
    restEndsAt: isBetweenGames ? lastPoint.scoredAt + match.format.restSeconds * 1000 : null,
  };
}
