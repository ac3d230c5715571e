const JOURNAL_NAME_PATTERN = /^journal-([\w-]+)\.jsonl$/;
const OUTBOX_NAME_PATTERN = /^outbox-([\w-]+)\.json$/;

function listSessionFiles(files, namePattern) {
  return files
    .map((file) => ({ ...file, sessionId: namePattern.exec(file.name)?.[1] }))
    .filter((file) => file.sessionId);
}

export const getJournalName = (sessionId) => `journal-${sessionId}.jsonl`;
export const getOutboxName = (sessionId) => `outbox-${sessionId}.json`;
export const listJournalFiles = (files) => listSessionFiles(files, JOURNAL_NAME_PATTERN);
export const listOutboxFiles = (files) => listSessionFiles(files, OUTBOX_NAME_PATTERN);
