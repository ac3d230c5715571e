/**
 * Runs the host's workout. A student's session runs one too, because watchOS suspends an app
 * without a workout when the wrist is down.
 */
export function createWorkout({ effects, device }) {
  /** Starts, restarts or resumes the workout. Calls onFailure unless health access is missing. */
  function startWorkout(sessionId, onFailure = null) {
    effects.requestEffect('startWorkout', { sessionId }, ({ isSuccess }) => {
      if (!isSuccess && device.getStatus().permissions.health === 'granted') onFailure?.();
    });
  }

  return {
    startWorkout,
    pauseWorkout: (sessionId) => effects.requestEffect('pauseWorkout', { sessionId }),
    discardWorkout: (sessionId) => effects.requestEffect('discardWorkout', { sessionId }),
  };
}
