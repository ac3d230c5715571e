import { OWNER_PROFILE_ID } from '@tinless/core';
import { deleteAllData } from '../../apps/phone/src/database/backup.js';
import { createProfile, deleteProfile, listProfiles } from '../../apps/phone/src/database/profiles.js';
import { deleteSession } from '../../apps/phone/src/database/sessions.js';
import { createSyncService } from '../../apps/phone/src/services/sync/syncService.js';
import { createFakeHealth } from '../../test/health.fake.js';

const FAILING_STATEMENT = ['INSERT INTO tombstones (sessionId) VALUES (NULL)', []];

/** Returns the named methods of service, each preceded by beforeCall(). */
function interceptCalls(service, methodNames, beforeCall) {
  return Object.fromEntries(methodNames.map((name) => [name, async (...parameters) => {
    await beforeCall();
    return service[name](...parameters);
  }]));
}

/** Returns the real sync service and importer on database, with a player who deletes things. */
export function createSimulatedPhone({ chance, database, watchLink }) {
  const health = createFakeHealth();
  const deletedSessionIds = new Set();
  /** The last workout write before each crash, which the database may not have recorded. */
  const interruptedWorkoutSessionIds = [];
  let isStorageFull = false;

  /** Full storage fails a batch part-way, after some of its statements have run. */
  function runBatch(statements) {
    if (!isStorageFull) return database.sqlBatch(statements);
    const statementCount = chance.integer({ min: 0, max: statements.length });
    return database.sqlBatch([...statements.slice(0, statementCount), FAILING_STATEMENT]);
  }

  /** Launches the app and syncs. beforeCall(callIndex) precedes each call to a device service. */
  async function launchApp(beforeCall = () => {}) {
    let callCount = 0;
    function countCall() {
      callCount += 1;
      return beforeCall(callCount - 1);
    }
    const syncService = createSyncService({
      database: interceptCalls({ ...database, sqlBatch: runBatch }, ['executeSql', 'sqlBatch'], countCall),
      watchLink: interceptCalls(watchLink, ['pullPending', 'ack', 'pushSettings', 'getStatus'], countCall),
      health: interceptCalls(health, ['getPermissionStatus', 'writeWorkout'], countCall),
      onDatabaseChange() {},
      onStudentSessions() {},
    });
    await syncService.syncNow();
    await syncService.pushSettings('kmh');
  }

  /** A dead process does nothing more, so every call from crashCallIndex on fails. */
  function launchAndCrash(crashCallIndex) {
    let writeCount = health.writtenSessionIds.length;
    return launchApp((callIndex) => {
      const lastWrittenIds = health.writtenSessionIds.slice(writeCount);
      writeCount = health.writtenSessionIds.length;
      if (callIndex < crashCallIndex) return;
      interruptedWorkoutSessionIds.push(...lastWrittenIds);
      throw new Error(`The phone app died at call ${crashCallIndex}`);
    });
  }

  const listSessions = () => database.executeSql('SELECT id, profileId FROM sessions ORDER BY id');
  const markDeleted = (sessions) => sessions.forEach(({ id }) => deletedSessionIds.add(id));

  async function deleteRandomSession() {
    const sessions = await listSessions();
    if (sessions.length === 0) return;
    const session = chance.pickone(sessions);
    markDeleted([session]);
    await deleteSession(database, session.id);
  }

  async function deleteRandomProfile() {
    const profiles = (await listProfiles(database)).filter(({ id }) => id !== OWNER_PROFILE_ID);
    if (profiles.length === 0) return;
    const { id } = chance.pickone(profiles);
    markDeleted((await listSessions()).filter((session) => session.profileId === id));
    await deleteProfile(database, id);
  }

  return {
    database,
    health,
    deletedSessionIds,
    interruptedWorkoutSessionIds,
    launchApp,
    launchAndCrash,
    listSessions,
    deleteRandomSession,
    deleteRandomProfile,
    async deleteEverything() {
      markDeleted(await listSessions());
      await deleteAllData(database);
    },
    addStudent: () => createProfile(database, { id: chance.guid(), name: 'Student', nowMs: 1 }),
    setStorageFull(isFull) { isStorageFull = isFull; },
  };
}
