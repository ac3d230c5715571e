import { REPORT_ID_PREFIX } from '@tinless/core';

const JOURNAL_NAME_PATTERN = /^journal-(.+)\.jsonl$/;
const OUTBOX_NAME_PATTERN = new RegExp(`^outbox-(?!${REPORT_ID_PREFIX})(.+)\\.json$`);

/** Adds a record to sessionRecords for each session that appears in one watch's effects. */
export function createEffectObserver(sessionRecords) {
  const ownRecords = new Set();
  /** The session of the latest journal append. */
  let journaledRecord = null;
  let appendCount = 0;

  function getRecord(id) {
    if (!sessionRecords.has(id)) sessionRecords.set(id, { id, entries: [], isScoreCertain: true });
    ownRecords.add(sessionRecords.get(id));
    return sessionRecords.get(id);
  }

  function observeEffect(effect) {
    const [, journalSessionId] = JOURNAL_NAME_PATTERN.exec(effect.name) ?? [];
    const [, outboxSessionId] = OUTBOX_NAME_PATTERN.exec(effect.name) ?? [];
    if (effect.type === 'appendFile') {
      journaledRecord = getRecord(journalSessionId);
      appendCount += 1;
    }
    if (effect.type === 'writeFile' && outboxSessionId) {
      getRecord(outboxSessionId).payload = JSON.parse(effect.text);
    }
    if (effect.haptic === 'saved') journaledRecord.isSaved = true;
  }

  /** Resolves to the record of the session whose journal runTask appended to, or null. */
  async function findJournaledRecord(runTask) {
    const previousAppendCount = appendCount;
    await runTask();
    return appendCount > previousAppendCount ? journaledRecord : null;
  }

  return { ownRecords, observeEffect, findJournaledRecord };
}
