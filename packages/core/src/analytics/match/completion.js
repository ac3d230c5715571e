import {
  canSetFormat, createMatchFromRows, createMatchRows, getMatchState, isPossibleScore, retirePlayer,
  setFormat, setScore,
} from '../../scoring/index.js';

/** The entries of a completion are identified by this time: 1 ms after the end of play. */
function getCompletionTimeMs(session, lastPlayedPoint) {
  return Math.max(session.endedAt, lastPlayedPoint?.scoredAt ?? 0) + 1;
}

/** Returns the match of record as the watch recorded it, without any completion. */
function getPlayedMatch(record) {
  const { points, ...match } = createMatchFromRows(record);
  const completionIndex = points.findIndex((point, index) => (
    point.kind !== 'rally' && point.scoredAt === getCompletionTimeMs(record.session, points[index - 1])
  ));
  const playedPoints = completionIndex === -1 ? points : points.slice(0, completionIndex);
  return { ...match, points: playedPoints, retiredPlayer: null };
}

const toSingleGame = (format) => ({ ...format, bestOf: 1 });

/**
 * Returns `{ firstGameIndex, canBeSingleGame }` for a match that the watch recorded as undecided,
 * even if completeMatch has decided it since. Returns null for any other record.
 */
export function getCompletionOptions(record) {
  if (!record.session.matchFormat) return null;
  const state = getMatchState(getPlayedMatch(record));
  if (state.winner) return null;
  return {
    firstGameIndex: state.games.length,
    canBeSingleGame: state.format.bestOf > 1 && canSetFormat(state, toSingleGame(state.format)),
  };
}

function setGameScores(startingMatch, { firstGameIndex, gameScores, timeMs }) {
  return gameScores.reduce((match, score, offset) => {
    const { games, format } = getMatchState(match);
    const gameIndex = firstGameIndex + offset;
    const { myPoints, oppPoints } = games.at(-1);
    const isNewScore = score.myPoints !== myPoints || score.oppPoints !== oppPoints;
    return gameIndex === games.length && isNewScore && isPossibleScore(score, format)
      ? setScore(match, { gameIndex, ...score }, timeMs)
      : match;
  }, startingMatch);
}

/**
 * Replaces any earlier completion of record. gameScores, each `{ myPoints, oppPoints }`, start at
 * firstGameIndex and apply up to the first that is impossible, leaves its game unfinished or
 * decides the match. retiredPlayer applies only to an undecided match.
 * Returns the rows to store, and scoreState: the match state before the retirement.
 */
export function completeMatch(record, { gameScores, isSingleGame, retiredPlayer }) {
  const playedMatch = getPlayedMatch(record);
  const { games, format } = getMatchState(playedMatch);
  const timeMs = getCompletionTimeMs(record.session, playedMatch.points.at(-1));
  const scoredMatch = setGameScores(
    isSingleGame ? setFormat(playedMatch, toSingleGame(format), timeMs) : playedMatch,
    { firstGameIndex: games.length, gameScores, timeMs },
  );
  const match = retiredPlayer ? retirePlayer(scoredMatch, retiredPlayer) : scoredMatch;
  return {
    rows: createMatchRows(match, record.session.id), scoreState: getMatchState(scoredMatch),
  };
}
