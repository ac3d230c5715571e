import { listJournalFiles } from '../storage/fileNames.js';
import { decodeEntries, isEmptyJournal } from '../storage/journalFormat.js';
import { openSessionLog } from './sessionLog.js';

/**
 * Returns the logs of the sessions that never reached the outbox, oldest first, and the number of
 * journals that cannot be read. Those are left as they are, for a later version.
 */
function readUnfinishedSessions(files, services) {
  const journals = listJournalFiles(files)
    .filter(({ sessionId }) => !services.outbox.hasSession(sessionId))
    .map(({ sessionId, text = null }) => ({ sessionId, text, entries: decodeEntries(text ?? '') }));
  const logs = journals
    .filter(({ entries }) => entries)
    .map(({ sessionId, entries }) => openSessionLog(sessionId, entries, services))
    .sort((first, second) => first.data.startedAt - second.data.startedAt);
  const unreadableJournals = journals
    .filter(({ entries, text }) => !entries && (text === null || !isEmptyJournal(text)));
  return { logs, unreadableCount: unreadableJournals.length };
}

/**
 * Completes each session that was saved or autosaved. Returns the logs of the others, which the
 * player must resume, save or discard, and the number of unreadable journals.
 */
export function recoverStoredSessions(files, services) {
  const { finalizer } = services;
  const { logs, unreadableCount } = readUnfinishedSessions(files, services);
  logs.forEach((log) => {
    if (log.data.isAutosaved && !log.data.isSaved) finalizer.commitSaveEntry(log);
    if (log.data.isSaved) finalizer.addSession(log);
  });
  return { interruptedLogs: logs.filter((log) => !log.data.isSaved), unreadableCount };
}
