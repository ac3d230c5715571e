import { encodeInt8Base64 } from './int8Base64.js';
import { getRangeSum } from './signal.js';

/** Ten bins of 50 ms cover a squash swing from the top of the backswing to the finish. */
const BIN_COUNT = 10;
const FRAMES_PER_BIN = 5;

/** The value of one byte for each channel: a range of 13 g and 1800°/s in the mean of a bin. */
const UNIT_BY_CHANNEL = {
  ax: 1, ay: 1, az: 1, gx: 0.25, gy: 0.25, gz: 0.25,
};

export const SIGNATURE_TEXT_LENGTH = (BIN_COUNT * Object.keys(UNIT_BY_CHANNEL).length * 4) / 3;

/** Returns the shape of the 0.5 s of 100 Hz channels around centerIndex, as base64 text. */
export function createSignature(channels, centerIndex) {
  const values = [];
  for (const [name, unit] of Object.entries(UNIT_BY_CHANNEL)) {
    for (let bin = 0; bin < BIN_COUNT; bin += 1) {
      const startIndex = centerIndex + (bin - BIN_COUNT / 2) * FRAMES_PER_BIN;
      const sum = getRangeSum(channels[name], startIndex, startIndex + FRAMES_PER_BIN);
      values.push(sum / FRAMES_PER_BIN / unit);
    }
  }
  return encodeInt8Base64(values);
}
