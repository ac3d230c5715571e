import {
  createSwingAnalyzer, SESSION_LIMITS, speedSchema, VALUES_PER_SAMPLE,
} from '@tinless/core';
import * as v from 'valibot';
import { isCountedSwing, isFirstSwingDue } from '../drills/index.js';
import { isIdleAt } from './playTime.js';

/** Above delivery jitter. A larger drift means that the sensor clock paused or restarted. */
const MAX_CLOCK_DRIFT_MS = 3000;

/** After idle time, two swings within this interval restart play. One is an arm movement. */
const MAX_RESTART_INTERVAL_MS = 10000;

/** Feeds motion to the swing analyzer, and logs its swings on the session's clock. */
export function createSwingRecorder(log, playerStyle) {
  const { data } = log;
  const { skillLevel, drillType } = data.setup;
  let sensorOffsetMs = null;
  const isDrillSwing = ({ strokeSide, timeMs }) => (
    isCountedSwing(data, { strokeSide, t: timeMs + sensorOffsetMs })
  );
  const isSwingExpected = (timeMs) => isFirstSwingDue(data, timeMs + sensorOffsetMs);
  const analyzer = createSwingAnalyzer({
    skillLevel, playerStyle, drillType, isDrillSwing, isSwingExpected,
  });
  let reportedPoints = null;
  /** The last swing that was detected during idle time, and is not logged. */
  let idleSwing = null;

  function anchorSensorClock(samples) {
    const lastSampleTimeMs = samples[samples.length - VALUES_PER_SAMPLE];
    if (!Number.isFinite(lastSampleTimeMs)) return;
    const offsetMs = log.getTimeMs() - lastSampleTimeMs;
    if (sensorOffsetMs === null || Math.abs(offsetMs - sensorOffsetMs) > MAX_CLOCK_DRIFT_MS) {
      sensorOffsetMs = offsetMs;
    }
  }

  /** Passes the next server to the analyzer, at the start and after each change of score. */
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

  /** Returns the swings to log, given that swing has just been detected. */
  function selectPlayedSwings(swing) {
    const { winner, lastPoint } = data.matchState ?? {};
    if (winner && swing.t > lastPoint.scoredAt) return [];
    if (!isIdleAt(data, swing.t)) return [swing];
    const previousSwing = idleSwing;
    idleSwing = swing;
    const isRestart = previousSwing && swing.t - previousSwing.t <= MAX_RESTART_INTERVAL_MS;
    return isRestart ? [previousSwing, swing] : [];
  }

  /** Drops a swing that is invalid or over the limit, since the phone would reject the session. */
  function recordSwing({ timeMs, ...measurements }) {
    const t = Math.round(timeMs + sensorOffsetMs);
    const swing = { t: Math.min(Math.max(t, data.startedAt), log.getTimeMs()), ...measurements };
    // The analyzer bounds every other field.
    if (!v.is(speedSchema, swing.peakSpeed)) return;
    selectPlayedSwings(swing)
      .slice(0, SESSION_LIMITS.swingCount - data.swings.length)
      .forEach((playedSwing) => log.addEntry('swing', { swing: playedSwing }));
  }

  /** Returns whether a swing was logged. */
  function pushSamples(samples) {
    anchorSensorClock(samples);
    if (sensorOffsetMs === null) return false;
    if (data.match && data.match.points !== reportedPoints) reportRallyContext();
    const swings = analyzer.pushSamples(samples);
    if (swings.length === 0) return false;
    const previousSwingCount = data.swings.length;
    swings.forEach(recordSwing);
    return data.swings.length > previousSwingCount;
  }

  return { pushSamples, flushSamples: () => analyzer.flushSamples().forEach(recordSwing) };
}
