import { NativeModules } from 'react-native';
import { logError } from './logError.js';
import { listPermittedMetricNames } from './permissions.js';

const { TinlessWorkout } = NativeModules;

/** Reports a workout that outlived the previous process. */
export async function reportRecoveredWorkout(listener) {
  try {
    const workout = await TinlessWorkout.getRunningWorkout();
    if (workout) listener({ type: 'workoutRecovered', sessionId: workout.sessionId });
  } catch (error) {
    logError('workout.recover', error);
  }
}

export async function startWorkout({ sessionId }) {
  const workout = await TinlessWorkout.getRunningWorkout();
  if (workout?.sessionId === sessionId) {
    await TinlessWorkout.resumeWorkout();
    return;
  }
  if (workout) await TinlessWorkout.endWorkout();
  const metricNames = await listPermittedMetricNames();
  // Starting a workout ends any other app's, so none is started when metricNames is empty.
  if (metricNames.length > 0) await TinlessWorkout.startWorkout(sessionId, metricNames);
}

export async function pauseWorkout({ sessionId }) {
  const workout = await TinlessWorkout.getRunningWorkout();
  if (workout?.sessionId === sessionId) await TinlessWorkout.pauseWorkout();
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
