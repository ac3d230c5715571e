import { OWNER_PROFILE_ID } from '@tinless/core';
import { listProfiles, UNASSIGNED_PROFILE_NAME } from '../../database/profiles.js';
import { createStore } from '../createStore.js';
import { pullSessions } from './pullSessions.js';
import { writePendingWorkouts } from './writePendingWorkouts.js';

const INITIAL_STATE = {
  status: 'syncing',
  watchStatus: null,
  lastSyncedAt: null,
  unreadableCount: 0,
  newerVersionCount: 0,
};

function selectWatchFields({
  id, name, skillLevel, skillLevelUpdatedAt, styleResetAt, baselines,
}) {
  return {
    id, name, skillLevel, skillLevelUpdatedAt, styleResetAt, baselines,
  };
}

/**
 * Keeps the database, the watch and the health store in step. getState() returns status
 * ('syncing', 'synced' or 'failed'), watchStatus, lastSyncedAt and the counts of sessions that
 * stay on the watch. onDatabaseChange is called after a sync has written to the database, and
 * onStudentSessions(profileNames) after it has stored sessions that are not the owner's.
 */
export function createSyncService({
  database, watchLink, health, onDatabaseChange, onStudentSessions,
}) {
  const { getState, updateState, subscribe } = createStore(INITIAL_STATE);
  let speedUnit = null;
  let pushedSettingsText = null;
  let lastTask = Promise.resolve();

  async function reportStudentSessions(results) {
    const profileIds = results.map((result) => result.profileId);
    const profileNames = (await listProfiles(database))
      .filter(({ id }) => id !== OWNER_PROFILE_ID && profileIds.includes(id))
      .map(({ name }) => name);
    if (profileNames.length > 0) onStudentSessions(profileNames);
  }

  async function importSessions() {
    const results = await pullSessions({ database, watchLink }).catch((error) => {
      // The acknowledgement can fail after sessions were committed.
      onDatabaseChange();
      throw error;
    });
    const countKind = (kind) => results.filter((result) => result.kind === kind).length;
    if (countKind('imported') > 0) {
      onDatabaseChange();
      await reportStudentSessions(results);
    }
    updateState({ unreadableCount: countKind('invalid'), newerVersionCount: countKind('newerVersion') });
    const failure = results.find((result) => result.kind === 'failed');
    if (failure) throw new Error(`Could not store session ${failure.sessionId}: ${failure.reason}`);
  }

  async function refreshWatchStatus() {
    // Another watch, or a reinstalled app, can have the same status and none of the settings.
    pushedSettingsText = null;
    updateState({ watchStatus: await watchLink.getStatus() });
  }

  async function pushChangedSettings() {
    const hasWatchApp = ['connected', 'unreachable'].includes(getState().watchStatus);
    if (speedUnit === null || !hasWatchApp) return;
    const profiles = (await listProfiles(database))
      .filter(({ id, name }) => id === OWNER_PROFILE_ID || name !== UNASSIGNED_PROFILE_NAME)
      .map(selectWatchFields);
    const settings = { speedUnit, profiles };
    const settingsText = JSON.stringify(settings);
    if (settingsText === pushedSettingsText) return;
    await watchLink.pushSettings(settings);
    pushedSettingsText = settingsText;
  }

  async function writeWorkouts() {
    if (await writePendingWorkouts({ database, health }) > 0) onDatabaseChange();
  }

  /** Runs every step even when an earlier one fails. The next sync retries whatever is left. */
  async function runSync() {
    updateState({ status: 'syncing' });
    const errors = [];
    const steps = [importSessions, refreshWatchStatus, pushChangedSettings, writeWorkouts];
    for (const runStep of steps) {
      await runStep().catch((error) => errors.push(error));
    }
    updateState(errors.length > 0 ? { status: 'failed' } : { status: 'synced', lastSyncedAt: Date.now() });
  }

  /** Tasks run one at a time, so that no workout is written twice and settings stay in order. */
  function enqueueTask(runTask) {
    lastTask = lastTask.then(runTask).catch(() => updateState({ status: 'failed' }));
    return lastTask;
  }

  return {
    getState,
    subscribe,
    /** Resolves when a sync that started after this call has ended. Never rejects. */
    syncNow: () => enqueueTask(runSync),
    /** Sends the profiles and currentSpeedUnit to the watch, if they have changed. */
    pushSettings(currentSpeedUnit) {
      speedUnit = currentSpeedUnit;
      return enqueueTask(pushChangedSettings);
    },
  };
}
