import { modeFast } from 'simple-statistics';
import { summarizeSwings } from '../analytics/session/swingSummary.js';
import { MIN_GREEN_SCORE } from '../grades.js';

/** Returns `{ code, parameters, priority }` for shotSwings that have no habitual fault. */
export function createPraiseTip(shotSwings) {
  const { swingCount, greenCount, qualityScore } = summarizeSwings(shotSwings);
  const focusStrokeSide = modeFast(shotSwings.map((swing) => swing.strokeSide));
  const isHighQuality = qualityScore >= MIN_GREEN_SCORE && greenCount > swingCount / 2;
  return {
    code: isHighQuality ? 'highQuality' : 'noFault',
    parameters: {
      focusStrokeSide, swingCount, greenCount, qualityScore,
    },
    priority: greenCount / Math.sqrt(swingCount),
  };
}
