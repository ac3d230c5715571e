import { findMainFault, listShownTips } from '../../coaching/index.js';

const MIN_REVIEWED_SWING_COUNT = 10;

/**
 * Returns at most one tip for one of groupByStroke(record.swings): the session's tip about that
 * shot and side, or else the stroke's main fault. Speed is not reviewed without the baseline.
 */
export function listStrokeTips({ session, tips }, { shotType, strokeSide, swings }) {
  const storedTips = listShownTips(tips).filter((tip) => (
    tip.shotType === shotType && (tip.parameters.strokeSide ?? strokeSide) === strokeSide
  ));
  if (storedTips.length > 0 || swings.length < MIN_REVIEWED_SWING_COUNT) return storedTips;
  const mainFault = findMainFault({ swings, skillLevel: session.skillLevel, baselines: [] });
  return mainFault ? [mainFault] : [];
}
