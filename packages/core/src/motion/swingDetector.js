import { estimateContactTime } from './contactTime.js';
import { declipWindow } from './declip.js';
import { normalizeMounting, UNKNOWN_MOUNTING } from './mounting.js';
import { trackOrientation } from './orientation.js';
import { createPeakFinder } from './peakFinder.js';
import { resampleWindow } from './resample.js';
import { createSampleBuffer, MAX_BATCH_LENGTH, VALUES_PER_SAMPLE } from './sampleBuffer.js';
import { getSwingKind } from './swingGate.js';
import { createSwingHistory } from './swingHistory.js';

/**
 * Returns a detector that finds swings in a stream of samples, and passes each to onSwing as
 * { timeMs, previousSwingMs, motionWindow, orientation }.
 */
export function createSwingDetector({ isDrill, onSwing }) {
  const peakFinder = createPeakFinder();
  const buffer = createSampleBuffer(peakFinder.addSample);
  const history = createSwingHistory(isDrill);
  let mounting = UNKNOWN_MOUNTING;

  function examinePeak(peakTimeMs) {
    const timeMs = estimateContactTime(buffer, peakTimeMs);
    if (timeMs === null || !history.allowsFullSwing(timeMs)) return;

    const normalized = normalizeMounting(declipWindow(resampleWindow(buffer, timeMs)), mounting);
    const { motionWindow } = normalized;
    const orientation = trackOrientation(motionWindow);
    const kind = getSwingKind(motionWindow, orientation);
    const isSwing = kind === 'full' || (kind === 'soft' && history.allowsSoftSwing(timeMs));
    if (!isSwing) return;

    onSwing({
      timeMs, previousSwingMs: history.getPreviousSwingMs(), motionWindow, orientation,
    });
    history.addSwing({ timeMs, kind });
    mounting = normalized.mounting;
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
