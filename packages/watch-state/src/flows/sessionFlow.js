import { OWNER_PROFILE_ID } from '@tinless/core';
import { createRecording } from '../session/recording.js';
import { readUnfinishedSessions } from '../session/recovery.js';
import { createSessionReport } from '../session/report.js';
import { IDLE_TIMEOUT_MS, startSessionLog } from '../session/sessionLog.js';

/** An unanswered idle prompt or summary is then saved, so its workout cannot drain the battery. */
const UNATTENDED_TIMEOUT_MS = 60 * 60000;

/** Runs a session from its start or recovery, through play and the summary, to Save or Discard. */
export function createSessionFlow(services) {
  const {
    effects, device, styles, finalizer,
  } = services;
  const interruptedLogs = [];
  let unreadableCount = 0;
  let log = null;
  /** Set during play. */
  let recording = null;
  /** Set from End until Resume. */
  let report = null;
  /** A screen shown over the session's own: idle, workoutEnded, confirmDiscard or saveFailed. */
  let prompt = null;
  /** False for a recovered session until it is resumed. */
  let isOpen = false;
  let isSaving = false;
  let unattendedSinceMs = 0;

  function getPlayerStyle({ data }) {
    return styles.getPlayerStyle(data.setup.profileId);
  }

  function isHealthDenied() {
    return device.getStatus().permissions.health === 'denied';
  }

  function getScreen() {
    if (!log) return null;
    if (isSaving) return 'saving';
    if (prompt) return prompt;
    if (recording) return 'live';
    return report ? 'summary' : 'resume';
  }

  /** Marks the session while the battery is critical, so that the next launch saves it. */
  function syncAutosave() {
    const isAutosaved = device.isBatteryCritical();
    if (isOpen && !isSaving && isAutosaved !== log.data.isAutosaved) {
      log.commitEntry('autosave', { isAutosaved });
    }
  }

  function handleWorkoutEnded(sessionId) {
    if (recording && sessionId === log.sessionId) prompt ??= 'workoutEnded';
  }

  /** A student's session also runs a workout, which keeps the sensors on with the wrist down. */
  function startWorkout({ sessionId }) {
    effects.requestEffect('startWorkout', { sessionId }, ({ isSuccess }) => {
      const isFailureExpected = device.getStatus().permissions.health !== 'granted';
      if (!isSuccess && !isFailureExpected) handleWorkoutEnded(sessionId);
    });
  }

  function startRecording() {
    if (!isOpen) startWorkout(log);
    recording ??= createRecording(log, getPlayerStyle(log), effects);
    report = null;
    prompt = null;
    isOpen = true;
    syncAutosave();
  }

  function startSession(setup) {
    log = startSessionLog(setup, services);
    startRecording();
  }

  function resumeSession() {
    if (!isOpen) log.startClock();
    log.commitEntry('resume');
    startRecording();
  }

  function dismissPrompt() {
    prompt = null;
    unattendedSinceMs = log.getTimeMs();
  }

  function endSession() {
    recording.swingRecorder.flushSamples();
    log.commitEntry('end', { endedAt: log.getEndTimeMs() });
    report = createSessionReport(log.data, getPlayerStyle(log));
    recording = null;
    dismissPrompt();
  }

  function closeSession() {
    log = interruptedLogs.shift() ?? null;
    report = null;
    prompt = null;
    isOpen = false;
  }

  function commitSaveEntry(savedLog, onResult) {
    const isOwner = savedLog.data.setup.profileId === OWNER_PROFILE_ID;
    const shouldWriteWorkout = isOwner && !isHealthDenied();
    savedLog.commitEntry('save', { endedAt: savedLog.getEndTimeMs(), shouldWriteWorkout }, onResult);
  }

  function finalizeSession(savedLog, savedReport = null) {
    const playerStyle = getPlayerStyle(savedLog);
    finalizer.addSession(savedLog, savedReport ?? createSessionReport(savedLog.data, playerStyle));
  }

  function saveSession() {
    isSaving = true;
    commitSaveEntry(log, ({ isSuccess }) => {
      isSaving = false;
      effects.playHaptic(isSuccess ? 'saved' : 'attention');
      if (isSuccess) {
        finalizeSession(log, report);
        closeSession();
      } else {
        prompt = 'saveFailed';
      }
    });
  }

  function discardSession() {
    log.journal.deleteJournal();
    effects.requestEffect('discardWorkout', { sessionId: log.sessionId });
    closeSession();
  }

  function recoverSessions(files) {
    const unfinished = readUnfinishedSessions(files, services);
    unreadableCount = unfinished.unreadableCount;
    unfinished.logs.forEach((storedLog) => {
      const { isSaved, isAutosaved } = storedLog.data;
      if (isAutosaved && !isSaved) commitSaveEntry(storedLog, null);
      if (isAutosaved || isSaved) finalizeSession(storedLog);
      else interruptedLogs.push(storedLog);
    });
    log = interruptedLogs.shift() ?? null;
  }

  function handleWorkoutRecovered(sessionId = null) {
    const hasSession = finalizer.hasSession(sessionId)
      || [log, ...interruptedLogs].some((candidate) => candidate?.sessionId === sessionId);
    if (!hasSession) effects.requestEffect('discardWorkout', { sessionId });
  }

  /** Asks whether play has ended, and later saves. Returns whether the screen changed. */
  function checkIdleTime() {
    const idleMs = log.getIdleMs();
    if (recording && prompt !== 'idle' && idleMs >= IDLE_TIMEOUT_MS) {
      prompt = 'idle';
      unattendedSinceMs = log.getTimeMs();
      effects.playHaptic('attention');
      return true;
    }
    const isWaiting = ['idle', 'summary', 'confirmDiscard'].includes(getScreen());
    if (!isWaiting || log.getTimeMs() - unattendedSinceMs < UNATTENDED_TIMEOUT_MS) return false;
    if (recording) endSession();
    saveSession();
    return true;
  }

  function handleTick() {
    if (!isOpen) return false;
    const hasRecordingChanged = recording?.checkDeadlines() ?? false;
    return checkIdleTime() || hasRecordingChanged;
  }

  function handleMotion(samples) {
    const hasNewSwing = recording?.swingRecorder.pushSamples(samples) ?? false;
    if (hasNewSwing && prompt === 'idle') prompt = null;
    return hasNewSwing;
  }

  return {
    getScreen,
    getLog: () => log,
    getRecording: () => recording,
    getReport: () => report,
    countUnreadableSessions: () => unreadableCount,
    isSessionOpen: () => isOpen,
    isRecording: () => recording !== null,
    startSession,
    resumeSession,
    endSession,
    saveSession,
    discardSession,
    recoverSessions,
    requestDiscard: () => { prompt = 'confirmDiscard'; },
    dismissPrompt,
    syncAutosave,
    handleTick,
    handleMotion,
    handleHeartRate: (reading) => recording?.vitals.recordHeartRate(reading) ?? false,
    handleWorkoutEnded,
    handleWorkoutRecovered,
  };
}
