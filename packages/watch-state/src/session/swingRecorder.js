import { createSwingAnalyzer, SESSION_LIMITS, VALUES_PER_SAMPLE } from '@tinless/core';
import * as v from 'valibot';
import { recordedSwingSchema } from '../storage/journalFormat.js';

/** Delivery jitter stays below this. More means that the sensor clock paused or restarted. */
const MAX_CLOCK_DRIFT_MS = 3000;

/** The fields that bad motion could put out of range. The rest are enums, or parts of score. */
const measurementsSchema = v.pick(recordedSwingSchema, ['confidence', 'peakSpeed', 'score', 'learningData']);

/** Feeds motion to the swing analyzer, and logs its swings on the session's clock. */
export function createSwingRecorder(log, playerStyle) {
  const { data } = log;
  const { skillLevel, drillType } = data.setup;
  const analyzer = createSwingAnalyzer({ skillLevel, playerStyle, drillType });
  let sensorOffsetMs = null;
  let reportedPoints = null;

  function anchorSensorClock(samples) {
    const lastSampleTimeMs = samples[samples.length - VALUES_PER_SAMPLE];
    if (!Number.isFinite(lastSampleTimeMs)) return;
    const offsetMs = log.getTimeMs() - lastSampleTimeMs;
    if (sensorOffsetMs === null || Math.abs(offsetMs - sensorOffsetMs) > MAX_CLOCK_DRIFT_MS) {
      sensorOffsetMs = offsetMs;
    }
  }

  /** Tells the analyzer who serves next, at the start and after each point or undo. */
  function reportRallyContext() {
    const {
      server, winner, lastPoint, restEndsAt,
    } = data.matchState;
    // Before a game's first point, the players may be knocking up.
    const isMidGame = lastPoint !== null && restEndsAt === null && !winner;
    reportedPoints = data.match.points;
    analyzer.setRallyContext({
      isMyServe: server === 'me' && !winner,
      rallyEndedAtMs: isMidGame ? data.lastActivityAt - sensorOffsetMs : null,
    });
  }

  /** A swing that the phone would reject is dropped, so that it cannot cost the whole session. */
  function recordSwing({ timeMs, ...measurements }) {
    const t = Math.round(timeMs + sensorOffsetMs);
    const swing = { t: Math.min(Math.max(t, data.startedAt), log.getTimeMs()), ...measurements };
    if (data.swings.length < SESSION_LIMITS.swingCount && v.is(measurementsSchema, swing)) {
      log.addEntry('swing', { swing });
    }
  }

  /** Returns whether samples completed a swing. */
  function pushSamples(samples) {
    anchorSensorClock(samples);
    if (sensorOffsetMs === null) return false;
    if (data.match && data.match.points !== reportedPoints) reportRallyContext();
    const swings = analyzer.pushSamples(samples);
    if (swings.length === 0) return false;
    swings.forEach(recordSwing);
    return true;
  }

  return { pushSamples, flushSamples: () => analyzer.flushSamples().forEach(recordSwing) };
}
