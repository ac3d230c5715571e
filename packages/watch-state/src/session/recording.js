import { createDrillRunner } from '../drills/index.js';
import { createLiveCoach } from './liveCoach.js';
import { canDetectPlay } from './playTime.js';
import { createScorer } from './scorer.js';
import { createSwingRecorder } from './swingRecorder.js';
import { createVitals } from './vitals.js';

const FLUSH_INTERVAL_MS = 10000;

/** Returns the components that write to log during play. */
export function createRecording(log, playerStyle, services) {
  const scorer = createScorer(log, services.effects);
  const vitals = createVitals(log);
  const swingRecorder = createSwingRecorder(log, playerStyle);
  const drill = createDrillRunner(log, playerStyle, services);
  let lastFlushAt = log.getTimeMs();

  function flushJournal() {
    // Without swings or points, only a checkpoint tells recovery how long play lasted.
    if (log.data.endedAt === null && !canDetectPlay(log.data)) log.addCheckpoint();
    lastFlushAt = log.getTimeMs();
    log.journal.flushEntries();
  }

  /** Runs the timers that are due. Returns whether anything visible changed. */
  function checkDeadlines() {
    if (log.getTimeMs() - lastFlushAt >= FLUSH_INTERVAL_MS) flushJournal();
    const changes = [scorer.checkRestDeadlines(), drill?.checkProgress(), vitals.expireHeartRate()];
    return changes.includes(true);
  }

  /** Returns whether samples completed a swing. */
  function pushSamples(samples) {
    const hasNewSwing = swingRecorder.pushSamples(samples);
    if (hasNewSwing) drill?.checkProgress();
    return hasNewSwing;
  }

  return {
    scorer,
    vitals,
    drill,
    coach: createLiveCoach(log, playerStyle),
    flushJournal,
    checkDeadlines,
    pushSamples,
    flushSamples: swingRecorder.flushSamples,
  };
}
