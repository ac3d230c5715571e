import { countChangedSessions, getDatabaseSizeBytes } from '../../database/backup.js';
import { loadLastBackup } from './lastBackupStore.js';

/** Android's Auto Backup skips an app whose data exceeds this size. */
const CLOUD_BACKUP_QUOTA_BYTES = 25e6;

/** After a backup, the next is due at this many changed sessions, or at one after this age. */
const DUE_SESSION_COUNT = 10;
const DUE_AGE_MS = 30 * 24 * 3600000;

/**
 * Returns `{ createdAt, newSessionCount, editedSessionCount, databaseSizeBytes }`. createdAt is 0
 * before the first backup, and the counts are of sessions whose current state is in no backup.
 */
export async function loadBackupStatus(database, keyValueStore) {
  const { createdAt, restoredCreatedAt } = await loadLastBackup(keyValueStore);
  return {
    createdAt: Math.max(createdAt, restoredCreatedAt),
    ...await countChangedSessions(database, createdAt),
    databaseSizeBytes: await getDatabaseSizeBytes(database),
  };
}

/** Returns whether the database is over Android's backup quota and its last backup is outdated. */
export function isBackupDue(status, nowMs) {
  const changedCount = status.newSessionCount + status.editedSessionCount;
  const minChangedCount = nowMs - status.createdAt > DUE_AGE_MS ? 1 : DUE_SESSION_COUNT;
  return status.databaseSizeBytes > CLOUD_BACKUP_QUOTA_BYTES && changedCount >= minChangedCount;
}
