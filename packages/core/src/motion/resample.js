import {
  CONTACT_INDEX, createFrameValues, FRAME_COUNT, FRAME_OFFSETS_MS,
} from './frames.js';
import { findSampleOffset, VALUES_PER_SAMPLE } from './sampleBuffer.js';

/** Three lost samples at 50 Hz. Interpolating across a longer gap would make up motion. */
const MAX_INTERVAL_MS = 85;

/**
 * Interpolates buffer at each frame around contactTimeMs. Returns a motion window: an array for
 * each channel, and the range startIndex to endIndex of gapless frames around contact. Frames in
 * a gap, and all frames after a gap that follows contact, are zero.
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
      ax[index] = beforeWeight * values[before + 1] + afterWeight * values[after + 1];
      ay[index] = beforeWeight * values[before + 2] + afterWeight * values[after + 2];
      az[index] = beforeWeight * values[before + 3] + afterWeight * values[after + 3];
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
