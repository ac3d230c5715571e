import { OWNER_PROFILE_ID } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../context/DatabaseContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSettings } from '../../context/SettingsContext.js';
import { createProfile } from '../../database/profiles.js';
import { isOwnBackup } from '../../database/restore.js';
import { importSharedSession, restoreBackup } from '../../services/backup/importFiles.js';
import { processPickedFile } from '../../services/backup/inspectFile.js';
import { recordRestoredBackup } from '../../services/backup/lastBackupStore.js';
import { DEFAULT_SETTINGS } from '../../services/settings/settingsStore.js';
import { describeBackup, describeSharedSession, getBackupOwner } from './describeFile.js';

const CANCELLED = { kind: 'cancelled' };

/** Returns the entries of backupSettings whose value in currentSettings is still the default. */
function selectRestoredSettings(backupSettings, currentSettings) {
  return Object.fromEntries(Object.entries(backupSettings)
    .filter(([key]) => currentSettings[key] === DEFAULT_SETTINGS[key]));
}

/** Returns the task that picks a backup or a session file, asks whose it is and imports it. */
export function useOpenFile() {
  const database = useDatabase();
  const {
    createUuid, dialogs, files, keyValueStore,
  } = useServices();
  const settings = useSettings();
  const { t } = useTranslation();

  async function getOrCreateProfileId({ id, name }, skillLevel) {
    return id ?? createProfile(database, {
      id: createUuid(), name, skillLevel, nowMs: Date.now(),
    });
  }

  async function chooseBackupPlayer(contents, choosePlayer) {
    const summary = describeBackup(contents, t);
    if (!await isOwnBackup(database, contents.sessions)) {
      return choosePlayer({
        title: t('data:restore.question'),
        summary,
        ownerHint: t('data:restore.ownerHint'),
        suggestedName: getBackupOwner(contents)?.name,
      });
    }
    const isConfirmed = await dialogs.confirmAction({
      title: t('data:restore.confirmTitle'),
      message: t('data:restore.confirmMessage', { summary }),
      confirmLabel: t('data:restore.confirm'),
      cancelLabel: t('common:action.cancel'),
      isDestructive: false,
    });
    return isConfirmed ? { id: OWNER_PROFILE_ID } : null;
  }

  async function openBackup(file, contents, { choosePlayer, trackProgress }) {
    const player = await chooseBackupPlayer(contents, choosePlayer);
    if (!player) return CANCELLED;
    const profileId = await getOrCreateProfileId(player, getBackupOwner(contents)?.skillLevel);
    const isOwn = profileId === OWNER_PROFILE_ID;
    // Settings go first, because the user can change them while a long restore runs.
    if (isOwn) await settings.updateSettings(selectRestoredSettings(contents.settings, settings));
    const result = await restoreBackup({
      database, file, contents, profileId, onProgress: trackProgress('restore'),
    });
    if (isOwn) await recordRestoredBackup(keyValueStore, contents.createdAt);
    return result;
  }

  async function openSharedSession({ record }, { choosePlayer }) {
    const player = await choosePlayer({
      title: t('data:sharedSession.question'),
      summary: describeSharedSession(record, t),
      ownerHint: t('data:sharedSession.ownerHint'),
    });
    if (!player) return CANCELLED;
    const profileId = await getOrCreateProfileId(player, record.session.skillLevel);
    const { kind } = await importSharedSession(database, { record, profileId });
    return { kind, profileName: player.name };
  }

  return (controls) => processPickedFile(
    files,
    (file, contents) => (contents.kind === 'backup'
      ? openBackup(file, contents, controls)
      : openSharedSession(contents, controls)),
    controls.trackProgress('inspect'),
  );
}
