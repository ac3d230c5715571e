import { TRANSFER_SCHEMA_VERSION } from '@tinless/core';
import pLimit from 'p-limit';
import { listProfiles } from '../../database/profiles.js';
import {
  getWatchVersion, listRefusedSessions, markRefusedSessionsDismissed,
} from '../../database/syncState.js';
import { createStore } from '../createStore.js';
import { importInbox } from './importInbox.js';
import { createWatchUpdater } from './watchUpdater.js';
import { writePendingWorkouts } from './writePendingWorkouts.js';

const INITIAL_STATE = {
  /** 'syncing', 'synced' or 'failed'. */
  status: 'syncing',
  /** The result of watchLink.getStatus(). */
  watchStatus: null,
  lastSyncedAt: null,
  /** The watch had an older transfer version when it last sent anything. */
  isWatchOutdated: false,
  /** The current settings were handed to a connected watch that can read them. */
  areSettingsSent: false,
  /** The counts of refused sessions whose notice has not been dismissed. */
  unreadableCount: 0,
  newerVersionCount: 0,
};

/**
 * Synchronizes the database with the watch and the health store. onDatabaseChange is called after
 * a sync has written to the database, and onStudentSessions(profileNames) after it has stored
 * sessions that are not the owner's. services is `{ database, watchLink, health, logError }`.
 */
export function createSyncService({ onDatabaseChange, onStudentSessions, ...services }) {
  const { database, watchLink, logError } = services;
  const { getState, updateState, subscribe } = createStore(INITIAL_STATE);
  const watchUpdater = createWatchUpdater(services);
  /** Tasks run one at a time, so that no workout is written twice and messages stay in order. */
  const enqueueTask = pLimit(1);
  const waitingRunByTask = new Map();
  let speedUnit = null;
  let isFirstImport = true;

  const hasWatchApp = () => ['connected', 'unreachable'].includes(getState().watchStatus);

  async function reportStudentSessions(results) {
    const profileIds = results.map((result) => result.profileId);
    const profileNames = (await listProfiles(database))
      .filter(({ id, kind }) => kind !== 'owner' && profileIds.includes(id))
      .map(({ name }) => name);
    if (profileNames.length > 0) onStudentSessions(profileNames);
  }

  async function importSessions() {
    const options = { shouldRetryInvalid: isFirstImport };
    const { results, remainingIds } = await importInbox(services, options).catch((error) => {
      // The acknowledgement can fail after sessions were committed.
      onDatabaseChange();
      throw error;
    });
    if (results.some(({ kind }) => ['imported', 'report'].includes(kind))) {
      onDatabaseChange();
      await reportStudentSessions(results);
    }
    // While files are arriving, a new request would make the watch repeat those in transit.
    if (isFirstImport || results.length === 0) await watchUpdater.renewSyncRequest(remainingIds);
    isFirstImport = false;
    const failedCount = results.filter((result) => result.kind === 'failed').length;
    if (failedCount > 0) throw new Error(`${failedCount} of ${results.length} inbox files failed to import`);
  }

  async function readWatchStatus() {
    updateState({ watchStatus: await watchLink.getStatus() });
  }

  const pushStyles = () => watchUpdater.pushChangedStyles(hasWatchApp());

  async function pushSettings() {
    if (speedUnit !== null && hasWatchApp()) await watchUpdater.pushChangedSettings(speedUnit);
  }

  async function refreshState() {
    const refusals = (await listRefusedSessions(database)).filter((row) => !row.isDismissed);
    const watchVersion = await getWatchVersion(database);
    const canWatchRead = getState().watchStatus === 'connected' && watchVersion === TRANSFER_SCHEMA_VERSION;
    const fields = {
      unreadableCount: refusals.filter((row) => row.schemaVersion === null).length,
      newerVersionCount: refusals.filter((row) => row.schemaVersion !== null).length,
      isWatchOutdated: hasWatchApp() && (watchVersion ?? Infinity) < TRANSFER_SCHEMA_VERSION,
      areSettingsSent: canWatchRead && watchUpdater.hasPushedSettings(),
    };
    if (Object.keys(fields).some((name) => fields[name] !== getState()[name])) updateState(fields);
  }

  async function writeWorkouts() {
    if (await writePendingWorkouts(services) > 0) onDatabaseChange();
  }

  /** Runs every step even when an earlier one fails. Returns whether all succeeded. */
  async function runSteps(stepByName) {
    let isSuccess = true;
    for (const [name, runStep] of Object.entries(stepByName)) {
      try {
        await runStep();
      } catch (error) {
        logError(`sync.${name}`, error);
        isSuccess = false;
      }
    }
    if (!isSuccess) updateState({ status: 'failed' });
    return isSuccess;
  }

  const runPush = () => runSteps({
    pushStyles, pushSettings, refreshState, writeWorkouts,
  });

  async function runSync() {
    updateState({ status: 'syncing' });
    const isSuccess = await runSteps({
      importSessions, readWatchStatus, pushStyles, pushSettings, refreshState, writeWorkouts,
    });
    if (isSuccess) updateState({ status: 'synced', lastSyncedAt: Date.now() });
  }

  /** Calls made before runTask has started share one run. */
  function scheduleTask(runTask) {
    if (!waitingRunByTask.has(runTask)) {
      waitingRunByTask.set(runTask, enqueueTask(() => {
        waitingRunByTask.delete(runTask);
        return runTask();
      }));
    }
    return waitingRunByTask.get(runTask);
  }

  return {
    getState,
    subscribe,
    /** Resolves when a sync that started after this call has ended. Never rejects. */
    syncNow: () => scheduleTask(runSync),
    /** Sends changed styles and settings, and writes pending workouts. Never rejects. */
    pushChanges(currentSpeedUnit) {
      speedUnit = currentSpeedUnit;
      return scheduleTask(runPush);
    },
    /** Hides the notice for the sessions refused so far. kind is 'invalid' or 'newerVersion'. */
    async dismissRefusedSessions(kind) {
      await markRefusedSessionsDismissed(database, kind);
      await refreshState();
    },
  };
}
