import { createStyleContribution } from '@tinless/core';
import { storeTipDrill } from '../drills/index.js';
import { createPayload } from './payload.js';
import { createSessionReport } from './report.js';

const RETRY_INTERVAL_MS = 60000;

/**
 * Moves saved sessions from their journals to the outbox, one at a time: the workout, then the
 * style, then the payload. Every step can be repeated after a failure or a crash.
 */
export function createFinalizer({
  effects, clock, t, settings, styles, outbox,
}) {
  /** Each job is `{ log, report, isWorkoutClosed }`. */
  const jobs = [];
  let isWriting = false;
  let failedAtMs = null;

  function writePayload({ log: { data }, report }, styleContribution, onResult) {
    const profile = settings.getProfile(data.setup.profileId);
    const tipFormat = { t, speedUnit: settings.getSettings().speedUnit };
    outbox.addSession(createPayload({
      data, report, profile, styleContribution, tipFormat,
    }), onResult);
  }

  function writeSession(job, onResult) {
    const { swings, setup: { drillType, gradingVersion } } = job.log.data;
    if (swings.length === 0) {
      writePayload(job, null, onResult);
      return;
    }
    const styleContribution = createStyleContribution({ swings, drillType, gradingVersion });
    styles.learnSession(job.log.data, styleContribution, (result) => {
      if (result.isSuccess) writePayload(job, styleContribution, onResult);
      else onResult(result);
    });
  }

  function runNextJob() {
    const job = jobs.find((candidate) => candidate.isWorkoutClosed);
    if (isWriting || !job) return;
    isWriting = true;
    writeSession(job, ({ isSuccess }) => {
      isWriting = false;
      failedAtMs = isSuccess ? null : clock.monotonicMs;
      if (!isSuccess) return;
      jobs.splice(jobs.indexOf(job), 1);
      runNextJob();
    });
  }

  /** Saves or discards the workout. If the host does not write it, healthState stays pending. */
  function closeWorkout({ sessionId, data, commitEntry }, onClosed) {
    if (data.writtenWorkout) {
      onClosed();
    } else if (data.shouldWriteWorkout) {
      const fields = { sessionId, playIntervals: data.playIntervals };
      effects.requestEffect('saveWorkout', fields, ({ value }) => {
        if (value?.isWritten) commitEntry('workout', { workoutId: value.workoutId ?? null }, onClosed);
        else onClosed();
      });
    } else {
      effects.requestEffect('discardWorkout', { sessionId });
      onClosed();
    }
  }

  /** Queues a session whose log has a save entry. A null shownReport is computed from log. */
  function addSession(log, shownReport = null) {
    const playerStyle = styles.getPlayerStyle(log.data.setup.profileId);
    const report = shownReport ?? createSessionReport(log.data, playerStyle);
    storeTipDrill(settings, log.data.setup.profileId, report.tips);
    const job = { log, report, isWorkoutClosed: false };
    jobs.push(job);
    closeWorkout(log, () => {
      job.isWorkoutClosed = true;
      runNextJob();
    });
  }

  function retryDueSessions() {
    if (failedAtMs !== null && clock.monotonicMs - failedAtMs >= RETRY_INTERVAL_MS) runNextJob();
  }

  return {
    addSession,
    retryDueSessions,
    retryFailedSessions: runNextJob,
    countSessions: () => jobs.length,
    hasSession: (sessionId) => jobs.some((job) => job.log.sessionId === sessionId),
    hasFailed: () => failedAtMs !== null,
  };
}
