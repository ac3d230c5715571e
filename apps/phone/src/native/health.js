import { NativeModules } from 'react-native';

const { TinlessHealth } = NativeModules;

/** Both health stores reject a workout with a duration of 0. */
const MIN_WORKOUT_DURATION_MS = 1000;

function toWorkout({
  id, playIntervals, utcOffsetMinutes, calories, heartRateSamples,
}) {
  const [[startMs]] = playIntervals;
  const [lastStartMs, lastEndMs] = playIntervals.at(-1);
  const endMs = Math.max(lastEndMs, startMs + MIN_WORKOUT_DURATION_MS);
  return {
    sessionId: id,
    playIntervals: [...playIntervals.slice(0, -1), [lastStartMs, endMs]],
    utcOffsetMinutes,
    kilocalories: calories || null,
    // Health Connect rejects a record that has a sample outside its time range.
    heartRateSamples: heartRateSamples
      .filter(([timeMs]) => timeMs >= startMs && timeMs < endMs)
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
  /** Resolves to the workout's id. Rejects after a denial or a failure. */
  writeWorkout: (session) => TinlessHealth.writeWorkout(toWorkout(session)),
  getPermissionStatus,
  requestPermission,
  openSettings: () => TinlessHealth.openSettings(),
};
