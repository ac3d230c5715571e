import { TRANSFER_SCHEMA_VERSION } from '@tinless/core';
import { listSnapshotStates } from '../../database/styleSnapshots.js';
import { getWatchVersion, listDeletedProfileIds } from '../../database/syncState.js';
import { listWatchProfiles } from '../../database/watchSettings.js';
import { pushStyles } from './pushStyles.js';

/** 1,000 ids take 39 KB of the 262,144 bytes of an application context. */
const MAX_INBOX_ID_COUNT = 1000;

/** Sends the watch its style snapshots and its settings, which carry the current sync request. */
export function createWatchUpdater(services) {
  const { database, watchLink } = services;
  let syncRequest = null;
  let pushedSettingsText = null;

  async function renewSyncRequest(inboxSessionIds) {
    const checksumEntries = (await listSnapshotStates(database))
      .filter(({ isSent }) => isSent)
      .map(({ id, checksum }) => [id, checksum]);
    syncRequest = {
      id: Math.max(Date.now(), (syncRequest?.id ?? 0) + 1),
      inboxSessionIds: inboxSessionIds.slice(0, MAX_INBOX_ID_COUNT),
      styleChecksumByProfileId: Object.fromEntries(checksumEntries),
      isReportRequired: await getWatchVersion(database) !== TRANSFER_SCHEMA_VERSION,
    };
  }

  async function pushChangedSettings(speedUnit) {
    const settings = {
      speedUnit,
      profiles: await listWatchProfiles(database),
      deletedProfileIds: await listDeletedProfileIds(database),
      syncRequest,
    };
    const settingsText = JSON.stringify(settings);
    if (settingsText === pushedSettingsText) return;
    pushedSettingsText = null;
    await watchLink.pushSettings(settings);
    pushedSettingsText = settingsText;
  }

  /** A snapshot sent after the request may be in transit when the watch compares checksums. */
  function omitChecksum(profileId) {
    if (!syncRequest) return;
    const { [profileId]: _, ...styleChecksumByProfileId } = syncRequest.styleChecksumByProfileId;
    syncRequest = { ...syncRequest, styleChecksumByProfileId };
  }

  return {
    renewSyncRequest,
    pushChangedSettings,
    /** False before the first push, and after one that failed. */
    hasPushedSettings: () => pushedSettingsText !== null,
    pushChangedStyles: (canSend) => pushStyles(services, { canSend, onSent: omitChecksum }),
  };
}
