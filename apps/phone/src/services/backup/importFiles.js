import { OWNER_PROFILE_ID } from '@tinless/core';
import { restoreProfile, restoreSession } from '../../database/restore.js';
import { getSession, moveSession } from '../../database/sessions.js';
import { parseLine } from './fileFormat.js';
import { createLineReader } from './lineReader.js';

/** Returns another player's session record, assigned now to profileId and without its workout. */
function assignSession(record, profileId) {
  return {
    ...record,
    session: {
      ...record.session, profileId, healthState: 'skipped', healthWorkoutId: null,
    },
    editTimes: { ...record.editTimes, profileUpdatedAt: Date.now() },
  };
}

/** Returns a line of another player's backup, with that backup's owner replaced by studentId. */
function assignOwnerLine(line, studentId) {
  if (line.session?.profileId === OWNER_PROFILE_ID) return assignSession(line, studentId);
  if (line.profile?.id !== OWNER_PROFILE_ID) return line;
  // A nameUpdatedAt of 0 keeps the student's name on this phone.
  const profile = {
    ...line.profile, id: studentId, kind: 'student', nameUpdatedAt: 0,
  };
  return { ...line, profile };
}

function summarizeRestore({ profiles, sessions, endLine }, profileIds, resultBySessionId) {
  const countResults = (kind) => [...resultBySessionId.values()]
    .filter((result) => result.kind === kind).length;
  const { profileCount = profiles.length, sessionCount = sessions.length } = endLine ?? {};
  return {
    kind: 'restored',
    importedCount: countResults('imported'),
    updatedCount: countResults('updated'),
    duplicateCount: countResults('duplicate'),
    damagedSessionCount: Math.max(0, sessionCount - resultBySessionId.size),
    damagedProfileCount: Math.max(0, profileCount - profileIds.size),
    isTruncated: endLine === null,
  };
}

/**
 * Merges a backup into the database, one validated line and one transaction at a time, and skips
 * invalid lines. contents is the result of inspectFile, and the backup's owner is merged into
 * profileId. onProgress receives a fraction from 0 to 1; if it throws, the restore stops there.
 */
export async function restoreBackup({
  database, file, contents, profileId = OWNER_PROFILE_ID, onProgress,
}) {
  const source = profileId === OWNER_PROFILE_ID ? 'ownBackup' : 'playerFile';
  const expectedLineCount = Math.max(1, contents.profiles.length + contents.sessions.length);
  const profileIds = new Set();
  const resultBySessionId = new Map();

  onProgress(0);
  const reader = createLineReader(file);
  for (let text = await reader.readLine(); text !== null; text = await reader.readLine()) {
    const { value = {} } = parseLine(text, contents.schemaVersion);
    const line = source === 'ownBackup' ? value : assignOwnerLine(value, profileId);
    if (line.kind === 'profile') {
      await restoreProfile(database, line);
      profileIds.add(value.profile.id);
    } else if (line.kind === 'session' && !resultBySessionId.has(line.session.id)) {
      resultBySessionId.set(line.session.id, await restoreSession(database, line, source));
    }
    onProgress((profileIds.size + resultBySessionId.size) / expectedLineCount);
  }
  return summarizeRestore(contents, profileIds, resultBySessionId);
}

/** Stores or updates another player's session under profileId. Returns restoreSession's result. */
export async function importSharedSession(database, { record, profileId }) {
  const sessionId = record.session.id;
  const result = await restoreSession(database, assignSession(record, profileId), 'playerFile');
  if ((await getSession(database, sessionId)).profileId === profileId) return result;
  // restoreSession leaves an owner's session in place, but the user chose this one's profile.
  await moveSession(database, { sessionId, profileId });
  return { kind: 'updated' };
}
