import { DEFAULT_MATCH_FORMAT, PLAYERS, SERVICE_BOXES } from '../constants.js';
import { getMatchState } from './matchState.js';

function assertOneOf(parameterName, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(`${parameterName} must be ${allowedValues.join(' or ')}, received ${value}`);
  }
}

/** Returns a match as plain JSON: its setup, its point log and a new server's choice of box. */
export function createMatch({ firstServer, firstBox = 'right', format = DEFAULT_MATCH_FORMAT }) {
  assertOneOf('firstServer', firstServer, PLAYERS);
  assertOneOf('firstBox', firstBox, SERVICE_BOXES);
  return {
    firstServer, firstBox, format, points: [], chosenBox: null,
  };
}

/** Returns match with a rally awarded to winner, or the same match once it is over. */
export function awardPoint(match, winner, timeMs) {
  assertOneOf('winner', winner, PLAYERS);
  const state = getMatchState(match);
  if (state.winner) return match;
  const point = {
    gameIndex: state.games.length,
    winner,
    server: state.server,
    box: state.box,
    scoredAt: timeMs,
    undone: false,
  };
  return { ...match, points: [...match.points, point], chosenBox: null };
}

/** Returns match with a new server's box set, or the same match when the box must alternate. */
export function setServiceBox(match, box) {
  assertOneOf('box', box, SERVICE_BOXES);
  return getMatchState(match).canChooseBox ? { ...match, chosenBox: box } : match;
}

/** Returns whether a point can be undone at timeMs. A finished game reopens only during rest. */
export function canUndoPoint({ lastPoint, restEndsAt }, timeMs) {
  return lastPoint !== null && (restEndsAt === null || timeMs < restEndsAt);
}

/** Returns match with its last counted point marked undone, or the same match if none can be. */
export function undoPoint(match, timeMs) {
  const state = getMatchState(match);
  if (!canUndoPoint(state, timeMs)) return match;
  const { lastPoint } = state;
  const points = match.points.map((point) => (
    point === lastPoint ? { ...point, undone: true } : point
  ));
  return { ...match, points, chosenBox: lastPoint.box };
}
