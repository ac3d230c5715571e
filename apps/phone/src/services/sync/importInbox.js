import {
  parseDocument, REPORT_ID_PREFIX, sessionPayloadFormat, TRANSFER_SCHEMA_VERSION, watchReportFormat,
} from '@tinless/core';
import { importSessionRecord } from '../../database/importer.js';
import {
  addRefusedSession, deleteRefusedSessions, importWatchReport, listRefusedSessions,
  recordWatchVersion,
} from '../../database/syncState.js';

/** Keeps an acknowledgement far below the 65,536 bytes of transferUserInfo. */
export const MAX_ACK_ID_COUNT = 100;

/** Results after which the watch must keep its copy. */
const UNACKNOWLEDGED_KINDS = ['refused', 'failed'];

const isReport = ({ sessionId }) => sessionId.startsWith(REPORT_ID_PREFIX);

async function importSession({ database, logError }, sessionId, text) {
  const {
    kind, value: record, schemaVersion, reason,
  } = parseDocument(text, sessionPayloadFormat);
  if (kind === 'invalid') logError('sync.parseSession', new Error(reason));
  if (kind !== 'valid') {
    await addRefusedSession(database, { sessionId, schemaVersion });
    return { kind: 'refused' };
  }
  const writtenAt = record.session.endedAt;
  await recordWatchVersion(database, { transferVersion: schemaVersion, writtenAt });
  return importSessionRecord(database, record, 'watch');
}

/** An unreadable report is acknowledged too, because the next sync request produces a new one. */
async function importReport({ database, logError }, text) {
  const { kind, value: report, reason } = parseDocument(text, watchReportFormat);
  if (kind === 'valid') await importWatchReport(database, report);
  else logError('sync.parseReport', new Error(reason ?? kind));
  return { kind: 'report' };
}

async function importItem(services, item) {
  try {
    const text = await item.readPayloadText();
    return isReport(item)
      ? await importReport(services, text)
      : await importSession(services, item.sessionId, text);
  } catch (error) {
    services.logError('sync.importItem', error);
    return { kind: 'failed' };
  }
}

function canRetry({ schemaVersion }, shouldRetryInvalid) {
  return schemaVersion === null ? shouldRetryInvalid : schemaVersion <= TRANSFER_SCHEMA_VERSION;
}

/**
 * Imports the delivered sessions, then the watch reports, and acknowledges what is committed. A
 * refused session is not read again until this app supports its version or, if it was invalid,
 * shouldRetryInvalid is true. Returns the remainingIds of the inbox, and results: for each item
 * read, that of importSessionRecord or the kind 'report', 'refused' or 'failed'.
 */
export async function importInbox(services, { shouldRetryInvalid }) {
  const { database, watchLink } = services;
  const items = await watchLink.pullPending();
  const refusals = await listRefusedSessions(database);
  const skippedIds = new Set(refusals
    .filter((refusal) => !canRetry(refusal, shouldRetryInvalid))
    .map((refusal) => refusal.sessionId));

  const results = [];
  for (const item of items.sort((first, second) => isReport(first) - isReport(second))) {
    if (!skippedIds.has(item.sessionId)) {
      results.push({ sessionId: item.sessionId, ...await importItem(services, item) });
    }
  }

  const acknowledgedIds = results
    .filter((result) => !UNACKNOWLEDGED_KINDS.includes(result.kind))
    .map((result) => result.sessionId);
  for (let start = 0; start < acknowledgedIds.length; start += MAX_ACK_ID_COUNT) {
    await watchLink.ack(acknowledgedIds.slice(start, start + MAX_ACK_ID_COUNT));
  }

  const remainingIds = new Set(items.map((item) => item.sessionId));
  acknowledgedIds.forEach((sessionId) => remainingIds.delete(sessionId));
  const refusedIds = refusals.map((refusal) => refusal.sessionId);
  await deleteRefusedSessions(database, refusedIds.filter((id) => !remainingIds.has(id)));
  return { results, remainingIds: [...remainingIds] };
}
