import { createJournal } from '../storage/journal.js';
import { getPlayEndMs } from './playTime.js';
import { createScoreCheckpoint } from './scoreCheckpoint.js';
import { createSessionData } from './sessionData.js';

/**
 * Returns the data, journal and clock of a session, rebuilt from the result of decodeJournal. The
 * clock is epoch time that advances with the monotonic clock, so it ignores wall-clock changes.
 */
export function openSessionLog(sessionId, { entries, hasVersion1Gap }, { effects, clock }) {
  const { data, applyEntry } = createSessionData();
  const journal = createJournal(sessionId, entries.at(-1)?.seq ?? 0, effects);
  let clockOffsetMs = null;
  data.isScoreUncertain = hasVersion1Gap && entries[0].setup.matchSetup !== null;
  entries.forEach(applyEntry);

  /** The clock starts no earlier than the last entry, in case the wall clock was set back. */
  function startClock() {
    clockOffsetMs = Math.max(clock.epochMs, data.lastEntryAt) - clock.monotonicMs;
  }

  /** Returns data.lastEntryAt until startClock is called. */
  function getTimeMs() {
    return clockOffsetMs === null ? data.lastEntryAt : clock.monotonicMs + clockOffsetMs;
  }

  function addEntry(type, fields = {}) {
    const entry = { type, timeMs: getTimeMs(), ...fields };
    applyEntry(entry);
    journal.addEntry(entry);
  }

  /** Records the time, and the score of a match. */
  function addCheckpoint() {
    addEntry('checkpoint', { score: data.match && createScoreCheckpoint(data.matchState) });
  }

  /**
   * Adds an entry and flushes the journal, then calls onResult({ isSuccess }). In a match, a
   * checkpoint follows on its own line, so the score survives damage to either line.
   */
  function commitEntry(type, fields = {}, onResult = null) {
    addEntry(type, fields);
    if (data.match) addCheckpoint();
    journal.flushEntries(onResult);
  }

  return {
    sessionId,
    data,
    journal,
    startClock,
    getTimeMs,
    getIdleMs: () => getTimeMs() - data.lastActivityAt,
    getEndTimeMs: () => getPlayEndMs(data, getTimeMs()),
    addEntry,
    addCheckpoint,
    commitEntry,
  };
}

export function startSessionLog(setup, services) {
  const log = openSessionLog(setup.sessionId, { entries: [], hasVersion1Gap: false }, services);
  log.startClock();
  log.commitEntry('start', { setup, isMotionOn: services.device.canSenseMotion() });
  return log;
}
