import {
  getJournalName, getOutboxName, listJournalFiles, listOutboxFiles,
} from './fileNames.js';

const RESEND_INTERVAL_MS = 5 * 60000;

/** Holds saved sessions as files, and sends each until the phone acknowledges it. */
export function createOutbox(files, { effects, clock }) {
  const journalIds = listJournalFiles(files).map((file) => file.sessionId);
  /** sentAtMs is on the monotonic clock, and null while a session is due to be sent. */
  const itemBySessionId = new Map(listOutboxFiles(files).map(({ sessionId }) => [
    sessionId, { sentAtMs: null, isQueued: false, hasJournal: journalIds.includes(sessionId) },
  ]));
  let isPhoneReachable = false;

  function deleteJournal(sessionId, onDeleted = null) {
    const item = itemBySessionId.get(sessionId);
    if (!item.hasJournal) {
      onDeleted?.();
      return;
    }
    effects.requestEffect('deleteFile', { name: getJournalName(sessionId) }, ({ isSuccess }) => {
      if (!isSuccess) return;
      item.hasJournal = false;
      onDeleted?.();
    });
  }

  /** Writes payload in place of the session's journal, then calls onResult({ isSuccess }). */
  function addSession(payload, onResult) {
    const sessionId = payload.session.id;
    const fields = { name: getOutboxName(sessionId), text: JSON.stringify(payload) };
    effects.requestEffect('writeFile', fields, (result) => {
      if (result.isSuccess) {
        itemBySessionId.set(sessionId, { sentAtMs: null, isQueued: false, hasJournal: true });
        deleteJournal(sessionId);
      }
      onResult(result);
    });
  }

  function deleteOutboxFile(sessionId, onDeleted) {
    effects.requestEffect('deleteFile', { name: getOutboxName(sessionId) }, ({ isSuccess }) => {
      if (!isSuccess) return;
      itemBySessionId.delete(sessionId);
      onDeleted();
    });
  }

  /** The journal goes first: without its outbox file, the next launch would save it again. */
  function removeSessions(sessionIds, onSpaceFreed) {
    sessionIds.filter((sessionId) => itemBySessionId.has(sessionId)).forEach((sessionId) => {
      deleteJournal(sessionId, () => deleteOutboxFile(sessionId, onSpaceFreed));
    });
  }

  function isDue({ sentAtMs }) {
    if (sentAtMs === null) return true;
    return isPhoneReachable && clock.monotonicMs - sentAtMs >= RESEND_INTERVAL_MS;
  }

  /** A first send does not wait for the phone, because both platforms queue transfers. */
  function sendDueSessions() {
    for (const [sessionId, item] of itemBySessionId) {
      if (isDue(item)) {
        item.sentAtMs = clock.monotonicMs;
        effects.requestEffect('sendFile', { name: getOutboxName(sessionId), sessionId }, (result) => {
          item.isQueued = result.isSuccess;
        });
      }
    }
  }

  function setReachable(isReachable) {
    isPhoneReachable = isReachable;
    for (const item of itemBySessionId.values()) {
      if (isReachable || !item.isQueued) item.sentAtMs = null;
    }
  }

  return {
    countSessions: () => itemBySessionId.size,
    hasSession: (sessionId) => itemBySessionId.has(sessionId),
    addSession,
    removeSessions,
    sendDueSessions,
    setReachable,
  };
}
