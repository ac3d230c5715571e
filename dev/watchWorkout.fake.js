const READING_INTERVAL_MS = 5000;
const KILOCALORIES_PER_MINUTE = 12;

/** A watch's workout service. Only a watch with a health store writes workouts itself. */
export function createFakeWatchWorkout({ hasHealthStore, isPermitted, getMonotonicMs }) {
  const writtenWorkouts = [];
  let runningWorkout = null;
  let heartRateBpm = null;
  let nextReadingAtMs = 0;
  let isLocked = false;

  function startWorkout({ sessionId }) {
    if (!isPermitted()) throw new Error('The health permission is not granted');
    if (runningWorkout?.sessionId === sessionId) return;
    runningWorkout = { sessionId, startedAtMs: getMonotonicMs() };
    nextReadingAtMs = 0;
  }

  function discardWorkout({ sessionId }) {
    if (runningWorkout?.sessionId === sessionId) runningWorkout = null;
  }

  function saveWorkout({ sessionId, endedAt }) {
    if (hasHealthStore && runningWorkout?.sessionId === sessionId) {
      writtenWorkouts.push({ sessionId, endedAt, workoutId: `workout-${sessionId}` });
    }
    discardWorkout({ sessionId });
    const workout = writtenWorkouts.find((candidate) => candidate.sessionId === sessionId);
    const workoutId = workout && !isLocked ? workout.workoutId : null;
    return { isWritten: Boolean(workout), workoutId };
  }

  function takeDueEvents() {
    const nowMs = getMonotonicMs();
    if (!runningWorkout || heartRateBpm === null || nowMs < nextReadingAtMs) return [];
    nextReadingAtMs = nowMs + READING_INTERVAL_MS;
    const kilocalories = ((nowMs - runningWorkout.startedAtMs) / 60000) * KILOCALORIES_PER_MINUTE;
    return [{ type: 'heartRate', bpm: heartRateBpm }, { type: 'calories', kilocalories }];
  }

  /** A null bpm is a sensor with no contact. */
  function setHeartRate(bpm) {
    heartRateBpm = bpm;
    nextReadingAtMs = 0;
  }

  return {
    effectHandlers: { startWorkout, saveWorkout, discardWorkout },
    writtenWorkouts,
    getRunningSessionId: () => runningWorkout?.sessionId ?? null,
    takeDueEvents,
    setHeartRate,
    /** A locked Apple Watch stores a workout without returning its id. */
    setLocked: (shouldLock) => { isLocked = shouldLock; },
  };
}
