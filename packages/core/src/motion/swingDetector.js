import { estimateContactTime } from './contactTime.js';
import { declipWindow } from './declip.js';
import { createMountingTracker } from './mounting.js';
import { createPeakFinder } from './peakFinder.js';
import { resampleWindow } from './resample.js';
import { createSampleBuffer, MAX_BATCH_LENGTH, VALUES_PER_SAMPLE } from './sampleBuffer.js';
import { measureSweep } from './sweep.js';
import { getSwingKind } from './swingGate.js';
import { createSwingHistory } from './swingHistory.js';

/**
 * Returns a detector that finds swings in a stream of samples. It passes each to onSwing as
 * `{ timeMs, previousSwingMs, motionWindow, orientation, sweep, wristEvidence }`, in the axes of a
 * watch on top of a right wrist. wristVote is that of the player's style.
 */
export function createSwingDetector({
  isDrill, isSwingExpected, wristVote, onSwing,
}) {
  const peakFinder = createPeakFinder();
  const buffer = createSampleBuffer(peakFinder.addSample);
  const history = createSwingHistory(isDrill, isSwingExpected);
  const mounting = createMountingTracker(wristVote);

  function examinePeak(peakTimeMs) {
    const timeMs = estimateContactTime(buffer, peakTimeMs);
    if (timeMs === null || history.isRecovering(timeMs)) return;

    const motion = mounting.alignToElbow(declipWindow(resampleWindow(buffer, timeMs)));
    const sweep = measureSweep(motion.motionWindow);
    const kind = getSwingKind(motion, sweep);
    const previousSwingMs = history.getPreviousSwingMs();
    if (kind === 'none' || !history.addCandidate({ timeMs, kind })) return;

    const { motionWindow, orientation, wristEvidence } = mounting.addSwing(motion);
    onSwing({
      timeMs, previousSwingMs, motionWindow, orientation, sweep, wristEvidence,
    });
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
