import {
  countGamesWon, getAlert, getMatchWinner, getOtherPlayer,
} from './rules.js';
import { applyPoint, createScoreboard } from './scoreboard.js';

function listCountedPoints(match) {
  return match.points.filter((point) => !point.undone);
}

function getRestEndMs({ gameEndingPoint, format }) {
  return gameEndingPoint && gameEndingPoint.scoredAt + format.restSeconds * 1000;
}

/**
 * Derives the format in force, the score, the service and the alert from match.points. The last of
 * games is the one in play. gameEndingPoint and restEndsAt are null except between games.
 */
export function getMatchState(match) {
  const points = listCountedPoints(match);
  const {
    format, games, service, gameEndingPoint,
  } = points.reduce(applyPoint, createScoreboard(match));
  const winner = match.retiredPlayer
    ? getOtherPlayer(match.retiredPlayer)
    : getMatchWinner(games, format);
  return {
    format,
    games,
    myGames: countGamesWon(games, 'me'),
    oppGames: countGamesWon(games, 'opp'),
    winner,
    server: service.server,
    box: (service.isNewServer && match.chosenBox) || service.box,
    canChooseBox: service.isNewServer && !winner,
    alert: winner ? null : getAlert(games, format),
    lastPoint: points.at(-1) ?? null,
    gameEndingPoint,
    restEndsAt: getRestEndMs({ gameEndingPoint, format }),
  };
}

/**
 * Returns the rally entries of match that are not undone, in order. Each gains the score after it
 * (myPoints, oppPoints) and the state in which it was played (format, alert, leadingPointsBefore).
 * The rallies of a game that a set-score entry removed are left out.
 */
export function listScoredRallies(match) {
  let scoreboard = createScoreboard(match);
  let rallies = [];
  for (const point of listCountedPoints(match)) {
    const { format, games } = scoreboard;
    scoreboard = applyPoint(scoreboard, point);
    if (point.kind === 'rally') {
      const { myPoints, oppPoints } = scoreboard.games[games.length - 1];
      const leadingPointsBefore = Math.max(games.at(-1).myPoints, games.at(-1).oppPoints);
      rallies.push({
        ...point, myPoints, oppPoints, format, alert: getAlert(games, format), leadingPointsBefore,
      });
    } else {
      const gameCount = scoreboard.games.length;
      rallies = rallies.filter((rally) => rally.gameIndex <= gameCount);
    }
  }
  return rallies;
}

/**
 * Returns `{ gameIndex, startMs, endMs }` for the rest after each game that play followed. A rest
 * lasts restSeconds, or until the first entry of the next game.
 */
export function listRests(match) {
  const restByGameIndex = new Map();
  let scoreboard = createScoreboard(match);
  for (const point of listCountedPoints(match)) {
    const { games, gameEndingPoint } = scoreboard;
    if (gameEndingPoint && point.gameIndex === games.length) {
      const gameIndex = games.length - 1;
      const endMs = Math.min(getRestEndMs(scoreboard), point.scoredAt);
      restByGameIndex.set(gameIndex, { gameIndex, startMs: gameEndingPoint.scoredAt, endMs });
    }
    scoreboard = applyPoint(scoreboard, point);
  }
  return [...restByGameIndex.values()];
}
