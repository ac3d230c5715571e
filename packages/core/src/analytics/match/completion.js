import {
  createMatchFromRows, createMatchRows, getMatchState, isPossibleScore, retirePlayer, setScore,
} from '../../scoring/index.js';

/** Returns the match of record without its retirement or the scores set after session.endedAt. */
function getPlayedMatch(record) {
  const match = createMatchFromRows(record);
  const isCompletion = (point) => (
    point?.kind === 'setScore' && point.scoredAt > record.session.endedAt
  );
  const points = [...match.points];
  while (isCompletion(points.at(-1))) points.pop();
  return { ...match, points, retiredPlayer: null };
}

/**
 * Returns the index, from 1, of the game in which play stopped with the match undecided, even if
 * completeMatch has decided it since. Returns null for a match played to its end or a practice.
 */
export function getStoppedGameIndex(record) {
  if (!record.session.matchFormat) return null;
  const { winner, games } = getMatchState(getPlayedMatch(record));
  return winner ? null : games.length;
}

/**
 * Replaces any earlier completion of record. gameScores, each `{ myPoints, oppPoints }`, start at
 * getStoppedGameIndex and apply up to the first that is impossible, leaves its game unfinished or
 * decides the match. retiredPlayer applies only to an undecided match.
 * Returns the rows to store, and scoreState: the match state before the retirement.
 */
export function completeMatch(record, { gameScores, retiredPlayer }) {
  const { session, points } = record;
  const timeMs = Math.max(session.endedAt, points.at(-1)?.scoredAt ?? 0) + 1;
  const stoppedGameIndex = getStoppedGameIndex(record);
  const match = gameScores.reduce((previousMatch, score, offset) => {
    const { games, format } = getMatchState(previousMatch);
    const gameIndex = stoppedGameIndex + offset;
    const { myPoints, oppPoints } = games.at(-1);
    const isNewScore = score.myPoints !== myPoints || score.oppPoints !== oppPoints;
    return gameIndex === games.length && isNewScore && isPossibleScore(score, format)
      ? setScore(previousMatch, { gameIndex, ...score }, timeMs)
      : previousMatch;
  }, getPlayedMatch(record));
  return {
    rows: createMatchRows(retiredPlayer ? retirePlayer(match, retiredPlayer) : match, session.id),
    scoreState: getMatchState(match),
  };
}
