import { FileSizeError } from '../../services/backup/exportFiles.js';
import { MAX_FILE_SIZE_BYTES, MAX_LINE_COUNT } from '../../services/backup/fileFormat.js';

const FILE_LIMITS = { limitGb: MAX_FILE_SIZE_BYTES / 1e9, lineCount: MAX_LINE_COUNT };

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

function describeRefusal(cause, t) {
  return {
    title: t(`data:refusal.${cause}.title`),
    message: t(`data:refusal.${cause}.message`, FILE_LIMITS),
    isProblem: true,
  };
}

function describeFailure(failureName, t) {
  return {
    title: t(`data:failure.${failureName}.title`),
    message: t(`data:failure.${failureName}.message`, FILE_LIMITS),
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
      return describeRefusal(result.cause, t);
    case 'failed':
      return describeFailure(result.error instanceof FileSizeError ? 'backupTooLarge' : taskName, t);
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
