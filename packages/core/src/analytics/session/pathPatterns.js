import { mean, median } from 'simple-statistics';
import { STROKE_SIDES } from '../../constants.js';
import { decodeWristPath } from '../../motion/index.js';
import { sampleEvenly } from './sampling.js';

const MAX_DECODED_PATH_COUNT = 200;
const MAX_SAMPLE_PATH_COUNT = 12;
const MIN_PATTERN_SWING_COUNT = 5;

/** In two recordings of one player's games, half the shots have a spread below about this. */
const MAX_TIGHT_SPREAD_METERS = 0.14;

function getDistance(first, second) {
  return Math.hypot(
    first.forward - second.forward,
    first.sideways - second.sideways,
    first.up - second.up,
  );
}

function getMeanPath(paths) {
  return paths[0].map((_, index) => {
    const getMean = (axis) => mean(paths.map((path) => path[index][axis]));
    return { forward: getMean('forward'), sideways: getMean('sideways'), up: getMean('up') };
  });
}

/** Returns the typical distance in metres from meanPath. The median ignores a few mishits. */
function getSpread(paths, meanPath) {
  return median(paths.map((path) => (
    mean(path.map((point, index) => getDistance(point, meanPath[index])))
  )));
}

function summarizePaths(swings) {
  const paths = sampleEvenly(swings, MAX_DECODED_PATH_COUNT)
    .map((swing) => decodeWristPath(swing.wristPath));
  const meanPath = getMeanPath(paths);
  const pattern = getSpread(paths, meanPath) <= MAX_TIGHT_SPREAD_METERS ? 'tight' : 'varied';
  return {
    swingCount: swings.length,
    meanPath,
    samplePaths: sampleEvenly(paths, MAX_SAMPLE_PATH_COUNT),
    pattern: swings.length < MIN_PATTERN_SWING_COUNT ? null : pattern,
  };
}

/**
 * Returns `{ strokeSide, swingCount, meanPath, samplePaths, pattern }` for each side among swings.
 * pattern is 'tight' or 'varied', or null below 5 swings.
 */
export function listPathPatterns(swings) {
  return STROKE_SIDES.flatMap((strokeSide) => {
    const sideSwings = swings.filter((swing) => swing.strokeSide === strokeSide);
    return sideSwings.length > 0 ? [{ strokeSide, ...summarizePaths(sideSwings) }] : [];
  });
}
