import { SCORE_COMPONENTS } from '../../constants.js';

/** With fewer swings of a type in either session, one mishit moves its mean by several points. */
const MIN_SWING_COUNT = 5;
/** Rounding alone can put two nearly equal means 1 apart. */
const MIN_QUALITY_DELTA = 2;

function hasEnoughSwings(shot) {
  const { earlierValue, laterValue } = shot.comparisonByMetric.swingCount;
  return Math.min(earlierValue, laterValue) >= MIN_SWING_COUNT;
}

function describeChange(shot) {
  const quality = shot.comparisonByMetric.qualityScore;
  const direction = Math.sign(quality.delta);
  const [leadingComponent] = SCORE_COMPONENTS
    .map((component) => shot.comparisonByMetric[component])
    .sort((first, second) => direction * (second.delta - first.delta));
  return { ...quality, shotType: shot.shotType, component: leadingComponent.metric };
}

/**
 * Returns the qualityScore comparison that moved most among shots, with its shotType and the score
 * component that moved furthest the same way. Returns null when no shot changed measurably.
 */
export function findBiggestChange(shots) {
  const [biggestChange = null] = shots
    .filter(hasEnoughSwings)
    .map(describeChange)
    .filter((change) => Math.abs(change.delta) >= MIN_QUALITY_DELTA)
    .sort((first, second) => Math.abs(second.delta) - Math.abs(first.delta));
  return biggestChange;
}
