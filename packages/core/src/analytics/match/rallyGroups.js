/** Lengths count the player's own swings, about half the shots of the rally. */
const RALLY_LENGTHS = [
  { length: 'short', minSwingCount: 1, maxSwingCount: 2 },
  { length: 'medium', minSwingCount: 3, maxSwingCount: 5 },
  { length: 'long', minSwingCount: 6, maxSwingCount: Infinity },
];

/** Rally length is reported only when at least this share of rallies has a swing. */
const MIN_TRACKED_RALLY_SHARE = 0.6;

/** The smallest group for which a share of rallies won is reported. */
export const MIN_RALLY_COUNT = 8;

/** Returns the score at which the closing stage of a game starts: 9, or 13 in games to 15. */
export function getClosingStagePoints({ pointsToWin }) {
  return pointsToWin - 2;
}

export function countRallies(rallies) {
  return {
    rallyCount: rallies.length,
    wonCount: rallies.filter((rally) => rally.winner === 'me').length,
  };
}

/** Returns the rounded percentage of rallies won, or null below MIN_RALLY_COUNT rallies. */
export function getWinPercent({ wonCount, rallyCount }) {
  return rallyCount < MIN_RALLY_COUNT ? null : Math.round((wonCount / rallyCount) * 100);
}

/** Returns each of RALLY_LENGTHS with its rallies; all are empty when too few have swings. */
export function groupByLength(rallies) {
  const trackedRallies = rallies.filter((rally) => rally.swings.length > 0);
  const isMeasurable = trackedRallies.length >= rallies.length * MIN_TRACKED_RALLY_SHARE;
  const measuredRallies = isMeasurable ? trackedRallies : [];
  return RALLY_LENGTHS.map((range) => ({
    ...range,
    rallies: measuredRallies.filter(({ swings }) => (
      swings.length >= range.minSwingCount && swings.length <= range.maxSwingCount
    )),
  }));
}

export function groupByServer(rallies) {
  return {
    onServe: rallies.filter((rally) => rally.server === 'me'),
    onReturn: rallies.filter((rally) => rally.server === 'opp'),
  };
}

/** A rally is in the closing stage once either player has getClosingStagePoints(rally.format). */
export function groupByStage(rallies) {
  const isClosing = (rally) => rally.leadingPointsBefore >= getClosingStagePoints(rally.format);
  return {
    early: rallies.filter((rally) => !isClosing(rally)),
    closing: rallies.filter(isClosing),
  };
}
