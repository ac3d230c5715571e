import { SHOT_TYPES, STROKE_SIDES } from '../../constants.js';
import { isConfidentSwing } from '../../grades.js';

/** Returns `{ shotType, strokeSide, swings }` for the confident swings, most played first. */
export function groupByStroke(swings) {
  const confidentSwings = swings.filter(isConfidentSwing);
  return SHOT_TYPES
    .flatMap((shotType) => STROKE_SIDES.map((strokeSide) => ({
      shotType,
      strokeSide,
      swings: confidentSwings
        .filter((swing) => swing.type === shotType && swing.strokeSide === strokeSide),
    })))
    .filter((stroke) => stroke.swings.length > 0)
    .sort((first, second) => second.swings.length - first.swings.length);
}
