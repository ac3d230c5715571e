import { listJournalFiles } from '../storage/fileNames.js';
import { decodeJournal, isEmptyJournal } from '../storage/journalFormat.js';
import { openSessionLog } from './sessionLog.js';

/**
 * Returns the logs of the sessions that are not in the outbox, oldest first, and the number of
 * journals that cannot be read. Those files are kept, for a later launch or version.
 */
function readJournals(files, services) {
  const journalFiles = listJournalFiles(files)
    .filter(({ sessionId }) => !services.outbox.hasSession(sessionId))
    .map(({ sessionId, text = null }) => ({ sessionId, text, content: decodeJournal(text ?? '') }));
  const logs = journalFiles
    .filter(({ content }) => content)
    .map(({ sessionId, content }) => openSessionLog(sessionId, content, services))
    .sort((first, second) => first.data.startedAt - second.data.startedAt);
  const unreadableFiles = journalFiles
    .filter(({ content, text }) => !content && (text === null || !isEmptyJournal(text)));
  return { logs, unreadableCount: unreadableFiles.length };
}

/**
 * Completes each interrupted save and discard. Returns the logs of the saved sessions, the logs of
 * the sessions that were interrupted before either, and the number of unreadable journals.
 */
export function recoverStoredSessions(files, services) {
  const { logs, unreadableCount } = readJournals(files, services);
  const savedLogs = [];
  const interruptedLogs = [];
  for (const log of logs) {
    if (log.data.isDiscarded) {
      services.journalDeleter.discardJournal(log);
    } else if (log.data.isSaved) {
      services.finalizer.addSession(log);
      savedLogs.push(log);
    } else {
      log.addEntry('end', { endedAt: log.getEndTimeMs() });
      interruptedLogs.push(log);
    }
  }
  return { savedLogs, interruptedLogs, unreadableCount };
}
