import { OWNER_PROFILE_ID } from '@tinless/core';

/** Returns the ids of the owner's sessions whose health workout the phone has yet to write. */
export async function listPendingWorkoutSessionIds(database) {
  const rows = await database.executeSql(
    "SELECT id FROM sessions WHERE healthState = 'pending' AND profileId = ?",
    [OWNER_PROFILE_ID],
  );
  return rows.map((row) => row.id);
}

export async function markWorkoutWritten(database, { sessionId, healthWorkoutId }) {
  await database.executeSql(
    "UPDATE sessions SET healthState = 'written', healthWorkoutId = ? WHERE id = ?",
    [healthWorkoutId, sessionId],
  );
}
