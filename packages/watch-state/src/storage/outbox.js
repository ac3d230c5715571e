import {
  encodeDocument, getChecksum, REPORT_ID_PREFIX, watchReportFormat,
} from '@tinless/core';
import { createTransferQueue } from '../link/transferQueue.js';
import {
  getJournalName, getOutboxName, listJournalFiles, listOutboxFiles,
} from './fileNames.js';

/** Holds saved sessions and watch reports as files, until the phone acknowledges them. */
export function createOutbox(files, { effects, clock }) {
  const journalIds = new Set(listJournalFiles(files).map((file) => file.sessionId));
  const outboxIds = new Set(listOutboxFiles(files).map((file) => file.sessionId));
  const transferQueue = createTransferQueue(files, [...outboxIds], { effects, clock });
  /** Each is `{ id, onDeleted }`. One runs at a time, so that they cannot delay a checkpoint. */
  const deletions = [];

  function deleteJournal(id, onResult = null) {
    if (!journalIds.has(id)) {
      onResult?.({ isSuccess: true });
      return;
    }
    effects.requestEffect('deleteFile', { name: getJournalName(id) }, (result) => {
      if (result.isSuccess) journalIds.delete(id);
      onResult?.(result);
    });
  }

  /** Deletes the journal first: a journal with no outbox file is saved again at launch. */
  function deleteFiles(id, onResult) {
    deleteJournal(id, (result) => {
      if (result.isSuccess) effects.requestEffect('deleteFile', { name: getOutboxName(id) }, onResult);
      else onResult(result);
    });
  }

  /** A file that cannot be deleted is pending again at the next launch. */
  function runNextDeletion() {
    const [{ id, onDeleted }] = deletions;
    deleteFiles(id, ({ isSuccess }) => {
      deletions.shift();
      if (deletions.length > 0) runNextDeletion();
      if (isSuccess) onDeleted();
    });
  }

  /** Calls onDeleted() for each file that is deleted. Ignores unknown and repeated ids. */
  function removeFiles(ids, onDeleted) {
    ids.filter((id) => outboxIds.delete(id)).forEach((id) => {
      transferQueue.removeFile(id);
      deletions.push({ id, onDeleted });
      if (deletions.length === 1) runNextDeletion();
    });
  }

  function addFile(id, text, onResult = null) {
    effects.requestEffect('writeFile', { name: getOutboxName(id), text }, (result) => {
      if (result.isSuccess) {
        outboxIds.add(id);
        transferQueue.addFile(id);
      }
      onResult?.(result);
    });
  }

  /** Writes payload in place of the session's journal, then calls onResult({ isSuccess }). */
  function addSession(payload, onResult) {
    const sessionId = payload.session.id;
    journalIds.add(sessionId);
    addFile(sessionId, JSON.stringify(payload), (result) => {
      if (result.isSuccess) deleteJournal(sessionId);
      onResult(result);
    });
  }

  function addReport(report) {
    const id = `${REPORT_ID_PREFIX}${clock.epochMs}_${getChecksum(report)}`;
    addFile(id, encodeDocument(report, watchReportFormat));
  }

  const listSessionIds = () => [...outboxIds].filter((id) => !id.startsWith(REPORT_ID_PREFIX));

  return {
    listSessionIds,
    countSessions: () => listSessionIds().length,
    hasSession: (sessionId) => outboxIds.has(sessionId),
    addSession,
    addReport,
    removeFiles,
    sendDueFiles: transferQueue.sendDueFiles,
    recordTransferResult: transferQueue.recordResult,
    requestResend: transferQueue.requestResend,
    setReachable: transferQueue.setReachable,
  };
}
