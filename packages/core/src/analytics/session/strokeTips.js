import {
  findMainFault, getTipFocus, isCorrection, listShownTips,
} from '../../coaching/index.js';

const MIN_REVIEWED_SWING_COUNT = 10;

/**
 * Returns at most one tip for one of groupByStroke(record.swings). A stroke with enough swings is
 * reviewed alone, so that the tip counts the same swings as the picture. That review gives no
 * praise and has no baseline for speed, so those come from the session's stored tip.
 */
export function listStrokeTips({ session, tips }, { shotType, strokeSide, swings }) {
  const storedTips = listShownTips(tips)
    .filter((tip) => tip.shotType === shotType)
    .filter((tip) => (tip.parameters.strokeSide ?? strokeSide) === strokeSide)
    .map((tip) => ({ ...tip, parameters: { ...tip.parameters, focusStrokeSide: strokeSide } }));
  if (swings.length < MIN_REVIEWED_SWING_COUNT) return storedTips;
  const mainFault = findMainFault({ swings, skillLevel: session.skillLevel, baselines: [] });
  if (mainFault) return [mainFault];
  return storedTips.filter((tip) => !isCorrection(tip) || getTipFocus(tip).measurement === 'peakSpeed');
}
