import { createLiveCoach } from './liveCoach.js';
import { createScorer } from './scorer.js';
import { createSwingRecorder } from './swingRecorder.js';
import { createVitals } from './vitals.js';

const CHECKPOINT_INTERVAL_MS = 10000;

/** Returns the parts that write to log during one stretch of play, from Start or Resume to End. */
export function createRecording(log, playerStyle, effects) {
  const scorer = createScorer(log, effects);
  const vitals = createVitals(log);
  let lastCheckpointAt = log.getTimeMs();

  /** Runs whatever has become due. Returns whether anything visible changed. */
  function checkDeadlines() {
    if (log.getTimeMs() - lastCheckpointAt >= CHECKPOINT_INTERVAL_MS) {
      lastCheckpointAt = log.getTimeMs();
      log.journal.flushEntries();
    }
    const hasRestAdvanced = scorer.checkRestDeadlines();
    return vitals.expireHeartRate() || hasRestAdvanced;
  }

  return {
    scorer,
    vitals,
    swingRecorder: createSwingRecorder(log, playerStyle),
    coach: createLiveCoach(log, playerStyle),
    checkDeadlines,
  };
}
