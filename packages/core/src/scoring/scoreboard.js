import {
  addPointToGame, createGame, getOppositeBox, hasPoints, NEW_GAME, normalizeGames,
} from './rules.js';

const DEFAULT_BOX = 'right';

function createNewService(server) {
  return { server, box: DEFAULT_BOX, isNewServer: true };
}

function replaceGame(games, gameIndex, game) {
  const newGames = games.slice();
  newGames[gameIndex - 1] = game;
  return newGames;
}

function applyRally({ games, format }, { winner, server, box }) {
  return {
    format,
    games: replaceGame(games, games.length, addPointToGame(games.at(-1), winner, format)),
    service: winner === server
      ? { server, box: getOppositeBox(box), isNewServer: false }
      : createNewService(winner),
  };
}

function applySetScore({ games, format }, { gameIndex, change }) {
  return {
    format,
    games: replaceGame(games, gameIndex, createGame(change, format)),
    service: createNewService(change.server),
  };
}

/** A finished game keeps its winner. The game in play is judged by the new format. */
function applyFormat({ games, service }, { box, change: { format } }) {
  return {
    format,
    games: games.map((game) => (game.winner ? game : createGame(game, format))),
    service: { ...service, box },
  };
}

const REDUCER_BY_KIND = { rally: applyRally, setScore: applySetScore, format: applyFormat };

/**
 * Returns the scoreboard of match before its first point-log entry. gameEndingPoint is the entry
 * that ended the previous game while the next is at 0–0, and null at other times.
 */
export function createScoreboard({ format, firstServer, firstBox }) {
  return {
    format,
    games: [NEW_GAME],
    service: { ...createNewService(firstServer), box: firstBox },
    gameEndingPoint: null,
  };
}

/** Returns scoreboard after the point-log entry `point`. */
export function applyPoint(scoreboard, point) {
  const { format, games: editedGames, service } = REDUCER_BY_KIND[point.kind](scoreboard, point);
  const isMidGameRally = point.kind === 'rally' && !editedGames.at(-1).winner;
  const games = isMidGameRally ? editedGames : normalizeGames(editedGames, format);
  if (games.length > scoreboard.games.length) {
    return {
      format, games, service: createNewService(games.at(-2).winner), gameEndingPoint: point,
    };
  }
  const isSameRest = games.length === scoreboard.games.length && !hasPoints(games.at(-1));
  return {
    format, games, service, gameEndingPoint: isSameRest ? scoreboard.gameEndingPoint : null,
  };
}
