import { modeFast } from 'simple-statistics';
import { STROKE_SIDES } from '../constants.js';
import { getRoundedMean } from '../statistics.js';
import {
  countPenalizedSwings, FAULT_BY_CODE, FAULT_CODES, getFaultLimit, isSpeedFault, listFaultySwings,
} from './faults.js';

/** A fault is a habit from this priority: 2 penalized swings of 3, 4 of 10, or 10 of 100. */
const MIN_HABIT_PRIORITY = 1;
/** A focus is on target with about this share of swings outside the zone. */
const MIN_FAULT_SHARE = 0.2;
/** A player varies the pace on purpose, so a speed fault must be in most swings. */
const MIN_PENALIZED_SPEED_SHARE = 0.6;
/** One side of a shot is reviewed alone from this many swings. */
const MIN_SIDE_SWING_COUNT = 10;

/** Returns shotSwings, and then the swings of each side that has MIN_SIDE_SWING_COUNT. */
function listSwingGroups(shotSwings) {
  const sideGroups = STROKE_SIDES
    .map((strokeSide) => shotSwings.filter((swing) => swing.strokeSide === strokeSide))
    .filter((swings) => swings.length >= MIN_SIDE_SWING_COUNT);
  return [shotSwings, ...sideGroups];
}

/** The square root ranks a constant fault in a rare shot above a rare fault in a common shot. */
function getPriority(swings, code, player) {
  const faultySwings = listFaultySwings(swings, code, player);
  if (faultySwings.length < MIN_FAULT_SHARE * swings.length) return 0;
  const penalizedCount = countPenalizedSwings(faultySwings);
  if (isSpeedFault(code) && penalizedCount < MIN_PENALIZED_SPEED_SHARE * swings.length) return 0;
  return penalizedCount / Math.sqrt(swings.length);
}

function createParameters(swings, code, player) {
  const { measurement } = FAULT_BY_CODE[code];
  const measuredSwings = swings.filter((swing) => swing[measurement] !== null);
  const faultySwings = listFaultySwings(swings, code, player);
  const focusStrokeSide = modeFast(faultySwings.map((swing) => swing.strokeSide));
  const isOneSide = swings.every((swing) => swing.strokeSide === focusStrokeSide);
  const limits = faultySwings.map((swing) => getFaultLimit(swing, code, player));
  return {
    strokeSide: isOneSide ? focusStrokeSide : null,
    focusStrokeSide,
    swingCount: measuredSwings.length,
    faultCount: faultySwings.length,
    successCount: measuredSwings.length - faultySwings.length,
    faultMean: getRoundedMean(faultySwings, measurement),
    // An overhead volley or serve has another limit than a lower one.
    faultLimit: new Set(limits).size === 1 ? limits[0] : null,
  };
}

/**
 * Returns `{ code, parameters, priority }` for the main fault of shotSwings, which are all of one
 * type, or null when no fault is a habit.
 */
export function createCorrectionTip(shotSwings, player) {
  const [{ swings, code, priority }] = listSwingGroups(shotSwings)
    .flatMap((group) => FAULT_CODES.map((faultCode) => (
      { swings: group, code: faultCode, priority: getPriority(group, faultCode, player) }
    )))
    .sort((first, second) => second.priority - first.priority);
  if (priority < MIN_HABIT_PRIORITY) return null;
  return { code, parameters: createParameters(swings, code, player), priority };
}
