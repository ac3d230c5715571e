import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../context/DatabaseContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useSettings } from '../context/SettingsContext.js';
import { countChangedSessions } from '../database/backup.js';
import { writeCsvFile } from '../services/backup/exportCsv.js';
import { writeBackupFile } from '../services/backup/exportFiles.js';
import { loadLastBackupTime, saveLastBackupTime } from '../services/backup/lastBackupStore.js';
import { invalidateDatabaseQueries, useDatabaseQuery } from './useDatabaseQuery.js';

/** data is `{ createdAt, newSessionCount }`, or null before the first backup. */
export function useLastBackup() {
  const { keyValueStore } = useServices();
  return useDatabaseQuery(['lastBackup'], async (database) => {
    const createdAt = await loadLastBackupTime(keyValueStore);
    if (createdAt === null) return null;
    return { createdAt, newSessionCount: await countChangedSessions(database, createdAt) };
  });
}

/** Each function takes onProgress and resolves to `{ kind: 'shared' | 'cancelled' }`. */
export function useDataExports() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files, keyValueStore, shareSheet } = useServices();
  const { speedUnit, appearance } = useSettings();
  const { t } = useTranslation();

  async function shareBackup(onProgress) {
    // A session that arrives from here on may miss the file.
    const createdAt = Date.now();
    const file = await writeBackupFile({
      database, files, settings: { speedUnit, appearance }, onProgress,
    });
    const kind = await shareSheet.shareFile(file);
    if (kind === 'shared') {
      await saveLastBackupTime(keyValueStore, createdAt);
      await invalidateDatabaseQueries(queryClient);
    }
    return { kind };
  }

  async function shareCsv(onProgress) {
    const file = await writeCsvFile({
      database, files, speedUnit, t, onProgress,
    });
    return { kind: await shareSheet.shareFile(file) };
  }

  return { shareBackup, shareCsv };
}
