import { MAX_FILE_SIZE_BYTES } from '../../services/backup/fileFormat.js';

function describeRestore({
  importedCount, duplicateCount, damagedSessionCount, damagedProfileCount,
}, t) {
  const isProblem = damagedSessionCount + damagedProfileCount > 0;
  const sentences = [
    importedCount > 0 ? t('data:restore.imported', { count: importedCount }) : t('data:restore.nothingNew'),
    duplicateCount > 0 && t('data:restore.duplicates', { count: duplicateCount }),
    damagedSessionCount > 0 && t('data:restore.damagedSessions', { count: damagedSessionCount }),
    damagedProfileCount > 0 && t('data:restore.damagedProfiles', { count: damagedProfileCount }),
    isProblem && t('data:restore.tryAnotherCopy'),
  ];
  return {
    title: isProblem ? t('data:restore.partialTitle') : t('data:restore.doneTitle'),
    message: sentences.filter(Boolean).join(' '),
    isProblem,
  };
}

function describeFailure(taskName, t) {
  // The sheet that started addSession is still closing, and iOS cannot open another meanwhile.
  if (taskName === 'addSession') return { message: t('data:sharedSession.failed'), isProblem: true };
  return {
    title: t(`data:failure.${taskName}.title`),
    message: t(`data:failure.${taskName}.message`),
    isProblem: true,
  };
}

/**
 * Returns what to tell the player about the result of a task: `{ title, message, isProblem }`
 * for a notice, the same without title for a toast, or null for nothing.
 */
export function describeTaskResult(taskName, result, t) {
  switch (result.kind) {
    case 'restored':
      return describeRestore(result, t);
    case 'refused':
      return {
        title: t(`data:refusal.${result.cause}.title`),
        message: t(`data:refusal.${result.cause}.message`, { limitGb: MAX_FILE_SIZE_BYTES / 1e9 }),
        isProblem: true,
      };
    case 'failed':
      return describeFailure(taskName, t);
    case 'stopped':
      return taskName === 'openFile' ? { message: t('data:restore.stopped') } : null;
    case 'imported':
      return { message: t('data:sharedSession.added', { profileName: result.profileName }) };
    case 'duplicate':
      return { message: t('data:sharedSession.duplicate') };
    case 'deleted':
      return { message: t('data:deleteAll.done') };
    default:
      return null;
  }
}
