import { awardPoint, createMatch, DEFAULT_MATCH_FORMAT } from '@tinless/core';

/** Returns rally winners that reach myPoints–oppPoints, alternating for as long as possible. */
export function listRallyWinners(myPoints, oppPoints) {
  const sharedCount = Math.min(myPoints, oppPoints);
  return [
    ...Array.from({ length: sharedCount }, () => ['opp', 'me']).flat(),
    ...Array(myPoints - sharedCount).fill('me'),
    ...Array(oppPoints - sharedCount).fill('opp'),
  ];
}

/** Returns a match played to gameScores, a list of [myPoints, oppPoints]. */
export function playMatch(gameScores, { format = {}, startMs = 0, rallyDurationMs = 0 } = {}) {
  const newMatch = createMatch({
    firstServer: 'me', firstBox: 'right', format: { ...DEFAULT_MATCH_FORMAT, ...format },
  });
  return gameScores
    .flatMap(([myPoints, oppPoints]) => listRallyWinners(myPoints, oppPoints))
    .reduce(
      (match, winner, index) => awardPoint(match, winner, startMs + (index + 1) * rallyDurationMs),
      newMatch,
    );
}
