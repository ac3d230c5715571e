import { getTargetZone, getZoneDistance, isOverheadSwing } from '@tinless/core';

export const SET_REST_MS = 30000;

/** Bounds the false swings of a drill that was started by accident. */
export const FIRST_SWING_TIMEOUT_MS = 60000;

function isInSet({ strokeSide, t }, drill, restEndsAt) {
  return strokeSide === drill.strokeSide && t >= restEndsAt;
}

/**
 * Splits the swings of a drill's session data into finishedSets, each a list of swings, and the
 * currentSwings that follow. Swings on the other side or during a rest are in neither. restEndsAt
 * is the end of the latest rest. After the last planned set, only a nextSet entry ends the rest.
 */
export function splitIntoSets({ setup: { drill }, swings, nextSetTimesMs }) {
  const finishedSets = [];
  let currentSwings = [];
  let restEndsAt = 0;
  for (const swing of swings) {
    if (isInSet(swing, drill, restEndsAt)) currentSwings.push(swing);
    if (currentSwings.length === drill.setSize) {
      const isLastSet = finishedSets.length + 1 >= drill.setCount;
      const nextSetAt = nextSetTimesMs.find((timeMs) => timeMs > swing.t) ?? Infinity;
      restEndsAt = isLastSet ? nextSetAt : Math.min(nextSetAt, swing.t + SET_REST_MS);
      finishedSets.push(currentSwings);
      currentSwings = [];
    }
  }
  return { finishedSets, currentSwings, restEndsAt };
}

/** Returns whether swing, `{ strokeSide, t }`, would count as the next swing of data's drill. */
export function isCountedSwing(data, swing) {
  const { drill } = data.setup;
  // A drill resumed from a version 1 journal has no side and no sets.
  return !drill || isInSet(swing, drill, splitIntoSets(data).restEndsAt);
}

/** Returns whether, at timeMs, data's drill is in a recently started set that has no swing. */
export function isFirstSwingDue(data, timeMs) {
  if (!data.setup.drill) return false;
  const { currentSwings, restEndsAt } = splitIntoSets(data);
  const waitedMs = timeMs - Math.max(restEndsAt, data.lastActivityAt);
  return currentSwings.length === 0 && timeMs >= restEndsAt && waitedMs <= FIRST_SWING_TIMEOUT_MS;
}

/** Returns whether swing is in the target zone of drill.measurement or, if that is null, green. */
export function isSuccessfulSwing(swing, { drill, drillType, skillLevel }, baselines) {
  const { measurement } = drill;
  if (measurement === null) return swing.grade === 'green';
  if (swing[measurement] === null) return false;
  const zone = getTargetZone({
    measurement,
    shotType: drillType,
    skillLevel,
    baseline: baselines.find(({ shotType }) => shotType === drillType),
    isOverhead: isOverheadSwing(swing),
  });
  return getZoneDistance(swing[measurement], zone) === 0;
}
