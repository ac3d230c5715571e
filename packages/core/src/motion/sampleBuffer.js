/** A sample is timeMs, then ax, ay, az in m/s² with gravity, then gx, gy, gz in rad/s. */
export const VALUES_PER_SAMPLE = 7;

/** Samples kept when the buffer fills: 2.5 s at 800 Hz, the highest rate of any watch. */
const RETAINED_LENGTH = 2000 * VALUES_PER_SAMPLE;
export const MAX_BATCH_LENGTH = 1000 * VALUES_PER_SAMPLE;
const CAPACITY = RETAINED_LENGTH + 2 * MAX_BATCH_LENGTH;

/** Twice the widest gyroscope range, 2000°/s. A larger magnitude is corrupt. */
const MAX_SQUARED_RATE = 70 ** 2;
const MAX_TIME_MS = Number.MAX_SAFE_INTEGER;

/** In (rad/s)². 7 rad/s is just under the peak of the softest recorded shots. */
const MIN_FAST_SQUARED_RATE = 7 ** 2;

/** Reduces the weight of gx² in a peak, so that a fast roll in the backswing is not the peak. */
const ROLL_DISCOUNT = 0.5;

/** A backward step longer than this, the longest host batch, is a clock reset. */
const MIN_CLOCK_RESET_MS = 1000;

/**
 * Returns a fixed-size buffer of recent samples with a valid rotation and increasing timeMs.
 * It calls onFastSample(timeMs, squaredRate) for each one above MIN_FAST_SQUARED_RATE.
 */
export function createSampleBuffer(onFastSample) {
  const values = new Float64Array(CAPACITY);
  const buffer = { values, length: 0, lastTimeMs: -Infinity };

  function discardOldSamples() {
    values.copyWithin(0, buffer.length - RETAINED_LENGTH, buffer.length);
    buffer.length = RETAINED_LENGTH;
  }

  /**
   * Appends the valid samples of a batch of at most MAX_BATCH_LENGTH values. Returns the count of
   * values read, which is less than batch.length when it stops at a clock reset.
   * This loop runs for every sample, so it leaves validating acceleration to resampleWindow.
   */
  buffer.appendBatch = (batch) => {
    if (buffer.length + batch.length > CAPACITY) discardOldSamples();
    const samples = batch.includes(null) ? batch.map((value) => value ?? NaN) : batch;
    const batchLength = samples.length;
    const startLength = buffer.length;
    values.set(samples, startLength);

    let { length, lastTimeMs } = buffer;
    let offset = 0;
    for (; offset < batchLength; offset += VALUES_PER_SAMPLE) {
      const timeMs = samples[offset];
      const gx = samples[offset + 4];
      const gy = samples[offset + 5];
      const gz = samples[offset + 6];
      const squaredRate = gx * gx + gy * gy + gz * gz;
      // Every comparison with NaN is false, so this also rejects missing values.
      const isValid = timeMs > lastTimeMs && timeMs < MAX_TIME_MS
        && squaredRate < MAX_SQUARED_RATE;
      if (isValid) {
        const source = startLength + offset;
        if (length < source) values.copyWithin(length, source, source + VALUES_PER_SAMPLE);
        length += VALUES_PER_SAMPLE;
        lastTimeMs = timeMs;
        if (squaredRate > MIN_FAST_SQUARED_RATE) {
          onFastSample(timeMs, squaredRate - ROLL_DISCOUNT * gx * gx);
        }
      } else if (lastTimeMs - timeMs > MIN_CLOCK_RESET_MS) {
        break;
      }
    }
    buffer.length = length;
    buffer.lastTimeMs = lastTimeMs;
    return offset;
  };

  buffer.clearSamples = () => {
    buffer.length = 0;
    buffer.lastTimeMs = -Infinity;
  };

  return buffer;
}

/** Returns the offset of buffer's last sample at or before timeMs, or 0 when there is none. */
export function findSampleOffset({ values, length }, timeMs) {
  let lowIndex = 0;
  let highIndex = length / VALUES_PER_SAMPLE - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (values[middleIndex * VALUES_PER_SAMPLE] <= timeMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex * VALUES_PER_SAMPLE;
}
