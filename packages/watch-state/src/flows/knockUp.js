/** World Squash rule 4.1: four minutes, with a change of sides after two. */
export const KNOCK_UP_MS = 4 * 60000;
export const HALF_TIME_MS = KNOCK_UP_MS / 2;

/** Runs the knock-up timer. It precedes the session, so nothing in it is recorded. */
export function createKnockUp({
  effects, clock, device, permissionFlow, workout,
}) {
  /** `{ endsAtMs, isSecondHalf, workoutId }` on the monotonic clock, or null. */
  let timer = null;

  const getRemainingMs = () => Math.max(0, timer.endsAtMs - clock.monotonicMs);

  /** watchOS plays a haptic with the wrist down only during a workout, which is never saved. */
  function startTimer({ uuid }) {
    const { needsWorkoutInBackground } = device.getStatus().capabilities;
    const names = needsWorkoutInBackground ? ['health'] : [];
    permissionFlow.requirePermissions({ names, kind: 'match' }, () => {
      const workoutId = needsWorkoutInBackground ? uuid : null;
      timer = { endsAtMs: clock.monotonicMs + KNOCK_UP_MS, isSecondHalf: false, workoutId };
      if (workoutId) workout.startWorkout(workoutId);
    });
  }

  function stopTimer() {
    if (timer.workoutId) workout.discardWorkout(timer.workoutId);
    timer = null;
  }

  /** Plays the haptic that is due. Returns whether the timer was running. */
  function checkDeadlines() {
    if (!timer) return false;
    if (getRemainingMs() === 0) {
      effects.playHaptic('restOver');
      stopTimer();
    } else if (getRemainingMs() <= HALF_TIME_MS && !timer.isSecondHalf) {
      effects.playHaptic('halfTime');
      timer.isSecondHalf = true;
    }
    return true;
  }

  return {
    isRunning: () => timer !== null, getRemainingMs, startTimer, stopTimer, checkDeadlines,
  };
}
