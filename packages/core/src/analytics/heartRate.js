import { median } from 'simple-statistics';
import { createMatchFromRows, listRests } from '../scoring/index.js';

/** A gap is this many median sample intervals, clamped to MIN_GAP_MS and MAX_GAP_MS. */
const GAP_INTERVAL_COUNT = 4;
const MIN_GAP_MS = 60000;
const MAX_GAP_MS = 5 * 60000;

/** The largest time difference between a rest's start or end and the sample that represents it. */
const MAX_SAMPLE_OFFSET_MS = 15000;

/** A shorter rest is not reported, because its fall is not comparable with that of a full rest. */
const MIN_REST_MS = 60000;

/** Splits `[timeMs, bpm]` samples, in time order, into runs that contain no gap. */
export function splitHeartRateSamples(samples) {
  if (samples.length < 2) return samples.map((sample) => [sample]);
  const intervalsMs = samples.slice(1).map(([timeMs], index) => timeMs - samples[index][0]);
  const gapMs = Math.min(
    Math.max(GAP_INTERVAL_COUNT * median(intervalsMs), MIN_GAP_MS),
    MAX_GAP_MS,
  );
  const runs = [];
  samples.forEach((sample, index) => {
    if (index === 0 || intervalsMs[index - 1] > gapMs) runs.push([]);
    runs.at(-1).push(sample);
  });
  return runs;
}

function findBpmAt(samples, timeMs) {
  const getOffsetMs = ([sampledAt]) => Math.abs(sampledAt - timeMs);
  const [nearestSample] = samples
    .filter((sample) => getOffsetMs(sample) <= MAX_SAMPLE_OFFSET_MS)
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  return nearestSample ? Math.round(nearestSample[1]) : null;
}

/**
 * Returns `{ gameIndex, startBpm, endBpm, fallBpm }` for the rest after each game of a match
 * record. A rest without a sample at both ends is left out. fallBpm is negative for a rise.
 */
export function listRestHeartRates(record) {
  return listRests(createMatchFromRows(record)).flatMap(({ gameIndex, startMs, endMs }) => {
    if (endMs - startMs < MIN_REST_MS) return [];
    const startBpm = findBpmAt(record.session.heartRateSamples, startMs);
    const endBpm = findBpmAt(record.session.heartRateSamples, endMs);
    if (startBpm === null || endBpm === null) return [];
    return [{
      gameIndex, startBpm, endBpm, fallBpm: startBpm - endBpm,
    }];
  });
}
