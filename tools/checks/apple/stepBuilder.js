import { BATCH_INTERVAL_MS, TAP_DEBOUNCE_MS } from '@tinless/watch-state';
import { createFakeSensorFeed } from '../../../dev/sensorFeed.fake.js';

const START_EPOCH_MS = Date.parse('2027-01-06T18:30:00Z');
const TICK_INTERVAL_MS = 1000;
const HEART_RATE_INTERVAL_MS = 5000;

/**
 * Builds the steps that Node and the Swift driver both play. A step is an event of
 * docs/watch-host.md, or `setStorageFull`. A `launch` restarts the app on the files that it left.
 */
export function createStepBuilder() {
  const sensorFeed = createFakeSensorFeed();
  const steps = [];
  let monotonicMs = 0;

  function addStep(type, fields) {
    steps.push({
      type, epochMs: START_EPOCH_MS + monotonicMs, monotonicMs, utcOffsetMinutes: 60, ...fields,
    });
  }

  function launchApp(health = 'granted') {
    addStep('launch', { permissions: { motion: 'granted', health }, batteryPercent: null });
  }

  function advanceTime(durationMs) {
    const endMs = monotonicMs + durationMs;
    while (monotonicMs < endMs) {
      monotonicMs += BATCH_INTERVAL_MS;
      const samples = sensorFeed.takeSamples(monotonicMs);
      if (samples.length > 0) addStep('motion', { samples });
      if (monotonicMs % TICK_INTERVAL_MS === 0) addStep('tick');
      if (monotonicMs % HEART_RATE_INTERVAL_MS === 0) {
        addStep('heartRate', { bpm: 140 + (steps.length % 30), ageMs: 40 });
      }
    }
  }

  function tapControls(...actions) {
    for (const action of actions) {
      advanceTime(TAP_DEBOUNCE_MS);
      addStep('tap', { action, uuid: `session-${steps.length}` });
    }
  }

  /** Advances by durationMs, while the sensor loops recordingSamples. */
  function playRecording(recordingSamples, durationMs) {
    while (sensorFeed.getRemainingMs(monotonicMs) < durationMs) {
      sensorFeed.queueRecording(recordingSamples, monotonicMs);
    }
    advanceTime(durationMs);
  }

  function playRallies(winners, { recordingSamples, rallyDurationMs }) {
    for (const winner of winners) {
      playRecording(recordingSamples, rallyDurationMs - TAP_DEBOUNCE_MS);
      tapControls(`awardPoint:${winner}`);
    }
  }

  return {
    steps,
    addStep,
    launchApp,
    tapControls,
    advanceTime,
    playRecording,
    stopRecording: sensorFeed.clearRecordings,
    playRallies,
  };
}
