import { connectDatabase } from '../../apps/phone/src/database/connection.js';
import { createTestDatabase, openTestDatabase } from '../../test/factories/database.js';
import { createTestSyncService } from '../../test/factories/syncService.js';
import { createFakeHealth } from '../../test/health.fake.js';

const FAILING_STATEMENT = ['INSERT INTO tombstones (sessionId) VALUES (NULL)', []];

/** Opening these bytes is faster than running the migrations again. */
const EMPTY_DATABASE_BYTES = (await createTestDatabase()).exportBytes();

async function openEmptyDatabase() {
  return (await connectDatabase(() => openTestDatabase(EMPTY_DATABASE_BYTES.slice()))).database;
}

/** Returns the named methods of service, each preceded by beforeCall(). */
function interceptCalls(service, methodNames, beforeCall) {
  return Object.fromEntries(methodNames.map((name) => [name, async (...parameters) => {
    await beforeCall();
    return service[name](...parameters);
  }]));
}

/** Returns the real sync service and importer, on a phone that can crash and be reinstalled. */
export async function createSimulatedPhone({ chance, watchLink }) {
  const health = createFakeHealth();
  /** Workout writes of which the database has no record, and which it may therefore repeat. */
  const unrecordedWorkoutIds = [];
  let database = await openEmptyDatabase();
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
    const syncService = createTestSyncService({
      database: interceptCalls({ ...database, sqlBatch: runBatch }, ['executeSql', 'sqlBatch'], countCall),
      watchLink: interceptCalls(watchLink, Object.keys(watchLink), countCall),
      health: interceptCalls(health, ['getPermissionStatus', 'writeWorkout'], countCall),
    });
    await syncService.syncNow();
    await syncService.pushChanges('kmh');
  }

  /** Every call from crashCallIndex on fails, as none would run after a crash. */
  function launchAndCrash(crashCallIndex) {
    let writeCount = health.writtenSessionIds.length;
    return launchApp((callIndex) => {
      const lastWrittenIds = health.writtenSessionIds.slice(writeCount);
      writeCount = health.writtenSessionIds.length;
      if (callIndex < crashCallIndex) return;
      unrecordedWorkoutIds.push(...lastWrittenIds);
      throw new Error(`The phone app crashed at call ${crashCallIndex}`);
    });
  }

  async function reinstallApp() {
    database.close();
    database = await openEmptyDatabase();
  }

  return {
    getDatabase: () => database,
    health,
    unrecordedWorkoutIds,
    launchApp,
    launchAndCrash,
    reinstallApp,
    listSessions: () => database.executeSql('SELECT id, profileId FROM sessions ORDER BY id'),
    setStorageFull(isFull) { isStorageFull = isFull; },
  };
}
