import { getSessionWithHeartRate } from '../../database/sessionRecords.js';
import { listPendingWorkoutSessionIds, markWorkoutWritten } from '../../database/workouts.js';

/**
 * Writes the owner's pending workouts and returns how many were written. A denied or failed write
 * stays pending. health.writeWorkout is idempotent by session id, which covers a crash between
 * the write and markWorkoutWritten.
 */
export async function writePendingWorkouts({ database, health, logError }) {
  const sessionIds = await listPendingWorkoutSessionIds(database);
  if (sessionIds.length === 0 || await health.getPermissionStatus() !== 'granted') return 0;

  let writtenCount = 0;
  for (const sessionId of sessionIds) {
    const session = await getSessionWithHeartRate(database, sessionId);
    const healthWorkoutId = session && await health.writeWorkout(session).catch((error) => {
      logError('health.writeWorkout', error);
      return null;
    });
    if (healthWorkoutId) {
      await markWorkoutWritten(database, { sessionId, healthWorkoutId });
      writtenCount += 1;
    }
  }
  return writtenCount;
}
