import { MAX_KILOCALORIES } from '../storage/journalFormat.js';

/** Optical sensors report 0 or an out-of-range bpm when they lose skin contact. */
const MIN_BPM = 25;
const MAX_BPM = 250;
const SAMPLE_INTERVAL_MS = 5000;
const READING_TIMEOUT_MS = 60000;

/** Logs heart rate and calories, and holds the heart rate to display. */
export function createVitals(log) {
  const { data } = log;
  let currentBpm = null;
  let lastReadingAt = 0;

  /** Returns whether the displayed heart rate changed. */
  function recordHeartRate({ bpm: exactBpm, ageMs }) {
    if (!(exactBpm >= MIN_BPM && exactBpm <= MAX_BPM)) return false;
    const bpm = Math.round(exactBpm);
    const sampledAt = log.getTimeMs() - (ageMs > 0 ? Math.round(ageMs) : 0);
    const lastSample = data.heartRateSamples[data.heartRateSamples.length - 1];
    const nextSampleAt = lastSample ? lastSample[0] + SAMPLE_INTERVAL_MS : data.startedAt;
    if (sampledAt >= nextSampleAt) log.addEntry('heartRate', { bpm, sampledAt });
    const hasChanged = bpm !== currentBpm;
    currentBpm = bpm;
    lastReadingAt = log.getTimeMs();
    return hasChanged;
  }

  /** Clears a heart rate that has stopped updating. Returns whether it did. */
  function expireHeartRate() {
    if (currentBpm === null || log.getTimeMs() - lastReadingAt < READING_TIMEOUT_MS) return false;
    currentBpm = null;
    return true;
  }

  function recordCalories(exactKilocalories) {
    const kilocalories = Math.round(exactKilocalories);
    const isValid = kilocalories > 0 && kilocalories <= MAX_KILOCALORIES;
    if (isValid && kilocalories !== data.workoutCalories) log.addEntry('calories', { kilocalories });
  }

  return {
    getHeartRate: () => currentBpm, recordHeartRate, expireHeartRate, recordCalories,
  };
}
