import { summarizeSwings } from '../analytics/session/index.js';
import { MIN_GREEN_SCORE } from '../grades.js';
import { MIN_BASELINE_SWING_COUNT } from '../motion/grading.js';

/** The gain over baseline.meanScore that counts as an improvement. */
const MIN_SCORE_GAIN = 3;
/** Recorded scores of one type vary by about this much, so a few swings need a larger gain. */
const SCORE_DEVIATION = 15;

/**
 * Returns `{ code, parameters }` when shotSwings beat their baseline or average a green score,
 * and null otherwise.
 */
export function createPraiseTip(shotSwings, baseline) {
  const { swingCount, greenCount, qualityScore } = summarizeSwings(shotSwings);
  const hasBaseline = baseline !== undefined && baseline.n >= MIN_BASELINE_SWING_COUNT;
  const scoreGain = hasBaseline ? qualityScore - Math.round(baseline.meanScore) : 0;
  const parameters = {
    swingCount, greenCount, qualityScore, scoreGain,
  };
  const minScoreGain = Math.max(MIN_SCORE_GAIN, SCORE_DEVIATION / Math.sqrt(swingCount));
  if (scoreGain >= minScoreGain) return { code: 'improved', parameters };
  return qualityScore >= MIN_GREEN_SCORE ? { code: 'highQuality', parameters } : null;
}
