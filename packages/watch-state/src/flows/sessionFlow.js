import { recoverStoredSessions } from '../session/recovery.js';
import { startSessionLog } from '../session/sessionLog.js';
import { createOpenSession } from './openSession.js';

/** Holds the sessions that are neither saved nor discarded. The first of them is on screen. */
export function createSessionFlow(files, services) {
  const {
    device, finalizer, journalDeleter, storageCheck, workout,
  } = services;
  const { savedLogs, interruptedLogs, unreadableCount } = recoverStoredSessions(files, services);
  const sessions = [];
  /** The home notice about the last closed session: 'scoreUncertain', 'autosaved' or null. */
  let notice = savedLogs.some((log) => log.data.isScoreUncertain) ? 'scoreUncertain' : null;

  const getSession = () => sessions[0] ?? null;
  const findSession = (sessionId) => sessions.find(({ log }) => log.sessionId === sessionId);

  function closeSession(log, outcome) {
    const [session] = sessions.splice(sessions.indexOf(findSession(log.sessionId)), 1);
    if (log.journal.hasFailed() || storageCheck.isFull()) storageCheck.checkFreeSpace();
    if (outcome === 'discarded') {
      journalDeleter.discardJournal(log);
      return;
    }
    finalizer.addSession(log, session.getReport());
    if (log.data.isScoreUncertain) notice = 'scoreUncertain';
    else if (outcome === 'autosaved') notice ??= 'autosaved';
  }

  function addSession(log) {
    sessions.push(createOpenSession(log, services, (outcome) => closeSession(log, outcome)));
  }

  function startSession(setup) {
    notice = null;
    addSession(startSessionLog(setup, services));
    getSession().startPlay();
  }

  /** Returns whether a timeout changed any session. */
  function checkTimeouts() {
    return [...sessions].map((session) => session.checkTimeouts()).includes(true);
  }

  function handleTick() {
    const hasRecordingChanged = getSession()?.checkDeadlines() ?? false;
    return checkTimeouts() || hasRecordingChanged;
  }

  /** Journals a change in whether motion is sensed, which decides what counts as idle time. */
  function logMotionStatus() {
    if (!getSession()?.isPlaying()) return;
    const { log } = getSession();
    const isMotionOn = device.canSenseMotion();
    if (isMotionOn !== log.data.isMotionOn) log.commitEntry('motion', { isMotionOn });
  }

  function handleWorkoutRecovered(sessionId = null) {
    const session = findSession(sessionId);
    if (session) session.handleWorkoutRecovered();
    else if (!finalizer.hasSession(sessionId)) workout.discardWorkout(sessionId);
  }

  interruptedLogs.forEach(addSession);

  return {
    getSession,
    getRecording: () => getSession()?.getRecording() ?? null,
    getLog: () => getSession()?.log ?? null,
    getNotice: () => notice,
    countUnreadableSessions: () => unreadableCount,
    hasActiveSession: () => sessions.some((session) => session.isActive()),
    isPlaying: () => getSession()?.isPlaying() ?? false,
    startSession,
    checkTimeouts,
    logMotionStatus,
    handleTick,
    handleMotion: (samples) => getSession()?.handleMotion(samples) ?? false,
    handleWorkoutEnded: (sessionId) => findSession(sessionId)?.handleWorkoutEnded(),
    handleWorkoutRecovered,
  };
}
