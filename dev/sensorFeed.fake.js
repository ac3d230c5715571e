import { VALUES_PER_SAMPLE } from '@tinless/core';

/** The gap between two queued recordings. */
const RECORDING_GAP_MS = 10;

/** Tolerance for timestamp jitter, so that downsampling drops no sample at the recording's rate. */
const MIN_INTERVAL_FRACTION = 0.75;
const FULL_SAMPLE_RATE_HZ = 100;

/** Replays recordings as a motion sensor would deliver them, on the monotonic clock. */
export function createFakeSensorFeed() {
  /** Each item is `{ samples, offsetMs, nextIndex }`. */
  const queue = [];
  let endsAtMs = 0;
  let lastSampleAtMs = -Infinity;

  /** Queues samples after those still playing. Returns the time from nowMs until they end. */
  function queueRecording(samples, nowMs) {
    const offsetMs = Math.max(nowMs, endsAtMs) + RECORDING_GAP_MS - samples[0];
    queue.push({ samples, offsetMs, nextIndex: 0 });
    endsAtMs = samples[samples.length - VALUES_PER_SAMPLE] + offsetMs;
    return endsAtMs - nowMs;
  }

  /** Removes and returns the samples up to nowMs, thinned to sampleRateHz. */
  function takeSamples(nowMs, sampleRateHz = FULL_SAMPLE_RATE_HZ) {
    const isThinned = sampleRateHz < FULL_SAMPLE_RATE_HZ;
    const minIntervalMs = (MIN_INTERVAL_FRACTION * 1000) / sampleRateHz;
    const batch = [];
    while (queue.length > 0) {
      const [recording] = queue;
      const { samples, offsetMs, nextIndex } = recording;
      const timeMs = samples[nextIndex] + offsetMs;
      if (timeMs > nowMs) break;
      if (!isThinned || timeMs - lastSampleAtMs >= minIntervalMs) {
        batch.push(timeMs, ...samples.slice(nextIndex + 1, nextIndex + VALUES_PER_SAMPLE));
        lastSampleAtMs = timeMs;
      }
      recording.nextIndex += VALUES_PER_SAMPLE;
      if (recording.nextIndex >= samples.length) queue.shift();
    }
    return batch;
  }

  function clearRecordings() {
    queue.length = 0;
    endsAtMs = 0;
  }

  return {
    queueRecording,
    takeSamples,
    clearRecordings,
    getRemainingMs: (nowMs) => Math.max(0, endsAtMs - nowMs),
  };
}
