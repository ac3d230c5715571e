const READING_INTERVAL_MS = 5000;
const KILOCALORIES_PER_MINUTE = 12;

/** A watch's workout service. Only a watch with a health store writes workouts itself. */
export function createFakeWatchWorkout({ hasHealthStore, isPermitted, getMonotonicMs }) {
  const writtenWorkouts = [];
  /** `{ sessionId, previousActiveMs, activeSinceMs }`, without activeSinceMs while paused. */
  let runningWorkout = null;
  let heartRateBpm = null;
  let nextReadingAtMs = 0;
  let isLocked = false;

  function isWorkoutActive() {
    return runningWorkout?.activeSinceMs !== undefined;
  }

  function getActiveMs() {
    return runningWorkout.previousActiveMs + getMonotonicMs() - runningWorkout.activeSinceMs;
  }

  function startWorkout({ sessionId }) {
    if (!isPermitted()) throw new Error('The health permission is not granted');
    if (runningWorkout?.sessionId !== sessionId) {
      runningWorkout = { sessionId, previousActiveMs: 0 };
    }
    runningWorkout.activeSinceMs ??= getMonotonicMs();
    nextReadingAtMs = 0;
  }

  function pauseWorkout({ sessionId }) {
    if (runningWorkout?.sessionId !== sessionId || !isWorkoutActive()) return;
    runningWorkout = { sessionId, previousActiveMs: getActiveMs() };
  }

  function discardWorkout({ sessionId }) {
    if (runningWorkout?.sessionId === sessionId) runningWorkout = null;
  }

  function saveWorkout({ sessionId, playIntervals }) {
    if (hasHealthStore && runningWorkout?.sessionId === sessionId) {
      writtenWorkouts.push({ sessionId, playIntervals, workoutId: `workout-${sessionId}` });
    }
    discardWorkout({ sessionId });
    const workout = writtenWorkouts.find((candidate) => candidate.sessionId === sessionId);
    const workoutId = workout && !isLocked ? workout.workoutId : null;
    return { isWritten: Boolean(workout), workoutId };
  }

  function takeDueEvents() {
    const nowMs = getMonotonicMs();
    if (!isWorkoutActive() || heartRateBpm === null || nowMs < nextReadingAtMs) return [];
    nextReadingAtMs = nowMs + READING_INTERVAL_MS;
    const kilocalories = (getActiveMs() / 60000) * KILOCALORIES_PER_MINUTE;
    return [{ type: 'heartRate', bpm: heartRateBpm }, { type: 'calories', kilocalories }];
  }

  /** A null bpm is a sensor with no contact. */
  function setHeartRate(bpm) {
    heartRateBpm = bpm;
    nextReadingAtMs = 0;
  }

  return {
    effectHandlers: {
      startWorkout, pauseWorkout, saveWorkout, discardWorkout,
    },
    /** Returns 'running', 'paused' or null. */
    getWorkoutState: () => runningWorkout && (isWorkoutActive() ? 'running' : 'paused'),
    writtenWorkouts,
    getRunningSessionId: () => runningWorkout?.sessionId ?? null,
    takeDueEvents,
    setHeartRate,
    /** A locked Apple Watch stores a workout without returning its id. */
    setLocked: (shouldLock) => { isLocked = shouldLock; },
  };
}
