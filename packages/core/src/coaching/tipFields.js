import { FAULT_BY_CODE, FAULT_CODES, isSpeedFault } from './faults.js';

/** A tip's parameters are scalars, so otherShotTypes is joined into one string. */
export const SHOT_TYPE_SEPARATOR = ',';

/** Praise names no measurement. Every shot has a follow-through zone. */
const DEFAULT_FOCUS_MEASUREMENT = 'followThroughDegrees';
/** For a tip of grading version 1 that is about both sides. */
const DEFAULT_FOCUS_STROKE_SIDE = 'forehand';

export function isCorrection({ code }) {
  return FAULT_CODES.includes(code);
}

/** Returns whether a correction cites a target zone, which none of grading version 1 does. */
export function hasFaultLimit({ parameters }) {
  return Number.isFinite(parameters.faultLimit);
}

/** Returns the shot types that tip covers, starting with tip.shotType. */
export function getTipShotTypes({ shotType, parameters: { otherShotTypes } }) {
  return [shotType, ...(otherShotTypes ? otherShotTypes.split(SHOT_TYPE_SEPARATOR) : [])];
}

/** Returns the `{ shotType, strokeSide, measurement }` to practise after tip. */
export function getTipFocus({ shotType, code, parameters }) {
  return {
    shotType,
    strokeSide: parameters.focusStrokeSide ?? parameters.strokeSide ?? DEFAULT_FOCUS_STROKE_SIDE,
    measurement: FAULT_BY_CODE[code]?.measurement ?? DEFAULT_FOCUS_MEASUREMENT,
  };
}

/**
 * Returns the stored tips of one session that are fit to show. Grading version 1 faulted any speed
 * below its reference, and could give two tips for one shot or one fault.
 */
export function listShownTips(tips) {
  return tips
    .filter((tip) => !isCorrection(tip) || !isSpeedFault(tip.code) || hasFaultLimit(tip))
    .filter((tip, _, validTips) => (
      tip === validTips.find(({ shotType, code }) => shotType === tip.shotType || code === tip.code)
    ));
}
