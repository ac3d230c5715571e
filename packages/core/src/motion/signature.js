import { getRangeMean } from './signal.js';

/**
 * The edges, from contact, of a swing's four phases: the top of the backswing, the downswing, the
 * follow-through and the finish. Shorter phases would be sensitive to timing.
 */
export const PHASE_EDGES_MS = [-240, -120, 0, 120, 240];
const PHASE_COUNT = PHASE_EDGES_MS.length - 1;

/** In a recorded swing, acceleration in m/s² is about four times rotation in rad/s. */
const CHANNEL_WEIGHTS = Object.entries({
  ax: 1, ay: 1, az: 1, gx: 4, gy: 4, gz: 4,
});

/** These fit each value of a signature into a signed byte. */
const SHAPE_SCALE = 127;
const LOG_NORM_SCALE = 40;
const TYPICAL_NORM = 100;
const MIN_NORM = 10;

export const SIGNATURE_LENGTH = PHASE_COUNT * CHANNEL_WEIGHTS.length + 1;

/**
 * Returns a swing's signature: each channel's mean between consecutive edgeIndexes, divided by the
 * means' norm, and then the log of that norm. Hitting harder changes only the last value.
 */
export function createSignature(channels, edgeIndexes) {
  const means = [];
  for (const [name, weight] of CHANNEL_WEIGHTS) {
    for (let phase = 0; phase < PHASE_COUNT; phase += 1) {
      means.push(weight * getRangeMean(channels[name], edgeIndexes[phase], edgeIndexes[phase + 1]));
    }
  }
  const norm = Math.max(MIN_NORM, Math.hypot(...means));
  const shape = means.map((mean) => Math.round((SHAPE_SCALE * mean) / norm));
  return [...shape, Math.round(LOG_NORM_SCALE * Math.log(norm / TYPICAL_NORM))];
}
