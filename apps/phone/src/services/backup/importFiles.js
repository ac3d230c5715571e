import { OWNER_PROFILE_ID } from '@tinless/core';
import { pruneAllSeenAchievements } from '../../database/achievements.js';
import { listAssignedSessions, restoreProfile, restoreSession } from '../../database/restore.js';
import { getSession } from '../../database/sessions.js';
import { parseLine } from './fileFormat.js';
import { createLineReader } from './lineReader.js';

/** Returns another player's session record under profileId, without its workout. */
function assignSession(record, profileId, profileUpdatedAt) {
  return {
    ...record,
    session: {
      ...record.session, profileId, healthState: 'skipped', healthWorkoutId: null,
    },
    editTimes: { ...record.editTimes, profileUpdatedAt },
  };
}

function createOwnBackupImporter(database) {
  return {
    importProfile: (line) => restoreProfile(database, line),
    importSession: (line) => restoreSession(database, line, 'ownBackup'),
  };
}

/** Returns an importer that maps the backup's owner to studentId and changes no owner's session. */
async function createPlayerBackupImporter(database, contents, studentId) {
  const loadSessionIds = async (profileId) => (
    new Set((await listAssignedSessions(database, profileId)).map(({ id }) => id))
  );
  const ownerSessionIds = await loadSessionIds(OWNER_PROFILE_ID);
  const studentSessionIds = await loadSessionIds(studentId);
  // A repeated choice of studentId moves no stored session, so it cannot undo a later move.
  const isRepeatedChoice = contents.sessions.some(({ id }) => studentSessionIds.has(id));
  const assignedAt = isRepeatedChoice ? 0 : Date.now();

  return {
    importProfile(line) {
      // A nameUpdatedAt of 0 keeps the student's name on this phone.
      const overrides = line.profile.kind === 'owner' && { id: studentId, kind: 'student', nameUpdatedAt: 0 };
      return restoreProfile(database, { ...line, profile: { ...line.profile, ...overrides } });
    },
    importSession(line) {
      if (ownerSessionIds.has(line.session.id)) return { kind: 'duplicate' };
      const isMapped = line.session.profileId === OWNER_PROFILE_ID;
      return restoreSession(database, isMapped ? assignSession(line, studentId, assignedAt) : line, 'playerFile');
    },
  };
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
  const { importProfile, importSession } = profileId === OWNER_PROFILE_ID
    ? createOwnBackupImporter(database)
    : await createPlayerBackupImporter(database, contents, profileId);
  const expectedLineCount = Math.max(1, contents.profiles.length + contents.sessions.length);
  const profileIds = new Set();
  const resultBySessionId = new Map();

  onProgress(0);
  const reader = createLineReader(file);
  for (let text = await reader.readLine(); text !== null; text = await reader.readLine()) {
    const { value: line = {} } = parseLine(text, contents.schemaVersion);
    if (line.kind === 'profile') {
      await importProfile(line);
      profileIds.add(line.profile.id);
    } else if (line.kind === 'session' && !resultBySessionId.has(line.session.id)) {
      resultBySessionId.set(line.session.id, await importSession(line));
    }
    onProgress((profileIds.size + resultBySessionId.size) / expectedLineCount);
  }
  await pruneAllSeenAchievements(database);
  return summarizeRestore(contents, profileIds, resultBySessionId);
}

/** Stores or updates another player's session under profileId. Returns restoreSession's result. */
export async function importSharedSession(database, { record, profileId }) {
  const storedSession = await getSession(database, record.session.id);
  const assignedAt = Math.max(Date.now(), (storedSession?.profileUpdatedAt ?? 0) + 1);
  const result = await restoreSession(database, assignSession(record, profileId, assignedAt), 'playerFile');
  await pruneAllSeenAchievements(database);
  return result;
}
