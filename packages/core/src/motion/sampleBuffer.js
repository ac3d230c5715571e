/** A sample is timeMs, then ax, ay, az in m/s² with gravity, then gx, gy, gz in rad/s. */
export const VALUES_PER_SAMPLE = 7;

/** Samples kept when the buffer fills: 2.5 s at 800 Hz, the highest rate of any watch. */
const RETAINED_LENGTH = 2000 * VALUES_PER_SAMPLE;
const CAPACITY = 2 * RETAINED_LENGTH;

/** Twice the widest watch sensor ranges, 32 g and 4000°/s. A larger magnitude is corrupt. */
const MAX_SQUARED_ACCELERATION = 630 ** 2;
const MAX_SQUARED_ROTATION = 140 ** 2;

/** A timestamp further back than the longest host batch is a new clock, not a repeated sample. */
const MIN_CLOCK_RESET_MS = 1000;

/** Returns a fixed-size buffer of recent samples: all complete, in strictly increasing time. */
export function createSampleBuffer() {
  const values = new Float64Array(CAPACITY);
  const buffer = { values, length: 0, lastTimeMs: -Infinity };

  /**
   * Appends the valid samples from startOffset on, and returns the offset that it stopped at:
   * the end of samples, a clock reset, or the first sample that does not fit.
   */
  buffer.appendSamples = (samples, startOffset) => {
    const endOffset = Math.min(samples.length, startOffset + CAPACITY - buffer.length);
    let { length, lastTimeMs } = buffer;
    let offset = startOffset;
    for (; offset < endOffset; offset += VALUES_PER_SAMPLE) {
      const timeMs = samples[offset] ?? NaN;
      const ax = samples[offset + 1] ?? NaN;
      const ay = samples[offset + 2] ?? NaN;
      const az = samples[offset + 3] ?? NaN;
      const gx = samples[offset + 4] ?? NaN;
      const gy = samples[offset + 5] ?? NaN;
      const gz = samples[offset + 6] ?? NaN;
      // Every comparison with NaN is false, so this also rejects missing values.
      const isValid = timeMs > lastTimeMs && timeMs < Infinity
        && ax * ax + ay * ay + az * az < MAX_SQUARED_ACCELERATION
        && gx * gx + gy * gy + gz * gz < MAX_SQUARED_ROTATION;
      if (isValid) {
        values[length] = timeMs;
        values[length + 1] = ax;
        values[length + 2] = ay;
        values[length + 3] = az;
        values[length + 4] = gx;
        values[length + 5] = gy;
        values[length + 6] = gz;
        length += VALUES_PER_SAMPLE;
        lastTimeMs = timeMs;
      } else if (lastTimeMs - timeMs > MIN_CLOCK_RESET_MS) {
        break;
      }
    }
    buffer.length = length;
    buffer.lastTimeMs = lastTimeMs;
    return offset;
  };

  buffer.isFull = () => buffer.length === CAPACITY;

  buffer.discardOldSamples = () => {
    values.copyWithin(0, CAPACITY - RETAINED_LENGTH);
    buffer.length = RETAINED_LENGTH;
  };

  buffer.clearSamples = () => {
    buffer.length = 0;
    buffer.lastTimeMs = -Infinity;
  };

  return buffer;
}
