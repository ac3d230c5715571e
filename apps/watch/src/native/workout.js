import { NativeModules } from 'react-native';
import { listPermittedMetricNames } from './permissions.js';

const { TinlessWorkout } = NativeModules;

/** Reports a workout that outlived the previous process. */
export async function reportRecoveredWorkout(listener) {
  const workout = await TinlessWorkout.getRunningWorkout().catch(() => null);
  if (workout) listener({ type: 'workoutRecovered', sessionId: workout.sessionId });
}

export async function startWorkout({ sessionId }) {
  const workout = await TinlessWorkout.getRunningWorkout();
  if (workout?.sessionId === sessionId) return;
  if (workout) await TinlessWorkout.endWorkout();
  const metricNames = await listPermittedMetricNames();
  // Starting a workout ends any other app's, so one with nothing to measure is not started.
  if (metricNames.length > 0) await TinlessWorkout.startWorkout(sessionId, metricNames);
}

export async function discardWorkout({ sessionId }) {
  const workout = await TinlessWorkout.getRunningWorkout();
  if (workout && workout.sessionId === sessionId) await TinlessWorkout.endWorkout();
}

/** Wear OS has no health store. The phone writes the workout when the session arrives. */
export async function saveWorkout({ sessionId }) {
  await discardWorkout({ sessionId });
  return { isWritten: false, workoutId: null };
}
