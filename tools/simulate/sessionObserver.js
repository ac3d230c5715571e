import { REPORT_ID_PREFIX } from '@tinless/core';

const JOURNAL_NAME_PATTERN = /^journal-(.+)\.jsonl$/;
const OUTBOX_NAME_PATTERN = new RegExp(`^outbox-(?!${REPORT_ID_PREFIX})(.+)\\.json$`);
const POINT_KIND_BY_ACTION_NAME = { awardPoint: 'rally', applyScore: 'setScore', applyFormat: 'format' };

function readShownPoints(viewModel) {
  return viewModel?.layout === 'score' ? viewModel.tiles.map((tile) => Number(tile.value)) : null;
}

/** Keeps in sessionRecords what the player of one watch did and was shown in each session. */
export function createSessionObserver(sessionRecords) {
  const ownRecords = new Set();
  /** The session of the latest journal append since observeTapStart, or null. */
  let journaledRecord = null;
  let formatEditCount = 0;

  function getRecord(id) {
    if (!sessionRecords.has(id)) {
      sessionRecords.set(id, {
        id, entries: [], undoCount: 0, isScoreCertain: true,
      });
    }
    ownRecords.add(sessionRecords.get(id));
    return sessionRecords.get(id);
  }

  function observeEffect(effect) {
    const [, journalSessionId] = JOURNAL_NAME_PATTERN.exec(effect.name) ?? [];
    const [, outboxSessionId] = OUTBOX_NAME_PATTERN.exec(effect.name) ?? [];
    if (effect.type === 'appendFile') journaledRecord = getRecord(journalSessionId);
    if (effect.type === 'writeFile' && outboxSessionId) {
      getRecord(outboxSessionId).payload = JSON.parse(effect.text);
    }
    if (effect.haptic === 'saved') journaledRecord.isSaved = true;
  }

  function observeTapStart({ action, isSelected }) {
    journaledRecord = null;
    if (action === 'openFormat') formatEditCount = 0;
    if (action.startsWith('editFormatOption') && !isSelected) formatEditCount += 1;
  }

  /** isCheckpointed means that no storage fault was pending and that the app did not crash. */
  function observeTapEnd({ action }, { isCheckpointed, viewModel }) {
    const [name, argument] = action.split(':');
    const kind = POINT_KIND_BY_ACTION_NAME[name];
    if (!journaledRecord) return;
    if (kind) {
      // An unchanged format adds no entry, and only a single edit is certain to change it.
      const isAdded = kind !== 'format' || formatEditCount === 1;
      const winner = kind === 'rally' ? argument : null;
      journaledRecord.entries.push({ kind, winner, isCheckpointed: isCheckpointed && isAdded });
    }
    if (name === 'undoPoint') journaledRecord.undoCount += 1;
    if (kind || name === 'undoPoint') {
      journaledRecord.shownPoints = readShownPoints(viewModel);
      journaledRecord.isScoreCertain &&= isCheckpointed;
    }
    if (name === 'discardSession') {
      Object.assign(journaledRecord, { isDiscarded: isCheckpointed, mayBeAbsent: true });
    }
  }

  return {
    ownRecords, observeEffect, observeTapStart, observeTapEnd,
  };
}
