import { commitSaveEntry, isEmptySession } from '../session/closing.js';
import { getUnattendedStartMs, IDLE_TIMEOUT_MS, UNATTENDED_TIMEOUT_MS } from '../session/playTime.js';
import { createRecording } from '../session/recording.js';
import { createSessionReport } from '../session/report.js';

const SCREEN_BY_PHASE = {
  interrupted: 'resume', playing: 'live', paused: 'paused', ended: 'summary',
};

/**
 * Returns the state machine of one session, until it is saved or discarded. It starts in the phase
 * 'interrupted', and calls onClosed(outcome) with 'saved', 'autosaved' or 'discarded'.
 */
export function createOpenSession(log, services, onClosed) {
  const {
    effects, clock, device, styles, workout,
  } = services;
  const { sessionId, data } = log;
  let phase = 'interrupted';
  /** A screen that is shown in place of the phase's own, or null. */
  let prompt = null;
  let screenShownAtMs = clock.monotonicMs;
  /** null while interrupted. It outlives End, because a host delivers its last readings late. */
  let recording = null;
  /** Set while ended. */
  let report = null;
  /** Whether the session needs ticks. */
  let isActive = false;

  const getPlayerStyle = () => styles.getPlayerStyle(data.setup.profileId);
  const isInProgress = () => phase === 'playing' || phase === 'paused';

  function showPrompt(nextPrompt) {
    prompt = nextPrompt;
    screenShownAtMs = clock.monotonicMs;
  }

  function setPhase(nextPhase) {
    phase = nextPhase;
    showPrompt(null);
  }

  function handleWorkoutEnded() {
    if (phase === 'interrupted') isActive = false;
    if (phase !== 'playing' || prompt) return;
    showPrompt('workoutEnded');
    effects.playHaptic('attention');
  }

  function handleWorkoutRecovered() {
    if (phase !== 'interrupted') return;
    isActive = true;
    workout.pauseWorkout(sessionId);
  }

  /** A second failure shows no prompt, so that it cannot block scoring. */
  function restartWorkout() {
    workout.startWorkout(sessionId);
    showPrompt(null);
  }

  function startPlay() {
    workout.startWorkout(sessionId, handleWorkoutEnded);
    if (!isInProgress()) recording = createRecording(log, getPlayerStyle(), services);
    report = null;
    isActive = true;
    setPhase('playing');
  }

  function resumePlay() {
    if (phase === 'interrupted') log.startClock();
    log.commitEntry('resume');
    startPlay();
  }

  function pausePlay() {
    recording.flushSamples();
    log.commitEntry('end', { endedAt: log.getEndTimeMs() });
    workout.pauseWorkout(sessionId);
    setPhase('paused');
  }

  function endPlay() {
    if (phase === 'playing') pausePlay();
    report = createSessionReport(data, getPlayerStyle());
    setPhase('ended');
  }

  /** A failure ends the workout and the ticks. The phone writes the workout after a later Save. */
  function saveSession({ outcome = 'saved', onSaved = null } = {}) {
    showPrompt('saving');
    commitSaveEntry(log, device, ({ isSuccess }) => {
      effects.playHaptic(isSuccess ? 'saved' : 'attention');
      if (isSuccess) {
        onClosed(outcome);
        onSaved?.();
      } else {
        workout.discardWorkout(sessionId);
        isActive = false;
        showPrompt('saveFailed');
      }
    });
  }

  function discardSession() {
    workout.discardWorkout(sessionId);
    onClosed('discarded');
  }

  /** Returns how long the session has waited for a tap. */
  function getUnattendedMs() {
    if (phase === 'playing') return log.getTimeMs() - getUnattendedStartMs(data);
    const shownMs = clock.monotonicMs - screenShownAtMs;
    return phase === 'interrupted' ? Math.max(shownMs, clock.epochMs - data.lastEntryAt) : shownMs;
  }

  function isExpired() {
    return prompt !== 'saving' && getUnattendedMs() >= UNATTENDED_TIMEOUT_MS;
  }

  /** Saves an expired session, or drops an empty one, and then calls onDone. */
  function closeExpiredSession(onDone = null) {
    if (isInProgress()) endPlay();
    // isSaved is true after a tap on Save whose write failed.
    if (isEmptySession(data) && !data.isSaved) {
      discardSession();
      onDone?.();
    } else if (phase === 'interrupted') {
      // The journal already holds all of the play, so a failed append loses nothing.
      commitSaveEntry(log, device);
      onClosed('autosaved');
      onDone?.();
    } else {
      saveSession({ outcome: 'autosaved', onSaved: onDone });
    }
  }

  /** Applies the idle and unattended timeouts. Returns whether the screen changed. */
  function checkTimeouts() {
    if (isExpired()) {
      closeExpiredSession();
      return true;
    }
    if (phase !== 'playing' || prompt === 'idle' || log.getIdleMs() < IDLE_TIMEOUT_MS) return false;
    if (data.matchState?.winner) endPlay();
    else showPrompt('idle');
    effects.playHaptic('attention');
    return true;
  }

  function handleMotion(samples) {
    const hasNewSwing = phase === 'playing' && recording.pushSamples(samples);
    if (hasNewSwing && prompt === 'idle') startPlay();
    return hasNewSwing;
  }

  return {
    log,
    getScreen: () => prompt ?? SCREEN_BY_PHASE[phase],
    getRecording: () => recording,
    getReport: () => report,
    isActive: () => isActive,
    isPlaying: () => phase === 'playing',
    isExpired,
    showPrompt,
    startPlay,
    resumePlay,
    pausePlay,
    endPlay,
    restartWorkout,
    saveSession,
    discardSession,
    closeExpiredSession,
    checkDeadlines: () => isInProgress() && recording.checkDeadlines(),
    checkTimeouts,
    handleMotion,
    handleWorkoutEnded,
    handleWorkoutRecovered,
  };
}
