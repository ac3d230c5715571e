import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../context/DatabaseContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSettings } from '../../context/SettingsContext.js';
import { writeCsvFile } from '../../services/backup/exportCsv.js';
import { writeBackupFile } from '../../services/backup/exportFiles.js';
import { recordSavedBackup } from '../../services/backup/lastBackupStore.js';

/** Returns the tasks that save a backup and share a spreadsheet. */
export function useDataExports() {
  const database = useDatabase();
  const { files, keyValueStore, shareSheet } = useServices();
  const { speedUnit, appearance } = useSettings();
  const { t } = useTranslation();

  async function saveBackup({ trackProgress }) {
    // A session imported or edited after createdAt may be missing from the file.
    const createdAt = Date.now();
    const file = await writeBackupFile({
      database, files, settings: { speedUnit, appearance }, onProgress: trackProgress('backup'),
    });
    if (!await files.saveFile(file)) return { kind: 'cancelled' };
    await recordSavedBackup(keyValueStore, createdAt);
    return { kind: 'saved' };
  }

  async function shareCsv({ trackProgress }) {
    const file = await writeCsvFile({
      database, files, speedUnit, t, onProgress: trackProgress('csv'),
    });
    return { kind: await shareSheet.shareFile(file) };
  }

  return { saveBackup, shareCsv };
}
