import {
  CONTACT_INDEX, createFrameValues, FRAME_COUNT, FRAME_OFFSETS_MS,
} from './frames.js';
import { findSampleOffset, VALUES_PER_SAMPLE } from './sampleBuffer.js';

/** Three lost samples at 50 Hz. Interpolating across a longer gap is too inaccurate. */
const MAX_INTERVAL_MS = 85;
/** Twice the widest accelerometer range, 32 g. A larger magnitude is corrupt. */
const MAX_SQUARED_ACCELERATION = 630 ** 2;

/**
 * Interpolates buffer at each frame around contactTimeMs. Returns a motion window: an array for
 * each channel, and the range startIndex to endIndex of gapless frames around contact. Frames in
 * a gap, and all frames after a gap that follows contact, are zero. A frame with a missing or
 * corrupt acceleration repeats the previous frame's.
 */
export function resampleWindow(buffer, contactTimeMs) {
  const { values, length } = buffer;
  const ax = createFrameValues();
  const ay = createFrameValues();
  const az = createFrameValues();
  const gx = createFrameValues();
  const gy = createFrameValues();
  const gz = createFrameValues();
  let startIndex = 0;
  let index = 0;
  let after = findSampleOffset(buffer, contactTimeMs + FRAME_OFFSETS_MS[0]);
  let beforeMs = -Infinity;
  let afterMs = values[after];

  for (; index < FRAME_COUNT; index += 1) {
    const timeMs = contactTimeMs + FRAME_OFFSETS_MS[index];
    while (afterMs <= timeMs) {
      beforeMs = afterMs;
      after += VALUES_PER_SAMPLE;
      afterMs = after < length ? values[after] : Infinity;
    }
    const before = after - VALUES_PER_SAMPLE;
    const intervalMs = afterMs - beforeMs;

    if (intervalMs <= MAX_INTERVAL_MS) {
      const afterWeight = (timeMs - beforeMs) / intervalMs;
      const beforeWeight = 1 - afterWeight;
      const x = beforeWeight * values[before + 1] + afterWeight * values[after + 1];
      const y = beforeWeight * values[before + 2] + afterWeight * values[after + 2];
      const z = beforeWeight * values[before + 3] + afterWeight * values[after + 3];
      // Every comparison with NaN is false, so this also rejects missing values.
      const isValid = x * x + y * y + z * z < MAX_SQUARED_ACCELERATION;
      ax[index] = isValid ? x : ax[index - 1] ?? 0;
      ay[index] = isValid ? y : ay[index - 1] ?? 0;
      az[index] = isValid ? z : az[index - 1] ?? 0;
      gx[index] = beforeWeight * values[before + 4] + afterWeight * values[after + 4];
      gy[index] = beforeWeight * values[before + 5] + afterWeight * values[after + 5];
      gz[index] = beforeWeight * values[before + 6] + afterWeight * values[after + 6];
    } else if (index < CONTACT_INDEX) {
      startIndex = index + 1;
    } else {
      break;
    }
  }
  return {
    ax, ay, az, gx, gy, gz, startIndex, endIndex: index,
  };
}
