import { countRallies, MIN_RALLY_COUNT } from './rallyGroups.js';

/** Two-sided p = 0.005. The two tests here and the two of swingFindings.js total under 0.05. */
const MIN_Z_SCORE = 2.81;

/** Returns the z-score of a two-proportion test on two results of countRallies. */
function getZScore(first, second) {
  const pooledRate = (first.wonCount + second.wonCount) / (first.rallyCount + second.rallyCount);
  const standardError = Math.sqrt(
    pooledRate * (1 - pooledRate) * (1 / first.rallyCount + 1 / second.rallyCount),
  );
  const difference = first.wonCount / first.rallyCount - second.wonCount / second.rallyCount;
  return difference === 0 ? 0 : difference / standardError;
}

/** ralliesByCode has two groups. Returns the finding for the one with the higher rate, or null. */
function compareWinRates(ralliesByCode) {
  const [better, worse] = Object.entries(ralliesByCode)
    .map(([code, rallies]) => ({ code, ...countRallies(rallies) }))
    .sort((first, second) => getZScore(second, first));
  if (Math.min(better.rallyCount, worse.rallyCount) < MIN_RALLY_COUNT) return null;
  return getZScore(better, worse) >= MIN_Z_SCORE ? { code: better.code, better, worse } : null;
}

/** Returns `{ code, better, worse }` for each significant difference in win rate. */
export function listRallyFindings({ byLength, byServer }) {
  const getRallies = (length) => byLength.find((group) => group.length === length).rallies;
  return [
    compareWinRates({ longRalliesBetter: getRallies('long'), shortRalliesBetter: getRallies('short') }),
    compareWinRates({ serveBetter: byServer.onServe, returnBetter: byServer.onReturn }),
  ].filter(Boolean);
}
