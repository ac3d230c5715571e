import { getJournalName } from './fileNames.js';
import { encodeEntries } from './journalFormat.js';

/**
 * Appends a session's entries to its file, one append at a time. An entry stays queued until an
 * append that holds it succeeds, so the file never has a gap.
 */
export function createJournal(sessionId, storedLastSeq, effects) {
  const name = getJournalName(sessionId);
  const unwrittenEntries = [];
  /** One result handler, or null, for each flush that waits for the append in progress. */
  const queuedFlushes = [];
  let lastSeq = storedLastSeq;
  let isAppending = false;
  let hasFailed = false;

  function addEntry(entry) {
    lastSeq += 1;
    unwrittenEntries.push({ seq: lastSeq, ...entry });
  }

  function runQueuedFlushes() {
    if (isAppending || queuedFlushes.length === 0) return;
    const resultHandlers = queuedFlushes.splice(0);
    const reportResult = (result) => resultHandlers.forEach((onResult) => onResult?.(result));
    const entryCount = unwrittenEntries.length;
    if (entryCount === 0) {
      reportResult({ isSuccess: true });
      return;
    }
    isAppending = true;
    effects.requestEffect('appendFile', { name, text: encodeEntries(unwrittenEntries) }, (result) => {
      isAppending = false;
      hasFailed = !result.isSuccess;
      if (result.isSuccess) unwrittenEntries.splice(0, entryCount);
      reportResult(result);
      runQueuedFlushes();
    });
  }

  /** Writes every entry added so far, then calls onResult({ isSuccess }). */
  function flushEntries(onResult = null) {
    queuedFlushes.push(onResult);
    runQueuedFlushes();
  }

  function deleteJournal(onResult) {
    // A queued append would create the file again.
    queuedFlushes.length = 0;
    effects.requestEffect('deleteFile', { name }, onResult);
  }

  return {
    addEntry, flushEntries, deleteJournal, hasFailed: () => hasFailed,
  };
}
