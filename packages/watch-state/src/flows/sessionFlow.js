import { createRecording } from '../session/recording.js';
import { recoverStoredSessions } from '../session/recovery.js';
import { createSessionReport } from '../session/report.js';
import { IDLE_TIMEOUT_MS, startSessionLog } from '../session/sessionLog.js';

/** A session left on one of these screens is saved, so that its workout stops using battery. */
const UNATTENDED_SCREENS = ['idle', 'summary', 'confirmDiscard', 'saveFailed', 'resume'];
const UNATTENDED_TIMEOUT_MS = 60 * 60000;

/** Runs a session from its start or recovery, through play and the summary, to Save or Discard. */
export function createSessionFlow(files, services) {
  const {
    effects, clock, device, styles, finalizer,
  } = services;
  const { interruptedLogs, unreadableCount } = recoverStoredSessions(files, services);
  let log = interruptedLogs.shift() ?? null;
  /** Set during play. */
  let recording = null;
  /** Set from End until Resume. */
  let report = null;
  /** A screen shown over the session's own: idle, workoutEnded, confirmDiscard or saveFailed. */
  let prompt = null;
  /** False for a recovered session until it is resumed. */
  let isOpen = false;
  let isSaving = false;
  let unattendedSinceMs = clock.monotonicMs;
  /** The interrupted session whose workout outlived the crash, or null. */
  let recoveredWorkoutSessionId = null;

  function setPrompt(nextPrompt) {
    prompt = nextPrompt;
    unattendedSinceMs = clock.monotonicMs;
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
    if (sessionId === recoveredWorkoutSessionId) recoveredWorkoutSessionId = null;
    if (!recording || prompt || sessionId !== log.sessionId) return;
    setPrompt('workoutEnded');
    effects.playHaptic('attention');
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
    recording ??= createRecording(log, styles.getPlayerStyle(log.data.setup.profileId), effects);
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

  function endSession() {
    recording.swingRecorder.flushSamples();
    log.commitEntry('end', { endedAt: log.getEndTimeMs() });
    report = createSessionReport(log.data, styles.getPlayerStyle(log.data.setup.profileId));
    recording = null;
    setPrompt(null);
  }

  function closeSession() {
    log = interruptedLogs.shift() ?? null;
    report = null;
    isOpen = false;
    setPrompt(null);
  }

  function saveSession() {
    isSaving = true;
    finalizer.commitSaveEntry(log, ({ isSuccess }) => {
      isSaving = false;
      effects.playHaptic(isSuccess ? 'saved' : 'attention');
      if (isSuccess) {
        finalizer.addSession(log, report);
        closeSession();
      } else {
        setPrompt('saveFailed');
      }
    });
  }

  function discardSession() {
    log.journal.deleteJournal();
    effects.requestEffect('discardWorkout', { sessionId: log.sessionId });
    closeSession();
  }

  function hasSession(sessionId) {
    return [log, ...interruptedLogs].some((candidate) => candidate?.sessionId === sessionId);
  }

  function handleWorkoutRecovered(sessionId = null) {
    if (hasSession(sessionId)) recoveredWorkoutSessionId = sessionId;
    else if (!finalizer.hasSession(sessionId)) effects.requestEffect('discardWorkout', { sessionId });
  }

  /** Asks whether play has ended. Returns whether it did. */
  function promptIfIdle() {
    if (!recording || prompt === 'idle' || log.getIdleMs() < IDLE_TIMEOUT_MS) return false;
    setPrompt('idle');
    effects.playHaptic('attention');
    return true;
  }

  /** Saves a session whose screen has gone unanswered. Returns whether it did. */
  function saveIfUnattended() {
    const isTimedOut = clock.monotonicMs - unattendedSinceMs >= UNATTENDED_TIMEOUT_MS;
    if (!isTimedOut || !UNATTENDED_SCREENS.includes(getScreen())) return false;
    if (recording) endSession();
    saveSession();
    return true;
  }

  function handleTick() {
    const hasRecordingChanged = recording?.checkDeadlines() ?? false;
    return promptIfIdle() || saveIfUnattended() || hasRecordingChanged;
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
    isSessionOpen: () => isOpen || hasSession(recoveredWorkoutSessionId),
    isRecording: () => recording !== null,
    startSession,
    resumeSession,
    endSession,
    saveSession,
    discardSession,
    requestDiscard: () => setPrompt('confirmDiscard'),
    dismissPrompt: () => setPrompt(null),
    syncAutosave,
    handleTick,
    handleMotion,
    handleHeartRate: (reading) => recording?.vitals.recordHeartRate(reading) ?? false,
    handleWorkoutEnded,
    handleWorkoutRecovered,
  };
}
