import { sum } from 'simple-statistics';

/** No change is claimed from fewer swings than this in either period. */
export const MIN_CHANGE_SWING_COUNT = 10;

/** Three shots by two measurements: each further comparison lowers the power of the others. */
const MAX_SHOT_COUNT = 3;
const DEFAULT_MEASUREMENTS = ['followThroughDegrees', 'peakSpeed'];

export function countSwings(rows) {
  return sum(rows.map((row) => row.swingCount));
}

/** Returns whether two objects have the same shotType and strokeSide. */
export function isSameShot(first, second) {
  return first.shotType === second.shotType && first.strokeSide === second.strokeSide;
}

/** Returns whether two objects have the same shotType, strokeSide and measurement. */
export function isSameSubject(first, second) {
  return isSameShot(first, second) && first.measurement === second.measurement;
}

export function filterBySubject(rows, subject) {
  return rows.filter((row) => isSameSubject(row, subject));
}

/** Returns { shotType, strokeSide, swingCount } for each shot and side, most played first. */
function listPlayedShots(rows) {
  const shots = [];
  // Every swing has a peakSpeed, so those rows count each swing once.
  for (const row of rows.filter(({ measurement }) => measurement === 'peakSpeed')) {
    const { shotType, strokeSide, swingCount } = row;
    const shot = shots.find((candidate) => isSameShot(candidate, row));
    if (shot) shot.swingCount += swingCount;
    else shots.push({ shotType, strokeSide, swingCount });
  }
  return shots.sort((first, second) => second.swingCount - first.swingCount);
}

/**
 * Returns at most six subjects: the follow-through and speed of the most played shots of laterRows.
 * Shots with MIN_CHANGE_SWING_COUNT swings in both periods come first.
 */
export function selectSubjects(earlierRows, laterRows) {
  const hasEnoughSwings = (shot) => shot.swingCount >= MIN_CHANGE_SWING_COUNT;
  const earlierShots = listPlayedShots(earlierRows).filter(hasEnoughSwings);
  const isTestable = (shot) => hasEnoughSwings(shot)
    && earlierShots.some((earlierShot) => isSameShot(earlierShot, shot));
  const shots = listPlayedShots(laterRows);
  return [...shots.filter(isTestable), ...shots.filter((shot) => !isTestable(shot))]
    .slice(0, MAX_SHOT_COUNT)
    .flatMap(({ shotType, strokeSide }) => DEFAULT_MEASUREMENTS.map(
      (measurement) => ({ shotType, strokeSide, measurement }),
    ));
}
