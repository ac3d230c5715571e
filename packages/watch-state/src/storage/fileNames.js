const JOURNAL_NAME_PATTERN = /^journal-([\w-]+)\.jsonl$/;
const OUTBOX_NAME_PATTERN = /^outbox-([\w-]+)\.json$/;
const STYLE_NAME_PATTERN = /^style-([\w-]+)(\.\d+)?\.json$/;

/** Returns the files that match namePattern, each with the id in its name under idKey. */
function listMatchingFiles(files, namePattern, idKey) {
  return files
    .map((file) => ({ ...file, [idKey]: namePattern.exec(file.name)?.[1] }))
    .filter((file) => file[idKey]);
}

export const getJournalName = (sessionId) => `journal-${sessionId}.jsonl`;
export const getOutboxName = (sessionId) => `outbox-${sessionId}.json`;
export const getStyleBaseName = (profileId) => `style-${profileId}`;
export const listJournalFiles = (files) => listMatchingFiles(files, JOURNAL_NAME_PATTERN, 'sessionId');
export const listOutboxFiles = (files) => listMatchingFiles(files, OUTBOX_NAME_PATTERN, 'sessionId');
export const listStyleFiles = (files) => listMatchingFiles(files, STYLE_NAME_PATTERN, 'profileId');
