/** A motion window samples each channel at fixed times from contact, called frames. */

const FRAME_MS = 10;
export const FRAME_SECONDS = FRAME_MS / 1000;

/** Long enough for the arm's own acceleration to average out of the gravity estimate. */
const LEAD_MS = 1200;
/** The slowest recorded downswings last this long. forearmDirections starts at this frame. */
const SWING_LEAD_MS = 400;
const EARLY_FRAME_MS = 40;
/** The downswing and the ringing of contact. Before and after them the arm turns far slower. */
const FAST_RANGE_MS = [-240, 120];
const SLOW_FRAME_MS = 20;
/** By then a recorded swing has slowed to about a tenth of its peak rate. */
export const TRAIL_MS = 300;

function listOffsets(startMs, endMs, stepMs) {
  return Array.from({ length: (endMs - startMs) / stepMs }, (_, index) => startMs + index * stepMs);
}

export const FRAME_OFFSETS_MS = [
  ...listOffsets(-LEAD_MS, -SWING_LEAD_MS, EARLY_FRAME_MS),
  ...listOffsets(-SWING_LEAD_MS, FAST_RANGE_MS[0], SLOW_FRAME_MS),
  ...listOffsets(...FAST_RANGE_MS, FRAME_MS),
  ...listOffsets(FAST_RANGE_MS[1], TRAIL_MS, SLOW_FRAME_MS),
];
export const FRAME_COUNT = FRAME_OFFSETS_MS.length;

/** The interval that each frame represents in an integral over time. */
export const FRAME_DURATIONS_SECONDS = FRAME_OFFSETS_MS.map((offsetMs, index) => {
  const previousMs = FRAME_OFFSETS_MS[index - 1] ?? offsetMs;
  const nextMs = FRAME_OFFSETS_MS[index + 1] ?? offsetMs;
  return (nextMs - previousMs) / 2 / 1000;
});

/** Returns the index of the first frame at least offsetMs after contact. */
export function getFrameIndex(offsetMs) {
  return FRAME_OFFSETS_MS.findIndex((frameOffsetMs) => frameOffsetMs >= offsetMs);
}

export const SWING_START_INDEX = getFrameIndex(-SWING_LEAD_MS);
export const CONTACT_INDEX = getFrameIndex(0);
/** The 200 ms with the highest rotation rate in recorded swings. */
export const ROTATION_RANGE = [getFrameIndex(-110), getFrameIndex(90)];

const ZERO_FRAME_VALUES = FRAME_OFFSETS_MS.map(() => 0);

export function createFrameValues() {
  return ZERO_FRAME_VALUES.slice();
}
