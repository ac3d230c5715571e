import { VALUES_PER_SAMPLE } from './sampleBuffer.js';

export const FRAME_MS = 10;
export const FRAME_SECONDS = FRAME_MS / 1000;

/** Long enough for the arm's own acceleration to average out of the gravity estimate. */
const LEAD_MS = 1200;
/** The forearm has slowed to a tenth of its peak rate by then in recorded squash swings. */
const TRAIL_MS = 340;

export const CONTACT_INDEX = LEAD_MS / FRAME_MS;
export const FRAME_COUNT = (LEAD_MS + TRAIL_MS) / FRAME_MS + 1;

/** Three lost samples at 50 Hz. Interpolating across a longer gap would make up motion. */
const MAX_INTERVAL_MS = 85;

/** Returns the index of the frame offsetMs after contact. */
export function getFrameIndex(offsetMs) {
  return CONTACT_INDEX + offsetMs / FRAME_MS;
}

/** Returns the offsets of the first and last sample of the gapless run around contactTimeMs. */
function findGaplessRun({ values, length }, contactTimeMs) {
  const isAdjacent = (offset) => (
    values[offset + VALUES_PER_SAMPLE] - values[offset] <= MAX_INTERVAL_MS
  );
  let lastOffset = length - VALUES_PER_SAMPLE;
  let firstOffset = lastOffset;
  while (firstOffset > 0 && values[firstOffset] > contactTimeMs - LEAD_MS) {
    const previousOffset = firstOffset - VALUES_PER_SAMPLE;
    if (!isAdjacent(previousOffset)) {
      if (values[firstOffset] <= contactTimeMs) break;
      lastOffset = previousOffset;
    }
    firstOffset = previousOffset;
  }
  return { firstOffset, lastOffset };
}

/**
 * Interpolates buffer at 100 Hz around contactTimeMs. Returns a motion window: an array of
 * FRAME_COUNT values for each channel. Frames from startIndex up to endIndex hold measured motion,
 * and frames beyond a gap are zero.
 */
export function resampleWindow(buffer, contactTimeMs) {
  const { values } = buffer;
  const { firstOffset, lastOffset } = findGaplessRun(buffer, contactTimeMs);
  const startTimeMs = contactTimeMs - LEAD_MS;
  const startIndex = Math.max(0, Math.ceil((values[firstOffset] - startTimeMs) / FRAME_MS));
  const endIndex = Math.min(FRAME_COUNT, Math.ceil((values[lastOffset] - startTimeMs) / FRAME_MS));
  const [ax, ay, az, gx, gy, gz] = Array.from({ length: 6 }, () => new Float64Array(FRAME_COUNT));

  let before = firstOffset;
  for (let index = startIndex; index < endIndex; index += 1) {
    const timeMs = startTimeMs + index * FRAME_MS;
    let after = before + VALUES_PER_SAMPLE;
    while (after < lastOffset && values[after] < timeMs) {
      before = after;
      after += VALUES_PER_SAMPLE;
    }
    const afterWeight = (timeMs - values[before]) / (values[after] - values[before]);
    const beforeWeight = 1 - afterWeight;
    ax[index] = beforeWeight * values[before + 1] + afterWeight * values[after + 1];
    ay[index] = beforeWeight * values[before + 2] + afterWeight * values[after + 2];
    az[index] = beforeWeight * values[before + 3] + afterWeight * values[after + 3];
    gx[index] = beforeWeight * values[before + 4] + afterWeight * values[after + 4];
    gy[index] = beforeWeight * values[before + 5] + afterWeight * values[after + 5];
    gz[index] = beforeWeight * values[before + 6] + afterWeight * values[after + 6];
  }
  return {
    ax, ay, az, gx, gy, gz, startIndex, endIndex,
  };
}
