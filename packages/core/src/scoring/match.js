import { DEFAULT_MATCH_FORMAT, PLAYERS, SERVICE_BOXES } from '../constants.js';
import { getMatchState } from './matchState.js';
import {
  createGame, hasPoints, isPossibleScore, normalizeGames,
} from './rules.js';

function assertOneOf(parameterName, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(`${parameterName} must be ${allowedValues.join(' or ')}, received ${value}`);
  }
}

/**
 * Returns a match as plain JSON. format is the format at the start, points is the point log, and
 * chosenBox is a new server's choice of box.
 */
export function createMatch({ firstServer, firstBox = 'right', format = DEFAULT_MATCH_FORMAT }) {
  assertOneOf('firstServer', firstServer, PLAYERS);
  assertOneOf('firstBox', firstBox, SERVICE_BOXES);
  return {
    firstServer, firstBox, format, points: [], chosenBox: null, retiredPlayer: null,
  };
}

/** Appends a point-log entry. Every kind records the server and box from before it, for undo. */
function appendPoint(match, { server, box }, fields) {
  const point = {
    winner: null, server, box, undone: false, change: null, ...fields,
  };
  return { ...match, points: [...match.points, point], chosenBox: null };
}

/** Returns match with a rally awarded to winner, or the same match once it is over. */
export function awardPoint(match, winner, timeMs) {
  assertOneOf('winner', winner, PLAYERS);
  const state = getMatchState(match);
  if (state.winner) return match;
  return appendPoint(match, state, {
    kind: 'rally', gameIndex: state.games.length, winner, scoredAt: timeMs,
  });
}

/** Returns whether game gameIndex has started, and a game in the current format can reach score. */
export function canSetScore({ games, format }, { gameIndex, ...score }) {
  return games[gameIndex - 1] !== undefined && isPossibleScore(score, format);
}

/**
 * Returns match with game gameIndex (from 1) set to myPoints–oppPoints, as one entry. A score that
 * leaves that game unfinished, or decides the match, removes the later games. server defaults to
 * the winner of that game while no later game has points, else to the current server.
 */
export function setScore(match, {
  gameIndex, myPoints, oppPoints, server = null,
}, timeMs) {
  const state = getMatchState(match);
  const score = { myPoints, oppPoints };
  if (!canSetScore(state, { gameIndex, ...score })) {
    throw new RangeError(`gameIndex must be 1 to ${state.games.length}, and myPoints–oppPoints a score of a game to ${state.format.pointsToWin}, received ${gameIndex} and ${myPoints}–${oppPoints}`);
  }
  const hasLaterPoints = state.games.slice(gameIndex).some(hasPoints);
  const gameWinner = hasLaterPoints ? null : createGame(score, state.format).winner;
  const nextServer = server ?? gameWinner ?? state.server;
  assertOneOf('server', nextServer, PLAYERS);
  return appendPoint(match, state, {
    kind: 'setScore', gameIndex, change: { ...score, server: nextServer }, scoredAt: timeMs,
  });
}

/** Returns false for a format that would have ended the match before a game that has points. */
export function canSetFormat({ games }, format) {
  return !games.slice(normalizeGames(games, format).length).some(hasPoints);
}

/** Returns match with format in force from now on, or the same match unless canSetFormat. */
export function setFormat(match, format, timeMs) {
  const state = getMatchState(match);
  if (!canSetFormat(state, format)) return match;
  return appendPoint(match, state, {
    kind: 'format',
    // The last game with points, so that a change during a rest adds no empty Game row.
    gameIndex: Math.max(1, state.games.filter(hasPoints).length),
    change: { previousFormat: state.format, format },
    scoredAt: timeMs,
  });
}

/** Returns match lost by retiredPlayer at its current score, or the same match once it is over. */
export function retirePlayer(match, retiredPlayer) {
  assertOneOf('retiredPlayer', retiredPlayer, PLAYERS);
  return getMatchState(match).winner ? match : { ...match, retiredPlayer };
}

/** Returns match with a new server's box set, or the same match when the box must alternate. */
export function setServiceBox(match, box) {
  assertOneOf('box', box, SERVICE_BOXES);
  return getMatchState(match).canChooseBox ? { ...match, chosenBox: box } : match;
}

/** Returns whether lastPoint can be undone at timeMs. A finished game reopens only during rest. */
export function canUndoPoint({ lastPoint, gameEndingPoint, restEndsAt }, timeMs) {
  return lastPoint !== null && (lastPoint !== gameEndingPoint || timeMs < restEndsAt);
}

/** Returns match with its last counted entry marked undone, or the same match if none can be. */
export function undoPoint(match, timeMs) {
  const state = getMatchState(match);
  if (!canUndoPoint(state, timeMs)) return match;
  const { lastPoint } = state;
  const points = match.points.map((point) => (
    point === lastPoint ? { ...point, undone: true } : point
  ));
  return { ...match, points, chosenBox: lastPoint.box };
}
