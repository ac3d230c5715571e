import { NativeModules } from 'react-native';

const { TinlessHealth } = NativeModules;

/** Both health stores refuse a workout that does not end after it starts. */
const MIN_WORKOUT_DURATION_MS = 1000;

function toWorkout({
  id, startedAt, endedAt, utcOffsetMinutes, calories, heartRateSamples,
}) {
  const workoutEndedAt = Math.max(endedAt, startedAt + MIN_WORKOUT_DURATION_MS);
  return {
    sessionId: id,
    startedAt,
    endedAt: workoutEndedAt,
    utcOffsetMinutes,
    kilocalories: calories || null,
    // One sample outside the workout would make the store refuse all of it.
    heartRateSamples: heartRateSamples
      .filter(([timeMs]) => timeMs >= startedAt && timeMs < workoutEndedAt)
      .map(([timeMs, bpm]) => ({ timeMs, bpm: Math.round(bpm) })),
  };
}

async function getPermissionStatus() {
  const { isAvailable, isGranted, wasRequested } = await TinlessHealth.getAuthorization();
  if (!isAvailable) return 'unavailable';
  if (isGranted) return 'granted';
  return wasRequested ? 'denied' : 'undetermined';
}

async function requestPermission() {
  if (await getPermissionStatus() !== 'unavailable') await TinlessHealth.requestAuthorization();
  return getPermissionStatus();
}

export const health = {
  /** Resolves to the workout's id, or to null after a denial or a failure. */
  writeWorkout: (session) => TinlessHealth.writeWorkout(toWorkout(session)).catch(() => null),
  getPermissionStatus,
  requestPermission,
  openSettings: () => TinlessHealth.openSettings(),
};
