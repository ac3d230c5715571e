import { Platform } from 'react-native';
import { useServices } from '../context/ServicesContext.js';
import { isBackupDue, loadBackupStatus } from '../services/backup/backupStatus.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

/** data is the result of loadBackupStatus. */
export function useBackupStatus() {
  const { keyValueStore } = useServices();
  return useDatabaseQuery(['backupStatus'], (database) => loadBackupStatus(database, keyValueStore));
}

/** Returns false on iOS, whose device backup has no quota per app. */
export function useIsBackupDue() {
  const { data: status } = useBackupStatus();
  return Platform.OS !== 'ios' && status !== undefined && isBackupDue(status, Date.now());
}
