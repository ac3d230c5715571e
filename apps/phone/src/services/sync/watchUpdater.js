import { TRANSFER_SCHEMA_VERSION } from '@tinless/core';
import { listSnapshotStates } from '../../database/styleSnapshots.js';
import {
  getWatchVersion, listDeletedProfileIds, listRefusedSessions,
} from '../../database/syncState.js';
import { listWatchProfiles } from '../../database/watchSettings.js';
import { pushStyles } from './pushStyles.js';

/** 1,000 ids take 39 KB of the 262,144 bytes of an application context. */
const MAX_REFUSED_ID_COUNT = 1000;

/** Sends the watch its style snapshots and its settings, which carry the current sync request. */
export function createWatchUpdater(services) {
  const { database, watchLink } = services;
  let requestId = 0;
  /** Only snapshots sent before the request: a later one may still be in transit. */
  let checksumByProfileId = new Map();
  let pushedSettingsText = null;

  async function renewSyncRequest() {
    const sentStates = (await listSnapshotStates(database)).filter(({ isSent }) => isSent);
    checksumByProfileId = new Map(sentStates.map(({ id, checksum }) => [id, checksum]));
    requestId = Math.max(Date.now(), requestId + 1);
  }

  async function loadSettings(speedUnit) {
    const refusals = (await listRefusedSessions(database)).slice(0, MAX_REFUSED_ID_COUNT);
    return {
      speedUnit,
      profiles: await listWatchProfiles(database),
      deletedProfileIds: await listDeletedProfileIds(database),
      syncRequest: {
        id: requestId,
        refusedSessionIds: refusals.map((refusal) => refusal.sessionId),
        styleChecksumByProfileId: Object.fromEntries(checksumByProfileId),
        isReportRequired: await getWatchVersion(database) !== TRANSFER_SCHEMA_VERSION,
      },
    };
  }

  async function pushChangedSettings(speedUnit) {
    const settings = await loadSettings(speedUnit);
    const settingsText = JSON.stringify(settings);
    if (settingsText === pushedSettingsText) return;
    await watchLink.pushSettings(settings);
    pushedSettingsText = settingsText;
  }

  function pushChangedStyles(canSend) {
    const onSent = (profileId) => checksumByProfileId.delete(profileId);
    return pushStyles(services, { canSend, onSent });
  }

  return { renewSyncRequest, pushChangedSettings, pushChangedStyles };
}
