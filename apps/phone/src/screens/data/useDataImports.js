import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { useSettings } from '../../context/SettingsContext.js';
import { importSharedSession, restoreBackup } from '../../services/backup/importFiles.js';
import { processPickedFile } from '../../services/backup/inspectFile.js';
import { DEFAULT_SETTINGS } from '../../services/settings/settingsStore.js';
import { formatDate } from '../../utils/formatDates.js';
import { useDatabaseMutation } from '../../hooks/useDatabaseQuery.js';

/** A backup replaces only the settings that the player has not changed on this phone. */
function selectRestoredSettings(backupSettings, currentSettings) {
  return Object.fromEntries(Object.entries(backupSettings)
    .filter(([key]) => currentSettings[key] === DEFAULT_SETTINGS[key]));
}

/**
 * Returns openFile(onProgress), which lets the player pick a file. It restores a backup after
 * confirmation and resolves to `{ kind: 'restored', ...counts }`. For any other file it resolves to
 * the result of inspectFile, and after a cancel to `{ kind: 'cancelled' }`.
 */
export function useOpenFile() {
  const { dialogs, files } = useServices();
  const settings = useSettings();
  const { t } = useTranslation();
  const restoreMutation = useDatabaseMutation((database, options) => (
    restoreBackup({ database, ...options })
  ));

  function confirmRestore({ createdAt, sessionCount }) {
    return dialogs.confirmAction({
      title: t('data:restore.confirmTitle'),
      message: t('data:restore.confirmMessage', { count: sessionCount, date: formatDate(createdAt, 'longDate') }),
      confirmLabel: t('data:restore.confirm'),
      cancelLabel: t('common:action.cancel'),
      isDestructive: false,
    });
  }

  return (onProgress) => processPickedFile(files, async (file, contents) => {
    if (contents.kind !== 'backup') return contents;
    if (!await confirmRestore(contents)) return { kind: 'cancelled' };
    // Settings go first, because the player can change them while a long restore runs.
    await settings.updateSettings(selectRestoredSettings(contents.settings, settings));
    const counts = await restoreMutation.mutateAsync({ file, contents, onProgress });
    return { kind: 'restored', ...counts };
  });
}

/** Takes `{ record, profileId }`. */
export function useImportSharedSession() {
  return useDatabaseMutation(importSharedSession);
}
