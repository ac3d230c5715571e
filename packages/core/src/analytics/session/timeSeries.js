import { getRoundedMean } from '../../statistics.js';
import { splitHeartRateSamples } from '../heartRate.js';
import { sampleEvenly, splitEvenly } from './sampling.js';

/** Above this count, dots overlap completely at a phone's width. */
const MAX_PLOTTED_SWING_COUNT = 500;
const MAX_TREND_POINT_COUNT = 10;
const MIN_SWINGS_PER_TREND_POINT = 8;
const MAX_HEART_RATE_POINT_COUNT = 90;

/**
 * Returns what a speed chart draws for swings in time order: a bounded sample of the swings, and
 * `trend`, the mean `{ t, peakSpeed }` of consecutive groups of all of them. With too few swings
 * for a line, trend is empty.
 */
export function createSpeedSeries(swings) {
  const trendPointCount = Math.min(
    MAX_TREND_POINT_COUNT,
    Math.floor(swings.length / MIN_SWINGS_PER_TREND_POINT),
  );
  const groups = trendPointCount < 2 ? [] : splitEvenly(swings, trendPointCount);
  return {
    plottedSwings: sampleEvenly(swings, MAX_PLOTTED_SWING_COUNT),
    trend: groups.map((group) => ({
      t: getRoundedMean(group, 't'), peakSpeed: getRoundedMean(group, 'peakSpeed', 1),
    })),
  };
}

/**
 * Returns a list of `{ t, bpm }` for each run of heartRateSamples, `[t, bpm]` in time order, that
 * has no gap. Samples are averaged within a run to about MAX_HEART_RATE_POINT_COUNT points in all.
 */
export function createHeartRateSeries(heartRateSamples) {
  return splitHeartRateSamples(heartRateSamples).map((run) => {
    const runShare = run.length / heartRateSamples.length;
    const samples = run.map(([t, bpm]) => ({ t, bpm }));
    return splitEvenly(samples, Math.ceil(runShare * MAX_HEART_RATE_POINT_COUNT)).map((group) => ({
      t: getRoundedMean(group, 't'), bpm: getRoundedMean(group, 'bpm'),
    }));
  });
}
