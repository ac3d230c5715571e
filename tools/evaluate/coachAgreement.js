import { SCORE_COMPONENTS, summarizeSwings } from '@tinless/core';
import { max, sum } from 'simple-statistics';
import { getSpearmanCorrelation } from './statistics.js';

const FOLD_COUNT = 10;

/** Every three weights for SCORE_COMPONENTS that are positive tenths and total 1. */
const TENTHS = [1, 2, 3, 4, 5, 6, 7, 8];
const WEIGHT_GRID = TENTHS
  .flatMap((first) => TENTHS.map((second) => [first, second, 10 - first - second]))
  .filter((tenths) => tenths[2] > 0)
  .map((tenths) => tenths.map((tenth) => tenth / 10));

function getWeightedScore(player, weights) {
  return sum(SCORE_COMPONENTS.map((component, index) => weights[index] * player[component]));
}

function getAgreement(players, getScore) {
  return getSpearmanCorrelation(players.map(getScore), players.map((player) => player.coachScore));
}

function fitWeights(players) {
  const agreements = WEIGHT_GRID.map((weights) => (
    getAgreement(players, (player) => getWeightedScore(player, weights)) ?? 0
  ));
  return WEIGHT_GRID[agreements.indexOf(max(agreements))];
}

/**
 * Returns the rank correlation between players' mean scores and their summed coachScores; each
 * recording is one player. The cross-validated figure scores each fold of players with component
 * weights that were fitted to the other folds.
 */
export function measureCoachAgreement(recordings) {
  const players = recordings
    .filter(({ coachScores, swings }) => coachScores && swings.length > 0)
    .map(({ coachScores, swings }, index) => ({
      ...summarizeSwings(swings),
      coachScore: sum(Object.values(coachScores)),
      fold: index % FOLD_COUNT,
    }));
  const weightsByFold = Array.from({ length: FOLD_COUNT }, (_, fold) => (
    fitWeights(players.filter((player) => player.fold !== fold))
  ));
  return {
    coachAgreement: getAgreement(players, (player) => player.meanScore),
    crossValidatedCoachAgreement: getAgreement(players, (player) => (
      getWeightedScore(player, weightsByFold[player.fold])
    )),
  };
}
