import { listJournalFiles } from '../storage/fileNames.js';
import { decodeEntries, isEmptyJournal } from '../storage/journalFormat.js';
import { openSessionLog } from './sessionLog.js';

/**
 * Returns the logs of the sessions that never reached the outbox, oldest first, and the number of
 * journals that cannot be read. Those are left as they are, for a later version.
 */
export function readUnfinishedSessions(files, services) {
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
