import { SKILL_LEVELS } from '@tinless/core';
import { deleteAllData } from '../../apps/phone/src/database/backup.js';
import {
  createProfile, deleteProfile, listProfiles, resetProfileStyle, updateSkillLevel,
} from '../../apps/phone/src/database/profiles.js';
import { deleteSession, moveSession } from '../../apps/phone/src/database/sessions.js';
import { createBackupBytes, openFileBytes } from '../../test/factories/dataFiles.js';

/** Returns the player's random edits on the phone. Each updates what sessionRecords expects. */
export function createPhoneEdits({
  chance, phone, watches, sessionRecords,
}) {
  const { getDatabase, listSessions } = phone;
  const backups = [];

  function markSessions(sessions, fields) {
    sessions.forEach(({ id }) => Object.assign(sessionRecords.get(id), fields));
  }

  async function pickProfileId(...kinds) {
    const profiles = (await listProfiles(getDatabase())).filter(({ kind }) => kinds.includes(kind));
    return profiles.length > 0 ? chance.pickone(profiles).id : null;
  }

  async function editRandomSession(fields, editSession) {
    const sessions = await listSessions();
    if (sessions.length === 0) return;
    const session = chance.pickone(sessions);
    markSessions([session], fields);
    await editSession(session.id);
  }

  async function editRandomProfile(editProfile, fields) {
    const profileId = await pickProfileId('owner', 'student');
    await editProfile(getDatabase(), { profileId, nowMs: Date.now(), ...fields });
  }

  function forgetWorkouts() {
    phone.unrecordedWorkoutIds.push(...new Set(phone.health.writtenSessionIds));
  }

  return {
    addStudent: () => createProfile(getDatabase(), {
      id: chance.guid(), name: chance.first(), nowMs: 1,
    }),
    resetStyle: () => editRandomProfile(resetProfileStyle),
    setLevel: () => editRandomProfile(updateSkillLevel, {
      skillLevel: chance.pickone(SKILL_LEVELS),
    }),
    moveSession: () => editRandomSession({ isMoved: true }, async (sessionId) => {
      const profileId = await pickProfileId('owner', 'student');
      await moveSession(getDatabase(), { sessionId, profileId });
    }),
    deleteSession: () => editRandomSession(
      { isDeleted: true },
      (sessionId) => deleteSession(getDatabase(), sessionId),
    ),
    async deleteProfile() {
      const profileId = await pickProfileId('student', 'unassigned');
      if (profileId === null) return;
      const sessions = (await listSessions()).filter((session) => session.profileId === profileId);
      markSessions(sessions, { isDeleted: true });
      await deleteProfile(getDatabase(), profileId);
    },
    async deleteAllData() {
      markSessions(await listSessions(), { isDeleted: true });
      await deleteAllData(getDatabase());
    },
    async createBackup() {
      const bytes = await createBackupBytes(getDatabase());
      backups.push({ bytes, sessions: await listSessions() });
    },
    async restoreBackup() {
      if (backups.length === 0) return;
      const { bytes, sessions } = chance.pickone(backups);
      markSessions(sessions, { isDeleted: false, mayBeAbsent: false });
      forgetWorkouts();
      await openFileBytes(getDatabase(), bytes);
    },
    /** The tombstones are lost too, so a deleted session that a watch still holds can return. */
    async reinstallApp() {
      const deletedRecords = [...sessionRecords.values()].filter((record) => record.isDeleted);
      const lostSessions = [...await listSessions(), ...deletedRecords];
      markSessions(lostSessions, { isDeleted: false, mayBeAbsent: true });
      forgetWorkouts();
      watches.forEach((watch) => watch.link.clearInbox());
      await phone.reinstallApp();
    },
  };
}
