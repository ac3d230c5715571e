import { OWNER_PROFILE_ID } from '@tinless/core';
import { createProfile } from '../../apps/phone/src/database/profiles.js';
import { getPlayerStyle } from '../../apps/phone/src/database/styleSnapshots.js';
import { combineWatchLinks } from '../watchLink.fake.js';
import { createTestDatabase } from './database.js';
import { createTestSyncService } from './syncService.js';
import { launchWatch } from './watch.js';
import { countBaselineSwings, readWatchStyle } from './watchStyle.js';

/** A sync request, a report and the resulting snapshot each take one round. */
const SYNC_ROUND_COUNT = 3;

async function launchPairedWatch(hostOptions) {
  const watch = await launchWatch(hostOptions);
  const getStyle = (profileId) => readWatchStyle(watch.host.files, profileId);

  async function saveSwings(swingCount, shot) {
    const { sessionId } = watch.listEffects('startWorkout').at(-1);
    await watch.playSwings(swingCount, shot);
    await watch.tapControls('endSession', 'saveSession');
    return sessionId;
  }

  return {
    ...watch,
    getStyle,
    countSwings: (profileId) => countBaselineSwings(getStyle(profileId)),
    /** Saves a practice of swingCount drives, and returns its session id. */
    async savePractice(swingCount) {
      await watch.tapControls('startPractice');
      return saveSwings(swingCount);
    },
    async saveDrill(shotType, swingCount) {
      await watch.tapControls('openScreen:drill', `selectDrillShot:${shotType}`, 'startDrill:forehand');
      return saveSwings(swingCount, { type: shotType });
    },
  };
}

/** Returns a phone, with the real sync service, and the real wrist app on each of its watches. */
export async function createDevices({ database: firstDatabase = null, files } = {}) {
  const watches = new Set();
  const watchLink = combineWatchLinks(() => [...watches].map((watch) => watch.link));
  let database = firstDatabase ?? await createTestDatabase();
  let syncService = createTestSyncService({ database, watchLink });
  let uuidCount = 0;

  function createUuid() {
    uuidCount += 1;
    return `uuid-${uuidCount}`;
  }

  async function addWatch(hostOptions) {
    const watch = await launchPairedWatch({ createUuid, ...hostOptions });
    watches.add(watch);
    return watch;
  }

  async function syncDevices() {
    for (let round = 0; round < SYNC_ROUND_COUNT; round += 1) {
      await Promise.all([syncService.syncNow(), syncService.pushChanges('kmh')]);
      for (const watch of watches) await watch.waitUntilIdle();
    }
  }

  async function reinstallPhone() {
    watches.forEach((watch) => watch.link.clearInbox());
    database = await createTestDatabase();
    syncService = createTestSyncService({ database, watchLink });
  }

  return {
    watch: await addWatch({ files }),
    addWatch,
    replaceWatches() {
      watches.clear();
      return addWatch();
    },
    syncDevices,
    reinstallPhone,
    getDatabase: () => database,
    getSyncState: () => syncService.getState(),
    getPhoneStyle: (profileId = OWNER_PROFILE_ID) => getPlayerStyle(database, profileId),
    addStudent: (id) => createProfile(database, { id, name: id, nowMs: 1 }),
  };
}
