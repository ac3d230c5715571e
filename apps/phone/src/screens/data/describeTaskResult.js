import { FileSizeError } from '../../services/backup/exportFiles.js';
import { MAX_FILE_SIZE_BYTES } from '../../services/backup/fileFormat.js';

function describeRestore({
  importedCount, updatedCount, duplicateCount, damagedSessionCount, damagedProfileCount,
  isTruncated,
}, t) {
  const isProblem = isTruncated || damagedSessionCount + damagedProfileCount > 0;
  const sentences = [
    importedCount > 0 ? t('data:restore.imported', { count: importedCount }) : t('data:restore.nothingNew'),
    updatedCount > 0 && t('data:restore.updated', { count: updatedCount }),
    duplicateCount > 0 && t('data:restore.duplicates', { count: duplicateCount }),
    damagedSessionCount > 0 && t('data:restore.damagedSessions', { count: damagedSessionCount }),
    damagedProfileCount > 0 && t('data:restore.damagedProfiles', { count: damagedProfileCount }),
    isTruncated && t('data:restore.truncated'),
    isProblem && t('data:restore.tryAnotherCopy'),
  ];
  return {
    title: isProblem ? t('data:restore.partialTitle') : t('data:restore.doneTitle'),
    message: sentences.filter(Boolean).join(' '),
    isProblem,
  };
}

function describeProblem(key, t) {
  return {
    title: t(`data:${key}.title`),
    message: t(`data:${key}.message`, { limitGb: MAX_FILE_SIZE_BYTES / 1e9 }),
    isProblem: true,
  };
}

/**
 * Formats the result of a task as `{ title, message, isProblem }` for a sheet or `{ message }` for
 * a toast. Returns null when there is nothing to report.
 */
export function describeTaskResult(taskName, result, t) {
  switch (result.kind) {
    case 'restored':
      return describeRestore(result, t);
    case 'refused':
      return describeProblem(`refusal.${result.cause}`, t);
    case 'failed':
      return describeProblem(`failure.${result.error instanceof FileSizeError ? 'backupTooLarge' : taskName}`, t);
    case 'stopped':
      return taskName === 'openFile' ? { message: t('data:restore.stopped') } : null;
    case 'imported':
    case 'updated':
    case 'duplicate':
      return { message: t(`data:sharedSession.${result.kind}`, { profileName: result.profileName }) };
    case 'saved':
      return { message: t('data:backup.saved') };
    case 'deleted':
      return { message: t('data:deleteAll.done') };
    default:
      return null;
  }
}
