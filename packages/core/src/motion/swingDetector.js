import { estimateContactTime } from './contactTime.js';
import { declipWindow } from './declip.js';
import { normalizeMounting, UNKNOWN_MOUNTING } from './mounting.js';
import { trackOrientation } from './orientation.js';
import { createPeakFinder } from './peakFinder.js';
import { resampleWindow } from './resample.js';
import { createSampleBuffer, MAX_BATCH_LENGTH, VALUES_PER_SAMPLE } from './sampleBuffer.js';
import { getSwingKind } from './swingGate.js';

/** A player's shots are about 3 s apart, so a rally survives two soft shots in a row. */
const RALLY_TIMEOUT_MS = 10000;
/** Labelled strokes are at least 1 s apart. A peak sooner than this is the arm recovering. */
const MIN_SWING_INTERVAL_MS = 700;

/**
 * Returns a detector that finds swings in a stream of samples, and passes each to onSwing as
 * { timeMs, previousSwingMs, motionWindow, orientation }. A drill counts as one long rally,
 * because a drill of drops has no full swing to start one.
 */
export function createSwingDetector({ isDrill, onSwing }) {
  const peakFinder = createPeakFinder();
  const buffer = createSampleBuffer(peakFinder.addSample);
  let mounting = UNKNOWN_MOUNTING;
  let previousSwingMs = -Infinity;
  let previousFullSwingMs = -Infinity;

  function examinePeak(peakTimeMs) {
    const timeMs = estimateContactTime(buffer, peakTimeMs);
    if (timeMs === null) return;
    // The intervals are absolute because the sensor clock can restart from an earlier time.
    const sinceSwingMs = Math.abs(timeMs - previousSwingMs);
    const sinceFullSwingMs = Math.abs(timeMs - previousFullSwingMs);
    if (sinceFullSwingMs < MIN_SWING_INTERVAL_MS) return;

    const normalized = normalizeMounting(declipWindow(resampleWindow(buffer, timeMs)), mounting);
    const { motionWindow } = normalized;
    const orientation = trackOrientation(motionWindow);
    const swingKind = getSwingKind(motionWindow, orientation);
    const isInRally = isDrill || sinceFullSwingMs < RALLY_TIMEOUT_MS;
    const isSoftShot = swingKind === 'soft' && isInRally && sinceSwingMs >= MIN_SWING_INTERVAL_MS;
    if (swingKind !== 'full' && !isSoftShot) return;

    onSwing({
      timeMs, previousSwingMs, motionWindow, orientation,
    });
    mounting = normalized.mounting;
    previousSwingMs = timeMs;
    if (swingKind === 'full') previousFullSwingMs = timeMs;
  }

  function examineFinalPeaks(nowMs) {
    while (peakFinder.hasFinalPeak(nowMs)) examinePeak(peakFinder.takePeakTimeMs());
  }

  function flushSamples() {
    examineFinalPeaks(Infinity);
    buffer.clearSamples();
  }

  function pushSamples(samples) {
    const endOffset = samples.length - (samples.length % VALUES_PER_SAMPLE);
    let offset = 0;
    while (offset < endOffset) {
      const length = Math.min(endOffset - offset, MAX_BATCH_LENGTH);
      const batch = length === samples.length ? samples : samples.slice(offset, offset + length);
      const readLength = buffer.appendBatch(batch);
      const hasClockReset = readLength < length;
      if (hasClockReset) flushSamples();
      else examineFinalPeaks(buffer.lastTimeMs);
      offset += readLength;
    }
  }

  return { pushSamples, flushSamples };
}
