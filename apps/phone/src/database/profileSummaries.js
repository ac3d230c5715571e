import { listFocusAssessments } from './focusAssessments.js';
import { listProfiles } from './profiles.js';

/** Returns each of listProfiles with its focus `assessment` and lastSession, each nullable. */
export async function listProfileSummaries(database) {
  const profiles = await listProfiles(database);
  const assessments = await listFocusAssessments(database, { kind: 'student' });
  const lastSessions = await database.executeSql(
    `SELECT profileId, startedAt, utcOffsetMinutes FROM sessions WHERE id IN (
      SELECT (SELECT id FROM sessions WHERE profileId = profiles.id ORDER BY startedAt DESC LIMIT 1)
      FROM profiles)`,
  );
  return profiles.map((profile) => ({
    ...profile,
    assessment: assessments.find(({ focus }) => focus.profileId === profile.id) ?? null,
    lastSession: lastSessions.find(({ profileId }) => profileId === profile.id) ?? null,
  }));
}
