/** Lengths count the player's own swings, about half the shots of the rally. */
const RALLY_LENGTHS = [
  { length: 'short', minSwingCount: 1, maxSwingCount: 2 },
  { length: 'medium', minSwingCount: 3, maxSwingCount: 5 },
  { length: 'long', minSwingCount: 6, maxSwingCount: Infinity },
];

/** With swings in a smaller share of rallies, the watch missed too much play to measure length. */
const MIN_TRACKED_RALLY_SHARE = 0.6;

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

/** A rally is in the closing stage once either player has getClosingStagePoints(matchFormat). */
export function groupByStage(rallies, matchFormat) {
  const closingStagePoints = getClosingStagePoints(matchFormat);
  return {
    early: rallies.filter((rally) => rally.leadingPointsBefore < closingStagePoints),
    closing: rallies.filter((rally) => rally.leadingPointsBefore >= closingStagePoints),
  };
}

/** Returns each game that has a rally, with the swings from its first rally to its last point. */
export function groupByGame(rallies, swings) {
  const gameIndexes = [...new Set(rallies.map((rally) => rally.gameIndex))];
  return gameIndexes.map((gameIndex) => {
    const gameRallies = rallies.filter((rally) => rally.gameIndex === gameIndex);
    const startedAt = gameRallies[0].swings[0]?.t ?? gameRallies[0].scoredAt;
    const endedAt = gameRallies[gameRallies.length - 1].scoredAt;
    return {
      gameIndex,
      startedAt,
      endedAt,
      rallies: gameRallies,
      swings: swings.filter(({ t }) => t >= startedAt && t <= endedAt),
    };
  });
}
